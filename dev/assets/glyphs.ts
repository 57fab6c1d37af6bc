import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { packageFolder, writeAppFile } from './files';
import { iconList } from './iconList';

const remix = packageFolder('remixicon');

async function readOutline(file: string): Promise<string> {
  const svg = await readFile(path.join(remix, 'icons', file), 'utf8');
  const outline = [...svg.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]).join('');
  // A hundredth of the 24-unit grid is finer than any screen.
  return outline.replace(/\d+\.\d+/g, (number) => String(Number(Number(number).toFixed(2))));
}

export async function writeGlyphs(): Promise<void> {
  const files = await readdir(path.join(remix, 'icons'), { recursive: true });
  const outlines: Record<string, string> = {};

  for (const [name, remixName] of Object.entries(iconList).sort()) {
    const file = files.find((candidate) => path.basename(candidate) === `${remixName}.svg`);
    if (!file) throw new Error(`Remix Icon has no icon named ${remixName}.`);
    outlines[name] = await readOutline(file);
  }

  await writeAppFile('assets/glyphs.json', `${JSON.stringify(outlines, null, 2)}\n`);
  await writeAppFile('assets/licences/RemixIcon.txt', await readFile(path.join(remix, 'License')));
}
