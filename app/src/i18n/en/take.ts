export const take = {
  short: 'Take',
  session: 'Take session',
  swap: 'Take it',
  named: 'Take {{concept}}, {{when}}',
  thanks: 'Thanks for stepping in!',
  yours: '{{concept}} {{when}} is yours.',
  mine: 'It’s yours',
  taken: 'Taken',
  undo: 'Undo',
  undoNamed: 'Undo taking {{concept}}, {{when}}',
  undone: 'You no longer lead {{concept}} {{when}}.',
};
