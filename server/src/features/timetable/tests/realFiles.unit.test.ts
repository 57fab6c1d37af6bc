import { hasDoubts } from '@inhopp/contract/doubts';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { read, readBriefly } from '../../../../test/timetable';

const guessesIn = async (...input: Parameters<typeof read>) =>
  Object.fromEntries((await read(...input)).guesses.map(({ about, value }) => [about, value]));
const onDays = (...days: string[]) => [
  'Datum;Tid;Pass',
  ...days.map((day) => `${day};18:00-19:00;Rodd`),
];
const datesIn = async (...input: Parameters<typeof read>) =>
  (await read(...input)).rows.map(({ date }) => date);

test('a few Swedish letters in Windows-1252 are not taken for Central European', async () => {
  const lines = [
    'Dag;Tid;Pass;Sal;Ledare',
    'Mån;18:00-19:00;Yoga;Studio;Nadja Popovic',
    'Tis;08:00-09:00;Yoga;Studio;Åsa Lindqvist',
    'Ons;18:00-19:00;Core;Studio;Nadja Popovic',
    'Tor;18:00-19:00;Yoga;Studio;Nadja Popovic',
    'Fre;18:00-19:00;Core;Studio;Nadja Popovic',
  ];
  expect((await readBriefly(iconv.encode(lines.join('\n'), 'windows-1252'))).slice(0, 2)).toEqual([
    '1 18:00-19:00 Yoga|Studio|Nadja Popovic',
    '2 08:00-09:00 Yoga|Studio|Åsa Lindqvist',
  ]);
});

describe('a guess holds for the whole file', () => {
  test('weeks in a row get one year, which the admin can change', async () => {
    const july = onDays('05-jul', '12-jul', '19-jul');
    expect(await guessesIn(july)).toEqual({ year: 2027 });
    expect(await datesIn(july)).toEqual(['2027-07-05', '2027-07-12', '2027-07-19']);
    expect(await datesIn(july, { year: 2026 })).toEqual(['2026-07-05', '2026-07-12', '2026-07-19']);
    expect(await datesIn(onDays('4 jan', '28 dec'))).toEqual(['2027-01-04', '2026-12-28']);
  });

  test.each([
    ['is far off either way', onDays('20 sep', '27 sep')],
    ["has last year's weekdays", onDays('mån 12 jan', 'tis 13 jan')],
    ['has another year in its title', ['Våren 2028', ...onDays('12 jan')]],
  ])('the year is asked for if the file %s', async (_, lines) => {
    expect(await guessesIn(lines)).toEqual({ year: null });
    expect(await readBriefly(lines)).toContain('ambiguous_year');
  });

  test('one weekday that fits by luck does not settle day and month', async () => {
    const lines = [
      'Day,Date,Start,End,Class',
      'Monday,6/2,18:00,19:00,Rodd',
      'Tuesday,6/3,18:00,19:00,Dans',
      'Wednesday,6/4,18:00,19:00,Core',
      'Thursday,6/5,18:00,19:00,Yoga',
    ];
    expect(await guessesIn(lines)).toEqual({ dateOrder: null });
    expect(await readBriefly(lines)).toEqual(Array(4).fill('ambiguous_date'));
  });

  test('the order is asked for and obeyed even if no weekday fits', async () => {
    const lines = [
      'Day,Date,Start,End,Class',
      'Saturday,11/1,10:00,11:00,Rodd',
      'Monday,11/3,18:00,19:00,Dans',
      'Tuesday,11/4,18:00,19:00,Core',
    ];
    expect((await read(lines)).guesses).toMatchObject([
      { value: null, options: [{ value: 'dayFirst' }, { value: 'monthFirst' }] },
    ]);
    const choices = { dateOrder: 'monthFirst' } as const;
    expect(await datesIn(lines, choices)).toEqual(['2026-11-01', '2026-11-03', '2026-11-04']);
    expect(await readBriefly(lines, choices)).toEqual(Array(3).fill('wrong_weekday'));
  });

  test.each([
    [undefined, 'ambiguous_time 12:15-13:00 ambiguous_time'],
    ['asWritten', '06:00-07:00 12:15-13:00 05:30-06:30'],
    ['afternoon', '18:00-19:00 12:15-13:00 17:30-18:30'],
    ['inOrder', '06:00-07:00 12:15-13:00 17:30-18:30'],
  ] as const)('times with no AM or PM, read %s, are %s', async (clock, meant) => {
    const lines = ['Time,Mon,Tue,Wed', '6:00-7:00,Box,,', '12:15-1:00,,Box,', '5:30-6:30,,,Box'];
    const rows = await readBriefly(lines, { clock });
    expect(rows.map((row) => row.replace(/^\d | Box/g, '')).join(' ')).toBe(meant);
  });

  test('a class at night or of many hours is a problem until it is confirmed', async () => {
    const lines = [
      'Day,Time,Class,Instructor',
      'Thursday,9:00-9:50am,Rodd,Alva',
      'Thursday,11:20-12:05am,Stretch,Bo',
      'Thursday,5:00-5:50pm,Dans,Cia',
      'Friday,6am-6:45pm,Box,Bo',
    ];
    expect(await readBriefly(lines)).toEqual([
      '4 09:00-09:50 Rodd||Alva',
      'at_night',
      '4 17:00-17:50 Dans||Cia',
      'very_long',
    ]);
    expect(await readBriefly(lines, { confirmTimes: true })).toContain('4 23:20-00:05 Stretch||Bo');
  });

  test('a file with no ends gets one length', async () => {
    const lines = ['Date,Class,Time', '2027-02-01,Rodd,18:00', '2027-02-02,Dans,07:00'];
    expect(await guessesIn(lines)).toEqual({ minutes: null });
    expect(await readBriefly(lines, { minutes: 45 })).toEqual([
      '2027-02-01 18:00-18:45 Rodd',
      '2027-02-02 07:00-07:45 Dans',
    ]);
  });

  test('a date under "Startar" may be the first of many', async () => {
    const lines = [
      'Dag;Tid;Pass;Startar',
      'Måndag;18:00-19:00;Rodd;',
      'Tisdag;18:00-19:00;Dans;2027-02-02',
    ];
    expect(await readBriefly(lines)).toEqual(['1 18:00-19:00 Rodd', 'ambiguous_repeat']);
    expect((await read(lines, { repeat: 'weekly' })).rows[1]).toMatchObject({
      date: null,
      weekday: 2,
      from: '2027-02-02',
      problems: [],
    });
    expect(await datesIn(lines, { repeat: 'once' })).toEqual([null, '2027-02-02']);
  });
});

