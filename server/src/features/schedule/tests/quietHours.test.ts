import { expect, test } from 'vitest';
import { ask, inbox, makeTeam, placeInTime, setHourAtGym } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';
import { followUp } from '../followUp';
import { reminderTime } from '../quietHours';

const server = useServer();

test.each([
  ['2027-01-12 08:59', 12, '2027-01-11 20:59'],
  ['2027-01-12 09:00', 12, '2027-01-11 20:00'],
  ['2027-01-12 18:59', 12, '2027-01-11 20:00'],
  ['2027-01-12 19:00', 12, '2027-01-12 07:00'],
  ['2027-01-12 06:30', 24, '2027-01-10 20:00'],
  ['2027-01-12 21:30', 48, '2027-01-10 20:00'],
  // The clocks change on these two nights.
  ['2027-03-28 07:30', 24, '2027-03-26 20:00'],
  ['2027-10-31 18:30', 12, '2027-10-30 20:00'],
])('for a session at %s, the reminder %i hours before comes at %s', async (start, hours, time) => {
  const { gym } = await makeTeam(server);
  const times = await server.db.column(sql`
    select to_char(${reminderTime(hours)} at time zone ${gym.timezone}, 'YYYY-MM-DD HH24:MI')
    from (select ${gym.id}::uuid as gym_id, ${start}::timestamp at time zone ${gym.timezone} as starts_at) s`);
  expect(times).toEqual([time]);
});

async function withSession() {
  const team = await makeTeam(server);
  const session = await team.addSession({ coachId: team.anna.id });
  async function at(hourAtGym: number, hoursBefore: number) {
    await placeInTime(server, [session], hoursBefore, hourAtGym);
    await followUp(server);
  }
  return { ...team, session, at };
}

test("the night's reminder comes at 20:00, and not again", async () => {
  const { anna, bo, session, at } = await withSession();
  await ask(anna, session);

  await at(18, 56);
  expect(await inbox(bo)).toEqual(['tagged']);
  await at(20, 54);
  expect(await inbox(bo)).toEqual(['tagged', 'swap_reminder']);
  await at(3, 47);
  await at(8, 42);
  expect(await inbox(bo)).toEqual(['tagged', 'swap_reminder']);
});

test("the night's alert to the admins comes at 20:00, and not again", async () => {
  const { admin, addSession } = await makeTeam(server);
  const session = await addSession();
  const inboxes = [];
  for (const [hourAtGym, hoursBefore] of [
    [18, 32],
    [20, 30],
    [3, 23],
  ]) {
    await placeInTime(server, [session], hoursBefore, hourAtGym);
    await followUp(server);
    inboxes.push(await inbox(admin));
  }
  expect(inboxes).toEqual([[], ['uncovered'], ['uncovered']]);
});

test('a reminder that was missed in the evening waits for the morning', async () => {
  const { anna, bo, session, at } = await withSession();
  await ask(anna, session);

  await at(2, 47);
  expect(await inbox(bo)).toEqual(['tagged']);
  await setHourAtGym(server, [session], 7);
  await followUp(server);
  expect(await inbox(bo)).toEqual(['tagged', 'swap_reminder']);
});

test('what a coach does at night is sent at once', async () => {
  const { admin, anna, bo, session, at } = await withSession();
  await at(2, 5);
  await ask(anna, session);
  expect([await inbox(bo), await inbox(admin)]).toEqual([['tagged'], ['uncovered']]);
});
