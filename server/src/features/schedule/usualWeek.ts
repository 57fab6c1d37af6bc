import { dayPartHours } from '@inhopp/contract/choices';
import type { UsualWeek } from '@inhopp/contract/usualWeek';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql } from '../../platform/database/sql';
import { publishToAdmins } from '../directory/users';
import type { ScheduleChange } from './change';
import { isQualified, isToBeAsked } from './eligibility';
import { asking } from './gaps';

export async function usualWeekOf(db: Queries, userId: string): Promise<UsualWeek> {
  return {
    busy: await db.all(
      prepared`select weekday, part from busy_parts where user_id = ${userId} order by weekday, starts`,
    ),
  };
}

export async function saveUsualWeek(
  change: ScheduleChange,
  caller: Member,
  { busy }: UsualWeek,
): Promise<UsualWeek> {
  const { tx } = change;
  const rows = busy.map((each) => {
    const [from, to] = dayPartHours[each.part];
    return { ...each, starts: `${from}:00`, ends: `${to}:00` };
  });
  tx.defer(prepared`delete from busy_parts where user_id = ${caller.id}`);
  tx.defer(prepared`
    insert into busy_parts (user_id, weekday, part, starts, ends)
    select distinct ${caller.id}::uuid, weekday, part, starts, ends
    from jsonb_to_recordset(${jsonb(rows)}) as busy (weekday smallint, part text, starts time, ends time)`);
  change.gapsToReview.push(sql`
    s.gym_id = ${anyOf(caller.gymIds)}
    and exists (
      select from users u where u.id = ${caller.id} and ${isQualified}
        and (not ${asking} or u.id = any(s.asked_ids)) <> (${isToBeAsked}))`);
  publishToAdmins(tx, caller);
  return usualWeekOf(tx, caller.id);
}
