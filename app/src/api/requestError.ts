import type { FieldIssue, ProblemBody, ProblemCode } from '@inhopp/contract/problems';

export type FailureCode = ProblemCode | 'offline' | 'timed_out' | 'no_answer' | 'not_saved';

/** A write that got no answer, and so may have been saved. */
export interface LostAnswer {
  /** Asks the server, as soon as it can be reached. Undefined if it never says. */
  wasSaved: () => Promise<boolean | undefined>;
  /** While the work runs, the same request has the same key, and so gets the first one's answer. */
  repeating: (work: () => Promise<unknown>) => Promise<unknown>;
}

export class RequestError extends Error {
  readonly issues: FieldIssue[];

  constructor(
    readonly code: FailureCode,
    /** 0 when there was no answer. */
    readonly status = 0,
    readonly details: Partial<ProblemBody> = {},
    readonly lost?: LostAnswer,
  ) {
    super(details.message ?? code);
    this.issues = details.issues ?? [];
  }

  /** A network or server failure. The request may succeed later, or may have already. */
  get retryable(): boolean {
    return this.status === 0 || this.status >= 500 || this.code === 'server_error';
  }

  /** What was asked for does not exist, or is no longer ours to see. */
  get gone(): boolean {
    return !this.retryable && [403, 404, 410].includes(this.status);
  }
}

export const isRefusal = (error: unknown, code: FailureCode): error is RequestError =>
  error instanceof RequestError && error.code === code;

/** A fault of the app's own is logged, and shown as "something went wrong". */
export function asRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  console.error(error);
  return new RequestError('server_error', 500);
}
