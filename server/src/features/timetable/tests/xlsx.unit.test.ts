import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { read, readBriefly, refusalOf } from '../../../../test/timetable';

const workbook = (sheets: Record<string, any[][]>) =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

function edited(file: Buffer, path: string, edit: (xml: string) => string) {
  const parts = unzipSync(file);
  return Buffer.from(zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) }));
}

const header = ['Dag', 'Tid', 'Pass'];
const yoga = ['Måndag', '18:00-19:00', 'Yoga'];
const firstSheet = 'xl/worksheets/sheet1.xml';

test("Excel's own dates, times and durations are read to the minute", async () => {
  const clock = (minutes: number) => ({ value: minutes / 1440, format: 'hh:mm' });
  const date = { value: new Date('2027-02-01'), format: 'mm/dd/yyyy' };
  const file = await workbook({
    Schema: [
      ['Våren 2027'],
      [],
      [null, 'Datum', 'Start', 'Längd', 'Pass', 'Sal'],
      [null, date, clock(17 * 60 + 20), clock(55), 'Yoga', 2],
      [null, date, 18.3, 45, 'Spinning'],
    ],
  });
  expect(await readBriefly(file)).toEqual([
    '2027-02-01 17:20-18:15 Yoga|2',
    '2027-02-01 18:30-19:15 Spinning',
  ]);
  expect((await read(file)).rows.map(({ line }) => line)).toEqual([4, 5]);
});

test('a merged cell holds for the rows that it covers, and no further', async () => {
  const merged = (value: string) => ({ value, rowSpan: 2 });
  const file = await workbook({
    Schema: [
      [...header, 'Instruktör', 'Gym'],
      [merged('Måndag'), '17-18', 'Yoga', merged('Åsa Öberg'), merged('Solna')],
      [null, '18-19', 'Spinning', null, null],
      ['Tisdag', '18-19', 'Yoga', null, null],
    ],
  });
  expect(await readBriefly(file)).toEqual([
    '1 17:00-18:00 Yoga||Åsa Öberg|Solna',
    '1 18:00-19:00 Spinning||Åsa Öberg|Solna',
    '2 18:00-19:00 Yoga',
  ]);
});

test('every visible timetable is read, and a sheet can be named for its gym or day', async () => {
  const sheets = await workbook({
    Info: [['Fyll i ett pass per rad']],
    Solna: [header, yoga],
    Fredag: [header.slice(1), ['07:00-08:00', 'Spinning']],
    Old: [header, yoga],
  });
  const file = edited(sheets, 'xl/workbook.xml', (xml) =>
    xml.replace('name="Old"', 'name="Old" state="hidden"'),
  );
  expect(await readBriefly(file)).toEqual(['1 18:00-19:00 Yoga|||Solna', '5 07:00-08:00 Spinning']);
  expect(await readBriefly(file, { sheets: [2] })).toEqual(['5 07:00-08:00 Spinning']);
});

test.each([
  ['unpacks to too much', ' '.repeat(31 * 1024 * 1024)],
  ['has a cell in its far corner', '<row r="99999"><c r="XFD99999"><v>1</v></c></row>'],
])('a workbook that %s is refused', async (_, filling) => {
  const file = edited(await workbook({ Schema: [header, yoga] }), firstSheet, (xml) =>
    xml.replace('</sheetData>', `${filling}</sheetData>`),
  );
  expect(await refusalOf(file)).toMatchObject({ code: 'too_much_to_read' });
});

test('a damaged workbook, or another kind of archive, is refused', async () => {
  const whole = await workbook({ Schema: [header, yoga] });
  const other = Buffer.from(zipSync({ 'content.xml': strToU8('<office/>') }));
  for (const file of [whole.subarray(0, 900), other]) {
    expect(await refusalOf(file)).toMatchObject({ code: 'unreadable_file' });
  }
});

test('rooms side by side, on a sheet that is named for its day', async () => {
  const file = await workbook({
    Saturday: [
      ['Time', 'Eken', 'Linden', 'Björken'],
      ['09:00-10:00', 'Rodd', 'Yoga', 'Dans'],
      ['10:00-11:00', 'Core', 'Box', 'Stretch'],
    ],
  });
  expect(await readBriefly(file)).toEqual([
    '6 09:00-10:00 Rodd|Eken',
    '6 09:00-10:00 Yoga|Linden',
    '6 09:00-10:00 Dans|Björken',
    '6 10:00-11:00 Core|Eken',
    '6 10:00-11:00 Box|Linden',
    '6 10:00-11:00 Stretch|Björken',
  ]);
});

test('a chart with a week to a sheet, and classes merged over slots and days', async () => {
  const days = [null, 'Måndag', 'Tisdag'];
  const file = await workbook({
    Blad1: [
      ['Schema vecka 2'],
      days,
      ['17:00', { value: 'Yoga\nÅsa Öberg', rowSpan: 3 }, null],
      ['17:30', null, { value: 'Box', rowSpan: 2 }],
      ['18:00', null, null],
    ],
    Blad2: [['Schema vecka 3'], days, ['12:00-13:00', { value: 'Core', columnSpan: 2 }, null]],
  });
  expect(await readBriefly(file)).toEqual([
    '2027-01-11 17:00-18:30 Yoga||Åsa Öberg',
    '2027-01-12 17:30-18:30 Box',
    '2027-01-18 12:00-13:00 Core',
    '2027-01-19 12:00-13:00 Core',
  ]);
});
