import type { ImageSize } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import sharp from 'sharp';
import { Problem } from '../../platform/problem';

export interface EncodedImage extends ImageSize {
  picture: Buffer;
  thumbnail: Buffer;
}

const thumbnailSide = 640;

// Uploads reach these three decoders and no other, so an SVG is never even parsed.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

async function jpegWithin(side: number, file: Buffer): Promise<{ data: Buffer; info: ImageSize }> {
  return sharp(file, { failOn: 'error' })
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
}

const measure = async (file: Buffer): Promise<ImageSize> =>
  sharp(file, { limitInputPixels: false }).metadata();

function refuseUnreadable(cause: unknown): never {
  throw new Problem('not_an_image', {}, { cause });
}

/** Makes upright JPEGs of an upload. Only the pixels survive: no EXIF, and so no GPS position. */
export async function encodeImage(file: Buffer): Promise<EncodedImage> {
  const original = await measure(file).catch(refuseUnreadable);
  if (original.width * original.height > limits.imagePixels) {
    throw new Problem('too_many_pixels', { megapixels: limits.imagePixels / 1_000_000 });
  }
  const { data: picture, info } = await jpegWithin(limits.imageSide, file).catch(refuseUnreadable);
  const { data: thumbnail } = await jpegWithin(thumbnailSide, picture);
  return { width: info.width, height: info.height, picture, thumbnail };
}
