import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { toInstant, toWallClock } from './localTime';

const zones = ['UTC', ...Intl.supportedValuesOf('timeZone')];

function expectSameAsTemporal(shown, timezone) {
  const clock = { date: shown.toString().slice(0, 10), time: shown.toString().slice(11, 16) };
  const zoned = shown.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  const where = `${shown} in ${timezone}`;
  if (!shown.equals(zoned)) {
    expect(() => toInstant(clock, timezone), where).toThrow(/does not exist/);
    return;
  }
  const instant = new Date(zoned.epochMilliseconds).toISOString();
  expect(toInstant(clock, timezone), where).toBe(instant);
  expect(toWallClock(instant, timezone), where).toEqual(clock);
}

test('any minute of the century, in any zone, converts as in Temporal', () => {
  const start = Temporal.PlainDateTime.from('2000-01-01');
  fc.assert(
    fc.property(fc.constantFrom(...zones), fc.nat(100 * 365 * 24 * 60), (timezone, minutes) =>
      expectSameAsTemporal(start.add({ minutes }), timezone),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['Europe/Stockholm', '2027-03-28'],
  ['Europe/Stockholm', '2027-10-31'],
  ['Europe/London', '2027-10-31'],
  ['America/St_Johns', '2027-03-14'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Pacific/Apia', '2011-12-30'],
])('the days round the clock change in %s on %s convert as in Temporal', (timezone, day) => {
  const dayBefore = Temporal.PlainDateTime.from(day).subtract({ days: 1 });
  for (let minutes = 0; minutes < 3 * 24 * 60; minutes += 15) {
    expectSameAsTemporal(dayBefore.add({ minutes }), timezone);
  }
});
