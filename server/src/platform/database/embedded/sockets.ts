import { createHash } from 'node:crypto';
import { chmod, mkdir, mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface SocketAddresses {
  /** Answers for as long as a process has the data folder open. */
  lock: string;
  /** The engine itself, used by the process that started it. */
  engine: string;
  /** Where commands wait for their turn while a server runs. */
  proxy: string;
}

export interface Sockets {
  addresses: SocketAddresses;
  release(): Promise<void>;
}

// Systems silently truncate a socket's path at about 104 bytes.
const LONGEST_FOLDER = 90;

function addressesUnder(prefix: string): SocketAddresses {
  return { lock: `${prefix}lock`, engine: `${prefix}engine`, proxy: `${prefix}guests` };
}

/** The engine asks for no password, so it listens only in a folder that its owner alone can enter. */
export async function prepareSockets(dataDir: string): Promise<Sockets> {
  await mkdir(join(dataDir, 'run'), { recursive: true, mode: 0o700 });
  const folder = await realpath(join(dataDir, 'run'));
  await chmod(folder, 0o700);

  if (process.platform === 'win32') {
    const name = createHash('sha256').update(folder).digest('hex');
    return { addresses: addressesUnder(`\\\\.\\pipe\\inhopp-${name}-`), release: async () => {} };
  }
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER) {
    return { addresses: addressesUnder(`${folder}/`), release: async () => {} };
  }
  const shortcut = await mkdtemp(join(tmpdir(), 'inhopp-'));
  await symlink(folder, join(shortcut, 'run'));
  return {
    addresses: addressesUnder(`${shortcut}/run/`),
    release: () => rm(shortcut, { recursive: true, force: true }),
  };
}

/** The kernel accepts a connection to a live process, however busy, and refuses one to a dead. */
export function isListening(address: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const probe = connect(address, () => {
      probe.destroy();
      resolve(true);
    });
    probe.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT' || error.code === 'ECONNREFUSED') resolve(false);
      else reject(error);
    });
  });
}
