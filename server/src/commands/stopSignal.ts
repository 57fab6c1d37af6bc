import { StartupError } from '../platform/startupError';

/** Keeps listening, since npm passes on the Ctrl-C that the terminal has already sent. */
export function stopSignal(): AbortSignal {
  const stopping = new AbortController();
  const stop = (): void => stopping.abort(new StartupError('Stopped before it was finished.'));
  process.on('SIGTERM', stop).on('SIGINT', stop);
  return stopping.signal;
}
