import { hasDoubts } from '@inhopp/contract/doubts';
import { readingSchema } from '@inhopp/contract/timetableReading';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { read, readBriefly } from '../../../../test/timetable';
import { Problem } from '../../../platform/problem';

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
  ])('an unused column %s with %s raises a doubt: %s', async (heading, value, isDoubtful) => {
    const lines = [`Dag;Start;Slut;Pass;${heading}`, `Måndag;18:00;19:00;Yoga;${value}`];
    expect(hasDoubts(await read(lines))).toBe(isDoubtful);
    expect(hasDoubts(await read(lines, { columns: [{ sheet: 0, index: 4, role: null }] }))).toBe(
      false,
    );
  });
});

const sideBySide: [string, string[], string[]][] = [
  [
    'days',
    [
      'Tid,Måndag,Tisdag,Onsdag',
      '07:00-07:45,"Core\nAlva",,"Yoga\nBo"',
      '17:30-18:25,"Dans\nCia","Rodd\nAlva",',
    ],
    [
      '1 07:00-07:45 Core||Alva',
      '3 07:00-07:45 Yoga||Bo',
      '1 17:30-18:25 Dans||Cia',
      '2 17:30-18:25 Rodd||Alva',
    ],
  ],
  [
    'days, with the times in the cells,',
    [
      'Monday,Tuesday,Saturday',
      '06:30-07:15 Rodd (Alva),12:00-12:30 Core (Bo),10:00-11:00 Yoga (Cia)',
      '18:00-19:00 Dans (Cia),,',
    ],
    [
      '1 06:30-07:15 Rodd||Alva',
      '2 12:00-12:30 Core||Bo',
      '6 10:00-11:00 Yoga||Cia',
      '1 18:00-19:00 Dans||Cia',
    ],
  ],
  [
    'days, with the times on the right,',
    ['Mån,Tis,Tid', '*Box,Core,18-19'],
    ['1 18:00-19:00 Box', '2 18:00-19:00 Core'],
  ],
  [
    'days, with the times on both sides,',
    ['Tid,Mån,Tis,Tid', '18-19,Box,,18-19'],
    ['1 18:00-19:00 Box'],
  ],
  [
    'days, with the classes down the side,',
    ['Class,Mon,Tue', 'Box,"7:00am - 8:00am\n5 to 6pm",kl. 18 – 19'],
    ['1 07:00-08:00 Box', '1 17:00-18:00 Box', '2 18:00-19:00 Box'],
  ],
  [
    'days, with the times after the names,',
    ['Mon,Tue,Wed,Thu', 'Box kl 18-19,Core 30 - 12:00-12:30,Pump 6:30-7:15p,BJJ 1800-1930'],
    ['1 18:00-19:00 Box', '2 12:00-12:30 Core 30', '3 18:30-19:15 Pump', '4 18:00-19:30 BJJ'],
  ],
  [
    'hours',
    [',1700,1800,1900', 'Måndag,Rodd,,Dans', 'Onsdag,Yoga,Core,', 'Fredag,Box,,Rodd'],
    [
      '1 17:00-17:50 Rodd',
      '1 19:00-19:50 Dans',
      '3 17:00-17:50 Yoga',
      '3 18:00-18:50 Core',
      '5 17:00-17:50 Box',
      '5 19:00-19:50 Rodd',
    ],
  ],
  [
    'two lists',
    [
      'MONDAY,,,,THURSDAY,,,',
      '07:00-07:45,Rodd,Sal 1,Alva,09:00-09:45,Yoga,Sal 2,Bo',
      '17:00-17:45,Dans,Sal 1,Cia,18:00-19:00,Core,Sal 2,Alva',
      'TUESDAY,,,,19:15-20:00,Box,Sal 1,Bo',
      '12:00-12:45,Stretch,Sal 2,Bo,,,,',
    ],
    [
      '1 07:00-07:45 Rodd|Sal 1|Alva',
      '1 17:00-17:45 Dans|Sal 1|Cia',
      '2 12:00-12:45 Stretch|Sal 2|Bo',
      '4 09:00-09:45 Yoga|Sal 2|Bo',
      '4 18:00-19:00 Core|Sal 2|Alva',
      '4 19:15-20:00 Box|Sal 1|Bo',
    ],
  ],
  [
    'lists that share their times',
    [
      'Tid,Måndag,,Tisdag,',
      ',Pass,Ledare,Pass,Ledare',
      '17-18,Yoga,Alva,Box,Bo',
      '18-19,,,Dans,Cia',
    ],
    ['1 17:00-18:00 Yoga||Alva', '2 17:00-18:00 Box||Bo', '2 18:00-19:00 Dans||Cia'],
  ],
  [
    'days divided into rooms',
    [
      'Tid,Måndag,,Tisdag,',
      ',Sal 1,Sal 2,Sal 1,Sal 2',
      '17:00-18:00,Yoga Åsa Öberg,Rodd med Bo,,Box',
    ],
    [
      '1 17:00-18:00 Yoga|Sal 1|Åsa Öberg',
      '1 17:00-18:00 Rodd|Sal 2|Bo',
      '2 17:00-18:00 Box|Sal 2',
    ],
  ],
  [
    'days, with a class over three rows,',
    [
      ',MÅNDAG,TISDAG',
      'Kväll,17.30-18.25,17.30-18.00',
      ',Dans,Futsal',
      ',Cia,Bo',
      ',18.30-19.15,',
      ',Rodd,',
      '',
      ',* = föranmälan,',
    ],
    ['1 17:30-18:25 Dans||Cia', '1 18:30-19:15 Rodd', '2 17:30-18:00 Futsal||Bo'],
  ],
  [
    'days, with two classes in a cell,',
    [',Mon,Sun', '6pm,"Pump (45 mins)\nStudio 1\nDan\n\nAqua\nPool\nKim",CLOSED'],
    ['1 18:00-18:45 Pump|Studio 1|Dan', '1 18:00-18:50 Aqua|Pool|Kim'],
  ],
  [
    'days, week under week,',
    ['Vecka 2,Mån,Tis', '18-19,Yoga,', 'Vecka 3,Mån,Tis', '18-19,,Box'],
    ['2027-01-11 18:00-19:00 Yoga', '2027-01-19 18:00-19:00 Box'],
  ],
  [
    'days that change further down',
    ['Monday,Thursday', '18:00 Yoga,18:00 Box', 'Tuesday,19:00 Core', '17:00 Dans,'],
    ['1 18:00-18:50 Yoga', '4 18:00-18:50 Box', '4 19:00-19:50 Core', '2 17:00-17:50 Dans'],
  ],
  [
    'weeks of a roster',
    ['Dag,Tid,Pass,v.2,v.3', 'Måndag,18-19,Yoga,Alva,Inställt', ',19-20,Core,,Bo'],
    ['2027-01-11 18:00-19:00 Yoga||Alva', 'marked_cancelled', '2027-01-18 19:00-20:00 Core||Bo'],
  ],
  [
    'ticked days',
    ['Class,Start,End,Instructor,Mon,Tue,Wed', 'Box,18:00,19:00,Kim,x,FALSE,1'],
    ['1 18:00-19:00 Box||Kim', '3 18:00-19:00 Box||Kim'],
  ],
  [
    "a day's classes",
    ['Måndag,17.00-18.00 Yoga,18.00-19.00 Rodd', 'Tisdag,18.00-19.00 Box (Bo),'],
    ['1 17:00-18:00 Yoga', '1 18:00-19:00 Rodd', '2 18:00-19:00 Box||Bo'],
  ],
];

