import { randomUUID } from 'node:crypto';
import type { Plan } from '@inhopp/contract/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { timing } from '@/config/timing';
import { reportServer, watchConnectivity } from '@/services/connectivity';
import { fakeServer, foreignPage, refuse, returnToApp, settle } from '../../../test/fakeServer';
import { aPlan, servePlans } from '../../../test/plans';
import { aSession, hugo } from '../../../test/records';
import { useFeedback } from '../feedback';
import { signOut } from '../signIn';
import { type Attachment, queueDeletion, queueEdit, syncChange, useOwnPlans } from '.';

const server = fakeServer();
let plan: Plan;
let held: ReturnType<typeof servePlans>;

beforeEach(async () => {
  plan = aPlan();
  held = servePlans(server, plan);
  await server.signIn();
});

function ownPlans() {
  const { result, unmount } = renderHook(useOwnPlans);
  unmount();
  return result.current.data ?? [];
}
const shown = () => ownPlans().map(({ title, sync }) => `${title}: ${sync}`);
const versionOf = (id: string) => ownPlans().find((own) => own.id === id)?.updatedAt;
const sent = () => server.calls('PUT /plans/:id').map(({ body }) => body);
const toastText = () => useFeedback.getState().toast?.text;

/** Saves a new title on the version that is shown. The outcome is wrapped, as it may come later. */
async function save(title: string, id = plan.id, attachTo?: Attachment) {
  await settle(1);
  const baseUpdatedAt = versionOf(id);
  const edit = { ...plan, title, baseUpdatedAt, updatedAt: new Date().toISOString() };
  const outcome = syncChange((await queueEdit(id, edit, attachTo))!);
  await settle();
  return { outcome };
}

async function remove(id = plan.id) {
  void syncChange((await queueDeletion(id, versionOf(id)))!);
  await settle();
}

function goOffline() {
  server.state = 'down';
  reportServer(false);
}

async function goOnline() {
  server.state = 'up';
  reportServer(true);
  await settle();
}

