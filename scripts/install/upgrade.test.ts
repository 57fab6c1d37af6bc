import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, expect as expectOnPage } from '@playwright/test';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { callerFor } from '../../dev/caller';
import { findHeadlessShell } from '../../dev/chromium';
import { demoPassword, emailOf } from '../../dev/demo/content/people';
import { findFreePort } from '../../dev/freePort';
import { startThrowawayPostgres } from '../../dev/postgres';
import { runInhopp, startServerProcess } from '../../dev/serverProcess';
import { messageField } from '../../e2e/support/chat';
import { waitForInstall } from '../../e2e/support/offline';
import { field, planCard, renamePlan } from '../../e2e/support/plans';
import { submitSignIn } from '../../e2e/support/signIn';
import { inDays } from '../../server/test/chain';
import { buildLastRelease, fillWithLastRelease, lastRelease } from './lastRelease';

const maja = { email: emailOf('Maja'), password: demoPassword };
const see = expectOnPage.configure({ timeout: 30_000 });

beforeAll(buildLastRelease, 20 * 60_000);

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'inhopp-upgrade-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

async function emptyDatabase(kind) {
  const postgres = kind === 'PostgreSQL' ? await startThrowawayPostgres() : undefined;
  onTestFinished(() => postgres?.stop());
  const PORT = String(await findFreePort());
  return { PORT, DATA_DIR: await scratchFolder(), DATABASE_URL: postgres?.url };
}

async function serve(settings, release?) {
  const server = await startServerProcess(settings, release);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

// A migration or a timer may save a session or a card again, which raises its version. The demo
// backdates its requests, and their cards show that only then.
function lasting(key, value) {
  if (key === 'revision' || key === 'seq') return undefined;
  return key === 'swap' && value ? { ...value, createdAt: undefined } : value;
}

/** What an admin of every gym can read, by call. Timers may send more notifications after `until`. */
async function readEverything(api, until) {
  const answers = {};
  const read = async (path) =>
    (answers[path] = JSON.parse(JSON.stringify(await api(`GET ${path}`), lasting)));
  for (const path of [
    '/me',
    '/me/time-away',
    '/me/notification-prefs',
    '/plans',
    '/bank',
    '/admin/coaches',
    '/notifications',
  ])
    await read(path);
  answers['/notifications'] = answers['/notifications'].filter(
    ({ createdAt }) => createdAt < until,
  );
  for (const { id } of await api('GET /channels')) await read(`/channels/${id}/messages`);
  for (const gym of (await read('/directory')).gyms) {
    await read(`/events?gymId=${gym.id}`);
    const sessions = await read(`/sessions?gymId=${gym.id}&from=${inDays(-21)}&to=${inDays(40)}`);
    for (const { id } of sessions.filter(({ swap, planId }) => swap || planId)) {
      await read(`/sessions/${id}`);
      await read(`/sessions/${id}/history`);
    }
  }
  // These come in no order.
  for (const list of [answers['/admin/coaches'], ...Object.values(answers['/directory'])])
    list?.sort?.((a, b) => a.id.localeCompare(b.id));
  return answers;
}

async function openBrowser(profile, url) {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findHeadlessShell(),
    baseURL: `${url}/app/`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
  });
  onTestFinished(() => context.close());
  return (await context.newPage()).on('dialog', (unsavedChanges) => unsavedChanges.accept());
}

it.each(['the embedded database', 'PostgreSQL'])(
  'a gym and a browser from the last release lose nothing, on %s',
  async (kind) => {
    const settings = await emptyDatabase(kind);
    const tokens = await fillWithLastRelease(settings);
    const old = await serve(settings, lastRelease);
    const api = callerFor(old.url, tokens.Maja);
    const [channel] = await api('GET /channels');
    const profile = await scratchFolder();
    const backup = join(await scratchFolder(), 'gym.backup');

    let page = await openBrowser(profile, old.url);
    await page.goto(`chat/${channel.id}`);
    await submitSignIn(page, maja);
    await messageField(page).fill('Half a message');
    await waitForInstall(page);
    await page.goto('bank?view=mine');
    await see(planCard(page, 'First ride')).toBeVisible();
    const until = new Date().toISOString();
    const before = await readEverything(api, until);
    expect(await runInhopp(['backup', backup], settings, lastRelease)).toMatchObject({ ok: true });
    await old.stop();
    await renamePlan(page, 'First ride', 'Edited offline');
    await planCard(page, 'Upper body basics').click();
    await field(page, 'Title of block 1').fill('Half a thought');
    await page.goto('bank?view=mine');
    await see(planCard(page, 'Edited offline')).toContainText('Waiting to sync');
    await see(planCard(page, 'Upper body basics')).toContainText('Unsaved draft');
    await page.context().close();

    await serve(settings);
    expect(await readEverything(api, until)).toMatchObject(before);
    for (const [name, token] of Object.entries(tokens))
      expect((await callerFor(old.url, token)('GET /me')).name).toContain(name);

    // Only the new app may sync the edit, and the old one opens first.
    page = await openBrowser(profile, old.url);
    await page.context().route('**/plans/*', (call) => call.abort());
    await see(async () => {
      await page.goto('more');
      await see(page.getByRole('button', { name: 'My hours' })).toBeVisible({ timeout: 10_000 });
    }).toPass({ timeout: 90_000 });
    expect(await api('GET /plans')).toMatchObject(before['/plans']);
    await page.context().unrouteAll();
    await page.goto('bank?view=mine');
    await see.poll(async () => JSON.stringify(await api('GET /plans'))).toContain('Edited offline');
    await planCard(page, 'Upper body basics').click();
    await see(field(page, 'Title of block 1')).toHaveValue('Half a thought');
    await page.goto(`chat/${channel.id}`);
    await see(messageField(page)).toHaveValue('Half a message');

    const elsewhere = await emptyDatabase(kind);
    expect(await runInhopp(['restore', backup], elsewhere)).toMatchObject({ ok: true });
    const { url } = await serve(elsewhere);
    const { token } = await callerFor(url)('POST /auth/login', maja);
    expect(await readEverything(callerFor(url, token), until)).toMatchObject(before);
  },
);
