import { aSession } from '../../test/records';
import { hourBands } from './hourBands';
import { countByFilter, foldsBefore, plannedDays, slotOf } from './planningWeek';

const week = { from: '2027-01-11', to: '2027-01-17' };
const staffed = aSession({ start: '2027-01-12T06:00:00.000Z' });
const gap = aSession({ status: 'unstaffed' });
const cancelled = aSession({ status: 'cancelled', date: '2027-01-17' });
const sessions = [staffed, gap, cancelled];
const lunch = { id: 'lunch', start: '2027-01-12T11:00:00.000Z' };

test('events stand among the sessions by their start', () => {
  const days = plannedDays(week, sessions, { '2027-01-12': [lunch] }).map(({ entries }) => entries);
  expect(days).toEqual([[], [staffed, lunch, gap], [], [], [], [], [cancelled]]);
});

test("the same hour on the gym's clock lines up, also on the day that the clocks change", () => {
  const saturday = aSession({ date: '2027-03-27', start: '2027-03-27T09:00:00.000Z' });
  const early = aSession({ date: '2027-03-28', start: '2027-03-28T07:00:00.000Z' });
  const sunday = aSession({ date: '2027-03-28', start: '2027-03-28T08:30:00.000Z' });
  const camp = { id: 'camp', start: '2027-03-27T17:00:00.000Z' };
  const days = plannedDays({ from: '2027-03-27', to: '2027-03-28' }, [saturday, early, sunday], {
    '2027-03-27': [camp],
    '2027-03-28': [camp],
  });

  expect(hourBands(days, 'Europe/Stockholm')).toEqual([
    { hour: '', rows: [[[], [camp]]] },
    { hour: '09', rows: [[[], [early]]] },
    { hour: '10', rows: [[[saturday], [sunday]]] },
    { hour: '18', rows: [[[camp], []]] },
  ]);
});

test('equal starts share a row, whatever else starts in their hour', () => {
  const [monday, early, tuesday] = ['11T08:30', '12T08:00', '12T08:30'].map((at) =>
    aSession({ date: `2027-01-${at.slice(0, 2)}`, start: `2027-01-${at}:00.000Z` }),
  );
  const days = plannedDays({ ...week, to: '2027-01-12' }, [monday, early, tuesday], {});

  expect(hourBands(days, 'UTC')[0].rows).toEqual([
    [[], [early]],
    [[monday], [tuesday]],
  ]);
});

test('cancelled sessions are not counted', () => {
  expect(countByFilter(sessions)).toEqual({ all: 2, unstaffed: 1, swap_requested: 0 });
});

test('earlier days are folded only when they are in the way of something', () => {
  const days = plannedDays(week, [staffed, gap, aSession(), aSession({ date: '2027-01-14' })], {});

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
