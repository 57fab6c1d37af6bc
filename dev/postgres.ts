import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './freePort';
import { findOnPath, isRoot, requireTool } from './systemTools';

export interface ThrowawayPostgres {
  url: string;
  /** Drops every connection and comes back at the same address. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
  /** Deletes the data too. */
  stop(): Promise<void>;
}

interface Account {
  uid: number;
  gid: number;
}

/** Debian and Homebrew keep the server's programs off the PATH, in a folder for each version. */
function versionedInitdbs(): string[] {
  return ['/usr/lib/postgresql', '/opt/homebrew/opt', '/usr/local/opt']
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name, 'bin', 'initdb')))
    .reverse();
}

/** The folder with PostgreSQL's programs. */
export function findPostgres(): string {
  const initdb = requireTool({
    name: 'PostgreSQL',
    debianPackage: 'postgresql',
    homebrewPackage: 'postgresql@17',
    find: () => findOnPath('initdb') ?? versionedInitdbs().find((path) => existsSync(path)),
  });
  return dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount(): Account | undefined {
  if (!isRoot) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']).toString());
  return { uid: id('-u'), gid: id('-g') };
}

function untilReady(server: ChildProcess): Promise<ChildProcess> {
  return new Promise((resolve, reject) => {
    let log = '';
    server.stderr?.on('data', function watch(chunk: Buffer) {
      log += chunk.toString();
      if (!log.includes('ready to accept connections')) return;
      server.stderr?.off('data', watch).resume();
      resolve(server);
    });
    server.once('error', reject);
    server.once('close', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

async function shutDown(server: ChildProcess, signal: 'SIGINT' | 'SIGQUIT'): Promise<void> {
  if (server.kill(signal)) await once(server, 'exit');
}

/** A real PostgreSQL of its own, in a temporary folder. It syncs to the disk only if `durable`. */
export async function startThrowawayPostgres({
  durable = false,
}: { durable?: boolean } = {}): Promise<ThrowawayPostgres> {
  const programs = findPostgres();
  const folder = await mkdtemp(join(tmpdir(), 'inhopp-postgres-'));
  const account = unprivilegedAccount();
  if (account) await chown(folder, account.uid, account.gid);
  const options = { ...account, cwd: folder, env: { PGDATA: folder, LC_ALL: 'C', TZ: 'UTC' } };

  await promisify(execFile)(
    join(programs, 'initdb'),
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'],
    options,
  );

  const port = await findFreePort();
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync: durable,
    full_page_writes: durable,
  }).map(([name, value]) => `--${name}=${value}`);
  const launch = (): Promise<ChildProcess> =>
    untilReady(
      spawn(join(programs, 'postgres'), flags, { ...options, stdio: ['ignore', 'ignore', 'pipe'] }),
    );

  let server = await launch();
  const abandon = (): boolean => server.kill('SIGQUIT');
  process.once('exit', abandon);

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(whileDown) {
      await shutDown(server, 'SIGINT');
      try {
        await whileDown?.();
      } finally {
        server = await launch();
      }
    },
    async stop() {
      process.off('exit', abandon);
      await shutDown(server, 'SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
