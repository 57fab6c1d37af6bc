import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { aSession, gym, hugo, maja } from '../../../test/records';
import { signOut } from '../signIn';
import { putSessions, useGymSessions, useMySessions, useSession } from '.';

const server = fakeServer();
const week = { from: '2027-01-11', to: '2027-01-17' };
const session = aSession();
const taken = { ...session, coachId: hugo.id, revision: 2 };
const planned = {
  ...session,
  planId: 'p',
  planSummary: { title: 'Hills', format: '', blockMinutes: [45] },
};
const plan = { id: 'p', title: 'Hills', blocks: [{ title: 'Climb', minutes: 45, notesHtml: '' }] };

const changed = (...sessions) => server.emit({ type: 'sessions_changed', sessions });

async function show(useQueries) {
  const { result } = renderHook(useQueries);
  await settle();
  return result;
}

const useLists = () => ({ mine: useMySessions(week), gym: useGymSessions(gym.id, week) });
const useDetail = () => useSession(session.id);

async function showLists(sessions = [session]) {
  await server.signIn();
  server.on('GET /sessions', () => sessions);
  return show(useLists);
}

test('one change reaches calendar, week and detail, and an older copy does not undo it', async () => {
  const lists = await showLists();
  server.on('GET /sessions/:id', () => ({ ...session, plan: null }));
  const detail = await show(useDetail);

  await changed(taken);
  act(() => putSessions([session]));
  expect(lists.current.mine.data).toEqual([]);
  expect(lists.current.gym.data).toEqual([taken]);
  expect(detail.current.data).toEqual(taken);
});

test('events during a request outlive its older answer', async () => {
  const lists = await showLists();
  const answer = server.hold('GET /sessions');
  act(() => void lists.current.gym.refresh());
  const added = aSession({ start: '2027-01-12T06:00:00.000Z' });
  await changed(taken, added);
  await answer([session]);
  expect(lists.current.gym.data).toEqual([added, taken]);
});

test("a session given away while I was gone leaves my calendar and stays in the gym's week", async () => {
  const lists = await showLists();
  const answer = server.hold('GET /sessions');
  await server.emit({ type: 'schedule_stale', gymId: gym.id });
  await answer([]);
  await answer([taken]);
  expect(lists.current.mine.data).toEqual([]);
  expect(lists.current.gym.data).toEqual([taken]);
});

test('a fresh answer wins even at a lower revision, as after a restored backup', async () => {
  const lists = await showLists([taken]);
  server.on('GET /sessions', () => [session]);
  await act(() => lists.current.gym.refresh());
  expect(lists.current.gym.data).toEqual([session]);
});

test('a session that moved to another gym disappears', async () => {
  const lists = await showLists();
  server.hold('GET /sessions');
  await server.emit({ type: 'sessions_left', ids: [session.id] });
  expect(lists.current.gym.data).toEqual([]);
});

test('leaving a gym removes its sessions from the device', async () => {
  await showLists();
  server.on('GET /sessions', () => refuse('server_error'));
  await server.emit({ type: 'me_changed', user: { ...maja, gymIds: [] } });
  server.state = 'down';
  await server.restartApp();
  expect((await show(useLists)).current).toMatchObject({
    mine: { data: [] },
    gym: { data: undefined },
  });
});

test('calendar, week and plan open offline without ever having been opened', async () => {
  server.on('GET /sessions', () => [planned]);
  server.on('GET /me/upcoming', () => [{ ...planned, plan }]);
  await server.signIn();
  server.state = 'down';
  await server.restartApp();

  expect((await show(useLists)).current).toMatchObject({
    mine: { data: [planned] },
    gym: { data: [planned] },
  });
  expect((await show(useDetail)).current.plan.data).toEqual(plan);
});

test('offline, a week that was never fetched is unknown, not empty', async () => {
  await showLists();
  await changed(aSession({ date: '2027-03-02' }));
  server.state = 'down';
  const useMarch = () => useGymSessions(gym.id, { from: '2027-03-01', to: '2027-03-07' });
  expect((await show(useMarch)).current.data).toBeUndefined();
});

test('detail has the list copy at once, and fetches the plan again when the revision moves', async () => {
  await showLists([planned]);
  const answer = server.hold('GET /sessions/:id');
  const detail = await show(useDetail);
  expect(detail.current).toMatchObject({ data: planned, plan: { data: undefined } });
  await answer({ ...planned, plan });

  const edited = { ...plan, blocks: [{ ...plan.blocks[0], notesHtml: 'Stand' }] };
  await changed({ ...planned, revision: 2 });
  await answer({ ...planned, revision: 2, plan: edited });
  expect(detail.current.plan.data).toEqual(edited);

  await changed({ ...session, revision: 3 });
  expect(detail.current.plan.data).toBeNull();
});

test("the next user sees nothing of the last one's calendar", async () => {
  await showLists();
  await act(() => signOut());
  server.state = 'down';
  await server.signIn(hugo);
  expect((await show(useLists)).current).toMatchObject({
    mine: { data: undefined },
    gym: { data: undefined },
  });
  expect((await show(useDetail)).current.data).toBeUndefined();
});
