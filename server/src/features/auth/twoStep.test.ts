import { describe, expect, test } from 'vitest';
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
import { makeChain, password } from '../../../test/chain';
import { sql } from '../../platform/database/sql';

const { server, inbox } = await useServerWithMail();
const { logIn, verify, mailCode } = publicCalls(server);
const addCoach = async () => (await makeChain(server)).addMember('Maja Lind');
const wrongPassword = { password: 'not-the-password' };
const wrongCode = { status: 401, code: 'wrong_code' };
const expired = { status: 401, code: 'challenge_expired' };

async function protectedCoach() {
  const maja = await addCoach();
  const challenge = async (): Promise<string> => (await logIn(maja.email)).challenge;
  const mailedCode = async (open: string) => {
    await mailCode(open);
    return codeIn(await inbox.waitFor(maja.email));
  };
  const letMinutesPass = (minutes: number) =>
    server.db.run(sql`
      update sign_in_challenges set expires_at = expires_at - make_interval(mins => ${minutes})
      where user_id = ${maja.id}`);
  return { maja, challenge, mailedCode, letMinutesPass, ...(await turnOnTwoStep(maja)) };
}

describe('set-up', () => {
  test('needs the password, and is on only after a confirming code', async () => {
    const maja = await addCoach();
    const confirm = (code: string) => maja.refusal('POST', '/me/2fa/confirm', { code });
    expect(await maja.refusal('POST', '/me/2fa', wrongPassword)).toMatchObject({ status: 403 });

    const { secret, uri } = await maja.post('/me/2fa', { password });
    expect(uri).toMatch(new RegExp(`^otpauth://totp/Inhopp:.*secret=${secret}`));
    expect(await confirm(authenticatorCode(secret, -5))).toMatchObject({ status: 403 });
    expect(await logIn(maja.email)).toMatchObject({ user: { twoStep: false } });

    const { recoveryCodes } = await confirm(authenticatorCode(secret));
    expect(new Set(recoveryCodes).size).toBe(8);
    expect(await logIn(maja.email)).toEqual({
      status: 200,
      codeRequired: true,
      challenge: expect.any(String),
    });
  });

  test('can be confirmed only by the sign-in that started it, and in time', async () => {
    const maja = await addCoach();
    const laptop = server.client((await logIn(maja.email)).token);
    const body = { code: authenticatorCode((await maja.post('/me/2fa', { password })).secret) };
    const refused = { status: 409, code: 'two_step_setup_expired' };

    expect(await laptop.refusal('POST', '/me/2fa/confirm', body)).toMatchObject(refused);
    await server.db.run(sql`update two_step_setups set expires_at = now()`);
    expect(await maja.refusal('POST', '/me/2fa/confirm', body)).toMatchObject(refused);
  });

  test('cannot replace the authenticator that is in use', async () => {
    const { maja, confirmingCode: code } = await protectedCoach();
    const refused = { status: 409, code: 'two_step_already_on' };

    expect(await maja.refusal('POST', '/me/2fa', { password })).toMatchObject(refused);
    expect(await maja.refusal('POST', '/me/2fa/confirm', { code })).toMatchObject(refused);
  });

  test('is undone with the password, recovery codes and all', async () => {
    const { maja } = await protectedCoach();
    expect(await maja.refusal('DELETE', '/me/2fa', wrongPassword)).toMatchObject({ status: 403 });

    await maja.delete('/me/2fa', { password });

    expect(await logIn(maja.email)).toMatchObject({ user: { twoStep: false } });
    expect(await server.db.run(sql`select from recovery_codes where user_id = ${maja.id}`)).toBe(0);
    expect(await maja.refusal('POST', '/me/2fa/recovery-codes', { password })).toMatchObject({
      code: 'two_step_not_on',
    });
  });
});

