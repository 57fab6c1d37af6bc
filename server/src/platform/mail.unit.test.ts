import { expect, test } from 'vitest';
import { defaultSender, withTlsDefault } from './mail';

test.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://10.0.0.5', true],
  ['smtp://127.0.0.1.example.com', true],
  ['smtp://user:password@localhost', true],
  ['smtp://mail.example.com?ignoreTLS=false', true],
  ['smtp://localhost:25', false],
  ['smtp://[::1]', false],
  ['smtp://mail.example.com?requireTLS=false', false],
  ['smtp://mail.example.com?ignoreTLS=true', false],
])('%s requires TLS: %s', (url, required) => {
  expect(withTlsDefault(url).includes('requireTLS=true')).toBe(required);
});

test('without PUBLIC_URL, mail is from the address that logs in', () => {
  const smtpUrl = 'smtps://gym%40puls.example:secret@mail.example.com';
  expect(defaultSender(smtpUrl)).toBe('gym@puls.example');
  expect(defaultSender(smtpUrl, 'https://app.puls.example')).toBe('no-reply@app.puls.example');
});
