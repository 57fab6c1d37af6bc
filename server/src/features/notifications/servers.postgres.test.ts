import { rm } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { jobsDone, noticeFor, tell } from '../../../test/notices';
import { usePushServices } from '../../../test/pushServices';
import { useMailClock, useRoutes } from '../../../test/reach';
import { ask, makeTeam } from '../../../test/schedule';
import { freshDatabase, TestServer } from '../../../test/server';

const services = usePushServices();
const routes = useRoutes();
const passTime = useMailClock();

async function startTogether() {
  const env = { ...(await freshDatabase()), ...services.env, ...routes.env() };
  const servers = [new TestServer(), new TestServer(), new TestServer()];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await rm(env.DATA_DIR, { recursive: true });
  });
  await Promise.all(servers.map((server) => server.start(env)));
  return servers;
}

test('servers start together on an empty database, and push each notice once', async () => {
  const servers = await startTogether();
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

test('servers share one Web Push key, and push and mail a request once', async () => {
  const servers = await startTogether();
  const abouts = await Promise.all(servers.map((server) => server.client().get('/about')));
  const { anna, bo, addMember, addSession } = await makeTeam(servers[0]);
  const browser = await routes.subscribe(bo);
  const others = await Promise.all(Array.from({ length: 20 }, (_, n) => addMember(`Coach ${n}`)));

  await ask(anna, await addSession({ coachId: anna.id }));
  for (const { db } of servers) db.queue.emit('added');
  await jobsDone(servers[0]);
  await passTime('30 seconds', ...servers);
  await passTime('11 minutes', ...servers);

  expect(new Set(abouts.map(({ webPushKey }) => webPushKey)).size).toBe(1);
  expect(browser.pushes).toMatchObject([{ title: 'Anna Alm asks for a swap' }]);
  expect(others.map((coach) => routes.mailsTo(coach).length)).toEqual(Array(20).fill(1));
});
