import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// Added here and not in the page's template, since Expo's development server has no worker.
const HEAD_TAGS = `
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script type="module" src="/app/register-worker.js"></script>
  </head>`;

/** Lets the exported web app be put on a home screen, and open without a connection. */
export async function makeInstallable(folder: string, quick: boolean): Promise<void> {
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', HEAD_TAGS));

  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // Files named by their content come from the browser's cache, and so are fetched once.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\.\w+$/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: quick ? 'development' : 'production',
    disableDevLogs: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
