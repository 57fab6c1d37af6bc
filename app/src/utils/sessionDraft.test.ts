import { aSession, gym, spinning } from '../../test/records';
import {
  couldEndNextDay,
  draftOfSession,
  endingAt,
  firstOpenDay,
  newDraft,
  roomsLike,
  startingAt,
  startsInPast,
  suggestedEnd,
  weeklyCount,
} from './sessionDraft';

const zone = gym.timezone;
const hours = (startTime, endTime, endsNextDay = false) => ({ startTime, endTime, endsNextDay });
const draft = (fields = {}) => ({
  ...newDraft({ gymId: gym.id, conceptId: spinning.id, date: '2027-01-12' }),
  ...fields,
});

test.each([
  ['keeps the length', hours('18:00', '18:45'), hours('06:30', '07:15')],
  ['carries the end past midnight', hours('18:00', '19:00'), hours('23:30', '00:30', true)],
  ['counts midnight as the next day', hours('18:00', '19:00'), hours('23:00', '00:00', true)],
  ['brings the end back before midnight', hours('23:30', '00:30', true), hours('20:00', '21:00')],
  ['keeps a whole day', hours('10:00', '10:00', true), hours('08:00', '08:00', true)],
  ['leaves an end that was typed first', hours('18:00', '07:15'), hours('06:30', '07:15')],
  ['leaves the end when the start is emptied', hours('18:00', '19:00'), hours('', '19:00')],
  ['leaves the end when the start is retyped', hours('', '19:00', true), hours('18:15', '19:00')],
])('moving the start %s', (_, before, after) => {
  expect({ ...before, ...startingAt(after.startTime, before) }).toEqual(after);
});

test('an early end offers "ends next day" without turning it on, and a later one turns it off', () => {
  expect(endingAt('00:30', hours('23:30', '23:45')).endsNextDay).toBe(false);
  expect(couldEndNextDay(hours('23:30', '00:30'))).toBe(true);
  expect(couldEndNextDay(hours('23:30', ''))).toBe(false);
  expect(endingAt('01:00', hours('23:30', '00:30', true)).endsNextDay).toBe(true);
  expect(endingAt('23:55', hours('23:30', '00:30', true)).endsNextDay).toBe(false);
});

test("a session is edited in its gym's time", () => {
  const late = aSession({ start: '2027-01-12T22:30:00.000Z', end: '2027-01-12T23:30:00.000Z' });

  expect(draftOfSession(late, zone)).toMatchObject(hours('23:30', '00:30', true));
  expect(draftOfSession(late, 'America/New_York')).toMatchObject(hours('17:30', '18:30'));
});

test.each([
  [null, 1],
  ['', 1],
  ['2027-01-05', 1],
  ['2027-01-18', 1],
  ['2027-01-19', 2],
  ['2027-05-25', 20],
  ['2027-05-31', 20],
  ['2028-01-12', 53],
])('weekly from 12 January until %p makes %i', (repeatUntil, count) => {
  expect(weeklyCount(draft({ repeatUntil }))).toBe(count);
});

test('a series ends with the last term if that fits, and else after 20 weeks', () => {
  expect(suggestedEnd('2027-01-12', '2027-06-13')).toBe('2027-06-13');
  expect(suggestedEnd('2027-01-12', '2026-12-20')).toBe('2027-05-25');
  expect(suggestedEnd('2027-01-12')).toBe('2027-05-25');
  expect(suggestedEnd('')).toBe('');
});

test("the past is judged by the gym's clock, and a new draft never starts there", () => {
  const [before, after] = ['2027-01-12T16:59Z', '2027-01-12T17:01Z'].map(Date.parse);

  expect(startsInPast(draft(), before, zone)).toBe(false);
  expect(startsInPast(draft(), after, zone)).toBe(true);
  expect(firstOpenDay(before, zone)).toBe('2027-01-12');
  expect(firstOpenDay(after, zone)).toBe('2027-01-13');
});

test('typing narrows the rooms, and a chosen one keeps the others at hand', () => {
  const rooms = ['Studio 1', 'Övre salen'];

  expect(roomsLike(' öv', rooms)).toEqual(['Övre salen']);
  expect(roomsLike('Studio 1', rooms)).toEqual(rooms);
});
