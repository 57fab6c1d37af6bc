import * as fields from '@inhopp/contract/fields';
import type { StaffRow } from '@inhopp/contract/invites';
import { staffListProblems, type StaffListProblemCode } from '@inhopp/contract/staffListProblems';
import { uniqBy } from 'es-toolkit';
import type { Line } from '../../../platform/spreadsheet/lines';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { aroundEmail, emailsIn, givenNameFirst, hasEmail, namesIn, readPhone } from './cells';
import type { Column, Kind, ReadOptions, Role } from './columns';

type RowProblem = StaffRow['problems'][number];

export interface Person extends Pick<StaffRow, 'name' | 'email' | 'phone' | 'problems'> {
  /** As the list spells them. */
  names: Record<Kind, string[]>;
}

export const rowProblem = (code: StaffListProblemCode, value = ''): RowProblem => ({
  code,
  value,
  message: staffListProblems[code].replace('{{value}}', () => value),
});

const yes = /^(x|1|ja?|y(es)?|true|sant|ok|[✓✔☑✅]\uFE0F?)$/iu;
const no = /^(0|n(ej|o)?|false|falskt)?$/i;
// What is left of a letter that was saved in the wrong encoding.
const garbled = /\uFFFD|\p{L}\?\p{L}|(^| )\?\p{L}|Ã[¥¤¶…„–©]/u;

/** Beside "Surname", a column called "Name" holds the rest of the name, or all of it. */
function fullName(whole: string, first: string, last: string): string {
  if (first && last) return `${first} ${last}`;
  const name = givenNameFirst(whole);
  const isInName = ` ${name} `.includes(` ${first || last} `);
  return isInName ? name : [first, name, last].filter(Boolean).join(' ');
}

function nameProblem(name: string): RowProblem | undefined {
  if (!name) return rowProblem('missing_name');
  if (garbled.test(name)) return rowProblem('garbled_name', name);
  const isName = /\p{L}/u.test(name) && !/@|^#/.test(name) && fields.name.safeParse(name).success;
  return isName ? undefined : rowProblem('bad_name', name);
}

function namesOf(kind: Kind, line: Line, columns: Column[], known: Set<string>): string[] {
  const names = columns
    .filter(({ role }) => role === kind)
    .flatMap(({ index, heading, isTicked }) => {
      const cell = line.cells[index] ?? '';
      if (!isTicked)
        return (line.stacked?.[index] ?? [cell]).flatMap((text) => namesIn(text, known));
      if (no.test(cell)) return [];
      return yes.test(cell) ? heading : `${heading}: ${cell}`;
    });
  return uniqBy(names, nameKey);
}

export function readPerson(line: Line, columns: Column[], options: ReadOptions): Person {
  const cellsOf = (...roles: Role[]): string[] =>
    roles.flatMap((wanted) =>
      columns.flatMap(({ role, index }) => (role === wanted && line.cells[index]) || []),
    );
  const cell = (role: Role): string => cellsOf(role)[0] ?? '';

  const address = cellsOf('email').find(hasEmail) ?? cell('email');
  const { before, email: written, after } = aroundEmail(address);
  const listedName = fullName(cell('name'), cell('first'), cell('last'));
  const name = listedName || givenNameFirst(before);
  // "anna berg@example.com" is a mistyped address, and not berg@example.com.
  const isBroken =
    !/[<(]/.test(address) && (listedName ? !!(before || after) : /^\p{Ll}\S*$/u.test(before));
  const email = isBroken ? undefined : fields.email.safeParse(written).data;
  const unheaded = columns.flatMap(({ heading, index }) => (!heading && line.cells[index]) || []);
  const addresses = new Set([address, ...unheaded].flatMap((text) => emailsIn(text.toLowerCase())));

  const numbers = [...cellsOf('mobile', 'phone'), ...(after && email ? [after] : [])];
  const phone = numbers.map((number) => readPhone(number, options.inSweden)).find(Boolean);

  const isHalfName = !cell('name') && cellsOf('first', 'last').length === 1;
  const problems = [
    nameProblem(name) ?? (isHalfName && rowProblem('half_name')),
    addresses.size > 1
      ? rowProblem('several_emails')
      : !email && rowProblem(address ? 'bad_email' : 'missing_email', address),
    !phone && numbers[0] && rowProblem('bad_phone', numbers[0]),
  ];
  return {
    name,
    email: email ?? '',
    phone: phone ?? null,
    problems: problems.filter((problem) => !!problem),
    names: {
      gym: namesOf('gym', line, columns, options.known.gym),
      concept: namesOf('concept', line, columns, options.known.concept),
    },
  };
}
