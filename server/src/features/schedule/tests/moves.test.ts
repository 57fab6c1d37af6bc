import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { addPlan, editPlan } from '../../../../test/plans';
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

  test('a move past the time of a reminder asks again in its place', async () => {
    const { bo, session, move } = await withSwap();
    await move(slotIn(8));
    const [{ start }] = await move(slotIn(4));
    await passTimeUntil(server, [session], 1);
    expect(await bo.get('/notifications')).toMatchObject([{ kind: 'tagged', session: { start } }]);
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

test('a coach who called in sick is no cover, until the session moves', async () => {
  const { admin, dina, yoga, addSession } = await makeTeam(server);
  const session = await addSession({ conceptId: yoga.id, coachId: dina.id });
  const gapAfter = async (edit: object) => {
    await admin.patch(`/sessions/${session.id}`, edit);
    return (await admin.get('/admin/attention'))[0];
  };

  const nobody = { candidates: [], whyNobody: 'nobody_qualified' };
  expect(await gapAfter({ coachId: null })).toMatchObject(nobody);
  expect(await gapAfter({ room: 'Attic' })).toMatchObject(nobody);
  expect(await dina.get('/me/openings?include=declined')).toMatchObject([{ declined: true }]);
  expect(await gapAfter({ date: inDays(9) })).toMatchObject({ candidates: [{ userId: dina.id }] });
});

test('two weeks of a series cannot be moved onto each other', async () => {
  const { admin, anna, addSessions } = await makeTeam(server);
  const [first, second] = await addSessions({ coachId: anna.id, repeatUntil: inDays(14) });
  const late = { startTime: '20:00', endTime: '21:00' };
  await admin.patch(`/sessions/${second.id}`, { date: first.date, ...late });
  const [path, body] = [`/sessions/${first.id}`, { ...late, scope: 'following' }];

  expect(await admin.refusal('PATCH', path, body)).toMatchObject({
    status: 422,
    dates: [first.date],
  });
  const saved = await admin.patch(path, { ...body, leaveClashesUnstaffed: true });
  expect(saved.map(({ status }) => status).sort()).toEqual(['staffed', 'unstaffed']);
});

test('correcting a past session tells its coach, and so does postponing it', async () => {
  const { admin, anna, addSession } = await makeTeam(server);
  const session = await addSession({ date: inDays(-2) });

  await admin.patch(`/sessions/${session.id}`, { coachId: anna.id });
  await admin.patch(`/sessions/${session.id}`, { date: inDays(2) });

  expect(await inbox(anna)).toEqual(['assigned', 'moved']);
});

test.each([
  ['edited', (coach, plan) => editPlan(coach, plan, { title: 'Flat out' }), { title: 'Flat out' }],
  ['deleted', (coach, plan) => coach.delete(`/plans/${plan.id}`), null],
])('a session postponed after its start follows a plan %s meanwhile', async (_, change, shown) => {
  const { admin, anna, addSession } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  const path = `/sessions/${session.id}`;
  const plan = await addPlan(anna);
  await anna.put(`${path}/plan`, { planId: plan.id });
  await admin.patch(path, { date: inDays(-1) });
  await change(anna, plan);
  expect(await reread(anna, session)).toMatchObject({ plan: { title: plan.title } });

  await admin.patch(path, { date: inDays(2) });

  expect(await reread(anna, session)).toMatchObject({ plan: shown });
});
