import { fieldIssues } from '@inhopp/contract/fieldIssues';
import { problems, type ProblemBody, type ProblemCode } from '@inhopp/contract/problems';
import type { z } from 'zod';

/** A refusal from the contract's catalogue. Throwing one rolls back the transaction. */
export class Problem extends Error {
  readonly status: number;
  readonly body: ProblemBody;

  constructor(code: ProblemCode, details: Record<string, unknown> = {}, options?: ErrorOptions) {
    const [status, wording] = problems[code];
    super(
      wording.replace(/\{(\w+)\}/g, (_, name: string) => String(details[name])),
      options,
    );
    this.status = status;
    this.body = { ...details, code, message: this.message };
  }
}

export function found<T>(value: T | null | undefined): T {
  if (value === undefined || value === null) throw new Problem('not_found');
  return value;
}

export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const issues = fieldIssues(parsed.error);
  const reason = issues
    .slice(0, 3)
    .map(({ path, message }) => (path ? `${path}: ${message}` : message))
    .join('; ');
  throw new Problem('invalid_input', { reason, issues });
}
