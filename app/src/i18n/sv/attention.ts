import type { attention as english } from '../en/attention';

export const attention: typeof english = {
  period: 'De närmaste {{days}} dagarna',
  count_one: '{{count}} pass att åtgärda',
  count_other: '{{count}} pass att åtgärda',
  free_zero: 'Ingen är ledig',
  free_one: '{{count}} är ledig',
  free_other: '{{count}} är lediga',
  atGym: '{{name}} · på plats',
  why: {
    nobody_qualified: 'Ingen annan på gymmet har {{concept}}.',
    all_busy: 'Alla som har {{concept}} leder ett annat pass då.',
    all_away: 'Alla som skulle kunna leda {{concept}} då är borta.',
  },
  none: 'Alla pass har en instruktör',
  noneHint: 'Inget pass de närmaste {{days}} dagarna saknar instruktör eller väntar på vikarie.',
};
