import type { User } from '@inhopp/contract/directory';
import type { StaffListChoices, StaffListPreview, StaffRow } from '@inhopp/contract/invites';
import { limits } from '@inhopp/contract/limits';
import { runsGym } from '@inhopp/contract/rights';
import { isSubset, memoize, union, uniq } from 'es-toolkit';
import type { Member } from '../../../platform/callers';
import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { found } from '../../../platform/problem';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { conceptsOf } from '../../directory/concepts';
import { gymsOf } from '../../directory/gyms';
import type { Kind } from './columns';
import { rowProblem } from './person';
import type { ListedPerson, StaffList } from './read';

export interface Upload {
  list: StaffList;
  gymId: string;
  choices: StaffListChoices;
}

type Choosable = Record<Kind, { id: string; name: string }[]>;
type Account = Pick<User, 'email' | 'chainId' | 'active' | 'gymIds' | 'conceptIds'>;
type Matched = Pick<StaffListPreview, 'rows' | 'unmatched'>;

const maxProblemsInRow = 10;
// The coach can put these right once they have signed in.
const harmless = ['half_name', 'bad_phone'];

function matchNames({ list, choices }: Upload, choosable: Choosable): Matched {
  const keyOf = (kind: Kind, name: string): string => `${kind} ${nameKey(name)}`;
  const chosen = new Map(
    choices.names?.map(({ kind, name, id }) => [
      keyOf(kind, name),
      id && found(choosable[kind].find((each) => each.id === id)).id,
    ]),
  );
  const unmatched = new Map<string, Matched['unmatched'][number]>();

  /** "Yoga" and "Yoga!" may both exist, and then only the exact spelling tells which is meant. */
  function finderOf(kind: Kind): (name: string) => string | undefined {
    const exact = new Map(choosable[kind].map(({ id, name }) => [name.toLowerCase(), id]));
    const alike = new Map<string, string | undefined>();
    for (const [name, id] of exact)
      alike.set(nameKey(name), alike.has(nameKey(name)) ? undefined : id);
    return memoize((name: string) => exact.get(name.toLowerCase()) ?? alike.get(nameKey(name)));
  }
  const find = { gym: finderOf('gym'), concept: finderOf('concept') };

  function ask(kind: Kind, name: string): string | null {
    const key = keyOf(kind, name);
    const entry = unmatched.get(key) ?? { kind, name, id: chosen.get(key) ?? null, rows: 0 };
    unmatched.set(key, { ...entry, rows: entry.rows + 1 });
    return entry.id;
  }

  function toRow({ names, ...person }: ListedPerson): StaffRow {
    const problems = [...person.problems];
    const idsOf = (kind: Kind): string[] =>
      names[kind].flatMap((name) => {
        const id = find[kind](name) ?? ask(kind, name);
        if (!id) problems.push(rowProblem(`unknown_${kind}`, name));
        return id ?? [];
      });
    const gymIds = uniq(idsOf('gym'));
    const conceptIds = uniq(idsOf('concept'));
    const isElsewhere = names.gym.length > 0 && gymIds.length === 0;
    const isSound = !isElsewhere && person.problems.every(({ code }) => harmless.includes(code));
    return {
      ...person,
      gymIds,
      conceptIds,
      status: isSound ? 'new' : 'problem',
      hasNamesake: false,
      problems: problems.slice(0, maxProblemsInRow),
    };
  }

  const rows = list.people.map(toRow);
  return { rows, unmatched: [...unmatched.values()].slice(0, limits.staffListNames) };
}

const stillNew = (rows: StaffRow[]): StaffRow[] => rows.filter(({ status }) => status === 'new');

function refuse(row: StaffRow, ...problem: Parameters<typeof rowProblem>): void {
  row.status = 'problem';
  row.problems.unshift(rowProblem(...problem));
}

/** Someone who is listed once for each gym or concept gets them all, on their first row. */
function mergeDuplicates(rows: StaffRow[]): void {
  const firstRows = new Map<string, StaffRow>();
  for (const row of stillNew(rows)) {
    const first = firstRows.get(row.email);
    if (!first) firstRows.set(row.email, row);
    else if (nameKey(first.name) !== nameKey(row.name))
      refuse(row, 'email_repeated', `${first.line}`);
    else {
      row.status = 'duplicate';
      row.problems.unshift(rowProblem('duplicate', `${first.line}`));
      first.gymIds = union(first.gymIds, row.gymIds);
      first.conceptIds = union(first.conceptIds, row.conceptIds);
      first.phone ??= row.phone;
    }
  }
}

async function findAccounts(db: Queries, chainId: string, rows: StaffRow[]): Promise<void> {
  const byEmail = new Map(stillNew(rows).map((row) => [row.email, row]));
  const accounts = await db.all<Account>(sql`
    select email, chain_id, active, gym_ids, concept_ids from users
    where email = any(${[...byEmail.keys()]})`);
  for (const account of accounts) {
    const row = found(byEmail.get(account.email));
    const hasAll =
      isSubset(account.gymIds, row.gymIds) && isSubset(account.conceptIds, row.conceptIds);
    if (account.chainId !== chainId) refuse(row, 'email_taken');
    else if (!account.active) row.status = 'deactivated';
    else row.status = hasAll ? 'there' : 'joins';
  }
}

/** A private address beside a work one would give the same person two accounts. */
async function findNamesakes(db: Queries, chainId: string, rows: StaffRow[]): Promise<void> {
  const colleagues = await db.column<string>(
    sql`select name from users where chain_id = ${chainId}`,
  );
  const seen = new Set(colleagues.map(nameKey));
  for (const row of stillNew(rows)) {
    row.hasNamesake = seen.has(nameKey(row.name));
    seen.add(nameKey(row.name));
  }
}

/** What saving the list would do with each row. */
export async function reviewStaffList(
  db: Queries,
  admin: Member,
  upload: Upload,
): Promise<StaffListPreview> {
  const { chainId } = admin;
  const { rows, unmatched } = matchNames(upload, {
    gym: (await gymsOf(db, chainId)).filter(({ id }) => runsGym(admin, id)),
    concept: (await conceptsOf(db, chainId)).filter(({ retired }) => !retired),
  });
  mergeDuplicates(rows);
  for (const row of stillNew(rows)) if (row.gymIds.length === 0) row.gymIds = [upload.gymId];
  await findAccounts(db, chainId, rows);
  await findNamesakes(db, chainId, rows);
  const { notes, unusedColumns, guessedNameOrder } = upload.list;
  return { rows, unmatched, notes, unusedColumns, guessedNameOrder };
}
