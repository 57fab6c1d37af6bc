import type { Reading } from './timetableReading';

/** Whether the file has unused parts that look like dates, times or classes. Free of zod. */
export const hasDoubts = ({ sheets, notes }: Reading): boolean =>
  [...sheets, ...sheets.flatMap(({ columns }) => columns), ...notes].some(
    ({ doubtful }) => doubtful,
  );
