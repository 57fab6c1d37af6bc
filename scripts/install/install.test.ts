import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { callerFor, setupCodeIn } from '../../dev/caller';
import { startServerProcess } from '../../dev/serverProcess';
import { packageRoot } from '../../server/src/platform/paths';
import { inDays } from '../../server/test/chain';
import { setupForm } from '../../server/test/setupForm';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 });

const sources = {
  async tarball(folder) {
    await npm(packageRoot, 'pack', '--pack-destination', folder);
    return join(folder, (await readdir(folder))[0]);
  },
  git: async () => `git+${pathToFileURL(packageRoot)}`,
};

/** Each file that the service worker stores must be served, or the app would not open offline. */
async function expectWebApp(url) {
  expect(await (await fetch(url)).text()).toContain('<div id="root">');
  const worker = await (await fetch(`${url}/app/service-worker.js`)).text();
  const files = [...worker.matchAll(/\{url:"([^"]+)"/g)].map(([, file]) => file);
  expect(files).toContainEqual(expect.stringMatching(/\.ttf$|\.woff2$/));
  for (const file of files) {
    expect((await fetch(`${url}/app/${file}`, { method: 'HEAD' })).status, file).toBe(200);
  }
}

async function swapASession(server) {
  const visitor = callerFor(server.url);
  const { token } = await visitor('POST /setup', setupForm(setupCodeIn(server.output())));
  const admin = callerFor(server.url, token);
  const { gyms, concepts } = await admin('GET /directory');
  const [gymId, conceptId] = [gyms[0].id, concepts[0].id];

  async function invite(name) {
    const email = `${name}@example.com`;
    const details = { name, email, gymIds: [gymId], conceptIds: [conceptId] };
    const { temporaryPassword: password } = await admin('POST /admin/coaches', details);
    const { token, user } = await visitor('POST /auth/login', { email, password });
    return { id: user.id, call: callerFor(server.url, token) };
  }
  const [anna, bo] = [await invite('anna'), await invite('bo')];

  const slot = { gymId, conceptId, date: inDays(7), startTime: '18:00', endTime: '19:00' };
  const [{ id }] = await admin('POST /sessions', slot);
  await anna.call(`POST /sessions/${id}/take`);
  const swap = await anna.call(`POST /sessions/${id}/swap`);
  await bo.call(`POST /sessions/${id}/take`, { swapId: swap.id });
  return { token, id, coachId: bo.id };
}

it.each(Object.keys(sources))('installs from %s and does the core job', async (source) => {
  const folder = await mkdtemp(join(tmpdir(), 'inhopp-install-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const flags = ['--global', '--install-links', '--prefix', folder];
  await npm(folder, 'install', ...flags, await sources[source](folder));

  const installed = join(folder, 'lib/node_modules/inhopp');
  const folders = (await readdir(installed)).filter((name) => !name.includes('.'));
  expect(folders).toEqual(['dist', 'docs', 'node_modules', 'server']);
  expect(await readdir(join(installed, 'server'))).toEqual(['migrations']);
  const built = join(installed, 'dist/server');
  const chunks = (await readdir(built)).filter((name) => name.endsWith('.js'));
  const texts = await Promise.all(chunks.map((name) => readFile(join(built, name), 'utf8')));
  const bundle = texts.join('\n');
  expect(bundle).toMatch(/^\/\/ server\/src\//m);
  expect(bundle).not.toMatch(/^\/\/ (dev|e2e|server\/test)\//m);

  async function serve() {
    const settings = { DATA_DIR: join(folder, 'data') };
    const server = await startServerProcess(settings, [join(folder, 'bin/inhopp')]);
    onTestFinished(async () => void (await server.stop()));
    return server;
  }
  const first = await serve();
  await expectWebApp(first.url);
  const { token, ...session } = await swapASession(first);
  expect(await first.stop()).toBe(0);

  const admin = callerFor((await serve()).url, token);
  expect(await admin(`GET /sessions/${session.id}`)).toMatchObject(session);
});
