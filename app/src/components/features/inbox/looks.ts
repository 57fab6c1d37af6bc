import { headlineOf } from '@inhopp/contract/noticeWording';
import type { InboxNotice, PushSwitches } from '@inhopp/contract/notifications';
import type { GlyphName } from '@/components/common';
import type { Hue } from '@/theme';

interface Look {
  icon: GlyphName;
  hue: Hue;
}

export const topicLooks: Record<keyof PushSwitches, Look> = {
  chat: { icon: 'chat-fill', hue: 'green' },
  swaps: { icon: 'swap', hue: 'orange' },
  assigned: { icon: 'sessions-fill', hue: 'blue' },
};

const noticeLooks: Record<InboxNotice['kind'], Look> = {
  assigned: topicLooks.assigned,
  unassigned: { icon: 'user-remove', hue: 'purple' },
  moved: { icon: 'clock', hue: 'teal' },
  moved_without_plan: { icon: 'warning', hue: 'yellow' },
  cancelled: { icon: 'calendar-close', hue: 'grey' },
  restored: { icon: 'refresh', hue: 'green' },
  restored_without_you: { icon: 'refresh', hue: 'purple' },
  removed: { icon: 'calendar-close', hue: 'grey' },
  excused: { icon: 'check-circle', hue: 'green' },
  swap_withdrawn: { icon: 'undo', hue: 'orange' },
  take_undone: { icon: 'undo', hue: 'orange' },
  plan_removed: { icon: 'warning', hue: 'yellow' },
  request_moved: { icon: 'clock', hue: 'grey' },
  backup_failed: { icon: 'warning', hue: 'red' },
  swap_taken: { icon: 'user-check', hue: 'green' },
  tagged: topicLooks.swaps,
  trade_offered: topicLooks.swaps,
  traded_away: { icon: 'swap', hue: 'green' },
  trade_ended: { icon: 'undo', hue: 'grey' },
  given_back: { icon: 'undo', hue: 'grey' },
  all_declined: { icon: 'warning', hue: 'red' },
  swap_opened: { icon: 'team', hue: 'orange' },
  coach_needed: { icon: 'take', hue: 'red' },
  swap_reminder: { icon: 'alarm', hue: 'orange' },
  uncovered: { icon: 'warning', hue: 'red' },
  swap_expired: { icon: 'hourglass', hue: 'red' },
  coach_left: { icon: 'user-remove', hue: 'red' },
  concepts_lost: { icon: 'user-remove', hue: 'purple' },
  coach_lost_concepts: { icon: 'user-remove', hue: 'purple' },
  away_entered: { icon: 'sun', hue: 'yellow' },
  away_ended: { icon: 'user-check', hue: 'green' },
  coach_away: { icon: 'sun', hue: 'yellow' },
  coach_back: { icon: 'user-check', hue: 'green' },
  two_step_off: { icon: 'lock', hue: 'yellow' },
};

export const lookOf = (notice: InboxNotice): Look => noticeLooks[headlineOf(notice).kind];
