import { Secret } from 'otpauth';
import { expect, test } from 'vitest';
import { stepOfCode } from './authenticator';

const { base32: secret } = Secret.fromLatin1('12345678901234567890');

// The RFC lists eight digits. A six-digit code is the last six of them.
test.each([
  [59, 0x1, '94287082'],
  [1_111_111_109, 0x23523ec, '07081804'],
  [1_111_111_111, 0x23523ed, '14050471'],
  [1_234_567_890, 0x273ef07, '89005924'],
  [2_000_000_000, 0x3f940aa, '69279037'],
  [20_000_000_000, 0x27bc86aa, '65353130'],
])("RFC 6238's SHA-1 vector at %i seconds", (seconds, step, code) => {
  expect(stepOfCode(secret, code.slice(-6), seconds * 1000)).toBe(step);
});

test('a code is valid one step early or late, and no more', () => {
  const isValidAfter = (steps: number) =>
    stepOfCode(secret, '005 924', (1_234_567_890 + steps * 30) * 1000) !== null;

  expect([-2, -1, 0, 1, 2].map(isValidAfter)).toEqual([false, true, true, true, false]);
});

test.each(['', '5924', '0059240', 'åäöåäö', '000000'])('"%s" is wrong', (code) => {
  expect(stepOfCode(secret, code, 1_234_567_890_000)).toBeNull();
});
