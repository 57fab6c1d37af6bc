import { createSetupLink, hasChain } from '../features/auth/setupCodes';
import { startServer } from '../server';
import type { Settings } from '../settings';

/** Keeps listening, since npm passes on the Ctrl-C that the terminal has already sent. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

export async function serve(settings: Settings): Promise<void> {
  const { url, publicUrl, database, stop } = await startServer(settings);
  const stopped = stopSignal();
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
