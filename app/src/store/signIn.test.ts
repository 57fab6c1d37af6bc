import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentLanguage } from '@/i18n';
import { isOnline } from '@/services/connectivity';
import { signOutVault, tokenVault } from '@/services/tokenVault';
import { kept } from '@/services/userStorage';
import { fakeServer, refuse, settle } from '../../test/fakeServer';
import { hugo, maja } from '../../test/records';
import { directory } from './directory';
import { currentUser, putMe, restoreSignIn, signIn, signOut, useSignIn } from './signIn';

const server = fakeServer();

async function endSignIn(code) {
  server.on('POST /auth/socket-ticket', () => refuse(code));
  await server.closeSocket(4401);
}

test.each(['down', 'silent'])(
  'started with the server %s, I am offline and still signed in',
  async (state) => {
    await server.signIn();
    server.state = state;
    await server.restartApp();
    await settle(6_000);
    expect(isOnline()).toBe(false);

    await settle(120_000);
    expect(currentUser()).toEqual(maja);
    expect(directory.peek().gyms).toHaveLength(1);
  },
);

test.each(['up', 'down'])(
  'sign-out leaves nothing of mine on the device, with the server %s',
  async (state) => {
    await server.signIn();
    await kept.write('draft', 'Four climbs');
    server.state = state;
    await signOut();
    await settle();

    expect(await AsyncStorage.getAllKeys()).toEqual(['inhopp.server']);
    expect(await tokenVault.read()).toBeNull();
    expect(directory.peek()).toBeUndefined();
    expect(server.calls('POST /auth/logout')[0].headers.Authorization).toMatch(/^Bearer ./);
  },
);

test('an ended sign-in keeps unsynced work for its owner alone', async () => {
  await server.signIn(maja);
  await kept.write('draft', 'Four climbs');
  await endSignIn('signed_out');
  expect(useSignIn.getState()).toEqual({ endedBecause: 'signed_out' });

  server.on('POST /auth/socket-ticket', () => ({ token: 'ticket' }));
  await server.signIn(hugo);
  expect(kept.read('draft')).toBeUndefined();
  await signOut();
  await server.signIn(maja);
  expect(kept.read('draft')).toBe('Four climbs');
});

test('a sign-out just after the server ended the sign-in still wipes', async () => {
  await server.signIn();
  await kept.write('draft', 'Four climbs');
  await endSignIn('signed_out');
  await signOut();
  expect(await AsyncStorage.getAllKeys()).toEqual(['inhopp.server']);
});

test('a deactivated coach is signed out and told why', async () => {
  await server.signIn();
  await endSignIn('deactivated');
  expect(useSignIn.getState()).toEqual({ endedBecause: 'deactivated' });
});

test('a wrong password is a refusal, not an ended sign-in', async () => {
  server.on('POST /auth/login', () => refuse('wrong_credentials'));
  await expect(signIn({ email: maja.email, password: 'x' })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  expect(useSignIn.getState().endedBecause).toBeUndefined();
});

test('a token that the cached user did not have starts by asking whose it is', async () => {
  await server.signIn();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await signOut();
  await AsyncStorage.multiSet(stored);
  await tokenVault.write('the token of someone else');
  await restoreSignIn();
  expect(useSignIn.getState()).toEqual({ identifying: true });
});

test('my new language applies at once, and an older answer does not undo it', async () => {
  await server.signIn();
  const answer = server.hold('GET /me');
  await server.emit({ type: 'ready' });
  putMe({ ...maja, language: 'sv' });
  expect(currentLanguage()).toBe('sv');
  await answer(maja);
  expect(currentLanguage()).toBe('sv');
});

test('a sign-out made offline reaches its server once that answers, also after a restart', async () => {
  await server.signIn();
  const bearer = `Bearer ${await tokenVault.read()}`;
  const heard = [];
  server.on('POST /auth/logout', ({ headers }) => void heard.push(headers.Authorization));
  server.state = 'down';
  await signOut();
  await settle();
  await server.restartApp();
  await settle();
  expect(heard).toEqual([]);

  server.state = 'up';
  await server.signIn(hugo);
  expect(heard).toEqual([bearer]);
  expect(await signOutVault.read()).toBeNull();
  expect(currentUser()).toEqual(hugo);
});

test('a sign-out is kept through a server fault, and dropped once the sign-in has ended anyway', async () => {
  await server.signIn();
  server.on('POST /auth/logout', () => refuse('server_error'));
  await signOut();
  await settle();
  expect(await signOutVault.read()).not.toBeNull();

  server.on('POST /auth/logout', () => refuse('signed_out'));
  await server.restartApp();
  await settle();
  expect(await signOutVault.read()).toBeNull();
});
