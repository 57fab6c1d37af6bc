import { readFile } from 'node:fs/promises';
import { authenticatorCode, codeIn } from '../dev/signInCodes';
import { expect, expectAccessible, test } from './support';
import { expectMySessions, protectWithTwoStep, signInAs } from './support/signIn';

test('a coach turns two-step verification on, and signs in with it', async ({
  gym,
  openAs,
  page: laptop,
}) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach, 'account', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('button', { name: 'Two-step verification Off' }).click();
  await page.getByLabel('Password').fill(coach.password);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await page.getByRole('button', { name: 'Copy: Key' }).click();
  await expect(page.getByText('Copied')).toBeVisible();
  const secret = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText('otpauth://')).toContainText(`secret=${secret}&`);
  await page.getByLabel('6-digit code').fill(authenticatorCode(secret, -5));
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(authenticatorCode(secret, 0));

  await expect(page.getByRole('listitem')).toHaveCount(8);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    (await page.getByRole('listitem').allTextContents()).join('\n'),
  );
  await page.getByRole('button', { name: 'I have saved them' }).click();
  await expect(page.getByRole('heading', { name: 'Two-step verification is on' })).toBeVisible();

  await signInAs(laptop, coach);
  await expect(laptop.getByLabel('6-digit code')).toBeFocused();
  await laptop.keyboard.insertText(authenticatorCode(secret).replace(/^.../, '$& '));
  await expectMySessions(laptop);
});

test('a coach without their phone has a code mailed', async ({ gym, server, page }) => {
  const coach = await gym.addCoach();
  await protectWithTwoStep(coach);
  await signInAs(page, coach);

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText(`We sent a code to ${coach.email}`)).toBeVisible();
  await page.getByLabel('6-digit code').fill(codeIn(await server.mail.waitFor(coach.email)));

  await expectMySessions(page);
});

test('a recovery code signs in, and a reload starts over', async ({ gym, page }) => {
  const coach = await gym.addCoach();
  const { recoveryCodes } = await protectWithTwoStep(coach);
  await signInAs(page, coach);
  await expect(page).toHaveURL(/sign-in\/code$/);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Sign in again');

  await signInAs(page, coach);
  await page.getByRole('button', { name: 'Use a recovery code' }).click();
  await page.getByLabel('Recovery code').fill(recoveryCodes[0]);
  await page.getByRole('button', { name: 'Verify' }).click();

  await expectMySessions(page);
});

test('new recovery codes and turning it off need the password', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  await protectWithTwoStep(coach);
  const page = await openAs(coach, 'account/two-step');
  const confirmWith = async (password: string) => {
    await page.getByRole('dialog').getByLabel('Password').fill(password);
    await page.keyboard.press('Enter');
  };

  await page.getByRole('button', { name: 'New recovery codes' }).click();
  await confirmWith(coach.password);
  await expect(page.getByRole('listitem')).toHaveCount(8);
  await page.getByRole('button', { name: 'I have saved them' }).click();

  await page.getByRole('button', { name: 'Turn off' }).click();
  await confirmWith('not the password');
  await expect(page.getByRole('alert')).toHaveText('The password is wrong');
  await expectAccessible(page);
  await confirmWith(coach.password);
  await expect(page.getByRole('heading', { name: 'Protect your account' })).toBeVisible();
  expect(await coach.api('GET /me')).toMatchObject({ twoStep: false });
});
