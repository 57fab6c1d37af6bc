import { addDays, weekdayOf } from '@inhopp/contract/days';
import type { TimetableRow, WeekCopy } from '@inhopp/contract/timetable';
import { keyBy, sortBy, uniq } from 'es-toolkit';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { idsOf } from '../schedule/storedSessions';
import { mondayOf } from './clock';
import type { Source } from './draft';
import type { Directory } from './names';
import type { ReadRow } from './parsing/rows';
import { emptyReading } from './parsing/timetable';
import {
  inPeriod,
  isCalledOff,
  plannedSessions,
  regularDay,
  type PlannedSession,
} from './plannedSessions';
import type { Coach } from './timetableSql';

/** Those that lie after the end of their series: in a run of cancelled weeks that nothing follows. */
async function afterTheEnd(db: Queries, calledOff: PlannedSession[]): Promise<string[]> {
  if (calledOff.length === 0) return [];
  return db.column(sql`
    select s.id from sessions s, lateral (
      select coalesce(max(starts_at), '-infinity') as start from sessions
      where series_id = s.series_id and (gym_closed or not cancelled)
    ) last_held
    where s.id = any(${idsOf(calledOff)}) and s.starts_at > last_held.start
      and (select count(*) from sessions where series_id = s.series_id and starts_at > last_held.start) > 1`);
}

const lastWeeks = 4;

/** By series, whoever has taken most of its last weeks, also if they have passed one on since. */
async function takersOf(
  db: Queries,
  vacant: PlannedSession[],
): Promise<Map<string | null, string>> {
  const seriesIds = vacant.flatMap(({ seriesId }) => seriesId ?? []);
  if (seriesIds.length === 0) return new Map();
  const takers = await db.all<{ id: string; coachId: string }>(sql`
    select id, coach_id from unnest(${uniq(seriesIds)}::uuid[]) vacant (id), lateral (
      select coach_id, count(*) over () as weeks from (
        select coalesce(former_coach_ids[1], coach_id) as coach_id from sessions
        where series_id = vacant.id and not cancelled order by starts_at desc limit ${lastWeeks}
      ) last
    ) held
    where coach_id is not null group by id, coach_id having count(*) > greatest(1, max(weeks) / 2)`);
  return new Map(takers.map(({ id, coachId }) => [id, coachId]));
}

async function weekAsRows(
  db: Queries,
  directory: Directory,
  gymIds: string[],
  weekOf: string,
): Promise<ReadRow[]> {
  const from = mondayOf(weekOf);
  const to = addDays(from, 6);
  // A class belongs to its regular gym and week, wherever it was held that once.
  const inWeek = await plannedSessions(
    db,
    sql`${inPeriod(idsOf(directory.myGyms), { from, to })} and ${regularDay} between ${from} and ${to}`,
  );
  const sessions = inWeek.filter(({ regular }) => gymIds.includes(regular.gymId));
  const ended = new Set(await afterTheEnd(db, sessions.filter(isCalledOff)));
  const gyms = keyBy(directory.myGyms, ({ id }) => id);
  const concepts = keyBy(directory.concepts, ({ id }) => id);
  const coaches = keyBy(directory.coaches, ({ id }) => id);
  const atGym = (id: string | null | undefined, gymId: string): Coach | undefined =>
    id && coaches[id]?.gymIds.includes(gymId) ? coaches[id] : undefined;
  const takers = await takersOf(
    db,
    sessions.filter(({ regular }) => !atGym(regular.coachId, regular.gymId)),
  );

  const rows = sessions.map((session) => {
    const { gymId, conceptId, room, date, startTime, endTime } = session.regular;
    const regularId = (!session.seriesId && session.giverIds[0]) || session.regular.coachId;
    const taker = atGym(takers.get(session.seriesId), gymId);
    const coach = atGym(regularId, gymId) ?? taker;

    function remark(): Pick<TimetableRow, 'note' | 'leftOut'> {
      if (concepts[conceptId]?.retired) return { note: 'retired', leftOut: true };
      if (ended.has(session.id)) return { note: 'ended', leftOut: true };
      if (!session.seriesId && isCalledOff(session)) return { note: 'cancelled', leftOut: true };
      if (taker) return { note: 'takenOver' };
      if (regularId && !coach) return { note: 'coachLeft' };
      return session.seriesId || session.importKey ? {} : { note: 'single' };
    }

    return {
      sessionId: session.id,
      date: null,
      weekday: weekdayOf(date),
      startTime,
      endTime,
      room,
      gymId,
      gym: gyms[gymId]?.name ?? '',
      conceptId,
      concept: concepts[conceptId]?.name ?? '',
      coachId: coach?.id ?? null,
      coach: coach?.name ?? '',
      ...remark(),
    };
  });

  return sortBy(rows, ['gym', 'weekday', 'startTime', 'sessionId']).map((row, index) => ({
    ...row,
    sheet: 0,
    line: index + 1,
    email: '',
    problems: [],
    sessions: 0,
    existing: 0,
    clashes: [],
    warnings: [],
  }));
}

/** A week of the schedule, as if it were a file with a weekly row for each class. */
export function weekToCopy(gymIds: string[], { weekOf, term, choices }: WeekCopy): Source {
  return {
    kind: 'copy',
    choices: { ...choices, term },
    read: async (db, directory) => ({
      ...emptyReading(),
      rows: await weekAsRows(db, directory, gymIds, weekOf),
      unmatched: [],
    }),
  };
}
