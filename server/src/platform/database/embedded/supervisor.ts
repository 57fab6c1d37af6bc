import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { lackOfRoom } from '../../disk';
import { forkScript } from '../../forkScript';
import { StartupError } from '../../startupError';
import type { EngineOptions, EngineStatus } from './messages';
import { ENGINE_FLAGS, LOW_MEMORY_FLAGS } from './nodeFlags';

interface Engine {
  child: ChildProcess;
  /** Resolves with the reason. */
  ended: Promise<string>;
}

const RETRY_MS = 2_000;
const STOP_TIMEOUT_MS = 10_000;

export const folderInUse = (dataDir: string): StartupError =>
  new StartupError(
    `The data folder ${dataDir} is in use by another Inhopp. Stop that one, or set DATA_DIR to another folder.`,
  );

async function launch(options: EngineOptions): Promise<Engine> {
  const { dataDir } = options;
  const child = forkScript(import.meta.url, 'engine', [JSON.stringify(options)], {
    execArgv: existsSync(join(dataDir, 'database')) ? ENGINE_FLAGS : LOW_MEMORY_FLAGS,
  });
  let reason = 'its process ended';
  const ended = new Promise<string>((resolve) => child.once('close', () => resolve(reason)));
  const state = await new Promise<EngineStatus['state']>((resolve, reject) => {
    child.on('error', reject).on('message', (status: EngineStatus) => {
      if (status.state === 'failed') reason = status.reason;
      else resolve(status.state);
    });
    void ended.then(() => resolve('failed'));
  });
  if (state === 'ready') return { child, ended };
  await ended;
  if (state === 'created') return launch(options);
  if (state === 'in use') throw folderInUse(dataDir);
  throw (
    lackOfRoom(dataDir) ?? new StartupError(`The database in ${dataDir} did not open: ${reason}`)
  );
}

/** Runs the engine, and starts it again whenever it dies. Returns the function that stops it. */
export async function superviseEngine(
  options: EngineOptions,
  log?: Logger,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function untilEnded({ child, ended }: Engine): Promise<void> {
    let deadline: NodeJS.Timeout | undefined;
    function stop(): void {
      child.send('stop', () => {});
      // Every commit is on the disk already, so a kill loses nothing.
      deadline = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    }
    if (signal.aborted) stop();
    signal.addEventListener('abort', stop);
    const reason = await ended;
    signal.removeEventListener('abort', stop);
    clearTimeout(deadline);
    if (!signal.aborted) log?.error(`The database in ${options.dataDir} stopped: ${reason}`);
  }

  async function waitToRetry({ message }: Error): Promise<void> {
    log?.error(message);
    do await sleep(RETRY_MS, undefined, { signal }).catch(() => {});
    while (!signal.aborted && lackOfRoom(options.dataDir));
  }

  const running = untilEnded(await launch(options)).then(async () => {
    while (!signal.aborted) await launch(options).then(untilEnded, waitToRetry);
  });
  return () => {
    stopping.abort();
    return running;
  };
}
