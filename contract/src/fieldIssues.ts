import type { ZodError } from 'zod';
import type { FieldIssue } from './problems';

const mostIssues = 100;

/** The same report whether a form or the server did the checking. It never repeats the input. */
export function fieldIssues(error: ZodError): FieldIssue[] {
  return error.issues.slice(0, mostIssues).map((issue) => ({
    path: issue.path.join('.'),
    code: issue.code,
    message: issue.message,
    ...('origin' in issue && { origin: issue.origin }),
    ...('minimum' in issue && { minimum: Number(issue.minimum) }),
    ...('maximum' in issue && { maximum: Number(issue.maximum) }),
  }));
}
