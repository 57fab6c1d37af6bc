import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  atOnce,
  authenticatorCode,
  codeIn,
  inTurn,
  publicCalls,
  statuses,
  turnOnTwoStep,
  useServerWithMail,
} from '../../../test/auth';
import { makeChain } from '../../../test/chain';
import { sql } from '../../platform/database/sql';

const { server, inbox } = await useServerWithMail();
const { logIn, forgot, reset } = publicCalls(server);
const addCoach = async () => (await makeChain(server)).addMember('Maja Lind');
const newPassword = 'burpees-by-the-lake';
const refused = { status: 401, code: 'wrong_reset_code' };

async function askForCode(email: string) {
  await forgot(email);
  return codeIn(await inbox.waitFor(email));
}

async function forgetfulCoach() {
  const maja = await addCoach();
  const code = await askForCode(maja.email);
  const redeem = (fields = {}) => reset({ email: maja.email, code, newPassword, ...fields });
  return { maja, code, redeem };
}

test('a mailed code sets a new password, signs in and ends every other sign-in', async () => {
  const { maja, code, redeem } = await forgetfulCoach();
  const stored = JSON.stringify(await server.db.all(sql`select * from password_resets`));
  const socket = await maja.socket();

  const { token } = await redeem({ code: ` ${code.toLowerCase()} ` });

  expect(code).toHaveLength(10);
  expect(stored).not.toMatch(new RegExp(code, 'i'));
  expect(await server.client(token).get('/me')).toMatchObject({ id: maja.id });
  expect(await socket.closed).toBe(4401);
  expect(await logIn(maja.email)).toMatchObject({ status: 401 });
  expect(await logIn(maja.email, newPassword)).toMatchObject({ status: 200 });
});

test('a reset lifts the lock', async () => {
  const { maja, redeem } = await forgetfulCoach();
  await inTurn(5, () => logIn(maja.email, 'not-the-password'));

  await redeem();

  expect(await logIn(maja.email, newPassword)).toMatchObject({ status: 200 });
});

test('a code works once, even sent twice at once', async () => {
  const { redeem } = await forgetfulCoach();

  expect(statuses(await atOnce(2, () => redeem())).sort()).toEqual([200, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gives %i', async (tries, status) => {
  const { redeem } = await forgetfulCoach();

  await atOnce(tries, () => redeem({ code: 'WRONGWRONG' }));

  expect(await redeem()).toMatchObject({ status });
});

test.each([
  [8, 200],
  [10, 401],
])('after %i minutes the code gives %i', async (minutes, status) => {
  const { maja, redeem } = await forgetfulCoach();

  await server.db.run(sql`
    update password_resets set expires_at = expires_at - make_interval(mins => ${minutes})
    where user_id = ${maja.id}`);

  expect(await redeem()).toMatchObject({ status });
});

test("a colleague's code and a replaced one are wrong", async () => {
  const [{ maja, redeem }, other] = [await forgetfulCoach(), await forgetfulCoach()];
  const newest = await askForCode(maja.email);

  expect(await redeem({ code: other.code })).toMatchObject(refused);
  expect(await redeem()).toMatchObject(refused);
  expect(await redeem({ code: newest })).toMatchObject({ status: 200 });
});

test('a common password is refused without costing the code', async () => {
  const { redeem } = await forgetfulCoach();

  const replies = await inTurn(5, () => redeem({ newPassword: 'iloveyou' }));

  expect(replies[4]).toMatchObject({ status: 400, code: 'password_too_common' });
  expect(await redeem()).toMatchObject({ status: 200 });
});

test('known, unknown and deactivated emails get the same answers: three codes an hour', async () => {
  const [known, deactivated] = [await addCoach(), await addCoach()];
  await server.db.run(sql`update users set active = false where id = ${deactivated.id}`);
  const unknown = `${randomUUID()}@example.com`;
  const answersTo = async (email: string) => [
    ...statuses(await inTurn(4, () => forgot(email))),
    await reset({ email, code: 'WRONGWRONG', newPassword }),
  ];

  const answers = await answersTo(unknown);

  expect(answers).toMatchObject([204, 204, 204, 429, refused]);
  expect(await answersTo(deactivated.email)).toEqual(answers);
  expect(await answersTo(known.email)).toEqual(answers);
  await inTurn(3, () => inbox.waitFor(known.email));
  const recipients = inbox.messages.flatMap(({ to }) => to);
  expect(recipients).not.toContain(unknown);
  expect(recipients).not.toContain(deactivated.email);
});

test('a code is useless once the user is deactivated', async () => {
  const { maja, redeem } = await forgetfulCoach();

  await server.db.run(sql`update users set active = false where id = ${maja.id}`);

  expect(await redeem()).toMatchObject(refused);
});

test.each(['authenticator', 'recovery'])('with two-step on it needs the %s code', async (kind) => {
  const { maja, redeem } = await forgetfulCoach();
  const { secret, recoveryCodes } = await turnOnTwoStep(maja);

  expect(await redeem()).toEqual({ status: 200, codeRequired: true });
  expect(await redeem({ twoStepCode: 'wrong' })).toMatchObject({ code: 'wrong_code' });
  expect(await logIn(maja.email, newPassword)).toMatchObject({ status: 401 });

  const twoStepCode = kind === 'recovery' ? recoveryCodes[0] : authenticatorCode(secret);
  expect(await redeem({ twoStepCode })).toMatchObject({ user: { id: maja.id, twoStep: true } });
});

test('wrong two-step codes use up the five tries', async () => {
  const { maja, redeem } = await forgetfulCoach();
  const { recoveryCodes } = await turnOnTwoStep(maja);

  await inTurn(5, () => redeem({ twoStepCode: 'wrong' }));

  expect(await redeem({ twoStepCode: recoveryCodes[0] })).toMatchObject(refused);
});

test('an email gets thirty reset calls an hour', async () => {
  const body = { email: `${randomUUID()}@example.com`, code: 'WRONGWRONG', newPassword };

  expect(statuses(await inTurn(31, () => reset(body))).slice(-2)).toEqual([401, 429]);
});
