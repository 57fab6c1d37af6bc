import { changesConcept, isMoved, type Difference, type Differences } from './differences';
import type { Outbox } from './outbox';

function tellSameCoach(outbox: Outbox, difference: Difference): void {
  const { before, after, cause } = difference;
  const coach = [after.coachId];
  if (before.cancelled) outbox.tell(coach, 'restored', after);
  else if (changesConcept(difference) && before.planId && !after.planId)
    outbox.tell(coach, 'moved_without_plan', after, { was: before });
  else if (isMoved(difference) || changesConcept(difference) || before.room !== after.room)
    outbox.tell(coach, 'moved', after, { was: before });
  else if (before.swapId && !after.swapId && cause !== 'offer_ended')
    outbox.tell(coach, 'swap_withdrawn', after);
}

function tellFormerCoach(outbox: Outbox, { before, after, cause }: Difference): void {
  const coach = [before.coachId];
  const was = before;
  if (before.cancelled) outbox.tell(coach, 'restored_without_you', before, { was });
  else if (cause === 'expired') outbox.tell(coach, 'swap_expired', before);
  else if (cause === 'traded') outbox.tell(coach, 'traded_away', before, { alsoToActor: true });
  else if (cause === 'undone') outbox.tell(coach, 'given_back', before);
  else if (!before.swapId || cause === 'left') outbox.tell(coach, 'unassigned', before, { was });
  else if (!after.coachId) outbox.tell(coach, 'excused', before, { was });
  else outbox.tell(coach, 'swap_taken', before, { was, actorId: after.coachId });
}

/** Tells every coach whose calendar differs, whatever the action was. */
export function tellCoaches(outbox: Outbox, { added, edited, removed }: Differences): void {
  for (const session of added) outbox.tell([session.coachId], 'assigned', session);

  for (const session of removed.filter(({ cancelled }) => !cancelled))
    outbox.tell([session.coachId], 'removed', session, { was: session });

  for (const difference of edited.values()) {
    const { before, after, cause } = difference;
    if (after.cancelled) {
      if (!before.cancelled) outbox.tell([before.coachId], 'cancelled', before, { was: before });
    } else if (before.coachId === after.coachId) {
      tellSameCoach(outbox, difference);
    } else {
      tellFormerCoach(outbox, difference);
      outbox.tell([after.coachId], cause === 'undone' ? 'take_undone' : 'assigned', after);
    }
  }
}
