import { describe, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { reportServer } from '@/services/connectivity';
import { currentToken } from '@/services/token';
import { useFeedback } from '@/store/feedback';
import { currentUser, signIn, signOut, useSignIn } from '@/store/signIn';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { openKeyboard, renderOnPhone } from '../../../test/phone';
import { maja } from '../../../test/records';
import { ForgotPasswordScreen } from '../SignIn/ForgotPassword';
import { SignInCodeScreen } from '../SignIn/SignInCodeScreen';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { TwoStepScreen } from './TwoStep';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const server = fakeServer();
const { Navigator, Screen } = createNativeStackNavigator();
const password = 'burpees before breakfast';

async function open(name, component) {
  await renderOnPhone(
    <NavigationContainer>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name={name} component={component} />
      </Navigator>
    </NavigationContainer>,
  );
  await settle();
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

test('my data goes to the share sheet as a JSON file, which sign-out erases', async () => {
  const data = { exportedAt: '2027-01-12T09:00:00.000Z', profile: maja };
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, file: File) => {
      await file.write(JSON.stringify(data));
      return file;
    });
  await server.signIn();
  await open('Account', AccountScreen);

  await press(/Download my data/);

  expect(download).toHaveBeenCalledWith('https://inhopp.test/me/export', expect.anything(), {
    headers: { Authorization: `Bearer ${currentToken()}` },
    idempotent: true,
  });
  const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
  expect(uri).toMatch(/inhopp-2027-01-12\.json$/);
  expect(options).toMatchObject({ mimeType: 'application/json' });
  expect(JSON.parse(await new File(uri).text())).toEqual(data);
  await act(signOut);
  expect(new File(uri).exists).toBe(false);
});

test('the language switches at once, and back if it cannot be saved', async () => {
  await server.signIn();
  await open('Account', AccountScreen);
  const answer = server.hold('PATCH /me');

  await press('Svenska', 'radio');
  expect(screen.getByText('Byt lösenord')).toBeOnTheScreen();
  await answer(refuse('server_error'));

  expect(screen.getByText('Change password')).toBeOnTheScreen();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('offline, only signing out is left', async () => {
  await server.signIn();
  server.state = 'down';
  reportServer(false);
  await open('Account', AccountScreen);

  for (const name of [/Change password/, /Two-step/, /Download my data/, /Delete account/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(screen.getByRole('button', { name })).toHaveTextContent(/Needs connection/);
  }
  expect(screen.getByRole('radio', { name: 'Svenska' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('a deletion that fails says so, and leaves me signed in', async () => {
  server.on('GET /me/deletion', () => ({ futureSessions: 3, lastAdminOf: null }));
  server.on('DELETE /me', () => refuse('server_error'));
  await server.signIn();
  await open('DeleteAccount', DeleteAccountScreen);
  expect(screen.getByText('3 upcoming sessions lose their coach')).toBeOnTheScreen();

  await type(/DELETE/, 'DELETE ');
  await type('Password', password);
  await press('Delete my account');

  expect(screen.getByText('Could not delete your account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(password);
  expect(currentUser()).toEqual(maja);
});

test('a deletion whose answer never came is not followed by "Sign in again"', async () => {
  server.on('GET /me/deletion', () => ({ futureSessions: 0, lastAdminOf: null }));
  await server.signIn();
  await open('DeleteAccount', DeleteAccountScreen);
  await type(/DELETE/, 'DELETE');
  await type('Password', password);
  server.state = 'down';
  await press('Delete my account');
  await settle(10_000);

  server.on('GET /me', () => refuse('signed_out'));
  server.on('GET /auth/outcome', () => ({ outcome: 'saved' }));
  server.state = 'up';
  act(() => reportServer(true));
  await settle(1_000);

  expect(useSignIn.getState()).toEqual({});
  expect(useFeedback.getState().toast?.text).toBe('Your account has been deleted');
});

test('a phone with no authenticator app is told so', async () => {
  const uri = 'otpauth://totp/Inhopp?secret=ABCDEFGH';
  server.on('POST /me/2fa', () => ({ secret: 'ABCDEFGH', uri }));
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app'));
  await server.signIn();
  await open('TwoStep', TwoStepScreen);
  await type('Password', password);
  await press('Continue');

  await press('Open in authenticator');

  expect(openURL).toHaveBeenCalledWith(uri);
  expect(useFeedback.getState().toast?.text).toMatch(/No authenticator app/);
});

describe('on a server without mail', () => {
  async function openSignedOut(name, component) {
    server.on('GET /about', () => ({ product: 'inhopp', mail: false }));
    server.on('POST /auth/login', () => ({ codeRequired: true, challenge: 'a challenge' }));
    await signIn({ email: maja.email, password });
    await open(name, component);
  }

  test('a forgotten password leads to the admin', async () => {
    await openSignedOut('ForgotPassword', ForgotPasswordScreen);

    expect(screen.getByText('Ask your gym admin')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  test('the code screen offers autofill but no mail, and makes room for the keyboard', async () => {
    await openSignedOut('SignInCode', SignInCodeScreen);
    expect(screen.getByText('Every class has a coach.')).toBeVisible();

    await openKeyboard(336);

    expect(screen.queryByText('Every class has a coach.')).toBeNull();
    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
    expect(screen.queryByText('Email me a code')).toBeNull();
  });

  test('the recovery-code step does not speak of the authenticator', async () => {
    await openSignedOut('SignInCode', SignInCodeScreen);
    expect(screen.getByText(/authenticator/)).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Use a recovery code'));

    expect(screen.queryByText(/authenticator/)).toBeNull();
    expect(screen.getByText(/recovery codes that you saved/)).toBeOnTheScreen();
  });

  test('a code is sent with its sixth digit, and a late one leads back to sign-in', async () => {
    server.on('POST /auth/verify', () => refuse('challenge_expired'));
    await openSignedOut('SignInCode', SignInCodeScreen);

    await type('6-digit code', '12345');
    expect(server.calls('POST /auth/verify')).toEqual([]);
    await type('6-digit code', '123456');

    expect(screen.getByText('That took too long. Sign in again')).toBeOnTheScreen();
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
  });
});
