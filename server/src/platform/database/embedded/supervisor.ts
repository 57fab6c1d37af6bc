import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { forkScript } from '../../forkScript';
import { StartupError } from '../../startupError';
import type { EngineOptions, EngineStatus } from './messages';

async function launch(options: EngineOptions): Promise<ChildProcess> {
  const child = forkScript(import.meta.url, 'engine', [JSON.stringify(options)]);
  const status = await new Promise<EngineStatus>((resolve, reject) => {
    child.once('message', resolve);
    child.once('close', () => resolve({ state: 'failed', reason: 'its process ended' }));
    child.on('error', reject);
  });
  if (status.state === 'ready') return child;
  throw new StartupError(
    status.state === 'in use'
      ? `The data folder ${options.dataDir} is in use by another Inhopp. Stop that one, or set DATA_DIR to another folder.`
      : `The database in ${options.dataDir} did not open: ${status.reason}`,
  );
}

/** Runs the engine, and starts it again should it die. Returns the function that stops it. */
export async function superviseEngine(options: EngineOptions): Promise<() => Promise<void>> {
  let running: Promise<ChildProcess>;
  // An engine that cannot come back rejects unhandled, which ends a server that could do nothing.
  const start = (): void => {
    running = launch(options).then((child) => child.once('exit', start));
  };
  const current = (): Promise<ChildProcess> => running;

  start();
  await current();
  return async () => {
    const child = (await current()).off('exit', start);
    const exited = once(child, 'exit');
    child.send('stop', () => {});
    await exited;
  };
}
