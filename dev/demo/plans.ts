import { randomUUID } from 'node:crypto';
import type { Plan } from '@inhopp/contract/plans';
import type { Session } from '@inhopp/contract/sessions';
import { sql } from '../../server/src/platform/database/sql';
import type { DemoChain, DemoServer } from './chain';
import { plans, type DemoPlan } from './content/plans';

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;

function save(chain: DemoChain, plan: DemoPlan): Promise<Plan> {
  return chain.coach(plan.owner).api(`PUT /plans/${randomUUID()}`, {
    title: plan.title,
    format: plan.format,
    conceptId: chain.idOf(plan.concept),
    shared: !plan.private,
    blocks: plan.blocks.map(([title, minutes, notesHtml]) => ({ title, minutes, notesHtml })),
    updatedAt: new Date(Date.now() - plan.daysOld * dayMs).toISOString(),
  });
}

/** Attaches the plan to each of its owner's series that has the concept and the time for it. */
async function attach(chain: DemoChain, plan: Plan): Promise<void> {
  const { api } = chain.coach(plan.ownerId);
  // A session that has started takes no plan, so leave out one that may start meanwhile.
  const from = Date.now() + 5 * minuteMs;
  const sessions = await api<Session[]>(`GET /sessions?from=${chain.day(0)}&to=${chain.day(8)}`);
  for (const { id, conceptId, ...session } of sessions) {
    const [start, end] = [Date.parse(session.start), Date.parse(session.end)];
    const isNextOfSeries = start >= from && start < from + 7 * dayMs;
    const fits = conceptId === plan.conceptId && end - start >= plan.totalMinutes * minuteMs;
    if (isNextOfSeries && fits) {
      await api(`PUT /sessions/${id}/plan`, { planId: plan.id, scope: 'following' });
    }
  }
}

export async function seedPlans({ db }: DemoServer, chain: DemoChain): Promise<void> {
  for (const wanted of plans) {
    const plan = await save(chain, wanted);
    if (plan.shared) await attach(chain, plan);
  }
  // No call attaches a plan in the past, so those sessions get the plan of their series.
  await db.run(sql`
    update sessions s set plan_id = series.plan_id, plan_content_id = series.plan_content_id
    from (select distinct series_id, plan_id, plan_content_id from sessions) series
    where s.series_id = series.series_id and s.plan_id is null and series.plan_id is not null`);
}
