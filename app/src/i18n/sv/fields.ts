import type { fields as english } from '../en/fields';

export const fields: typeof english = {
  required: 'Fyll i det här fältet',
  choose: 'Välj ett alternativ',
  tooShort: 'Använd minst {{limit}} tecken',
  tooLong: 'Använd högst {{limit}} tecken',
  tooSmall: 'Måste vara minst {{limit}}',
  tooBig: 'Får vara högst {{limit}}',
  tooFew: 'Minst {{limit}} behövs',
  tooMany: 'Det får vara högst {{limit}}',
  email: 'Ange en e-postadress, som namn@gym.se',
  phone: 'Ange ett telefonnummer, som 070-174 06 10',
  checkMarked: 'Kontrollera de markerade fälten',
  invalid: 'Kontrollera det du har fyllt i',
};
