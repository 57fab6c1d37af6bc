import type { take as english } from '../en/take';

export const take: typeof english = {
  short: 'Ta',
  session: 'Ta passet',
  swap: 'Ta passet',
  named: 'Ta {{concept}}, {{when}}',
  thanks: 'Tack för inhoppet!',
  yours: '{{concept}} {{when}} är ditt.',
  mine: 'Ditt pass',
  taken: 'Taget',
  undo: 'Ångra',
  undoNamed: 'Ångra att du tog {{concept}}, {{when}}',
  undone: 'Du leder inte längre {{concept}} {{when}}.',
};
