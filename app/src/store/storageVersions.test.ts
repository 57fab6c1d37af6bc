import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { useDraft } from '@/store/chat/drafts';
import { useOutbox } from '@/store/chat/outbox';
import { useKeptDrafts } from '@/store/plans/keptDrafts';
import { queuedChanges } from '@/store/plans/queue';
import { fakeServer } from '../../test/fakeServer';
import { maja } from '../../test/records';
import { storageVersion } from '@/services/storageVersions';
import { cache } from '@/services/userStorage';

const server = fakeServer();

// As release 0.1.0 stored them. Never edit these.
const block = { title: 'Climb', minutes: 10, notesHtml: '<p>Heavy</p>' };
const fields = { title: 'Hills', conceptId: 'spinning', format: '', shared: false };
const change = {
  id: 'change',
  position: 1,
  planId: 'hills',
  edit: { ...fields, blocks: [block], updatedAt: '2027-01-05T10:00:00.000Z' },
  attachTo: { sessionId: 'session', scope: 'one' },
};
const draft = { id: 'new', draft: { ...fields, blocks: [{ ...block, id: 'b', minutes: '10' }] } };
const message = {
  id: 'message',
  channelId: 'gym',
  senderId: maja.id,
  createdAt: '2027-01-05T10:00:00.000Z',
  text: 'Unsent',
};

const store = (part, values) =>
  AsyncStorage.multiSet(
    Object.entries(values).map(([key, value]) => [
      `inhopp.${part}.${maja.id}.${key}`,
      JSON.stringify(value),
    ]),
  );

beforeEach(async () => {
  server.state = 'down';
  await store('kept', {
    'planChange:change': change,
    'planDraft:new': draft,
    'chatOutbox:message': message,
    'chatDraft:gym': { text: 'Half a thou' },
  });
  await store('cache', { 'openings:': [{ session: {} }], 'rooms:"gym"': ['Studio'] });
});

test("the first release's queue, drafts and unsent messages are read unchanged", async () => {
  await server.signIn();

  expect(queuedChanges()).toMatchObject([change]);
  expect(useKeptDrafts.getState()).toEqual([draft]);
  expect(useOutbox.getState()).toMatchObject([message]);
  expect(renderHook(() => useDraft('gym')).result.current.text).toBe('Half a thou');
});

test('an upgrade drops the cached data that has changed shape, and does so once', async () => {
  await server.signIn();
  await server.restartApp();
  expect(cache.read('openings:')).toBeUndefined();
  expect(cache.read('rooms:"gym"')).toEqual(['Studio']);

  cache.write('openings:', []);
  await server.restartApp();
  expect(cache.read('openings:')).toEqual([]);
});

test("a later release's cache is dropped, and its unsynced work is not", async () => {
  await store('kept', { version: storageVersion + 1 });
  await server.signIn();

  expect(cache.read('rooms:"gym"')).toBeUndefined();
  expect(queuedChanges()).toMatchObject([change]);
});
