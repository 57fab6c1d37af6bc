import { expect, test } from '@jest/globals';
import { getFixedT } from 'i18next';
import '@/i18n';
import { dateWordsIn } from './dateWords';
import { dayIn, daysOf, isDay, minutesBetween, weekOf } from './days';

const en = dateWordsIn('en', getFixedT('en'));
const sv = dateWordsIn('sv', getFixedT('sv'));
const stockholm = 'Europe/Stockholm';
const now = '2027-01-12T15:00:00Z';

test('a device in New York shows a Stockholm 18:00 as 18:00', () => {
  expect(new Date(now).getHours()).toBe(10);
  expect(en.time('2027-01-12T17:00:00Z', stockholm)).toBe('18:00');
  expect(en.time('2027-07-12T16:00:00Z', stockholm)).toBe('18:00');
});

test.each([
  ['an hour that New York skips', '2027-03-14T01:30:00Z', '02:30'],
  ['just before summer time', '2027-03-28T00:59:00Z', '01:59'],
  ['the start of summer time', '2027-03-28T01:00:00Z', '03:00'],
  ['the first 02:30 in autumn', '2027-10-31T00:30:00Z', '02:30'],
  ['the second 02:30 in autumn', '2027-10-31T01:30:00Z', '02:30'],
])('%s', (_, instant, time) => expect(en.time(instant, stockholm)).toBe(time));

test.each([
  ['UTC', '15:00'],
  ['Asia/Kathmandu', '20:45'],
  ['America/St_Johns', '11:30'],
])('the time in %s', (zone, time) => expect(en.time(now, zone)).toBe(time));

test('23:30–00:30 is 60 minutes on the start day', () => {
  const span = { start: '2027-01-12T22:30:00Z', end: '2027-01-12T23:30:00Z' };
  expect(en.timeSpan(span, stockholm)).toBe('23:30–00:30');
  expect(minutesBetween(span.start, span.end)).toBe(60);
  expect([dayIn(span.start, stockholm), dayIn(span.end, stockholm)]).toEqual([
    '2027-01-12',
    '2027-01-13',
  ]);
});

test('2027-01-03 is in week 53, and 2027-01-04 is Monday of week 1', () => {
  expect([en.week('2027-01-03'), sv.week('2027-01-04'), sv.weekday('2027-01-04')]).toEqual([
    'Week 53',
    'Vecka 1',
    'mån',
  ]);
  expect(weekOf('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(weekOf('2027-01-04').from).toBe('2027-01-04');
});

test('a week with a clock change has seven days', () => {
  expect(
    daysOf(weekOf('2027-03-14'))
      .map((day) => day.slice(8))
      .join(),
  ).toBe('08,09,10,11,12,13,14');
});

test.each([
  [(words) => words.longDay('2027-01-12'), 'Tuesday 12 January', 'tisdag 12 januari'],
  [(words) => words.month('2027-01-12'), 'January', 'Januari'],
  [(words) => words.daySpan(weekOf('2027-01-12')), '11–17 January', '11–17 januari'],
  [(words) => words.daySpan(weekOf('2027-01-01')), '28 Dec – 3 Jan', '28 dec – 3 jan'],
  [
    (words) => words.moment('2027-01-16T09:00:00Z', stockholm, now),
    'Sat 16 Jan, 10:00',
    'Lör 16 jan, 10:00',
  ],
  [
    (words) => words.momentInText('2027-01-12T23:30:00Z', stockholm, now),
    'tomorrow 00:30',
    expect.stringMatching(/^i ?morgon 00:30$/),
  ],
  [(words) => words.duration(255), '4 h 15 min', '4 tim 15 min'],
  [(words) => words.relative('2027-01-12T17:00:00Z', now), 'In 2 h', 'Om 2 tim'],
  [(words) => words.relative('2027-01-11T15:00:00Z', now), '1 day ago', 'För 1 dag sedan'],
])('wording %#', (write, english, swedish) => {
  expect([write(en), write(sv)]).toEqual([english, swedish]);
});

test('only real days are days', () => {
  expect(['2027-02-28', '2027-02-30', '2027-2-3', 'soon', ''].filter(isDay)).toEqual([
    '2027-02-28',
  ]);
});

test('a day in full has its year unless that is this one', () => {
  expect(en.fullDay('2021-01-12', '2027-01-12')).toBe('Tuesday 12 January 2021');
  expect(sv.fullDay('2021-01-12', '2027-01-12')).toBe('Tisdag 12 januari 2021');
  expect(sv.fullDay('2027-01-12', '2027-12-31')).toBe('Tisdag 12 januari');
});

test.each(['2027-03-20', '2027-10-23'])('every hour is right in the 16 days from %s', (from) => {
  const clock = new Intl.DateTimeFormat('sv', { timeZone: stockholm, timeStyle: 'short' });
  const hours = Array.from({ length: 16 * 24 }, (_, hour) => Date.parse(from) + hour * 3_600_000);
  expect(hours.map((at) => en.time(at, stockholm))).toEqual(hours.map((at) => clock.format(at)));
});
