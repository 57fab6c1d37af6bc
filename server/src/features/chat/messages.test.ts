import { randomUUID } from 'node:crypto';
import { limits } from '@inhopp/contract/limits';
import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { channelOf, say, showCards, swapCard } from '../../../test/chat';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { eraseMessagesOf, exportMessages } from './erase';

const server = useServer();

async function gymChat() {
  const chain = await makeChain(server);
  const [maja, omar] = [await chain.addMember('Maja'), await chain.addMember('Omar')];
  const channelId = chain.gym.id;
  const history = (query = '') => omar.get(`/channels/${channelId}/messages${query}`);
  return { chain, maja, omar, channelId, history, socket: await maja.socket() };
}

test('a message reaches members who never joined, as written, and needs no id', async () => {
  const { maja, omar, channelId, socket } = await gymChat();
  const reader = await omar.socket();
  const text = `<b>Åsa's</b> 🏋️\n"; drop table messages; --`;
  socket.send({ type: 'message', channelId, text });

  expect(await reader.waitFor('message')).toMatchObject({
    channelId,
    senderId: maja.id,
    text,
    seq: 1,
    position: 1,
  });
});

test('a retry is acknowledged and never posts twice, even from two sockets at once', async () => {
  const { maja, omar, channelId, history, socket } = await gymChat();
  const message = { id: randomUUID(), text: 'Once' };
  const second = await maja.socket();

  await Promise.all([say(socket, channelId, message), say(second, channelId, message)]);
  expect(await say(socket, channelId, message)).toMatchObject({ type: 'message', seq: 1 });
  expect(await say(await omar.socket(), channelId, message)).toMatchObject({ type: 'error' });

  await say(socket, channelId, 'Next');
  expect(await history()).toMatchObject([{ position: 1 }, { position: 2, text: 'Next' }]);
});

test('an empty or overlong message is refused, and one at the limit is kept whole', async () => {
  const { channelId, history, socket } = await gymChat();
  const longest = 'å'.repeat(limits.messageText);

  expect(await say(socket, channelId, ' \n ')).toMatchObject({ code: 'invalid_input' });
  expect(await say(socket, channelId, `${longest}å`)).toMatchObject({
    issues: [{ path: 'text', maximum: limits.messageText }],
  });
  await say(socket, channelId, longest);
  expect(await history()).toMatchObject([{ text: longest }]);
});

test('a burst is posted in order and read back page by page, and a flood is refused', async () => {
  const { omar, channelId, history, socket } = await gymChat();
  const texts = Array.from({ length: 230 }, (_, index) => `Message ${index}`);
  await Promise.all(texts.map((text) => say(socket, channelId, text)));

  const all = await history();
  expect(all).toHaveLength(limits.messagePage);
  while (all[0].position > 1) all.unshift(...(await history(`?before=${all[0].position}`)));
  expect(all.map(({ text }) => text)).toEqual(texts);

  await server.db.run(sql`
    update rate_limits set points = ${limits.messagesPerMinute}, expire = ${Date.now() + 60_000}
    where key like 'messages:%'`);
  expect(await say(socket, channelId, 'More')).toMatchObject({ code: 'too_many_requests' });
  expect(await say(await omar.socket(), channelId, 'Calm down')).toMatchObject({ type: 'message' });
});

test.each(['after=x', 'after=-1', 'before=1.5', 'after=1e30', 'after=1&before=2'])(
  'the range %s is refused',
  async (query) => {
    const { maja, channelId } = await gymChat();
    const refusal = await maja.refusal('GET', `/channels/${channelId}/messages?${query}`);
    expect(refusal).toMatchObject({ status: 400 });
  },
);

test('I can delete my own message, an admin anyone’s, and each keeps its place', async () => {
  const { chain, maja, omar, channelId, history, socket } = await gymChat();
  const first = await say(socket, channelId, 'First');
  const second = await say(socket, channelId, 'Second');

  expect(await omar.refusal('DELETE', `/messages/${first.id}`)).toMatchObject({ status: 403 });
  await chain.admin.delete(`/messages/${second.id}`);
  await maja.delete(`/messages/${first.id}`);
  await maja.delete(`/messages/${first.id}`);

  await socket.waitFor('message', ({ id, erased }) => id === first.id && erased);
  expect(await history('?after=2')).toMatchObject([
    { id: second.id, position: 2, seq: 3, text: '', erased: true },
    { id: first.id, position: 1, seq: 4, text: '', erased: true },
  ]);
  expect(await channelOf(omar, channelId)).toMatchObject({ unread: 0 });
  const lateRetry = await say(socket, channelId, { id: first.id, text: 'First' });
  expect(lateRetry).toMatchObject({ erased: true, text: '' });
});

test("erasing a user's messages leaves other people's, and their own cards", async () => {
  const { chain, maja, omar, socket } = await gymChat();
  const channelId = chain.spinning.id;
  const reader = await omar.socket();
  await say(reader, channelId, 'Omar’s');
  await say(socket, channelId, 'One');
  await say(socket, chain.gym.id, 'Two');
  await showCards(server, chain, swapCard(chain, maja.id));
  expect(await exportMessages(server.db, maja.id)).toMatchObject([
    { text: 'One' },
    { text: 'Two' },
  ]);

  await server.db.transaction((tx) => eraseMessagesOf(tx, chain.id, maja.id));

  await reader.waitFor('channel_stale', (event) => event.channelId === channelId);
  expect(await omar.get(`/channels/${channelId}/messages`)).toMatchObject([
    { text: 'Omar’s', seq: 1 },
    { text: '', erased: true, seq: 4 },
    { swap: { requesterId: maja.id }, seq: 3 },
  ]);
  expect(await channelOf(omar, chain.gym.id)).toMatchObject({ unread: 0 });
  expect(await exportMessages(server.db, maja.id)).toEqual([]);
});
