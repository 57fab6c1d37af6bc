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

export const noticeLooks: Record<InboxNotice['kind'], Look> = {
  assigned: topicLooks.assigned,
  unassigned: { icon: 'user-remove', hue: 'purple' },
  moved: { icon: 'clock', hue: 'teal' },
  cancelled: { icon: 'calendar-close', hue: 'grey' },
  swap_taken: { icon: 'user-check', hue: 'green' },
  tagged: topicLooks.swaps,
  coach_needed: { icon: 'take', hue: 'red' },
  swap_reminder: { icon: 'alarm', hue: 'orange' },
  uncovered: { icon: 'warning', hue: 'red' },
  swap_expired: { icon: 'hourglass', hue: 'red' },
  coach_left: { icon: 'user-remove', hue: 'red' },
  two_step_off: { icon: 'lock', hue: 'yellow' },
};
