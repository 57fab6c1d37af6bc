import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Locator } from '@playwright/test';
import type * as AsTyped from '../app/src/screens/Plans/BlockEditor/NotesField/NotesInput/asTyped';
import { expect, test } from './support';
import { addPlan, block, field, openBlock, plansOf, savePlan } from './support/plans';

// The app's package is CommonJS.
const { linkOptions, pasteScript, withoutRules, withSpacesKept }: typeof AsTyped = createRequire(
  import.meta.url,
)('../app/src/screens/Plans/BlockEditor/NotesField/NotesInput/asTyped');

const stored = '<p>Squat\t3  ×  10</p>';
const typed = ['3 * 10 squats, 4 * 8 lunges', '+ 5 kg', '- 5 kg', '1. _slow_ **fast** vila.se now'];
const table = `<table>
  <tr><td>Squat</td> <td>3</td><td>10</td></tr>
  <tr><td><p>Lunge</p></td><td><p>4</p></td><td><p>8</p></td></tr>
</table>`;
const pasted = [
  '2 * 5 rows, 3 * 6 dips',
  '',
  '- 2 kg',
  'Squat\u20033\u200310',
  'Lunge\u20034\u20038',
];
const expected = stored + [...typed, ...pasted].map((line) => `<p>${line}</p>`).join('');

async function typeAndPaste(editor: Locator) {
  const { keyboard } = editor.page();
  await editor.click();
  await keyboard.press('Control+End');
  await keyboard.type(`\n${typed.join('\n')}`);
  for (const content of [
    { type: 'text/plain', text: '2 * 5 rows, 3 * 6 dips\n\n- 2 kg' },
    { type: 'text/html', text: table },
  ]) {
    await keyboard.press('Enter');
    await editor.evaluate((element, { type, text }) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(type, text);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    }, content);
  }
}

const withEmptyLines = (html: string) => html.replaceAll('<p> </p>', '<p></p>');

test('notes stay as they are typed and pasted', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const { id } = await addPlan(coach, { blocks: [block('Legs', 10, stored)] });
  const page = await openAs(coach, `plan/${id}`);
  await openBlock(page, 1);

  await typeAndPaste(field(page, 'Notes'));
  await savePlan(page);

  expect(withEmptyLines((await plansOf(coach))[0]!.blocks[0]!.notesHtml)).toBe(expected);
});

test("so they do in the page that a phone's web view runs", async ({ browser }) => {
  const format = { extendConfig: withoutRules };
  const bridges = {
    doc: {},
    bold: format,
    italic: format,
    bulletList: format,
    orderedList: format,
    link: { ...format, optionsConfig: linkOptions },
  };
  // What tentap injects. PlanEditorScreen.test.tsx checks that the app gives it these settings.
  const injected = JSON.stringify({
    bridgeExtensionConfigMap: JSON.stringify(bridges),
    whiteListBridgeExtensions: Object.keys(bridges),
    initialContent: withSpacesKept(stored),
    editable: true,
    contentInjected: true,
  });
  const html = readFileSync(
    'node_modules/@10play/tentap-editor/src/simpleWebEditor/build/index.html',
    'utf8',
  );
  const page = await browser.newPage();
  await page.setContent(
    html.replace(
      '<head>',
      () => `<head><script>Object.assign(window, ${injected});${pasteScript}</script>`,
    ),
  );

  await typeAndPaste(page.locator('.ProseMirror'));

  const written = await page.evaluate<string>(
    `document.querySelector('.ProseMirror').editor.getHTML()`,
  );
  await page.close();
  expect(withEmptyLines(written)).toBe(expected);
});
