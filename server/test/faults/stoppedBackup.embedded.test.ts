import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test, vi } from 'vitest';
import { cleanEnvironment } from '../../../dev/environment';
import { sql } from '../../src/platform/database/sql';
import { makeChain } from '../chain';
import { useServer } from '../server';
import { useProcesses } from './processes';

const server = useServer(() => ({ BACKUP_KEEP: '0' }));
const startProcess = useProcesses();

const filesIn = (...path: string[]) => fs.readdirSync(join(server.env.DATA_DIR, ...path)).sort();
const backupBegun = () =>
  vi.waitUntil(() => filesIn().includes('backup-in-progress'), { timeout: 60_000, interval: 5 });

test('SIGTERM during `inhopp backup` leaves no copy behind, and the server goes on', async () => {
  const { admin } = await makeChain(server);
  const args = [...inject('inhopp'), 'backup', join(server.env.DATA_DIR, 'gym.backup')];
  const command = spawn(process.execPath, args, {
    env: cleanEnvironment(server.env),
    stdio: 'ignore',
  });
  await backupBegun();
  command.kill('SIGTERM');
  expect(await once(command, 'close')).toEqual([1, null]);
  expect(filesIn()).toEqual(['database', 'run']);
  await admin.patch('/me', { name: 'Astrid' });
});

test('SIGTERM during the nightly backup stops the server, and leaves nothing behind', async () => {
  await makeChain(server);
  await server.db.run(sql`update users set created_at = now() - interval '2 days'`);
  await server.stop();
  const running = await startProcess({ DATA_DIR: server.env.DATA_DIR });
  await backupBegun();
  // The server answers again once the files are copied, and the backup's own process has started.
  await fetch(`${running.url}/health`);
  expect(await running.stop('SIGTERM')).toBe(0);
  expect([filesIn(), filesIn('backups')]).toEqual([['backups', 'database', 'run'], []]);
  expect(running.output()).not.toContain('backup failed');
});