describe('nothing is dropped in silence', () => {
  test('each of several date columns gives a session', async () => {
    const lines = [
      'Day,Start,End,Class,Date 1,Date 2,Date 3',
      'Monday,18:00,19:00,Rodd,2027-02-01,2027-02-08,2027-02-15',
      'Tuesday,07:00,07:45,Dans,2027-02-02,2027-02-09,2027-02-16',
    ];
    expect(await readBriefly(lines)).toEqual([
      ...['01', '08', '15'].map((day) => `2027-02-${day} 18:00-19:00 Rodd`),
      ...['02', '09', '16'].map((day) => `2027-02-${day} 07:00-07:45 Dans`),
    ]);
  });

  test('dates beside a day above its rows are asked about', async () => {
    const lines = [
      'MONDAY,,,,2.15,2.22',
      '7:00-7:45am,Rodd,(A),Alva,,',
      '5:00-5:45pm,Dans,(B),Bo,,',
      '6:00-6:45pm,Box,(B),Bo,,',
      'TUESDAY,,,,2.16,2.23',
      '9:00-9:45am,Yoga,(A),Cia,,',
      '6:00-6:45pm,Core,(B),Alva,,',
    ];
    expect(await readBriefly(lines)).toEqual([
      '1 07:00-07:45 Rodd|A|Alva',
      '1 17:00-17:45 Dans|B|Bo',
      '1 18:00-18:45 Box|B|Bo',
      '2 09:00-09:45 Yoga|A|Cia',
      '2 18:00-18:45 Core|B|Alva',
    ]);
    expect((await read(lines)).notes).toMatchObject([
      { line: 1, text: '2.15 2.22', doubtful: true },
      { line: 5, doubtful: true },
    ]);
  });

  test('the first of two instructors is the coach, and the second is shown', async () => {
    const { rows, sheets } = await read([
      'Day,Start,End,Class,Room,Instructor 1,Instructor 2',
      'Monday,18:00,19:00,Rodd,Sal 1,Tove,',
      'Tuesday,07:00,07:45,Dans,Sal 2,Ulf,Vera',
    ]);
    expect(rows.map(({ coach }) => coach)).toEqual(['Tove', 'Ulf']);
    expect(sheets[0].columns.at(-1)).toMatchObject({ role: null, examples: ['Vera'] });
  });

  test("a term's dates bound its weekly rows, and a column that repeats others raises no doubt", async () => {
    const lines = [
      'term_start_date,term_end_date,weekday,class_name,time_range,start_time_local,end_time_local',
      '2027-02-01,2027-02-14,Mon,Rodd,18:00 - 19:00,18:00,19:00',
      '2027-02-01,2027-02-14,Wed,Dans,07:00 - 07:45,07:00,07:45',
    ];
    expect(await readBriefly(lines)).toEqual(['1 18:00-19:00 Rodd', '3 07:00-07:45 Dans']);
    const parsed = await read(lines);
    expect(parsed.rows[1]).toMatchObject({ from: '2027-02-01', until: '2027-02-14' });
    expect(hasDoubts(parsed)).toBe(false);
  });

  test('a week that is taken from the row above is reported', async () => {
    const { carried } = await read([
      'Dag;Tid;Pass;Vecka',
      'Måndag;18:00-19:00;Rodd;6',
      'Tisdag;18:00-19:00;Dans;',
    ]);
    expect(carried).toEqual([{ sheet: 0, line: 3, what: 'week', text: '6' }]);
  });

  test.each([
    ['Utom', '2027-02-15', true],
    ['Sommar', '17:00', true],
    ['Udda', 'Spinning', true],
    ['Uppdaterad', '2027-01-02', false],
    ['Musik', 'Rock', false],
    ['Kommentar', 'Jämna veckor', true],
    ['Kommentar', 'Ej v. 9', true],
    ['Kommentar', 'Kom 17.45', false],
  ])('an unused column %s with %s raises a doubt: %s', async (heading, value, isDoubtful) => {
    const lines = [`Dag;Start;Slut;Pass;${heading}`, `Måndag;18:00;19:00;Yoga;${value}`];
    expect(hasDoubts(await read(lines))).toBe(isDoubtful);
    expect(hasDoubts(await read(lines, { columns: [{ sheet: 0, index: 4, role: null }] }))).toBe(
      false,
    );
  });
});

