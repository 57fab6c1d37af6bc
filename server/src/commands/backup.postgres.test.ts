import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { callerFor, setupCodeIn } from '../../../dev/caller';
import { inDays } from '../../test/chain';
import { freshDatabase, TestServer } from '../../test/server';
import { setupForm } from '../../test/setupForm';
import { createSetupLink, hasChain } from '../features/auth/setupCodes';
import { readSettings } from '../settings';
import { backUp, moveToPostgres, restore } from './backup';
import { withDatabase } from './withDatabase';

const folder = await mkdtemp(join(tmpdir(), 'inhopp-test-'));
const embedded = (name) => ({ DATA_DIR: join(folder, name) });
const source = embedded('source');
const backup = join(folder, 'gym.backup');
let gym;

/** As a hosting company gives it: owned by a role that is no superuser. */
async function emptyPostgres() {
  const { DATABASE_URL, DATA_DIR } = await freshDatabase();
  await rm(DATA_DIR, { recursive: true });
  const url = new URL(DATABASE_URL);
  const owner = url.pathname.slice(1);
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(`create role ${owner} login; alter database ${owner} owner to ${owner}`);
  await client.end();
  return { DATABASE_URL: Object.assign(url, { username: owner }).href };
}

/** Every row, counter, foreign key and trigger, read in another way than a backup does. */
const contentOf = (env) =>
  withDatabase(readSettings(env), async ({ pool }) => {
    const all = async (query) =>
      (await pool.query(`select to_jsonb(found)::text as json from (${query}) found`)).rows
        .map(({ json }) => json)
        .sort();
    const content = {
      counters: await all('select sequencename, last_value from pg_sequences'),
      keys: await all(`select conname, convalidated from pg_constraint where contype = 'f'`),
      triggers: await all('select tgname, tgenabled from pg_trigger where not tgisinternal'),
    };
    const { rows } = await pool.query(
      `select schemaname || '.' || tablename as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema', 'pgboss')
         and tablename <> 'migrations'`,
    );
    for (const { name } of rows) content[name] = await all(`table ${name}`);
    return content;
  });

async function serve(env) {
  const server = await new TestServer().start(env);
  onTestFinished(() => server.stop());
  return server.url;
}

const stillSignedIn = async (env) => callerFor(await serve(env), gym.token);

async function signedInAgain(env) {
  const url = await serve(env);
  await expect(callerFor(url, gym.token)('GET /me')).rejects.toThrow('signed_out');
  return callerFor(url, (await callerFor(url)('POST /auth/login', gym.form)).token);
}

beforeAll(async () => {
  vi.spyOn(console, 'log').mockImplementation(() => {});
  const server = await new TestServer().start(source);
  const code = setupCodeIn(await createSetupLink(server.db, server.url));
  const form = setupForm(code);
  const { token, user } = await callerFor(server.url)('POST /setup', form);
  const admin = callerFor(server.url, token);
  const { concepts } = await admin('GET /directory');
  const slot = (days) => ({
    gymId: user.gymIds[0],
    conceptId: concepts[0].id,
    coachId: user.id,
    room: `Sal "Å" \\ 💪 '; --`,
    date: inDays(days),
    startTime: '18:00',
    endTime: '19:00',
  });
  const [session] = await admin('POST /sessions', { ...slot(7), repeatUntil: inDays(70) });
  await admin(`POST /sessions/${session.id}/swap`, { note: 'Två\nrader' });
  const { webPushKey } = await admin('GET /about');
  await server.stop();
  await backUp(readSettings(source), backup);
  gym = { form, token, slot, session, webPushKey, content: await contentOf(source) };
});
afterAll(() => rm(folder, { recursive: true, force: true }));

