#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../package.json';
import { backUp, moveToPostgres, restore } from './commands/backup';
import { printSetupLink } from './commands/setupLink';
import { signOutAll } from './commands/signOutAll';
import { stopSignal } from './commands/stopSignal';
import { StartupError } from './platform/startupError';
import { readSettings, type Settings } from './settings';

const settings = (): Settings => readSettings(process.env);

// A backup runs beside a server, so the commands with large libraries are loaded only when called.
const program = new Command('inhopp')
  .description(description)
  .version(version)
  .showHelpAfterError('Run "inhopp --help" for the commands.')
  .addHelpText('after', '\nSettings are environment variables, listed in docs/operations.md.');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(async () => (await import('./commands/serve')).serve(settings()));

program
  .command('setup-link')
  .description('print a one-time link that sets up a chain')
  .action(() => printSetupLink(settings()));

program
  .command('reset-password <email>')
  .description('print a temporary password for someone whom no admin can help')
  .option('--two-step-off', 'also turn off two-step verification', false)
  .action(async (email: string, options: { twoStepOff: boolean }) =>
    (await import('./commands/resetPassword')).printTemporaryPassword(settings(), email, options),
  );

program
  .command('make-admin <email>')
  .description("make someone the admin of their chain's gyms that have none")
  .action(async (email: string) =>
    (await import('./commands/makeAdmin')).makeAdmin(settings(), email),
  );

program
  .command('sign-out-all')
  .description("end every sign-in, which also empties every app's cache")
  .action(() => signOutAll(settings()));

program
  .command('backup [file]')
  .description('save everything in the database to a file')
  .action((file?: string) => backUp(settings(), file, stopSignal()));

program
  .command('restore <file>')
  .description('load a backup into a database that has no gym yet')
  .action((file: string) => restore(settings(), file));

program
  .command('move-to-postgres')
  .description('copy the embedded database in DATA_DIR to the PostgreSQL in DATABASE_URL')
  .action(() => moveToPostgres(settings()));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
