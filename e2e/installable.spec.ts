import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { webApp } from '../server/src/platform/http/webApp';
import { packageRoot } from '../server/src/platform/paths';
import { expect, test as base } from './support';
import { installed, waitForInstall } from './support/offline';

interface Releases {
  url: string;
  publish(name: string): Promise<void>;
}

/** A copy of the web app on a server of its own, where a test can publish a new release. */
const test = base.extend<{ releases: Releases }>({
  releases: async ({ server }, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'inhopp-web-'));
    const filter = (path: string) => !/\.(br|gz)$/.test(path);
    await cp(join(packageRoot, 'dist/web'), folder, { recursive: true, filter });
    const listener = express()
      .use(webApp(folder), (request, response) => response.redirect(307, server.url + request.url))
      .listen(0, '127.0.0.1');
    await once(listener, 'listening');

    async function edit(file: string, from: RegExp, to: string) {
      const path = join(folder, file);
      await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
    }
    await use({
      url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}/app/`,
      async publish(name) {
        await edit('index.html', /<body[^>]*>/, `<body data-release="${name}">`);
        await edit('service-worker.js', /$/, `// ${name}`);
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
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).installing))
    .toBeNull();
  await expect(page.getByLabel('Email')).toHaveValue('anna@');

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'third');
});
