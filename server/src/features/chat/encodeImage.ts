import type { ImageSize } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import { limitAsync } from 'es-toolkit';
import sharp, { type Metadata } from 'sharp';
import { Problem } from '../../platform/problem';

export interface EncodedImage extends ImageSize {
  picture: Buffer;
  thumbnail: Buffer;
}

const thumbnailSide = 640;
const colourJpegBytesPerPixel = 6;

// Uploads reach these three decoders and no other, so an SVG is never even parsed.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

/** Optimised coding would save 6% of the file, and hold the whole image in memory. */
async function jpegWithin(side: number, file: Buffer): Promise<{ data: Buffer; info: ImageSize }> {
  return sharp(file, { failOn: 'error' })
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
}

const readHeader = async (file: Buffer): Promise<Metadata> =>
  sharp(file, { limitInputPixels: false }).metadata();

function refuseUnreadable(cause: unknown): never {
  throw new Problem('not_an_image', {}, { cause });
}

async function encode(file: Buffer): Promise<EncodedImage> {
  const { data: picture, info } = await jpegWithin(limits.imageSide, file).catch(refuseUnreadable);
  const { data: thumbnail } = await jpegWithin(thumbnailSide, picture);
  return { width: info.width, height: info.height, picture, thumbnail };
}

// One large image can take 300 MB to decode. The app sends small ones, which do not wait for those.
const encodeSmall = limitAsync(encode, 1);
const encodeLarge = limitAsync(encode, 1);

/** A progressive image is decoded whole, so one with more bytes to a pixel may have fewer pixels. */
function maxPixels({ isProgressive, format, depth, channels }: Metadata): number {
  const bytesPerPixel = channels * (format === 'jpeg' || depth !== 'uchar' ? 2 : 1);
  const share = isProgressive ? Math.min(1, colourJpegBytesPerPixel / bytesPerPixel) : 1;
  return limits.imagePixels * share;
}

/** Makes upright JPEGs of an upload. Only the pixels survive: no EXIF, and so no GPS position. */
export async function encodeImage(file: Buffer): Promise<EncodedImage> {
  const header = await readHeader(file).catch(refuseUnreadable);
  const pixels = header.width * header.height;
  if (pixels > maxPixels(header)) {
    throw new Problem('too_many_pixels', { megapixels: Math.floor(maxPixels(header) / 1_000_000) });
  }
  return pixels > limits.imageSide ** 2 ? encodeLarge(file) : encodeSmall(file);
}
