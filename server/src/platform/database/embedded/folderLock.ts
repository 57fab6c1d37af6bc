import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:net';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { isListening, type SocketAddresses } from './sockets';

/**
 * Claims the data folder for this process, or returns null when another has it. The lock is a
 * listening socket: unlike a timestamp it holds through a long query, and ends at once at a kill.
 */
export async function lockFolder(
  dataDir: string,
  addresses: SocketAddresses,
): Promise<Server | null> {
  // Two that start together must not both clear away a dead owner's sockets.
  const unlock = await lockfile.lock(join(dataDir, 'run'), {
    retries: { retries: 150, factor: 1, minTimeout: 100 },
  });
  try {
    if (await isListening(addresses.lock)) return null;
    await Promise.all([addresses.lock, addresses.engine].map((path) => rm(path, { force: true })));
    const lock = createServer((probe) => probe.destroy()).listen(addresses.lock);
    await once(lock, 'listening');
    return lock;
  } finally {
    await unlock();
  }
}
