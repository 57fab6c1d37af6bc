import { describe, expect, test } from 'vitest';
import { inDays, makeChain, password } from '../../../test/chain';
import { useServer } from '../../../test/server';

const server = useServer();
const at = ({ id }: { id: string }) => `/admin/coaches/${id}`;

describe('who an admin reaches', () => {
  test('only members of their own gyms, and those left without a gym', async () => {
    const [chain, other] = [await makeChain(server), await makeChain(server)];
    const gymAdmin = await chain.addMember('Gustav Berg', { role: 'admin' });
    const elsewhere = await chain.addMember('Omar Haddad', { gymIds: [chain.otherGym.id] });
    await chain.addMember('Noah Lund', { gymIds: [] });

    const listed = await gymAdmin.get('/admin/coaches');

    expect(listed.map(({ name }) => name).sort()).toEqual([
      'Astrid Admin',
      'Gustav Berg',
      'Noah Lund',
    ]);
    for (const stranger of [elsewhere, other.admin]) {
      const replies = await Promise.all([
        gymAdmin.send('PATCH', at(stranger), { conceptIds: [] }),
        gymAdmin.send('POST', `${at(stranger)}/workload`, { gymIds: stranger.gymIds }),
        gymAdmin.send('POST', `${at(stranger)}/temporary-password`),
        gymAdmin.send('DELETE', `${at(stranger)}/2fa`),
      ]);
      expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    }
  });

  test('a coach sees no emails and cannot promote themselves', async () => {
    const hugo = await (await makeChain(server)).addMember('Hugo Ek');

    expect((await hugo.send('GET', '/admin/coaches')).status).toBe(403);
    expect((await hugo.send('PATCH', at(hugo), { role: 'admin' })).status).toBe(403);
  });

  test("what affects a whole account needs an admin of all that person's gyms", async () => {
    const chain = await makeChain(server);
    const gymAdmin = await chain.addMember('Gustav Berg', { role: 'admin' });
    const hugo = await chain.addMember('Hugo Ek', { gymIds: chain.admin.gymIds });

    const refusals = await Promise.all([
      gymAdmin.refusal('PATCH', at(hugo), { active: false }),
      gymAdmin.refusal('PATCH', at(hugo), { role: 'admin' }),
      gymAdmin.refusal('PATCH', at(hugo), { role: 'admin', gymIds: [chain.gym.id] }),
      gymAdmin.refusal('POST', `${at(hugo)}/temporary-password`),
      gymAdmin.refusal('DELETE', `${at(hugo)}/2fa`),
    ]);

    for (const refusal of refusals) {
      expect(refusal).toMatchObject({ status: 403, code: 'other_gyms_too' });
    }
    const edit = { role: 'coach', conceptIds: [chain.yoga.id] };
    expect(await gymAdmin.patch(at(hugo), edit)).toMatchObject(edit);
    expect((await chain.admin.patch(at(hugo), { role: 'admin' })).role).toBe('admin');
  });

  test("editing gymIds changes only the caller's own gyms", async () => {
    const { gym, otherGym, addMember } = await makeChain(server);
    const gymAdmin = await addMember('Gustav Berg', { role: 'admin' });
    const hugo = await addMember('Hugo Ek', { gymIds: [gym.id, otherGym.id] });

    const joinBoth = await gymAdmin.send('PATCH', at(gymAdmin), { gymIds: hugo.gymIds });
    expect(joinBoth.status).toBe(404);
    expect((await gymAdmin.patch(at(hugo), { gymIds: [gym.id] })).gymIds).toEqual(hugo.gymIds);
    expect((await gymAdmin.patch(at(hugo), { gymIds: [] })).gymIds).toEqual([otherGym.id]);
  });

  test("an admin edits their own concepts, but cannot take another chain's", async () => {
    const [{ admin, yoga }, other] = [await makeChain(server), await makeChain(server)];
    const socket = await admin.socket();

    await admin.patch(at(admin), { conceptIds: [yoga.id] });

    expect((await socket.waitFor('me_changed')).user.conceptIds).toEqual([yoga.id]);
    expect((await admin.send('PATCH', at(admin), { conceptIds: [other.yoga.id] })).status).toBe(
      404,
    );
  });
});

