import type { User } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';

export type Coach = Pick<User, 'id' | 'name' | 'email' | 'gymIds'>;

export interface ExistingSession extends Pick<
  Session,
  'gymId' | 'conceptId' | 'room' | 'start' | 'coachId' | 'seriesId'
> {
  importKey: string | null;
}

export function activeCoaches(db: Queries, { chainId, gymIds }: Member): Promise<Coach[]> {
  return db.all(sql`
    select id, name, email, gym_ids from users
    where chain_id = ${chainId} and active and gym_ids && ${gymIds}`);
}

const sessionColumns = sql`
  gym_id, concept_id, room, starts_at as start, coach_id, series_id, import_key`;

export function importedSessions(db: Queries, keys: string[]): Promise<ExistingSession[]> {
  return db.all(sql`
    select ${sessionColumns} from sessions where import_key in (select unnest(${keys}::text[]))`);
}

/** What else stands in the schedule of those gyms on those days. */
export function otherSessions(
  db: Queries,
  { gymIds, dates, keys }: Record<'gymIds' | 'dates' | 'keys', string[]>,
): Promise<ExistingSession[]> {
  return db.all(sql`
    select ${sessionColumns} from sessions
    where gym_id = any(${gymIds}) and local_date = any(${dates}::date[])
      and (gym_closed or not cancelled)
      and (import_key is null or import_key not in (select unnest(${keys}::text[])))`);
}

/**
 * Autovacuum updates the statistics only after a while, and until then a prepared statement keeps
 * the plan that suited a much smaller table.
 */
export async function analyseAfterImport(db: Queries, added: number): Promise<void> {
  const { known } = await db.one<{ known: number }>(sql`
    select reltuples as known from pg_class where oid = 'sessions'::regclass`);
  if (added > known / 2) await db.run(sql`analyze sessions, session_history`);
}
