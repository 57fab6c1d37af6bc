import type { SessionDraft, StoredSession } from './storedSessions';

/** Why a session changed hands or lost its request, where the session itself does not show it. */
export type Cause = 'taken' | 'traded' | 'undone' | 'expired' | 'left' | 'offer_ended';

/** A session before an action and after it. */
export interface Difference {
  before: StoredSession;
  after: StoredSession;
  cause?: Cause;
}

/** All that one action has done to a chain's sessions. */
export interface Differences {
  added: SessionDraft[];
  edited: Map<string, Difference>;
  removed: StoredSession[];
}

/** A gap is a session that needs someone: it has no coach, or its coach has asked for a swap. */
export const isGap = ({ cancelled, coachId, swapId }: StoredSession): boolean =>
  !cancelled && (!coachId || !!swapId);

export const isNewGap = ({ before, after }: Difference): boolean =>
  isGap(after) && (!isGap(before) || before.coachId !== after.coachId);

export const isMoved = ({ before, after }: Difference): boolean =>
  before.start !== after.start || before.end !== after.end || before.gymId !== after.gymId;

export const changesConcept = ({ before, after }: Difference): boolean =>
  before.conceptId !== after.conceptId;