test.each([
  ['06:30, 12:00 och 17:30;', ['06:30-07:15', '12:00-12:45', '17:30-18:15']],
  ['07:00 / 18:00;', ['07:00-07:45', '18:00-18:45']],
  ['6-7am & 5:30-6:30pm;', ['06:00-07:00', '17:30-18:30']],
  ['06:30, 12:00;07:00, 13:00', ['06:30-07:00', '12:00-13:00']],
  ['06:30, 12:00;13:00', ['unreadable_time']],
  ['18:00/19:00;', ['unreadable_time']],
])('several times in one cell, %s, are %s', async (times, meant) => {
  const rows = await readBriefly(['Dag;Start;Slut;Pass', `Mån;${times};Box`], { minutes: 45 });
  expect(rows.map((row) => row.replace(/^1 | Box/g, ''))).toEqual(meant);
});

test.each([
  ['a late evening', ['Day,Start,End,Class', 'Fri,23:00,04:00,Box'], '5 23:00-04:00 Box'],
  ['a Swedish morning', ['Dag;Start;Slut;Idrott', 'Mån;6:30;7:15;Box'], '1 06:30-07:15 Box'],
  ['a range that looks like a date', ['Dag;Tid;Pass', 'Lör;10-11.30;Box'], '6 10:00-11:30 Box'],
  [
    'days in its title',
    ['Period;måndag 11 jan;söndag 30 maj', 'Dag;Tid;Pass', 'Mån;18-19;Box'],
    '1 18:00-19:00 Box',
  ],
  [
    'footers',
    [...onDays('12 jan'), 'Uppdaterad 2026-12-15', 'Receptionen har öppet 08.00-20.00'],
    '2027-01-12 18:00-19:00 Rodd',
  ],
  [
    "a booking system's columns",
    ['Class,Day,Start,End,Signed up,Attended,No-shows', 'Box,Mon,18:00,19:00,12,10,2'],
    '1 18:00-19:00 Box',
  ],
])('a tidy list with %s raises no question', async (_, lines, meant) => {
  expect(await readBriefly(lines)).toEqual([meant]);
  expect(hasDoubts(await read(lines))).toBe(false);
});
