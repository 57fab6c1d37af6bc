import { aSession } from '../../test/records';
import { countMatching, foldsBefore, passesFilter, plannedDays, slotOf } from './planningWeek';

const week = { from: '2027-01-11', to: '2027-01-17' };
const staffed = aSession({ start: '2027-01-12T06:00:00.000Z' });
const gap = aSession({ status: 'unstaffed' });
const cancelled = aSession({ status: 'cancelled', date: '2027-01-17' });
const sessions = [staffed, gap, cancelled];
const lunch = { id: 'lunch', start: '2027-01-12T11:00:00.000Z' };
const entriesWith = (filter) =>
  plannedDays(
    week,
    sessions.filter((session) => passesFilter(session, filter)),
    { '2027-01-12': [lunch] },
    filter,
  ).map(({ entries }) => entries);

test('events stand among the sessions by their start, unless a filter is on', () => {
  expect(entriesWith('all')).toEqual([[], [staffed, lunch, gap], [], [], [], [], [cancelled]]);
  expect(entriesWith('unstaffed').flat()).toEqual([gap]);
});

test('cancelled sessions are not counted', () => {
  const filters = ['all', 'unstaffed', 'swap_requested'];
  expect(filters.map((filter) => countMatching(sessions, filter))).toEqual([2, 1, 0]);
});

test('earlier days are folded only when they are in the way of something', () => {
  const days = plannedDays(
    week,
    [staffed, gap, aSession(), aSession({ date: '2027-01-14' })],
    {},
    'all',
  );

  expect(foldsBefore(days, '2027-01-12')).toBe(false);
  expect(foldsBefore(days, '2027-01-13')).toBe(true);
  expect(foldsBefore(days, '2027-01-15')).toBe(false);
});

test('a series keeps its slot from week to week, and shares it with no other entry', () => {
  const [thisWeek, nextWeek, postponed] = [1, 2, 3].map(() => aSession({ seriesId: 'mondays' }));
  const day = [nextWeek, postponed, gap, lunch];

  expect(slotOf(nextWeek, day)).toBe(slotOf(thisWeek, [thisWeek]));
  expect(new Set(day.map((entry) => slotOf(entry, day))).size).toBe(4);
});
