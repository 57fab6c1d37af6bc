import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

export function packageFolder(name: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

export async function writeAppFile(name: string, content: Buffer | string): Promise<void> {
  const file = path.join(import.meta.dirname, '../../app', name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}
