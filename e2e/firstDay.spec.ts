import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { findFreePort } from '../dev/freePort';
import { startServerProcess } from '../dev/serverProcess';
import { expect, nextWeek, test } from './support';
import { swapCard } from './support/chat';
import { collectErrors } from './support/pageChecks';
import { cardAt, mainOf, openTab, press } from './support/schedule';
import { submitSignIn } from './support/signIn';

interface Account {
  email: string;
  password: string;
}

const owner = { email: 'maja@example.com', password: 'burpees before breakfast' };

const type = (page: Page, label: string, text: string) =>
  mainOf(page).getByLabel(label, { exact: true }).fill(text);

async function createGym(page: Page, link: string) {
  await page.goto(link);
  await type(page, 'Gym name', 'Södermalm');
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Spinning' }).click();
  await press(page, 'Continue');
  await type(page, 'Your name', 'Maja Lind');
  await type(page, 'Email', owner.email);
  await type(page, 'Password', owner.password);
  await press(page, 'Create gym');
}

/** A new server sends no mail, so it shows the temporary password. */
async function invite(page: Page, name: string, email: string): Promise<Account> {
  await press(page, /^Invite your coaches/);
  await type(page, 'Name', name);
  await type(page, 'Email', email);
  await page.getByRole('checkbox', { name: 'Spinning' }).click();
  await press(page, 'Send invite');
  const password = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await press(page, 'Done');
  return { email, password };
}

async function addSession(page: Page) {
  await press(page, /^Add your first session/);
  await page.getByRole('radio', { name: 'Spinning', exact: true }).click();
  await type(page, 'Date', nextWeek(2));
  await type(page, 'Start', '18:00');
  await type(page, 'End', '19:00');
  await press(page, 'Add session');
}

async function signIn(page: Page, url: string, account: Account) {
  await page.goto(url);
  await submitSignIn(page, account);
  return page;
}

test('from the printed link to a taken swap, all still there after a restart', async ({
  page,
  browser,
  pageErrors,
}) => {
  test.slow();
  const settings = {
    PORT: String(await findFreePort()),
    DATA_DIR: await mkdtemp(join(tmpdir(), 'inhopp-')),
  };
  const phones = [await browser.newPage(), await browser.newPage()];
  phones.forEach((phone) => collectErrors(phone.context(), pageErrors));
  let server = await startServerProcess(settings);

  try {
    const printedLink = () => /http\S+\/setup\S+/.exec(server.output())?.[0];
    await expect.poll(printedLink).toBeTruthy();
    await createGym(page, printedLink()!);
    const annasAccount = await invite(page, 'Anna Berg', 'anna@example.com');
    const bosAccount = await invite(page, 'Bo Ek', 'bo@example.com');
    const anna = await signIn(phones[0], server.url, annasAccount);
    const bo = await signIn(phones[1], server.url, bosAccount);
    await addSession(page);

    await press(anna, /^1 session you can take/);
    await press(anna, /^Take Spinning/);
    await press(anna, /Spinning.*It’s yours$/);
    await press(anna, 'Request swap');
    await press(anna, 'Ask 1 coach');

    await openTab(bo, 'Chat');
    await press(bo, /^Spinning/);
    await swapCard(bo).getByRole('button', { name: 'Take it' }).click();
    await expect(mainOf(anna)).not.toContainText('Swap requested');
    await expect(swapCard(bo)).toContainText('Taken by');

    await server.stop();
    server = await startServerProcess(settings);

    // A device that has never been used can show only what the server kept.
    const fresh = await browser.newPage();
    phones.push(fresh);
    await signIn(fresh, server.url, bosAccount);
    await expect(cardAt(fresh)).toContainText('Södermalm');
    await openTab(fresh, 'Chat');
    await press(fresh, /^Spinning/);
    await expect(swapCard(fresh)).toContainText('Taken by');
  } finally {
    await Promise.all([page, ...phones].map((each) => each.close()));
    await server.stop();
    await rm(settings.DATA_DIR, { recursive: true });
  }
});
