import { Socket } from 'node:net';
import { expect, test, vi } from 'vitest';
import { makeChain } from '../../../test/chain';
import { jobsDone, noticeFor, say, tell } from '../../../test/notices';
import { useServer } from '../../../test/server';

const server = useServer();

test('with no keys, an open app gets its banners and the server contacts nobody', async () => {
  const chain = await makeChain(server);
  const [maja, erik] = [await chain.addMember('Maja Lind'), await chain.addMember('Erik Berg')];
  await maja.post('/devices', { token: 'majas-phone', platform: 'ios' });
  await erik.post('/devices', { token: 'eriks-phone', platform: 'android' });
  const socket = await maja.socket();
  const connect = vi.spyOn(Socket.prototype, 'connect');

  await tell(server, noticeFor(chain, maja), noticeFor(chain, erik));
  await say(chain.admin, chain.gym, 'Hej');
  await jobsDone(server);

  await expect.poll(() => socket.received('push')).toHaveLength(2);
  const ports = connect.mock.calls.map((args) => args.flat()[0]).map((to) => String(to.port ?? to));
  const databasePort = server.env.DATABASE_URL && new URL(server.env.DATABASE_URL).port;
  expect(new Set(ports.filter((port) => port !== databasePort))).toEqual(
    new Set([new URL(server.url).port]),
  );
});
