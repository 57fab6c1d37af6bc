import { rm } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { jobsDone, noticeFor, tell } from '../../../test/notices';
import { usePushServices } from '../../../test/pushServices';
import { freshDatabase, TestServer } from '../../../test/server';

const services = usePushServices();

test('servers start together on an empty database, and push each notice once', async () => {
  const env = { ...(await freshDatabase()), ...services.env };
  const servers = [new TestServer(), new TestServer(), new TestServer()];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await rm(env.DATA_DIR, { recursive: true });
  });
  await Promise.all(servers.map((server) => server.start(env)));
  const chain = await makeChain(servers[0]);
  const phone = services.addPhone();
  await chain.admin.post('/devices', { token: phone.token, platform: 'ios' });
  const socket = await chain.admin.socket();

  await Promise.all(
    servers.map((server) => tell(server, ...Array(100).fill(noticeFor(chain, chain.admin)))),
  );
  await jobsDone(servers[0]);

  expect(phone.shown).toHaveLength(300);
  expect(new Set(phone.shown.map(({ id }) => id)).size).toBe(300);
  await expect.poll(() => socket.received('push')).toHaveLength(300);
});
