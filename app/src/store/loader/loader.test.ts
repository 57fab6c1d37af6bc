import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { request } from '@/api/client';
import { capacity } from '@/config/capacity';
import { timing } from '@/config/timing';
import { watchConnectivity } from '@/services/connectivity';
import { kept } from '@/services/userStorage';
import { fakeServer, foreignPage, refuse, returnToApp, settle } from '../../../test/fakeServer';
import { hugo, maja } from '../../../test/records';
import { signOut } from '../signIn';
import { defineResource, useResource } from '.';

const server = fakeServer();
const call = 'GET /admin/gyms/:id/rooms';
const rooms = defineResource({
  name: 'testRooms',
  load: (id: string) => request(call, { params: { id } }),
});

async function show(key = 'a') {
  const view = renderHook(() => useResource(rooms, key));
  await settle();
  return view;
}

async function showStudio() {
  server.on(call, () => ['Studio']);
  await server.signIn();
  return show();
}

test('the first render after a restart has the cache, with the server silent', async () => {
  await showStudio();
  server.state = 'silent';
  await server.restartApp();

  const seen = [];
  renderHook(() => seen.push(useResource(rooms, 'a').data));
  expect(seen[0]).toEqual(['Studio']);
});

test.each([
  ['opens', { token: 'ticket' }],
  ['is refused', refuse('too_many_requests')],
])('at a start where the socket %s, what is cached is fetched once', async (_, ticket) => {
  await showStudio();
  const answerTicket = server.hold('POST /auth/socket-ticket');
  server.on(call, () => ['Hall']);
  await server.restartApp();
  const { result } = await show();

  await answerTicket(ticket);
  await settle(timing.socketWait);

  expect(result.current.data).toEqual(['Hall']);
  expect(server.calls(call)).toHaveLength(2);
});

test('many readers share one request, and refreshes during it run once after it', async () => {
  await server.signIn();
  const answer = server.hold(call);
  const { result } = await show();
  await show();
  act(() => [1, 2, 3].forEach(() => result.current.refresh()));
  await settle();
  expect(server.calls(call)).toHaveLength(1);

  await answer(['Old']);
  await answer(['New']);
  expect(server.calls(call)).toHaveLength(2);
  expect(result.current.data).toEqual(['New']);
});

test('a change made during a request outlives its older answer', async () => {
  await server.signIn();
  const answer = server.hold(call);
  const { result } = await show();
  rooms.patch((held) => [...new Set([...held, 'Hall'])], 'a');
  await answer(['Studio']);
  expect(result.current.data).toEqual(['Studio', 'Hall']);
});

test('a failed refresh keeps what was shown and is retried twice', async () => {
  const { result } = await showStudio();
  server.on(call, () => refuse('server_error'));
  await act(() => result.current.refresh());
  await settle(600_000);
  expect(result.current).toMatchObject({ data: ['Studio'], error: { code: 'server_error' } });
  expect(server.calls(call)).toHaveLength(4);
});

test('a call that alone answers 503 does not loop through going offline and back', async () => {
  const stop = watchConnectivity();
  await server.signIn();
  server.on(call, () => refuse('unavailable'));
  await show();
  await settle(600_000);
  stop();
  expect(server.calls(call)).toHaveLength(3);
});

test('a 404 drops what was cached', async () => {
  const { result } = await showStudio();
  server.on(call, () => refuse('not_found'));
  await act(() => result.current.refresh());
  expect(result.current.data).toBeUndefined();
  await server.restartApp();
  expect(rooms.peek('a')).toBeUndefined();
});

test.each([200, 403, 404])(
  "someone else's page with status %i spares the cache",
  async (status) => {
    const { result } = await showStudio();
    server.on(call, () => foreignPage(status));
    await act(() => result.current.refresh());
    expect(result.current).toMatchObject({ data: ['Studio'], error: { retryable: true } });
  },
);

test('an unchanged answer keeps its identity', async () => {
  const { result } = await showStudio();
  const before = result.current;
  await act(() => before.refresh());
  expect(result.current).toBe(before);
});

test("an answer to the previous user never reaches the next one's screen or storage", async () => {
  await server.signIn(maja);
  const answer = server.hold(call);
  (await show()).unmount();
  await signOut();
  await server.signIn(hugo);
  await answer(['Secret']);
  expect(rooms.peek('a')).toBeUndefined();
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('testRooms');
});

test.each([
  ['a reconnect', () => server.closeSocket()],
  ['a return to the foreground', returnToApp],
  [
    'a change of my role',
    () =>
      server.emit({
        type: 'me_changed',
        user: { ...maja, role: 'admin', adminGymIds: maja.gymIds },
      }),
  ],
])('%s fetches what is on screen and nothing else', async (_, happen) => {
  const { result } = await showStudio();
  (await show('b')).unmount();
  server.on(call, () => ['Hall']);
  await happen();
  await settle(1_000);
  expect(result.current.data).toEqual(['Hall']);
  expect(server.calls(call).filter(({ params }) => params.id === 'b')).toHaveLength(1);
});

test('what could not be fetched arrives when the server is back', async () => {
  const stop = watchConnectivity();
  server.on(call, () => ['Studio']);
  await server.signIn();
  server.state = 'down';
  const { result } = await show();
  await settle(60_000);
  expect(result.current.error.code).toBe('offline');

  server.state = 'up';
  await settle(3_000);
  stop();
  expect(result.current).toMatchObject({ data: ['Studio'], error: undefined });
});

test('a full cache evicts its oldest, but not what is on screen or unsynced', async () => {
  await showStudio();
  await kept.write('draft', 'Four climbs');
  server.on(call, () => ['x'.repeat(capacity.cacheCharacters / 4)]);
  for (const key of ['1', '2', '3', '4', '5']) await rooms.refresh(key);
  await server.restartApp();

  expect(['a', '1', '2', '3', '4', '5'].filter(rooms.peek)).toEqual(['a', '3', '4', '5']);
  expect(kept.read('draft')).toBe('Four climbs');
});

test('a damaged cache entry counts as missing', async () => {
  await showStudio();
  const key = (await AsyncStorage.getAllKeys()).find((stored) => stored.includes('testRooms'));
  await AsyncStorage.setItem(key, '["Stu');
  await server.restartApp();
  expect(rooms.peek('a')).toBeUndefined();
  expect((await show()).result.current.data).toEqual(['Studio']);
});
