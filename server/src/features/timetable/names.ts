import type { Concept, Gym } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { NameChoice, TimetablePreview } from '@inhopp/contract/timetable';
import { groupBy } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { forEachYielding } from '../../platform/forEachYielding';
import { Problem } from '../../platform/problem';
import { nameKey } from '../../platform/spreadsheet/nameKey';
import { conceptsOf } from '../directory/concepts';
import { gymsOf } from '../directory/gyms';
import { mayBeRight } from './occurrences';
import type { KnownNames } from './parsing/columns';
import { rowProblem, type ReadRow } from './parsing/rows';
import { activeCoaches, type Coach } from './timetableSql';

/** The gyms, concepts and coaches that the names in a file are matched with. */
export interface Directory {
  chainGyms: Gym[];
  myGyms: Gym[];
  concepts: Concept[];
  coaches: Coach[];
}

interface Named {
  id: string;
  name: string;
}

type Question = Omit<NameChoice, 'id'>;
type Unmatched = TimetablePreview['unmatched'];

export async function directoryOf(db: Queries, caller: Member): Promise<Directory> {
  const chainGyms = await gymsOf(db, caller.chainId);
  return {
    chainGyms,
    myGyms: chainGyms.filter(({ id }) => caller.gymIds.includes(id)),
    concepts: await conceptsOf(db, caller.chainId),
    coaches: await activeCoaches(db, caller),
  };
}

export function knownNames({ chainGyms, concepts, coaches }: Directory): KnownNames {
  const keysOf = (list: Named[]): Set<string> => new Set(list.map(({ name }) => nameKey(name)));
  // A first name picks no coach, but tells that a cell holds one.
  const coach = new Set(
    coaches.flatMap(({ name }) => [name, name.replace(/ .*/, '')].map(nameKey)),
  );
  return { gym: keysOf(chainGyms), concept: keysOf(concepts), coach };
}

function finderOf<Item extends Named>(items: Item[]): (name: string) => Item[] {
  // A Map, since a name in the file may be "constructor".
  const byName = new Map(Object.entries(groupBy(items, ({ name }) => nameKey(name))));
  return (name) => {
    const alike = byName.get(nameKey(name)) ?? [];
    const exact = alike.filter((item) => item.name.toLowerCase() === name.toLowerCase());
    return exact.length > 0 ? exact : alike;
  };
}

const onlyId = ([match, another]: Named[]): string | undefined => (another ? undefined : match?.id);
const keyOf = ({ kind, name, gymId }: Question): string => `${kind} ${gymId} ${nameKey(name)}`;
const givenNameFirst = (name: string): string => name.split(/, ?/).reverse().join(' ');

/** Each coach's name as a file must give it: with their email, where the name alone would not do. */
export function writtenNames(coaches: Coach[]): Map<string, string> {
  const coachesNamed = finderOf(coaches);
  return new Map(
    coaches.map(({ id, name, email }) => [
      id,
      onlyId(coachesNamed(givenNameFirst(name))) === id ? name : `${name} (${email})`,
    ]),
  );
}

/** Fills in each row's gym, concept and coach, and returns the names that the admin decides on. */
export async function matchNames(
  rows: ReadRow[],
  { myGyms, concepts, coaches }: Directory,
  defaultGymId: string,
  choices: NameChoice[] = [],
): Promise<Unmatched> {
  const chosen = new Map(choices.map((choice) => [keyOf(choice), choice.id]));
  const unmatched = new Map<string, Unmatched[number]>();
  const gymsNamed = finderOf(myGyms);
  const conceptsNamed = finderOf(concepts);
  const coachesNamed = finderOf(coaches);
  const byEmail = new Map(coaches.map((coach) => [coach.email, [coach]]));

  function ask(question: Question, allowed: Named[]): string | null {
    const key = keyOf(question);
    const entry = unmatched.get(key) ?? { ...question, id: chosen.get(key) ?? null, rows: 0 };
    if (entry.id && !allowed.some(({ id }) => id === entry.id)) {
      throw new Problem(question.kind === 'coach' ? 'coach_unavailable' : 'not_found');
    }
    entry.rows++;
    unmatched.set(key, entry);
    return entry.id;
  }

  function coachOf({ coach: name, email }: ReadRow, gymId: string): string | null {
    const atGym = (list: Coach[] = []): Coach[] =>
      list.filter(({ gymIds }) => gymIds.includes(gymId));
    const candidates = byEmail.get(email) ?? coachesNamed(givenNameFirst(name));
    return onlyId(atGym(candidates)) ?? ask({ kind: 'coach', name, gymId }, atGym(coaches));
  }

  await forEachYielding(rows, (row) => {
    const { gym, concept, coach, problems } = row;
    row.gymId = gym ? (onlyId(gymsNamed(gym)) ?? null) : defaultGymId;
    row.conceptId = onlyId(conceptsNamed(concept)) ?? null;
    if (!mayBeRight(row)) return;

    row.gymId ??= ask({ kind: 'gym', name: gym, gymId: null }, myGyms);
    if (!row.gymId) return void problems.push(rowProblem('unknown_gym', gym));
    row.conceptId ??= ask({ kind: 'concept', name: concept, gymId: null }, concepts);
    if (!row.conceptId && concept.length > limits.conceptName) {
      problems.push(rowProblem('long_concept'));
    }
    if (coach) row.coachId = coachOf(row, row.gymId);
  });
  return [...unmatched.values()];
}
