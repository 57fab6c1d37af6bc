import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain, password, timezone } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { createSetupLink } from '../auth/setupCodes';

const server = useServer();

const newCode = async () => (await createSetupLink(server.db, server.url)).split('#code=')[1];

const setUp = (code: string, fields: object = {}) =>
  server.client().send('POST', '/setup', {
    code,
    chainName: 'Puls',
    gymName: 'Södermalm',
    timezone,
    name: 'Maja Lind',
    email: `${randomUUID()}@example.com`,
    password,
    language: 'sv',
    ...fields,
  });

test('the links of an empty server make one chain between them, even when used at once', async () => {
  const codes = [await newCode(), await newCode(), await newCode()];

  const replies = await Promise.all([...codes, ...codes].map((code) => setUp(code)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403, 403, 403]);
  expect(await server.db.run(sql`select from chains`)).toBe(1);
});

test('set-up creates the chain, its gym, its concepts and a signed-in admin', async () => {
  const { body } = await setUp(await newCode(), {
    email: ' Maja@Example.com ',
    concepts: ['Spinning', 'Löpning', 'LÖPNING'],
  });

  const directory = await server.client(body.token).get('/directory');
  expect(directory.chain.name).toBe('Puls');
  expect(directory.gyms).toMatchObject([{ name: 'Södermalm', timezone }]);
  expect(directory.concepts.map(({ name }) => name).sort()).toEqual(['Löpning', 'Spinning']);
  expect(body.user).toMatchObject({
    email: 'maja@example.com',
    role: 'admin',
    language: 'sv',
    gymIds: [directory.gyms[0].id],
    passwordIsTemporary: false,
  });
  const again = await server.client().post('/auth/login', { email: 'maja@example.com', password });
  expect(again.user.id).toBe(body.user.id);
});

test('checking a code does not use it up, and a refused set-up does not either', async () => {
  const { body: first } = await setUp(await newCode());
  const code = await newCode();

  await server.client().post('/setup/check', { code });
  expect((await setUp(code, { password: 'password' })).status).toBe(400);
  expect((await setUp(code, { timezone: 'Sweden' })).status).toBe(400);
  expect((await setUp(code, { email: first.user.email })).body.code).toBe('email_taken');

  expect((await setUp(code)).status).toBe(200);
});

test('a used, expired or unknown code is refused', async () => {
  const used = await newCode();
  await setUp(used);
  const expired = await newCode();
  await server.db.run(sql`update setup_codes set expires_at = now() - interval '1 second'`);

  for (const code of [used, expired, 'made-up-code']) {
    const refusal = { status: 403, code: 'setup_code_invalid' };
    expect(await server.client().refusal('POST', '/setup/check', { code })).toMatchObject(refusal);
    expect((await setUp(code)).body.code).toBe(refusal.code);
  }
});

test("the first steps count only the caller's own gyms", async () => {
  const { admin, otherGym, addMember, addSession } = await makeChain(server);
  expect(await admin.get('/admin/first-steps')).toEqual({ hasCoaches: false, hasSessions: false });

  const neighbour = await addMember('Omar Haddad', { role: 'admin', gymIds: [otherGym.id] });
  await addSession();

  expect(await admin.get('/admin/first-steps')).toEqual({ hasCoaches: true, hasSessions: true });
  expect((await neighbour.get('/admin/first-steps')).hasSessions).toBe(false);
});
