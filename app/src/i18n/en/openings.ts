export const openings = {
  count_one: '{{shown}} session you can take',
  count_other: '{{shown}} sessions you can take',
  requestCount_one: '{{count}} open swap request',
  requestCount_other: '{{count}} open swap requests',
  next: 'Next: {{concept}}, {{when}}',
  show: 'Show',
  toTake: 'To take',
  myRequests: 'My requests',
  nextToMine: 'Next to your session',
  closed: 'No longer open to you',
  none: 'Nothing to take right now',
  noneHint: 'Sessions in your concepts appear here when they need a coach and you are free.',
  noRequests: 'No open requests',
  noRequestsHint:
    'Cannot lead a session? Open it and request a swap, or ask for several days at once.',
  planTimeAway: 'Plan time away',
};
