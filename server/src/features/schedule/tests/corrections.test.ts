import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { ask, cardsIn, inbox, refusedTake, reread } from '../../../../test/schedule';
import { makeSeries } from '../../../../test/series';
import { useServer } from '../../../../test/server';

const server = useServer();
const begun = { date: inDays(-7), repeatUntil: inDays(21) };

test('the reason for a cancellation is shown until the session is restored', async () => {
  const { series, path, admin, anna } = await makeSeries(server);
  expect(
    await admin.refusal('POST', `${path(0)}/cancel`, { reason: 'x'.repeat(101) }),
  ).toMatchObject({ status: 400 });

  await admin.post(`${path(0)}/cancel`, { scope: 'following', reason: 'The "bikes" are <away>' });
  expect(await reread(anna, series[3])).toMatchObject({
    cancelReason: 'The "bikes" are <away>',
    gymClosed: false,
  });
  expect(await admin.post(`${path(3)}/restore`)).not.toHaveProperty('cancelReason');
});

describe('restoring', () => {
  test('this and following gives the coach the weeks on which they are still free', async () => {
    const { path, admin, anna, bo, addSession, weeks } = await makeSeries(server);
    await admin.post(`${path(0)}/cancel`, { scope: 'following' });
    await addSession({ coachId: anna.id, date: inDays(21) });
    await anna.post('/me/time-away', { from: inDays(28), to: inDays(28) });

    expect(await admin.get(`${path(1)}/restore/preview?scope=following`)).toMatchObject(
      [true, false, false].map((coachIsFree) => ({ coachIsFree })),
    );
    expect(
      await admin.post(`${path(1)}/restore`, { scope: 'following', withCoach: true }),
    ).toMatchObject({ date: inDays(14), coachId: anna.id });

    expect(await weeks()).toEqual([
      '7 18:00–19:00 cancelled',
      '14 18:00–19:00 Anna',
      '21 18:00–19:00 unstaffed',
      '28 18:00–19:00 unstaffed',
    ]);
    expect((await inbox(anna)).at(-1)).toMatch(/^restored/);
    expect(await inbox(bo)).toEqual(['coach_needed ×2']);
  });

  test('this and following leaves a week that was cancelled earlier, on a closed day too', async () => {
    const { path, admin, days, weeks } = await makeSeries(server, { repeatUntil: inDays(35) });
    for (const week of [1, 2]) await admin.post(`${path(week)}/cancel`);
    await admin.post('/admin/closures', days(21, 28));
    await admin.post(`${path(0)}/cancel`, { scope: 'following' });
    await admin.delete('/admin/closures', days(28));

    await admin.post(`${path(0)}/restore`, { scope: 'following', withCoach: true });
    await admin.delete('/admin/closures', days(21));

    expect(await weeks()).toEqual([
      '7 18:00–19:00 Anna',
      '14 18:00–19:00 cancelled',
      '21 18:00–19:00 cancelled',
      '28 18:00–19:00 Anna',
      '35 18:00–19:00 Anna',
    ]);
  });

  test('does not put back a coach whose request was open', async () => {
    const { series, path, admin, anna, bo, days } = await makeSeries(server);
    for (const week of [0, 1]) await ask(anna, series[week]);
    await anna.delete(`${path(1)}/swap`);
    await admin.post('/admin/closures', days(7, 14));

    expect(await admin.delete('/admin/closures', days(7, 14))).toMatchObject([
      { status: 'unstaffed' },
      { status: 'staffed', coachId: anna.id },
    ]);
    expect((await inbox(bo)).at(-1)).toBe('coach_needed');
  });

  test("and reopening give the form's warnings", async () => {
    const { series, path, admin, anna, gym, otherGym, days, addSession } = await makeSeries(server);
    await admin.post(`${path(0)}/cancel`);
    await admin.post('/admin/closures', days(14));
    await admin.patch(`/admin/coaches/${anna.id}`, { gymIds: [gym.id, otherGym.id] });
    await addSession({ room: series[0].room });
    const justAfter = { date: inDays(14), startTime: '19:10', endTime: '20:00' };
    await addSession({ ...justAfter, gymId: otherGym.id, coachId: anna.id });

    expect(await admin.get(`${path(0)}/restore/preview`)).toMatchObject([
      { roomInUse: true, tight: false, unqualified: false },
    ]);
    await admin.patch(`/admin/coaches/${anna.id}`, { conceptIds: [] });
    expect(
      await admin.get(`/admin/closures/reopening?${new URLSearchParams(days(14))}`),
    ).toMatchObject([{ roomInUse: false, tight: true, unqualified: true }]);
  });

  test('a past session keeps its coach, even one who has left since', async () => {
    const { path, admin, anna } = await makeSeries(server, begun);
    await admin.post(`${path(0)}/cancel`);
    await admin.patch(`/admin/coaches/${anna.id}`, { active: false });

    expect(await admin.post(`${path(0)}/restore`, { withCoach: true })).toMatchObject({
      status: 'staffed',
      coachId: anna.id,
    });
  });
});

