import type { Page, WebSocketRoute } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, test, type TestGym } from './support';
import { conversation, fillChannel, messageField, write } from './support/chat';

const twoCoaches = (gym: TestGym) =>
  Promise.all(['Maja Lind', 'Hugo Ek'].map((name) => gym.addCoach({ name })));
const chatTab = (page: Page) => page.getByRole('tab', { name: /^Chat/ });
const said = (page: Page, text: string | RegExp) =>
  conversation(page).getByText(text, { exact: true });

/** Stands between the page and its socket, so that a test can lose frames and cut the line. */
async function tapSocket(page: Page) {
  let socket: WebSocketRoute;
  const line = { down: false, losesMessages: false, cut: () => socket.close() };
  await page.routeWebSocket(/\/ws\?/, (route) => {
    if (line.down) return route.close();
    socket = route;
    const server = route.connectToServer();
    route.onMessage((frame) => {
      if (!line.losesMessages || JSON.parse(String(frame)).type !== 'message') server.send(frame);
    });
  });
  await page.reload();
  return line;
}

async function attach(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add an image' }).click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('Acceptance 8: with chat notifications off there is no push, but the unread count rises', async ({
  gym,
  openAs,
}) => {
  const [maja, hugo] = await twoCoaches(gym);
  const page = await openAs(maja, 'more');
  const colleague = await openAs(hugo, `chat/${gym.id}`);
  const banner = page.getByTestId('push-banner');
  const pushes: string[] = [];
  const connected = new Promise<void>((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        const event = JSON.parse(String(payload));
        if (event.type === 'ready') resolve();
        if (event.type === 'push') pushes.push(event.push.body);
      }),
    ),
  );
  await page.reload();
  await connected;
  await Promise.all([
    expect(banner).toContainText('Before muting'),
    write(colleague, 'Before muting'),
  ]);

  await page.getByRole('button', { name: /^Notification settings/ }).click();
  await page.getByRole('switch', { name: 'Chat messages' }).click();
  await expect.poll(() => maja.api('GET /me/notification-prefs')).toMatchObject({ chat: false });
  await page.goBack();
  await write(colleague, 'After muting');

  await expect(chatTab(page)).toHaveAccessibleName(/2 unread/);
  // A later push of another kind shows that none was merely slow.
  await gym.addSession({ coach: maja });
  await expect.poll(() => pushes).toHaveLength(2);
  expect(pushes.join()).not.toContain('After muting');
});

test('unread messages get a badge and a line, and reading clears every device', async ({
  gym,
  openAs,
}) => {
  const [maja, hugo] = await twoCoaches(gym);
  const [phone, laptop] = [await openAs(maja, 'chat'), await openAs(maja, 'chat', { width: 1440 })];
  const colleague = await openAs(hugo, `chat/${gym.id}`);
  await write(colleague, '<b>New</b> playlist: https://example.com/mix.');

  const row = phone.getByRole('button', { name: `${gym.name}, 1 unread, Hugo Ek: <b>New</b>` });
  await expect(chatTab(laptop)).toHaveAccessibleName(/1 unread/);
  await expectAccessible(phone);
  await row.click();

  await expect(said(phone, 'New messages')).toBeVisible();
  await expect(conversation(phone).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/mix',
  );
  await expect(chatTab(laptop)).toHaveAccessibleName('Chat');
  await expectAccessible(phone);
  await phone.getByRole('button', { name: '3 coaches' }).click();
  await expect(phone.getByRole('dialog')).toContainText('Hugo Ek');
});

test('on a laptop the channels stand beside the conversation, Enter sends, and a draft is kept', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, `chat/${gym.id}`, { width: 1440 });
  await messageField(page).fill('First line');
  await messageField(page).press('Shift+Enter');
  await messageField(page).pressSequentially('second');

  await expect(chatTab(page)).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('button', { name: /^Yoga/ }).click();
  await expect(page.getByRole('heading', { name: 'Yoga', level: 1 })).toBeVisible();
  await expect(messageField(page)).toHaveValue('');
  await page.goto('/app/chat');
  await page.getByRole('button', { name: 'Draft: First line second' }).click();
  await expect(messageField(page)).toHaveValue('First line\nsecond');
  await messageField(page).press('Enter');

  await expect(messageField(page)).toHaveValue('');
  await expect(messageField(page)).toBeFocused();
  await expect
    .poll(() => gym.admin.api(`GET /channels/${gym.id}/messages`))
    .toMatchObject([{ text: 'First line\nsecond' }]);
});

