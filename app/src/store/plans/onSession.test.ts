import { randomUUID } from 'node:crypto';
import type { Plan } from '@inhopp/contract/plans';
import type { Session } from '@inhopp/contract/sessions';
import { renderHook } from '@testing-library/react-native';
import { reportServer } from '@/services/connectivity';
import { fakeServer, refuse, returnToApp, settle } from '../../../test/fakeServer';
import { aPlan, servePlans } from '../../../test/plans';
import { aSession, hugo } from '../../../test/records';
import { useFeedback } from '../feedback';
import { putSessions } from '../sessions';
import { heldSessions } from '../sessions/table';
import { type Attachment, queueDeletion, queueEdit, substitutesWith, usePlanSummary } from '.';
import { passesFilter } from './filter';
import { queuedChanges } from './queue';

const server = fakeServer();
const hour = 3_600_000;
let plan: Plan;
let session: Session;
let version: string;

const at = (time: string) => jest.setSystemTime(new Date(`2027-01-12T${time}:00Z`));

function titleOn(shown: Session) {
  const { result, unmount } = renderHook(() => usePlanSummary(shown));
  unmount();
  return result.current?.title;
}

async function save(title: string, id = plan.id, attachTo?: Attachment) {
  const baseUpdatedAt = version;
  version = new Date().toISOString();
  await queueEdit(id, { ...plan, title, baseUpdatedAt, updatedAt: version }, attachTo);
}

async function goOnline() {
  server.state = 'up';
  reportServer(true);
  await settle();
}

beforeEach(async () => {
  plan = aPlan({ shared: true });
  version = plan.updatedAt;
  // It starts at 17:00.
  session = aSession({
    planId: plan.id,
    planSummary: { title: plan.title, format: '', blockMinutes: [45] },
    seriesId: randomUUID(),
  });
  servePlans(server, plan);
  await server.signIn();
  server.state = 'down';
  reportServer(false);
  putSessions([session]);
});

test('a session keeps the edit made before its start, which is sent apart from a later one', async () => {
  at('16:00');
  await save('Led');
  at('18:00');
  await save('Next week');
  expect(titleOn(session)).toBe('Led');

  at('19:00');
  await goOnline();
  expect(server.calls('PUT /plans/:id')).toMatchObject([
    { body: { title: 'Led' }, query: { waitedMs: 3 * hour } },
    { body: { title: 'Next week' }, query: { waitedMs: hour } },
  ]);
});

test('deleting the plan after the class still sends the edit that it was led from', async () => {
  at('16:00');
  await save('Led');
  at('18:00');
  await queueDeletion(plan.id, version);
  expect(titleOn(session)).toBe('Led');

  await goOnline();
  expect(server.calls('PUT /plans/:id')).toMatchObject([{ body: { title: 'Led' } }]);
  expect(server.calls('DELETE /plans/:id')).toMatchObject([{ query: { baseUpdatedAt: version } }]);
});

test('a saved edit stays on its session until that has been read again', async () => {
  server.on('GET /me/upcoming', () => refuse('server_error'));
  await save('Led');
  await goOnline();
  expect(server.calls('PUT /plans/:id')).not.toEqual([]);
  expect(titleOn(session)).toBe('Led');

  const planSummary = { ...session.planSummary, title: 'Led' };
  server.on('GET /me/upcoming', () => [
    { ...session, revision: session.revision + 1, planSummary, plan: { ...plan, title: 'Led' } },
  ]);
  await returnToApp();
  expect(queuedChanges()).toEqual([]);
  expect(titleOn(heldSessions().get(session.id)!)).toBe('Led');
});

test('a plan deleted offline leaves its coming session at once', async () => {
  await queueDeletion(plan.id, version);
  expect(titleOn(session)).toBeUndefined();
});

test('"Save and attach" shows at once, in the following weeks that have no plan of their own', async () => {
  const later = { ...session, id: randomUUID(), start: '2027-01-19T17:00:00.000Z' };
  await save('Fresh', randomUUID(), { sessionId: session.id, scope: 'following' });

  expect(titleOn(session)).toBe('Fresh');
  expect(titleOn(later)).toBe('Fresh');
  expect(titleOn({ ...later, planId: randomUUID() })).toBe(plan.title);
});

test('a choice keeps its own time through later edits, and gives way to a newer one', async () => {
  server.on('PUT /sessions/:id/plan', () => ({ ...session, plan: null, keptDates: [] }));
  const id = randomUUID();
  at('10:00');
  await save('Fresh', id, { sessionId: session.id });
  at('12:00');
  await save('Fresher', id);
  await goOnline();

  expect(server.calls('PUT /sessions/:id/plan')).toMatchObject([{ query: { waitedMs: 2 * hour } }]);
  expect(useFeedback.getState().toast?.text).toMatch(/has been given another plan/);
  expect(titleOn(session)).toBe(plan.title);
});

test('the coach is told when a plan stays private', async () => {
  server.on('PUT /plans/:id', () => ({ ...plan, shared: false, conflictCopyId: null }));
  await save('Edited');
  await goOnline();
  expect(useFeedback.getState().toast?.text).toMatch(/made private on another device/);
});

test('offline, the substitutes are those whose sessions the device holds', async () => {
  putSessions([{ ...session, id: randomUUID(), coachId: hugo.id }]);
  expect(await substitutesWith(plan.id)).toEqual([{ coachId: hugo.id, sessions: 1 }]);
});

test('my plans are found by their words in any order', () => {
  const finds = (text: string) =>
    passesFilter({ title: 'Höga träd', conceptId: null }, { conceptId: null, text });
  expect(['träd  HÖGA ', 'träd låga'].map(finds)).toEqual([true, false]);
});