describe('authenticator and recovery codes', () => {
  test.each(['authenticator', 'recovery'])(
    '%s codes work once, even sent at once',
    async (kind) => {
      const { maja, challenge, secret, recoveryCodes } = await protectedCoach();
      const challenges = await atOnce(3, challenge);
      const code = kind === 'recovery' ? recoveryCodes[0] : authenticatorCode(secret);

      const replies = await Promise.all(challenges.map((each) => verify(each, code)));

      expect(statuses(replies).sort()).toEqual([200, 401, 401]);
      const { token } = replies.find(({ status }) => status === 200);
      expect(await server.client(token).get('/me')).toMatchObject({ id: maja.id });
      expect(await verify(await challenge(), code)).toMatchObject(wrongCode);
    },
  );

  test('the confirming code, an old code and a colleague’s codes are wrong', async () => {
    const [own, other] = [await protectedCoach(), await protectedCoach()];
    const open = await own.challenge();

    expect(await verify(open, own.confirmingCode)).toMatchObject(wrongCode);
    expect(await verify(open, authenticatorCode(own.secret, -3))).toMatchObject(wrongCode);
    expect(await verify(open, authenticatorCode(other.secret))).toMatchObject(wrongCode);
    expect(await verify(open, other.recoveryCodes[0])).toMatchObject(wrongCode);
  });

  test('new recovery codes replace the old, are stored hashed and may be typed loosely', async () => {
    const { maja, challenge, recoveryCodes: old } = await protectedCoach();

    const [code] = (await maja.post('/me/2fa/recovery-codes', { password })).recoveryCodes;

    const stored = JSON.stringify(await server.db.all(sql`select * from recovery_codes`));
    expect(stored).not.toMatch(new RegExp(code.replace('-', '-?')));
    expect(await verify(await challenge(), old[0])).toMatchObject(wrongCode);
    const loosely = ` ${code.toUpperCase().replace('-', ' ')}`;
    expect(await verify(await challenge(), loosely)).toMatchObject({ status: 200 });
  });

  test('wrong codes lead to the lock, and the right password does not clear them', async () => {
    const { challenge, recoveryCodes } = await protectedCoach();
    const spare = await challenge();

    const replies = await inTurn(5, async () => verify(await challenge(), 'wrong'));

    expect(statuses(replies)).toEqual([401, 401, 401, 401, 423]);
    expect(await verify(spare, recoveryCodes[0])).toMatchObject({ status: 423 });
  });
});

describe('a challenge', () => {
  test('is no token, and finishes one sign-in', async () => {
    const { challenge, recoveryCodes } = await protectedCoach();
    const open = await challenge();

    expect(await server.client(open).refusal('GET', '/me')).toMatchObject({ status: 401 });
    expect(await verify(open, recoveryCodes[0])).toMatchObject({ status: 200 });
    expect(await verify(open, recoveryCodes[1])).toMatchObject(expired);
  });

  test('ends when the password changes', async () => {
    const { maja, challenge, recoveryCodes } = await protectedCoach();
    const open = await challenge();

    await maja.post('/me/password', { currentPassword: password, newPassword: 'lunges-at-noon' });

    expect(await verify(open, recoveryCodes[0])).toMatchObject(expired);
  });

  test('is refused once the user is deactivated', async () => {
    const { maja, challenge, recoveryCodes } = await protectedCoach();
    const open = await challenge();

    await server.db.run(sql`update users set active = false where id = ${maja.id}`);

    expect(await verify(open, recoveryCodes[0])).toMatchObject({ code: 'deactivated' });
  });
});

describe('a mailed code', () => {
  test('has six digits, is stored hashed and works once, even sent at once', async () => {
    const { challenge, mailedCode } = await protectedCoach();
    const open = await challenge();

    const code = await mailedCode(open);

    expect(code).toMatch(/^\d{6}$/);
    const stored = await server.db.column(sql`select mailed_code_hash from sign_in_challenges`);
    expect(stored.join()).not.toContain(code);
    expect(statuses(await atOnce(2, () => verify(open, code))).sort()).toEqual([200, 401]);
  });

  test('belongs to its challenge, until a newer code replaces it', async () => {
    const [own, other] = [await protectedCoach(), await protectedCoach()];
    const open = await own.challenge();
    const [first, second] = await inTurn(2, () => own.mailedCode(open));

    expect(await verify(await other.challenge(), second)).toMatchObject(wrongCode);
    expect(await verify(await own.challenge(), second)).toMatchObject(wrongCode);
    expect(await verify(open, first)).toMatchObject(wrongCode);
    expect(await verify(open, second)).toMatchObject({ user: { id: own.maja.id } });
  });

  test.each([
    [8, { status: 200 }],
    [10, expired],
  ])('%i minutes after it was sent gives %o', async (minutes, outcome) => {
    const { challenge, mailedCode, letMinutesPass } = await protectedCoach();
    const open = await challenge();
    await letMinutesPass(5);
    const code = await mailedCode(open);

    await letMinutesPass(minutes);

    expect(await verify(open, code)).toMatchObject(outcome);
  });

  test('is sent five times an hour at most, and only for an open challenge', async () => {
    const open = await (await protectedCoach()).challenge();

    expect(statuses(await inTurn(6, () => mailCode(open)))).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await mailCode('made-up')).toMatchObject(expired);
  });
});
