import { act, fireEvent, screen } from '@testing-library/react-native';
import { showLanguage } from '@/i18n';
import { useFeedback } from '@/store/feedback';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { aNotice, openWithPush } from '../../../test/push';
import { hugo, maja } from '../../../test/records';

const server = fakeServer();

beforeEach(() => server.signIn());

test('the bell opens an inbox that follows the language and forgets who has left', async () => {
  server.on('GET /notifications', () => [aNotice({ kind: 'tagged' })]);
  server.on('GET /notifications/unread', () => ({ unread: 1 }));
  await openWithPush();

  fireEvent.press(screen.getByRole('button', { name: 'Notifications, 1 unread' }));
  await settle();
  expect(screen.getByRole('button', { name: 'Hugo Ek asks for a swap' })).toHaveTextContent(
    /Spinning · Tue 12 Jan 18:00/,
  );

  await server.emit({ type: 'person_removed', id: hugo.id });
  await act(async () => showLanguage('sv'));
  expect(
    screen.getByRole('button', { name: 'Tidigare instruktör söker vikarie' }),
  ).toHaveTextContent(/tis 12 jan/);
});

test('a switch flips at once, and back with a word if it is not saved', async () => {
  server.on('GET /me/notification-prefs', () => ({
    userId: maja.id,
    chat: true,
    swaps: true,
    assigned: true,
  }));
  const answer = server.hold('PATCH /me/notification-prefs');
  await openWithPush('NotificationSettings');
  const chat = () => screen.getByRole('switch', { name: /Chat messages/ });

  fireEvent.press(chat());
  await settle();
  expect(chat()).not.toBeChecked();
  await answer(refuse('server_error'));

  expect(server.calls('PATCH /me/notification-prefs')[0].body).toEqual({ chat: false });
  expect(chat()).toBeChecked();
  expect(useFeedback.getState().toast?.kind).toBe('error');
});
