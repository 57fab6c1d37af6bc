import { expect, test } from 'vitest';
import { readSettings } from '../../settings';
import { isAllowedEndpoint } from './webPushHosts';

// Only text is compared here. Nothing is contacted.
test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://fcm.googleapis.com.example/a', false],
  ['https://fcm.googleapis.com@push.example/a', false],
  ['https://push.example/.push.apple.com', false],
  ['https://', false],
])('by default, %s is allowed: %s', (endpoint, allowed) => {
  expect(isAllowedEndpoint(endpoint)).toBe(allowed);
});

test("the operator's hosts take the place of the browsers' own", () => {
  const hosts = readSettings({ WEB_PUSH_HOSTS: 'Push.example, *.gym.example' }).WEB_PUSH_HOSTS;
  const endpoints = ['push.example:8443', 'a.gym.example', 'mygym.example', 'web.push.apple.com'];
  expect(endpoints.map((host) => isAllowedEndpoint(`https://${host}/a`, hosts))).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(() => readSettings({ WEB_PUSH_HOSTS: 'https://push.example' })).toThrow(
    'WEB_PUSH_HOSTS must be host names',
  );
});