describe('saving', () => {
  test('an edit is sent at once, with the version that it was made on', async () => {
    const { outcome } = await save('Flat out');

    expect(await outcome).toBe('synced');
    expect(sent()).toMatchObject([{ title: 'Flat out', baseUpdatedAt: plan.updatedAt }]);
    expect(shown()).toEqual(['Flat out: synced']);
  });

  test('offline edits survive a restart, and those never sent become one', async () => {
    await save('Untouched', randomUUID());
    goOffline();
    expect(await (await save('First')).outcome).toBe('waiting');
    await save('Second');

    expect(sent()).toHaveLength(1);
    await server.restartApp();
    await settle();
    expect(shown()).toEqual(['Second: waiting', 'Untouched: synced']);

    await goOnline();
    expect(sent().at(-1)).toMatchObject({ title: 'Second', baseUpdatedAt: plan.updatedAt });
    expect(sent().map(({ title }) => title)).not.toContain('First');
    expect(shown()).toEqual(['Second: synced', 'Untouched: synced']);
  });

  test('returning to the app while offline sends nothing, so the next edit still merges', async () => {
    goOffline();
    await save('First');
    await returnToApp();
    await save('Second');

    await goOnline();

    expect(sent()).toMatchObject([{ title: 'Second', baseUpdatedAt: plan.updatedAt }]);
  });

  test('an unanswered edit is repeated unchanged, and the next one builds on it', async () => {
    server.state = 'silent';
    const { outcome } = await save('First');
    await settle(timing.suspicion + timing.probe);
    expect(await outcome).toBe('waiting');
    await save('Second');
    await settle(timing.request);

    await goOnline();

    const [first, repeat, second] = sent();
    expect(repeat).toEqual(first);
    expect(second).toMatchObject({ title: 'Second', baseUpdatedAt: first.updatedAt });
  });

  test('a conflict is told, and its copy fetched', async () => {
    const copy = aPlan({ title: 'Mine', fromConflict: true });
    server.on('PUT /plans/:id', () => {
      held.plans.set(copy.id, copy);
      return { ...plan, conflictCopyId: copy.id };
    });

    expect(await (await save('Mine')).outcome).toBe('warned');
    expect(toastText()).toMatch(/Both versions/);
    expect(shown()).toEqual(['Hill intervals: synced', 'Mine: synced']);
  });

  test('a full device refuses the edit, and keeps the one before it', async () => {
    goOffline();
    await save('Fits');
    const edit = { ...plan, title: 'Too big', baseUpdatedAt: ownPlans()[0].updatedAt };

    for (const id of [plan.id, randomUUID()]) {
      jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
      expect(await queueEdit(id, edit)).toBeUndefined();
    }
    expect(shown()).toEqual(['Fits: waiting']);
  });

  test('a late answer undoes neither a newer edit nor a deletion from another device', async () => {
    const answer = server.hold('PUT /plans/:id');
    const newer = { ...plan, title: 'Newer', updatedAt: '2027-01-12T10:00:00.000Z' };
    await save('Mine');
    await server.emit({ type: 'plan_changed', plan: newer });
    await answer({ ...plan, title: 'Mine' });
    expect(shown()).toEqual(['Newer: synced']);

    await save('Mine again');
    await server.emit({ type: 'plan_deleted', id: plan.id });
    await answer(newer);
    expect(shown()).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    ['invalid_input', 'refused'],
    ['plan_deleted', 'deletedElsewhere'],
  ] as const)(
    'after %s the text is kept, is not sent again, and blocks nothing',
    async (code, state) => {
      server.on('PUT /plans/:id', (call) =>
        call.params.id === plan.id ? refuse(code) : held.accept(call),
      );
      goOffline();
      await save('Refused');
      await save('Behind it', randomUUID());

      await goOnline();
      await server.restartApp();
      await settle(timing.planSyncRetry);

      expect(shown()).toEqual([`Refused: ${state}`, 'Behind it: synced']);
      expect(sent()).toHaveLength(2);
    },
  );

  test.each(['synced', 'refused'])('asked again, a %s change answers at once', async (outcome) => {
    if (outcome === 'refused') server.on('PUT /plans/:id', () => refuse('invalid_input'));
    const change = (await queueEdit(plan.id, plan))!;
    void syncChange(change);
    await settle();

    expect(await syncChange(change)).toBe(outcome);
  });

  test('mending a refused edit replaces it', async () => {
    server.on('PUT /plans/:id', () => refuse('invalid_input'));
    await save('Refused');
    server.on('PUT /plans/:id', held.accept);

    await save('Mended');

    expect(sent().at(-1).baseUpdatedAt).toBe(plan.updatedAt);
    expect(shown()).toEqual(['Mended: synced']);
  });

  test('a refused edit goes quietly when a later one holds its text', async () => {
    const answer = server.hold('PUT /plans/:id');
    await save('Refused');
    await save('Later');
    server.on('PUT /plans/:id', held.accept);

    await answer(refuse('invalid_input'));

    expect(shown()).toEqual(['Later: synced']);
    expect(toastText()).toBeUndefined();
  });

  test.each([
    ['a server error', refuse('server_error')],
    ['a rate limit', refuse('too_many_requests')],
    ["a proxy's own 404", foreignPage(404)],
  ])('after %s the edit waits, and is tried again', async (_, failure) => {
    server.on('PUT /plans/:id', () => failure);
    expect(await (await save('Patient')).outcome).toBe('waiting');
    expect(shown()).toEqual(['Patient: waiting']);
    server.on('PUT /plans/:id', held.accept);

    await settle(timing.planSyncRetry);

    expect(shown()).toEqual(['Patient: synced']);
  });

  test('a save that alone answers 503 does not loop through going offline and back', async () => {
    const stop = watchConnectivity();
    server.on('PUT /plans/:id', () => refuse('unavailable'));
    await save('Patient');
    await settle(timing.planSyncRetry);
    expect(sent()).toHaveLength(2);

    server.on('PUT /plans/:id', held.accept);
    await settle(timing.planSyncRetry);
    stop();
    expect(shown()).toEqual(['Patient: synced']);
  });
});

