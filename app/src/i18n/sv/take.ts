import type { take as english } from '../en/take';

export const take: typeof english = {
  short: 'Ta',
  session: 'Ta passet',
  swap: 'Ta passet',
  named: 'Ta {{concept}}, {{when}}',
  thanks: 'Tack för inhoppet!',
  yours: '{{concept}} {{when}} är ditt.',
};
