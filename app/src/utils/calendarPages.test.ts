import { monthPageOf, turnPage } from './calendarPages';

const today = '2027-01-12';

test("a month's page is whole weeks from Monday", () => {
  expect(monthPageOf('2027-01-20')).toEqual({ from: '2026-12-28', to: '2027-01-31' });
  expect(monthPageOf('2027-02-28')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  expect(monthPageOf('2028-02-29')).toEqual({ from: '2028-01-31', to: '2028-03-05' });
});

test('turning a week keeps the weekday, but lands on today in this week', () => {
  expect(turnPage('2027-01-15', 'week', 1, today)).toBe('2027-01-22');
  expect(turnPage('2027-01-22', 'week', -1, today)).toBe(today);
  expect(turnPage('2027-01-04', 'week', -1, today)).toBe('2026-12-28');
});

test('turning a month from the 31st skips no month', () => {
  expect(turnPage('2027-01-31', 'month', 1, today)).toBe('2027-02-01');
  expect(turnPage('2027-01-31', 'month', -1, today)).toBe('2026-12-01');
  expect(turnPage('2027-02-01', 'month', -1, today)).toBe(today);
});
