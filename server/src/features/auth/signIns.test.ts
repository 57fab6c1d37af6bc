import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain, password } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { authenticate, explainFailure } from '../../platform/callers';
import { sql } from '../../platform/database/sql';
import { confirmPassword } from './passwords';

const server = useServer();

test.each(['', 'Bearer', 'Bearer unknown', 'Basic TOKEN', 'TOKEN'])(
  'the header "%s" signs nobody in',
  async (header) => {
    const { admin } = await makeChain(server);
    const authorization = header.replace('TOKEN', admin.token);
    expect(await admin.send('GET', '/me', undefined, { authorization })).toMatchObject({
      status: 401,
    });
  },
);

test('a sign-in lasts while it is used, and ends after 90 days of rest', async () => {
  const { admin } = await makeChain(server);
  const statuses = [];
  for (const days of [89, 89, 91]) {
    await server.db.run(sql`
      update sign_ins set used_at = used_at - make_interval(days => ${days})
      where user_id = ${admin.id}`);
    statuses.push((await admin.send('GET', '/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('a call under way fails as "signed out" only once its account is gone', async () => {
  const { admin } = await makeChain(server);
  const caller = await authenticate(server.db, `Bearer ${admin.token}`);
  const brokenKey = await server.db
    .run(sql`insert into recovery_codes values (${randomUUID()}, '')`)
    .catch((error) => error);
  expect(await explainFailure(server.db, caller.signInId, brokenKey)).toBe(brokenKey);

  await admin.delete('/me', { password, confirmation: 'DELETE' });

  const signedOut = { body: { code: 'signed_out' } };
  expect(await explainFailure(server.db, caller.signInId, brokenKey)).toMatchObject(signedOut);
  await expect(confirmPassword(server.db, caller, password)).rejects.toMatchObject(signedOut);
});
