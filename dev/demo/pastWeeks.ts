import type { Availability } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import { sql } from '../../server/src/platform/database/sql';
import { required, type DemoChain, type DemoServer } from './chain';
import { gymNames } from './content/people';
import { weeksBack } from './timetable';

/** Gives Hours something to show: substitutes, cancellations, a correction and two to settle. */
export async function playPastWeeks(
  { db }: DemoServer,
  { admin, idOf, day }: DemoChain,
): Promise<void> {
  const past = await admin.api<Session[]>(
    `GET /sessions?gymId=${idOf(gymNames[0])}&from=${day(-7 * weeksBack)}&to=${day(-7)}`,
  );

  async function substitute({ id, coachId }: Session, turn: number): Promise<void> {
    const { coaches } = await admin.api<Availability>(`POST /sessions/${id}/availability`, {});
    const free = coaches.filter(
      (fit) => fit.userId !== coachId && fit.qualified && fit.clashes.length === 0,
    );
    await admin.api(`PATCH /sessions/${id}`, { coachId: free[turn % free.length]?.userId });
  }

  for (const [place, session] of past.entries()) {
    if (place % 11 === 0) await substitute(session, place);
    else if (place % 47 === 0) await admin.api(`POST /sessions/${session.id}/cancel`, {});
  }
  // Hours opens on the month that holds this day.
  const [corrected, ...others] = past.filter(({ date }) => date === day(-15));
  for (const { id } of others.slice(-2))
    await admin.api(`PATCH /sessions/${id}`, { coachId: null });

  // No call can write in the past, and all of that is meant to have happened in good time.
  await db.run(sql`update sessions set corrected_at = null where corrected_at is not null`);
  await db.run(sql`delete from withdrawn_hours`);
  await substitute(required(corrected, 'session to correct'), 0);
}
