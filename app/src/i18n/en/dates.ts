export const dates = {
  week: 'Week {{number}}',
  seconds: '{{seconds}} s',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  now: 'Now',
  ahead: 'In {{span}}',
  ago: '{{span}} ago',
};
