import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesAt } from './files';

const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;

/** Writes a .br and a .gz beside each file, so that the server compresses nothing as it serves. */
export async function precompress(folder: string, quick: boolean): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 2 : constants.BROTLI_MAX_QUALITY };
  const level = quick ? constants.Z_BEST_SPEED : constants.Z_BEST_COMPRESSION;
  const files = filesAt(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level }));
    }),
  );
}
