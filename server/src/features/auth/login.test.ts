import { randomUUID } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import { describe, expect, test, vi } from 'vitest';
import { atOnce, inTurn, publicCalls, statuses } from '../../../test/auth';
import { makeChain, password } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { digest } from '../../platform/secrets';
import { dropExpiredCodes } from './expiry';
import { makeTemporaryPassword, setTemporaryPassword } from './temporaryPassword';

// The real Argon2, with its calls counted. Modules that an earlier file loaded would not see it.
vi.hoisted(() => vi.resetModules());
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const { hash, verify } = await importOriginal<typeof argon2>();
  return { hash: vi.fn(hash), verify: vi.fn(verify) };
});

const server = useServer();
const { logIn, forgot, mailCode } = publicCalls(server);
const addCoach = async () => (await makeChain(server)).addMember('Maja Lind');
const guess = (email: string) => logIn(email, 'not-the-password');
const unknownEmail = () => `${randomUUID()}@example.com`;

const letTimePass = (email: string, time: string) =>
  server.db.run(sql`
    update sign_in_tries
    set locked_until = locked_until - ${time}::interval, tried_at = tried_at - ${time}::interval
    where email_hash = ${digest(email)}`);

async function hashesDuring(work: () => Promise<unknown>) {
  vi.clearAllMocks();
  await work();
  return vi.mocked(argon2.hash).mock.calls.length + vi.mocked(argon2.verify).mock.calls.length;
}

describe('signing in', () => {
  test('gives a token that works and is stored only as a hash', async () => {
    const maja = await addCoach();

    const { token, user } = await logIn(`  ${maja.email.toUpperCase()} `);

    expect(user.id).toBe(maja.id);
    expect(await server.client(token).get('/me')).toEqual(user);
    expect(JSON.stringify(await server.db.all(sql`select * from sign_ins`))).not.toContain(token);
  });

  test('refuses a wrong password in the words that the app shows', async () => {
    expect(await guess((await addCoach()).email)).toEqual({
      status: 401,
      code: 'wrong_credentials',
      message: 'Email or password is wrong',
    });
  });

  test('answers an unknown email alike, after as much hashing', async () => {
    const [known, unknown] = [(await addCoach()).email, unknownEmail()];

    expect(await hashesDuring(() => guess(known))).toBe(1);
    expect(await hashesDuring(() => guess(unknown))).toBe(1);
    expect(await inTurn(5, () => guess(unknown))).toEqual(await inTurn(5, () => guess(known)));
  });

  test('tells of deactivation only to someone who knows the password', async () => {
    const maja = await addCoach();
    await server.db.run(sql`update users set active = false where id = ${maja.id}`);

    expect(await guess(maja.email)).toMatchObject({ code: 'wrong_credentials' });
    expect(await logIn(maja.email)).toMatchObject({ status: 401, code: 'deactivated' });
  });

  test('takes a temporary password for 14 days, and the sign-in outlasts it', async () => {
    const maja = await addCoach();
    const temporary = await makeTemporaryPassword();
    await server.db.transaction((tx) => setTemporaryPassword(tx, maja.id, temporary.hash));
    const age = (time: string) =>
      server.db.run(sql`
        update users set temporary_password_until = temporary_password_until - ${time}::interval
        where id = ${maja.id}`);

    await age('13 days 22 hours');
    const { token, user } = await logIn(maja.email, temporary.password);
    await age('4 hours');

    expect(user.passwordIsTemporary).toBe(true);
    expect(await logIn(maja.email, temporary.password)).toMatchObject({
      status: 401,
      code: 'temporary_password_expired',
    });
    expect(await server.client(token).get('/me')).toMatchObject({ id: maja.id });
  });

  test.each([
    ['no email', '', password],
    ['no password', 'maja@example.com', ''],
    ['a NUL', 'maja@example.com', 'pass\0word'],
    ['a huge password', 'maja@example.com', 'x'.repeat(100_000)],
  ])('refuses %s as invalid', async (_, email, typed) => {
    expect(await logIn(email, typed)).toMatchObject({ status: 400, code: 'invalid_input' });
  });
});

