import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../../dev/serverProcess';
import { bundleServer } from '../../../scripts/build/server';
import { packageRoot } from '../../src/platform/paths';
import type { TestMember } from '../chain';
import { Client } from '../client';

/** Returns the function that starts the bundled server as a process. All end with the file. */
export function useProcesses() {
  // Inside the package, where the bundle finds its libraries and migrations.
  const folder = join(packageRoot, '.cache', `server-${randomUUID()}`);
  const started: ServerProcess[] = [];
  beforeAll(() => bundleServer(folder));
  afterAll(async () => {
    await Promise.all(started.map((server) => server.stop('SIGKILL')));
    await rm(folder, { recursive: true });
    const lines = started.flatMap((server) => server.output().split('\n'));
    expect(lines.filter((line) => line.includes('went wrong on the server'))).toEqual([]);
  });

  return async (settings: NodeJS.ProcessEnv, wrapper?: string[]) => {
    const server = await startServerProcess(settings, [join(folder, 'cli.js')], wrapper);
    started.push(server);
    return server;
  };
}

/** The same sign-in, calling that server. */
export function via(server: { url: string }, member: TestMember): TestMember {
  const client = new Client(server, member.token);
  return Object.assign(client, { ...member, ...client });
}
