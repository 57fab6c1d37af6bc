import { once } from 'node:events';
import { createSetupLink, hasChain } from '../features/auth/setupCodes';
import { startServer } from '../server';
import type { Settings } from '../settings';
import { stopSignal } from './stopSignal';

export async function serve(settings: Settings): Promise<void> {
  const { url, publicUrl, database, stop } = await startServer(settings);
  const stopped = once(stopSignal(), 'abort');
  const lines = [
    `Inhopp is running at ${url}`,
    `Its data is in ${settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR}`,
  ];
  if (!(await hasChain(database))) {
    lines.push(
      '',
      'Open this link to set up your gym:',
      await createSetupLink(database, publicUrl),
    );
  }
  console.log(lines.join('\n'));

  await stopped;
  await stop();
}
