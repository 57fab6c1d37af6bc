import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { installed, waitForInstall } from './support/offline';
import { addPlan, block } from './support/plans';
import { mainOf, press } from './support/schedule';

const longNotes = Array.from(
  { length: 30 },
  (_, round) => `<p>Round ${round + 1}: <strong>stand</strong></p>`,
).join('');

/** The names of whatever can scroll, and of the buttons that are not wholly in the window. */
const layoutOf = (page: Page) =>
  page.evaluate(() => {
    const shown = [...document.querySelectorAll('*')].filter((each) => each.checkVisibility());
    const scrolls = (each: Element) =>
      /auto|scroll/.test(getComputedStyle(each).overflowY) && each.scrollHeight > each.clientHeight;
    const sticksOut = ({ top, right, bottom, left }: DOMRect) =>
      top < 0 || left < 0 || right > innerWidth || bottom > innerHeight;
    return {
      scrolling: shown.filter(scrolls).map(({ ariaLabel }) => ariaLabel),
      outside: shown
        .filter((each) => each.role === 'button' && sticksOut(each.getBoundingClientRect()))
        .map(({ ariaLabel }) => ariaLabel),
    };
  });

test('a class is led undisturbed, offline, through a reload and at any size', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const session = await gym.addSession({ coach: anna, endTime: '18:45' });
  const plan = await addPlan(anna, {
    blocks: [block('Warm-up', 10), block('Four climbs', 20, longNotes), block('Sprints', 15)],
  });
  await anna.api(`PUT /sessions/${session.id}/plan`, { planId: plan.id });
  const page = await openAs(anna, '', installed);
  await waitForInstall(page);
  const at = (minutes: number) =>
    page.clock.setFixedTime(Date.parse(session.start) + minutes * 60_000);
  const countdown = page.getByRole('timer');
  const themeColor = page.locator('meta[name=theme-color]');
  await page.addInitScript(`
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () { window.chimed = true; start.call(this); };`);

  await at(-30);
  await page.reload();
  await press(page, 'Lead');
  await expect(page).toHaveURL(new RegExp(`/app/sessions/${session.id}/lead$`));
  await expect(mainOf(page)).toContainText('Block 1 of 3 · ends 18:45');
  await expect(themeColor).toHaveCount(1);

  await at(2);
  await press(page, 'Signal at each new block: none');
  await press(page, 'Start');
  await gym.addSession({ coach: anna, startTime: '07:00', endTime: '08:00' });
  const bell = page.getByRole('button', { name: 'Notifications, 2 unread', includeHidden: true });
  await expect(bell.first()).toBeAttached();
  await expect(page.getByText('You are the coach')).toHaveCount(0);

  await page.context().setOffline(true);
  await at(19 + 1 / 3);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Four climbs' })).toBeVisible();
  await expect(countdown).toHaveText('12:40');
  await expect(mainOf(page)).toContainText(/ends\s18:47.*NextSprints15\smin/);

  for (const [width, height] of [
    [320, 568],
    [568, 320],
    // What a browser's bars leave of a phone that lies sideways.
    [740, 280],
    [844, 390],
    [1440, 844],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await expect.poll(() => layoutOf(page)).toEqual({ scrolling: ['Notes'], outside: [] });
    expect(await mainOf(page).boundingBox()).toEqual({ x: 0, y: 0, width, height });
    await expect(countdown).toHaveText('12:40');
  }

  await at(32);
  await expect
    .poll(() => page.evaluate('window.chimed'), 'with no press since the reload')
    .toBe(true);
  await press(page, 'Previous block');
  await expect(countdown).toHaveText('20:00');
  await press(page, 'Next block');
  await expect(countdown).toHaveText('15:00');
  await at(48);
  await expect(page.getByRole('heading', { name: 'Well done!' })).toBeVisible();
  await press(page, 'Close');
  await expect(page.getByRole('tab', { name: 'My sessions' })).toBeVisible();
  await expect(themeColor).toHaveCount(0);
});
