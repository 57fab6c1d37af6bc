import { rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { packageRoot } from '../../server/src/platform/paths';
import { expoEnvironment, run } from '../run';
import { precompress } from './compress';
import { makeInstallable } from './installable';

export async function exportWebApp(folder: string, quick: boolean): Promise<void> {
  const target = relative(join(packageRoot, 'app'), folder);
  const { ok, output } = await run(`expo export --platform web --output-dir ${target}`, {
    cwd: 'app',
    // The web app talks to the server that serves it, whatever address the phone apps are given.
    env: {
      ...process.env,
      ...expoEnvironment,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: undefined,
    },
  });
  if (!ok) throw new Error(output);
  await rm(join(folder, 'metadata.json'), { force: true });
  await makeInstallable(folder);
  await precompress(folder, quick);
}
