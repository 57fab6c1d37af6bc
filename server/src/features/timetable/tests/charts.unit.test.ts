import { hasDoubts } from '@inhopp/contract/doubts';
import { readingSchema } from '@inhopp/contract/timetableReading';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { read, readBriefly } from '../../../../test/timetable';
import { Problem } from '../../../platform/problem';
import { isHeading, isRoom, isWeek } from '../parsing/headers';
import { hasTime, holdsTime, isMoment, readDay } from '../parsing/moments';
import type { ParsedTimetable } from '../parsing/timetable';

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
    ['Måndag,17.00-18.00 Yoga,18.00-19.00 Rodd', 'Tisdag,18.00-19.00 Box (Åsa Öberg),'],
    ['1 17:00-18:00 Yoga', '1 18:00-19:00 Rodd', '2 18:00-19:00 Box||Åsa Öberg'],
  ],
  [
    'days, with other times for the weekend,',
    ['Tid,Mån,Tis,,Lör', '17-18,Yoga,Box,9-10,Rodd', '18-19,Dans,,10-11,'],
    ['1 17:00-18:00 Yoga', '2 17:00-18:00 Box', '6 09:00-10:00 Rodd', '1 18:00-19:00 Dans'],
  ],
  [
    'days, beside a number of places,',
    ['Start,Slut,Max,Mån,Tis', '17:00,18:00,20,Yoga,'],
    ['1 17:00-18:00 Yoga'],
  ],
  [
    'days of two columns,',
    ['Mån,,Tis', '17.00-18.00,17.30-18.30,09.00-10.00', 'Yoga,Box,Dans'],
    ['1 17:00-18:00 Yoga', '1 17:30-18:30 Box', '2 09:00-10:00 Dans'],
  ],
  [
    'days, each with its coaches,',
    ['Tid,Mån,Ledare,Tis,Ledare', '17-18,Yoga,Alva,Box,Bo', '18-19,Dans,,,'],
    ['1 17:00-18:00 Yoga||Alva', '2 17:00-18:00 Box||Bo', '1 18:00-19:00 Dans'],
  ],
  [
    "days, with a club's groups down the side,",
    ['Grupp,Mån,Tis,Lör', 'Barn,17-18 (Åsa Öberg),,', 'Ungdom,18-19.15,19-20.15,10-11.30'],
    [
      '1 17:00-18:00 Barn||Åsa Öberg',
      '1 18:00-19:15 Ungdom',
      '2 19:00-20:15 Ungdom',
      '6 10:00-11:30 Ungdom',
    ],
  ],
];

test.each(sideBySide)('%s side by side become rows', async (_, lines, meant) => {
  expect(await readBriefly(lines, { minutes: 50 })).toEqual(meant);
  expect(hasDoubts(await read(lines))).toBe(false);
});

test('a second name that few classes have is asked about, and not taken for a coach', async () => {
  const lines = ['Tid,Mån,Tis,Ons', '17-18,"Yoga\nLoftet",Box med Bo,"Dans\nÅsa Öberg"'];
  const { index, ...column } = (await read(lines)).sheets[0].columns.at(-1)!;
  expect(column).toMatchObject({ role: null, examples: ['Loftet'], doubtful: true });
  expect(await readBriefly(lines, { columns: [{ sheet: 0, index, role: 'room' }] })).toEqual([
    '1 17:00-18:00 Yoga|Loftet',
    '2 17:00-18:00 Box||Bo',
    '3 17:00-18:00 Dans||Åsa Öberg',
  ]);
});

test('a class whose name is a list keeps all of it', async () => {
  const cells = 'Rygg, mage och rumpa, Alva;Mage, rumpa, lår (Bo);Legs, Bums & Tums;Box, Cia';
  expect(await readBriefly(['Tid;Mån;Tis;Ons;Tors', `18-19;${cells}`])).toEqual([
    '1 18:00-19:00 Rygg, mage och rumpa||Alva',
    '2 18:00-19:00 Mage, rumpa, lår||Bo',
    '3 18:00-19:00 Legs, Bums & Tums',
    '4 18:00-19:00 Box||Cia',
  ]);
});

test('a day among the times is listed as not used', async () => {
  const { notes } = await read(['Tid,Mån,Tis', '17-18,Box,Dans', 'Fredag,Yoga,', '19-20,Core,']);
  expect(notes).toContainEqual(
    expect.objectContaining({ line: 3, text: expect.stringContaining('Fredag') }),
  );
});