describe('the last admin of a gym', () => {
  const stepsDown = [{ active: false }, { role: 'coach' }, { gymIds: [] }];

  test.each(stepsDown)('must name another before %j', async (edit) => {
    const { admin, addMember } = await makeChain(server);
    const hugo = await addMember('Hugo Ek');

    expect(await admin.refusal('PATCH', at(admin), edit)).toMatchObject({
      status: 409,
      message: 'Name another admin for Södermalm first',
    });

    await admin.patch(at(hugo), { role: 'admin' });
    // Nobody else belongs to this one, and it must not be left without an admin either.
    expect((await admin.refusal('PATCH', at(admin), edit)).gym).toBe('Solna');

    await admin.patch(at(hugo), { role: 'admin', gymIds: admin.gymIds });
    expect(await admin.patch(at(admin), edit)).toMatchObject(edit);
  });

  test('cannot count on a deactivated admin, or on the admin of another gym', async () => {
    const { admin, otherGym, addMember } = await makeChain(server);
    await addMember('Hugo Ek');
    await addMember('Omar Haddad', { role: 'admin', gymIds: [otherGym.id] });
    await admin.patch(at(await addMember('Gustav Berg', { role: 'admin' })), { active: false });

    expect((await admin.refusal('PATCH', at(admin), { role: 'coach' })).code).toBe('last_admin');
  });
});

describe('when a coach leaves', () => {
  test('deactivation frees their future sessions, withdraws their swaps and tells the admins', async () => {
    const { admin, addMember, addSession } = await makeChain(server);
    const gymAdmin = await addMember('Gustav Berg', { role: 'admin', conceptIds: [] });
    const hugo = await addMember('Hugo Ek');
    const past = await addSession({ coachId: hugo.id, date: inDays(-7) });
    const future = await addSession({ coachId: hugo.id });
    const offered = await addSession({ coachId: hugo.id, date: inDays(8) });
    await hugo.post(`/sessions/${offered.id}/swap`);
    const workload = await admin.post(`${at(hugo)}/workload`, { gymIds: hugo.gymIds });
    expect(workload.futureSessions).toBe(2);

    await admin.patch(at(hugo), { active: false });

    const freed = { status: 'unstaffed', coachId: null, swap: null };
    expect(await admin.get(`/sessions/${future.id}`)).toMatchObject(freed);
    expect(await admin.get(`/sessions/${offered.id}`)).toMatchObject(freed);
    expect((await admin.get(`/sessions/${past.id}`)).coachId).toBe(hugo.id);
    expect(await gymAdmin.get('/notifications')).toContainEqual(
      expect.objectContaining({ kind: 'coach_left', count: 2 }),
    );
  });

  test('removal from one gym frees only the sessions there, and closes that gym to them', async () => {
    const { admin, gym, otherGym, addMember, addSession } = await makeChain(server);
    const hugo = await addMember('Hugo Ek', { gymIds: admin.gymIds });
    const kept = await addSession({ coachId: hugo.id });
    const lost = await addSession({ coachId: hugo.id, gymId: otherGym.id, date: inDays(8) });

    await admin.patch(at(hugo), { gymIds: [gym.id] });

    expect((await hugo.get(`/sessions/${kept.id}`)).coachId).toBe(hugo.id);
    expect((await admin.get(`/sessions/${lost.id}`)).coachId).toBeNull();
    expect((await hugo.send('GET', `/sessions/${lost.id}`)).status).toBe(404);
  });

  test('they are signed out with a reason, and reactivation does not bring the sign-in back', async () => {
    const { admin, addMember } = await makeChain(server);
    const hugo = await addMember('Hugo Ek');
    const socket = await hugo.socket();
    const signIn = () =>
      server.client().send('POST', '/auth/login', { email: hugo.email, password });

    await admin.patch(at(hugo), { active: false });
    expect(await socket.closed).toBe(4401);
    expect(await hugo.refusal('GET', '/me')).toMatchObject({ status: 401, code: 'deactivated' });
    expect((await signIn()).status).toBe(401);

    await admin.patch(at(hugo), { active: true });
    expect(await hugo.refusal('GET', '/me')).toMatchObject({ status: 401, code: 'signed_out' });
    expect((await signIn()).status).toBe(200);
  });
});
