import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startThrowawayPostgres } from '../../../dev/postgres';
import { openDatabase } from '../../src/platform/database/open';
import { createLog } from '../../src/platform/log';
import { readSettings } from '../../src/settings';
import { password } from '../chain';
import { say } from '../chat';
import { Client } from '../client';
import { holdChain } from '../locks';
import { usePushServices } from '../pushServices';
import { ask, inbox, makeTeam, placeInTime, refusedTake, take } from '../schedule';
import { useProcesses } from './processes';

const pushServices = usePushServices();
const startProcess = useProcesses();

test('while PostgreSQL restarts calls get 503, and then all works again by itself', async () => {
  const postgres = await startThrowawayPostgres();
  onTestFinished(postgres.stop);
  const settings = { DATABASE_URL: postgres.url, ...pushServices.env };
  const server = await startProcess(settings);
  const database = await openDatabase(readSettings(settings), createLog('silent'));
  onTestFinished(database.stop);
  const team = await makeTeam({ ...database, client: (token) => new Client(server, token) });
  const { anna, bo, gym } = team;
  const phone = pushServices.addPhone();
  await bo.post('/devices', { token: phone.token, platform: 'ios' });
  const session = await team.addSession();
  const socket = await bo.socket();
  const message = { id: randomUUID(), text: 'Before' };
  const { seq } = await say(socket, team.spinning.id, message);

  const lock = await holdChain(postgres.url, team.id);
  const takeUnderWay = refusedTake(anna, session);
  await lock.untilWaiting(1);
  await postgres.restart(async () => {
    const replies = [
      await takeUnderWay,
      await anna.refusal('GET', '/health'),
      await anna.refusal('GET', '/me'),
      await anna.refusal('POST', '/auth/socket-ticket'),
      await anna.refusal('POST', '/auth/login', { email: anna.email, password }),
    ];
    for (const reply of replies) expect(reply).toMatchObject({ status: 503, code: 'unavailable' });
    expect(await socket.closed).toBe(1012);
  });

  await take(anna, session);
  const swap = await ask(anna, session);
  const reconnected = await vi.waitFor(() => bo.socket(), { timeout: 30_000 });
  expect(await bo.get(`/channels/${team.spinning.id}/messages?after=${seq}`)).toMatchObject([
    { swap: { id: swap.id } },
  ]);
  expect(await say(reconnected, team.spinning.id, message)).toMatchObject({ seq });
  expect(await say(reconnected, gym.id, 'After')).toMatchObject({ type: 'message' });

  await placeInTime(database, [session], 11);
  await expect.poll(() => inbox(bo)).toEqual(['tagged', 'swap_reminder']);
  await expect.poll(() => phone.shown).toHaveLength(2);
  expect(await server.stop()).toBe(0);
});
