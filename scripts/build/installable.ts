import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sortBy } from 'es-toolkit';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { packageRoot } from '../../server/src/platform/paths';

// Added here and not in the page's template, since Expo's development server has no worker.
const HEAD_TAGS = `
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script type="module" src="/app/register-worker.js"></script>
  </head>`;

/** Writes the service worker that stores the folder's files. */
export async function bundleWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['service-worker.js'],
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  // The page is stored last, since the worker of 0.1.0 serves the newest cache that holds one.
  const files = sortBy(manifestEntries, [({ url }) => url === 'index.html']);
  const release = {
    id: hash('sha256', JSON.stringify(files)),
    // The cache is the release's own, so no file in it needs a revision.
    files: files.map(({ url }) => ({ url, revision: null })),
  };
  await build({
    entryPoints: [join(packageRoot, 'app/worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE: JSON.stringify(release), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'silent',
  });
}

/** Lets the exported web app be put on a home screen, and open without a connection. */
export async function makeInstallable(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', HEAD_TAGS));
  await bundleWorker(folder);
}
