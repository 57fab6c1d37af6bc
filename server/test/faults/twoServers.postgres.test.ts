import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { runInhopp, type ServerProcess } from '../../../dev/serverProcess';
import { openDatabase, type OpenDatabase } from '../../src/platform/database/open';
import { sql } from '../../src/platform/database/sql';
import { createLog } from '../../src/platform/log';
import { readSettings } from '../../src/settings';
import { password } from '../chain';
import { say } from '../chat';
import { Client } from '../client';
import { holdChain } from '../locks';
import { jobsDone } from '../notices';
import { usePushServices } from '../pushServices';
import { ask, gymSessions, inbox, makeTeam, placeInTime, refusedTake } from '../schedule';
import { freshDatabase } from '../server';
import { TestSocket } from '../socket';
import { useProcesses, via } from './processes';

const pushServices = usePushServices();
const startProcess = useProcesses();

let settings: Record<string, string>;
let first: ServerProcess, second: ServerProcess;
let database: OpenDatabase;

beforeAll(async () => {
  settings = { ...(await freshDatabase()), ...pushServices.env };
  [first, second] = await Promise.all([startProcess(settings), startProcess(settings)]);
  database = await openDatabase(readSettings(settings), createLog('silent'));
});
afterAll(async () => {
  await database.stop();
  await rm(settings.DATA_DIR, { recursive: true });
});

/** Bo calls the second server, and the others the first. */
async function splitTeam() {
  const team = await makeTeam({ ...database, client: (token) => new Client(first, token) });
  return { ...team, bo: via(second, team.bo) };
}

/** Both servers have their part under way before either may go on. */
async function neckAndNeck<T>(chainId: string, begin: () => Promise<T>) {
  const lock = await holdChain(settings.DATABASE_URL, chainId);
  const outcome = begin();
  await lock.untilWaiting(2);
  await lock.release();
  return outcome;
}

test('they start together on an empty database', async () => {
  for (const server of [first, second]) {
    expect(server.output()).toContain('/app/setup#code=');
    expect((await fetch(`${server.url}/health`)).status).toBe(204);
  }
});

