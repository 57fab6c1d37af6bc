import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import {
  ask,
  cardsIn,
  decline,
  inbox,
  lastNotice,
  makeTeam,
  openingIds,
  passTimeUntil,
  refusedTake,
  reread,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

/** Anna has offered Bo her session for his, which by default is the day after. */
async function withOffer(fields: object = { date: inDays(8) }) {
  const team = await makeTeam(server);
  const { addSession, admin, anna, bo } = team;
  const annas = await addSession({ coachId: anna.id });
  const bos = await addSession({ coachId: bo.id, ...fields });
  const swap = await ask(anna, annas, { toUserIds: [bo.id], inReturnId: bos.id });
  const coaches = async () => [
    (await reread(admin, annas)).coachId,
    (await reread(admin, bos)).coachId,
  ];
  return { ...team, annas, bos, swap, coaches };
}

const kindsInLast = async (coach) => (await lastNotice(coach)).parts.map(({ kind }) => kind);
const undo = (coach, { id }) => coach.refusal('DELETE', `/sessions/${id}/take`);

test.each([
  ['on different days', { date: inDays(8) }],
  ['that overlap', { startTime: '18:30', endTime: '19:30' }],
])('one take trades two sessions %s, and they can be swapped again', async (_, fields) => {
  const { anna, bo, cia, annas, bos, swap, coaches } = await withOffer(fields);
  expect([await inbox(bo), await inbox(cia)]).toEqual([['assigned', 'trade_offered'], []]);
  expect(await openingIds(bo)).toEqual([annas.id]);
  const socket = await anna.socket();

  const taken = await take(bo, annas, swap.id);

  expect(await take(bo, annas, swap.id)).toEqual(taken);
  expect(await coaches()).toEqual([bo.id, anna.id]);
  for (const coach of [anna, bo])
    expect(await kindsInLast(coach)).toEqual(['assigned', 'traded_away']);
  expect((await socket.waitFor('push')).push).toMatchObject({
    title: 'Bo Berg accepted your trade',
    subject: { notice: { session: { id: bos.id } } },
  });
  await ask(anna, bos);
  expect(await take(cia, bos)).toMatchObject({ coachId: cia.id });
});

test('neither moves if either coach has become unable', async () => {
  const { addSession, admin, anna, bo, annas, bos, coaches } = await withOffer();
  const inTheWay = await addSession({ coachId: anna.id, date: bos.date });
  expect(await refusedTake(bo, annas)).toMatchObject({ code: 'trade_blocked' });

  await admin.patch(`/sessions/${inTheWay.id}`, { coachId: bo.id, date: annas.date });
  expect(await refusedTake(bo, annas)).toMatchObject({ code: 'overlap' });
  expect([await coaches(), await inbox(admin)]).toEqual([[anna.id, bo.id], []]);
});

test('only what both can lead is listed, or can be offered', async () => {
  const { addSession, anna, bo, cia, yoga } = await makeTeam(server);
  const own = await addSession({ coachId: anna.id });
  const [fits, otherConcept, clashing, sameTime] = [
    await addSession({ coachId: bo.id, date: inDays(8) }),
    await addSession({ coachId: bo.id, date: inDays(9), conceptId: yoga.id }),
    await addSession({ coachId: bo.id, date: inDays(10) }),
    await addSession({ coachId: cia.id }),
  ];
  await addSession({ coachId: anna.id, date: inDays(10) });
  const leavesCiaBusy = await addSession({ coachId: cia.id, date: inDays(11) });
  const choices = (query = '') => anna.get(`/sessions/${own.id}/trades${query}`);
  const refusal = async (to, { id }) =>
    (
      await anna.refusal('POST', `/sessions/${own.id}/swap`, {
        toUserIds: to.map((each) => each.id),
        inReturnId: id,
      })
    ).code;

  expect(await choices(`?coachId=${bo.id}`)).toEqual([fits]);
  expect([await choices(`?coachId=${cia.id}`), await choices()]).toEqual([[sameTime], [sameTime]]);
  expect(await refusal([bo], otherConcept)).toBe('not_qualified');
  expect(await refusal([bo], clashing)).toBe('overlap');
  expect(await refusal([bo], sameTime)).toBe('not_their_session');
  expect(await refusal([cia], leavesCiaBusy)).toBe('cannot_be_asked');
  expect(await refusal([bo, cia], fits)).toBe('invalid_input');
});

describe('the offer ends, and both are told,', () => {
  const endings: [string, (team: any, session: any) => Promise<unknown>][] = [
    ['moves', ({ admin }, { id }) => admin.patch(`/sessions/${id}`, { startTime: '17:00' })],
    [
      'changes hands',
      ({ admin, cia }, { id }) => admin.patch(`/sessions/${id}`, { coachId: cia.id }),
    ],
    ['is cancelled', ({ admin }, { id }) => admin.post(`/sessions/${id}/cancel`)],
    ['is deleted', ({ admin }, { id }) => admin.delete(`/sessions/${id}`)],
    ['starts', (_, session) => passTimeUntil(server, [session], -0.1)],
  ];

  describe.each([
    ['annas', 'bos'],
    ['bos', 'annas'],
  ])('when %s', (changed, other) => {
    test.each(endings)('%s', async (ending, end) => {
      const team = await withOffer();
      const { anna, bo } = team;

      await end(team, team[changed]);

      for (const coach of [anna, bo]) expect(await kindsInLast(coach)).toContain('trade_ended');
      expect(await anna.get('/me/swaps')).toEqual([]);
      expect(await reread(anna, team[other])).toMatchObject({
        status: 'staffed',
        coachId: team[other].coachId,
      });
      if (ending === 'starts') expect(await team.coaches()).toEqual([anna.id, bo.id]);
    });
  });

  test('when it is declined, after which the same colleague can be asked to just take it', async () => {
    const { admin, anna, bo, cia, annas, spinning } = await withOffer();

    await decline(bo, annas);

    expect([await inbox(anna), await kindsInLast(bo)]).toEqual([
      ['assigned', 'trade_ended'],
      ['trade_ended'],
    ]);
    expect([await inbox(cia), await inbox(admin)]).toEqual([[], []]);
    expect(await cardsIn(bo, spinning)).toMatchObject([{ reason: 'trade_declined' }]);
    expect((await ask(anna, annas)).taggedUserIds).toContain(bo.id);
  });
});

test('an offer outlasts a new room, worries no admin, and is not part of taking several', async () => {
  const { admin, anna, bo, annas, bos } = await withOffer();
  await admin.patch(`/sessions/${bos.id}`, { room: 'Loft' });
  await passTimeUntil(server, [annas], 20);

  expect([await inbox(admin), await admin.get('/admin/attention')]).toEqual([[], []]);
  expect(await bo.post('/me/openings/take', { sessionIds: [annas.id] })).toMatchObject({
    refused: [{ code: 'is_a_trade' }],
  });

  await anna.delete(`/sessions/${annas.id}/swap`);
  expect([await inbox(anna), await kindsInLast(bo)]).toEqual([['assigned'], ['trade_ended']]);
});

describe('undoing a trade', () => {
  test('puts both back with their requests, and only for the one who accepted', async () => {
    const { anna, bo, annas, bos, swap, coaches, spinning } = await withOffer({});
    const bosRequest = await ask(bo, bos);
    await take(bo, annas);
    expect(await undo(anna, bos)).toMatchObject({ code: 'undo_too_late' });

    expect(await bo.delete(`/sessions/${annas.id}/take`)).toMatchObject({
      id: annas.id,
      swap: { inReturnId: bos.id },
    });

    expect(await coaches()).toEqual([anna.id, bo.id]);
    expect(await cardsIn(bo, spinning)).toMatchObject([swap, bosRequest]);
    expect(await kindsInLast(anna)).toEqual(['take_undone', 'given_back']);
    await take(bo, annas, swap.id);
    expect(await coaches()).toEqual([bo.id, anna.id]);
  });

  test.each<[string, (team: any) => Promise<unknown>]>([
    ['undo_too_late', ({ anna, bos }) => ask(anna, bos)],
    ['undo_blocked', ({ addSession, bo, bos }) => addSession({ coachId: bo.id, date: bos.date })],
  ])('moves neither once the other session stands in the way: %s', async (code, meanwhile) => {
    const team = await withOffer();
    await take(team.bo, team.annas);
    await meanwhile(team);

    expect(await undo(team.bo, team.annas)).toMatchObject({ code });
    expect(await team.coaches()).toEqual([team.bo.id, team.anna.id]);
  });
});