test.each(sideBySide)('%s side by side become rows', async (_, lines, meant) => {
  expect(await readBriefly(lines, { minutes: 50 })).toEqual(meant);
  expect(hasDoubts(await read(lines))).toBe(false);
});

test('no file crashes the reader, and a filled cell is used or reported wherever it stands', async () => {
  const list = [
    'Datum,Vecka,Start,Slut,Längd,Pass,Sal,Ledare',
    '2027-02-01,5,18:00,19:00,60,Yoga,Sal 1,Bo',
    '2027-02-02,5,07:00,07:45,45,Box,Sal 2,',
  ];
  const files = [list, ...sideBySide.map(([, lines]) => lines)];
  const likely = fc.constantFrom(
    '',
    'Fredag',
    '18:00',
    '5:30-6:15',
    '3/4',
    '29 feb',
    'v. 53',
    'Tid',
    'Pass',
    'Yoga',
    'Sal 2',
    'Solna',
    '1\n\n2',
  );
  const place = fc.tuple(fc.nat(6), fc.nat(8));
  const edits = fc.array(
    fc.tuple(place, fc.oneof(likely, likely, fc.string({ unit: 'grapheme' }))),
    { maxLength: 6 },
  );
  let traced = 0;
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, place, async (lines, changes, marked) => {
      const { data } = Papa.parse<string[]>(lines.join('\n'), { delimiter: ',' });
      const grid = Array.from({ length: 8 }, (_, row) =>
        Array.from({ length: 9 }, (_, column) => data[row]?.[column] ?? ''),
      );
      for (const [[row, column], text] of [...changes, [marked, 'Zebra'] as const])
        grid[row][column] = text;
      const parsed = await read([Papa.unparse(grid)]).catch((error) => {
        if (!(error instanceof Problem) || error.cause) throw error;
      });
      if (!parsed) return;
      readingSchema.parse(parsed);
      // A faulty row is reported whole, and an unused column by its first three values.
      const isFaulty = parsed.rows.some(
        ({ line, problems }) =>
          line === marked[0] + 1 && problems.some(({ code }) => code !== 'missing_end'),
      );
      const isCutShort = parsed.sheets[0].columns.some(
        ({ role, examples }) => !role && examples[2],
      );
      const columns = parsed.sheets[0].columns.map(({ role, header, examples }) => [
        header,
        role ?? examples,
      ]);
      if (isFaulty || isCutShort) return;
      traced++;
      expect(JSON.stringify([parsed.rows, parsed.notes, columns])).toContain('Zebra');
    }),
    { seed: 2027, numRuns: 400 },
  );
  expect(traced).toBeGreaterThan(200);
});
