import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { afterAll, expect, it } from 'vitest';
import { precompress } from '../../../../scripts/build/compress';
import { webApp } from './webApp';

const script = `index-${'0f'.repeat(16)}.js`;
const folder = await mkdtemp(join(tmpdir(), 'inhopp-test-'));
for (const name of ['index.html', 'service-worker.js', script]) {
  await writeFile(join(folder, name), `content of ${name}`);
}
await precompress(folder, true);

const server = express().use(webApp(folder)).listen(0, '127.0.0.1');
await once(server, 'listening');
const get = (path, headers = {}) =>
  fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers, redirect: 'manual' });

afterAll(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

it.each(['/', '/app'])('sends %s to the app', async (path) => {
  expect((await get(path)).headers.get('location')).toBe('/app/');
});

it.each(['/app/', '/app/sessions/42?from=a.b'])('answers %s with the page', async (path) => {
  const response = await get(path);
  expect(await response.text()).toBe('content of index.html');
  expect(response.headers.get('content-type')).toMatch(/^text\/html/);
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('serves a hashed file for good to a browser that accepts %s', async (accepted, encoding) => {
  const response = await get(`/app/${script}`, { 'Accept-Encoding': accepted });
  expect(await response.text()).toBe(`content of ${script}`);
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('cache-control')).toContain('immutable');
});

it('has the service worker checked each time', async () => {
  expect((await get('/app/service-worker.js')).headers.get('cache-control')).toBe('no-cache');
});

it('answers a missing script with 404, and not with the page', async () => {
  expect((await get('/app/index-old.js')).status).toBe(404);
});
