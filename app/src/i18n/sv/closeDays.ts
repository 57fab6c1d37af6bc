import type { closeDays as english } from '../en/closeDays';

export const closeDays: typeof english = {
  when: 'När är gymmet stängt?',
  whenHint: 'Du ser vilka pass det gäller och vilka som får besked innan något ställs in.',
  from: 'Första dag',
  to: 'Sista dag',
  goes_one: '{{count}} pass ställs in',
  goes_other: '{{count}} pass ställs in',
  showAll: 'Visa alla {{days}} dagar',
  told_one: '{{count}} instruktör får besked',
  told_other: '{{count}} instruktörer får besked',
  toldHint: 'Var och en får en enda notis. Öppna vikarieförfrågningar dras tillbaka.',
  none: 'Inget att ställa in',
  noneHint: 'Det finns inga kommande pass de här dagarna.',
  closeOne: 'Stäng den här dagen',
  closeSeveral: 'Stäng de här dagarna',
  question: 'Hålla {{gym}} stängt {{days}}?',
  stayOpen: 'Håll öppet',
};
