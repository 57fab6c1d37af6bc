import type { Page } from '@playwright/test';
import { expect, test } from './support';
import {
  addPlan,
  block,
  button,
  field,
  openBlock,
  planCard,
  plansOf,
  savePlan,
} from './support/plans';

const blockTitles = (page: Page) =>
  page
    .getByRole('textbox', { name: /^Title of block/ })
    .evaluateAll((inputs: HTMLInputElement[]) => inputs.map((input) => input.value));

const numbered = (count: number, notes = '') =>
  Array.from({ length: count }, (_, index) => block(`Part ${index + 1}`, 2, notes));

async function handleOf(page: Page, number: number) {
  const box = (await page
    .getByTestId('block-handle')
    .nth(number - 1)
    .boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

type Point = Awaited<ReturnType<typeof handleOf>>;

async function pointerOf(page: Page, kind: 'mouse' | 'touch') {
  if (kind === 'mouse') {
    const move = ({ x, y }: Point) => page.mouse.move(x, y);
    return {
      down: (at: Point) => move(at).then(() => page.mouse.down()),
      move,
      up: () => page.mouse.up(),
    };
  }
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (at: Point) => touch('touchStart', at),
    move: (to: Point) => touch('touchMove', to),
    up: () => touch('touchEnd'),
  };
}

async function slide(page: Page, kind: 'mouse' | 'touch', from: Point, toY: number) {
  const pointer = await pointerOf(page, kind);
  const steps = 20;
  await pointer.down(from);
  for (let step = 1; step <= steps; step++) {
    await pointer.move({ x: from.x, y: from.y + ((toY - from.y) * step) / steps });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.up();
}

test('Acceptance 2: a plan of 10, 20 and 15 minutes is listed as 45 min', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach({ concepts: ['Spinning', 'Yoga'] });
  const page = await openAs(coach, 'bank');
  await page.getByRole('radio', { name: 'My plans' }).click();
  await expect(page.getByText('No plans yet')).toBeVisible();

  await button(page, 'New plan').click();
  await field(page, 'Title').fill('Hill intervals');
  await page.getByRole('radio', { name: 'Spinning' }).click();
  for (const [index, minutes] of ['10', '20', '15'].entries()) {
    if (index > 0) await button(page, 'Add block').click();
    await field(page, `Title of block ${index + 1}`).fill(`Part ${index + 1}`);
    await field(page, `Minutes of block ${index + 1}`).fill(minutes);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('status', { name: 'Total: 45 min' })).toBeVisible();
  await savePlan(page);

  await expect(page.getByRole('button', { name: /\d min/ })).toHaveText([/Hill intervals.*45 min/]);
  expect(await plansOf(coach)).toMatchObject([{ totalMinutes: 45, shared: false }]);
});

test('limits stand beside their fields, and nothing is saved or cut', async ({ gym, openAs }) => {
  const coach = await gym.addCoach({ concepts: [] });
  const page = await openAs(coach, 'plan');

  await field(page, 'Format').fill('x'.repeat(121));
  await field(page, 'Minutes of block 1').fill('121');
  await openBlock(page, 1);
  await field(page, 'Notes').fill('x'.repeat(5000));
  await button(page, 'Save plan').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in',
    'Choose one',
    'Use at most 120 characters',
    'Title: Fill this in',
    'Minutes: Must be at most 120',
    /^Notes: Use at most 5,?000 characters, formatting included$/,
  ]);
  await expect(field(page, 'Notes')).toHaveText('x'.repeat(5000));
  expect(await plansOf(coach)).toEqual([]);
});

