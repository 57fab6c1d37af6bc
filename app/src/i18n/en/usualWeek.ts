export const usualWeek = {
  show: 'Show',
  timeAway: 'Time away',
  title: 'Usual week',
  question: 'When can you usually step in?',
  hint: 'We only ask you then. You can still take any session.',
  part: '{{day}} {{from}}–{{to}}',
  saved: 'Your usual week is saved',
};
