import type { Session } from '@inhopp/contract/sessions';
import { renderHook } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { useMyRequests, useOpenings } from '@/hooks/schedule/useOpenings';
import { cache } from '@/services/userStorage';
import { fakeServer, settle } from '../../test/fakeServer';
import { aNotice } from '../../test/push';
import { aSession, hugo, maja } from '../../test/records';
import { anOpening, fakeSchedule, on, takenBy, unstaffed, upForSwap } from '../../test/schedule';

const server = fakeServer();
const schedule = fakeSchedule(server);

let lists: { current: [ReturnType<typeof useOpenings>, ReturnType<typeof useMyRequests>] };
const requested = () => lists.current[1].data;
const listed = () => lists.current[0].data?.map(({ session }) => session);
const fetches = () => server.calls('GET /me/openings').length;
const announce = (...sessions: Session[]) => server.emit({ type: 'sessions_changed', sessions });

async function watch(...sessions: Session[]) {
  schedule.sessions = sessions;
  lists = renderHook((): typeof lists.current => [useOpenings(), useMyRequests()]).result;
  await settle();
}

test('what a colleague takes, and what does not concern me, costs no call', async () => {
  const [first, second] = [unstaffed(), unstaffed(on('2027-01-13'))];
  await watch(first, second);
  const inAnotherRoom = { ...second, room: 'Big hall', revision: 2 };

  await announce(takenBy(hugo, first));
  await announce(inAnotherRoom);
  await announce(aSession({ coachId: hugo.id }), unstaffed({ conceptId: randomUUID() }));

  expect(listed()).toEqual([inAnotherRoom]);
  expect(fetches()).toBe(1);
});

test.each([
  ['a new opening', () => unstaffed(on('2027-01-14'))],
  ['a moved opening', (open: Session) => ({ ...open, ...on('2027-01-14'), revision: 2 })],
  ['a new session of mine', () => aSession()],
])('the server decides whether I am free after %s', async (_, change) => {
  const open = unstaffed();
  await watch(open);
  schedule.sessions = [];

  await announce(change(open));

  expect(listed()).toEqual([]);
  expect(fetches()).toBe(2);
});

test('losing a session opens what overlapped it', async () => {
  await watch();
  schedule.sessions = [unstaffed()];
  await server.emit({ type: 'notification', notification: aNotice({ kind: 'swap_taken' }) });
  expect(listed()).toEqual(schedule.sessions);
});

test('a slow answer does not bring back what was taken meanwhile', async () => {
  const open = unstaffed();
  const answer = server.hold('GET /me/openings');
  await watch(open);

  await announce(takenBy(hugo, open));
  await answer([anOpening(open)]);

  expect(listed()).toEqual([]);
});

test('my requests follow the events, also when they arrive out of order', async () => {
  const [sooner, later] = [upForSwap(), upForSwap(on('2027-01-20'))];
  await watch(later);

  await announce(sooner, upForSwap({ coachId: hugo.id }));
  expect(requested()).toEqual([sooner, later]);

  await announce(takenBy(hugo, sooner), takenBy(maja, later));
  await announce(sooner);
  expect(requested()).toEqual([]);
  expect(server.calls('GET /me/swaps')).toHaveLength(1);
});

test('a long list is shown whole, and only its start is stored', async () => {
  const days = Array.from({ length: 300 }, (_, at) => new Date(Date.UTC(2027, 2, 1 + at)));
  await watch(...days.map((day) => unstaffed(on(day.toISOString().slice(0, 10)))));

  expect(listed()).toHaveLength(300);
  expect(cache.keys('sessionsOn:2027-03')).toHaveLength(31);
  expect(cache.keys('sessionsOn:2027-11')).toEqual([]);
});
