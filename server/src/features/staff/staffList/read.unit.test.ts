import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { readStaffList, refuseLongText } from './read';

const keys = (...names: string[]) => new Set(names.map(nameKey));
const known = {
  gym: keys('Södermalm', 'Solna'),
  concept: keys('Yoga', 'Spinning', 'Body Pump', 'Core & Balance'),
};
const read = (file: string | Buffer, options = {}) =>
  readStaffList(Buffer.from(file), { known, inSweden: true, lastNameFirst: false, ...options });
const people = async (file: string | Buffer, options = {}) => (await read(file, options)).people;
const codes = ({ problems }) => problems.map(({ code }) => code);

test.each([
  'Name,Email\nÅsa Berg,asa@example.com\nBo Ek,bo@example.com',
  'E-postadress;Efternamn;Förnamn\nASA@example.com;Berg;Åsa\n\nbo@example.com;Ek;Bo',
  'Namn;Efternamn;Mejl\nÅsa;Berg;asa@example.com\nBo Ek;Ek;mailto:bo@example.com',
  'Personal 2027\nKontakt: chef@example.com\nVem;Mejl\nBerg, Åsa;asa@example.com\nEk, Bo;bo@example.com\nTotalt;2',
  'Namn;E-post jobb;Privat e-post\nÅsa Berg;asa@example.com;a@example.org\nBo Ek;;bo@example.com',
  'Namn;E-post\nÅsa Berg;asa@example.com\nEmail;Name\nbo@example.com;Bo Ek',
  'Åsa Berg\tasa@example.com\nBo Ek\tbo@example.com',
  'asa@example.com, Åsa, Berg\nbo@example.com, Bo, Ek',
  '1;Instruktör;Åsa Berg;asa@example.com\n2;Instruktör;Bo Ek;bo@example.com',
  'Åsa Berg <asa@example.com>, Bo Ek <bo@example.com>',
  '"Berg, Åsa" <asa@example.com>, "Ek, Bo" <bo@example.com>,',
  "Till: Berg, Åsa <asa@example.com>; 'Bo Ek' <bo@example.com>;",
  'Våra ledare\nÅsa Berg <asa@example.com>\nBo Ek (bo@example.com)',
  '- Åsa Berg asa@example.com\n2. Bo Ek: bo@example.com',
])('reads %j', async (list) => {
  expect(await people(list)).toMatchObject([
    { name: 'Åsa Berg', email: 'asa@example.com', phone: null, problems: [] },
    { name: 'Bo Ek', email: 'bo@example.com', phone: null, problems: [] },
  ]);
});

test.each([
  ['Eva Lind;', 'missing_email'],
  [';eva@example.com', 'missing_name'],
  ['Eva Lind;eva.example.com', 'bad_email'],
  ['Eva Lind;eva lind@example.com', 'bad_email'],
  ['Eva Lind;eva,lind@example.com', 'bad_email'],
  ['Eva Lind;eva@example.co m', 'bad_email'],
  ['Eva Lind;eva@example.com / e@example.org', 'several_emails'],
  ['Bj?rn Lind;b@example.com', 'garbled_name'],
  ['#REF!;b@example.com', 'bad_name'],
  [`${'x'.repeat(81)};b@example.com`, 'bad_name'],
])('%j is %s, on its own line', async (row, code) => {
  const [, second] = await people(`Namn;E-post\nBo Ek;bo@example.com\n\n${row}`);
  expect([second.line, ...codes(second)]).toEqual([4, code]);
});

test('half a name is pointed out, and a line without letters is no person', async () => {
  const list = 'Förnamn;Efternamn;E-post\n;Ek;bo@example.com\n***';
  expect((await people(list)).map(codes)).toEqual([['half_name']]);
});

test('nobody on one long line is dropped in silence', async () => {
  expect((await people('a@example.com, b@example.com')).map(codes)).toEqual([
    ['missing_name'],
    ['missing_name'],
  ]);
  expect((await people('Bo Ek, b@example.com, Eva Ek, e@example.com')).map(codes)).toEqual([
    ['several_emails'],
  ]);
  expect((await people('Eva Lind; Bo Ek <b@example.com>')).map(codes)).toEqual([
    ['missing_email'],
    [],
  ]);
  const many = range(100).map((index) => `Bo Ek <bo${index}@example.com>`);
  expect(await people(many.join(', '))).toHaveLength(100);
});

