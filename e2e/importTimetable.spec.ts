import { readFile } from 'node:fs/promises';
import type { Session } from '@inhopp/contract/sessions';
import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/node';
import { expect, expectAccessible, nextWeek, test } from './support';
import { press } from './support/schedule';

async function upload(page: Page, button: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByText(button, { exact: true }).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function expectStep(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expectAccessible(page);
}

async function pick(page: Page, field: string, option: string) {
  await press(page, field);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

test('a 90-row weekday file becomes a 20-week term of 1,800 sessions', async ({ gym, openAs }) => {
  test.slow();
  const asa = await gym.addCoach({ name: 'Åsa Öberg' });
  const days = ['Måndag', 'Tisdag', 'Onsdag', 'Torsdag', 'Fredag', 'Lördag'];
  const classes = ['Spinning;Cykelsalen;Åsa Öberg', 'Yoga;Sal 1;Åsa', 'Skivstång;Sal 2;'];
  const rows = days.flatMap((day) =>
    Array.from({ length: 15 }, (_, n) => `${day};${n + 6}.00 - ${n + 6}.45;${classes[n % 3]}`),
  );
  const lines = ['Vårterminen', '', 'Dag;Tid;Pass;Sal;Instruktör', ...rows];
  const file = iconv.encode(lines.join('\r\n'), 'windows-1252');

  const page = await openAs(gym.admin, 'planning');
  await press(page, 'Planning tools');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Import timetable/ })
    .click();
  await expectStep(page, 'A whole term from one file');
  await upload(page, 'Choose file', 'schema.csv', file);
  await expectStep(page, 'Are the columns right?');
  await press(page, 'Continue');
  await page.getByLabel('First day', { exact: true }).fill(nextWeek(1));
  await page.getByRole('radio', { name: '20 weeks' }).click();
  await expectStep(page, 'When are the sessions?');
  await press(page, 'Continue');
  await expectStep(page, 'Some names are new');
  await pick(page, 'Åsa: No coach', 'Åsa Öberg');
  await press(page, 'Continue');
  await expectStep(page, 'A last look');
  await expect(page.getByText('600 need a coach')).toBeVisible();
  await expect(page.getByText('New concept: Skivstång')).toBeVisible();
  await expect(page.getByText('Åsa Öberg does not have the concept Yoga.')).toHaveCount(25);
  await page.getByRole('radio', { name: 'All 90' }).click();
  await press(page, 'Next page');
  await expect(page.getByText('26–50 of 90')).toBeVisible();
  await press(page, 'Import 1,800 sessions');
  await expectStep(page, 'The timetable is in');

  const sessions = await gym.admin.api<Session[]>(
    `GET /sessions?gymId=${gym.id}&from=${nextWeek(1)}&to=${nextWeek(200)}`,
  );
  expect(sessions).toHaveLength(1800);
  expect(new Set(sessions.map(({ seriesId }) => seriesId)).size).toBe(90);
  expect(await asa.api('GET /notifications')).toMatchObject([{ kind: 'assigned', count: 1200 }]);

  await test.step('the same timetable as a workbook, in another order, adds only its new row', async () => {
    const sheet = [lines[2], 'Söndag;10.00 - 11.00;Yoga;Takterrassen', ...rows.toReversed()];
    const workbook = await writeXlsxFile(sheet.map((line) => line.split(';'))).toBuffer();
    await press(page, 'Import another file');
    await upload(page, 'Choose file', 'schema.xlsx', workbook);
    for (const name of ['Are the columns right?', 'When are the sessions?', 'Some names are new']) {
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await press(page, 'Continue');
    }
    await expect(page.getByText('1,800 already in the schedule')).toBeVisible();
    await press(page, 'Import 20 sessions');
  });

  await press(page, 'Open Planning');
  await expect(page).toHaveURL(new RegExp(`planning.*date=${nextWeek(7)}`));
  await expect(page.getByRole('radio', { name: 'Needs coach 31' })).toBeVisible();
});

