import { asHours, stepPeriod } from './hours';

test('hours are written from minutes, also past a day', () => {
  expect([0, 60, 65, 5280].map(asHours)).toEqual(['0:00', '1:00', '1:05', '88:00']);
});

test.each([
  ['a month', '2028-01-01 2028-01-31', '2028-02-01 2028-02-29'],
  ['a pay period', '2026-12-16 2027-01-15', '2027-01-16 2027-02-15'],
  ['a fortnight', '2027-03-15 2027-03-28', '2027-03-29 2027-04-11'],
])('%s steps to the next and back, leaving no day out', (_, first, second) => {
  const [one, next] = [first, second].map((days) => ({
    from: days.slice(0, 10),
    to: days.slice(11),
  }));
  expect(stepPeriod(one, 1)).toEqual(next);
  expect(stepPeriod(next, -1)).toEqual(one);
});
