import type { usualWeek as english } from '../en/usualWeek';

export const usualWeek: typeof english = {
  show: 'Visa',
  timeAway: 'Frånvaro',
  title: 'Vanlig vecka',
  question: 'När brukar du kunna hoppa in?',
  hint: 'Vi frågar dig bara då. Du kan fortfarande ta vilket pass du vill.',
  part: '{{day}} {{from}}–{{to}}',
  saved: 'Din vanliga vecka är sparad',
};
