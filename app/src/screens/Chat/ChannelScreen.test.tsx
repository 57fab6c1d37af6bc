import { limits } from '@inhopp/contract/limits';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { FlatList, Linking } from 'react-native';
import { timing } from '@/config/timing';
import { channelList } from '@/store/chat/channels';
import { useOutbox } from '@/store/chat/outbox';
import { channelId, echoSocket } from '../../../test/echoSocket';
import { fakeServer, settle } from '../../../test/fakeServer';
import { openKeyboard, renderOnPhone, roomUnder } from '../../../test/phone';
import { aSession, hugo, maja } from '../../../test/records';
import { ChannelScreen } from './ChannelScreen';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///photo.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const context = (size) => ({
    resize: context,
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: `file:///cache/shrunk.${format}` }),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => context({ width: 3024, height: 4032 }) },
  };
});

const server = fakeServer();
const channel = echoSocket(server);
const Stack = createNativeStackNavigator();
const button = (name) => screen.getByRole('button', { name });

async function openChannel(user = maja, position?) {
  await server.signIn(user);
  await renderOnPhone(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Channel"
          component={ChannelScreen}
          initialParams={{ id: channelId, position }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await settle();
}

async function press(name) {
  fireEvent.press(button(name));
  await settle();
}

const listed = () => screen.UNSAFE_getByType(FlatList).props.data.map(({ position }) => position);

/** The phone reports that this is the lowest line in view. */
async function see(position) {
  const list = screen.UNSAFE_getByType(FlatList);
  const item = list.props.data.find((line) => line.position === position);
  fireEvent(list, 'viewableItemsChanged', { viewableItems: [{ item }] });
  await settle(300);
}

function postCard(fields = {}) {
  const session = aSession({ coachId: hugo.id });
  const swap = {
    id: 'swap',
    sessionId: session.id,
    requesterId: hugo.id,
    taggedUserIds: [maja.id],
    toUserIds: [],
    status: 'open',
    note: '',
    session,
    plan: null,
    ...fields,
  };
  return channel.post({ text: '', swap });
}

test('a message is typed above the keyboard, and one that is too long is kept', async () => {
  await openChannel();
  expect(screen.getByText('No messages yet')).toBeVisible();
  await openKeyboard(300);
  expect(roomUnder('Send')).toBe(300);

  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(limits.messageText + 1));
  expect(button('Send')).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/4,?000/);

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await press('Send');
  expect(screen.getByText('Hello')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('what was unread gets a line, and what arrives while I read further up stays unread', async () => {
  channel.post();
  await openChannel();
  expect(screen.getByText('New messages')).toBeVisible();
  await see(1);
  expect(channel.summary().unread).toBe(0);

  const scrollTo = (y) =>
    fireEvent(screen.UNSAFE_getByType(FlatList), 'scroll', {
      nativeEvent: { contentOffset: { y } },
    });
  scrollTo(900);
  channel.post();
  await settle();
  expect(button('Go to the latest, 1 unread')).toBeVisible();

  scrollTo(0);
  await see(2);
  expect(channel.summary().unread).toBe(0);
});

test.each([
  ['taken', 'assigned', 'An admin gave it to Maja Lind'],
  ['withdrawn', 'unassigned', 'Hugo Ek no longer leads the session'],
  ['withdrawn', 'cancelled', 'The session was cancelled'],
  ['withdrawn', 'admin_withdrew', 'An admin ended the request. Hugo Ek keeps the session'],
  ['withdrawn', null, 'The request was withdrawn'],
])('a card that is %s for the reason %s says so', async (status, reason, text) => {
  postCard({ status, reason, takenBy: maja.id });
  await openChannel();
  expect(screen.getByText(text)).toBeVisible();
});

test('a channel opens at the first of many unread, and only what is seen is read', async () => {
  while (channel.messages.length < 400) channel.post();
  channel.readPosition = 150;
  await openChannel();
  expect(screen.getByText('New messages')).toBeVisible();
  expect(screen.getByText('Message 151')).toBeVisible();
  expect(channel.summary().unread).toBe(250);

  await see(160);
  expect(channel.summary().unread).toBe(240);

  const list = screen.UNSAFE_getByType(FlatList);
  fireEvent(list, 'scrollBeginDrag');
  fireEvent(list, 'startReached');
  await settle();
  expect(listed()).toEqual(Array.from({ length: 200 }, (_, back) => 301 - back));

  await press('Go to the latest, 240 unread');
  await see(400);
  channel.post();
  await settle();
  expect(screen.getByText('Message 401')).toBeVisible();
});

test('a notification opens at its own message', async () => {
  while (channel.messages.length < 300) channel.post();
  channel.readPosition = 300;
  await openChannel(maja, 120);
  expect(screen.getByText('Message 120')).toBeVisible();
});

test('a web address opens, and other kinds of address stay text', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  channel.post({ text: 'See www.example.com/mix, not file:///secret' });
  await openChannel();

  fireEvent.press(screen.getByRole('link'));
  expect(openURL).toHaveBeenCalledWith('https://www.example.com/mix');
});

test('a long press deletes my own message, and only copies a colleague’s', async () => {
  channel.post({ text: 'Theirs' });
  channel.post({ text: 'Mine', senderId: maja.id });
  await openChannel();

  fireEvent(screen.getByText('Theirs'), 'longPress');
  expect(button('Copy text')).toBeVisible();
  expect(screen.queryByText('Delete message')).toBeNull();
  await press('Close');

  fireEvent(screen.getByText('Mine'), 'longPress');
  await press('Delete message');
  await press('Delete');
  expect(screen.getByText('Message deleted')).toBeVisible();
});

test('a photo is shrunk to JPEG, and shows its progress until it is posted', async () => {
  await openChannel();
  new File('file:///cache/shrunk.jpeg').create({ intermediates: true });
  const answerUpload = server.hold('POST /uploads');

  await press('Add an image');
  await press('Send');
  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  expect(useOutbox.getState()).toMatchObject([
    { picture: { uri: 'file:///cache/shrunk.jpeg', width: 1536, height: 2048 } },
  ]);

  await answerUpload({ id: 'photo' });
  expect(channel.messages).toMatchObject([{ imageId: 'photo' }]);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a card takes its own swap, and then names who took it', async () => {
  const card = postCard();
  server.on('POST /sessions/:id/take', ({ params }) => {
    channel.updateCard(card, { status: 'taken', takenBy: maja.id });
    return aSession({ id: params.id });
  });
  await openChannel();
  expect(screen.getByLabelText('Swap request')).toHaveTextContent(/Today, 18:00–18:45/);

  await settle(timing.aim);
  await press(/^Take/);

  expect(server.calls('POST /sessions/:id/take')).toMatchObject([{ body: { swapId: 'swap' } }]);
  expect(screen.getByText('Taken by Maja Lind')).toBeVisible();
});

test('a coach at another gym is told why the card is not for them', async () => {
  postCard();
  await openChannel({ ...maja, gymIds: [] });

  expect(screen.getByText('For coaches at Södermalm.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Take/ })).toBeNull();
});

test('a card is unread only while it asks me, with no call to find out', async () => {
  await openChannel();
  const fetches = server.calls('GET /channels').length;
  const unreadAfter = async (change) => {
    change();
    await settle();
    return channelList.peek()![0].unread;
  };

  expect(
    await unreadAfter(() => postCard({ toUserIds: ['other'], taggedUserIds: ['other'] })),
  ).toBe(0);
  expect(screen.getByText('For chosen colleagues.')).toBeVisible();
  const update = (fields) => () => channel.updateCard(channel.messages[0], fields);
  expect(await unreadAfter(update({ toUserIds: [], taggedUserIds: [maja.id] }))).toBe(1);
  expect(await unreadAfter(update({ note: 'Please' }))).toBe(1);
  expect(await unreadAfter(update({ status: 'taken', takenBy: hugo.id }))).toBe(0);
  expect(server.calls('GET /channels')).toHaveLength(fetches);
});
