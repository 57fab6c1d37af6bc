import { addDays, weekdayOf } from '@inhopp/contract/days';
import { expect, test } from 'vitest';
import { inDays, password } from '../../../../test/chain';
import { ask, inbox, makeTeam, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';

const server = useServer();
const sunday = addDays(inDays(14), -weekdayOf(inDays(14)));
const setBusy = (coach: any, ...parts: [number, string][]) =>
  coach.put('/me/usual-week', { busy: parts.map(([weekday, part]) => ({ weekday, part })) });

test('the week is free by default, is replaced whole, and goes with the export and the account', async () => {
  const { bo } = await makeTeam(server);
  expect(await bo.get('/me/usual-week')).toEqual({ busy: [] });

  await setBusy(bo, [5, 'lunch']);
  const week = await setBusy(bo, [2, 'afternoon'], [2, 'morning'], [2, 'morning']);
  expect(week.busy).toEqual([
    { weekday: 2, part: 'morning' },
    { weekday: 2, part: 'afternoon' },
  ]);
  expect(await bo.get('/me/usual-week')).toEqual(week);
  expect((await bo.get('/me/export')).usualWeek).toEqual(week);

  await bo.delete('/me', { password, confirmation: 'DELETE' });
  expect(await server.db.run(sql`select from busy_parts where user_id = ${bo.id}`)).toBe(0);
});

test('any overlap with a busy part counts, by the gym’s clock and past midnight', async () => {
  const { admin, bo, gym, addSession } = await makeTeam(server);
  await admin.patch(`/admin/gyms/${gym.id}`, { timezone: 'Asia/Tokyo' });
  await setBusy(bo, [7, 'lunch'], [1, 'early']);
  const cases = [
    ['00:30', '01:30', false],
    ['10:00', '11:00', false],
    ['10:30', '11:01', true],
    ['12:59', '14:00', true],
    ['13:00', '14:00', false],
    ['23:00', '00:00', false],
    ['23:30', '00:15', true],
  ] as const;
  for (const [startTime, endTime] of cases)
    await addSession({ date: sunday, startTime, endTime, endsNextDay: endTime < startTime });

  const openings = await bo.get('/me/openings');
  expect(openings.map(({ usuallyBusy }: any) => usuallyBusy)).toEqual(
    cases.map(([, , busy]) => busy),
  );
});

test('a busy coach is not asked and is a warning in the picker, but can take the session', async () => {
  const { admin, anna, bo, cia, addSession } = await makeTeam(server);
  await setBusy(bo, [7, 'evening']);
  const session = await addSession({ date: sunday, coachId: anna.id });

  expect((await ask(anna, session)).taggedUserIds).toEqual([cia.id]);
  expect(await inbox(bo)).toEqual([]);
  const { coaches } = await admin.post(`/sessions/${session.id}/availability`, {});
  expect(coaches.filter(({ usuallyBusyDates }: any) => usuallyBusyDates.length)).toMatchObject([
    { userId: bo.id, usuallyBusyDates: [sunday] },
  ]);
  expect(await take(bo, session)).toMatchObject({ coachId: bo.id });
});

test('a change of week reaches open requests: it asks whoever is now free, and alerts when nobody is', async () => {
  const { admin, anna, bo, cia, addSession } = await makeTeam(server);
  await setBusy(bo, [7, 'evening']);
  const session = await addSession({ date: sunday, coachId: anna.id });
  await ask(anna, session);

  await setBusy(cia, [7, 'evening']);
  await setBusy(cia, [7, 'evening'], [1, 'early']);
  expect(await inbox(admin)).toEqual(['uncovered']);

  await setBusy(bo);
  expect(await inbox(bo)).toEqual(['tagged']);
  expect((await anna.get(`/sessions/${session.id}/swap`)).taggedUserIds).toEqual([bo.id]);
});
