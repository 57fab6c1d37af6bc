import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inTurn, publicCalls } from '../../../test/auth';
import { makeChain, password } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();
const { logIn } = publicCalls(server);

/** The admins of two gyms have each invited Hugo. */
async function sharedInvite(atSecondGym: object = {}) {
  const chain = await makeChain(server);
  const gustav = await chain.addMember('Gustav Berg', { role: 'admin' });
  const omar = await chain.addMember('Omar Haddad', { role: 'admin', gymIds: [chain.otherGym.id] });
  const person = { name: 'Hugo Ek', email: `${randomUUID()}@example.com` };
  const invite = await gustav.post('/admin/coaches', { ...person, gymIds: gustav.gymIds });
  await omar.post('/admin/coaches', { ...person, gymIds: omar.gymIds, ...atSecondGym });
  const path = `/admin/coaches/${invite.user.id}`;
  return {
    ...chain,
    gustav,
    omar,
    invite,
    hugo: invite.user,
    path,
    resend: `${path}/temporary-password`,
  };
}

test("either admin resends a shared coach's invite, but neither can send it elsewhere", async () => {
  const { gustav, omar, hugo, resend } = await sharedInvite();

  await gustav.post(resend, { resend: true });
  const { temporaryPassword } = await omar.post(resend);

  const elsewhere = await omar.refusal('POST', resend, { email: `x${hugo.email}` });
  expect(elsewhere.code).toBe('other_gyms_too');
  expect((await logIn(hugo.email, temporaryPassword)).status).toBe(200);
  expect((await omar.refusal('POST', resend)).code).toBe('other_gyms_too');
});

test("the invite of another gym's admin is that gym's to resend", async () => {
  const { gustav, omar, resend } = await sharedInvite({ role: 'admin' });

  expect((await gustav.refusal('POST', resend)).code).toBe('other_gyms_too');
  expect((await omar.post(resend)).delivery).toBe('no_mail');
});

test('admins hear of a first sign-in, and a late Resend leaves the chosen password alone', async () => {
  const { admin, hugo, invite, resend } = await sharedInvite();
  const socket = await admin.socket();

  const own = server.client((await logIn(hugo.email, invite.temporaryPassword)).token);
  await socket.waitFor('coaches_stale');
  await own.post('/me/password', {
    currentPassword: invite.temporaryPassword,
    newPassword: password,
  });

  for (const body of [{ resend: true }, { email: hugo.email }]) {
    expect(await admin.refusal('POST', resend, body)).toMatchObject({
      status: 409,
      code: 'invite_used',
    });
  }
  expect((await own.get('/me')).passwordIsTemporary).toBe(false);
  expect((await logIn(hugo.email)).status).toBe(200);
});

test('the list says when an invite expires, and as soon as an account is locked', async () => {
  const { admin, gustav, hugo } = await sharedInvite();
  const socket = await admin.socket();

  await inTurn(5, () => logIn(gustav.email, 'a wrong guess'));

  await socket.waitFor('coaches_stale');
  const list = await admin.get('/admin/coaches');
  const [locked, invited] = [gustav, hugo].map(({ id }) => list.find((coach) => coach.id === id));
  const minutesTo = (instant: string) => Math.ceil((Date.parse(instant) - Date.now()) / 60_000);
  expect([minutesTo(locked.lockedUntil), locked.passwordExpiresAt]).toEqual([15, null]);
  expect([invited.lockedUntil, minutesTo(invited.passwordExpiresAt)]).toEqual([null, 14 * 24 * 60]);
});

test("removing an invite frees its sessions, and erases it once no gym's is left", async () => {
  const { admin, gustav, omar, hugo, invite, path, addSession } = await sharedInvite();
  const session = await addSession({ coachId: hugo.id });

  await gustav.delete(path);
  expect((await admin.get(`/sessions/${session.id}`)).status).toBe('unstaffed');
  expect(await omar.get('/admin/coaches')).toContainEqual(
    expect.objectContaining({ id: hugo.id, gymIds: omar.gymIds }),
  );

  await omar.delete(path);
  expect(JSON.stringify(await admin.get('/directory'))).not.toContain(hugo.id);
  expect((await logIn(hugo.email, invite.temporaryPassword)).status).toBe(401);
  expect((await admin.refusal('DELETE', `/admin/coaches/${omar.id}`)).code).toBe('invite_used');
});

test('whoever got the mails to a mistyped address cannot unsubscribe the corrected one', async () => {
  const { admin, hugo, resend } = await sharedInvite();
  const [token] = await server.db.column(
    sql`insert into mail_recipients (user_id) values (${hugo.id}) returning unsubscribe_token`,
  );

  await admin.post(resend, { email: `x${hugo.email}` });

  expect((await server.client().send('POST', `/unsubscribe?token=${token}`)).status).toBe(404);
});

test('an invited admin relieves the last one only by signing in', async () => {
  const { admin } = await makeChain(server);
  const heir = { name: 'Hugo Ek', email: `${randomUUID()}@example.com`, role: 'admin' };
  const invite = await admin.post('/admin/coaches', { ...heir, gymIds: admin.gymIds });
  const stepDown = () => admin.refusal('PATCH', `/admin/coaches/${admin.id}`, { role: 'coach' });

  expect((await stepDown()).code).toBe('last_admin');
  expect((await admin.refusal('DELETE', '/me', { password, confirmation: 'DELETE' })).code).toBe(
    'last_admin',
  );

  await logIn(heir.email, invite.temporaryPassword);
  expect(await stepDown()).toMatchObject({ status: 200, role: 'coach' });
});

test("a gym can be taken over once its only admin's invite has expired", async () => {
  const { admin, gustav, omar, hugo, otherGym } = await sharedInvite({ role: 'admin' });
  const takeOver = async () =>
    (await gustav.send('POST', `/admin/gyms/${otherGym.id}/take-over`)).status;
  // As the first release allowed.
  await server.db.run(
    sql`update users set admin_gym_ids = '{}' where id = any(${[admin.id, omar.id]})`,
  );
  expect(await takeOver()).toBe(404);

  await server.db.run(sql`update users set temporary_password_until = now() where id = ${hugo.id}`);

  expect(await takeOver()).toBe(200);
});
