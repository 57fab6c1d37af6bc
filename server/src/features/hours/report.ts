import type { Language } from '@inhopp/contract/choices';
import type { Concept, Gym } from '@inhopp/contract/directory';
import type { CoachHours } from '@inhopp/contract/hours';
import { limits } from '@inhopp/contract/limits';
import type { Member } from '../../platform/callers';
import type { Database } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { conceptsOf } from '../directory/concepts';
import { gymsOf } from '../directory/gyms';
import { findUser } from '../directory/users';
import {
  endedSessions,
  hasMoreThan,
  hoursByCoach,
  type EndedSession,
  type HoursScope,
} from './hoursSql';
import { wording } from './wording';

interface Person {
  id: string;
  name: string;
  /** Only of those who are still at one of the admin's gyms. */
  email: string | null;
}

export interface Report {
  language: Language;
  scope: HoursScope;
  gyms: Gym[];
  concepts: Concept[];
  /** By name. */
  coaches: (Person & CoachHours)[];
  sessions: EndedSession[];
}

/** Several deleted accounts are numbered, so that their sessions can be told apart. */
function withNames(hours: CoachHours[], people: Person[], language: Language): Report['coaches'] {
  const known = new Map(people.map((person) => [person.id, person]));
  const deleted = hours.filter(({ coachId }) => !known.has(coachId));
  const { formerCoach } = wording[language];
  const { compare } = new Intl.Collator(language, { numeric: true });
  return hours
    .map((row) => ({
      ...row,
      ...(known.get(row.coachId) ?? {
        id: row.coachId,
        name: deleted.length > 1 ? `${formerCoach} ${deleted.indexOf(row) + 1}` : formerCoach,
        email: null,
      }),
    }))
    .sort((a, b) => compare(a.name, b.name));
}

async function read(db: Queries, caller: Member, scope: HoursScope): Promise<Report> {
  if (await hasMoreThan(db, scope, limits.hoursExportSessions))
    throw new Problem('too_many_to_export', { limit: limits.hoursExportSessions });

  const { language } = found(await findUser(db, caller.id));
  const hours = await hoursByCoach(db, scope);
  const people = await db.all<Person>(sql`
    select id, name, case when gym_ids && ${caller.gymIds} then email end as email
    from users where id = any(${hours.map(({ coachId }) => coachId)})`);
  return {
    language,
    scope,
    gyms: (await gymsOf(db, caller.chainId)).filter(({ id }) => scope.gymIds.includes(id)),
    concepts: await conceptsOf(db, caller.chainId),
    coaches: withNames(hours, people, language),
    sessions: await endedSessions(db, scope),
  };
}

/** From one snapshot, so that the summary agrees with the sessions whatever changes meanwhile. */
export const readReport = (db: Database, caller: Member, scope: HoursScope): Promise<Report> =>
  db.transaction(
    async (tx) => {
      await tx.run(sql`set transaction isolation level repeatable read`);
      return read(tx, caller, scope);
    },
    { evenIfDiskIsFull: true },
  );