test('an image is shrunk and sent with its words, and opens full screen', async ({
  gym,
  openAs,
}) => {
  const [maja, hugo] = await twoCoaches(gym);
  const [page, colleague] = [
    await openAs(maja, `chat/${gym.id}`),
    await openAs(hugo, `chat/${gym.id}`),
  ];
  await attach(page, Buffer.from('not an image'));
  await expect(page.getByText('could not be read as an image')).toBeVisible();

  const create = { width: 3000, height: 1500, channels: 3, background: 'teal' } as const;
  await attach(page, await sharp({ create }).png().toBuffer());
  await expect(page.getByRole('button', { name: 'Remove the image' })).toBeVisible();
  await write(page, 'Bike 14');

  const thumbnail = colleague.getByRole('button', { name: 'Image from Maja Lind' });
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expectAccessible(colleague);
  await thumbnail.click();
  const viewer = colleague.getByRole('dialog', { name: 'Image from Maja Lind' });
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 2048);
  await colleague.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('I delete my own message, and an admin deletes anyone’s', async ({ gym, openAs }) => {
  const page = await openAs(await gym.addCoach(), `chat/${gym.id}`);
  const admin = await openAs(gym.admin, `chat/${gym.id}`);

  for (const [deleter, text] of [
    [page, 'Wrong channel'],
    [admin, 'Something rude'],
  ] as const) {
    await write(page, text);
    const message = deleter.getByRole('article').filter({ hasText: text });
    await message.getByRole('button', { name: 'Options' }).press('Enter');
    await deleter.getByRole('button', { name: 'Delete message' }).click();
    await deleter.getByRole('button', { name: 'Delete', exact: true }).click();
    for (const each of [page, admin]) await expect(said(each, text)).toHaveCount(0);
  }
  await expect(said(page, 'Message deleted')).toHaveCount(2);
});

test('a message that was not sent is kept, and a retry posts it once', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, `chat/${gym.id}`);
  const line = await tapSocket(page);
  line.losesMessages = true;
  await messageField(page).fill('Anyone there?');
  await messageField(page).press('Enter');
  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();

  await page.reload();
  await expect(said(page, 'Not sent')).toBeVisible();
  await expectAccessible(page);
  line.losesMessages = false;
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Options' })).toHaveCount(1);
  await expect(said(page, 'Anyone there?')).toHaveCount(1);
  expect(await gym.admin.api(`GET /channels/${gym.id}/messages`)).toHaveLength(1);
});

test('offline nothing can be sent, and a reconnect brings what was missed', async ({
  gym,
  openAs,
}) => {
  const [maja, hugo] = await twoCoaches(gym);
  const [page, colleague] = [
    await openAs(maja, `chat/${gym.id}`),
    await openAs(hugo, `chat/${gym.id}`),
  ];
  const line = await tapSocket(page);
  await write(page, 'Line 1');

  line.down = true;
  await page.context().setOffline(true);
  await line.cut();
  await messageField(page).fill('Line 4');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await write(colleague, 'Line 2');
  await write(colleague, 'Line 3');
  const [first] = await maja.api(`GET /channels/${gym.id}/messages`);
  await gym.admin.api(`DELETE /messages/${first.id}`);

  line.down = false;
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send' }).click();
  for (const each of [page, colleague]) {
    await expect(said(each, /^(Line \d|Message deleted)$/)).toHaveText([
      'Message deleted',
      'Line 2',
      'Line 3',
      'Line 4',
    ]);
  }
});

