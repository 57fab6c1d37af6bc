import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { writeAppFile } from './files';

interface Picture {
  file: string;
  size: number;
  /** The mark's share of the width. */
  scale: number;
  onWhite?: boolean;
  silhouette?: boolean;
}

const pictures: Picture[] = [
  { file: 'assets/icon.png', size: 1024, scale: 0.68, onWhite: true },
  // Launchers crop these three to a circle, so the mark keeps to the middle.
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.46 },
  { file: 'public/icon-192.png', size: 192, scale: 0.62, onWhite: true },
  { file: 'public/icon-512.png', size: 512, scale: 0.62, onWhite: true },
  { file: 'assets/splash.png', size: 768, scale: 0.62 },
  { file: 'assets/favicon.png', size: 48, scale: 1 },
  { file: 'assets/mark.png', size: 192, scale: 1 },
  // Android draws only the shape of a status bar icon.
  { file: 'assets/notification-icon.png', size: 96, scale: 0.88, silhouette: true },
];

function draw(mark: string, { size, scale, onWhite, silhouette }: Picture): Promise<Buffer> {
  const svg = silhouette ? mark.replace(/fill="#\w+"/g, 'fill="white"') : mark;
  const margin = Math.round((size * (1 - scale)) / 2);
  const background = onWhite ? 'white' : 'transparent';

  return sharp(Buffer.from(svg))
    .resize(size - 2 * margin)
    .flatten(onWhite ? { background } : false)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .png({ compressionLevel: 9 })
    .toBuffer();
}

export async function writeImages(): Promise<void> {
  const mark = await readFile(new URL('mark.svg', import.meta.url), 'utf8');
  for (const picture of pictures) await writeAppFile(picture.file, await draw(mark, picture));
}
