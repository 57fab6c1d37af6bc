import { z } from 'zod';
import { limits } from './limits';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;
const storable = z
  .string()
  .refine((value) => !unstorable.test(value), 'Holds an invalid character');

/** Text that may span several lines. */
export const text = (min: number, max: number): z.ZodString => storable.trim().min(min).max(max);

const visible = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{Cc}\p{M}\u2800]/u;

function toOneLine(value: string, max: number): string {
  const joined = value.replace(/\s+/g, ' ').trim();
  // Normalising can take quadratic time, and never shortens a text to less than a quarter.
  if (joined.length > max * 4) return joined;
  return visible.test(joined) ? joined.normalize() : '';
}

/** Text on one line: line breaks and runs of spaces become one space. Invisible text is empty. */
export const line = (min: number, max: number): z.ZodString =>
  storable
    .overwrite((value) => toOneLine(value, max))
    .min(min)
    .max(max);

/** An array in a request. One item too many is enough to refuse it, so the rest are not checked. */
export function list<Item extends z.ZodType>(
  item: Item,
  max: number,
  refine: (array: z.ZodArray<Item>) => z.ZodArray<Item> = (array) => array,
  tooMany?: string,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (items: z.input<Item>[]) => (Array.isArray(items) ? items.slice(0, max + 1) : items),
    refine(z.array(item).max(max, tooMany)),
  );
}

function fromJson(field: unknown): unknown {
  try {
    return typeof field === 'string' ? JSON.parse(field) : field;
  } catch {
    return field;
  }
}

/** A field of a multipart body that holds JSON. */
export const jsonField = <Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> =>
  z.preprocess(fromJson, schema);

export const id = z.guid().toLowerCase();

export const ids = list(id, limits.memberships, (array) =>
  array.overwrite((all) => [...new Set(all)]),
);

const inThisCentury = (iso: string): boolean => iso.startsWith('20');
const outsideCentury = 'The year must be from 2000 to 2099';

const anyInstant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString());

export const instant = anyInstant.refine(inThisCentury, outsideCentury);
/** By a device's own clock, which may be decades wrong. */
export const deviceInstant = anyInstant.refine(
  (iso) => /^[1-9]/.test(iso),
  'The year must be from 1000 to 9999',
);
export const localDate = z.iso.date().refine(inThisCentury, outsideCentury);
export const localTime = z.iso.time({ precision: -1 });

export const name = line(1, limits.name);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.email, { abort: true })
  .check(z.email());

// A number copied from a phone's contacts carries invisible marks, and dashes of other kinds.
const plainNumber = (value: string): string =>
  value
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim();

/** As its owner writes it, with 5 to 15 digits. Empty means none. */
export const phone = line(0, limits.phone)
  .overwrite(plainNumber)
  .regex(/^(\+?([ ()./-]{0,3}\d){5,15})?$/, 'Not a phone number');

export const newPassword = storable.min(limits.passwordMin).max(limits.passwordMax);

/** A password or code that is compared and never stored. */
export const secret = storable.min(1).max(1024);

const abbreviation = /^(?!UTC|GMT|[CEMW]ET|[EHM]ST)[a-z]{3}$/i;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also takes offsets (+01:00) and abbreviations (PST), which name no place and its clocks.
    return /^[a-z]/i.test(timeZone) && !abbreviation.test(timeZone);
  } catch {
    return false;
  }
}

export const timezone = z.string().max(64).refine(isTimeZone, 'Not an IANA time zone');
