import { wordNotice } from '@inhopp/contract/noticeWording';
import { describe, expect, test } from 'vitest';
import { inDays, password } from '../../../test/chain';
import { ask, inbox, lastNotice, makeTeam, openingIds, reread, take } from '../../../test/schedule';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();
const days = (from: number, to: number) => ({ from: inDays(from), to: inDays(to) });

/** Eva leads four weeks at each of two gyms. Gustav runs the first, and Klara the other. */
async function twoGyms() {
  const team = await makeTeam(server);
  const { gym, otherGym, addMember, addSessions } = team;
  const eva = await addMember('Eva Ek', { gymIds: [gym.id, otherGym.id] });
  const series = { coachId: eva.id, repeatUntil: inDays(29) };
  const cast = {
    ...team,
    eva,
    gustav: await addMember('Gustav Berg', { role: 'admin', conceptIds: [] }),
    klara: await addMember('Klara Sten', { role: 'admin', gymIds: [otherGym.id], conceptIds: [] }),
    omar: await addMember('Omar Ali', { gymIds: [otherGym.id] }),
    here: await addSessions(series),
    there: await addSessions({ ...series, gymId: otherGym.id, date: inDays(8) }),
    at: `/admin/coaches/${eva.id}`,
    now: (sessions, field = 'status') =>
      Promise.all(sessions.map(async (session) => (await reread(team.admin, session))[field])),
  };
  await clearInboxes();
  return cast;
}

const clearInboxes = () => server.db.run(sql`delete from notifications`);
const [staffed, asked] = ['staffed', 'swap_requested'];

test("the list and a coach's page show only what belongs to the admin's gyms", async () => {
  const { admin, gustav, eva, bo, here, at, addSession, gym } = await twoGyms();
  await ask(eva, here[0]);
  await take(bo, here[0]);
  await admin.post(`/sessions/${here[3].id}/cancel`);
  const single = await addSession({ coachId: eva.id, date: inDays(3) });
  await addSession({ coachId: eva.id, date: inDays(40) });
  const busy = [{ weekday: 2, part: 'lunch' }];
  await eva.put('/me/usual-week', { busy });
  await eva.post('/me/time-away', days(14, 15));
  await gustav.post(`${at}/time-away`, days(16, 17));

  expect(await gustav.get(`${at}/overview`)).toMatchObject({
    regularClasses: [{ gymId: gym.id, startTime: '18:00', weeks: 3, lastDate: inDays(21) }],
    sessions: [single, here[1], here[2]].map(({ id }) => ({ id })),
    timeAway: [
      { ...days(14, 15), byAdmin: false, openSwaps: 1, unasked: 0 },
      { ...days(16, 17), byAdmin: true },
    ],
    usualWeek: { busy },
  });
  expect(await gustav.get('/admin/coaches')).toContainEqual(
    expect.objectContaining({ id: eva.id, comingSessions: 3, away: days(14, 17) }),
  );
  expect((await admin.get(`${at}/overview`)).regularClasses).toHaveLength(2);
  expect((await admin.get(`/admin/coaches/${bo.id}/overview`)).regularClasses).toEqual([]);
});

test('the terms of one class are listed in their order', async () => {
  const { gustav, eva, at, addSessions } = await twoGyms();
  for (const day of [63, 49, 35])
    await addSessions({ coachId: eva.id, date: inDays(day), repeatUntil: inDays(day + 7) });
  const { regularClasses } = await gustav.get(`${at}/overview`);
  expect(regularClasses.map(({ date }) => date)).toEqual([7, 35, 49, 63].map((day) => inDays(day)));
});

