import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { inbox, reread } from '../../../../test/schedule';
import { makeSeries } from '../../../../test/series';
import { useServer } from '../../../../test/server';

const server = useServer();
const closed = { status: 'cancelled', gymClosed: true, cancelReason: 'New floor' };
const statusesOf = (sessions: any[]) => sessions.map(({ status }) => status);

/** The gym is closed so many days from today. */
async function closedOn(day: number) {
  const team = await makeSeries(server);
  await team.admin.post('/admin/closures', { ...team.days(day), reason: 'New floor' });
  return {
    ...team,
    reopen: (body = {}) => team.admin.delete('/admin/closures', { ...team.days(day), ...body }),
  };
}

test("closed days are stored for the gym's members, with or without sessions, and reopen in part", async () => {
  const { admin, bo, gym, otherGym, days } = await makeSeries(server);
  const socket = await bo.socket();

  expect(await admin.post('/admin/closures', { ...days(40, 42), reason: 'Easter' })).toEqual([]);
  await admin.delete('/admin/closures', days(41));

  expect(await socket.waitFor('closed_days_changed')).toMatchObject({ gymId: gym.id });
  expect(await bo.get(`/gyms/${gym.id}/closed-days`)).toEqual(
    [40, 42].map((day) => ({ date: inDays(day), reason: 'Easter' })),
  );
  expect(await admin.get(`/gyms/${otherGym.id}/closed-days`)).toEqual([]);
});

describe('a closed day', () => {
  test('cancels that week of a new series, which clashes with nothing and is no news', async () => {
    const { admin, bo, addSession, addSessions, sessionInput, otherGym } = await closedOn(15);
    await admin.patch(`/admin/coaches/${bo.id}`, { gymIds: [...bo.gymIds, otherGym.id] });
    await addSession({ date: inDays(15), coachId: bo.id, gymId: otherGym.id });
    const series = { date: inDays(8), repeatUntil: inDays(22), coachId: bo.id };

    expect(await admin.post('/admin/availability', sessionInput(series))).toMatchObject({
      count: 2,
      skippedDates: [inDays(15)],
      closedDates: [],
    });
    expect(await addSessions(series)).toMatchObject([
      { status: 'staffed' },
      closed,
      { status: 'staffed' },
    ]);
    expect(await inbox(bo)).toEqual(['assigned', 'assigned ×2']);
  });

  test('cancels that week of an extended series, until it reopens', async () => {
    const { edit, reopen, anna } = await closedOn(35);
    expect(statusesOf(await edit(0, { repeatUntil: inDays(42) }))).toEqual([
      'cancelled',
      'staffed',
    ]);
    expect(await reopen()).toMatchObject([{ date: inDays(35), coachId: anna.id }]);
  });

  test('cancels a week that its series moves onto it, which comes back when the series moves on', async () => {
    const { editFollowing, check, weeks } = await closedOn(15);

    expect((await editFollowing(0, { date: inDays(8) }))[1]).toMatchObject(closed);
    expect(await check(1, { date: inDays(16), scope: 'following' })).toMatchObject({
      restoredDates: [inDays(16)],
    });
    const [back] = await editFollowing(1, { date: inDays(16) });

    expect(back).not.toHaveProperty('cancelReason');
    expect((await weeks())[1]).toBe('16 18:00–19:00 Anna');
  });

  test('stays closed when the series moves a whole week across it', async () => {
    const { editFollowing } = await closedOn(14);
    expect(statusesOf(await editFollowing(0, { date: inDays(14) }))).toEqual([
      'cancelled',
      'staffed',
      'staffed',
      'staffed',
    ]);
  });

  test('gives a week back unstaffed if its coach is busy, and none that was cancelled by itself', async () => {
    const { admin, anna, path, addSession, editFollowing } = await closedOn(14);
    await addSession({ date: inDays(15), coachId: anna.id });
    await admin.post(`${path(2)}/cancel`);
    expect(statusesOf(await editFollowing(0, { date: inDays(8) }))).toEqual([
      'staffed',
      'unstaffed',
      'cancelled',
      'staffed',
    ]);
  });

  test('takes a single session after a warning, which then stays on', async () => {
    const { admin, addSession, sessionInput, edit, editFollowing, check } = await closedOn(15);
    const day = { date: inDays(15) };
    const warned = { count: 1, closedDates: [day.date], skippedDates: [] };

    expect(await admin.post('/admin/availability', sessionInput(day))).toMatchObject(warned);
    expect(await check(1, day)).toMatchObject(warned);
    expect(await addSession(day)).toMatchObject({ status: 'unstaffed' });
    await edit(1, day);
    expect((await editFollowing(0, { endTime: '19:15' }))[1]).toMatchObject({
      ...day,
      status: 'staffed',
    });
  });
});

describe('reopening', () => {
  test('brings sessions back with the coaches who are still free, and tells them', async () => {
    const { admin, anna, bo, cia, addSession, days } = await makeSeries(server);
    await addSession({ coachId: bo.id, startTime: '19:00', endTime: '20:00' });
    const dropped = await addSession({ coachId: cia.id });
    await admin.post(`/sessions/${dropped.id}/cancel`);
    await admin.post('/admin/closures', days(7));
    await bo.post('/me/time-away', { from: inDays(7), to: inDays(7) });

    expect(
      await admin.get(`/admin/closures/reopening?${new URLSearchParams(days(7))}`),
    ).toMatchObject([
      { coachId: anna.id, coachIsFree: true },
      { coachId: bo.id, coachIsFree: false },
    ]);
    expect(statusesOf(await admin.delete('/admin/closures', days(7)))).toEqual([
      'staffed',
      'unstaffed',
    ]);

    expect(await admin.delete('/admin/closures', days(7))).toEqual([]);
    expect(await reread(admin, dropped)).toMatchObject({ status: 'cancelled' });
    expect((await inbox(anna)).at(-1)).toMatch(/^restored/);
    expect((await inbox(cia)).at(-1)).toBe('coach_needed');
  });

  test('can leave the coaches out', async () => {
    const { reopen } = await closedOn(14);
    expect(statusesOf(await reopen({ withCoach: false }))).toEqual(['unstaffed']);
  });

  test('gives the week to the coach who has taken over the series meanwhile', async () => {
    const { editFollowing, reopen, bo } = await closedOn(14);
    await editFollowing(0, { coachId: bo.id });
    expect(await reopen()).toMatchObject([{ coachId: bo.id }]);
  });

  test('leaves a series that has been ended, unless that is restored too', async () => {
    const { admin, path, days, weeks } = await closedOn(14);
    const returning = () => admin.get(`/admin/closures/reopening?${new URLSearchParams(days(14))}`);

    expect(await admin.post(`${path(0)}/cancel`, { scope: 'following' })).toHaveLength(3);
    expect(await returning()).toEqual([]);

    await admin.post(`${path(0)}/restore`, { scope: 'following', withCoach: true });
    expect((await weeks()).slice(0, 2)).toEqual(['7 18:00–19:00 Anna', '14 18:00–19:00 cancelled']);
    expect(await returning()).toHaveLength(1);
  });
});
