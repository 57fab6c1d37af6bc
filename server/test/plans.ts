import { randomUUID } from 'node:crypto';
import type { TestMember } from './chain';

export const hoursFromNow = (hours: number) =>
  new Date(Date.now() + hours * 3_600_000).toISOString();

export const block = (title: string, minutes = 10, notesHtml = '') => ({
  title,
  minutes,
  notesHtml,
});

/** Unless told otherwise, a private plan of 45 minutes in the coach's first concept. */
export const planInput = (coach: { conceptIds: string[] }, fields: object = {}) => ({
  conceptId: coach.conceptIds[0],
  title: 'Hill intervals',
  format: '4 × 4 min',
  blocks: [block('Warm-up', 10), block('Four climbs', 20), block('Sprints', 15)],
  shared: false,
  updatedAt: hoursFromNow(0),
  ...fields,
});

export const addPlan = (coach: TestMember, fields?: object) =>
  coach.put(`/plans/${randomUUID()}`, planInput(coach, fields));

/** The body of an edit made now, on that version of the plan. */
export const editOf = (plan: any, fields: object = {}) => ({
  ...plan,
  baseUpdatedAt: plan.updatedAt,
  updatedAt: hoursFromNow(0),
  ...fields,
});

export const editPlan = (coach: TestMember, plan: any, fields?: object) =>
  coach.put(`/plans/${plan.id}`, editOf(plan, fields));
