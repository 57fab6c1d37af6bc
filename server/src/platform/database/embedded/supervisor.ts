import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { forkBeside } from '../../forkBeside';
import { StartupError } from '../../startupError';
import type { EngineOrder, EngineReport } from './messages';

async function launch(order: EngineOrder): Promise<ChildProcess> {
  const child = forkBeside(import.meta.url, 'engine', [JSON.stringify(order)]);
  const report = await new Promise<EngineReport>((resolve, reject) => {
    child.once('message', resolve);
    child.once('close', () => resolve({ state: 'failed', reason: 'its process ended' }));
    child.on('error', reject);
  });
  if (report.state === 'ready') return child;
  throw new StartupError(
    report.state === 'in use'
      ? `The data folder ${order.dataDir} is in use by another Inhopp. Stop that one, or set DATA_DIR to another folder.`
      : `The database in ${order.dataDir} did not open: ${report.reason}`,
  );
}

/** Runs the engine, and starts it again should it die. Returns the function that stops it. */
export async function superviseEngine(order: EngineOrder): Promise<() => Promise<void>> {
  let running: Promise<ChildProcess>;
  // An engine that cannot come back rejects unhandled, which ends a server that could do nothing.
  const start = (): void => {
    running = launch(order).then((child) => child.once('exit', start));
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
