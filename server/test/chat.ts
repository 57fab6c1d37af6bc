import { randomUUID } from 'node:crypto';
import type { User } from '@inhopp/contract/directory';
import type { SwapCard } from '@inhopp/contract/swaps';
import { showSwapCards } from '../src/features/chat/swapCards';
import { lockChain } from '../src/features/directory/chainLock';
import { findUser } from '../src/features/directory/users';
import { sql } from '../src/platform/database/sql';
import { rescopeSockets } from '../src/platform/socket/scope';
import type { TestChain, TestMember } from './chain';
import type { TestServer } from './server';
import type { TestSocket } from './socket';

/** Sends a message, and returns its acknowledgement or its refusal. */
export function say(socket: TestSocket, channelId: string, content: string | object): Promise<any> {
  const fields = typeof content === 'string' ? { text: content } : content;
  const frame = { type: 'message', id: randomUUID(), channelId, ...fields };
  socket.ws.setMaxListeners(0);
  return new Promise((resolve) => {
    socket.ws.on('message', function hear() {
      const event = socket.events.at(-1);
      if (event.id !== frame.id) return;
      socket.ws.off('message', hear);
      resolve(event);
    });
    socket.send(frame);
  });
}

export async function channelOf(member: TestMember, id: string) {
  return (await member.get('/channels')).find((channel) => channel.id === id);
}

/** An open request for a spinning session at the first gym. */
export function swapCard(chain: TestChain, requesterId: string): SwapCard {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    messageId: randomUUID(),
    requesterId,
    taggedUserIds: [],
    toUserIds: [],
    inReturnId: null,
    status: 'open',
    takenBy: null,
    reason: null,
    note: '',
    includePlan: true,
    createdAt: '2030-01-07T09:00:00.000Z',
    session: {
      gymId: chain.gym.id,
      conceptId: chain.spinning.id,
      room: 'Studio 1',
      start: '2030-01-08T17:00:00.000Z',
      end: '2030-01-08T18:00:00.000Z',
    },
    plan: { title: 'Hill intervals', format: '', blockMinutes: [10, 35] },
  };
}

export function showCards(server: TestServer, chain: TestChain, ...cards: SwapCard[]) {
  return server.db.transaction(async (tx) => {
    await lockChain(tx, chain.id);
    await showSwapCards(tx, chain.id, cards);
  });
}

export function changeMember(server: TestServer, id: string, change: Partial<User>) {
  return server.db.transaction(async (tx) => {
    const user = { ...(await findUser(tx, id))!, ...change };
    await tx.run(sql`
      update users set gym_ids = ${user.gymIds}, concept_ids = ${user.conceptIds},
        admin_gym_ids = ${user.role === 'admin' ? user.gymIds : []}, active = ${user.active}
      where id = ${id}`);
    await rescopeSockets(tx, sql`u.id = ${id}`);
  });
}
