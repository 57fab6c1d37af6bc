import pino, { type DestinationStream, type Logger } from 'pino';
import { Problem } from './problem';

/** A log file on a full disk must not crash the server. */
const standardOutput = (): DestinationStream =>
  pino.destination({ sync: true, maxLength: 1024 * 1024 }).on('error', () => {});

export function createLog(level: string, destination = standardOutput()): Logger {
  // A database error's other fields can quote the row that it refused.
  const err = ({ name, message, stack, code }: NodeJS.ErrnoException): object => ({
    name,
    message,
    code,
    stack,
  });
  return pino({ level, base: null, serializers: { err } }, destination);
}

/** What to tell the client about an error. Faults of our own are logged and not described. */
export function reportProblem(log: Logger, error: unknown, during: string): Problem {
  const problem =
    error instanceof Problem ? error : new Problem('server_error', {}, { cause: error });
  if (problem.status >= 500) log.error({ err: problem.cause ?? problem, during }, problem.message);
  return problem;
}
