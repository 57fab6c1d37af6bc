import type { HistoryEntry } from '@inhopp/contract/sessions';
import type { GlyphName } from '@/components/common';
import type { Hue } from '@/theme';

type Action = HistoryEntry['action'];

export const looks: Record<Action, { icon: GlyphName; hue: Hue }> = {
  added: { icon: 'add', hue: 'blue' },
  assigned: { icon: 'user-check', hue: 'purple' },
  unassigned: { icon: 'user-remove', hue: 'red' },
  asked: { icon: 'swap', hue: 'orange' },
  withdrew: { icon: 'undo', hue: 'grey' },
  took: { icon: 'take', hue: 'green' },
  opened: { icon: 'team', hue: 'orange' },
  traded: { icon: 'swap', hue: 'green' },
  trade_ended: { icon: 'undo', hue: 'grey' },
  undid: { icon: 'undo', hue: 'grey' },
  expired: { icon: 'hourglass', hue: 'red' },
  moved: { icon: 'clock', hue: 'teal' },
  changed: { icon: 'edit', hue: 'teal' },
  cancelled: { icon: 'calendar-close', hue: 'grey' },
  restored: { icon: 'refresh', hue: 'green' },
};

export function sentenceOf({
  action,
  actorId,
  coachId,
}: HistoryEntry): Action | 'tookOver' | 'left' | 'askedFor' {
  if (action === 'asked' && coachId && actorId !== coachId) return 'askedFor';
  if (action === 'took' && coachId) return 'tookOver';
  if (action === 'assigned' && actorId === coachId) return 'took';
  if (action === 'unassigned' && actorId === coachId) return 'left';
  return action;
}
