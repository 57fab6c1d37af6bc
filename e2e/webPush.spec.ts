import type { Page } from '@playwright/test';
import { findChromium } from '../dev/chromium';
import { expect, expectAccessible, nextWeek, skipHiddenScreens, test } from './support';
import { write } from './support/chat';
import { waitForInstall } from './support/offline';
import { collectErrors } from './support/pageChecks';
import { submitSignIn } from './support/signIn';
import { android, iPhone, lockScreenOf, offerInstall, subscribeAtStandIn } from './support/webPush';

const sheetOf = (page: Page) => page.getByRole('dialog', { name: 'Know when you are needed' });

test('a request reaches a closed app, and is taken in two presses', async ({
  gym,
  server,
  openAs,
  playwright,
  pageErrors,
}) => {
  test.slow();
  const [anna, erik] = [await gym.addCoach(), await gym.addCoach({ name: 'Erik Sund' })];
  const subscription = server.webPush.subscribe();
  // Neither a private window nor the headless shell shows notifications.
  await using context = await playwright.chromium.launchPersistentContext('', {
    executablePath: findChromium(),
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  collectErrors(context, pageErrors);
  skipHiddenScreens(context);
  await context.addInitScript(subscribeAtStandIn, subscription.device);

  let page = await context.newPage();
  await page.goto(server.url);
  await submitSignIn(page, anna);
  await waitForInstall(page);
  await sheetOf(page).getByRole('button', { name: 'Turn on notifications' }).click();
  await expect.poll(() => anna.api('GET /me/reach')).toMatchObject({ reach: 'push' });
  const lockScreen = await lockScreenOf(context, server.url);
  await lockScreen.closeApp(page);

  async function erikAsks(weekday: number) {
    const session = await gym.addSession({ coach: erik, date: nextWeek(weekday) });
    await erik.api(`POST /sessions/${session.id}/swap`, {});
    const pushed = () => subscription.pushes.find(({ url }) => url.endsWith(session.id));
    await expect.poll(pushed).toBeDefined();
    await lockScreen.deliver(pushed());
    await expect.poll(lockScreen.titles).toEqual(['Erik Sund asks for a swap']);
    return session;
  }

  await test.step('from the lock screen', async () => {
    const { id } = await erikAsks(2);
    expect(await lockScreen.badge()).toBe(subscription.pushes[0].unread);
    page = await lockScreen.pressWithAppClosed();
    await expect.poll(() => anna.api('GET /notifications/unread')).toEqual({ unread: 0 });
    await page.getByRole('button', { name: /^Take/ }).click();
    await expect.poll(() => anna.api(`GET /sessions/${id}`)).toMatchObject({ coachId: anna.id });
  });

  await test.step('a test, pressed while the app is open', async () => {
    await page.goto(`${server.url}/app/more`);
    await page.getByRole('button', { name: 'Notification settings' }).click();
    await expect(page.getByText('Also when Inhopp is closed')).toBeVisible();
    await page.getByRole('button', { name: 'Send me a test' }).click();
    await expect(page.getByText('A test notification is on its way')).toBeVisible();
    await lockScreen.deliver(subscription.pushes.find(({ subject }) => 'test' in subject));
    await expect.poll(lockScreen.titles).toHaveLength(1);

    await page.goBack();
    await page.evaluate('window.notReloaded = true');
    await lockScreen.press();
    await expect(page).toHaveURL(/notification-settings$/);
    expect(await page.evaluate('window.notReloaded')).toBe(true);
  });

  await test.step('a message shows as a banner in an app in use, and opens from a closed one', async () => {
    const eriks = await openAs(erik, `chat/${gym.id}`);
    await page.bringToFront();
    await write(eriks, 'New bikes today');
    await expect(page.getByText('Erik Sund: New bikes today')).toBeVisible();
    const pushed = () => subscription.pushes.find(({ subject }) => 'channelId' in subject);
    await expect.poll(pushed).toBeDefined();
    await lockScreen.deliver(pushed());
    expect(await lockScreen.titles()).toEqual([]);

    await lockScreen.closeApp(page);
    await lockScreen.deliver(pushed());
    await expect.poll(lockScreen.titles).toEqual([gym.name]);
    page = await lockScreen.pressWithAppClosed();
    await expect(page.getByText('New bikes today')).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/chat/${gym.id}`));
  });

  await test.step('through sign-in', async () => {
    await page.evaluate(() => localStorage.removeItem('inhopp.token'));
    await lockScreen.closeApp(page);
    const { id } = await erikAsks(3);
    page = await lockScreen.pressWithAppClosed();
    const subscribedAgain = page.waitForResponse('**/devices');
    await submitSignIn(page, anna);
    await expect(page.getByRole('button', { name: /^Take/ })).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/sessions/${id}$`));
    expect((await subscribedAgain).request().postDataJSON()).toEqual(subscription.device);
  });

  await test.step('signing out ends it', async () => {
    await lockScreen.deliver(subscription.pushes.find(({ subject }) => 'test' in subject));
    await expect.poll(lockScreen.titles).toHaveLength(1);
    await page.goto(`${server.url}/app/account`);
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect.poll(lockScreen.titles).toEqual([]);
    await expect.poll(() => page.evaluate(() => localStorage.getItem('test.serverKey'))).toBeNull();
    await expect.poll(() => anna.api('GET /me/reach')).toMatchObject({ devices: 0 });
  });
});

test('Android is offered to install, and its browser is asked to keep the storage', async ({
  gym,
  server,
  browser,
}) => {
  await using context = await browser.newContext({ ...android, serviceWorkers: 'allow' });
  await context.addInitScript(subscribeAtStandIn, server.webPush.subscribe().device);
  const page = await context.newPage();
  await page.goto(server.url);
  await page.evaluate('navigator.storage.persist = async () => (window.isKept = true); 0');
  await offerInstall(page);
  await submitSignIn(page, await gym.addCoach());
  await waitForInstall(page);

  await sheetOf(page).getByRole('button', { name: 'Install Inhopp' }).click();

  await expect(page.locator('body')).toHaveAttribute('data-installed');
  await expect(sheetOf(page).getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
  expect(await page.evaluate('window.isKept')).toBe(true);
});

test('an iPhone is shown the way once, and an admin sees who cannot be reached', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach({ name: 'Anna Berg' });
  const page = await openAs(anna, '', iPhone);
  await expect(sheetOf(page)).toContainText('Add to Home Screen');
  await expect(sheetOf(page)).toContainText(`Until then we email you at ${anna.email}`);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Later' }).click();

  await page.goto('/app/notification-settings');
  const admin = await openAs(gym.admin, 'coaches');
  const row = admin.getByRole('button', { name: /Anna Berg/ });
  await expect(row).toContainText('By email only');

  await page.getByRole('switch', { name: 'Email' }).click();
  await expect(page.getByText('We cannot reach you')).toBeVisible();
  await expect(sheetOf(page)).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Show me how' }).click();
  await expect(sheetOf(page)).toContainText('Add to Home Screen');

  await expect(row).toContainText('Cannot be reached');
});
