import { expect, test } from 'vitest';
import { usePushServices } from '../../../test/pushServices';
import { readSettings } from '../../settings';
import { StartupError } from '../startupError';
import { createPhoneSenders } from './senders';

const services = usePushServices();
const sendersWith = (changes: object) =>
  createPhoneSenders(readSettings({ ...services.env, ...changes }));

test('each platform is set up on its own', () => {
  expect(createPhoneSenders(readSettings({}))).toEqual({ ios: null, android: null });
  expect(sendersWith({ FCM_URL: '', FCM_KEY_FILE: '' })).toEqual({
    ios: expect.anything(),
    android: null,
  });
});

test.each([
  [() => ({ APNS_KEY_ID: '', APNS_TEAM_ID: '' }), 'APNS_URL also needs APNS_KEY_ID, APNS_TEAM_ID'],
  [() => ({ FCM_KEY_FILE: '' }), 'FCM_URL also needs FCM_KEY_FILE'],
  [() => ({ APNS_TEAM_ID: 'Puls AB' }), 'APNS_TEAM_ID must be 10 capital letters and digits'],
  [
    (env) => ({ APNS_KEY_FILE: `${env.APNS_KEY_FILE}.old` }),
    'APNS_KEY_FILE cannot be read (ENOENT)',
  ],
  [(env) => ({ APNS_KEY_FILE: env.FCM_KEY_FILE }), 'APNS_KEY_FILE must be a .p8 key from Apple'],
  [
    (env) => ({ FCM_KEY_FILE: env.APNS_KEY_FILE }),
    "FCM_KEY_FILE must be a Firebase service account's JSON key",
  ],
])('bad keys get one clear line (%#)', (changes, line) => {
  expect(() => sendersWith(changes(services.env))).toThrow(new StartupError(line));
});
