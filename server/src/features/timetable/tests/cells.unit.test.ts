import { expect, test } from 'vitest';
import { read, readBriefly } from '../../../../test/timetable';

const onDays = (...days: string[]) => ['Dag;Tid;Pass', ...days.map((day) => `${day};18-19;Yoga`)];
const daysIn = async (...input: Parameters<typeof read>) =>
  (await readBriefly(...input)).map((row) => row.split(' ')[0]).join(' ');

test.each([
  ['2027-01-12', '2027-01-12'],
  ['2027/1/12', '2027-01-12'],
  ['20270112', '2027-01-12'],
  ['46399', '2027-01-12'],
  ['2027-01-12 00:00:00', '2027-01-12'],
  ['2027-01-11T23:00:00Z', '2027-01-12'],
  ['2027-01-12T00:00:00.000Z', '2027-01-12'],
  ['12 januari 2027', '2027-01-12'],
  ['tisdag den 12:e jan.', '2027-01-12'],
  ['Tuesday, January 12th, 2027', '2027-01-12'],
  ['12-Jan-27', '2027-01-12'],
  ['tis 12/1 2027', '2027-01-12'],
  ['27-01-12', '2027-01-12'],
  ['13.01.2027', '2027-01-13'],
  ['1/13/27', '2027-01-13'],
  ['3/3/2027', '2027-03-03'],
  ['28 dec', '2026-12-28'],
  ['MÅNDAGAR', '1'],
  ['Thurs.', '4'],
  ['Mon, Wed & Fri', '1 3 5'],
  ['fre–mån', '5 6 7 1'],
  ['Vardagar', '1 2 3 4 5'],
  ['2027-02-29', 'unreadable_day'],
  ['1927-01-12', 'unreadable_day'],
  ['Varannan måndag', 'unreadable_day'],
  ['2', 'unreadable_day'],

  ['Monday 12 January 2027', 'wrong_weekday'],
  ['01/02/2027', 'ambiguous_date'],
])('the day %s is %s', async (written, meant) => {
  expect(await daysIn(onDays(written))).toBe(meant);
});

test('day or month first is settled by the other dates, or else asked', async () => {
  expect(await daysIn(onDays('01/02/2027', '13/02/2027'))).toBe('2027-02-01 2027-02-13');
  expect(await daysIn(onDays('01/02/2027', '01/13/2027'))).toBe('2027-01-02 2027-01-13');
  expect(await daysIn(onDays('01/02/2027', '01/13/2027', '13/01/2027'))).toMatch(/^ambiguous_date/);

  const open = onDays('01/02/2027', '03/02/2027');
  expect((await read(open)).dateQuestion).toEqual({
    example: '01/02/2027',
    readings: [
      { order: 'dayFirst', date: '2027-02-01' },
      { order: 'monthFirst', date: '2027-01-02' },
    ],
  });
  expect(await daysIn(open, { dateOrder: 'monthFirst' })).toBe('2027-01-02 2027-03-02');
});

test.each([
  ['18.00;19.00;', '18:00-19:00'],
  ['kl. 18;19:00:00;', '18:00-19:00'],
  ['630;0715;', '06:30-07:15'],
  ['18.3;19,15;', '18:30-19:15'],
  ['0.75;0,78125;', '18:00-18:45'],
  ['6:30 PM;7:15 p.m.;', '18:30-19:15'],
  ['12:00 AM;12:30am;', '00:00-00:30'],
  ['Noon;1 PM;', '12:00-13:00'],
  ['15:00 - 16:00;;', '15:00-16:00'],
  ['6:30–7:15pm;;', '18:30-19:15'],
  ['11:30 to 12:15 PM;;', '11:30-12:15'],
  ['6:30p;7:20;', '18:30-19:20'],
  ['23:30;00:30;', '23:30-00:30'],
  ['23:00;24:00;', '23:00-00:00'],
  ['18:00;;45', '18:00-18:45'],
  ['18:00;;1 h 15 min', '18:00-19:15'],
  ['18:00;;1,5 tim', '18:00-19:30'],
  ['18:00;;0:55', '18:00-18:55'],
  ['18:00;;1', 'unreadable_duration'],
  ['18:00;19:00;45', 'wrong_duration'],
  ['18:00;17:00;', 'end_before_start'],
  ['18:00;18:00;', 'end_before_start'],
  ['18.5;19.5;', 'unreadable_time'],
  ['25:00;26:00;', 'unreadable_time'],
  ['4:30;5:30;', 'ambiguous_time'],
  ['18:00;;', 'missing_end'],
  [';19:00;', 'missing_start'],
])('the start, end and duration %s are %s', async (written, meant) => {
  const [row] = await readBriefly(['Dag;Start;Slut;Längd;Pass', `Måndag;${written};Yoga`], {
    confirmTimes: true,
  });
  expect(row.replace(/^1 | Yoga$/g, '')).toBe(meant);
});

test.each([
  ['Start,End,Class', '2027-01-12 18:00,2027-01-12T19:00:00,Yoga'],
  ['Date,Length (hours),Class', '12 Jan 2027 6 PM,1,Yoga'],
  ['Start,End,Class', '2027-01-12T17:00:00Z,2027-01-12T19:00:00+01:00,Yoga'],
  ['När,Pass', '2027-01-12 18:00-19:00,Yoga'],
  ['Vecka,Dag,Tid,Pass', 'v. 2,Tisdag,18.00-19.00,Yoga'],
  ['Subject,Start Date,Start Time,End Date,End Time', 'Yoga,2027-01-12,6pm,2027-01-12,7pm'],
])('%s gives a date and both times', async (...lines) => {
  expect(await readBriefly(lines)).toEqual(['2027-01-12 18:00-19:00 Yoga']);
});

test('a course of many weeks is not taken for its first session', async () => {
  const lines = ['Från;Till;Tid;Pass', '2027-01-12;2027-03-16;18:00-19:00;Yoga'];
  expect(await readBriefly(lines)).toEqual(['several_days']);
});

test('a time without AM or PM is questioned where the others have it', async () => {
  const lines = ['Day,Time,Class', 'Mon,9-10 AM,Yoga', 'Mon,7-8 PM,Yoga', 'Mon,5:30-6:30,Yoga'];
  expect((await readBriefly(lines)).at(-1)).toBe('ambiguous_time');
});
