/** Which preference governs which push. Free of zod, so any screen may import it. */
import type { InboxNotice, PushSubject, PushSwitches } from './notifications';

/** News of the account's safety cannot be switched off. */
export const switchOf: Record<InboxNotice['kind'], keyof PushSwitches | null> = {
  assigned: 'assigned',
  unassigned: 'assigned',
  moved: 'assigned',
  cancelled: 'assigned',
  swap_taken: 'swaps',
  tagged: 'swaps',
  coach_needed: 'swaps',
  swap_reminder: 'swaps',
  uncovered: 'swaps',
  swap_expired: 'swaps',
  coach_left: 'swaps',
  two_step_off: null,
};

/** Android lists these in its own settings. The app makes them, and each push names one. */
export const androidChannels = ['chat', 'swaps', 'assigned', 'account'] as const;

export const androidChannelOf = (subject: PushSubject): (typeof androidChannels)[number] =>
  'channelId' in subject ? 'chat' : (switchOf[subject.notice.kind] ?? 'account');
