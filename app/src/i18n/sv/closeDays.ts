import type { closeDays as english } from '../en/closeDays';

export const closeDays: typeof english = {
  when: 'När är gymmet stängt?',
  whenHint: 'Du ser vilka pass det gäller och vem som får veta innan något ställs in.',
  from: 'Första dag',
  to: 'Sista dag',
  goes_one: '{{count}} pass ställs in',
  goes_other: '{{count}} pass ställs in',
  showAll: 'Visa alla {{days}} dagar',
  told_one: '{{count}} instruktör får veta',
  told_other: '{{count}} instruktörer får veta',
  toldHint: 'Var och en får en enda notis. Öppna vikarieförfrågningar dras tillbaka.',
  none: 'Inget att ställa in',
  noneHint: 'Det finns inga kommande pass de här dagarna.',
  closeOne: 'Stäng dagen',
  closeSeveral: 'Stäng dagarna',
  question: 'Stänga {{gym}} {{days}}?',
  stayOpen: 'Håll öppet',
};
