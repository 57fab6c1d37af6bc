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

/** Follows an `=`. PostgreSQL would plan a prepared `any` of one afresh for every call. */
export const anyOf = (values: unknown[]): Sql =>
  values.length === 1 ? sql`${values[0]}` : sql`any(${values})`;

/** A page size as part of the text, so that a prepared statement's plan can count on it. */
export const limit = (rows: number): Sql => new Sql([`limit ${rows.toFixed()}`], []);

/** Several writes as one statement. None of them sees what the others do. */
export function together(writes: Sql[]): Sql {
  const openings = writes.map((_, index) => `${index === 0 ? 'with' : '),'} write_${index} as (`);
  return new Sql([...openings, ') select'], writes, true);
}
