import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  authenticatorCode,
  codeIn,
  publicCalls,
  turnOnTwoStep,
  useServerWithMail,
} from '../../test/auth';
import { makeChain, password } from '../../test/chain';
import type { Client } from '../../test/client';
import { holdChain } from '../../test/locks';
import { makeTeam } from '../../test/schedule';
import { sql } from '../platform/database/sql';

const { server, inbox } = await useServerWithMail();
const { logIn, verify } = publicCalls(server);
const newPassword = 'kettlebells at dawn';
const addCoach = async () => (await makeChain(server)).addMember('Maja Lind');

function withKey(client: Client, method: string, path: string, body: object = {}) {
  const headers = { 'Idempotency-Key': randomUUID() };
  return {
    send: (as = client, sent = body) => as.send(method, path, sent, headers),
    outcome: async () =>
      (await server.client().send('GET', '/auth/outcome', undefined, headers)).body.outcome,
  };
}

/** Sends it twice at once and then again, and expects one answer three times. */
async function repeated(...call: Parameters<typeof withKey>) {
  const { send, outcome } = withKey(...call);
  expect(await outcome()).toBe('not_saved');
  const [first, ...repeats] = [...(await Promise.all([send(), send()])), await send()];
  expect(first.status, JSON.stringify(first.body)).toBeLessThan(300);
  for (const { status, body } of repeats)
    expect([status, body]).toEqual([first.status, first.body]);
  expect(await outcome()).toBe('saved');
  return first.body;
}

test('a repeated change of password is not told that the password is wrong', async () => {
  const maja = await addCoach();
  await repeated(maja, 'POST', '/me/password', { currentPassword: password, newPassword });
  expect(await logIn(maja.email, newPassword)).toMatchObject({ status: 200 });
});

test('a repeat gets the same recovery codes, which the database does not give away', async () => {
  const maja = await addCoach();
  const { secret } = await repeated(maja, 'POST', '/me/2fa', { password });
  const code = authenticatorCode(secret, 0);
  const { recoveryCodes } = await repeated(maja, 'POST', '/me/2fa/confirm', { code });

  const stored = await server.db.column(sql`
    select answer from idempotency_keys union all select encode(sealed_answer, 'escape') from receipts`);
  for (const hidden of [secret, ...recoveryCodes]) expect(stored.join()).not.toContain(hidden);
  const { challenge } = await logIn(maja.email);
  expect(await verify(challenge, recoveryCodes[0])).toMatchObject({ status: 200 });
  await repeated(maja, 'DELETE', '/me/2fa', { password });
});

test('a receipt opens for no other token or body, and a refusal leaves none', async () => {
  const maja = await addCoach();
  const { send } = withKey(maja, 'POST', '/me/2fa', { password });
  const { secret } = (await send()).body;

  expect((await send(server.client())).status).toBe(401);
  expect((await send(maja, { password: 'not-the-password' })).status).toBe(403);
  const laptop = server.client((await logIn(maja.email)).token);
  expect((await send(laptop)).body.secret).not.toBe(secret);

  const refused = withKey(maja, 'DELETE', '/me/2fa', { password: 'not-the-password' });
  await refused.send();
  expect(await refused.outcome()).toBe('not_saved');
});

test('a repeated deletion succeeds, though its sign-in is gone', async () => {
  const maja = await addCoach();
  await repeated(maja, 'DELETE', '/me', { password, confirmation: 'DELETE' });
  expect(await maja.refusal('GET', '/me')).toMatchObject({ status: 401 });
});

test('an admin who repeats stepping down is told that it is done', async () => {
  const maja = await (await makeChain(server)).addMember('Maja Lind', { role: 'admin' });
  const stepDown = () => withKey(maja, 'PATCH', `/admin/coaches/${maja.id}`, { role: 'coach' });
  const { send } = stepDown();
  await send();

  expect((await send()).body.code).toBe('already_done');
  expect((await stepDown().send()).body.code).toBe('admin_only');
});