test('an untidy file is put right step by step, in Swedish', async ({ gym, openAs }) => {
  await gym.addCoach({ name: 'Anna Berg' });
  await gym.admin.api('PATCH /me', { language: 'sv' });
  const lines = [
    'Datum,Tid,Pass,Övrigt,Instruktör,Gym',
    '01/02/2098,18:00-19:00,Spinning,Källaren,Anna Berg,',
    '01/02/2098,18:30-19:30,Yoga,Vinden,Anna Berg,',
    '02/03/2098,kväll,Yoga,Vinden,,',
    '03/02/2098,07:00-08:00,Cykel,Källaren,,Söder',
  ];
  const page = await openAs({ ...gym.admin, language: 'sv' }, 'import');
  await upload(page, 'Välj fil', 'februari.csv', Buffer.from(lines.join('\n')));
  await expectStep(page, 'Stämmer kolumnerna?');
  await pick(page, 'Övrigt: Används inte', 'Sal');
  await press(page, 'Fortsätt');

  await expectStep(page, 'Vilket datum är 01/02/2098?');
  await expect(page.getByRole('button', { name: 'Fortsätt' })).toBeDisabled();
  await page.getByRole('radio', { name: '1 feb 2098' }).click();
  await press(page, 'Fortsätt');
  await pick(page, 'Söder: Hoppa över', gym.name);
  await press(page, 'Fortsätt');
  await expectStep(page, 'Koncept');
  await pick(page, 'Cykel: Skapa nytt', 'Spinning');
  await press(page, 'Fortsätt');

  await expectStep(page, 'En sista titt');
  await expect(page.getByText('Rad 4')).toBeVisible();
  await expect(page.getByText('”kväll” är inget klockslag')).toBeVisible();
  await page.getByRole('radio', { name: 'Krockar' }).click();
  await expect(page.getByText('Anna Berg leder ett annat pass 1 feb')).toBeVisible();
  for (const name of ['Hoppa över rader med problem', 'Lämna krockar utan instruktör']) {
    await expect(page.getByRole('button', { name: 'Importera 3 pass' })).toBeDisabled();
    await page.getByRole('switch', { name }).click();
  }
  await press(page, 'Importera 3 pass');
  await expect(page.getByText('3 pass tillagda')).toBeVisible();

  expect(
    await gym.admin.api(`GET /sessions?gymId=${gym.id}&from=2098-01-01&to=2098-04-01`),
  ).toMatchObject([
    { date: '2098-02-01', room: 'Källaren', status: 'staffed' },
    { date: '2098-02-01', room: 'Vinden', status: 'unstaffed' },
    { date: '2098-02-03', conceptId: gym.concepts.Spinning.id },
  ]);
});

test('a wall chart is imported once its questions are answered', async ({ gym, openAs }) => {
  const lines = [
    'Time,01/02/2098,02/02/2098,03/02/2098',
    '7:00,Spinning,,Yoga',
    '5:30,Yoga,11:00-11:45pm Spinning,',
    '',
    'Yoga moves to 6:30pm in June',
  ];
  const page = await openAs(gym.admin, 'import');
  await upload(page, 'Choose file', 'wall.csv', Buffer.from(lines.join('\n')));
  await expect(page.getByText('The days stand side by side')).toBeVisible();
  await press(page, 'Continue');
  await expectStep(page, 'How long is a session?');
  for (const name of ['The day comes first', 'from morning to evening', '45 min']) {
    await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
    await page.getByRole('radio', { name }).click();
  }
  await press(page, 'Continue');

  await expectStep(page, 'How the file was read');
  await expect(page.getByText('It starts at night')).toBeVisible();
  await page.getByRole('switch', { name: 'The unusual times are right' }).click();
  await expect(page.getByText('Yoga moves to 6:30pm in June')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 4 sessions' })).toBeDisabled();
  await page.getByRole('switch', { name: 'Leave out what was not used' }).click();
  await press(page, 'Import 4 sessions');
  await expect(page.getByText('4 sessions added')).toBeVisible();
});

test('a list that is taken for rooms side by side is put right on screen', async ({
  gym,
  openAs,
}) => {
  const list = 'Day,Time,Offering,Guide,Space\nMonday,09:00-10:00,Hatha,Sue,Loft';
  const page = await openAs(gym.admin, 'import');
  await upload(page, 'Choose file', 'list.csv', Buffer.from(list));
  await page.getByRole('switch', { name: 'The rooms stand side by side', checked: true }).click();
  await expect(page.getByRole('button', { name: 'Offering: Concept' })).toBeVisible();
});

test('a wrong file is refused by its cause, and the sample file is read', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, 'import');
  await upload(page, 'Choose file', 'huge.csv', Buffer.alloc(5 * 1024 * 1024 + 1));
  await expect(page.getByText('larger than the limit of 5 MB')).toBeVisible();
  await upload(page, 'Choose file', 'wall.csv', Buffer.from('Mon,Tue,Wed\nYoga,,Core'));
  await expect(page.getByText('The file has days side by side')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download a sample file' }).click();
  const sample = await readFile(await (await download).path());
  expect(sample.toString()).toMatch(/^\uFEFFDay,Start,End/);
  await upload(page, 'Choose file', 'sample.csv', sample);
  await expect(page.getByRole('button', { name: 'Day: Weekday' })).toBeVisible();
});

test('a dropped file is read, and a column that it lacks is named', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'import', { width: 1440 });
  const target = page.getByText('You can also drop it here');
  const dataTransfer = await target.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['Time,Class\n18:00-19:00,Yoga'], 'term.csv'));
    return dragged;
  });
  await target.dispatchEvent('drop', { dataTransfer });
  await expect(page.getByText('There is no date or weekday')).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'term.csv' })).toBeVisible();
});
