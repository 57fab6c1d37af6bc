// npm runs this before it makes a package, also from a git URL, and after any install in a
// checkout. Only a package needs building here: a checkout builds when it is started.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command, npm_config_global, npm_config_local_prefix = '.' } = process.env;
const makesPackage =
  ['pack', 'publish'].includes(npm_command) ||
  npm_config_global === 'true' ||
  realpathSync(npm_config_local_prefix) !== realpathSync('.');

if (makesPackage) {
  // Standard output is npm's, which prints the tarball's name there.
  const { status } = spawnSync('npm run -s build', { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
