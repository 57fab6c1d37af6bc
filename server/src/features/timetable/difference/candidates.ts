import { addDays } from '@inhopp/contract/days';
import type { DateRange } from '@inhopp/contract/sessions';
import { groupBy, uniq } from 'es-toolkit';
import { atOnce } from '../../../platform/database/atOnce';
import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { forEachYielding } from '../../../platform/forEachYielding';
import { digest } from '../../../platform/secrets';
import type { Occurrence } from '../occurrences';
import { inPeriod, plannedSessions, type PlannedSession } from '../plannedSessions';

interface Candidates {
  sessions: PlannedSession[];
  /** From the first occurrence to the last. */
  span: DateRange;
  /** By import key. An imported session is known by its key wherever it has gone since. */
  identities: Map<string, string>;
  /** A key for a new session, unless other sessions hold all of that identity's. */
  takeKey(identity: string): string | undefined;
}

/** Classes that differ only in their coach are numbered, so that a key need not name one. */
async function identitiesByKey(occurrences: Occurrence[]): Promise<Map<string, string>> {
  const identities = new Map<string, string>();
  const counts = new Map<string, number>();
  await forEachYielding(occurrences, ({ identity }) => {
    const number = counts.get(identity) ?? 0;
    counts.set(identity, number + 1);
    identities.set(digest(`${identity} ${number}`), identity);
  });
  return identities;
}

/** The sessions that these occurrences may stand for. There must be at least one occurrence. */
export async function candidatesFor(db: Queries, occurrences: Occurrence[]): Promise<Candidates> {
  const [from = '', ...later] = uniq(occurrences.map(({ date }) => date)).sort();
  const to = later.at(-1) ?? from;
  const gymIds = uniq(occurrences.map(({ values }) => values.gymId));
  // A class may have moved within its week.
  const around = { from: addDays(from, -6), to: addDays(to, 6) };
  const [near, identities] = await atOnce(
    plannedSessions(db, inPeriod(gymIds, around)),
    identitiesByKey(occurrences),
  );

  const free = new Set(identities.keys());
  for (const { importKey } of near) free.delete(importKey ?? '');
  const far = await plannedSessions(
    db,
    sql`s.id = any(array(
      select id from sessions where import_key in (select unnest(${[...free]}::text[]))))`,
  );
  for (const { importKey } of far) free.delete(importKey ?? '');

  const freeKeys = groupBy([...free].reverse(), (key) => String(identities.get(key)));
  return {
    sessions: [...near, ...far],
    span: { from, to },
    identities,
    takeKey: (identity) => freeKeys[identity]?.pop(),
  };
}
