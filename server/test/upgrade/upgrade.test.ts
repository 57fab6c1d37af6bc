import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { withDatabase } from '../../src/commands/withDatabase';
import type { Database } from '../../src/platform/database/database';
import { migrate } from '../../src/platform/database/migrations';
import { listTables } from '../../src/platform/database/transfer/catalogue';
import { createLog } from '../../src/platform/log';
import { readSettings } from '../../src/settings';
import { authenticatorCode, publicCalls } from '../auth';
import { say } from '../chat';
import { cardsIn, inbox, take } from '../schedule';
import { freshDatabase, TestServer } from '../server';

// Each file in stored/ runs right after the migration with its number, so every later migration
// meets rows as that version wrote them. There, `:anna` is the id that `id('anna')` gives here.
const stored = new URL('stored/', import.meta.url);
const ids: Record<string, string> = {};
const id = (name: string) => (ids[name] ??= randomUUID());

const server = new TestServer();
const anna = server.client('token-from-before-the-upgrade');
const { logIn, verify } = publicCalls(server);
const emptyTables: string[] = [];

async function liveThroughEveryVersion({ pool }: Database) {
  const log = createLog('silent');
  for (const file of (await readdir(stored)).sort()) {
    await migrate(pool, log, Number.parseInt(file));
    const statements = await readFile(new URL(file, stored), 'utf8');
    await pool.query(statements.replace(/(?<!:):([a-z]\w*)/g, (_, name) => `'${id(name)}'::uuid`));
  }
  await migrate(pool, log, Infinity);
  for (const { name } of await listTables(pool)) {
    if ((await pool.query(`table ${name}`)).rowCount === 0) emptyTables.push(name);
  }
}

beforeAll(async () => {
  server.env = await freshDatabase();
  await withDatabase(readSettings(server.env), liveThroughEveryVersion, { upToMigration: 1 });
  await server.start();
});
afterAll(async () => {
  await server.stop();
  await rm(server.env.DATA_DIR, { recursive: true });
});

test('stored/ has rows for every table, so that the next migration meets some', () => {
  expect(emptyTables).toEqual([]);
});

test('the next migration can add a column with a default to any table', async () => {
  const { pool } = server.db;
  for (const { name } of await listTables(pool)) {
    const adding = `begin; alter table ${name} add later boolean not null default false; rollback`;
    await expect(pool.query(adding), name).resolves.toHaveLength(3);
  }
});

test('all that was stored is there after the last migration', async () => {
  expect(await anna.get('/me/export')).toMatchObject({
    profile: { name: 'Anna Alm', role: 'admin', gymIds: [id('gym')], adminGymIds: [id('gym')] },
    gyms: [{ name: 'Södermalm' }],
    concepts: [{ name: 'Spinning' }],
    plans: [{ title: 'Backar', blocks: [{ title: 'Uppför' }] }],
    sessions: [{ status: 'swap_requested', swap: { asked: 1 }, planSummary: { title: 'Backar' } }],
    swapRequests: [{ status: 'open' }],
    timeAway: [{ from: '2090-01-09', openSwaps: 1 }],
    notificationPrefs: { chat: false },
    devices: [{ platform: 'ios' }],
  });
  expect(await anna.get('/bank?q=back')).toMatchObject([{ id: id('plan') }]);
  expect(await anna.get('/events')).toMatchObject([{ title: 'Kickoff' }]);
  expect(await anna.get('/channels')).toMatchObject([
    { unread: 0 },
    { unread: 1, lastMessage: { text: 'Hej' } },
  ]);
  expect(String(await anna.get(`/uploads/${id('image')}`))).toBe('picture');
});

test('an ended swap gains its reason, and a summary lists the one session that it named', async () => {
  const bo = server.client((await logIn('bo@example.com')).token);
  expect((await bo.get('/me/export')).swapRequests).toMatchObject([{ reason: 'cancelled' }]);
  expect(await bo.get(`/notifications/${id('summary')}/sessions`)).toMatchObject({
    notice: { count: 3, sessionIds: [id('calledOff')], parts: [{ kind: 'cancelled', count: 3 }] },
    items: [{ session: { status: 'cancelled' } }],
  });
});

test('a coach stays a coach, and a chain whose only admin had left every gym keeps that admin', async () => {
  expect((await logIn('bo@example.com')).user).toMatchObject({ role: 'coach', adminGymIds: [] });
  expect((await logIn('cia@example.com')).user.adminGymIds).toEqual([id('loneGym')]);
});

test('a stored password and authenticator still sign in', async () => {
  const { challenge } = await logIn('anna@example.com');
  const code = authenticatorCode('JBSWY3DPEHPK3PXP', 0);
  expect(await verify(challenge, code)).toMatchObject({ user: { id: id('anna') } });
});

test('a swap that was open can be taken, and the chat goes on', async () => {
  const bo = server.client((await logIn('bo@example.com')).token);
  await take(bo, { id: id('session') }, id('swap'));

  const spinning = id('spinning');
  expect(await cardsIn(bo, { chatChannelId: spinning })).toMatchObject([{ takenBy: id('bo') }]);
  expect(await inbox(anna)).toEqual(['assigned', 'swap_taken']);
  expect(await say(await bo.socket(), spinning, 'Tack')).toMatchObject({ position: 3, seq: 4 });
});

test('a stored week is copied with its regular values, and the copy is undone', async () => {
  const term = { from: '2090-08-14', to: '2090-08-20' };
  const copied = () => anna.get(`/sessions?${new URLSearchParams({ gymId: id('gym'), ...term })}`);
  const { batchId } = await anna.post('/admin/timetable/copy', { weekOf: '2090-03-14', term });
  expect(await copied()).toMatchObject([
    { start: '2090-08-15T16:00:00.000Z', room: 'Sal 2', coachId: id('bo') },
  ]);
  await anna.delete(`/admin/timetable/batches/${batchId}`);
  expect(await copied()).toEqual([]);
});

test('a stored series has its most common values as its regular ones', async () => {
  expect(await anna.patch(`/sessions/${id('week1')}`, { repeatUntil: '2090-04-10' })).toMatchObject(
    [
      {
        start: '2090-04-04T16:00:00.000Z',
        room: 'Sal 2',
        coachId: id('bo'),
        seriesId: id('series'),
      },
    ],
  );
  const toThursday = { date: '2090-03-16', scope: 'following' };
  expect(await anna.patch(`/sessions/${id('week1')}`, toThursday)).toMatchObject(
    ['03-16', '03-23', '03-30', '04-06'].map((day) => ({ date: `2090-${day}` })),
  );
});

test('hours know from the history who stepped in, who had a session last, and what was corrected', async () => {
  const march = 'from=2025-03-01&to=2025-03-31';
  const correctedAt = '2025-04-02T00:00:00.000Z';
  const hours: any[] = await anna.get(`/admin/hours?${march}`);
  expect(
    ['first', 'second', 'third'].map((name) => hours.find(({ coachId }) => coachId === id(name))),
  ).toMatchObject([
    { sessions: 1, steppedIn: 0, gaveAway: 1, correctedAt: null, addedAt: null },
    { sessions: 2, steppedIn: 0, gaveAway: 2, correctedAt },
    { sessions: 2, steppedIn: 2, gaveAway: 0, correctedAt },
  ]);
  expect((await anna.get(`/admin/hours/unsettled?${march}`)).rows).toMatchObject([
    { session: { id: id('expired') }, formerCoachId: id('second') },
  ]);
});