describe('sick leave', () => {
  test("asks for cover at the admin's gyms, and tells the coach and the other gyms once", async () => {
    const { gustav, klara, eva, anna, bo, omar, here, there, at, now, addSession } =
      await twoGyms();
    const annas = await addSession({ coachId: anna.id, date: inDays(5) });
    expect((await ask(anna, annas)).taggedUserIds).toContain(eva.id);
    await clearInboxes();

    const leave = await gustav.post(`${at}/time-away`, days(2, 15));
    expect(await gustav.post(`${at}/time-away`, days(2, 15))).toEqual(leave);

    expect(leave).toMatchObject({ ...days(2, 15), openSwaps: 2 });
    expect(await eva.get('/me/time-away')).toEqual([leave]);
    expect(await now(here)).toEqual([asked, asked, staffed, staffed]);
    expect(await now(there)).not.toContain(asked);
    expect(await Promise.all([eva, klara, gustav, bo, omar].map(inbox))).toEqual([
      ['away_entered'],
      ['coach_away'],
      [],
      ['tagged ×2'],
      [],
    ]);
    expect((await anna.get(`/sessions/${annas.id}/swap`)).taggedUserIds).not.toContain(eva.id);
    expect(await bo.get(`/sessions/${here[0].id}/swap`)).toMatchObject({ requesterId: eva.id });
    expect(await take(bo, here[0])).toMatchObject({ coachId: bo.id });

    expect((await klara.get(`${at}/overview`)).timeAway).toMatchObject([{ unasked: 2 }]);
    await klara.post(`${at}/time-away`, days(2, 15));
    expect(await now(there)).toEqual([asked, asked, staffed, staffed]);
    expect(await inbox(gustav)).toEqual([]);
  });

  test('opens a request to chosen colleagues to everyone, and replaces a trade', async () => {
    const { gustav, eva, anna, bo, cia, here, at, now, addSession } = await twoGyms();
    const [later, during] = await Promise.all(
      [20, 10].map((day) => addSession({ coachId: bo.id, date: inDays(day) })),
    );
    await ask(eva, here[0], { toUserIds: [anna.id] });
    await ask(eva, here[1], { toUserIds: [bo.id], inReturnId: later.id });
    await ask(eva, here[2], { toUserIds: [bo.id], inReturnId: during.id });
    await clearInboxes();

    await gustav.post(`${at}/time-away`, days(2, 15));

    expect(await openingIds(cia)).toEqual([here[0].id, here[1].id]);
    expect(await inbox(cia)).toEqual(['tagged ×2']);
    expect(await now(here)).toEqual([asked, asked, staffed, staffed]);
    expect((await reread(cia, here[1])).swap.asked).toBe(3);
    expect(await inbox(eva)).toHaveLength(1);
  });

  test('with corrected days, moves its requests and replaces what was said', async () => {
    const { gustav, klara, eva, here, at, now } = await twoGyms();
    const { id } = await gustav.post(`${at}/time-away`, days(2, 15));

    const corrected = await gustav.put(`/admin/time-away/${id}`, days(10, 22));

    expect(corrected).toMatchObject({ id, ...days(10, 22), openSwaps: 2 });
    expect(await now(here)).toEqual([staffed, asked, asked, staffed]);
    expect(await klara.get('/notifications')).toMatchObject([{ away: days(10, 22) }]);
    expect(await eva.get('/notifications')).toMatchObject([
      { parts: [{ kind: 'swap_withdrawn' }, { kind: 'away_entered' }] },
    ]);
  });

  test("when ended, leaves what was taken, and the coach's own requests and holiday", async () => {
    const { gustav, klara, eva, bo, here, at, now } = await twoGyms();
    await ask(eva, here[1]);
    const holiday = await eva.post('/me/time-away', days(27, 28));
    const { id } = await gustav.post(`${at}/time-away`, days(2, 30));
    await take(bo, here[0]);

    await gustav.delete(`/admin/time-away/${id}`);

    expect(await now(here)).toEqual([staffed, asked, staffed, asked]);
    expect(await now(here, 'coachId')).toEqual([bo.id, eva.id, eva.id, eva.id]);
    expect(await eva.get('/me/time-away')).toEqual([holiday]);
    expect(await inbox(klara)).toEqual(['coach_back']);
    const names = { actor: 'Gustav', concept: null, gym: null };
    expect(wordNotice(await lastNotice(eva), names, eva)).toEqual({
      title: 'Gustav withdrew your request. The session stays yours',
      body: expect.stringMatching(/no longer marked as away \w+ \d+ \w+ – \w+ \d+ \w+$/),
    });
    expect((await gustav.refusal('DELETE', `/admin/time-away/${holiday.id}`)).status).toBe(404);
  });

  test('can be ended by the coach, who leads their sessions again, and every admin is told', async () => {
    const { gustav, klara, eva, here, at, now } = await twoGyms();
    const holiday = await eva.post('/me/time-away', days(40, 41));
    const { id } = await gustav.post(`${at}/time-away`, days(2, 15));

    await eva.delete(`/me/time-away/${id}`);
    await eva.delete(`/me/time-away/${holiday.id}`);

    expect(await now(here)).not.toContain(asked);
    expect([await inbox(gustav), await inbox(klara)]).toEqual([['coach_back'], ['coach_back']]);
    expect(await lastNotice(gustav)).toMatchObject({ actorId: eva.id, away: days(2, 15) });
  });

  test("when shortened, leaves another gym's requests for its admin to withdraw at once", async () => {
    const { gustav, klara, eva, there, at, now } = await twoGyms();
    const needless = async (admin) => (await admin.get(`${at}/overview`)).needlessSwaps;
    await ask(eva, there[3]);
    const { id } = await klara.post(`${at}/time-away`, days(2, 30));

    await gustav.put(`/admin/time-away/${id}`, days(2, 10));
    await gustav.delete(`${at}/needless-swaps`);
    expect([await needless(gustav), await needless(klara)]).toEqual([0, 2]);

    await klara.delete(`${at}/needless-swaps`);
    expect(await now(there)).toEqual([asked, staffed, staffed, asked]);
    expect(await needless(klara)).toBe(0);
  });

  test('leaves no colleague waiting for an answer from the coach', async () => {
    const { gustav, eva, anna, bo, cia, here, at, now, addSession } = await twoGyms();
    const annas = await Promise.all(
      [3, 4, 5, 20].map((day) => addSession({ coachId: anna.id, date: inDays(day) })),
    );
    const [alone, shared, trade, later] = annas;
    await ask(anna, alone, { toUserIds: [eva.id] });
    await ask(anna, shared, { toUserIds: [eva.id, bo.id] });
    await ask(anna, trade, { toUserIds: [eva.id], inReturnId: here[0].id });
    await ask(anna, later, { toUserIds: [eva.id] });

    await gustav.post(`${at}/time-away`, days(2, 10));

    expect(await now(annas)).toEqual([asked, asked, staffed, asked]);
    expect(await openingIds(cia)).toEqual([alone.id, here[0].id]);
    expect(await anna.get(`/sessions/${shared.id}/swap`)).toMatchObject({
      toUserIds: [bo.id],
      taggedUserIds: [bo.id],
    });
    expect((await anna.get(`/sessions/${later.id}/swap`)).taggedUserIds).toEqual([eva.id]);
    expect((await lastNotice(anna)).parts.map(({ kind }) => kind).sort()).toEqual([
      'swap_opened',
      'tagged',
      'trade_ended',
    ]);
  });

  test('is refused for bad days, a stranger or a deactivated coach', async () => {
    const { admin, gustav, klara, anna, at } = await twoGyms();
    const codeOf = async (who, path, range) =>
      (await who.refusal('POST', `${path}/time-away`, range)).code;
    const { id } = await gustav.post(`/admin/coaches/${anna.id}/time-away`, days(1, 2));

    expect(await codeOf(gustav, at, days(5, 2))).toBe('range_reversed');
    expect(await codeOf(gustav, at, days(-5, -2))).toBe('range_in_past');
    expect(await codeOf(klara, `/admin/coaches/${anna.id}`, days(1, 2))).toBe('not_found');
    expect((await klara.refusal('DELETE', `/admin/time-away/${id}`)).status).toBe(404);
    await admin.patch(at, { active: false });
    expect(await codeOf(gustav, at, days(1, 2))).toBe('coach_unavailable');
  });

  test('leaves no trace when the account is deleted', async () => {
    const { gustav, klara, eva, at } = await twoGyms();
    await gustav.post(`${at}/time-away`, days(2, 15));
    expect((await eva.get('/me/export')).timeAway).toMatchObject([{ byAdmin: true }]);
    await eva.delete('/me', { password, confirmation: 'DELETE' });
    expect(await inbox(klara)).toEqual(['coach_left ×4']);
  });
});

