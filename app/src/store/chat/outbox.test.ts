import { renderHook } from '@testing-library/react-native';
import { timing } from '@/config/timing';
import { channelId, echoSocket } from '../../../test/echoSocket';
import { fakeServer, settle } from '../../../test/fakeServer';
import { hugo, maja } from '../../../test/records';
import { editDraft, useDraft } from './drafts';
import { transcripts } from './messages';
import { deliver, sendDraft, useOutbox } from './outbox';

const server = fakeServer();
const channel = echoSocket(server);

const picture = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg', width: 4, height: 3 };
const outgoing = () => useOutbox.getState();
const draftText = () => renderHook(() => useDraft(channelId)).result.current.text;

beforeEach(() => server.signIn());

test.each(['sent', 'received'] as const)(
  'a message whose %s frame is lost goes again on reconnect, and is posted once',
  async (direction) => {
    channel.loses = direction;
    sendDraft(channelId, maja.id, { text: ' Hello ' });
    await settle();
    expect(outgoing()).toHaveLength(1);

    channel.loses = 'nothing';
    await server.closeSocket();
    await settle(1_000);

    expect(outgoing()).toEqual([]);
    expect(channel.messages).toMatchObject([{ text: 'Hello' }]);
  },
);

test('a message that seemed to fail is cleared when it turns out to be posted', async () => {
  channel.loses = 'received';
  sendDraft(channelId, maja.id, { text: 'Hello' });
  await settle(timing.request);
  expect(outgoing()[0].failure?.code).toBe('timed_out');

  await transcripts.refresh(channelId);
  expect(outgoing()).toEqual([]);
});

test('a retry uploads the picture again only if the server has dropped it', async () => {
  server.on('POST /uploads', () => ({ id: `upload ${server.calls('POST /uploads').length}` }));
  channel.loses = 'sent';
  sendDraft(channelId, maja.id, { text: '', picture });
  await settle(timing.request + 1);
  await deliver(outgoing()[0]);
  expect(server.calls('POST /uploads')).toHaveLength(1);

  await server.emit({ type: 'error', id: outgoing()[0].id, code: 'image_gone', message: '' });
  channel.loses = 'nothing';
  await deliver(outgoing()[0]);
  expect(channel.messages).toMatchObject([{ imageId: 'upload 2' }]);
});

test('a draft and an unsent message outlive the app, and never reach the next user', async () => {
  channel.loses = 'sent';
  sendDraft(channelId, maja.id, { text: 'Unsent' });
  editDraft(channelId, { text: 'Half a thou' });
  await settle();
  channel.loses = 'nothing';

  await server.restartApp();
  await settle();
  expect(draftText()).toBe('Half a thou');
  expect(outgoing()).toMatchObject([{ text: 'Unsent', failure: expect.anything() }]);

  await server.signIn(hugo);
  expect(draftText()).toBe('');
  expect(outgoing()).toEqual([]);
  expect(channel.messages).toEqual([]);
});
