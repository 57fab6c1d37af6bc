import { limits } from './limits';

/** What can be wrong with a timetable's row. `{{value}}` is what the file says. Free of zod. */
export const rowProblems = {
  missing_day: 'There is no date or weekday',
  unreadable_day: '“{{value}}” is not a date or weekday. Write it as 2027-01-12 or Monday',
  ambiguous_date: '“{{value}}” can be more than one date. Say whether day or month comes first',
  ambiguous_year: '“{{value}}” has no year. Say which one is meant',
  ambiguous_repeat: 'Say whether “{{value}}” is one session or the first of many',
  wrong_weekday: 'The weekday does not match the date {{value}}',
  unreadable_week: '“{{value}}” is not the number of one week',
  several_days: 'It ends on another day, “{{value}}”. Give each session a row of its own',
  missing_start: 'There is no start time',
  missing_end: 'There is no end time or duration',
  unreadable_time: '“{{value}}” is not a time. Write it as 18:30',
  ambiguous_time: '“{{value}}” can be morning or afternoon. Say which is meant',
  unreadable_duration: '“{{value}}” is not a duration. Write it as 45 min',
  wrong_duration: 'The duration “{{value}}” does not match the start and end',
  end_before_start: 'The end time must be after the start time',
  at_night: 'It starts at night. Correct the time, or confirm it',
  very_long: 'It lasts more than four hours. Correct the time, or confirm it',
  time_does_not_exist: 'That time does not work on {{value}}, because the clocks change',
  missing_concept: 'There is no concept',
  long_concept: `The name of the concept is longer than ${limits.conceptName} characters`,
  long_room: `The name of the room is longer than ${limits.room} characters`,
  extra_cells: 'There are more cells than headings. Put quotes around text that has a separator',
  marked_cancelled: 'The file marks it as cancelled',
  retired_concept: '{{value}} is retired. Bring it back under Gyms and concepts first',
  unknown_gym: '“{{value}}” is not one of your gyms',
  duplicate: 'It repeats line {{value}}',
};
export type RowProblemCode = keyof typeof rowProblems;
