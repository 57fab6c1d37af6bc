// `npm run dev`: the server and Expo with reload, for a browser here or a phone on the same network.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import envPaths from 'env-paths';
import { renderUnicodeCompact } from 'uqr';
import { expoEnvironment } from '../scripts/run';
import { packageRoot } from '../server/src/platform/paths';
import { startMailSink } from './mailSink';
import { printMail } from './printMail';

function addressOnNetwork(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  return outward?.address ?? '127.0.0.1';
}

function launch(tool: string, args: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve(tool), ...args], options);
}

const { HOST = '0.0.0.0', PORT = '3000', EXPO_PORT = '8081' } = process.env;
const host = HOST === '0.0.0.0' ? addressOnNetwork() : HOST;
const mail = await startMailSink();
mail.onMail(printMail);

const phoneUrl = `exp://${host}:${EXPO_PORT}`;
console.log(renderUnicodeCompact(phoneUrl));
console.log(`On a phone, scan the code with Expo Go or open ${phoneUrl}`);
console.log(`In a browser, open http://${host}:${EXPO_PORT}/app/\n`);

const children = [
  launch(
    'tsx/cli',
    ['watch', '--clear-screen=false', '--include=server/migrations', 'server/src/cli.ts'],
    {
      cwd: packageRoot,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        DATA_DIR: envPaths('inhopp', { suffix: 'dev' }).data,
        SMTP_URL: mail.url,
        // Printed and mailed links open the app that reloads.
        PUBLIC_URL: `http://${host}:${EXPO_PORT}`,
        ...process.env,
        HOST,
        PORT,
      },
    },
  ),
  launch('expo/bin/cli', ['start', '--port', EXPO_PORT], {
    cwd: join(packageRoot, 'app'),
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // Expo otherwise downloads a desktop debugger as it starts. This also drops its QR code.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...expoEnvironment,
      ...process.env,
    },
  }),
];

const exits = children.map((child) => once(child, 'exit'));
await Promise.race([...exits, once(process, 'SIGINT'), once(process, 'SIGTERM')]);
for (const child of children) child.kill();
await Promise.all([...exits, mail.stop()]);
