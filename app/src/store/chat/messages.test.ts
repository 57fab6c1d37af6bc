import { limits } from '@inhopp/contract/limits';
import { renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { channelId, echoSocket } from '../../../test/echoSocket';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { maja } from '../../../test/records';
import { useResource } from '../loader';
import { channelList, createReadMarker, useUnreadTotal } from './channels';
import { loadAround, loadEarlier, loadLater, transcripts } from './messages';

const server = fakeServer();
const channel = echoSocket(server);

const postMany = (count: number) => Array.from({ length: count }, () => channel.post());
const held = () => transcripts.peek(channelId)?.messages;

async function openChannel() {
  await server.signIn();
  renderHook(() => useResource(transcripts, channelId));
  await settle();
}

test('the unread count follows the socket with no further call', async () => {
  await server.signIn();
  const { result } = renderHook(useUnreadTotal);
  const calls = server.calls('GET /channels').length;

  const [first] = postMany(3);
  channel.post({ senderId: maja.id });
  channel.erase(first);
  await settle();
  expect(result.current).toBe(2);

  channel.hear({ type: 'read', channelId });
  await settle();
  expect(result.current).toBe(0);
  expect(server.calls('GET /channels')).toHaveLength(calls);
});

test('whatever is lost on the way, what is held ends equal to a fresh fetch', async () => {
  postMany(1);
  await openChannel();
  const actions = {
    theirs: () => channel.post(),
    mine: () => channel.post({ senderId: maja.id }),
    erase(n: number) {
      const message = channel.messages[n % channel.messages.length];
      if (!message.erased) channel.erase(message);
    },
    read: () => createReadMarker(channelId, 0)(held()!.length),
    lose: () => (channel.loses = 'received'),
    mend: () => (channel.loses = 'nothing'),
  };
  const step = fc.tuple(fc.constantFrom(...Object.values(actions)), fc.nat());

  for (const steps of fc.sample(fc.array(step, { minLength: 4 }), { seed: 6, numRuns: 40 })) {
    for (const [action, n] of steps) action(n);
    actions.mend();
    channel.post();
    await settle();
    expect(held()).toEqual(channel.messages);
    expect(channelList.peek()).toEqual([channel.summary()]);
  }
});

test('a reconnect fetches only what changed, and a long absence starts afresh', async () => {
  const [first] = postMany(2);
  await openChannel();
  channel.loses = 'received';

  channel.post();
  channel.erase(first);
  await server.closeSocket();
  await settle(1_000);
  expect(server.calls('GET /channels/:id/messages').at(-1)!.query).toEqual({ after: 2 });
  expect(held()).toEqual(channel.messages);

  postMany(limits.changePage + 10);
  await server.closeSocket();
  await settle(1_000);
  expect(held()).toEqual(channel.messages.slice(-limits.messagePage));
});

test('reading on from far back misses nothing that changed on the way', async () => {
  postMany(330);
  await openChannel();
  void loadAround(channelId, 1);
  await settle();
  server.on('GET /channels/:id/messages', ({ query }) => {
    const page = channel.page(query);
    if (query.before) {
      channel.erase(page.at(-1)!);
      channel.post();
    }
    return page;
  });

  while (transcripts.peek(channelId)!.hasLater) {
    void loadLater(channelId);
    await settle();
  }
  expect(held()).toEqual(channel.messages);
});

test('an earlier message that is erased while its page is on the way ends erased', async () => {
  const [first] = postMany(limits.messagePage + 5);
  await openChannel();
  server.on('GET /channels/:id/messages', ({ query }) => {
    const page = channel.page(query);
    if (query.before) channel.erase(first);
    return page;
  });

  void loadEarlier(channelId);
  await settle();

  expect(held()).toEqual(channel.messages);
  expect(held()![0].erased).toBe(true);
});

test('the latest page can be read offline, until the channel is no longer mine', async () => {
  postMany(limits.messagePage);
  await openChannel();
  postMany(5);
  await settle();

  server.state = 'down';
  await server.restartApp();
  expect(held()).toEqual(channel.messages.slice(5));

  server.state = 'up';
  server.on('GET /channels/:id/messages', () => refuse('not_found'));
  await transcripts.refresh(channelId);
  expect(held()).toBeUndefined();
});
