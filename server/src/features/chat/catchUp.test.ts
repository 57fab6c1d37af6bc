import { expect, test } from 'vitest';
import { makeChain, type TestMember } from '../../../test/chain';
import { say, showCards, swapCard } from '../../../test/chat';
import { useServer } from '../../../test/server';

const server = useServer();
const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

/** Connects, catches up and drops, over and over, and once more when the writing has ended. */
async function readUnsteadily(member: TestMember, channelId: string, isWriting: () => boolean) {
  const held = new Map<string, any>();
  let cursor = 0;
  function keep(change) {
    const message = { ...change, type: undefined };
    if (message.seq > (held.get(message.id)?.seq ?? 0)) held.set(message.id, message);
    cursor = Math.max(cursor, message.seq);
  }

  for (let again = true; again;) {
    again = isWriting();
    const socket = await member.socket();
    let page;
    do {
      page = await member.get(`/channels/${channelId}/messages?after=${cursor}`);
      page.forEach(keep);
    } while (page.length > 0 && !again);
    socket.ws.terminate();

    const live = socket.events.filter((event) => event.channelId === channelId && event.position);
    expect(live.map(({ seq }) => seq)).toEqual(times(live.length, (index) => live[0].seq + index));
    live.forEach(keep);
  }
  return [...held.values()].sort((a, b) => a.position - b.position);
}

test('with 20 senders at once, readers who keep dropping all end with the same chat', async () => {
  const chain = await makeChain(server);
  const channelId = chain.spinning.id;
  const senders = await Promise.all(times(20, (index) => chain.addMember(`Coach ${index}`)));
  const rounds = 5;

  let writing = true;
  const reading = senders.slice(0, 3).map((one) => readUnsteadily(one, channelId, () => writing));
  await Promise.all(
    senders.map(async (sender) => {
      const socket = await sender.socket();
      const card = swapCard(chain, sender.id);
      await showCards(server, chain, card);
      const regretted = await say(socket, channelId, 'Oops');
      for (let round = 0; round < rounds; round += 1) await say(socket, channelId, `${round}`);
      await sender.delete(`/messages/${regretted.id}`);
      await showCards(server, chain, { ...card, status: 'taken', takenBy: chain.admin.id });
    }),
  ).finally(() => (writing = false));
  const [chat, ...others] = await Promise.all(reading);

  expect(others).toEqual([chat, chat]);
  expect(chat.map(({ position }) => position)).toEqual(times(chat.length, (index) => index + 1));
  for (const sender of senders) {
    expect(chat.filter(({ senderId }) => senderId === sender.id)).toMatchObject([
      { swap: { status: 'taken' } },
      { erased: true },
      ...times(rounds, (round) => ({ text: `${round}` })),
    ]);
  }
});

test('a reader who has stopped reading is cut off, and the others miss nothing', async () => {
  const chain = await makeChain(server);
  const [stalled, steady] = [await chain.admin.socket(), await chain.admin.socket()];
  stalled.ws.pause();

  // Far more than the system's buffers and the server's allowance for one socket together.
  const name = 'x'.repeat(500_000);
  for (let count = 0; count < 40; count += 1) {
    const person = { id: `${count}`, name };
    await server.db.transaction(async (tx) =>
      tx.publish({ chainId: chain.id }, { type: 'person_changed', person }),
    );
    await steady.waitFor('person_changed', (event) => event.person.id === person.id);
  }

  stalled.ws.resume();
  expect(await stalled.closed).toBe(1006);
  expect(await say(steady, chain.gym.id, 'Still here')).toMatchObject({ type: 'message' });
});
