import { expect, test } from '@jest/globals';
import { signOut } from '@/store/signIn';
import { fakeServer, settle } from '../../test/fakeServer';
import { isOnline } from './connectivity';
import { sendFrame } from './socket';

const server = fakeServer();
const tickets = () => server.calls('POST /auth/socket-ticket').length;

test('the heartbeat keeps one connection open', async () => {
  await server.signIn();
  await settle(300_000);
  expect([tickets(), sendFrame({ type: 'ping' })]).toEqual([1, true]);
});

test('a server that falls silent is noticed with no call made', async () => {
  await server.signIn();
  server.state = 'silent';
  await settle(15_000);
  expect([isOnline(), sendFrame({ type: 'ping' })]).toEqual([false, false]);
});

test('reconnecting backs off, and succeeds when the server is back', async () => {
  await server.signIn();
  server.state = 'down';
  await server.closeSocket();
  await settle(60_000);
  expect(tickets()).toBeGreaterThan(5);
  expect(tickets()).toBeLessThan(13);

  server.state = 'up';
  await settle(20_000);
  expect(sendFrame({ type: 'ping' })).toBe(true);
});

test('sign-out ends it for good', async () => {
  await server.signIn();
  await signOut();
  await settle(300_000);
  expect([tickets(), sendFrame({ type: 'ping' })]).toEqual([1, false]);
});
