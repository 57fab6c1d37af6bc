/** A statement, or part of one, with its values kept apart from its text. */
export class Sql {
  constructor(
    private readonly strings: readonly string[],
    private readonly parts: readonly unknown[],
    readonly isPrepared = false,
  ) {}

  /** Returns the text with $1, $2, … and adds what they stand for to `values`. */
  compile(values: unknown[]): string {
    return this.strings.reduce((text, next, index) => {
      const part = this.parts[index - 1];
      return text + (part instanceof Sql ? part.compile(values) : `$${values.push(part)}`) + next;
    });
  }
}

/** Values become parameters; another `sql` piece is set in as it is. */
export const sql = (strings: TemplateStringsArray, ...parts: unknown[]): Sql =>
  new Sql(strings, parts);

/** A statement that runs so often that each connection keeps its plan. Others are planned per call. */
export const prepared = (strings: TemplateStringsArray, ...parts: unknown[]): Sql =>
  new Sql(strings, parts, true);

/** Rows for `jsonb_to_recordset`, so that any number of them is one statement. */
export const jsonb = (value: unknown): Sql => sql`${JSON.stringify(value)}::jsonb`;

/** A kept plan was made for short lists, and may go through a long one for every row. */
export const isLongList = (value: unknown): boolean => Array.isArray(value) && value.length > 200;

/** An array whose length the planner cannot see. For a short one, it would never keep a plan. */
export const unsized = (array: unknown, type: Sql): Sql =>
  sql`(select ${array}::${type}[])::${type}[]`;

/** Follows an `=`. */
export function anyOf(ids: string[]): Sql {
  if (ids.length === 1) return sql`${ids[0]}`;
  return isLongList(ids) ? sql`any(${ids})` : sql`any(${unsized(ids, sql`uuid`)})`;
}

/** A page size as part of the text, so that a prepared statement's plan can count on it. */
export const limit = (rows: number): Sql => new Sql([`limit ${rows.toFixed()}`], []);
