export const take = {
  short: 'Take',
  session: 'Take session',
  swap: 'Take it',
  named: 'Take {{concept}}, {{when}}',
  thanks: 'Thanks for stepping in!',
  yours: '{{concept}} {{when}} is yours.',
};
