import { renderHook } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { timing } from '@/config/timing';
import { keptImages } from '@/services/keptImages';
import { channelId, echoSocket } from '../../../test/echoSocket';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { hugo, maja } from '../../../test/records';
import { signOut } from '../signIn';
import { editDraft, setDraftPicture, useDraft } from './drafts';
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
  const answer = server.hold('GET /channels/:id/messages');
  await settle(timing.request);
  expect(outgoing()[0].failure?.code).toBe('timed_out');

  await answer(channel.messages);
  expect(outgoing()).toEqual([]);
});

test('a message that was posted as the app closed is cleared without opening its channel', async () => {
  channel.loses = 'received';
  sendDraft(channelId, maja.id, { text: 'Hello' });
  await settle();

  await server.restartApp();
  await settle();
  expect(outgoing()).toEqual([]);
  expect(channel.messages).toHaveLength(1);
});

describe('text that is written after a picture', () => {
  const posted = () => channel.messages.map(({ text }) => text);

  async function sendBoth() {
    const answerUpload = server.hold('POST /uploads');
    sendDraft(channelId, maja.id, { text: 'Bike 14', picture });
    sendDraft(channelId, maja.id, { text: 'That one' });
    await settle();
    expect(posted()).toEqual([]);
    return answerUpload;
  }

  test('waits for it, also through a failure', async () => {
    const answerUpload = await sendBoth();
    await answerUpload(refuse('server_error'));
    expect(posted()).toEqual([]);

    void deliver(outgoing()[1]);
    await settle();
    await answerUpload({ id: 'photo' });
    expect(posted()).toEqual(['Bike 14', 'That one']);
  });

  test('goes on if the picture is refused', async () => {
    await (
      await sendBoth()
    )(refuse('not_an_image'));
    expect(posted()).toEqual(['That one']);
  });
});

test('a picture that the device has lost is never replaced by its caption alone', async () => {
  server.on('POST /uploads', () => refuse('server_error'));
  sendDraft(channelId, maja.id, { text: 'Bike 14', picture });
  await settle();
  await server.restartApp();
  await settle();

  await deliver(outgoing()[0]);
  expect(outgoing()).toMatchObject([{ text: 'Bike 14', failure: { code: 'image_gone' } }]);
  expect(channel.messages).toEqual([]);
});

test("a picked picture is copied out of the phone's cache, and erased at sign-out", async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  await picked.write('pixels');
  setDraftPicture(channelId, { ...picture, uri: picked.uri });
  await settle();
  picked.delete();
  expect(await new File(await keptImages.uriOf(maja.id, picture.name)).text()).toBe('pixels');

  await signOut();
  expect(await keptImages.uriOf(maja.id, picture.name)).toBeUndefined();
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