describe('the lock', () => {
  test('comes with the fifth failure, stops the right password and ends no sign-in', async () => {
    const maja = await addCoach();

    expect(statuses(await inTurn(5, () => guess(maja.email)))).toEqual([401, 401, 401, 401, 423]);

    expect(await logIn(maja.email)).toMatchObject({ status: 423, code: 'locked', minutes: 15 });
    expect(await maja.get('/me')).toMatchObject({ id: maja.id });
  });

  test('lasts 15 minutes however often it is tried, and then gives five new tries', async () => {
    const { email } = await addCoach();
    await inTurn(5, () => guess(email));

    await letTimePass(email, '13 minutes');
    expect((await inTurn(6, () => guess(email))).at(-1)).toMatchObject({ status: 423, minutes: 2 });
    await letTimePass(email, '2 minutes');

    expect(statuses(await inTurn(4, () => guess(email)))).toEqual([401, 401, 401, 401]);
    expect(await logIn(email)).toMatchObject({ status: 200 });
  });

  test('counts afresh after a completed sign-in, but not after a short wait', async () => {
    const { email } = await addCoach();
    await inTurn(4, () => guess(email));
    await logIn(email);
    expect(statuses(await inTurn(4, () => guess(email)))).toEqual([401, 401, 401, 401]);

    await letTimePass(email, '30 minutes');
    await dropExpiredCodes(server);

    expect(await guess(email)).toMatchObject({ status: 423 });
  });

  test('checks five of twenty simultaneous wrong passwords', async () => {
    const { email } = await addCoach();
    let answered: number[] = [];

    const checked = await hashesDuring(async () => {
      answered = statuses(await atOnce(20, () => guess(email)));
    });

    expect(checked).toBe(5);
    expect(answered.filter((status) => status === 423).length).toBeGreaterThanOrEqual(16);
  });

  test('lets simultaneous right passwords all in, even on the last try', async () => {
    const { email } = await addCoach();
    await inTurn(4, () => guess(email));

    expect(statuses(await atOnce(20, () => logIn(email)))).toEqual(Array(20).fill(200));
  });

  test('forgets failures after an hour, and not sooner', async () => {
    const { email } = await addCoach();
    await inTurn(4, () => guess(email));
    await letTimePass(email, '61 minutes');
    expect(statuses(await inTurn(4, () => guess(email)))).toEqual(Array(4).fill(401));

    await letTimePass(email, '59 minutes');
    expect(await guess(email)).toMatchObject({ status: 423 });
  });

  test('frees the tries that a stopped server was checking', async () => {
    const { email } = await addCoach();
    await server.db.run(
      sql`insert into sign_in_tries (email_hash, checking) values (${digest(email)}, 5)`,
    );
    await letTimePass(email, '1 minute');

    expect(await logIn(email)).toMatchObject({ status: 200 });
  });

  test('keeps no email or address in clear, and nothing after 30 idle days', async () => {
    const email = unknownEmail();
    await guess(email);
    const kept = async () =>
      JSON.stringify([
        await server.db.all(sql`select * from sign_in_tries`),
        await server.db.all(sql`select * from rate_limits`),
      ]);
    expect(await kept()).toContain(digest(email));
    expect(await kept()).not.toMatch(/@|127\.0\.0\.1/);

    await letTimePass(email, '31 days');
    await dropExpiredCodes(server);

    expect(await kept()).not.toContain(digest(email));
  });
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const phone = await addCoach();
  const laptop = server.client((await logIn(phone.email)).token);
  const socket = await laptop.socket();

  await laptop.post('/auth/logout');

  expect(await socket.closed).toBe(4401);
  expect(await laptop.refusal('GET', '/me')).toMatchObject({ status: 401, code: 'signed_out' });
  expect(await phone.get('/me')).toMatchObject({ id: phone.id });
});

test('a server without mail says so, and refuses to mail codes', async () => {
  const { email } = await addCoach();
  const about = await server.client().get('/about');

  expect(about).toEqual({
    product: 'inhopp',
    mail: false,
    webPushKey: expect.stringMatching(/^[\w-]{87}$/),
  });
  expect(await forgot(email)).toMatchObject({ status: 409, code: 'mail_not_set_up' });
  expect(await mailCode('any')).toMatchObject({ status: 409, code: 'mail_not_set_up' });
});

test('one address gets 3,000 public calls a minute, and stays signed in past that', async () => {
  const maja = await addCoach();
  await logIn(maja.email);
  const setCount = (points: number, expire: number) =>
    server.db.run(sql`
      update rate_limits set points = ${points}, expire = ${expire} where key like 'address:%'`);

  await setCount(2_999, Date.now() + 600_000);
  expect(statuses(await inTurn(2, () => logIn(maja.email)))).toEqual([200, 429]);
  expect(await maja.get('/me')).toMatchObject({ id: maja.id });

  await setCount(3_001, 1);
  expect(await logIn(maja.email)).toMatchObject({ status: 200 });
});
