import type { attention as english } from '../en/attention';

export const attention: typeof english = {
  soon: 'Inom {{days}} dagar',
  later: 'Längre fram',
  gapsLater: 'Luckor längre fram',
  weeksAsked_one: 'Vikarie söks {{count}} vecka',
  weeksAsked_other: 'Vikarie söks {{count}} veckor',
  moreDates: '{{count}} till',
  noneLater: 'Inga luckor längre fram',
  noneLaterHint:
    'Inget pass efter de närmaste {{days}} dagarna saknar instruktör eller väntar på vikarie.',
  count_one: '{{count}} pass att åtgärda',
  count_other: '{{count}} pass att åtgärda',
  free_zero: 'Ingen kan hoppa in',
  free_one: '{{count}} kan hoppa in',
  free_other: '{{count}} kan hoppa in',
  atGym: '{{name}} · på plats',
  why: {
    nobody_qualified: 'Gymmet har ingen instruktör i {{concept}} att fråga.',
    all_busy: 'Alla som har behörighet i {{concept}} leder ett annat pass då.',
    all_declined: 'De som hade kunnat leda {{concept}} har tackat nej, är borta eller är upptagna.',
    all_away: 'De som hade kunnat leda {{concept}} är borta eller brukar inte kunna då.',
  },
  none: 'Inga luckor inom {{days}} dagar',
  noneHint: 'Inget av de passen saknar instruktör eller väntar på vikarie.',
};