async function expectWholeGym(env, { signedOut = true } = {}) {
  const ended = signedOut ? { 'public.sign_ins': [] } : {};
  expect(await contentOf(env)).toEqual({ ...gym.content, ...ended });
  const admin = await (signedOut ? signedInAgain : stillSignedIn)(env);
  expect(await admin(`GET /sessions/${gym.session.id}`)).toMatchObject({
    status: 'swap_requested',
  });
  expect(await admin('GET /about')).toMatchObject({ webPushKey: gym.webPushKey });
  expect(await admin('POST /sessions', gym.slot(8))).toHaveLength(1);
}

it.each([
  ['the embedded database', async () => embedded('restored')],
  ['PostgreSQL', emptyPostgres],
])('restores everything into %s, and signs everyone out', async (_, target) => {
  const env = await target();
  await restore(readSettings(env), backup);
  await expectWholeGym(env);
});

it('moves everything to PostgreSQL, and never over a gym', async () => {
  const target = await emptyPostgres();
  const settings = readSettings({ ...source, ...target });
  await moveToPostgres(settings);
  await expect(moveToPostgres(settings)).rejects.toThrow('already holds a gym');
  await expect(restore(settings, backup)).rejects.toThrow('already holds a gym');
  await expectWholeGym(target, { signedOut: false });
});

it('backs up a running server, for its owner alone, but does not move one', async () => {
  const admin = await stillSignedIn(source);
  await admin('PATCH /me', { name: 'Maria Nyberg' });
  const live = join(folder, 'live.backup');
  await backUp(readSettings(source), live);
  expect(await admin('PATCH /me', { name: 'Maria Senare' })).toMatchObject({
    name: 'Maria Senare',
  });
  expect((await stat(live)).mode & 0o077).toBe(0);

  const target = await emptyPostgres();
  await expect(moveToPostgres(readSettings({ ...source, ...target }))).rejects.toThrow('in use');
  await restore(readSettings(target), live);
  expect(await (await signedInAgain(target))('GET /me')).toMatchObject({ name: 'Maria Nyberg' });
});

it('loads nothing from a damaged backup, and a whole one afterwards', async () => {
  const whole = await readFile(backup);
  const target = await emptyPostgres();
  const damaged = join(folder, 'damaged.backup');
  for (const [content, message] of [
    [whole.subarray(0, -200), 'cannot be read as a backup'],
    [Buffer.concat([whole.subarray(0, -8), Buffer.alloc(8)]), 'cannot be read as a backup'],
    [gzipSync(gunzipSync(whole).toString().replace('{"kind":"end"}\n', '')), 'cut short'],
    ['a shopping list', 'cannot be read as a backup'],
    [gzipSync('{}'), 'not a backup made by Inhopp'],
  ]) {
    await writeFile(damaged, content);
    await expect(restore(readSettings(target), damaged)).rejects.toThrow(message);
    expect(await withDatabase(readSettings(target), hasChain)).toBe(false);
  }
  await restore(readSettings(target), backup);
  await expectWholeGym(target);
});

it('restores a backup from an older version, and refuses one from a newer', async () => {
  const file = join(folder, 'other-version.backup');
  const old = readSettings(await emptyPostgres());
  const addChain = ({ pool }) => pool.query(`insert into chains (name) values ('Gamla Puls')`);
  await withDatabase(old, addChain, { upToMigration: 1 });
  await backUp(old, file);
  expect(gunzipSync(await readFile(file)).toString()).toContain('"migrations":["0001_chains"]');
  const target = await emptyPostgres();
  await restore(readSettings(target), file);
  expect(await contentOf(target)).toMatchObject({
    'public.chains': [expect.stringContaining('Gamla Puls')],
    'public.sessions': [],
  });

  const newer = gunzipSync(await readFile(backup))
    .toString()
    .replace(']}', ',"9999_later"]}');
  await writeFile(file, gzipSync(newer));
  await expect(restore(readSettings(await emptyPostgres()), file)).rejects.toThrow(
    'another version',
  );
});

it('refuses to back up a database with no gym', async () => {
  const file = join(folder, 'empty.backup');
  await expect(backUp(readSettings(await emptyPostgres()), file)).rejects.toThrow('no gym');
  expect(existsSync(file)).toBe(false);
});
