import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { packageRoot } from '../server/src/platform/paths';
import { cleanEnvironment } from './environment';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Everything that it has printed so far. */
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Node's arguments for the `inhopp` command. */
export const INHOPP = [join(packageRoot, 'dist/server/cli.js')];

/** Settings for a server that only this machine reaches, on a free port. */
function localEnvironment(settings: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const local = { HOST: '127.0.0.1', PORT: '0', PUBLIC_URL: undefined, TRUST_PROXY: undefined };
  return cleanEnvironment({ ...local, ...settings });
}

/** Runs the server as an operator would, and resolves once it says where it listens. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv,
  inhopp = INHOPP,
  /** A command that sets something up and then becomes the server. */
  wrapper: string[] = [],
): Promise<ServerProcess> {
  const [program = '', ...args] = [...wrapper, process.execPath, ...inhopp];
  const child = spawn(program, args, { env: localEnvironment(settings) });
  const abandon = (): boolean => child.kill('SIGKILL');
  process.once('exit', abandon);
  const closed = once(child, 'close').finally(() => process.off('exit', abandon));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (output += text));
    }
    child.stdout.on('data', function watch() {
      const address = /is running at (\S+)\n/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    });
    closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** Runs one of the command's subcommands to its end. */
export function runInhopp(
  args: string[],
  settings: NodeJS.ProcessEnv,
  inhopp = INHOPP,
): Promise<{ ok: boolean; stdout: string; stderr: string }> {
  const env = localEnvironment(settings);
  return new Promise((resolve) => {
    execFile(process.execPath, [...inhopp, ...args], { env }, (error, stdout, stderr) =>
      resolve({ ok: !error, stdout, stderr }),
    );
  });
}
