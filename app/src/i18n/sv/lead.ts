import type { lead as english } from '../en/lead';

export const lead: typeof english = {
  lead: 'Kör passet',
  rehearse: 'Provkör',
  rehearsal: 'Provkörning',
  block: 'Del {{number}} av {{total}}',
  ends: 'slutar\u00a0{{time}}',
  notes: 'Anteckningar',
  upNext: 'Nästa',
  lastBlock: 'Sista delen',
  finished: 'Bra jobbat!',
  paused: 'Pausat',
  start: 'Starta',
  pause: 'Pausa',
  resume: 'Fortsätt',
  startOver: 'Börja om',
  previous: 'Föregående del',
  next: 'Nästa del',
  mayGoDark: 'Skärmen kan slockna. Stäng av autolås.',
  signal: {
    mute: 'Signal vid varje ny del: ingen',
    vibrate: 'Signal vid varje ny del: vibration',
    sound: 'Signal vid varje ny del: ljud',
  },
};
