/** Which preference governs which push. Free of zod, so any screen may import it. */
import type { InboxNotice, PushSubject, PushSwitches } from './notifications';

/** News of the account's safety cannot be switched off. */
export const switchOf: Record<InboxNotice['kind'], keyof PushSwitches | null> = {
  assigned: 'assigned',
  unassigned: 'assigned',
  moved: 'assigned',
  moved_without_plan: 'assigned',
  cancelled: 'assigned',
  restored: 'assigned',
  restored_without_you: 'assigned',
  removed: 'assigned',
  excused: 'assigned',
  swap_withdrawn: 'assigned',
  plan_removed: 'assigned',
  take_undone: 'swaps',
  request_moved: 'swaps',
  swap_taken: 'swaps',
  traded_away: 'swaps',
  given_back: 'assigned',
  trade_offered: 'swaps',
  trade_ended: 'swaps',
  all_declined: 'swaps',
  swap_opened: 'swaps',
  tagged: 'swaps',
  coach_needed: 'swaps',
  swap_reminder: 'swaps',
  uncovered: 'swaps',
  swap_expired: 'swaps',
  coach_left: 'swaps',
  concepts_lost: 'assigned',
  coach_lost_concepts: 'swaps',
  away_entered: 'assigned',
  away_ended: 'assigned',
  coach_away: 'swaps',
  coach_back: 'swaps',
  two_step_off: null,
  backup_failed: null,
};

/** A notice alerts unless every kind of news in it is switched off. Without switches, all are on. */
export const isWanted = (
  notice: Pick<InboxNotice, 'kind' | 'parts'>,
  switches: PushSwitches | null,
): boolean =>
  [notice, ...notice.parts].some(({ kind }) => {
    // It is news of a swap, but it also makes the reader coach again.
    if (kind === 'take_undone' && switches?.assigned) return true;
    const name = switchOf[kind];
    return !name || switches?.[name] !== false;
  });

/** Android lists these in its own settings. The app makes them, and each push names one. */
export const androidChannels = ['chat', 'swaps', 'assigned', 'account'] as const;

export function androidChannelOf(subject: PushSubject): (typeof androidChannels)[number] {
  if ('notice' in subject) return switchOf[subject.notice.kind] ?? 'account';
  // A test is meant to show whether a request would be seen.
  return 'test' in subject ? 'swaps' : 'chat';
}
