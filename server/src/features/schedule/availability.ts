import type { Availability, SessionEdit } from '@inhopp/contract/planning';
import { groupBy, uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { findUser } from '../directory/users';
import { checkSessions, type SessionCheck } from './checks';
import type { CoachCheck } from './coachChecks';
import { dropUnavailableCoaches } from './clashes';
import { isNoticeable, isRestored } from './edit';
import { draftEdit } from './editDraft';
import { idsOf, type SessionDraft } from './storedSessions';

function fitOf(userId: string, checks: CoachCheck[]): Availability['coaches'][number] {
  const datesWhen = (flag: 'away' | 'usuallyBusy' | 'takenOff' | 'tight'): string[] =>
    checks.filter((check) => check[flag]).map(({ date }) => date);
  return {
    userId,
    qualified: !checks.some(({ unqualified }) => unqualified),
    clashes: checks.flatMap(({ date, clash }) => (clash ? { date, ...clash } : [])),
    awayDates: datesWhen('away'),
    usuallyBusyDates: datesWhen('usuallyBusy'),
    takenOffDates: datesWhen('takenOff'),
    tightDates: datesWhen('tight'),
  };
}

const datesOf = (checks: SessionCheck[]): string[] =>
  uniq(checks.map(({ session }) => session.date)).sort();

function summarise(checks: SessionCheck[]): Availability {
  const held = checks.filter(({ session }) => !session.cancelled);
  const byCoach = (some: SessionCheck[]): Record<string, CoachCheck[]> =>
    groupBy(
      some.flatMap(({ coaches }) => coaches),
      ({ userId }) => userId,
    );
  const inAll = byCoach(checks);
  const inHeld = held.length < checks.length ? byCoach(held) : inAll;
  return {
    count: held.length,
    roomInUseDates: datesOf(held.filter(({ roomInUse }) => roomInUse)),
    closedDates: datesOf(held.filter(({ closed }) => closed)),
    skippedDates: datesOf(checks.filter(({ session }) => session.gymClosed)),
    restoredDates: [],
    exceptions: [],
    regular: null,
    coaches: Object.entries(inAll)
      // Only those who work at the gym of every session.
      .filter(([, fits]) => fits.length === checks.length)
      .map(([userId]) => fitOf(userId, inHeld[userId] ?? [])),
  };
}

/** What an admin should know before adding these sessions. */
export async function availabilityFor(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
): Promise<Availability> {
  return summarise(await checkSessions(db, caller, drafts, 'all'));
}

/** What an admin should know before saving an edit. */
export async function availabilityAfter(
  db: Queries,
  caller: Member,
  id: string,
  input: SessionEdit,
): Promise<Availability> {
  const { edits, additions, exceptions, regular } = await draftEdit(db, caller, id, input);
  const { coachId } = input;
  if (coachId && (await findUser(db, coachId))?.chainId !== caller.chainId) {
    throw new Problem('coach_unavailable', { coachId });
  }
  // Unless they change, these are not part of the save: exceptions, and the week that is extended from.
  const bystanders = new Set(idsOf(exceptions));
  if (input.scope === 'one' && additions.length > 0 && edits[0]?.before.seriesId)
    bystanders.add(id);
  for (const { after } of edits.filter(isNoticeable)) bystanders.delete(after.id);

  if (regular) await dropUnavailableCoaches(db, [regular]);
  const drafts = [...edits.map(({ after }) => after), ...additions];
  const checks = await checkSessions(db, caller, drafts, 'all');
  return {
    ...summarise(checks.filter(({ session }) => !bystanders.has(session.id))),
    restoredDates: edits.filter(isRestored).map(({ after }) => after.date),
    exceptions,
    regular,
  };
}

export function roomsAt(db: Queries, gymId: string): Promise<string[]> {
  return db.column(prepared`
    select room from (
      select room from sessions
      where gym_id = ${gymId} and room <> '' and not cancelled order by local_date desc limit 1000
    ) latest group by room order by count(*) desc, room limit 30`);
}
