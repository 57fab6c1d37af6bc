import { demoCast } from './screens/casts';
import { findBrokenWords, findOverflow } from './screens/overflow';
import { routesWithoutScene, scenes } from './screens/scenes';
import { openStage } from './screens/stage';
import { states } from './screens/states';
import { expect, expectAccessible, test } from './support';
import { findViolations } from './support/pageChecks';

test('every route has a scene', () => {
  expect(routesWithoutScene).toEqual([]);
});

test('what sticks out or breaks is found, and what scrolls is not', async ({ page }) => {
  await page.setContent(`
    <div style="width: 100px"><div style="width: 130px">Wide</div></div>
    <div style="width: 100px; overflow-x: auto"><div style="width: 130px">Chips</div></div>
    <div style="width: 40px; overflow-wrap: break-word">Din planering</div>`);

  expect(await findOverflow(page)).toEqual(['"Wide" overflows by 30 px']);
  expect(await findBrokenWords(page)).toEqual(['"planering" is broken in two']);
});

test('axe finds a fault in what is shown, and a covered screen that the keyboard reaches', async ({
  page,
}) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <main><p style="color: #eee">Too faint</p></main>
    <div aria-hidden="true"><main><button>Take</button></main></div>`);

  expect(await findViolations(page)).toEqual([
    expect.stringMatching(/^aria-hidden-focus/),
    expect.stringMatching(/^color-contrast/),
  ]);
});

test('every scene passes axe, fits a phone and logs no error', async ({ browser, server }) => {
  test.setTimeout(scenes.length * 20_000);
  const cast = await demoCast(server);
  const stage = await openStage(browser, {
    url: server.url,
    cast,
    state: states.full,
    language: 'sv',
  });
  // As a scene in the offline states leaves it for the next.
  await stage.page.context().setOffline(true);

  for (const scene of scenes) {
    await test.step(scene.name, async () => {
      await stage.play(scene);
      await expectAccessible(stage.page);
      expect.soft(await findOverflow(stage.page), scene.name).toEqual([]);
      expect.soft(stage.takeErrors(), scene.name).toEqual([]);
    });
  }
  await stage.close();
});
