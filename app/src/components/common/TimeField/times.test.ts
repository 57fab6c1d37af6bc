import { readTime } from './times';

test.each([
  ['18:30', '18:30'],
  ['18.30', '18:30'],
  ['1830', '18:30'],
  ['630', '06:30'],
  ['130', '01:30'],
  ['18', '18:00'],
  ['0', '00:00'],
  ['24:00', ''],
  ['18:60', ''],
  ['18:3', ''],
  ['6:30 PM', ''],
])('reads the typed time "%s" as "%s"', (text, time) => {
  expect(readTime(text)).toBe(time);
});
