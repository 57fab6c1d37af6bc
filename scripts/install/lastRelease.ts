import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { cleanEnvironment } from '../../dev/environment';
import { packageRoot } from '../../server/src/platform/paths';

const COMMIT = '7b2abf4';
const folder = join(packageRoot, '.cache', `release-${COMMIT}`);
const run = promisify(execFile);

/** Node's arguments for that release's `inhopp` command. */
export const lastRelease = [join(folder, 'dist/server/cli.js')];

export async function buildLastRelease(): Promise<void> {
  if (!existsSync(folder)) {
    await run('git', ['clone', '--no-checkout', packageRoot, folder]);
    await run('git', ['checkout', COMMIT], { cwd: folder });
  }
  await run('npm', ['run', 'build'], { cwd: folder });
}

const FILL = `
  import { seedDemo } from './dev/demo/seed';
  import { startMailSink } from './dev/mailSink';
  import { startServer } from './server/src/server';
  import { readSettings } from './server/src/settings';
  const mail = await startMailSink();
  const server = await startServer(readSettings({ ...process.env, SMTP_URL: mail.url }));
  const { coaches } = await seedDemo({ url: server.url, db: server.database, mail });
  await Promise.all([server.stop(), mail.stop()]);
  console.log(JSON.stringify(coaches.map(({ firstName, token }) => [firstName, token])));`;

/** Has that release fill a database with its own demo. Resolves with tokens by first name. */
export async function fillWithLastRelease(
  settings: NodeJS.ProcessEnv,
): Promise<Record<string, string>> {
  const env = cleanEnvironment({ ...settings, LOG_LEVEL: 'silent' });
  const args = ['--import', 'tsx', '--input-type=module', '--eval', FILL];
  const { stdout } = await run(process.execPath, args, { cwd: folder, env });
  return Object.fromEntries(JSON.parse(stdout) as [string, string][]);
}
