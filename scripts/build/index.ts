import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { packageRoot } from '../../server/src/platform/paths';
import { fingerprint } from './files';

interface Part {
  folder: string;
  announcement: string;
  sources: string[];
  make(folder: string, quick: boolean): Promise<void>;
}

const dist = join(packageRoot, 'dist');
const SHARED_SOURCES = ['contract', 'scripts/build', 'package-lock.json'];

// The tools are loaded only when needed, so that a start with nothing to build is quick.
const PARTS: Part[] = [
  {
    folder: 'server',
    announcement: 'Building the server…',
    sources: ['server/src', 'package.json'],
    make: async (folder) => (await import('./server')).bundleServer(folder),
  },
  {
    folder: 'web',
    announcement: 'Building the web app, which takes a minute or two the first time…',
    sources: ['app'],
    make: async (folder, quick) => (await import('./web')).exportWebApp(folder, quick),
  },
];

async function buildIfStale(part: Part, quick: boolean): Promise<void> {
  const folder = join(dist, part.folder);
  const stampFile = `${folder}.stamp`;
  const fullStamp = fingerprint([...part.sources, ...SHARED_SOURCES]);
  const stamp = quick ? `${fullStamp} quick` : fullStamp;
  const builtFrom = await readFile(stampFile, 'utf8').catch(() => '');
  if (existsSync(folder) && [stamp, fullStamp].includes(builtFrom)) return;

  console.error(part.announcement);
  // A build that fails leaves the last good one in place.
  const draft = `${folder}.new`;
  await rm(draft, { recursive: true, force: true });
  await part.make(draft, quick);
  await rm(folder, { recursive: true, force: true });
  await rename(draft, folder);
  await writeFile(stampFile, stamp);
}

/** Builds what is missing or stale in dist/. A quick build differs only in compressing less. */
export async function build({ quick }: { quick: boolean }): Promise<void> {
  await mkdir(dist, { recursive: true });
  const unlock = await lockfile.lock(dist, {
    lockfilePath: join(dist, 'build.lock'),
    stale: 30_000,
    retries: { forever: true, factor: 1, minTimeout: 500 },
  });
  try {
    for (const part of PARTS) await buildIfStale(part, quick);
  } finally {
    await unlock();
  }
}
