import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { injectManifest } from 'workbox-build';
import { bundleWorker } from '../scripts/build/installable';
import { webApp } from '../server/src/platform/http/webApp';
import { packageRoot } from '../server/src/platform/paths';
import { expect, test as base } from './support';
import { installed, waitForInstall } from './support/offline';

interface Releases {
  url: string;
  /** Each release has a script that no other has, named after it. */
  publish(name: string, writeWorker?: typeof bundleWorker): Promise<void>;
}

const built = join(packageRoot, 'dist/web');

/** The worker of 0.1.0, which browsers may still hold, with the script that registered it. */
async function writeFirstWorker(folder: string) {
  const first = join(packageRoot, 'e2e/firstRelease');
  await cp(join(first, 'register-worker.js'), join(folder, 'register-worker.js'));
  await injectManifest({
    swSrc: join(first, 'service-worker.js'),
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
}

/** A copy of the web app on a server of its own, where a test can publish a new release. */
const test = base.extend<{ releases: Releases }>({
  releases: async ({ server }, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'inhopp-web-'));
    const filter = (path: string) => !/\.(br|gz)$/.test(path);
    await cp(built, folder, { recursive: true, filter });
    const listener = express()
      .use(webApp(folder), (request, response) => response.redirect(307, server.url + request.url))
      .listen(0, '127.0.0.1');
    await once(listener, 'listening');

    const page = join(folder, 'index.html');
    const html = await readFile(page, 'utf8');
    await use({
      url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}/app/`,
      async publish(name, writeWorker = bundleWorker) {
        await writeFile(page, html.replace('<body>', `<body data-release="${name}">`));
        await cp(join(built, 'register-worker.js'), join(folder, 'register-worker.js'));
        await rm(join(folder, 'own'), { recursive: true, force: true });
        await mkdir(join(folder, 'own'));
        await writeFile(join(folder, `own/${name}.js`), name);
        await writeWorker(folder);
      },
    });
    listener.close().closeAllConnections();
    await rm(folder, { recursive: true });
  },
});

test.use(installed);

test('the web app has a manifest for the home screen, and opens without its server', async ({
  page,
  server,
}) => {
  await page.goto('/');
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ name: 'Inhopp', display: 'standalone' });

  await waitForInstall(page);
  await devtools.send('Network.clearBrowserCache');
  await server.restart(async () => {
    await page.goto('/app/planning');
    await expect(page.getByLabel('Email')).toBeVisible();
  });
});

test('a new release takes over by itself, but never under someone who is typing', async ({
  page,
  releases,
}) => {
  await page.goto(releases.url);
  await waitForInstall(page);

  await releases.publish('second');
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'second');

  await page.getByLabel('Email').fill('anna@');
  await releases.publish('third');
  await page.evaluate(async () => {
    const replaced = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done));
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });
  // The open page still finds its own scripts, which the server has dropped.
  expect(await page.evaluate(async () => (await fetch('/app/own/second.js')).text())).toBe(
    'second',
  );
  await expect(page.getByLabel('Email')).toHaveValue('anna@');

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'third');
});

test('a browser that holds the worker of 0.1.0 gets the next release, and the one after', async ({
  page,
  releases,
}) => {
  await releases.publish('first', writeFirstWorker);
  await page.goto(releases.url);
  await waitForInstall(page);

  let loads = 0;
  page.on('load', () => loads++);
  await releases.publish('second');
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'second');
  // The old worker serves the new page, which then has the new worker take over.
  await expect.poll(() => loads).toBe(3);
  await expect(page.getByLabel('Email')).toBeVisible();

  await releases.publish('third');
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'third');
  expect(await page.evaluate(() => caches.keys())).toHaveLength(2);
});
