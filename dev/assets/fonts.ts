import { readFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { packageFolder, writeAppFile } from './files';

const weightsByFamily = {
  Fredoka: ['600SemiBold'],
  Nunito: ['400Regular', '600SemiBold', '800ExtraBold', '400Regular_Italic', '800ExtraBold_Italic'],
};

function range(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));
}

// ASCII, Latin-1 and Latin Extended-A. The system's font draws everything else.
const characters = `${range(0x20, 0x7e)}${range(0xa0, 0x17f)}–—‘’“”•…€−`;

export async function writeFonts(): Promise<void> {
  for (const [family, weights] of Object.entries(weightsByFamily)) {
    const folder = packageFolder(`@expo-google-fonts/${family.toLowerCase()}`);
    const licence = await readFile(path.join(folder, 'LICENSE_FONT'));
    await writeAppFile(`assets/licences/${family}.txt`, licence);

    for (const weight of weights) {
      const name = `${family}_${weight}.ttf`;
      const whole = await readFile(path.join(folder, weight, name));
      const subset = await subsetFont(whole, characters, { targetFormat: 'sfnt' });
      await writeAppFile(`assets/fonts/${name}`, subset);
    }
  }
}
