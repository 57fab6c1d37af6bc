import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { extname } from 'node:path';
import { packageRoot } from './paths';

/** Starts a script that lies beside a module, both in the source and in the build. */
export function forkScript(
  moduleUrl: string,
  name: string,
  args: string[],
  { execArgv = [], ...options }: ForkOptions = {},
): ChildProcess {
  const extension = extname(moduleUrl);
  const loader = extension === '.ts' ? ['--import', 'tsx'] : [];
  return fork(new URL(name + extension, moduleUrl), args, {
    ...options,
    cwd: packageRoot,
    execArgv: [...loader, ...execArgv],
  });
}
