export const attention = {
  period: 'The next {{days}} days',
  count_one: '{{count}} session needs attention',
  count_other: '{{count}} sessions need attention',
  free_zero: 'Nobody is free',
  free_one: '{{count}} coach is free',
  free_other: '{{count}} coaches are free',
  atGym: '{{name}} · at the gym',
  why: {
    nobody_qualified: 'The gym has no {{concept}} coach to ask.',
    all_busy: 'Every {{concept}} coach has another session then.',
    all_declined: 'Everyone who could lead {{concept}} then has said no, or is away or busy.',
    all_away: 'Everyone who could lead {{concept}} then is away or usually busy.',
  },
  none: 'Every class has a coach',
  noneHint: 'Nothing in the next {{days}} days is unstaffed or waiting for a swap.',
};