test('a long history scrolls by wheel and keyboard, and stays put as messages arrive', async ({
  gym,
  openAs,
  server,
}) => {
  await fillChannel(server, gym.id, gym.admin, 250);
  const page = await openAs(await gym.addCoach(), `chat/${gym.id}`);
  const colleague = await openAs(gym.admin, `chat/${gym.id}`);
  await expect(said(page, 'Message 250')).toBeInViewport();

  await conversation(page).press('PageUp');
  await expect(said(page, 'Message 250')).not.toBeInViewport();
  await conversation(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(said(page, 'Message 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await page.getByRole('article').count()).toBeLessThan(100);

  await write(colleague, 'Latest');
  const toLatest = page.getByRole('button', { name: 'Go to the latest, 1 unread' });
  await expect(toLatest).toBeVisible();
  await expect(said(page, 'Message 1')).toBeInViewport();
  await toLatest.click();
  await expect(said(page, 'Latest')).toBeInViewport();
});

test('read means seen, from the first of hundreds of unread messages', async ({
  gym,
  openAs,
  server,
}) => {
  const maja = await gym.addCoach();
  await fillChannel(server, gym.id, gym.admin, 400);
  await server.sql(
    'insert into channel_reads (user_id, channel_id, position) values ($1, $2, 150)',
    [maja.id, gym.id],
  );
  const readPosition = async () =>
    (await maja.api('GET /channels')).find(({ id }) => id === gym.id).readPosition;
  const page = await openAs(maja, `chat/${gym.id}`);

  await expect(said(page, 'New messages')).toBeInViewport();
  await expect(said(page, 'Message 151')).toBeInViewport();
  await expect.poll(readPosition).toBeGreaterThan(150);
  await expectAccessible(page);
  const seen = await readPosition();
  await expect(said(page, `Message ${seen}`)).toBeInViewport();
  await expect(said(page, `Message ${seen + 2}`)).not.toBeInViewport();

  await page.reload();
  await expect(page.getByRole('article').filter({ hasText: 'New messages' })).toContainText(
    `Message ${seen + 1}`,
  );
  await expect(said(page, 'New messages')).toBeInViewport();
  await conversation(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await readPosition()).toBeGreaterThan(230);
  }).toPass({ intervals: [50] });
  expect(await readPosition()).toBeLessThan(300);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(said(page, 'Message 400')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect.poll(readPosition).toBe(400);

  await page.goto(`chat/${gym.id}?position=20`);
  await expect(said(page, 'Message 20')).toBeInViewport();
  await write(page, 'Back at the end');
  await expect(said(page, 'Back at the end')).toBeInViewport();
  await page.goto(`chat/${gym.id}?position=9999`);
  await expect(said(page, 'Back at the end')).toBeInViewport();
});

test('a banner opens at its own message, and goes when that is deleted', async ({
  gym,
  openAs,
  server,
}) => {
  const maja = await gym.addCoach();
  await fillChannel(server, gym.id, gym.admin, 60);
  const page = await openAs(maja, 'more');
  const colleague = await openAs(gym.admin, `chat/${gym.id}`);
  await expect(chatTab(page)).toHaveAccessibleName(/60 unread/);
  await expect(said(colleague, 'Message 60')).toBeVisible();
  const banner = page.getByTestId('push-banner');

  await write(colleague, 'Wrong channel');
  await expect(banner).toContainText('Wrong channel');
  const { id } = (await gym.admin.api(`GET /channels/${gym.id}/messages`)).at(-1);
  await gym.admin.api(`DELETE /messages/${id}`);
  await expect(banner).toBeHidden({ timeout: 2_000 });

  await write(colleague, 'Who has the key?');
  await banner.getByText('Who has the key?').click();
  await expect(said(page, 'Who has the key?')).toBeInViewport();
});

test('an unsent picture outlives the app, and what was written after it waits', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, `chat/${gym.id}`);
  const create = { width: 800, height: 600, channels: 3, background: 'teal' } as const;
  const keptPictures = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true })).match(/data:image/g);
  await attach(page, await sharp({ create }).png().toBuffer());
  await expect.poll(keptPictures).toHaveLength(1);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove the image' })).toBeVisible();

  await page.route('**/uploads', () => undefined, { times: 1 });
  for (const text of ['Bike 14', 'That one']) {
    await messageField(page).fill(text);
    await messageField(page).press('Enter');
  }
  await expect(page.getByRole('img', { name: 'Sending' })).toHaveCount(2);
  await page.reload();
  await expect(said(page, 'Not sent')).toHaveCount(2);
  await expect(conversation(page).locator('img')).toHaveJSProperty('naturalWidth', 800);
  await page.getByRole('button', { name: 'Try again' }).last().click();

  await expect
    .poll(() => gym.admin.api(`GET /channels/${gym.id}/messages`))
    .toMatchObject([{ text: 'Bike 14', imageSize: { width: 800 } }, { text: 'That one' }]);
  await expect.poll(keptPictures).toBeNull();
});
