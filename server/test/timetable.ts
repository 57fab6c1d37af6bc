import type { ImportChoices, TimetableRow } from '@inhopp/contract/timetable';
import { parseTimetable } from '../src/features/timetable/parsing';

const known = {
  gym: new Set(['södermalm', 'solna']),
  concept: new Set(['spinning', 'yoga']),
  coach: new Set(['åsaöberg']),
};

/** Reads a file, or lines of text, as on 7 January 2027. */
export const read = (file: Buffer | string[], choices: ImportChoices = {}) =>
  parseTimetable(Array.isArray(file) ? Buffer.from(file.join('\n')) : file, {
    known,
    today: '2027-01-07',
    timezone: 'Europe/Stockholm',
    choices,
  });

/** A row as "1 18:00-19:00 Yoga | Sal 1", or as the codes of its problems. */
function inBrief(row: TimetableRow) {
  if (row.problems.length > 0) return row.problems.map(({ code }) => code).join();
  const names = [row.concept, row.room, row.coach, row.gym].join('|').replace(/\|+$/, '');
  return `${row.date ?? row.weekday} ${row.startTime}-${row.endTime} ${names}`;
}

export const readBriefly = async (...input: Parameters<typeof read>) =>
  (await read(...input)).rows.map(inBrief);

export const refusalOf = (file: Buffer | string[]) =>
  read(file).then(
    () => undefined,
    (problem) => problem.body,
  );
