import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { read, readBriefly, refusalOf } from '../../../../test/timetable';

const header = 'Dag;Start;Slut;Pass;Sal;Instruktör';
const body = [
  'Måndag;06:30;07:15;Spinning;Cykelsalen;Åsa Öberg',
  'Måndag;18:00;19:00;Yoga;Sal 1;',
  'Lördag;10:00;11:00;Skivstång;Sal 2;Björn Ek',
];
const meant = [
  '1 06:30-07:15 Spinning|Cykelsalen|Åsa Öberg',
  '1 18:00-19:00 Yoga|Sal 1',
  '6 10:00-11:00 Skivstång|Sal 2|Björn Ek',
];
const [first, second, third] = body.map((line) => line.replace(/^.*?;/, ''));
const dayless = header.replace('Dag;', '');

test('a file reads the same whatever its separator, encoding, column order and header', async () => {
  const shapes = fc.record({
    separator: fc.constantFrom(';', ',', '\t', '|', ' ; '),
    encoding: fc.constantFrom('utf8', 'windows-1252', 'utf16'),
    newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    title: fc.constantFrom([], ['Schema, våren 2027, vecka 2, 3, 4', '']),
    headings: fc.constantFrom(
      [header],
      [header.toUpperCase()],
      ['Day of week;start_time;End time;Class name;Studio;Instructor'],
      ['A;B;C;D;E;F'],
      [],
    ),
  });
  await fc.assert(
    fc.asyncProperty(shapes, async ({ separator, encoding, newline, order, title, headings }) => {
      const lines = [...headings, ...body].map((line) =>
        order.map((index) => line.split(';')[index]).join(separator),
      );
      const file = iconv.encode([...title, ...lines].join(newline), encoding);
      expect(await readBriefly(file)).toEqual(meant);
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test.each([
  ['on its first row', [header, body[0], `;${second}`, body[2]]],
  ['with ditto marks under it', [header, body[0], `-"-;${second}`, body[2]]],
  ['above its rows', [dayless, 'Måndag', first, 'Kväll', second, 'LÖRDAG;;;;', third]],
  ['above each table', ['Måndag', dayless, first, second, '', 'Lördag', dayless, third]],
])('a weekday written once, %s, holds for them all', async (_, lines) => {
  expect(await readBriefly(lines)).toEqual(meant);
});

test('a forgotten or misspelt day is not taken from the row above', async () => {
  expect((await readBriefly([header, ...body, `;${first}`])).at(-1)).toBe('missing_day');
  expect(await readBriefly([dayless, 'Måndag', first, 'Lrödag', third])).toEqual([
    meant[0],
    'missing_day',
  ]);
});

test('a gym above its rows holds for them, and so does an unknown one after it', async () => {
  const { rows } = await read([header, 'Solna', body[0], 'Kista', body[2]]);
  expect(rows.map(({ gym }) => gym)).toEqual(['Solna', 'Kista']);
});

test('titles and footers are listed apart, and lines keep their numbers', async () => {
  const lines = ['Våren 2027', '', header, body[0], ';;;;;', body[2], 'Totalt;2', 'Välkommen!'];
  const { rows, notes } = await read(lines);
  expect(rows.map(({ line }) => line)).toEqual([4, 6]);
  expect(notes.map(({ line, text }) => `${line} ${text}`)).toEqual([
    '1 Våren 2027',
    '7 Totalt 2',
    '8 Välkommen!',
  ]);
});

test.each([
  ['Location', 'Solna', 'Yoga|||Solna'],
  ['Location', 'Pool', 'Yoga|Pool'],
  ['Name', 'Åsa Öberg', 'Yoga||Åsa Öberg'],
  ['Förnamn,Efternamn,E-post', 'Åsa,Öberg,asa@example.com', 'Yoga||Åsa Öberg'],
  ['Substitute,Capacity', 'Åsa Öberg,30', 'Yoga'],
])('%s over %s is read as %s', async (heading, value, names) => {
  const lines = [`Day,Time,Class,${heading}`, `Mon,18:00-19:00,Yoga,${value}`];
  expect(await readBriefly(lines)).toEqual([`1 18:00-19:00 ${names}`]);
});

test('a single line without headings is read, in Windows-1252 too', async () => {
  const file = iconv.encode('Måndag;18:00;45;Vattengympa;Poolen;Åsa', 'windows-1252');
  expect(await readBriefly(file)).toEqual(['1 18:00-18:45 Vattengympa|Poolen|Åsa']);
});

test('weeks above their rows give dates, and a cancelled row is named', async () => {
  const yoga = 'Måndag;18-19;Yoga;';
  const lines = ['Dag;Tid;Pass;Status', 'Vecka 2', yoga, 'Vecka 3', yoga, `${yoga}Inställt`];
  expect(await readBriefly(lines)).toEqual([
    '2027-01-11 18:00-19:00 Yoga',
    '2027-01-18 18:00-19:00 Yoga',
    'marked_cancelled',
  ]);
});

test('the admin can correct a column', async () => {
  const columns = [
    { sheet: 0, index: 3, role: null },
    { sheet: 0, index: 4, role: 'concept' as const },
  ];
  expect(await readBriefly([header, body[1]], { columns })).toEqual(['1 18:00-19:00 Sal 1']);
});

test('a separator inside a name is noticed, as it shifts the cells after it', async () => {
  expect(await readBriefly([header, 'Måndag;18:00;19:00;Yoga; lugn;Sal 1;Åsa Öberg'])).toEqual([
    'extra_cells',
  ]);
});

test.each([
  ['no_timetable', []],
  ['no_timetable', [header]],
  ['no_timetable', ['Name,Email', 'Åsa Öberg,asa@example.com']],
  ['timetable_is_grid', ['Måndag;Tisdag;Onsdag', 'Yoga;Spinning;Yoga']],
  ['timetable_is_calendar', ['Mon,Tue,Wed', '1,2,3', '6-7pm Yoga,,7-8pm Box']],
  ['timetable_is_mixed', [header, ...body, 'Tid;Mån;Tis;Ons', '18-19;Yoga;Box;Core']],
  ['timetable_is_mixed', ['Tid;Mån;Tis;Ons', '18-19;Yoga;Box;Core', header, ...body]],
  ['stray_quote', [header, 'Måndag;18:00;19:00;"Yoga;Sal 1;', ...body]],
  ['unreadable_file', ['%PDF-1.7']],
  ['too_many_sessions', [header, ...Array(20_001).fill(body[1])]],
])('a file is refused as %s', async (code, lines) => {
  expect(await refusalOf(lines)).toMatchObject({ code });
});