describe('someone leaves', () => {
  const heir = ({ seriesId, gymId }, { id }) => ({ seriesId, gymId, coachId: id });

  test('a successor gets the weeks that they can lead, and colleagues are offered the rest', async () => {
    const { admin, eva, anna, bo, omar, here, there, at, now, addSession } = await twoGyms();
    await addSession({ coachId: bo.id, date: here[1].date, room: 'Studio 2' });
    await bo.post('/me/time-away', days(21, 21));
    await clearInboxes();

    const { series } = await admin.post(`${at}/workload`, { gymIds: eva.gymIds });
    expect(series.map(({ nextSessionId }) => nextSessionId).sort()).toEqual(
      [here[0].id, there[0].id].sort(),
    );
    const fits = await admin.get(`/sessions/${here[0].id}/successors`);
    expect(fits.coaches.find(({ userId }) => userId === bo.id)).toMatchObject({
      clashes: [{ date: here[1].date }],
      awayDates: [here[2].date],
    });
    await admin.patch(at, { active: false, successors: [heir(here[0], bo)] });

    expect(await now(here, 'coachId')).toEqual([bo.id, null, null, bo.id]);
    expect(await Promise.all([bo, anna, omar, admin].map(inbox))).toEqual([
      ['assigned ×2'],
      ['coach_needed ×2'],
      ['coach_needed ×4'],
      ['coach_left ×6'],
    ]);
    const added = await admin.patch(`/sessions/${here[3].id}`, { repeatUntil: inDays(35) });
    expect(added).toMatchObject([{ date: inDays(35), coachId: bo.id }]);
  });

  test('one gym: a substitute keeps their week, and the other gym is untouched', async () => {
    const { gustav, eva, anna, bo, omar, gym, here, there, at, now } = await twoGyms();
    await ask(eva, here[1]);
    await take(anna, here[1]);
    await ask(eva, here[2]);
    await gustav.post(`/sessions/${here[3].id}/cancel`);

    const successors = [heir(here[0], bo), heir(there[0], omar)];
    await gustav.patch(at, { remove: { gymIds: [gym.id] }, successors });

    expect(await now(here, 'coachId')).toEqual([bo.id, anna.id, bo.id, bo.id]);
    expect(await now(here)).toEqual([staffed, staffed, staffed, 'cancelled']);
    expect(await now(there, 'coachId')).toEqual(Array(4).fill(eva.id));
  });

  test('the series of an invite that is removed can be handed on too', async () => {
    const { gustav, bo, gym, now, addSessions } = await twoGyms();
    const invite = { name: 'Isak Blom', email: `isak.${bo.email}`, gymIds: [gym.id] };
    const { user } = await gustav.post('/admin/coaches', invite);
    const weeks = await addSessions({ coachId: user.id, date: inDays(3), repeatUntil: inDays(10) });

    await gustav.delete(`/admin/coaches/${user.id}`, { successors: [heir(weeks[0], bo)] });

    expect(await now(weeks, 'coachId')).toEqual([bo.id, bo.id]);
  });

  test('a successor who cannot work there stops the whole change', async () => {
    const { admin, eva, bo, omar, here, there, at, now } = await twoGyms();
    for (const unfit of [bo, eva]) {
      const successors = [heir(here[0], bo), heir(there[0], unfit)];
      expect(await admin.refusal('PATCH', at, { active: false, successors })).toMatchObject({
        code: 'coach_unavailable',
        coachId: unfit.id,
      });
    }
    expect(await eva.get('/me')).toMatchObject({ active: true });
    expect(await now([...here, ...there], 'coachId')).toEqual(Array(8).fill(eva.id));
    expect([await inbox(bo), await inbox(omar)]).toEqual([[], []]);
  });
});
