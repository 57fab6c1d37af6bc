import { afterAll, expect, inject } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../../dev/serverProcess';
import type { TestMember } from '../chain';
import { Client } from '../client';

/** Returns the function that starts the bundled server as a process. All end with the file. */
export function useProcesses() {
  const started: ServerProcess[] = [];
  afterAll(async () => {
    await Promise.all(started.map((server) => server.stop('SIGKILL')));
    const lines = started.flatMap((server) => server.output().split('\n'));
    expect(lines.filter((line) => line.includes('went wrong on the server'))).toEqual([]);
  });

  return async (settings: NodeJS.ProcessEnv, wrapper?: string[]) => {
    const server = await startServerProcess(settings, inject('inhopp'), wrapper);
    started.push(server);
    return server;
  };
}

/** The same sign-in, calling that server. */
export function via(server: { url: string }, member: TestMember): TestMember {
  const client = new Client(server, member.token);
  return Object.assign(client, { ...member, ...client });
}
