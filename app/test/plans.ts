import { randomUUID } from 'node:crypto';
import type { Plan } from '@inhopp/contract/plans';
import { type fakeServer, refuse } from './fakeServer';
import { maja, spinning } from './records';

export const aPlan = (fields: Partial<Plan> = {}): Plan => ({
  id: randomUUID(),
  ownerId: maja.id,
  conceptId: spinning.id,
  title: 'Hill intervals',
  format: '',
  blocks: [
    { title: 'Warm-up', minutes: 10, notesHtml: '<p>Easy spin</p>' },
    { title: 'Climbs', minutes: 35, notesHtml: '' },
  ],
  totalMinutes: 45,
  shared: false,
  copiedFromId: null,
  fromConflict: false,
  updatedAt: '2027-01-10T08:00:00.000Z',
  ...fields,
});

/** Makes the fake server hold these plans, and accept every change to them. */
export function servePlans(server: ReturnType<typeof fakeServer>, ...initial: Plan[]) {
  const plans = new Map(initial.map((plan) => [plan.id, plan]));
  function accept({ params: { id }, body: { baseUpdatedAt, baseConceptId, ...fields } }: any) {
    plans.set(id, aPlan({ ...fields, id }));
    return { ...plans.get(id), conflictCopyId: null };
  }
  server.on('GET /plans', () => [...plans.values()]);
  server.on('GET /plans/:id/substitutes', () => []);
  server.on('PUT /plans/:id', accept);
  server.on('DELETE /plans/:id', ({ params: { id }, query }) => {
    if (!plans.has(id)) return refuse('not_found');
    if (plans.get(id)!.updatedAt !== query.baseUpdatedAt) return refuse('plan_edited');
    plans.delete(id);
  });
  return { plans, accept };
}
