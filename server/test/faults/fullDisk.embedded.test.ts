import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { setupCodeIn } from '../../../dev/caller';
import { createSinglePool } from '../../src/platform/database/embedded/singlePool';
import { diskOf } from '../../src/platform/disk';
import { inDays } from '../chain';
import { Client } from '../client';
import { formOf } from '../samples';
import { setupForm } from '../setupForm';
import { useProcesses } from './processes';

const start = useProcesses();
const megabyte = 1024 * 1024;

/** Runs a command with a small disk at that folder, which no other process has. Linux only. */
const withSmallDisk = (folder: string) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  ...['mount -t tmpfs -o size=120m none "$0" && exec "$@"', folder],
];
const [program, ...args] = withSmallDisk(tmpdir());
const canMount = spawnSync(program, [...args, 'true']).status === 0;

test.runIf(canMount)(
  'a full disk gives 503 and is named, and the server recovers by itself',
  async () => {
    const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'inhopp-test-'));
    onTestFinished(() => fs.rmSync(DATA_DIR, { recursive: true }));
    const server = await start({ DATA_DIR }, withSmallDisk(DATA_DIR));
    const disk = `/proc/${server.pid}/root${DATA_DIR}`;
    expect(diskOf(disk).totalBytes).toBe(120 * megabyte);
    const filler = join(disk, 'filler');
    const leaveFree = (bytes: number) =>
      fs.writeFileSync(filler, Buffer.alloc(diskOf(disk).freeBytes - bytes));

    const { token } = await new Client(server).post(
      '/setup',
      setupForm(setupCodeIn(server.output())),
    );
    const admin = new Client(server, token);
    const health = async () => (await admin.send('GET', '/health')).status;
    const rename = async (name: string) => (await admin.send('PATCH', '/me', { name })).status;

    // There is room for a small change, but an import could use up the reserve too.
    const [gymId] = (await admin.get('/me')).gymIds;
    const timetable = formOf(`Date;Time;Class\n${inDays(7)};18-19;Yoga`, { gymId });
    await expect(admin.post('/admin/timetable', timetable)).rejects.toThrow(/unavailable/);
    await expect.poll(server.output).toContain('160 MB is needed');

    leaveFree(15 * megabyte);
    expect([await rename('Lost'), await health()]).toEqual([503, 503]);
    expect((await admin.get('/admin/status')).disk.state).toBe('full');
    await expect.poll(server.output).toContain(`The disk that holds ${DATA_DIR} is too full`);
    fs.rmSync(filler);
    expect([await rename('Kept'), await health()]).toEqual([200, 204]);

    /** The disk runs out in the middle of a write to the database's log, which is fatal to it. */
    async function runOutWhileWriting() {
      leaveFree(0);
      const command = createSinglePool(join(disk, 'run', 'guests'));
      const write = `select pg_logical_emit_message(false, '', $1::bytea, true) from generate_series(1, 40)`;
      await expect(command.query(write, [randomBytes(megabyte)])).rejects.toThrow();
      await command.end();
      expect(await health()).toBe(503);
    }

    await runOutWhileWriting();
    await expect.poll(server.output).toMatch(/stopped: PANIC.*No space left on device/);
    fs.rmSync(filler);
    await expect.poll(health, { timeout: 60_000 }).toBe(204);
    expect(await admin.get('/me')).toMatchObject({ name: 'Kept' });
    expect(await rename('Later')).toBe(200);

    await runOutWhileWriting();
    expect(await server.stop('SIGTERM')).toBe(0);
  },
);

test.runIf(canMount)('a backup stops before it fills the disk, and leaves nothing behind', () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'inhopp-test-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const script = `
    import { randomBytes } from 'node:crypto';
    import { readdirSync } from 'node:fs';
    const [, module, folder] = process.argv;
    const { writeBackup } = await import(module);
    async function* endless() { for (;;) yield randomBytes(1e6).toString('base64'); }
    await writeBackup(folder + '/gym.backup', endless()).catch(({ message }) => console.log(message));
    console.log(readdirSync(folder));`;
  const module = new URL('../../src/platform/database/transfer/backupFile.ts', import.meta.url)
    .href;
  const node = [process.execPath, '--import', 'tsx', '--input-type=module', '--eval', script];
  const { stdout } = spawnSync(program, [
    ...withSmallDisk(folder).slice(1),
    ...node,
    module,
    folder,
  ]);
  expect(String(stdout)).toMatch(/is too full: 6\d MB is free.*\n\[\]\n$/);
});
