import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  ask,
  cardsIn,
  decline,
  inbox,
  makeTeam,
  openingIds,
  passTimeUntil,
  refusedTake,
  reread,
  slotIn,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

/** Anna has asked Bo alone. */
async function withBoChosen(fields = {}) {
  const team = await makeTeam(server);
  const session = await team.addSession({ coachId: team.anna.id, ...fields });
  const swap = await ask(team.anna, session, { toUserIds: [team.bo.id] });
  return { ...team, session, swap, path: `/sessions/${session.id}` };
}

test('only the chosen are told and let in, also after an undo', async () => {
  const { anna, bo, cia, session, swap, path } = await withBoChosen();
  expect(swap).toMatchObject({ toUserIds: [bo.id], taggedUserIds: [bo.id] });
  await take(bo, session);
  await bo.delete(`${path}/take`);

  expect((await reread(anna, session)).swap.toUserIds).toEqual([bo.id]);
  expect([await inbox(bo), await inbox(cia)]).toEqual([['tagged'], []]);
  expect([await openingIds(bo), await openingIds(cia)]).toEqual([[session.id], []]);
  expect(await refusedTake(cia, session)).toMatchObject({ status: 403, code: 'not_chosen' });
  expect(await cia.refusal('POST', `${path}/decline`)).toMatchObject({ code: 'not_chosen' });
  expect(await cia.refusal('POST', `${path}/swap/open`)).toMatchObject({ status: 403 });
  expect(await cia.post('/me/openings/take', { sessionIds: [session.id] })).toEqual({
    taken: [],
    refused: [{ id: session.id, code: 'not_chosen' }],
  });
});

test('someone who is away and usually busy is asked by name', async () => {
  const { addSession, anna, bo } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  await bo.post('/me/time-away', { from: session.date, to: session.date });
  await bo.put('/me/usual-week', {
    busy: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, part: 'evening' })),
  });

  await ask(anna, session, { toUserIds: [bo.id, bo.id] });

  expect(await inbox(bo)).toEqual(['tagged']);
});

test('a choice with someone who cannot take it is refused whole', async () => {
  const { addSession, anna, bo, cia, dina } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  await addSession({ coachId: cia.id });
  const refusal = (toUserIds) =>
    anna.refusal('POST', `/sessions/${session.id}/swap`, { toUserIds });

  for (const id of [anna.id, cia.id, dina.id, randomUUID()])
    expect(await refusal([bo.id, id])).toMatchObject({ code: 'cannot_be_asked', userIds: [id] });
  expect(await refusal([])).toMatchObject({ status: 400 });
  expect([(await reread(anna, session)).status, await inbox(bo)]).toEqual(['staffed', []]);
});

describe('it opens to everyone', () => {
  test.each<[string, (team: any) => Promise<unknown>, string[]]>([
    ['when the requester says so', ({ anna, path }) => anna.post(`${path}/swap/open`), []],
    ['when the chosen has declined', ({ bo, session }) => decline(bo, session), ['swap_opened']],
    [
      'when the chosen can no longer take it',
      ({ addSession, bo }) => addSession({ coachId: bo.id }),
      ['swap_opened'],
    ],
    ['48 hours before', ({ session }) => passTimeUntil(server, [session], 47.9), ['swap_opened']],
  ])('%s', async (_, open, news) => {
    const team = await withBoChosen();
    const { admin, anna, cia, session } = team;

    await open(team);

    expect([await inbox(anna), await inbox(cia), await inbox(admin)]).toEqual([
      ['assigned', ...news],
      ['tagged'],
      [],
    ]);
    expect(await cardsIn(cia, team.spinning)).toMatchObject([
      { toUserIds: [], taggedUserIds: expect.arrayContaining([cia.id]) },
    ]);
    expect(await take(cia, session, team.swap.id)).toMatchObject({ coachId: cia.id });
  });

  test('but not while one of the chosen has yet to answer, or before its time', async () => {
    const { addMember, addSession, anna, bo, cia } = await makeTeam(server);
    const [eva, session] = [await addMember('Eva Ek'), await addSession({ coachId: anna.id })];
    await ask(anna, session, { toUserIds: [bo.id, cia.id] });

    await decline(bo, session);
    await passTimeUntil(server, [session], 48.1);

    expect(await refusedTake(eva, session)).toMatchObject({ code: 'not_chosen' });
  });

  test('but not by the clock if it was asked within the 48 hours', async () => {
    const { bo, cia, session } = await withBoChosen(slotIn(30));

    await passTimeUntil(server, [session], 11);

    expect([await inbox(bo), await inbox(cia)]).toEqual([['tagged', 'swap_reminder'], []]);
  });
});
