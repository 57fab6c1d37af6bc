import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { ask, inbox, makeTeam, passTimeUntil, reread, slotIn } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

describe('to another gym', () => {
  test("a week that was moved there is beyond the reach of the first gym's admin", async () => {
    const { admin, otherGym, addMember, addSessions } = await makeTeam(server);
    const local = await addMember('Lo Lokal', { role: 'admin' });
    const [first, second, third] = await addSessions({ repeatUntil: inDays(21) });
    const [moved] = await admin.patch(`/sessions/${second.id}`, { gymId: otherGym.id });
    const [path, body] = [`/sessions/${first.id}`, { scope: 'following', room: 'Attic' }];

    const ownWeeks = [{ id: first.id }, { id: third.id }];
    expect(await local.post(`${path}/availability`, body)).toMatchObject({ count: 2 });
    expect(await local.patch(path, body)).toMatchObject(ownWeeks);
    expect(await local.post(`${path}/cancel`, body)).toMatchObject(ownWeeks);
    expect(await reread(admin, moved)).toMatchObject(moved);
  });

  test("a gap in the next day is news to that gym's admins", async () => {
    const { admin, otherGym, addMember, addSession } = await makeTeam(server);
    const there = await addMember('Sol Solna', { role: 'admin', gymIds: [otherGym.id] });
    const session = await addSession(slotIn(6));
    await admin.patch(`/sessions/${session.id}`, { room: 'Attic' });
    expect([await inbox(admin), await inbox(there)]).toEqual([['uncovered'], []]);

    await admin.patch(`/sessions/${session.id}`, { gymId: otherGym.id });

    expect(await inbox(there)).toEqual(['uncovered']);
  });

  test('a cancelled week goes along, but not its coach', async () => {
    const { admin, anna, otherGym, addSessions } = await makeTeam(server);
    const [first, second] = await addSessions({ coachId: anna.id, repeatUntil: inDays(14) });
    await admin.post(`/sessions/${second.id}/cancel`);

    const move = { gymId: otherGym.id, coachId: null };
    await admin.patch(`/sessions/${first.id}`, { ...move, scope: 'following' });

    expect(await reread(admin, second)).toMatchObject({ ...move, status: 'cancelled' });
  });
});

describe('with an open swap', () => {
  async function withSwap() {
    const team = await makeTeam(server);
    const session = await team.addSession({ coachId: team.anna.id });
    await team.addSession({ coachId: team.cia.id });
    await ask(team.anna, session);
    const move = (slot: object) => team.admin.patch(`/sessions/${session.id}`, slot);
    return { ...team, session, move };
  }

  test('someone who is free only now hears that the requester needs cover', async () => {
    const { anna, cia, move } = await withSwap();
    await move({ date: inDays(8) });
    const [notice] = await cia.get('/notifications');
    expect(notice).toMatchObject({ kind: 'tagged', actorId: anna.id });
  });

  test('a move past the time of a reminder sends it, once', async () => {
    const { bo, session, move } = await withSwap();
    await move(slotIn(8));
    await move(slotIn(4));
    await passTimeUntil(server, [session], 1);
    expect(await inbox(bo)).toEqual(['tagged', 'swap_reminder']);
  });

  test('a move into the past asks nobody, and the swap expires', async () => {
    const { cia, session, move } = await withSwap();
    await move({ date: inDays(-1) });
    await passTimeUntil(server, [session], -24);
    expect(await inbox(cia)).toEqual(['assigned']);
    expect(await reread(cia, session)).toMatchObject({ status: 'unstaffed' });
  });
});

test('a retried move of the weeks after a past session shifts them once', async () => {
  const { admin, addSessions } = await makeTeam(server);
  const [past, coming] = await addSessions({ date: inDays(-3), repeatUntil: inDays(4) });
  const body = { date: inDays(-2), scope: 'following' };
  const move = () => admin.send('PATCH', `/sessions/${past.id}`, body, { 'Idempotency-Key': 'a' });

  await move();
  await move();

  expect(await reread(admin, coming)).toMatchObject({ date: inDays(5) });
});
