import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { publicCalls } from '../../../test/auth';
import { makeChain } from '../../../test/chain';
import { useServer } from '../../../test/server';

const server = useServer();
const { logIn } = publicCalls(server);

async function invite() {
  const { admin, gym } = await makeChain(server);
  const email = `${randomUUID()}@example.com`;
  const body = { name: 'Maja Lind', email, language: 'sv', gymIds: [gym.id], conceptIds: [] };
  return { email, password: (await admin.post('/admin/coaches', body)).temporaryPassword };
}

test('a temporary password works as it is pasted, and a chosen one only as it was chosen', async () => {
  const { email, password } = await invite();
  const { token } = await logIn(email, `\u00a0${password} \u200b\n`);
  const newPassword = 'ends with a space ';
  await server.client(token).post('/me/password', { currentPassword: `${password} `, newPassword });

  expect(await logIn(email, newPassword.trim())).toMatchObject({ status: 401 });
  expect(await logIn(email, newPassword)).toMatchObject({ status: 200 });
});

test('the language chosen on Sign-in is kept at a first sign-in, and only then', async () => {
  const credentials = await invite();
  const languageAfter = async (language: string) =>
    (await server.client().post('/auth/login', { ...credentials, language })).user.language;

  expect(await languageAfter('en')).toBe('en');
  expect(await languageAfter('sv')).toBe('en');
});
