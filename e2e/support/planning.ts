import type { Session } from '@inhopp/contract/sessions';
import type { Page } from '@playwright/test';
import { inDays } from './days';
import type { Member, TestGym } from './gym';

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();

export const fieldOf = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Fills in fields by their labels, in order. */
export async function fillIn(page: Page, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    await fieldOf(page, label).fill(text);
    await fieldOf(page, label).blur();
  }
}

export const sessionsAt = (gym: TestGym) =>
  gym.admin.api<Session[]>(`GET /sessions?gymId=${gym.id}&from=${inDays(-30)}&to=${inDays(300)}`);

/** What a member has been told, newest first, such as "cancelled 2". */
export async function newsOf(member: Member): Promise<string[]> {
  const notifications = await member.api('GET /notifications');
  return notifications.map(({ kind, count }) => `${kind} ${count}`);
}
