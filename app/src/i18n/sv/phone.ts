import type { phone as english } from '../en/phone';

export const phone: typeof english = {
  title: 'Telefonnummer',
  none: 'Inte angivet',
  label: 'Nummer (valfritt)',
  why: 'Dina admins kan ringa eller sms:a dig när ett pass saknar instruktör.',
  share: 'Visa det för kollegor',
  shareHint: 'Då kan de också ringa eller sms:a dig',
  saved: 'Ditt nummer är sparat',
  removed: 'Ditt nummer är borttaget',
  call: 'Ring {{name}}',
  text: 'Sms:a {{name}}',
};
