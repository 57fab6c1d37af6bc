import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { injectManifest } from 'workbox-build';
import { packageRoot } from '../../server/src/platform/paths';

// Added here and not in the page's template, since Expo's development server has no worker.
const HEAD_TAGS = `
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script type="module" src="/app/register-worker.js"></script>
  </head>`;

/** Lets the exported web app be put on a home screen, and open without a connection. */
export async function makeInstallable(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', HEAD_TAGS));

  const { warnings } = await injectManifest({
    swSrc: join(packageRoot, 'app/public/service-worker.js'),
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
