import { expect, test } from 'vitest';
import { inDays, makeChain, type TestChain } from '../../../test/chain';
import { say } from '../../../test/chat';
import { addPlan } from '../../../test/plans';
import { useServer } from '../../../test/server';

const server = useServer();
type Uses = Record<string, (chain: TestChain) => Promise<unknown>>;

test('an admin renames the chain, and everyone hears of it', async () => {
  const { id, admin, addMember } = await makeChain(server);
  const hugo = await addMember('Hugo Ek');
  const socket = await hugo.socket();

  await admin.patch('/admin/chain', { name: ' Puls  Nord ' });

  expect((await socket.waitFor('chain_changed')).chain).toEqual({ id, name: 'Puls Nord' });
  expect((await hugo.get('/directory')).chain.name).toBe('Puls Nord');
});

test("an unused gym is deleted with its channel, unless it is the admin's last", async () => {
  const { admin, gym, otherGym } = await makeChain(server);
  const socket = await admin.socket();
  await admin.delete(`/messages/${(await say(socket, otherGym.id, 'Test')).id}`);
  socket.send({ type: 'read', channelId: otherGym.id });
  await socket.waitFor('unread');

  await admin.delete(`/admin/gyms/${otherGym.id}`);

  expect((await socket.waitFor('gym_removed')).id).toBe(otherGym.id);
  for (const path of ['/directory', '/channels', '/me']) {
    expect(JSON.stringify(await admin.get(path))).not.toContain(otherGym.id);
  }
  expect((await admin.refusal('DELETE', `/admin/gyms/${gym.id}`)).code).toBe('only_gym');
});

const gymUses: Uses = {
  'a member': ({ addMember }) => addMember('Hugo Ek'),
  'a past session': ({ addSession }) => addSession({ date: inDays(-7) }),
  'an event': ({ admin, sessionInput }) => admin.post('/events', sessionInput({ title: 'Fest' })),
  'a message': async ({ admin, gym }) => say(await admin.socket(), gym.id, 'Hej'),
};

test.each(Object.keys(gymUses))('a gym with %s stays', async (use) => {
  const chain = await makeChain(server);
  const { admin, gym, otherGym } = chain;
  await gymUses[use](chain);

  expect((await admin.get('/admin/chain/usage')).unusedGymIds).toEqual([otherGym.id]);
  expect((await admin.refusal('DELETE', `/admin/gyms/${gym.id}`)).code).toBe('gym_in_use');
});

test('an unused concept is deleted, and its coaches lose it', async () => {
  const { admin, spinning, addMember } = await makeChain(server);
  const hugo = await addMember('Hugo Ek');
  const socket = await hugo.socket();

  await admin.delete(`/admin/concepts/${spinning.id}`);

  expect((await socket.waitFor('concept_removed')).id).toBe(spinning.id);
  for (const path of ['/directory', '/channels', '/me']) {
    expect(JSON.stringify(await hugo.get(path))).not.toContain(spinning.id);
  }
});

const conceptUses: Uses = {
  'a past session': ({ addSession }) => addSession({ date: inDays(-7) }),
  'a plan': ({ admin, spinning }) => addPlan(admin, { conceptId: spinning.id }),
  'a message': async ({ admin, spinning }) => say(await admin.socket(), spinning.id, 'Hej'),
};

test.each(Object.keys(conceptUses))('a concept with %s stays', async (use) => {
  const chain = await makeChain(server);
  const { admin, spinning, yoga } = chain;
  await conceptUses[use](chain);

  expect((await admin.get('/admin/chain/usage')).unusedConceptIds).toEqual([yoga.id]);
  expect((await admin.refusal('DELETE', `/admin/concepts/${spinning.id}`)).code).toBe(
    'concept_in_use',
  );
});

test('a retired concept gets no new sessions, and those that it has carry on', async () => {
  const { admin, spinning, yoga, addMember, addSession, sessionInput } = await makeChain(server);
  const hugo = await addMember('Hugo Ek');
  const [session, other] = [await addSession(), await addSession({ conceptId: yoga.id })];
  const refusal = { status: 409, code: 'concept_retired', name: 'Spinning' };

  await admin.patch(`/admin/concepts/${spinning.id}`, { retired: true });

  expect(await admin.refusal('POST', '/sessions', sessionInput())).toMatchObject(refusal);
  expect(
    await admin.refusal('PATCH', `/sessions/${other.id}`, { conceptId: spinning.id }),
  ).toMatchObject(refusal);
  await admin.patch(`/sessions/${session.id}`, { room: 'Studio 2', conceptId: spinning.id });
  expect((await hugo.post(`/sessions/${session.id}/take`)).coachId).toBe(hugo.id);
  expect((await addPlan(hugo, { conceptId: spinning.id })).conceptId).toBe(spinning.id);

  await admin.patch(`/admin/concepts/${spinning.id}`, { retired: false });
  expect((await addSession()).conceptId).toBe(spinning.id);
});
