import type { Queries } from '../../platform/database/queries';
import { digest } from '../../platform/secrets';
import { groupBy } from './groupBy';
import { inTurns } from './inTurns';
import type { Occurrence } from './occurrences';
import { distinctValues, fold } from './reading/cells';
import { importedSessions, otherSessions, type HeldSession } from './timetableSql';

interface Comparison {
  /** The session that the schedule has for an occurrence. */
  held: Map<Occurrence, HeldSession>;
  /** The import key for each of the others. */
  missing: Map<Occurrence, string>;
}

const looksOf = (gymId: string, start: string, conceptId: string | null, room: string): string =>
  [gymId, start, conceptId, fold(room)].join();

/** Pairs parallel classes with their sessions, by coach as far as that goes. Takes from `sessions`. */
function pair(parallel: Occurrence[], sessions: HeldSession[], held: Comparison['held']): void {
  if (sessions.length === 0) return;
  const waiting = (): Occurrence[] => parallel.filter((occurrence) => !held.has(occurrence));
  const byCoach = groupBy(sessions.splice(0), ({ coachId }) => String(coachId));
  for (const occurrence of waiting()) {
    const session = byCoach.get(String(occurrence.row.coachId))?.pop();
    if (session) held.set(occurrence, session);
  }
  sessions.push(...[...byCoach.values()].flat());
  for (const occurrence of waiting()) {
    const session = sessions.pop();
    if (session) held.set(occurrence, session);
  }
}

/**
 * Finds what the schedule already has. An imported session is known by its key wherever it has
 * gone since, and any other by having the same gym, start, concept and room.
 */
export async function compareWithSchedule(
  db: Queries,
  occurrences: Occurrence[],
): Promise<Comparison> {
  // Classes that differ only in their coach are numbered, so that a key need not name one.
  const groups: { parallel: Occurrence[]; keys: string[] }[] = [];
  await inTurns([...groupBy(occurrences, ({ identity }) => identity)], ([identity, parallel]) => {
    groups.push({ parallel, keys: parallel.map((_, number) => digest(`${identity} ${number}`)) });
  });
  const allKeys = groups.flatMap(({ keys }) => keys);
  const imported = groupBy(await importedSessions(db, allKeys), (one) => String(one.importKey));
  const others = groupBy(
    await otherSessions(db, {
      gymIds: distinctValues(occurrences.map(({ gymId }) => gymId)),
      dates: distinctValues(occurrences.map(({ date }) => date)),
      keys: allKeys,
    }),
    ({ gymId, start, conceptId, room }) => looksOf(gymId, start, conceptId, room),
  );

  const { held, missing }: Comparison = { held: new Map(), missing: new Map() };
  await inTurns(groups, ({ parallel, keys }) => {
    const [{ gymId, start, row }] = parallel as [Occurrence];
    pair(
      parallel,
      keys.flatMap((key) => imported.get(key) ?? []),
      held,
    );
    pair(parallel, others.get(looksOf(gymId, start, row.conceptId, row.room)) ?? [], held);
    const freeKeys = keys.filter((key) => !imported.has(key)).reverse();
    for (const occurrence of parallel) {
      const key = held.has(occurrence) ? undefined : freeKeys.pop();
      if (key) missing.set(occurrence, key);
    }
  });
  return { held, missing };
}
