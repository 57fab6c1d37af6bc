import { expect, test } from 'vitest';
import {
  ask,
  cardsIn,
  inbox,
  makeTeam,
  passTimeUntil,
  placeInTime,
  refusedTake,
  reread,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { openDatabase } from '../../../platform/database/open';
import { createLog } from '../../../platform/log';
import { readSettings } from '../../../settings';

const server = useServer();

async function withSwap() {
  const team = await makeTeam(server);
  const session = await team.addSession({ coachId: team.anna.id });
  await ask(team.anna, session);
  return { ...team, session, until: (hours: number) => passTimeUntil(server, [session], hours) };
}

test('coaches are reminded at 48 and 12 hours and admins at 24, once each', async () => {
  const { until, admin, bo } = await withSwap();
  const counts = [];
  for (const hours of [49, 47, 25, 23, 13, 11, 1]) {
    await until(hours);
    counts.push([(await inbox(bo)).length, (await inbox(admin)).length]);
  }
  expect(counts).toEqual([
    [1, 0],
    [2, 0],
    [2, 0],
    [2, 1],
    [2, 1],
    [3, 1],
    [3, 1],
  ]);
  expect([await inbox(bo), await inbox(admin)]).toEqual([
    ['tagged', 'swap_reminder', 'swap_reminder'],
    ['uncovered'],
  ]);
});

test('a reminder goes to those who are eligible at that moment', async () => {
  const { until, admin, bo, dina, spinning } = await withSwap();
  await admin.patch(`/admin/coaches/${bo.id}`, { conceptIds: [] });
  await admin.patch(`/admin/coaches/${dina.id}`, { conceptIds: [spinning.id] });
  await until(47);
  expect([await inbox(bo), await inbox(dina)]).toEqual([
    ['tagged', 'concepts_lost'],
    ['tagged', 'concepts_lost', 'swap_reminder'],
  ]);
});

test('nothing is sent once the matter is settled', async () => {
  const { until, session, admin, bo, cia } = await withSwap();
  await take(bo, session);
  await until(11);
  await until(-0.1);
  expect([await inbox(cia), await inbox(admin)]).toEqual([['tagged'], []]);
  expect(await reread(bo, session)).toMatchObject({ coachId: bo.id });
});

test('whatever falls due together is one notification', async () => {
  const { addSession, addMember, session, admin, anna, bo } = await withSwap();
  const later = await addSession({ coachId: anna.id, startTime: '19:00', endTime: '20:00' });
  const unstaffed = await addSession({ startTime: '20:00', endTime: '21:00' });
  await ask(anna, later);
  const coachingAdmin = await addMember('Olle Admin', { role: 'admin' });

  await passTimeUntil(server, [session, later, unstaffed], 5);

  expect(await inbox(bo)).toEqual(['tagged', 'tagged', 'swap_reminder ×2']);
  expect([await inbox(admin), await inbox(coachingAdmin)]).toEqual([
    ['uncovered ×3'],
    ['uncovered ×3'],
  ]);
});

test("the gym's admins hear at once of a late request, and of one that nobody can take", async () => {
  const { addSession, addMember, admin, anna, dina, yoga, otherGym } = await makeTeam(server);
  const adminElsewhere = await addMember('Olle Admin', { role: 'admin', gymIds: [otherGym.id] });
  await ask(dina, await addSession({ coachId: dina.id, conceptId: yoga.id }));
  expect(await inbox(admin)).toEqual(['uncovered']);

  const soon = await addSession({ coachId: anna.id });
  await placeInTime(server, [soon], 3);
  await ask(anna, soon);
  expect(await inbox(admin)).toEqual(['uncovered', 'uncovered']);

  await passTimeUntil(server, [soon], 2);
  expect([await inbox(admin), await inbox(adminElsewhere)]).toEqual([
    ['uncovered', 'uncovered'],
    [],
  ]);
});

test('a swap that is open at the start expires, also if the server was down then', async () => {
  const { session, admin, anna, bo, spinning } = await withSwap();
  await server.stop();
  const stopped = await openDatabase(readSettings(server.env), createLog('silent'));
  await placeInTime(stopped, [session], -0.1);
  await stopped.stop();
  await server.start();

  await expect
    .poll(() => reread(anna, session), { timeout: 20_000 })
    .toMatchObject({ status: 'unstaffed', coachId: null });
  expect(await cardsIn(bo, spinning)).toMatchObject([{ status: 'expired' }]);
  expect([await inbox(admin), await inbox(anna)]).toEqual([
    ['swap_expired'],
    ['assigned', 'swap_expired'],
  ]);
  expect(await refusedTake(bo, session)).toMatchObject({ code: 'already_started' });
  expect((await bo.get(`/sessions/${session.id}/history`)).at(-1)).toMatchObject({
    action: 'expired',
    actorId: null,
  });
});