for (const kind of ['mouse', 'touch'] as const) {
  test(`blocks are dragged by ${kind}, also after opening one and scrolling`, async ({
    gym,
    openAs,
  }) => {
    const coach = await gym.addCoach();
    const { id } = await addPlan(coach, { blocks: numbered(9) });
    const page = await openAs(coach, `plan/${id}`, { hasTouch: kind === 'touch' });
    const parts = (...numbers: number[]) => numbers.map((number) => `Part ${number}`);
    const drag = async (from: number, to: number) =>
      slide(page, kind, await handleOf(page, from), (await handleOf(page, to)).y);

    await drag(1, 3);
    await expect.poll(() => blockTitles(page)).toEqual(parts(2, 3, 1, 4, 5, 6, 7, 8, 9));

    await openBlock(page, 2);
    await expect(field(page, 'Notes')).toBeVisible();
    await button(page, 'Add block').scrollIntoViewIfNeeded();
    await field(page, 'Title of block 9').click();
    await drag(9, 7);

    const order = parts(2, 3, 1, 4, 5, 6, 9, 7, 8);
    await expect.poll(() => blockTitles(page)).toEqual(order);
    await savePlan(page);
    expect((await plansOf(coach))[0]!.blocks.map(({ title }) => title)).toEqual(order);
  });

  test(`a press by ${kind} on a handle moves no block, nor does a scroll after it`, async ({
    gym,
    openAs,
  }) => {
    const coach = await gym.addCoach();
    const { id, blocks } = await addPlan(coach, { blocks: numbered(20) });
    const titles = blocks.map(({ title }) => title);
    const page = await openAs(coach, `plan/${id}`, { hasTouch: kind === 'touch' });
    const pointer = await pointerOf(page, kind);
    async function scrolledTo(number: number, block: ScrollLogicalPosition = 'center') {
      await field(page, `Title of block ${number}`).evaluate(
        (title, block) => title.scrollIntoView({ block }),
        block,
      );
      await page.waitForTimeout(200);
      return handleOf(page, number);
    }

    for (const [number, heldMs, place] of [
      [4, 200],
      [7, 0],
      [9, 50],
      [12, 500, 'end'],
    ] as const) {
      await pointer.down(await scrolledTo(number, place));
      if (heldMs) await page.waitForTimeout(heldMs);
      await pointer.up();
      // A mouse keeps to the margin, since letting it go on a card may open the notes.
      await slide(page, kind, { x: kind === 'mouse' ? 8 : 200, y: 500 }, 300);
      // Nothing tells that no move is coming, so wait for as long as a row takes to fall.
      await page.waitForTimeout(600);
      expect(await blockTitles(page), `after a press of ${heldMs} ms`).toEqual(titles);
    }

    await slide(page, kind, await scrolledTo(9), (await handleOf(page, 10)).y);
    await expect.poll(() => blockTitles(page)).toEqual(titles.toSpliced(8, 2, 'Part 10', 'Part 9'));
  });
}

test('a finger beside the handles scrolls, and moves no block', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const { id, blocks } = await addPlan(coach, { blocks: numbered(9) });
  const page = await openAs(coach, `plan/${id}`, { hasTouch: true });

  await slide(page, 'touch', { ...(await handleOf(page, 3)), x: 200 }, 200);

  await expect(field(page, 'Title')).not.toBeInViewport();
  expect(await blockTitles(page)).toEqual(blocks.map(({ title }) => title));
});

test('the keyboard moves, duplicates and removes blocks, and a removal can be undone', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach, `plan/${(await addPlan(coach)).id}`);
  const expectOrder = (...titles: string[]) => expect.poll(() => blockTitles(page)).toEqual(titles);

  await button(page, 'Notes and options for block 1').press('Enter');
  await button(page, 'Move down').press('Enter');
  await expectOrder('Four climbs', 'Warm-up', 'Sprints');
  await page.keyboard.press('Enter');
  await expectOrder('Four climbs', 'Sprints', 'Warm-up');
  await button(page, 'Move up').press('Enter');
  await button(page, 'Duplicate block').press('Enter');
  await expectOrder('Four climbs', 'Warm-up', 'Warm-up', 'Sprints');
  await field(page, 'Title of block 3').fill('Again');
  await button(page, 'Remove block').press('Enter');
  await expectOrder('Four climbs', 'Warm-up', 'Sprints');
  await button(page, 'Undo').click();
  await expectOrder('Four climbs', 'Warm-up', 'Again', 'Sprints');
});

test('notes take bold, italic, lists and links, and read the same to a colleague', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const { id } = await addPlan(coach, { shared: true });
  const page = await openAs(coach, `plan/${id}`);
  async function write(format: string, text: string) {
    await page.getByRole('checkbox', { name: format }).click();
    await expect(field(page, 'Notes')).toBeFocused();
    await page.keyboard.type(text);
  }

  await openBlock(page, 1);
  await write('Bold', 'Stand');
  await write('Bold', ' up ');
  await write('Italic', 'slowly');
  await write('Italic', '\n');
  await write('Numbered list', 'Playlist');
  await field(page, 'Notes')
    .getByText('Playlist')
    .dblclick({ position: { x: 10, y: 10 } });
  await button(page, 'Link').click();
  await field(page, 'Web address').fill('javascript:alert(1)');
  await button(page, 'Save link').click();
  await expect(page.getByRole('alert')).toContainText('Enter a web address');
  await field(page, 'Web address').fill('example.com/spin');
  await button(page, 'Save link').click();
  await savePlan(page);

  expect((await plansOf(coach))[0]!.blocks[0]!.notesHtml).toBe(
    '<p><strong>Stand</strong> up <em>slowly</em></p><ol><li><p><a href="https://example.com/spin">Playlist</a></p></li></ol>',
  );
  const reader = await openAs(gym.admin, `bank/${id}`);
  await expect(reader.getByText('Stand', { exact: true })).toHaveCSS('font-family', /ExtraBold/);
  await expect(reader.getByText('slowly', { exact: true })).toHaveCSS('font-family', /Italic/);
  await expect(reader.getByText('1.', { exact: true })).toBeVisible();
  await expect(reader.getByRole('link', { name: 'Playlist' })).toHaveAttribute(
    'href',
    'https://example.com/spin',
  );
});

