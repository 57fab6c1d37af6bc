import { randomUUID } from 'node:crypto';
import type { NewSession } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Queries } from '../../platform/database/queries';
import { requireConcepts } from '../directory/concepts';
import type { ScheduleChange } from './change';
import { findClashes, refuseOrUnstaff, requireActiveCoaches } from './clashes';
import { cancelOnClosedDays } from './closedDays';
import { toPeriod, weeklyDates } from './localTime';
import { timezoneOf } from './members';
import { saveNew } from './save';
import { addRegularValues } from './series';
import type { SessionDraft } from './storedSessions';

/** The session, or the weekly series, that an admin's form describes. */
export async function draftSessions(
  db: Queries,
  caller: Member,
  input: NewSession,
): Promise<SessionDraft[]> {
  const { gymId, conceptId, room = '', coachId = null, repeatUntil } = input;
  const [timezone] = await atOnce(
    timezoneOf(db, caller, gymId),
    requireConcepts(db, caller.chainId, [conceptId]),
  );
  const dates = weeklyDates(input.date, repeatUntil ?? input.date);
  const seriesId = dates.length > 1 ? randomUUID() : null;
  const drafts = dates.map((date) => ({
    id: randomUUID(),
    gymId,
    conceptId,
    room,
    coachId,
    seriesId,
    ...toPeriod({ ...input, date }, timezone),
  }));
  // A single session may be held on a closed day.
  if (seriesId) await cancelOnClosedDays(db, drafts);
  return drafts;
}

/** Adds drafts whose coaches are known to be free. */
export function saveAssigned(change: ScheduleChange, drafts: SessionDraft[]): Promise<Session[]> {
  for (const draft of drafts.filter(({ coachId }) => coachId)) {
    change.record(draft, 'assigned', { coachId: draft.coachId });
  }
  return saveNew(change, drafts);
}

/** Adds all the drafts or none. Their gyms and concepts must be checked already. */
export async function addSessions(
  change: ScheduleChange,
  drafts: SessionDraft[],
  leaveClashesUnstaffed?: boolean,
): Promise<Session[]> {
  if (drafts.length === 0) return [];
  const { tx, actor } = change;
  const [clashes] = await atOnce(
    findClashes(tx, drafts),
    requireActiveCoaches(tx, drafts),
    addRegularValues(tx, actor.chainId, drafts),
  );
  refuseOrUnstaff(drafts, clashes, leaveClashesUnstaffed);
  return saveAssigned(change, drafts);
}
