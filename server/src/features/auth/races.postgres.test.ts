import { expect, onTestFinished, test } from 'vitest';
import { atOnce, publicCalls, statuses, turnOnTwoStep } from '../../../test/auth';
import { makeChain, password } from '../../../test/chain';
import { TestServer, useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { makeTemporaryPassword, setTemporaryPassword } from './temporaryPassword';

const server = useServer();
const { logIn, verify } = publicCalls(server);
const addCoach = async () => (await makeChain(server)).addMember('Maja Lind');

/** The new password is committed once the call has checked the old one and waits for the user. */
async function whilePasswordIsReplaced<T>(userId: string, call: () => Promise<T>) {
  const { hash } = await makeTemporaryPassword();
  const waiting = () =>
    server.db.run(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  const [reply] = await server.db.transaction(async (tx) => {
    await tx.run(sql`select from users where id = ${userId} for no key update`);
    const pending = call();
    await expect.poll(waiting).toBeGreaterThan(0);
    await setTemporaryPassword(tx, userId, hash);
    return [pending];
  });
  return reply;
}

test('a sign-in that races a password change does not survive it', async () => {
  const maja = await addCoach();

  const reply = await whilePasswordIsReplaced(maja.id, () => logIn(maja.email));

  expect(reply).toMatchObject({ status: 401, code: 'wrong_credentials' });
  expect(await server.db.run(sql`select from sign_ins where user_id = ${maja.id}`)).toBe(0);
});

test('a two-step code that races a password change does not sign in', async () => {
  const maja = await addCoach();
  const { recoveryCodes } = await turnOnTwoStep(maja);
  const { challenge } = await logIn(maja.email);

  const reply = await whilePasswordIsReplaced(maja.id, () => verify(challenge, recoveryCodes[0]));

  expect(reply).toMatchObject({ status: 401, code: 'challenge_expired' });
});

test("a password change that races an admin's reset does not undo it", async () => {
  const maja = await addCoach();
  const change = { currentPassword: password, newPassword: 'burpees-by-the-lake' };

  const reply = await whilePasswordIsReplaced(maja.id, () =>
    maja.refusal('POST', '/me/password', change),
  );

  expect(reply).toMatchObject({ status: 403 });
  expect(await logIn(maja.email, change.newPassword)).toMatchObject({ status: 401 });
});

test('two servers share the five tries', async () => {
  const { email } = await addCoach();
  const second = await new TestServer().start(server.env);
  onTestFinished(() => second.stop());
  const onBoth = async (typed: string) => {
    const tenOn = (each: TestServer) => atOnce(10, () => publicCalls(each).logIn(email, typed));
    return statuses((await Promise.all([tenOn(server), tenOn(second)])).flat());
  };

  expect(await onBoth(password)).toEqual(Array(20).fill(200));
  const locked = (await onBoth('not-the-password')).filter((status) => status === 423);
  expect(locked.length).toBeGreaterThanOrEqual(16);
});
