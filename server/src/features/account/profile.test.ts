import { describe, expect, test } from 'vitest';
import { inTurn, publicCalls, statuses } from '../../../test/auth';
import { makeChain, password } from '../../../test/chain';
import type { Client } from '../../../test/client';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();
const { logIn } = publicCalls(server);
const addCoach = async () => (await makeChain(server)).addMember('Maja Lind');

describe('name and language', () => {
  test('change one at a time, and reach colleagues and my other devices', async () => {
    const chain = await makeChain(server);
    const maja = await chain.addMember('Maja Lind');
    const [own, colleague] = [await maja.socket(), await chain.admin.socket()];

    await maja.patch('/me', { name: ' Maja\r\nÅberg ' });
    const user = await maja.patch('/me', { language: 'sv' });

    expect(user).toMatchObject({ name: 'Maja Åberg', language: 'sv' });
    expect(await maja.get('/me')).toEqual(user);
    await own.waitFor('me_changed', (event) => event.user.language === 'sv');
    const { person } = await colleague.waitFor('person_changed');
    expect(person).toEqual({ id: maja.id, name: 'Maja Åberg' });
  });

  test('are all that I can change about myself', async () => {
    const maja = await addCoach();
    const before = await maja.get('/me');

    expect(await maja.patch('/me', { role: 'admin', email: 'a@b.se', gymIds: [] })).toEqual(before);
  });

  test.each([{ name: '  ' }, { name: 'x'.repeat(81) }, { name: null }, { language: 'de' }])(
    'refuse %o',
    async (body) => {
      expect(await (await addCoach()).refusal('PATCH', '/me', body)).toMatchObject({ status: 400 });
    },
  );
});

describe('a password change', () => {
  const change = (client: Client, newPassword: string, currentPassword = password) =>
    client.refusal('POST', '/me/password', { currentPassword, newPassword });
  const chosen = 'burpees by the lake';

  test('is stored with Argon2id, and ends every other sign-in and its socket', async () => {
    const phone = await addCoach();
    const laptop = server.client((await logIn(phone.email)).token);
    const socket = await laptop.socket();

    expect(await change(phone, chosen)).toEqual({ status: 204 });

    expect(await socket.closed).toBe(4401);
    expect(await laptop.refusal('GET', '/me')).toMatchObject({ status: 401 });
    expect(await phone.get('/me')).toMatchObject({ id: phone.id });
    expect(await logIn(phone.email)).toMatchObject({ status: 401 });
    expect(await logIn(phone.email, chosen)).toMatchObject({ status: 200 });
    expect(
      await server.db.column(sql`select password_hash from users where id = ${phone.id}`),
    ).toEqual([expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/)]);
  });

  test('makes a temporary password my own, unless it is the same one', async () => {
    const maja = await addCoach();
    await server.db.run(
      sql`update users set temporary_password_until = now() where id = ${maja.id}`,
    );

    expect(await change(maja, password)).toMatchObject({ code: 'password_unchanged' });
    expect(await maja.get('/me')).toMatchObject({ passwordIsTemporary: true });
    await change(maja, chosen);
    expect(await maja.get('/me')).toMatchObject({ passwordIsTemporary: false });
  });

  test('answers a wrong current password with 403, ten times a sign-in', async () => {
    const phone = await addCoach();

    const replies = await inTurn(11, () => change(phone, chosen, 'not-the-password'));

    expect(statuses(replies)).toEqual([...Array(10).fill(403), 429]);
    expect(await phone.refusal('POST', '/me/2fa', { password })).toMatchObject({ status: 429 });
    const laptop = server.client((await logIn(phone.email)).token);
    expect(await change(laptop, chosen)).toEqual({ status: 204 });
  });

  test.each([
    [7, 400],
    [8, 204],
    [128, 204],
    [129, 400],
  ])('to %i plain letters gives %i', async (length, status) => {
    expect(await change(await addCoach(), 'kvist'.padEnd(length, 'z'))).toMatchObject({ status });
  });

  test.each(['Password123', 'abcdefgh', 'aaaaaaaa', 'Lösenord1', 'Sommar2027!'])(
    'refuses %s as common',
    async (common) => {
      expect(await change(await addCoach(), common)).toMatchObject({
        status: 400,
        code: 'password_too_common',
      });
    },
  );

  test('lets å be typed in either encoding', async () => {
    const maja = await addCoach();

    await change(maja, 'blåbärssoppa'.normalize('NFD'));

    expect(await logIn(maja.email, 'blåbärssoppa'.normalize('NFC'))).toMatchObject({ status: 200 });
  });
});
