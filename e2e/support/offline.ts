import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { expect, type Page } from '@playwright/test';
import type { TestServer } from './server';

/** With the service worker, and with notifications refused, so that no sheet asks about them. */
export const installed = { serviceWorkers: 'allow' as const, permissions: [] };

export const offlineBar = (page: Page) => page.getByRole('status').filter({ hasText: /^Offline/ });

/** From then on, the app's own files come from the device. */
export async function waitForInstall(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    { timeout: 60_000 },
  );
}

export async function inAirplaneMode(page: Page, meanwhile: () => Promise<unknown>) {
  await waitForInstall(page);
  await page.context().setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
  await meanwhile();
  await page.context().setOffline(false);
}

/** In the server's place stands one that accepts every connection and never answers. */
export function withSilentServer(server: TestServer, meanwhile: () => Promise<unknown>) {
  return server.restart(async () => {
    const held: Socket[] = [];
    const silent = createServer((socket) => held.push(socket.on('error', () => socket.destroy())));
    await once(silent.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
    try {
      await meanwhile();
    } finally {
      silent.close();
      held.forEach((socket) => socket.destroy());
      await once(silent, 'close');
    }
  });
}
