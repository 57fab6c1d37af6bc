export const manage = {
  assignCoach: 'Assign coach',
  changeCoach: 'Change coach',
  chooseCoach: 'Choose a coach',
  assign: 'Assign {{name}}',
  assigned_zero: '{{name}} got no more sessions',
  assigned_one: '{{name}} now leads the session',
  assigned_other: '{{name}} now leads {{count}} more sessions',
  told: '{{name}} will be told.',
  bothTold: '{{name}} and {{other}} will be told.',
  replacesAll:
    'This replaces whoever leads these sessions now, including anyone who has stepped in. Each coach is told once.',
  swapEnds: 'The swap request ends.',

  takeOff: 'Take coach off',
  takeOffQuestion: 'Can’t {{name}} make it?',
  takeOffNamed: 'Take {{name}} off',
  takeOffEffect: {
    one: 'The session stays on, marked “Needs coach”.',
    following:
      'This session and all that follow are marked “Needs coach”, whoever leads them now. Coaches who can take them are asked.',
  },
  asked_one: '{{count}} coach will be asked to step in',
  asked_other: '{{count}} coaches will be asked to step in',
  nobody: 'No colleague is free to step in',
  nobodyHint: 'You can still assign anyone at the gym, or cancel the session.',
  takenOff_one: 'The session now needs a coach',
  takenOff_other: '{{count}} sessions now need a coach',

  cancel: 'Cancel session',
  cancelQuestion: 'Cancel the session?',
  cancelEffect: {
    one: 'It stays in the schedule, marked as cancelled.',
    following:
      'The rest of the series is cancelled. Each coach is told once, and open swap requests are withdrawn.',
  },
  cancelCounted_one: 'Cancel {{count}} session',
  cancelCounted_other: 'Cancel {{count}} sessions',
  cancelSeveral: 'Cancel the sessions',
  keep: 'Go back',
  cancelled_zero: 'There was nothing to cancel',
  cancelled_one: 'Session cancelled',
  cancelled_other: '{{count}} sessions cancelled',

  restorable:
    'A cancelled session can be restored until it starts, but comes back without its coach.',
  restore: 'Restore session',
  restored: 'The session is back, and needs a coach',
};
