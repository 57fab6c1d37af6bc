import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { useServer } from '../../../test/server';

const server = useServer();

test('a coach sees the names in their own chain, and no emails', async () => {
  const [chain] = [await makeChain(server), await makeChain(server)];
  const maja = await chain.addMember('Maja Lind');

  const directory = await maja.get('/directory');

  expect(directory.gyms).toHaveLength(2);
  expect(directory.concepts).toContainEqual({ ...chain.spinning, color: 'blue', icon: 'riding' });
  expect(directory.people).toHaveLength(2);
  expect(directory.people).toContainEqual({ id: chain.admin.id, name: 'Astrid Admin' });
});