test("a slot's number is not its start", async () => {
  expect(await readBriefly(['Slot,Time,Mon,Tue', '9,17-18,Box,'])).toEqual(['1 17:00-18:00 Box']);
});

test('the admin says whether unknown headings are rooms', async () => {
  const list = ['Day,Time,Offering,Guide,Space', 'Monday,09:00-10:00,Hatha,Sue,Loft'];
  const rooms = ['Dag,Tid,Eken,Linden', 'Måndag,17-18,Box,Dans'];
  for (const lines of [list, rooms]) expect((await read(lines)).sheets[0].mayBeRooms).toBe(true);
  expect(await readBriefly(list, { roomsAcross: false })).toEqual(['1 09:00-10:00 Hatha']);
  expect(await readBriefly(rooms, { roomsAcross: true })).toEqual([
    '1 17:00-18:00 Box|Eken',
    '1 17:00-18:00 Dans|Linden',
  ]);
});

/** Nothing for a file that is refused by name. */
const readGrid = (grid: string[][]) =>
  read([Papa.unparse(grid)], { minutes: 50 }).catch((error) => {
    if (!(error instanceof Problem) || error.cause) throw error;
  });

/** Another time for a time, another day for a day, and another name for anything else. */
function anotherLike(cell: string) {
  if (/\d/.test(cell))
    return cell.replace(/\d\d?/, (n) => String(Number(n) > 1 ? Number(n) - 1 : 2));
  return readDay(cell) && !cell.startsWith('Sun') ? 'Söndag' : 'Zebra';
}

/** Whether it takes no second reading to see that a cell is used or reported. */
function isAccountedFor(
  { rows, notes, sheets: [sheet] }: ParsedTimetable,
  grid: string[][],
  row: number,
  column: number,
) {
  const cell = grid[row][column];
  const onLine = rows.filter(({ line }) => line === row + 1);
  if (notes.some(({ line, text }) => line === row + 1 && text.includes(cell))) return true;
  if (JSON.stringify(onLine).includes(`"${cell}"`)) return true;
  // A faulty row and an unused column are reported whole.
  if (onLine.some(({ problems }) => problems.length > 0)) return true;
  if (!sheet.across || sheet.across === 'lists') {
    const unused = sheet.columns.filter(({ role, examples }) => !role && examples[0]);
    if (unused.some(({ index, examples }) => (sheet.across ? examples[2] : index === column)))
      return true;
  }
  // A chart's days, weeks, hours and rooms are there whether or not they have a class.
  const isFrame = (text: string) =>
    isMoment(text) || isWeek(text) || isRoom(text) || /^\d{4}$/.test(text);
  const next = grid[row][column + 1] ?? '';
  const headsLine = onLine[0] ? hasTime(cell) && (!next || holdsTime(next)) : column < 2;
  const headsColumn = grid[row].filter(isFrame).length > 1 && onLine.length === 0;
  return Boolean(sheet.across) && (isFrame(cell) || isHeading(cell)) && (headsLine || headsColumn);
}

test('no file crashes the reader, and every filled cell changes what is read or reported', async () => {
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
    '3\n\n5',
  );
  const place = fc.tuple(fc.nat(6), fc.nat(8));
  const edits = fc.array(
    fc.tuple(place, fc.oneof(likely, likely, fc.string({ unit: 'grapheme' }))),
    { maxLength: 6 },
  );
  let traced = 0;
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, async (lines, changes) => {
      const { data } = Papa.parse<string[]>(lines.join('\n'), { delimiter: ',' });
      const grid = Array.from({ length: 8 }, (_, row) =>
        Array.from({ length: 9 }, (_, column) => data[row]?.[column] ?? ''),
      );
      for (const [[row, column], text] of changes) grid[row][column] = text;
      const parsed = await readGrid(grid);
      if (!parsed) return;
      readingSchema.parse(parsed);
      for (const [row, cells] of grid.entries()) {
        for (const [column, cell] of cells.entries()) {
          if (!/[\p{L}\d]/u.test(cell) || isAccountedFor(parsed, grid, row, column)) continue;
          traced++;
          const changed = await readGrid(grid.with(row, cells.with(column, anotherLike(cell))));
          expect(changed, `${cell} on line ${row + 1}`).not.toEqual(parsed);
        }
      }
    }),
    { seed: 2027, numRuns: 150 },
  );
  expect(traced).toBeGreaterThan(300);
});
