import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { makeChain } from '../../../test/chain';
import { freshDatabase, useServer } from '../../../test/server';
import { backUp } from '../../commands/backup';
import { withDatabase } from '../../commands/withDatabase';
import { sql } from '../../platform/database/sql';
import { listMigrations } from '../../platform/database/transfer/catalogue';
import { readSettings } from '../../settings';

const server = useServer();
const textOf = (file: string) => gunzipSync(fs.readFileSync(file)).toString();

async function restart(settings: object = {}) {
  await server.stop();
  await server.start({ DATA_DIR: server.env.DATA_DIR, ...settings });
}

test('backs up each night, keeps the newest, and tells the admins when it cannot', async () => {
  const { admin, addMember } = await makeChain(server);
  const coach = await addMember('Maja Lind');
  const backup = async () => (await admin.get('/admin/status')).backup;
  await server.db.run(sql`update users set created_at = now() - interval '9 days'`);
  const folder = join(server.env.DATA_DIR, 'backups');
  const nightOf = (day: number) => `inhopp-2026-01-0${day}T020000Z-nightly.backup`;
  const byHand = 'inhopp-2025-01-01T120000Z.backup';
  fs.mkdirSync(folder);
  for (const name of [byHand, nightOf(1), nightOf(2), `${nightOf(3)}.partial`]) {
    fs.writeFileSync(join(folder, name), '');
    fs.utimesSync(join(folder, name), 0, new Date(Date.now() - 26 * 3_600_000));
  }

  const disk = vi
    .spyOn(fs, 'statfsSync')
    .mockReturnValue({ bavail: 20, blocks: 900, bsize: 2 ** 20 } as never);
  syncBuiltinESMExports();
  await restart();
  await expect.poll(() => admin.get('/notifications')).toHaveLength(1);
  expect((await backup()).state).toBe('no_room');
  disk.mockRestore();
  syncBuiltinESMExports();

  await restart({ BACKUP_DIR: join(folder, byHand, 'not a folder') });
  await expect.poll(backup).toMatchObject({ state: 'failing', latest: null });

  await restart({ BACKUP_KEEP: '2' });
  expect(await admin.get('/notifications')).toMatchObject([{ kind: 'backup_failed' }]);
  expect(await coach.get('/notifications')).toEqual([]);
  await expect.poll(() => server.logs.join()).toContain('Saved the nightly backup');
  const names = fs.readdirSync(folder).sort();
  expect(names).toEqual([byHand, nightOf(2), expect.stringMatching(/-nightly\.backup$/)]);
  const file = join(folder, names[2]);
  expect(textOf(file)).toMatch(/Maja Lind.*\{"kind":"end"\}\n$/s);
  expect(fs.statSync(file).mode & 0o077).toBe(0);
  expect(await backup()).toMatchObject({ state: 'on', latest: { bytes: fs.statSync(file).size } });
  expect(fs.readdirSync(server.env.DATA_DIR).sort()).toEqual(['backups', 'database', 'run']);

  // Dated a little ahead, in case the night's hour strikes just now.
  fs.utimesSync(file, 0, new Date(Date.now() + 600_000));
  await restart();
  vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  await expect(backUp(readSettings(server.env), join(folder, byHand))).rejects.toThrow(
    'already exists',
  );
  expect(fs.readFileSync(join(folder, byHand), 'utf8')).toBe('');
  await backUp(readSettings(server.env), join(folder, 'new.backup'));
  expect(fs.readdirSync(folder).sort()).toEqual([...names, 'new.backup']);
});

test('backs up before a migration, and does not migrate if it cannot', async () => {
  const env = await freshDatabase();
  onTestFinished(() => fs.rmSync(env.DATA_DIR, { recursive: true }));
  const open = (settings: object) =>
    withDatabase(readSettings({ ...env, ...settings, LOG_LEVEL: 'silent' }), (db) =>
      listMigrations(db.pool),
    );
  const addChain = (db) => db.run(sql`insert into chains (name) values ('Gamla Puls')`);
  await withDatabase(readSettings(env), addChain, { upToMigration: 8 });

  const BACKUP_DIR = join(env.DATA_DIR, 'database', 'PG_VERSION');
  await expect(open({ BACKUP_DIR })).rejects.toThrow('upgraded only after a backup');

  expect((await open({})).length).toBeGreaterThan(8);
  const folder = join(env.DATA_DIR, 'backups');
  const names = fs.readdirSync(folder);
  expect(names).toEqual([expect.stringMatching(/-before-upgrade-9\.backup$/)]);
  expect(textOf(join(folder, names[0]))).toMatch(/"0008_events"\].*Gamla Puls/s);
});
