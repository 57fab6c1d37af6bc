import { groupBy } from 'es-toolkit';
import type { Queries } from '../../platform/database/queries';
import { forEachYielding } from '../../platform/forEachYielding';
import { digest } from '../../platform/secrets';
import type { Occurrence } from './occurrences';
import { distinctValues, nameKey } from './parsing/cells';
import { importedSessions, otherSessions, type ExistingSession } from './timetableSql';

interface Comparison {
  /** The session that the schedule has for an occurrence. */
  matched: Map<Occurrence, ExistingSession>;
  /** The import key for each of the others. */
  missing: Map<Occurrence, string>;
}

const slotKey = (gymId: string, start: string, conceptId: string | null, room: string): string =>
  [gymId, start, conceptId, nameKey(room)].join();

/** Pairs simultaneous classes with sessions, first by coach. Removes the paired from `sessions`. */
function pair(
  parallel: Occurrence[],
  sessions: ExistingSession[],
  matched: Comparison['matched'],
): void {
  if (sessions.length === 0) return;
  const waiting = (): Occurrence[] => parallel.filter((occurrence) => !matched.has(occurrence));
  const byCoach = groupBy(sessions.splice(0), ({ coachId }) => String(coachId));
  for (const occurrence of waiting()) {
    const session = byCoach[String(occurrence.row.coachId)]?.pop();
    if (session) matched.set(occurrence, session);
  }
  sessions.push(...Object.values(byCoach).flat());
  for (const occurrence of waiting()) {
    const session = sessions.pop();
    if (session) matched.set(occurrence, session);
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
  const byIdentity = groupBy(occurrences, ({ identity }) => identity);
  await forEachYielding(Object.entries(byIdentity), ([identity, parallel]) => {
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
    ({ gymId, start, conceptId, room }) => slotKey(gymId, start, conceptId, room),
  );

  const { matched, missing }: Comparison = { matched: new Map(), missing: new Map() };
  await forEachYielding(groups, ({ parallel, keys }) => {
    const [{ gymId, start, row }] = parallel as [Occurrence];
    pair(
      parallel,
      keys.flatMap((key) => imported[key] ?? []),
      matched,
    );
    pair(parallel, others[slotKey(gymId, start, row.conceptId, row.room)] ?? [], matched);
    const freeKeys = keys.filter((key) => !imported[key]).reverse();
    for (const occurrence of parallel) {
      const key = matched.has(occurrence) ? undefined : freeKeys.pop();
      if (key) missing.set(occurrence, key);
    }
  });
  return { matched, missing };
}
