import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { channelOf, say, showCards, swapCard } from '../../../test/chat';
import { useServer } from '../../../test/server';

const server = useServer();

test("a card shows its plan to the session's gym alone, wherever it is read", async () => {
  const chain = await makeChain(server);
  const insider = await chain.addMember('Omar');
  const outsider = await chain.addMember('Sara', { gymIds: [chain.otherGym.id] });
  const card = swapCard(chain, chain.admin.id);
  const readers = [
    { member: insider, socket: await insider.socket(), swap: card },
    { member: outsider, socket: await outsider.socket(), swap: { ...card, plan: null } },
  ];

  await showCards(server, chain, card);

  for (const { member, socket, swap } of readers) {
    await socket.waitFor('message');
    for (const query of ['', '?after=0']) {
      const messages = await member.get(`/channels/${chain.spinning.id}/messages${query}`);
      expect(messages).toMatchObject([{ swap }]);
    }
    expect(await channelOf(member, chain.spinning.id)).toMatchObject({ lastMessage: { swap } });
    expect(socket.received('message')).toMatchObject([{ id: card.messageId, swap }]);
  }
});

test('a changed card keeps its place, gets a new change number and is not unread again', async () => {
  const chain = await makeChain(server);
  const [maja, omar] = [await chain.addMember('Maja'), await chain.addMember('Omar')];
  const channelId = chain.spinning.id;
  const socket = await omar.socket();
  const [first, second] = [swapCard(chain, maja.id), swapCard(chain, maja.id)];
  await showCards(server, chain, first, second);
  socket.send({ type: 'read', channelId });
  await say(socket, channelId, 'I can do the first');

  await showCards(server, chain, { ...first, status: 'taken', takenBy: omar.id }, second);

  const taken = { id: first.messageId, position: 1, seq: 4, swap: { takenBy: omar.id } };
  expect(await socket.waitFor('swap_card_updated')).toMatchObject(taken);
  expect(await omar.get(`/channels/${channelId}/messages?after=3`)).toMatchObject([taken]);
  expect(await channelOf(omar, channelId)).toMatchObject({ unread: 0 });
  expect(await channelOf(maja, channelId)).toMatchObject({ unread: 1 });
});

test('a swap whose concept changed has a card in both channels, and both follow it', async () => {
  const chain = await makeChain(server);
  const card = swapCard(chain, chain.admin.id);
  const session = { ...card.session, conceptId: chain.yoga.id };
  const moved = { ...card, messageId: randomUUID(), session };

  await showCards(server, chain, card);
  await showCards(server, chain, moved);
  await showCards(server, chain, { ...moved, status: 'withdrawn' });

  for (const { id } of [chain.spinning, chain.yoga]) {
    const messages = await chain.admin.get(`/channels/${id}/messages`);
    expect(messages).toMatchObject([{ swap: { status: 'withdrawn', session } }]);
  }
});

test('a card can be deleted only once it has ended, and then stays deleted', async () => {
  const chain = await makeChain(server);
  const card = swapCard(chain, chain.admin.id);
  const path = `/messages/${card.messageId}`;
  await showCards(server, chain, card);
  expect(await chain.admin.refusal('DELETE', path)).toMatchObject({ code: 'card_still_open' });

  await showCards(server, chain, { ...card, status: 'withdrawn' });
  await chain.admin.delete(path);
  await showCards(server, chain, { ...card, status: 'withdrawn', plan: null });

  const messages = await chain.admin.get(`/channels/${chain.spinning.id}/messages`);
  expect(messages).toMatchObject([{ erased: true, swap: null }]);
});
