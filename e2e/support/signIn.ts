import { expect, type Page } from '@playwright/test';
import { authenticatorCode } from '../../dev/signInCodes';
import type { Member } from './gym';

export async function submitSignIn(
  page: Page,
  { email, password }: Pick<Member, 'email' | 'password'>,
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  const answered = page.waitForResponse('**/auth/login');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await answered;
}

export async function signInAs(page: Page, member: Pick<Member, 'email' | 'password'>) {
  await page.goto('');
  await submitSignIn(page, member);
}

export const expectMySessions = (page: Page) =>
  expect(page.getByRole('tab', { name: 'My sessions', selected: true })).toBeVisible();

export async function protectWithTwoStep({ api, password }: Pick<Member, 'api' | 'password'>) {
  const { secret } = await api('POST /me/2fa', { password });
  const { recoveryCodes } = await api('POST /me/2fa/confirm', {
    code: authenticatorCode(secret, 0),
  });
  return { secret, recoveryCodes };
}