test.each([
  ['070-174 06 10', '070-174 06 10'],
  ['701740610', '0701740610'],
  ['701740610.0', '0701740610'],
  ['46701740610', '+46701740610'],
  ["'+46 70 174 06 10", '+46 70 174 06 10'],
  ['4,67017E+10', null],
  ['84650040', null],
  ['fråga Eva', null],
])('the number %j is %j', async (cell, phone) => {
  const [person] = await people(`Namn;E-post;Mobil\nBo Ek;bo@example.com;${cell}`);
  expect([person.phone, codes(person)]).toEqual([phone, phone ? [] : ['bad_phone']]);
});

test('outside Sweden a number gains no zero, and an identity number is no phone', async () => {
  const [abroad] = await people('Bo Ek;bo@example.com;701740610', { inSweden: false });
  expect(abroad.phone).toBe('701740610');
  expect(await read('Bo Ek;010203-1234;bo@example.com')).toMatchObject({
    people: [{ phone: null }],
    unusedColumns: ['010203-1234'],
  });
});

test.each([
  ['Yoga, spinning, Body Pump, Dans', ['Yoga', 'spinning', 'Body Pump', 'Dans']],
  ['Core & Balance, Yoga och Dans', ['Core & Balance', 'Yoga', 'Dans']],
  ['"Dans\nBODYPUMP®"', ['Dans', 'BODYPUMP®']],
  ['Body Pump Yoga', ['Body Pump', 'Yoga']],
  ['Hot Yoga', ['Hot Yoga']],
])('the concepts %j are %j', async (cell, concept) => {
  const [person] = await people(`Namn;E-post;Behörighet\nBo Ek;bo@example.com;${cell}`);
  expect(person.names.concept).toEqual(concept);
});

test('concepts and gyms are found without headings, and as ticks under their own', async () => {
  const names = { concept: ['Yoga', 'Spinning'], gym: ['Solna'] };
  const plain = 'Yoga, Spinning\tBo Ek\tSolna\t070-174 06 10\tbo@example.com';
  const ticked = 'Namn;Mejl;Yoga;Body Pump;Spinning\nSolna\nBo Ek;bo@example.com;x;nej;Ja';
  expect(await people(plain)).toMatchObject([{ name: 'Bo Ek', phone: '070-174 06 10', names }]);
  expect(await people(ticked)).toMatchObject([{ name: 'Bo Ek', names }]);
});

test('without headings, a numbered name is told from an employee number', async () => {
  expect(await people('AB1002;Bo Ek 2;bo@example.com')).toMatchObject([{ name: 'Bo Ek 2' }]);
});

test('two name columns without headings can be turned round', async () => {
  expect(await read('Ek;Bo;bo@example.com', { lastNameFirst: true })).toMatchObject({
    people: [{ name: 'Bo Ek' }],
    guessedNameOrder: true,
  });
});

test('a workbook gives each sheet the gym that it is named after', async () => {
  const header = ['Namn', 'E-post', 'Telefon'];
  const workbook = await writeXlsxFile([
    { sheet: 'Solna', data: [header, ['Bo Ek', 'bo@example.com', 701740610]] },
    { sheet: 'Info', data: [['Ring Eva']] },
    { sheet: 'Vikarier', data: [header, ['Åsa Berg', 'asa@example.com', 46701740611]] },
  ]).toBuffer();
  expect(await people(workbook)).toMatchObject([
    { sheet: 'Solna', line: 2, phone: '0701740610', names: { gym: ['Solna'] } },
    { sheet: 'Vikarier', line: 2, phone: '+46701740611', names: { gym: [] } },
  ]);
});

test('2,000 people are read, and more are refused', async () => {
  const list = (count: number) => range(count).map((index) => `Bo Ek;bo${index}@example.com`);
  expect(await people(list(2000).join('\n'))).toHaveLength(2000);
  for (const count of [2001, 20_000]) {
    await expect(read(list(count).join('\n'))).rejects.toMatchObject({
      body: { code: 'too_many_rows', limit: 2000 },
    });
  }
  await expect(read('Namn\nBo Ek')).rejects.toMatchObject({ body: { code: 'no_staff_list' } });
});

test('a long text is refused by its lines, however many emails each holds', () => {
  const text = (count: number) => Buffer.from('Bo;bo@example.com;ek@example.com\r\n'.repeat(count));
  expect(() => refuseLongText(text(2000))).not.toThrow();
  expect(() => refuseLongText(text(2001))).toThrow('more than 2000 rows');
});
