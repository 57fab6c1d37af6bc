import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain, password, type TestChain } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();

const invitation = (chain: TestChain, fields: object = {}) => ({
  name: 'Hugo Ek',
  email: `${randomUUID()}@example.com`,
  gymIds: [chain.gym.id],
  conceptIds: [chain.spinning.id],
  ...fields,
});

const signIn = (email: string, password: string) =>
  server.client().send('POST', '/auth/login', { email, password });

test('without mail, the admin sees the temporary password once, and it signs the coach in', async () => {
  const chain = await makeChain(server);
  const socket = await chain.admin.socket();

  const invite = await chain.admin.post('/admin/coaches', invitation(chain));

  expect(invite).toMatchObject({
    delivery: 'no_mail',
    user: { role: 'coach', language: 'en', passwordIsTemporary: true, hasSignedIn: false },
  });
  await socket.waitFor('person_changed', ({ person }) => person.name === 'Hugo Ek');
  expect((await signIn(invite.user.email, invite.temporaryPassword)).status).toBe(200);
  expect(await chain.admin.get('/admin/coaches')).toContainEqual(
    expect.objectContaining({ ...invite.user, hasSignedIn: true }),
  );
});

test('a repeated invite makes one account, and its stored answer holds no password', async () => {
  const chain = await makeChain(server);
  const body = invitation(chain);
  const send = () => chain.admin.send('POST', '/admin/coaches', body, { 'Idempotency-Key': 'a' });

  const [{ body: first }, { body: repeat }] = [await send(), await send()];

  expect(repeat).toEqual({ user: first.user, delivery: 'unchanged' });
  expect((await signIn(body.email, first.temporaryPassword)).status).toBe(200);
  const stored = (await server.db.column(sql`select answer from idempotency_keys`)).join();
  for (const personal of [first.temporaryPassword, 'argon2', body.email, body.name]) {
    expect(stored).not.toContain(personal);
  }
});

test('inviting a colleague from the same chain adds the gym and leaves the account alone', async () => {
  const chain = await makeChain(server);
  const gymAdmin = await chain.addMember('Gustav Berg', { role: 'admin' });
  const omar = await chain.addMember('Omar Haddad', {
    gymIds: [chain.otherGym.id],
    conceptIds: [chain.yoga.id],
  });

  const invite = await gymAdmin.post(
    '/admin/coaches',
    invitation(chain, { email: ` ${omar.email.toUpperCase()}`, role: 'admin' }),
  );

  expect(invite).toEqual({ delivery: 'unchanged', user: await omar.get('/me') });
  expect(invite.user).toMatchObject({
    name: 'Omar Haddad',
    role: 'admin',
    gymIds: [chain.otherGym.id, chain.gym.id],
    adminGymIds: [chain.gym.id],
    conceptIds: [chain.yoga.id, chain.spinning.id],
  });
  expect((await signIn(omar.email, password)).status).toBe(200);
});

test('an email has one account on a server, also when two chains invite it at once', async () => {
  const chains = [await makeChain(server), await makeChain(server)];
  const email = `${randomUUID()}@example.com`;

  const replies = await Promise.all(
    chains.map((chain) => chain.admin.send('POST', '/admin/coaches', invitation(chain, { email }))),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(replies.find(({ status }) => status === 409)?.body.code).toBe('email_taken');
});

test("an invite reaches only the admin's own gyms and the chain's own concepts", async () => {
  const [chain, other] = [await makeChain(server), await makeChain(server)];
  const gymAdmin = await chain.addMember('Gustav Berg', { role: 'admin' });
  const statusOf = async (fields: object) =>
    (await gymAdmin.send('POST', '/admin/coaches', invitation(chain, fields))).status;

  expect(await statusOf({ gymIds: [chain.otherGym.id] })).toBe(404);
  expect(await statusOf({ gymIds: [other.gym.id] })).toBe(404);
  expect(await statusOf({ conceptIds: [other.yoga.id] })).toBe(404);
  expect(await statusOf({ gymIds: [] })).toBe(400);
  expect(await statusOf({ email: 'hugo' })).toBe(400);
});

test('a new temporary password replaces the old one, signs the coach out and lifts a lock', async () => {
  const chain = await makeChain(server);
  const hugo = await chain.addMember('Hugo Ek');
  const socket = await hugo.socket();
  for (let attempt = 0; attempt < 5; attempt++) await signIn(hugo.email, 'a wrong guess');
  expect((await signIn(hugo.email, password)).status).toBe(423);

  const reset = await chain.admin.post(`/admin/coaches/${hugo.id}/temporary-password`);

  expect(await socket.closed).toBe(4401);
  expect(await hugo.refusal('GET', '/directory')).toMatchObject({ status: 401 });
  expect((await signIn(hugo.email, password)).status).toBe(401);
  const { body } = await signIn(hugo.email, reset.temporaryPassword);
  expect(body.user.passwordIsTemporary).toBe(true);
});

test('an admin turns two-step off for a coach, who is told once', async () => {
  const chain = await makeChain(server);
  const hugo = await chain.addMember('Hugo Ek');
  await server.db.run(sql`update users set totp_secret = 'GEZDGNBV' where id = ${hugo.id}`);
  expect((await signIn(hugo.email, password)).body.codeRequired).toBe(true);

  await chain.admin.delete(`/admin/coaches/${hugo.id}/2fa`);
  const coach = await chain.admin.delete(`/admin/coaches/${hugo.id}/2fa`);

  expect(coach.twoStep).toBe(false);
  const { token } = (await signIn(hugo.email, password)).body;
  expect(await server.client(token).get('/notifications')).toMatchObject([
    { kind: 'two_step_off', actorId: chain.admin.id },
  ]);
});

test('an admin cannot skip the password check on their own account', async () => {
  const { admin } = await makeChain(server);
  const own = `/admin/coaches/${admin.id}`;
  const refusal = { status: 403, code: 'own_account' };

  expect(await admin.refusal('POST', `${own}/temporary-password`)).toMatchObject(refusal);
  expect(await admin.refusal('DELETE', `${own}/2fa`)).toMatchObject(refusal);
});
