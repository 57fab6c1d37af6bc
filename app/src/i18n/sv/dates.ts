import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  week: 'Vecka {{number}}',
  seconds: '{{seconds}} s',
  hours: '{{hours}} tim',
  hoursAndMinutes: '{{hours}} tim {{minutes}} min',
  days_one: '{{count}} dag',
  days_other: '{{count}} dagar',
  now: 'Nu',
  ahead: 'Om {{span}}',
  ago: 'För {{span}} sedan',
};
