import { openingDay, readDay } from './days';

test.each([
  ['2027-01-12', '2027-01-12'],
  [' 20270112 ', '2027-01-12'],
  ['2028-02-29', '2028-02-29'],
  ['2027-02-29', ''],
  ['2027-13-01', ''],
  ['12/01/2027', ''],
  ['', ''],
])('reads the typed day "%s" as "%s"', (text, day) => {
  expect(readDay(text)).toBe(day);
});

test('a picker opens within its range', () => {
  const range = { min: '2021-01-10', max: '2021-01-20' };
  expect(openingDay('2021-01-01', range)).toBe('2021-01-10');
  expect(openingDay('2021-01-12', range)).toBe('2021-01-12');
  expect(openingDay('', range)).toBe('2021-01-20');
});
