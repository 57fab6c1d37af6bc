import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, inject, it, onTestFinished } from 'vitest';
import { callerFor, setupCodeIn } from '../../dev/caller';
import { runInhopp, startServerProcess } from '../../dev/serverProcess';
import { freshDatabase } from '../test/server';
import { setupForm } from '../test/setupForm';

let database;
beforeAll(async () => void (database = await freshDatabase({ migrated: true })));
afterAll(() => rm(database.DATA_DIR, { recursive: true, force: true }));

const inhopp = (args, settings = {}) =>
  runInhopp(args, { ...database, ...settings }, inject('inhopp'));

async function serve() {
  const server = await startServerProcess(database, inject('inhopp'));
  onTestFinished(async () => void (await server.stop()));
  return server;
}

it('answers a bad setting with one line', async () => {
  expect(await inhopp([], { PORT: 'eighty' })).toEqual({
    ok: false,
    stdout: '',
    stderr: expect.stringMatching(/^PORT must be .*\n$/),
  });
});

it('answers a taken port with one line', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  expect(await inhopp([], { PORT: String(other.address().port) })).toEqual({
    ok: false,
    stdout: '',
    stderr: expect.stringMatching(/^Port \d+ is already in use.*\n$/),
  });
});

it('prints a set-up link until there is a chain, and finishes a call under way at SIGTERM', async () => {
  const first = await serve();
  expect(first.output()).toContain(`${first.url}/app/setup#code=`);

  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const call = request(`${first.url}/setup`, { method: 'POST', headers });
  await once(call, 'continue');
  const exitCode = first.stop('SIGTERM');
  await expect.poll(() => fetch(`${first.url}/health`).catch(() => 'closed')).toBe('closed');
  call.end(JSON.stringify(setupForm(setupCodeIn(first.output()))));
  const [response] = await once(call, 'response');
  expect(response.resume().statusCode).toBeLessThan(300);
  expect(await exitCode).toBe(0);

  expect((await serve()).output()).not.toContain('/app/setup');
});

it('prints a link for a further chain while the server runs', async () => {
  const server = await serve();
  const { stdout } = await inhopp(['setup-link'], { PUBLIC_URL: 'https://gym.example.com' });
  expect(stdout).toMatch(/^https:\/\/gym\.example\.com\/app\/setup#code=\S+\n$/);

  const answer = await callerFor(server.url)('POST /setup', setupForm(setupCodeIn(stdout)));
  expect(answer).toMatchObject({ user: { role: 'admin' } });
});
