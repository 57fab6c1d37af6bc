import type { NameMatch } from '@inhopp/contract/invites';
import { maxBy, range } from 'es-toolkit';
import type { Line } from '../../../platform/spreadsheet/lines';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { aroundEmail, hasEmail, looksLikePhone, namesIn } from './cells';

export type Kind = NameMatch['kind'];
export type Role = 'name' | 'first' | 'last' | 'email' | 'mobile' | 'phone' | Kind;

export interface ReadOptions {
  /** The chain's names, each as its `nameKey`. */
  known: Record<Kind, Set<string>>;
  inSweden: boolean;
  lastNameFirst: boolean;
}

export interface Column {
  index: number;
  heading: string;
  /** The cells that hold something. */
  values: string[];
  role?: Role;
  /** The heading is a gym or concept, and the cells say who has it. */
  isTicked?: boolean;
  isGuessed?: boolean;
}

const kinds = ['concept', 'gym'] as const;

const whose = '(work|home|private|personal|primary|privat|jobb|arbete|hem)?';
const number = '(nummer|nr|number|no)?';

// Matched against a heading's `nameKey`, without digits.
const headings = Object.entries({
  name: '(full|display|hela|fullständigt|coach|instructor|employee|staff|instruktörs?)?(name|namn)|förochefternamn|firstandlastname|coach(e[sr])?|instructors?|instruktör(er)?|ledare|tränare|trainer|medarbetare',
  first: 'first(name)?|givenname|forename|f[öo]rnamn|tilltalsnamn',
  last: 'last(name)?|familyname|surname|efternamn',
  email: `${whose}(e?mail|epost|mejl)(add?ress)?${whose}(value)?`,
  mobile: `${whose}(mobile?|mob|cell)(phone|tel|telefon)?${number}${whose}`,
  phone: `${whose}(phone|telephone|telefon|tele?|tfn)${number}${whose}(value)?`,
  concept:
    '[ck]oncepts?|class(es)?|klass(er)?|pass(typ(er)?)?|behörighet(er)?|qualifications?|licens(er|es)?|teaches',
  gym: '(home|hem)?(gyms?|clubs?|klubb(ar)?)|anläggning(ar)?|cent(er|re)|locations?|sites?|arbetsplats(er)?',
}).map(([role, pattern]) => ({ role: role as Role, pattern: new RegExp(`^(${pattern})$`) }));

function roleOf(heading: string): Role | undefined {
  const key = nameKey(heading).replace(/\d/g, '');
  return headings.find(({ pattern }) => pattern.test(key))?.role;
}

/** A lone "Coach" may be someone's job, so a line further down needs two headings. */
export function isHeader({ cells }: Line, isAtTop: boolean): boolean {
  if (cells.some(hasEmail)) return false;
  const roles = new Set(cells.map(roleOf).filter(Boolean));
  return roles.size > 1 || (isAtTop && roles.has('email'));
}

const mostly = ({ values }: Column, test: (cell: string) => unknown): boolean =>
  values.filter(test).length > values.length / 2;

/** "Anna Berg 2" is a name, and "AB1002" is not. */
const isWords = (cell: string): boolean => /^(\d+[.)] )?[^\d@]{2,}( [^\s@]+)?$/.test(cell);

function guessNames(columns: Column[], { lastNameFirst }: ReadOptions): void {
  const worded = columns.filter((column) => !column.role && mostly(column, isWords));
  const variety = ({ values }: Column): number => new Set(values).size;
  const most = Math.max(...worded.map(variety));
  // A job title repeats, and names do not.
  const varied = worded.filter((column) => variety(column) > most / 2);
  const whole = varied.filter((column) => mostly(column, (cell) => cell.includes(' ')));
  const name = maxBy(whole, variety) ?? varied[0];
  if (!name) return;
  const beside = (step: number): Column | undefined =>
    worded.find(({ index }) => index === name.index + step);
  const other = whole.length === 0 && (beside(1) ?? beside(-1));
  if (!other) return void (name.role = 'name');
  const isFirst = name.index < other.index !== lastNameFirst;
  Object.assign(name, { role: isFirst ? 'first' : 'last', isGuessed: true });
  Object.assign(other, { role: isFirst ? 'last' : 'first', isGuessed: true });
}

/** What the headings leave open is told from the cells. */
function guessRoles(columns: Column[], options: ReadOptions): void {
  const having = (...roles: Role[]): Column | undefined =>
    columns.find(({ role }) => role && roles.includes(role));
  if (!having('email')) {
    const emails = maxBy(columns, ({ values }) => values.filter(hasEmail).length);
    if (emails?.values.some(hasEmail)) emails.role = 'email';
  }
  for (const column of columns.filter(({ role, heading }) => !role && !heading)) {
    column.role = kinds.find((kind) => {
      const known = options.known[kind];
      return mostly(column, (cell) =>
        namesIn(cell, known).some((name) => known.has(nameKey(name))),
      );
    });
    if (mostly(column, (cell) => looksLikePhone(cell, options.inSweden))) column.role = 'phone';
  }
  const emails = having('email');
  const namesAreInEmails = emails && mostly(emails, (cell) => aroundEmail(cell).before);
  if (!having('name', 'first', 'last') && !namesAreInEmails) guessNames(columns, options);
}

export function columnsOf(header: string[], lines: Line[], options: ReadOptions): Column[] {
  const width = Math.max(header.length, ...lines.map(({ cells }) => cells.length));
  // A title or a sum says nothing of the columns.
  const people = lines.filter(({ cells }) => cells.some(hasEmail));
  const columns = range(width).map((index): Column => {
    const heading = header[index] ?? '';
    const column = { index, heading, values: people.flatMap(({ cells }) => cells[index] || []) };
    const role = roleOf(heading);
    const ticked = kinds.find((kind) => options.known[kind].has(nameKey(heading)));
    if (!role) return { ...column, role: ticked, isTicked: !!ticked };
    // A second "Name" or "Phone" is someone else's, such as the next of kin's.
    const isRepeated = header.indexOf(heading) < index && role !== 'gym' && role !== 'concept';
    return isRepeated ? column : { ...column, role };
  });
  guessRoles(columns, options);
  return columns;
}