describe('deleting', () => {
  test('offline it waits, and the edits before it are never sent', async () => {
    const neverSent = randomUUID();
    goOffline();
    await save('Edited');
    await save('Short-lived', neverSent);
    await remove();
    await remove(neverSent);
    expect(shown()).toEqual(['Hill intervals: deleting']);

    await goOnline();

    expect([sent(), shown(), held.plans.size, toastText()]).toEqual([[], [], 0, undefined]);
  });

  test('it waits for a creation that is on its way', async () => {
    const [id, answer] = [randomUUID(), server.hold('PUT /plans/:id')];
    await save('Short-lived', id);
    await remove(id);
    expect(server.calls('DELETE /plans/:id')).toEqual([]);

    await answer(held.accept(server.calls('PUT /plans/:id')[0]));

    expect([...held.plans.keys()]).toEqual([plan.id]);
  });

  test('an edit that is refused after it does not bring the plan back', async () => {
    const answer = server.hold('PUT /plans/:id');
    await save('Edited');
    await remove();

    await answer(refuse('plan_deleted'));

    expect(shown()).toEqual([]);
  });

  test('it names the version that an unanswered edit has made', async () => {
    server.state = 'silent';
    await save('Edited');
    await settle(timing.request);
    await remove();

    await goOnline();

    expect([held.plans.size, toastText()]).toEqual([0, undefined]);
  });

  test("another device's later edit is kept, and the user is told", async () => {
    goOffline();
    await save('Edited here');
    await remove();
    held.plans.set(plan.id, { ...plan, title: 'Tablet', updatedAt: '2027-01-12T10:00:00.000Z' });

    await goOnline();

    expect(shown()).toEqual(['Tablet: synced']);
    expect(toastText()).toMatch(/has not been deleted/);
  });

  test("a Wi-Fi network's sign-in page does not pass for the server's answer", async () => {
    server.on('DELETE /plans/:id', () => foreignPage(200));
    await remove();
    expect(shown()).toEqual(['Hill intervals: deleting']);
  });
});

describe('attaching on save', () => {
  const session = aSession();

  test('it follows the plan once that has synced, through later edits', async () => {
    server.on('PUT /sessions/:id/plan', () => ({ ...session, plan: null, keptDates: [] }));
    goOffline();
    await save('First', plan.id, { sessionId: session.id, scope: 'following' });
    await save('Second');

    await goOnline();

    expect(server.calls('PUT /sessions/:id/plan')).toMatchObject([
      { params: { id: session.id }, body: { planId: plan.id, scope: 'following' } },
    ]);
  });

  test.each([
    ['already_started', 'warned', 'synced'],
    ['server_error', 'waiting', 'waiting'],
  ] as const)('after %s the outcome is %s', async (code, outcome, state) => {
    server.on('PUT /sessions/:id/plan', () => refuse(code));
    expect(await (await save('Ride', plan.id, { sessionId: session.id })).outcome).toBe(outcome);
    expect(shown()).toEqual([`Ride: ${state}`]);
  });
});

describe('another user', () => {
  test('an expired sign-in keeps the queue for its owner alone', async () => {
    server.on('PUT /plans/:id', () => refuse('signed_out'));
    await save('Kept');
    servePlans(server);

    await server.signIn(hugo);
    await settle(timing.planSyncRetry);
    expect([shown(), sent().length]).toEqual([[], 1]);
    await signOut();

    await server.signIn();
    expect(shown()).toEqual(['Kept: synced']);
  });

  test.each(['conflict', 'refusal'])(
    'a %s that comes after the sign-out shows nothing',
    async (kind) => {
      const answer = server.hold('PUT /plans/:id');
      await save('Secret');
      await signOut();
      await answer(
        kind === 'refusal' ? refuse('plan_deleted') : { ...plan, conflictCopyId: randomUUID() },
      );
      expect(toastText()).toBeUndefined();
    },
  );

  test('a change that was about to be sent stays behind at a sign-out', async () => {
    void syncChange((await queueEdit(plan.id, { ...plan, title: 'Secret' }))!);
    await signOut();
    await settle();
    expect(sent()).toEqual([]);
  });

  test('signing out wipes plans and queue', async () => {
    goOffline();
    await save('Lost');
    await signOut();
    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/plan/i);
  });
});
