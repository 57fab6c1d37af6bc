import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
import { checkQuota } from '../../platform/quota';

/**
 * Refuses to give the plan that content, if the owner would then have too much. A plan that does
 * not grow can always be saved.
 */
export async function checkPlanQuota(
  db: Queries,
  ownerId: string,
  { id, contentId }: { id: string; contentId: string },
): Promise<void> {
  const { count, total, before, after } = await db.one<
    Record<'count' | 'total' | 'before' | 'after', number>
  >(prepared`
    select count(*), coalesce(sum(c.bytes), 0) as total,
      coalesce(sum(c.bytes) filter (where p.id = ${id}), 0) as before,
      (select bytes from plan_contents where id = ${contentId}) as after
    from plans p join plan_contents c on c.id = p.content_id where p.owner_id = ${ownerId}`);
  if (before === 0) checkQuota('plans', count + 1);
  if (after > before) checkQuota('planMegabytes', (total - before + after) / 1024 / 1024);
}
