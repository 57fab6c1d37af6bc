import { limits } from '@inhopp/contract/limits';
import { expect, test } from 'vitest';
import { addPlan } from '../../../../test/plans';
import {
  ask,
  cardsIn,
  inbox,
  lastNotice,
  makeTeam,
  refusedTake,
  reread,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';

const server = useServer();

const undo = (member, { id }) => member.delete(`/sessions/${id}/take`);
const refusedUndo = async (member, { id }) =>
  (await member.refusal('DELETE', `/sessions/${id}/take`)).code;

/** Bo has just taken Anna's swap. */
async function withTake() {
  const team = await makeTeam(server);
  const session = await team.addSession({ coachId: team.anna.id });
  const swap = await ask(team.anna, session);
  await take(team.bo, session);
  return { ...team, session, swap };
}

test('it opens the same swap with its plan, and corrects what everyone was told', async () => {
  const { addSession, anna, bo, cia, spinning } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  await anna.put(`/sessions/${session.id}/plan`, { planId: (await addPlan(anna)).id });
  const swap = await ask(anna, session, { note: 'Dentist', includePlan: false });
  const [before] = await anna.get('/me/swaps');
  await take(bo, session);
  await bo.put(`/sessions/${session.id}/plan`, { planId: (await addPlan(bo)).id });
  await cia.post(`/notifications/${(await lastNotice(cia)).id}/read`);
  const socket = await anna.socket();

  const undone = await undo(bo, session);

  expect(undone).toEqual({ ...before, revision: expect.any(Number) });
  expect(await undo(bo, session)).toEqual(undone);
  expect(await cardsIn(cia, spinning)).toMatchObject([swap]);
  expect([await inbox(anna), await inbox(bo)]).toEqual([['assigned', 'take_undone'], ['tagged']]);
  await socket.waitFor('push', ({ push }) => push.title.startsWith('Bo Berg cannot step in'));
  // She may have looked while it was taken.
  expect(await cia.get('/notifications')).toMatchObject([{ kind: 'tagged', read: false }]);
  expect((await anna.get(`/sessions/${session.id}/history`)).slice(-2)).toMatchObject([
    { action: 'asked' },
    { action: 'undid', actorId: bo.id },
  ]);
  expect(await take(cia, session, swap.id)).toMatchObject({ coachId: cia.id, planId: null });
});

test('it leaves an unstaffed session as it was, and takes back an alert that the take caused', async () => {
  const { addSession, admin, anna, bo, cia } = await makeTeam(server);
  await addSession({ coachId: cia.id });
  const annas = await addSession({ coachId: anna.id });
  await ask(anna, annas);
  const session = await addSession();
  await take(bo, session);
  expect(await inbox(admin)).toEqual(['uncovered']);

  expect(await undo(bo, session)).toEqual({ ...session, revision: expect.any(Number) });

  expect([await inbox(admin), await inbox(bo)]).toEqual([[], ['tagged']]);
  expect((await reread(anna, annas)).swap.asked).toBe(1);
});

test('a coach who called in sick is still not asked', async () => {
  const { addSession, admin, anna, bo, cia } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  await admin.patch(`/sessions/${session.id}`, { coachId: null });
  const asked = await cia.get('/notifications');

  await take(bo, session);
  await undo(bo, session);

  expect(await inbox(anna)).toEqual(['assigned', 'unassigned']);
  expect(await cia.get('/notifications')).toEqual(asked);
});

test('a card that was deleted meanwhile is posted again', async () => {
  const { anna, bo, session, swap, spinning } = await withTake();
  await anna.delete(`/messages/${swap.messageId}`);

  await undo(bo, session);

  expect(await cardsIn(bo, spinning)).toMatchObject([{ id: swap.id, status: 'open' }]);
});

test('only the taker can, and only for a minute', async () => {
  const { anna, bo, session } = await withTake();
  expect(await refusedUndo(anna, session)).toBe('not_your_session');

  await server.db.run(sql`
    update session_history set at = at - make_interval(secs => ${limits.undoSeconds + 1})
    where session_id = ${session.id}`);

  expect(await refusedUndo(bo, session)).toBe('undo_too_late');
});

test.each<[string, string, (team: any) => Promise<unknown>]>([
  [
    'the session has moved',
    'undo_too_late',
    ({ admin, session }) => admin.patch(`/sessions/${session.id}`, { startTime: '17:00' }),
  ],
  ['the taker has asked in turn', 'undo_too_late', ({ bo, session }) => ask(bo, session)],
  [
    'the session is cancelled',
    'session_cancelled',
    ({ admin, session }) => admin.post(`/sessions/${session.id}/cancel`),
  ],
  [
    'the requester has another session then',
    'undo_blocked',
    ({ addSession, anna }) => addSession({ coachId: anna.id }),
  ],
  [
    'the requester has left',
    'undo_blocked',
    ({ admin, anna }) => admin.patch(`/admin/coaches/${anna.id}`, { active: false }),
  ],
])('it is refused once %s', async (_, code, meanwhile) => {
  const team = await withTake();
  await meanwhile(team);

  expect(await refusedUndo(team.bo, team.session)).toBe(code);
  expect(await reread(team.bo, team.session)).toMatchObject({ coachId: team.bo.id });
});

test("an admin's assignment cannot be undone by the coach", async () => {
  const { addSession, anna } = await makeTeam(server);
  expect(await refusedUndo(anna, await addSession({ coachId: anna.id }))).toBe('undo_too_late');
});

test('taking and undoing has a limit, and leaves the requester one notice', async () => {
  const { anna, bo, session } = await withTake();
  await undo(bo, session);
  for (let round = 1; round < limits.withdrawalsPerDay; round++) {
    await take(bo, session);
    await undo(bo, session);
  }

  expect(await refusedTake(bo, session)).toMatchObject({ code: 'too_many_withdrawals' });
  expect(await inbox(anna)).toEqual(['assigned', 'take_undone']);
});
