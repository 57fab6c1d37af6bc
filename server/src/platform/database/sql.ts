/** A statement, or part of one, with its values kept apart from its text. */
export class Sql {
  constructor(
    private readonly strings: readonly string[],
    private readonly parts: readonly unknown[],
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

/** Rows for `jsonb_to_recordset`, so that any number of them is one statement. */
export const jsonb = (value: unknown): Sql => sql`${JSON.stringify(value)}::jsonb`;

/** A fixed page size. It is part of the text, so that a prepared statement's plan can count on it. */
export const limit = (rows: number): Sql => new Sql([`limit ${rows.toFixed()}`], []);