test('scripts and handlers in notes never run, even if they got past the server', async ({
  gym,
  openAs,
  server,
}) => {
  const coach = await gym.addCoach();
  const { id } = await addPlan(coach, { shared: true });
  const run = 'window.ran=true';
  const notes = `<p onclick="${run}">Spin<script>${run}</script><img src="x" onerror="${run}"> <a href="javascript:${run}">here</a></p>`;
  await server.sql('update plan_contents set blocks = $1 where owner_id = $2', [
    JSON.stringify([block('Climb', 5, notes)]),
    coach.id,
  ]);
  // Without the page's own policy, only the app stands between the notes and the browser.
  const page = await openAs(coach, `bank/${id}`, { bypassCSP: true });
  async function expectHarmless() {
    await page.getByText(/^Spin.* here$/).click();
    await expect(page.getByRole('main').locator('script, img, a, [onclick]')).toHaveCount(0);
    expect(await page.evaluate('window.ran')).toBeUndefined();
  }

  await expectHarmless();
  await button(page, 'Edit plan').click();
  await openBlock(page, 1);
  await expect(field(page, 'Notes')).toBeVisible();
  await expectHarmless();
});

test('30 blocks of 5,000 characters are edited and saved, and a 31st is refused by name', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const blocks = numbered(29, `<p>${'Trampa på. '.repeat(453)}Sista varv</p>`);
  const page = await openAs(coach, `plan/${(await addPlan(coach, { blocks })).id}`);

  await openBlock(page, 29);
  await expect(page.getByText('5000/5000')).toBeVisible();
  await button(page, 'Duplicate block').click();
  await expect(button(page, 'Add block')).toBeDisabled();
  await button(page, 'Duplicate block').click();
  await expect(page.getByRole('alert')).toHaveText('A plan can have at most 30 blocks');
  await savePlan(page);

  await expect.poll(async () => (await plansOf(coach))[0]!.blocks).toEqual([...blocks, blocks[28]]);
});

test("a new plan's draft outlives a reload, and leaves the next new plan blank", async ({
  gym,
  openAs,
}) => {
  const page = await openAs(await gym.addCoach(), 'plan');
  page.on('dialog', (dialog) => dialog.accept());
  await field(page, 'Title').pressSequentially('Half a plan');
  await field(page, 'Minutes of block 1').fill('2.5');
  await expect(page.getByRole('alert')).toHaveText('Minutes: Use whole minutes, such as 3');

  await page.reload();
  await expect(field(page, 'Minutes of block 1')).toHaveValue('2.5');
  await page.goto('bank?view=mine');
  await button(page, 'New plan').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await button(page, 'Back').click();
  await planCard(page, 'Half a plan').click();
  await expect(field(page, 'Title')).toHaveValue('Half a plan');
});

test('a draft survives the app being closed, until it is discarded', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const plan = await addPlan(coach);
  const page = await openAs(coach, `plan/${plan.id}`);
  page.on('dialog', (dialog) => dialog.accept());
  await openBlock(page, 2);
  await field(page, 'Notes').fill('Half a thought');

  await page.goto('bank?view=mine');
  await expect(planCard(page, plan.title)).toContainText('Unsaved draft');
  await planCard(page, plan.title).click();
  await expect(page.getByText('Half a thought')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(planCard(page, plan.title)).not.toContainText('Unsaved draft');
  await page.reload();
  await planCard(page, plan.title).click();
  await expect(page.getByText('Add notes')).toHaveCount(3);

  await savePlan(page);
  expect(await plansOf(coach), 'unchanged, so not saved again').toMatchObject([
    { updatedAt: plan.updatedAt },
  ]);

  // A busy browser runs its Back before the timer that tells the form of new text.
  await planCard(page, plan.title).click();
  await field(page, 'Title').selectText();
  await page.evaluate(`{
    const timer = setTimeout;
    window.setTimeout = () => {};
    document.execCommand('insertText', false, 'Last words');
    window.setTimeout = timer;
    history.back();
  }`);
  await expect(page.getByText('Unsaved draft')).toBeVisible();
  await page.getByText('Unsaved draft').click();
  await expect(field(page, 'Title')).toHaveValue('Last words');
});