test('a sign-in that has ended gets no secret by repeating its call', async () => {
  const maja = await addCoach();
  const { send } = withKey(maja, 'POST', '/me/2fa', { password });
  expect((await send()).status).toBe(200);

  await maja.post('/auth/logout');

  expect((await send()).body.code).toBe('signed_out');
});

test('a deletion erases the answers that name the user, and nothing then runs twice', async () => {
  const { admin, gym, addMember } = await makeChain(server);
  const maja = await addMember('Maja Lind');
  const { name, email } = maja;
  const naming = [
    withKey(admin, 'POST', '/admin/coaches', { name, email, gymIds: [gym.id] }),
    withKey(server.client(), 'POST', '/auth/login', { email, password }),
  ];
  const others = [
    withKey(admin, 'POST', '/me/password', { currentPassword: password, newPassword }),
    withKey(await addCoach(), 'POST', '/me/2fa', { password }),
  ];
  for (const { send } of [...naming, ...others]) await send();

  await maja.delete('/me', { password, confirmation: 'DELETE' });

  for (const { send, outcome } of naming)
    expect([(await send()).body.code, await outcome()]).toEqual(['already_done', 'saved']);
  for (const { send } of others) expect((await send()).status).toBeLessThan(300);
});

test('so does the removal of an invite, which can itself be repeated', async () => {
  const { admin, gym } = await makeChain(server);
  const email = `${randomUUID()}@example.com`;
  const invite = withKey(admin, 'POST', '/admin/coaches', {
    name: 'Maya',
    email,
    gymIds: [gym.id],
  });
  const path = `/admin/coaches/${(await invite.send()).body.user.id}`;
  const renaming = withKey(admin, 'PATCH', path, { name: 'Maja' });
  await renaming.send();

  await repeated(admin, 'DELETE', path);

  for (const { send } of [invite, renaming]) expect((await send()).body.code).toBe('already_done');
});

test('a repeated invite still says that it was mailed', async () => {
  const { admin, gym } = await makeChain(server);
  const email = `${randomUUID()}@example.com`;
  const invite = { name: 'Maja Lind', email, gymIds: [gym.id], conceptIds: [] };
  expect(await repeated(admin, 'POST', '/admin/coaches', invite)).toMatchObject({
    delivery: 'mailed',
  });
});

test('a repeat before sign-in neither replaces a mailed code nor finds its own code used', async () => {
  const maja = await addCoach();
  const { email } = maja;
  const { recoveryCodes } = await turnOnTwoStep(maja);
  const { challenge } = await logIn(email);
  await repeated(server.client(), 'POST', '/auth/verify', { challenge, code: recoveryCodes[0] });

  await repeated(server.client(), 'POST', '/auth/forgot', { email });
  const code = codeIn(await inbox.waitFor(email));
  const reset = { email, code, newPassword, twoStepCode: recoveryCodes[1] };
  const { token } = await repeated(server.client(), 'POST', '/auth/reset', reset);
  expect(await server.client(token).get('/me')).toMatchObject({ id: maja.id });
});

test('a late repeat of a take does not undo what an admin did since', async () => {
  const { admin, anna, addSession } = await makeTeam(server);
  const { id } = await addSession();
  const { send } = withKey(anna, 'POST', `/sessions/${id}/take`);
  await send();
  await admin.patch(`/sessions/${id}`, { coachId: null });

  expect((await send()).status).toBe(200);
  expect(await admin.get(`/sessions/${id}`)).toMatchObject({ coachId: null });
});

test('a call that waits for a lock is running, and not yet called unsaved', async ({ skip }) => {
  if (!server.env.DATABASE_URL) skip('The embedded database runs one call at a time');
  const team = await makeTeam(server);
  const take = withKey(team.anna, 'POST', `/sessions/${(await team.addSession()).id}/take`);
  const lock = await holdChain(server.env.DATABASE_URL, team.id);
  const taken = take.send();
  await lock.untilWaiting(1);
  expect(await take.outcome()).toBe('running');

  await lock.release();
  await taken;
  expect(await take.outcome()).toBe('saved');
});
