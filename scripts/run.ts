import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { packageRoot } from '../server/src/platform/paths';

interface RunOptions {
  /** Relative to the project's root. */
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows the output as it comes, instead of returning it. */
  live?: boolean;
}

/** Keeps Expo's command from contacting Expo. */
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line with the project's tools on the PATH. */
export async function run(
  command: string,
  { cwd = '.', env = process.env, live = false }: RunOptions = {},
): Promise<{ ok: boolean; output: string }> {
  const child = spawn(command, {
    shell: true,
    cwd: join(packageRoot, cwd),
    env: {
      ...env,
      PATH: [join(packageRoot, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
    },
    stdio: live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [status] = await once(child, 'close');
  return { ok: status === 0, output };
}
