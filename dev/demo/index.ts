// `npm run demo`: the product with a made-up chain, built afresh around today at every start.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { StartupError } from '../../server/src/platform/startupError';
import { startServer, type RunningServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { cleanEnvironment } from '../environment';
import { startMailSink } from '../mailSink';
import { printMail } from '../printMail';
import { demoPassword, emailOf, suggestedLogins } from './content/people';
import { seedDemo } from './seed';

function welcome(url: string): string {
  const logins = suggestedLogins.map(([name, who]) => `  ${emailOf(name).padEnd(20)}${who}`);
  return [
    `\nThe Inhopp demo is running at ${url}\n`,
    `Sign in with the password ${demoPassword} as`,
    ...logins,
    '\nMail is printed here. What you change lasts until you stop the demo with Ctrl-C.',
  ].join('\n');
}

const stopped = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});
const DATA_DIR = await mkdtemp(join(tmpdir(), 'inhopp-demo-'));
const mail = await startMailSink();
let server: RunningServer | undefined;
try {
  console.log('Filling the demo with gyms, coaches and sessions…');
  server = await startServer(readSettings(cleanEnvironment({ DATA_DIR, SMTP_URL: mail.url })));
  await seedDemo({ url: server.url, db: server.database, mail });
  mail.onMail(printMail);
  console.log(welcome(server.url));
  await stopped;
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await Promise.all([server?.stop(), mail.stop()]);
  await rm(DATA_DIR, { recursive: true, force: true });
}
