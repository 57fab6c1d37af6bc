import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { packageRoot } from '../../server/src/platform/paths';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|coverage|test)$|\.test\.|\.tsbuildinfo$/;

/** Every file at or under a path, in a fixed order, leaving out the names that match `skip`. */
export function filesAt(path: string, skip?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesAt(join(path, name), skip));
}

/** Hashes content, since a checkout or a copy changes the times of files that are the same. */
export function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((path) => filesAt(join(packageRoot, path), NOT_SOURCE))) {
    hash.update(`\0${relative(packageRoot, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}
