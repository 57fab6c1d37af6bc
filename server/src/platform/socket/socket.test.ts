import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { TestSocket } from '../../../test/socket';
import { sql } from '../database/sql';

const server = useServer();

test('a ticket works once, for 30 seconds, and the sign-in token is no ticket', async () => {
  const { admin } = await makeChain(server);
  const used = await admin.post('/auth/socket-ticket');
  await TestSocket.open(server.url, used.token);
  const old = await admin.post('/auth/socket-ticket');
  await server.db.run(
    sql`update socket_tickets set expires_at = expires_at - interval '31 seconds'`,
  );

  for (const ticket of [used.token, old.token, admin.token]) {
    await expect(TestSocket.open(server.url, ticket)).rejects.toThrow('401');
  }
});

test('an event of any size goes out whole on commit, and not at all on rollback', async () => {
  const chain = await makeChain(server);
  const socket = await chain.admin.socket();
  const announce = (name: string, fail = false) =>
    server.db.transaction(async (tx) => {
      tx.publish({ chainId: chain.id }, { type: 'person_changed', person: { id: chain.id, name } });
      if (fail) throw new Error('rolled back');
    });

  await expect(announce('Never', true)).rejects.toThrow('rolled back');
  const long = "Åsa's 🏋️ ".repeat(5_000);
  await announce(long);

  expect((await socket.waitFor('person_changed')).person.name).toBe(long);
});

test('a malformed frame is refused by its id, and the socket goes on', async () => {
  const socket = await (await makeChain(server)).admin.socket();
  const id = randomUUID();
  socket.ws.send('{');
  socket.send({ type: 'dance', id });
  socket.send({ type: 'ping' });

  await socket.waitFor('pong');
  expect(socket.received('error')).toMatchObject([
    { code: 'invalid_input' },
    { code: 'invalid_input', id },
  ]);
});

test('an oversized frame closes only its own socket', async () => {
  const { admin } = await makeChain(server);
  const [loud, quiet] = [await admin.socket(), await admin.socket()];
  loud.ws.send('x'.repeat(100_000));

  expect(await loud.closed).toBe(1009);
  quiet.send({ type: 'ping' });
  await quiet.waitFor('pong');
});
