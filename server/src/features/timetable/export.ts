import type { Language } from '@inhopp/contract/choices';
import { limits } from '@inhopp/contract/limits';
import type { DateRange } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { cell, type Worksheet } from '../../platform/spreadsheet/writeWorkbook';
import { checkRange } from '../schedule/localTime';
import { writtenNames } from './names';
import { onGymClock } from './plannedSessions';
import { activeCoaches } from './timetableSql';

type Line = Record<'date' | 'startTime' | 'endTime' | 'concept' | 'room' | 'gym', string> &
  Record<'coachId' | 'coach', string | null>;

const wording: Record<Language, { name: string; titles: string[] }> = {
  en: { name: 'Timetable', titles: ['Date', 'Start', 'End', 'Concept', 'Room', 'Coach', 'Gym'] },
  sv: { name: 'Schema', titles: ['Datum', 'Start', 'Slut', 'Koncept', 'Sal', 'Instruktör', 'Gym'] },
};
const widths = [17, 8, 8, 22, 18, 28, 20];

/** A row for each session that is held, in the form that the import reads. */
export async function timetableSheet(
  db: Queries,
  caller: Member,
  gymIds: string[],
  { from, to }: DateRange,
): Promise<Worksheet> {
  checkRange({ from, to }, Infinity);
  const limit = limits.sessionsPerSave;
  const lines = await db.all<Line>(sql`
    select s.local_date as date, ${onGymClock(sql`s.starts_at`)} as start_time,
      ${onGymClock(sql`s.ends_at`)} as end_time, c.name as concept, s.room, s.coach_id,
      u.name as coach, g.name as gym
    from sessions s join gyms g on g.id = s.gym_id join concepts c on c.id = s.concept_id
      left join users u on u.id = s.coach_id
    where s.gym_id = any(${gymIds}) and s.local_date between ${from} and ${to} and not s.cancelled
    order by g.name, s.starts_at, s.room, s.id limit ${limit + 1}`);
  if (lines.length > limit) throw new Problem('too_much_to_export', { limit });

  const names = writtenNames(await activeCoaches(db, caller));
  const { language } = await db.one<{ language: Language }>(
    sql`select language from users where id = ${caller.id}`,
  );
  const { name, titles } = wording[language];
  return {
    name,
    columns: titles.map((title, index) => ({ title, width: widths[index] ?? 0 })),
    rows: lines.map(({ date, startTime, endTime, concept, room, coachId, coach, gym }) => [
      // The weekday is part of the format, so it follows when the date is edited.
      { ...cell.date(date), format: 'ddd yyyy-mm-dd' },
      cell.time(startTime),
      cell.time(endTime),
      ...[concept, room, names.get(coachId ?? '') ?? coach, gym].map(cell.text),
    ]),
  };
}
