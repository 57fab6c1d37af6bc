import { randomUUID } from 'node:crypto';
import type { Plan } from '@inhopp/contract/plans';
import { expect, type Page } from '@playwright/test';
import { planInput } from '../../server/test/plans';
import type { Member } from './gym';

export { block } from '../../server/test/plans';

/** Unless told otherwise, the private "Hill intervals": Warm-up, Four climbs and Sprints. */
export const addPlan = (coach: Member, fields?: object) =>
  coach.api<Plan>(`PUT /plans/${randomUUID()}`, planInput(coach, fields));

export const plansOf = (coach: Member) => coach.api<Plan[]>('GET /plans');

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const planCard = (page: Page, title: string) => page.getByRole('button', { name: title });
export const openBlock = (page: Page, number: number) =>
  button(page, `Notes and options for block ${number}`).click();

export async function savePlan(page: Page, label = 'Save plan') {
  await button(page, label).click();
  await expect(field(page, 'Title')).toBeHidden();
}

/** From a list of my plans, and back to it. */
export async function renamePlan(page: Page, title: string, newTitle: string) {
  await planCard(page, title).click();
  await field(page, 'Title').fill(newTitle);
  await savePlan(page);
}

export async function deletePlan(page: Page, title: string) {
  await planCard(page, title).click();
  await button(page, 'Delete plan').click();
  await button(page, 'Delete').click();
  await expect(field(page, 'Title')).toBeHidden();
}
