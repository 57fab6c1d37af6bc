import { expect, inject, test } from 'vitest';
import { runInhopp } from '../../../dev/serverProcess';
import { publicCalls } from '../../test/auth';
import { makeChain } from '../../test/chain';
import { useServer } from '../../test/server';
import { sql } from '../platform/database/sql';

const server = useServer();

test('gives a chain that has lost its last admin one again, and no other chain', async () => {
  const { admin } = await makeChain(server);
  const makeAdmin = () => runInhopp(['make-admin', admin.email], server.env, inject('inhopp'));
  await server.db.run(
    sql`update users set admin_gym_ids = '{}', active = false where id = ${admin.id}`,
  );

  expect((await makeAdmin()).stdout).toContain('Södermalm');

  const { user } = await publicCalls(server).logIn(admin.email);
  expect(new Set(user.adminGymIds)).toEqual(new Set(admin.gymIds));
  expect(await makeAdmin()).toMatchObject({
    ok: false,
    stderr: 'Every gym in that chain has an admin. Ask them.\n',
  });
});