test("an admin of the gym withdraws a coach's request, and nobody else can", async () => {
  const { series, path, admin, anna, bo, gym, otherGym, spinning, addMember } =
    await makeSeries(server);
  const visitor = await addMember('Sol Solna', {
    gymIds: [gym.id, otherGym.id],
    adminGymIds: [otherGym.id],
  });
  await ask(anna, series[0]);
  for (const member of [bo, visitor]) {
    expect(await member.refusal('DELETE', `${path(0)}/swap`)).toMatchObject({
      code: 'not_your_session',
    });
  }

  await admin.delete(`${path(0)}/swap`);

  expect(await reread(anna, series[0])).toMatchObject({ status: 'staffed', coachId: anna.id });
  expect(await cardsIn(bo, spinning)).toMatchObject([{ status: 'withdrawn' }]);
  expect((await inbox(anna)).at(-1)).toBe('swap_withdrawn');
});

describe('deleting', () => {
  test('takes the sessions from every calendar, with their requests, and tells the coach', async () => {
    const { series, path, admin, anna, bo, spinning, weeks } = await makeSeries(server);
    const swap = await ask(anna, series[2]);
    const socket = await bo.socket();
    const mine = `/sessions?from=${inDays(0)}&to=${inDays(30)}`;
    const seen = { 'If-None-Match': (await anna.send('GET', mine)).headers.get('etag')! };
    const ids = series.slice(1).map(({ id }) => id);

    expect(await admin.get(`${path(1)}/following`)).toEqual({ ids });
    expect(await admin.delete(path(1), { scope: 'following' })).toEqual({ ids });

    expect(await weeks()).toEqual(['7 18:00–19:00 Anna']);
    expect(await socket.waitFor('sessions_left')).toMatchObject({ ids });
    expect((await anna.send('GET', mine, undefined, seen)).body).toHaveLength(1);
    expect(await cardsIn(bo, spinning)).toEqual([]);
    expect(await refusedTake(bo, series[2], swap.id)).toMatchObject({ status: 404 });
    expect((await inbox(anna)).at(-1)).toBe('removed ×3');
  });

  test('leaves what has started', async () => {
    const { path, admin, weeks } = await makeSeries(server, { ...begun, date: inDays(-3) });
    expect(await admin.refusal('DELETE', path(0))).toMatchObject({ code: 'already_started' });

    await admin.delete(path(0), { scope: 'following' });

    expect(await weeks()).toEqual(['-3 18:00–19:00 Anna']);
  });

  test('forgets the regular values of the deleted weeks', async () => {
    const { path, admin, edit, editFollowing } = await makeSeries(server);
    await editFollowing(3, { room: 'Hall' });
    await admin.delete(path(2), { scope: 'following' });
    await edit(0, { repeatUntil: inDays(28) });

    expect(await editFollowing(0, { room: 'Roof' })).toHaveLength(4);
  });
});
