import type { Availability } from '@inhopp/contract/planning';
import type { Successor } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { jsonb, sql } from '../../platform/database/sql';
import { availabilityFor } from './availability';
import type { ScheduleChange } from './change';
import { requireActiveCoaches, findClashes } from './clashes';
import type { GymMember } from './members';
import { ledBy } from './records';
import { edited, saveEdits, standingAfter } from './save';
import { slotRows } from './slotRows';
import { notStarted, requireSession, sessionsWhere } from './storedSessions';
import { coachIsAway } from './timeAway';
import { isVacant, seriesLedBy } from './weeklyClasses';

/** How everyone at the gym fits the coming weeks that a session's coach has of its series. */
export async function successorsFor(
  db: Queries,
  caller: Member,
  id: string,
): Promise<Availability> {
  const { seriesId, gymId, coachId } = await requireSession(db, caller, id);
  const weeks = await sessionsWhere(
    db,
    sql`s.series_id = ${seriesId} and s.gym_id = ${gymId} and s.coach_id = ${coachId}
      and ${notStarted} and not s.cancelled`,
  );
  return availabilityFor(db, caller, weeks);
}

/** From each `date` on, so that weeks which are added later go to the successor too. */
async function makeRegular(db: Queries, heirs: (Successor & { date: string })[]): Promise<void> {
  const given = sql`
    jsonb_to_recordset(${jsonb(heirs)}) as given ("seriesId" uuid, "gymId" uuid, "coachId" uuid, date date)`;
  await db.run(sql`
    insert into series (id, first_day, gym_id, concept_id, room, start_time, end_time, coach_id)
    select r.id, given.date, r.gym_id, r.concept_id, r.room, r.start_time, r.end_time, r.coach_id
    from ${given}, lateral (
      select * from series where id = given."seriesId" and first_day < given.date
      order by first_day desc limit 1
    ) r on conflict do nothing`);
  await db.run(sql`
    update series r set coach_id = given."coachId" from ${given}
    where r.id = given."seriesId" and r.gym_id = given."gymId" and r.first_day >= given.date
      and ${isVacant}`);
}

/**
 * Gives the series of someone who has left these gyms to their successors. A week in which the
 * successor is busy or away is left as it is.
 */
export async function handOver(
  change: ScheduleChange,
  leaver: GymMember,
  successors: Successor[],
): Promise<void> {
  if (successors.length === 0) return;
  const { tx } = change;
  const heirOf = (weeks: { seriesId: string | null; gymId: string }): Successor | undefined =>
    successors.find(({ seriesId, gymId }) => seriesId === weeks.seriesId && gymId === weeks.gymId);

  const sessions = await sessionsWhere(tx, sql`${ledBy(leaver)} and ${notStarted}`);
  const offered = sessions.flatMap((session) => {
    const heir = heirOf(session);
    // Where the leaver had stepped in, their successor does.
    const handedOver = (session.formerCoachIds[0] ?? leaver.id) === leaver.id;
    return heir ? { ...edited(session, { coachId: heir.coachId }), handedOver } : [];
  });
  await requireActiveCoaches(
    tx,
    offered.map(({ after }) => after),
  );
  const standing = standingAfter(offered);
  const busy = await findClashes(tx, standing);
  const away = await tx.column<string>(
    sql`select s.id from ${slotRows(standing)} s where ${coachIsAway}`,
  );
  const edits = offered.filter(({ after: { id } }) => !busy.has(id) && !away.includes(id));

  const regulars = (await seriesLedBy(tx, leaver)).flatMap((weeks) => {
    const heir = weeks.regular && heirOf(weeks);
    return heir ? { ...heir, date: weeks.date } : [];
  });
  await makeRegular(tx, regulars);
  for (const { id, coachId } of standingAfter(edits))
    change.record({ id }, 'assigned', { coachId });
  await saveEdits(change, edits);
}
