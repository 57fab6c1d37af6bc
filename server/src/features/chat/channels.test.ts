import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { changeMember, channelOf, say } from '../../../test/chat';
import { useServer } from '../../../test/server';
import { markRead } from './channels';

const server = useServer();
const names = async (member) => (await member.get('/channels')).map((channel) => channel.name);

test("a gym's channel holds its members, and a concept's its coaches and the admins", async () => {
  const { admin, addMember, gym, otherGym, spinning, yoga } = await makeChain(server);
  const maja = await addMember('Maja');
  const omar = await addMember('Omar', { gymIds: [otherGym.id] });
  const sara = await addMember('Sara', { conceptIds: [yoga.id] });
  await changeMember(server, (await addMember('Deactivated')).id, { active: false });

  expect(await names(admin)).toHaveLength(4);
  expect(await names(maja)).toEqual(['Södermalm', 'Spinning']);
  const members = async ({ id }) => new Set(await maja.get(`/channels/${id}/members`));
  expect(await members(gym)).toEqual(new Set([admin.id, maja.id, sara.id]));
  expect(await members(spinning)).toEqual(new Set([admin.id, maja.id, omar.id]));
});

test('to a colleague outside a channel, and to another chain, it does not exist', async () => {
  const { admin, addMember, yoga } = await makeChain(server);
  const { id } = await say(await admin.socket(), yoga.id, 'Mats are in the cupboard');

  for (const outsider of [await addMember('Maja'), (await makeChain(server)).admin]) {
    for (const [method, path] of [
      ['GET', `/channels/${yoga.id}/messages`],
      ['GET', `/channels/${yoga.id}/members`],
      ['DELETE', `/messages/${id}`],
    ]) {
      expect(await outsider.refusal(method, path)).toMatchObject({ status: 404 });
    }
    const socket = await outsider.socket();
    socket.send({ type: 'join', channelId: yoga.id });
    socket.send({ type: 'read', channelId: yoga.id });
    await say(socket, yoga.id, 'Hello?');
    expect(socket.received('error').map(({ code }) => code)).toEqual(Array(3).fill('not_found'));
  }
  expect(await admin.get(`/channels/${yoga.id}/messages`)).toHaveLength(1);
});

test('someone who loses a gym or a concept stops receiving it on an open socket', async () => {
  const { admin, addMember, gym, otherGym, spinning } = await makeChain(server);
  const maja = await addMember('Maja');
  const [writer, reader] = [await admin.socket(), await maja.socket()];
  await say(writer, gym.id, 'Before');

  await changeMember(server, maja.id, { gymIds: [otherGym.id], conceptIds: [] });
  await say(writer, gym.id, 'Old gym');
  await say(writer, spinning.id, 'Old concept');
  await say(writer, otherGym.id, 'New gym');

  await reader.waitFor('message', ({ text }) => text === 'New gym');
  expect(reader.received('message').map(({ text }) => text)).toEqual(['Before', 'New gym']);
  expect(await say(reader, gym.id, 'Still here?')).toMatchObject({ code: 'not_found' });
});

test('reading on one device lowers the count on the others, and never goes backwards', async () => {
  const { admin, addMember, gym } = await makeChain(server);
  const maja = await addMember('Maja');
  const [writer, phone, laptop] = [await admin.socket(), await maja.socket(), await maja.socket()];
  for (const text of ['One', 'Two', 'Three']) await say(writer, gym.id, text);
  expect(await channelOf(maja, gym.id)).toMatchObject({
    unread: 3,
    lastMessage: { text: 'Three' },
  });
  expect(await channelOf(admin, gym.id)).toMatchObject({ unread: 0 });

  phone.send({ type: 'join', channelId: gym.id });
  expect(await phone.waitFor('unread')).toMatchObject({ channelId: gym.id, unread: 3 });
  for (const position of [2, 1, undefined])
    phone.send({ type: 'read', channelId: gym.id, position });

  await laptop.waitFor('unread', ({ unread }) => unread === 0);
  expect(laptop.received('unread').map(({ unread }) => unread)).toEqual([1, 1, 0]);
});

test('a newcomer can read the history, but none of it is unread', async () => {
  const { admin, addMember, gym, spinning, yoga } = await makeChain(server);
  const maja = await addMember('Maja');
  const writer = await admin.socket();
  for (const { id } of [gym, yoga]) await say(writer, id, 'Long ago');

  const omar = await addMember('Omar');
  await changeMember(server, maja.id, { conceptIds: [spinning.id, yoga.id] });

  expect(await channelOf(omar, gym.id)).toMatchObject({ unread: 0 });
  expect(await omar.get(`/channels/${gym.id}/messages`)).toHaveLength(1);
  expect(await channelOf(maja, yoga.id)).toMatchObject({ unread: 0 });
  expect(await channelOf(maja, gym.id)).toMatchObject({ unread: 1 });
  await say(writer, yoga.id, 'Welcome');
  expect(await channelOf(maja, yoga.id)).toMatchObject({ unread: 1 });
});

test('the unread count is exact after any mix of writing, reading and erasing', async () => {
  const step = fc.tuple(fc.constantFrom('theirs', 'theirs', 'mine', 'read', 'erase'), fc.nat(20));
  const holds = fc.asyncProperty(fc.array(step, { minLength: 20 }), async (steps) => {
    const { admin, addMember, gym } = await makeChain(server);
    const maja = await addMember('Maja');
    const sockets = { theirs: await admin.socket(), mine: await maja.socket() };
    const posted: { id: string; unread: boolean }[] = [];

    for (const [action, n] of steps) {
      if (action === 'read') {
        await server.db.transaction((tx) => markRead(tx, maja.id, gym.id, n));
        posted.slice(0, n).forEach((message) => (message.unread = false));
      } else if (action !== 'erase') {
        const { id } = await say(sockets[action], gym.id, 'Hello');
        posted.push({ id, unread: action === 'theirs' });
      } else if (posted.length > 0) {
        const message = posted[n % posted.length];
        await admin.delete(`/messages/${message.id}`);
        message.unread = false;
      }
      const { unread } = await channelOf(maja, gym.id);
      expect(unread).toBe(posted.filter((message) => message.unread).length);
    }
  });
  await fc.assert(holds, { seed: 6, numRuns: 6 });
});
