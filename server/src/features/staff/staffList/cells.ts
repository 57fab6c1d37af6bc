import { phone } from '@inhopp/contract/fields';
import { nameKey } from '../../../platform/spreadsheet/nameKey';

const emailPattern = /(?<![^\s<>()[\],;:"/])[^\s<>()[\],;:"/@]+@[^\s<>()[\],;:"/]+/g;

export const hasEmail = (cell: string): boolean => cell.includes('@');

export const emailsIn = (cell: string): string[] => cell.match(emailPattern) ?? [];

const bare = (text: string): string =>
  text
    .replace(/mailto:/gi, '')
    .replace(/^[\s>)\],;:"'–-]+/, '')
    .replace(/[\s<([,;:"'–-]+$/, '');

/** For a cell such as `Anna Berg <anna@example.com> 070-174 06 10`. */
export function aroundEmail(cell: string): { before: string; email: string; after: string } {
  const [email] = emailsIn(cell);
  if (!email) return { before: '', email: cell, after: '' };
  return {
    before: bare(cell.slice(0, cell.indexOf(email))),
    email: email.replace(/^'|['.]$/g, ''),
    after: bare(cell.slice(cell.lastIndexOf(email) + email.length)),
  };
}

const listMarker = /^([•*–-]|\d+[.)]) /;
const suffix = /^(jr|sr|ii|iii|pt|phd)\.?$/i;

/** "Berg, Anna" is Anna Berg. */
export function givenNameFirst(written: string): string {
  const name = written.replace(listMarker, '');
  const [last, first, more] = name.split(/ ?, ?/);
  return last && first && !more && !suffix.test(first) ? `${first} ${last}` : name;
}

/** A spreadsheet that takes a phone number for a number drops its leading zero or plus. */
function restoreSwedish(text: string): string | undefined {
  if (/^\(?[0+]/.test(text)) return text;
  const digits = text.replace(/[ ,.-]/g, '');
  if (/^7[02369]\d{7}$/.test(digits)) return `0${digits}`;
  return /^46[1-9]\d{7,8}$/.test(digits) ? `+${digits}` : undefined;
}

/** Nothing for what is no whole number, such as 4,67E+10. */
export function readPhone(cell: string, inSweden: boolean): string | undefined {
  const text = cell.replace(/^(tel[:.]? ?|')/i, '').replace(/^(\d{7,})[.,]00?$/, '$1');
  return phone.safeParse(inSweden ? restoreSwedish(text) : text).data;
}

const identityNumberOrDate = /^(\d{6}(\d\d)?-\d{4}|\d{1,4}([./-])\d\d?\3(\d\d){1,2})$/;

/** Without a heading, an employee number or a birthday must not be taken for one. */
export const looksLikePhone = (cell: string, inSweden: boolean): boolean =>
  !identityNumberOrDate.test(cell) && (readPhone(cell, inSweden)?.match(/\d/g)?.length ?? 0) >= 8;

const separators = [/[;|•·]/, /,/, /[/+&]| (?:och|and) /i];
const maxWordsInName = 5;

/** "Body Pump Yoga" is two names, if every word belongs to a known one. "Hot Yoga" is not Yoga. */
function knownRuns(words: string[], known: Set<string>): string[] | undefined {
  if (words.length === 0) return [];
  for (let length = Math.min(words.length, maxWordsInName); length > 0; length--) {
    const name = words.slice(0, length).join(' ');
    if (!known.has(nameKey(name))) continue;
    const rest = knownRuns(words.slice(length), known);
    return rest && [name, ...rest];
  }
  return undefined;
}

/** The gyms or concepts in a cell. A known name stays whole, even "Core & Balance". */
export function namesIn(text: string, known: Set<string>, level = 0): string[] {
  if (!text) return [];
  if (known.has(nameKey(text))) return [text];
  const separator = separators[level];
  if (!separator) return knownRuns(text.split(' '), known) ?? [text];
  return text.split(separator).flatMap((piece) => namesIn(piece.trim(), known, level + 1));
}
