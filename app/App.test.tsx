import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashGuard } from '@/components/features/frame/CrashGuard';
import { openScreen } from '@/navigation/ref';
import { serverAddress } from '@/services/serverAddress';
import { tokenVault } from '@/services/tokenVault';
import { App } from './App';
import { fakeServer, settle } from './test/fakeServer';
import { maja } from './test/records';

const server = fakeServer();

async function openApp() {
  render(<App />);
  await settle();
  await settle();
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

test('a new phone asks for the server once, and then for the password', async () => {
  await AsyncStorage.clear();
  await tokenVault.write('left in the keychain by an earlier install');
  await openApp();
  expect(await tokenVault.read()).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Address'), ' Puls.test/app/sign-in ');
  await press('Connect');
  expect(screen.getByText(/Inhopp does not answer/)).toBeOnTheScreen();

  server.on('GET /about', () => ({ product: 'inhopp', mail: true }));
  await press('Connect');
  expect(serverAddress()).toBe('https://puls.test');

  server.on('POST /auth/login', () => ({ token: 'a new token', user: maja }));
  fireEvent.changeText(screen.getByLabelText('Email'), maja.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'burpees before breakfast');
  await press('Sign in');
  expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
  expect(await tokenVault.read()).toBe('a new token');
});

test('a token with no cached user waits for the server, and is not thrown away', async () => {
  await tokenVault.write('a token');
  server.on('GET /me', () => maja);
  server.state = 'down';
  await openApp();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  server.state = 'up';
  await settle(3_000);
  act(() => openScreen('More'));
  await settle();
  expect(screen.getByText('Maja Lind')).toBeOnTheScreen();
});

test('a screen that fails offers a way on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let session;
  const Room = () => <Text>{session.room}</Text>;
  render(
    <CrashGuard>
      <Room />
    </CrashGuard>,
  );
  session = { room: 'Studio 1' };
  await press('Start again');
  expect(screen.getByText('Studio 1')).toBeOnTheScreen();
  logged.mockRestore();
});
