export const planning = {
  add: 'Add session',
  addOn: 'Add on {{day}}',
  import: 'Import',
  backToToday: 'Back to today',
  show: 'Show',
  swaps: 'Swaps',
  swap: 'Swap',
  earlierDays: 'Earlier in the week',
  freeDay: 'No sessions',
  none: {
    all: 'Nothing planned this week',
    unstaffed: 'Every session this week has a coach',
    swap_requested: 'No open swap requests this week',
  },
  showAll: 'Show the whole week',
  emptyForAdmin:
    'Add a session and let it repeat weekly, or import a whole term from a spreadsheet.',
  emptyForCoach: 'Sessions appear here as soon as an admin adds them.',
  noGym: 'You do not belong to a gym',
  noGymHint: 'Ask an admin to add you to one.',
  tools: {
    title: 'Planning tools',
    Attention: 'Upcoming gaps, and who is free',
    ImportTimetable: 'A whole term from a spreadsheet',
    CloseDays: 'Close over a holiday, or reopen',
  },
};