test('a take on each has one winner, and both show the card and its outcome once', async () => {
  const { id, anna, bo, cia, gym, addSession } = await splitTeam();
  const sockets = [await bo.socket(), await cia.socket()];
  const session = await addSession({ coachId: anna.id });
  const swap = await ask(anna, session);

  const replies = await neckAndNeck(id, () =>
    Promise.all([bo, cia].map((taker) => refusedTake(taker, session, swap.id))),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const winner = replies[0].status === 200 ? bo : cia;
  await say(sockets[0], gym.id, 'Last word');
  for (const socket of sockets) {
    await socket.waitFor('message', ({ text }) => text === 'Last word');
    expect(socket.events.filter((event) => event.swap)).toMatchObject([
      { type: 'message', swap: { status: 'open' } },
      { type: 'swap_card_updated', swap: { takenBy: winner.id } },
    ]);
    expect(socket.received('sessions_changed').flatMap(({ sessions }) => sessions)).toMatchObject([
      { status: 'staffed', coachId: anna.id },
      { status: 'swap_requested' },
      { status: 'staffed', coachId: winner.id },
    ]);
  }
  expect(await inbox(anna)).toEqual(['assigned', 'swap_taken']);
});

test('a call that is retried on the other server acts once', async () => {
  const team = await splitTeam();
  const headers = { 'Idempotency-Key': randomUUID() };
  const add = (server) =>
    via(server, team.admin).send('POST', '/sessions', team.sessionInput(), headers);

  const replies = await neckAndNeck(team.id, () => Promise.all([add(first), add(second)]));

  const sessions = await gymSessions(team);
  expect(sessions).toHaveLength(1);
  expect(replies.map(({ body }) => body)).toEqual([sessions, sessions]);
});

test('chat has one order on both, and each message is posted and pushed once', async () => {
  const { anna, bo, cia, gym } = await splitTeam();
  const phone = pushServices.addPhone();
  await cia.post('/devices', { token: phone.token, platform: 'android' });
  const sockets = [await anna.socket(), await via(second, anna).socket()];
  const listeners = [await cia.socket(), await bo.socket()];

  const ids = Array.from({ length: 20 }, () => randomUUID());
  // Longer than one NOTIFY can carry.
  const text = 'Å'.repeat(4_000);
  await Promise.all([
    ...ids.map((id) => say(sockets[0], gym.id, { id, text })),
    ...ids.toReversed().map((id) => say(sockets[1], gym.id, { id, text })),
  ]);
  for (const socket of sockets) ids.push((await say(socket, gym.id, 'Last word')).id);

  const stored = (await bo.get(`/channels/${gym.id}/messages`)).map(({ id }) => id);
  expect(stored.toSorted()).toEqual(ids.toSorted());
  for (const listener of listeners) {
    await expect.poll(() => listener.received('message').map(({ id }) => id)).toEqual(stored);
    await expect.poll(() => listener.received('push').map(({ push }) => push.id)).toEqual(stored);
  }
  await jobsDone(database);
  expect(phone.shown.map(({ id }) => id).sort()).toEqual(ids.toSorted());
});

test('signing out on one ends the sign-in and its socket on the other', async () => {
  const { anna } = await splitTeam();
  const { token: ticket } = await anna.post('/auth/socket-ticket');
  const socket = await TestSocket.open(second.url, ticket);
  await expect(TestSocket.open(first.url, ticket)).rejects.toThrow('401');

  await anna.post('/auth/logout');

  expect(await socket.closed).toBe(4401);
  expect(await via(second, anna).refusal('GET', '/me')).toMatchObject({ status: 401 });
});

test('failed sign-ins on either count towards one lock', async () => {
  const { anna } = await splitTeam();
  const statuses = [];
  for (const [index, tried] of [...Array(5).fill('not her password'), password].entries()) {
    const stranger = new Client(index % 2 ? second : first);
    const credentials = { email: anna.email, password: tried };
    statuses.push((await stranger.send('POST', '/auth/login', credentials)).status);
  }
  expect(statuses).toEqual([401, 401, 401, 401, 423, 423]);
});

test('a reminder, an alert and an expiry that both find due are each sent once', async () => {
  const { id, admin, anna, bo, addSession } = await splitTeam();
  const session = await addSession({ coachId: anna.id });
  await ask(anna, session);
  const phone = pushServices.addPhone();
  await bo.post('/devices', { token: phone.token, platform: 'ios' });

  for (const hours of [11, -0.1]) {
    await neckAndNeck(id, () => placeInTime(database, [session], hours));
    // These wait their turn behind both servers' follow-up.
    await Promise.all(
      [first, second].map((server) => via(server, admin).patch(`/sessions/${session.id}`)),
    );
  }

  expect(await inbox(bo)).toEqual(['tagged', 'swap_reminder']);
  expect(await inbox(admin)).toEqual(['uncovered', 'swap_expired']);
  await jobsDone(database);
  expect(phone.shown).toHaveLength(1);
});

test('at SIGTERM one sends its sockets away and finishes its calls, which the other shows', async () => {
  const { id, anna, bo, addSession } = await splitTeam();
  const leaving = await startProcess(settings);
  const session = await addSession();
  const [sentAway, staying] = [await via(leaving, anna).socket(), await bo.socket()];
  const lock = await holdChain(settings.DATABASE_URL, id);
  const take = refusedTake(via(leaving, anna), session);
  await lock.untilWaiting(1);

  const exitCode = leaving.stop('SIGTERM');
  expect(await sentAway.closed).toBe(1012);
  await expect.poll(() => fetch(`${leaving.url}/health`).catch(() => 'closed')).toBe('closed');
  await lock.release();

  expect(await take).toMatchObject({ status: 200, coachId: anna.id });
  expect(await exitCode).toBe(0);
  expect(await staying.waitFor('sessions_changed')).toMatchObject({
    sessions: [{ coachId: anna.id }],
  });
});

test('a transaction whose server has gone silent is not waited for long', async () => {
  expect(await database.db.column(sql`show idle_in_transaction_session_timeout`)).toEqual(['1min']);
});

test('sign-out-all reaches the sockets of both', async () => {
  const { anna, bo } = await splitTeam();
  const sockets = [await anna.socket(), await bo.socket()];

  expect(await runInhopp(['sign-out-all'], settings, inject('inhopp'))).toMatchObject({ ok: true });

  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4401, 4401]);
  expect(await bo.refusal('GET', '/me')).toMatchObject({ code: 'signed_out' });
});
