import type { mySessions as english } from '../en/mySessions';

export const mySessions: typeof english = {
  hi: 'Hej',
  thisWeek_zero: 'Inga pass den här veckan',
  thisWeek_one: '{{count}} pass den här veckan · {{duration}}',
  thisWeek_other: '{{count}} pass den här veckan · {{duration}}',
  view: 'Kalendervy',
  week: { name: 'Vecka', previous: 'Föregående vecka', next: 'Nästa vecka' },
  month: { name: 'Månad', previous: 'Föregående månad', next: 'Nästa månad' },
  backToToday: 'Tillbaka till idag',
  dayName_zero: '{{day}}',
  dayName_one: '{{day}}, {{count}} pass',
  dayName_other: '{{day}}, {{count}} pass',
  freeDay: 'Du har inga pass den här dagen.',
  next: 'Nästa pass',
  showDay: 'Visa dagen',
  none: 'Inga kommande pass',
  noneHint: 'Här visas pass som du tar eller får av ditt gym.',
};
