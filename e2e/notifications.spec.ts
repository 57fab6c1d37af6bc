import type { Page } from '@playwright/test';
import { expect, inDays, nextWeek, test } from './support';

const bell = (page: Page, unread = 0) =>
  page.getByRole('button', {
    name: unread ? `Notifications, ${unread} unread` : 'Notifications',
    exact: true,
  });
const entry = (page: Page, name: string) => page.getByRole('main').getByRole('button', { name });
const banner = (page: Page) => page.getByTestId('push-banner');

/** Banners start a moment after the first screen, so this repeats their cause until one shows. */
async function causeBanner(page: Page, cause: (date: string) => Promise<unknown>) {
  let days = 30;
  await expect(async () => {
    await cause(inDays(days++));
    await expect(banner(page)).toBeVisible({ timeout: 2_000 });
  }).toPass();
}

test('the bell counts what is new on every device, and an entry opens its session', async ({
  gym,
  openAs,
}) => {
  const [anna, erik] = [await gym.addCoach(), await gym.addCoach({ name: 'Erik Sund' })];
  const [phone, laptop] = [await openAs(anna, 'more'), await openAs(anna, 'more')];
  await expect(bell(phone)).toBeVisible();

  const own = await gym.addSession({ coach: anna });
  const eriks = await gym.addSession({ coach: erik, date: nextWeek(3) });
  await erik.api(`POST /sessions/${eriks.id}/swap`, {});
  await bell(phone, 2).click();
  await expect(entry(phone, 'Erik Sund asks for a swap')).toContainText(/Spinning · Wed .* 18:00/);

  await entry(phone, 'assigned you a session').click();
  await expect(phone).toHaveURL(new RegExp(`/sessions/${own.id}$`));
  await expect(bell(laptop, 1)).toBeVisible();

  await phone.goBack();
  await phone.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(bell(laptop)).toBeVisible();
  await expect(phone.getByRole('img', { name: 'New', exact: true })).toHaveCount(0);
});

test('a moved series is one entry, which lists what became of each week', async ({
  gym,
  openAs,
}) => {
  const [anna, bo] = [await gym.addCoach(), await gym.addCoach({ name: 'Bo Lind' })];
  const page = await openAs(anna, 'inbox');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  const earlier = { startTime: '17:00', endTime: '18:00' };
  const first = await gym.addSession({ coach: anna, date: inDays(40), repeatUntil: inDays(68) });
  await gym.addSession({ coach: anna, date: inDays(54), room: 'Hall', ...earlier });

  const move = { ...earlier, scope: 'following', leaveClashesUnstaffed: true };
  await gym.admin.api(`PATCH /sessions/${first.id}`, move);
  const moved = entry(page, 'changed 5 of your sessions');
  await expect(moved).toContainText('1 is no longer yours. 4 are moved or changed');
  await moved.click();

  const list = page.getByRole('main');
  await expect(list).toContainText(/No longer yours1 session.*Needs coach.*Moved or changed4 sess/);
  await expect(list.getByText('Was 18:00–19:00')).toHaveCount(5);

  const [{ session }] = await bo.api('GET /notifications');
  await bo.api(`POST /sessions/${session.id}/take`, {});
  await list.getByText('Bo Lind').click();
  await expect(page).toHaveURL(new RegExp(`/sessions/${session.id}$`));
});

test('an undone take is corrected in the open inbox of the one who asked', async ({
  gym,
  openAs,
}) => {
  const [anna, bo] = [await gym.addCoach(), await gym.addCoach({ name: 'Bo Lind' })];
  const { id } = await gym.addSession({ coach: anna });
  await anna.api(`POST /sessions/${id}/swap`, {});
  const page = await openAs(anna, 'inbox');
  await bo.api(`POST /sessions/${id}/take`, {});
  await expect(entry(page, 'Bo Lind steps in for you')).toBeVisible();

  await bo.api(`DELETE /sessions/${id}/take`);

  await expect(entry(page, 'Bo Lind cannot step in after all')).toBeVisible();
  await expect(entry(page, 'Bo Lind steps in for you')).toBeHidden();
});

test('older entries come as the reader scrolls', async ({ gym, openAs, server }) => {
  const anna = await gym.addCoach();
  await gym.addSession({ coach: anna });
  await server.sql(
    `insert into notifications (user_id, kind, actor_id, session, count)
     select user_id, 'moved', actor_id, session, 1 from notifications, generate_series(1, 60) where user_id = $1`,
    [anna.id],
  );
  const page = await openAs(anna, 'inbox');
  await entry(page, 'changed your session').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(entry(page, 'assigned you a session')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await expect(page.getByRole('button', { name: 'Show older' })).toBeHidden();
});

test('a switch is kept on the server, and stops only its own banners', async ({ gym, openAs }) => {
  const [anna, erik] = [await gym.addCoach(), await gym.addCoach({ name: 'Erik Sund' })];
  const [page, laptop] = [await openAs(anna, 'more'), await openAs(anna, 'notification-settings')];
  await causeBanner(page, (date) => gym.addSession({ coach: anna, date }));

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Assigned as coach' }).click();
  await expect(laptop.getByRole('switch', { name: 'Assigned as coach' })).not.toBeChecked();
  await page.goBack();

  const { unread } = await anna.api('GET /notifications/unread');
  await gym.addSession({ coach: anna });
  await expect(bell(page, unread + 1)).toBeVisible();
  expect(await banner(page).count()).toBe(0);

  const eriks = await gym.addSession({ coach: erik, date: nextWeek(3) });
  await erik.api(`POST /sessions/${eriks.id}/swap`, {});
  await banner(page).getByRole('button', { name: 'asks for a swap' }).click();
  await expect(page).toHaveURL(new RegExp(`/sessions/${eriks.id}$`));
});

test('the switches need a connection', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'notification-settings');
  const chat = page.getByRole('switch', { name: 'Chat messages' });
  await expect(chat).toBeChecked();

  await page.context().setOffline(true);

  await expect(chat).toBeDisabled();
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test("a tab out of view shows the browser's own notification, once allowed", async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const page = await openAs(anna, 'notification-settings');
  // A headless browser has no notifications and no hidden tabs.
  await page.addInitScript(`
    Object.defineProperty(document, 'hidden', { value: true });
    window.Notification = class {
      static permission = 'default';
      static async requestPermission() { this.permission = 'granted'; }
      constructor(title) { window.lastShown = Object.assign(this, { title }); }
      close() {}
    };`);
  await page.reload();

  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(page.getByText('Know when you are needed')).toBeHidden();
  await causeBanner(page, (date) => gym.addSession({ coach: anna, date }));

  expect(await page.evaluate('lastShown.title')).toContain('assigned you a session');
  await page.evaluate('lastShown.onclick()');
  await expect(page).toHaveURL(/\/sessions\//);
});
