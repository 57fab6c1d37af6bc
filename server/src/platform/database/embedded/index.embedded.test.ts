import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { StartupError } from '../../startupError';
import { startEmbeddedDatabase, connectOrStartEmbedded } from './index';
import { openStore } from './store';
import { scheduleMaintenance } from './maintenance';

const root = fs.mkdtempSync(join(tmpdir(), 'inhopp-test-'));
// Far longer than a socket's path may be.
const dataDir = join(root, 'träning & hälsa '.repeat(8).trim());
const patience = { timeout: 60_000 };

afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

function enginesOf(parent?: number) {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => /engine\.[jt]s/.test(line) && line.includes(root))
    .map((line) => line.trim().split(/\s+/, 2).map(Number))
    .filter(([, ppid]) => parent === undefined || ppid === parent)
    .map(([pid]) => pid);
}

describe('a running database', () => {
  let database;
  const value = async (sql, pool = database.pool) =>
    (await pool.query({ text: sql, rowMode: 'array' })).rows[0][0];

  beforeAll(async () => {
    database = await startEmbeddedDatabase(dataDir);
    await database.pool.query('create table notes (id int primary key, body text)');
  });
  afterAll(() => database.stop());

  it('has the extensions that the migrations need', async () => {
    await database.pool.query('create extension btree_gist; create extension pg_trgm');
    expect(await value(`select similarity('yoga', 'yoga')`)).toBe(1);
  });

  it('gives each of many simultaneous callers its own answer, failures included', async () => {
    const numbers = Array.from({ length: 200 }, (_, n) => n);
    const answers = await Promise.all(
      numbers.map((n) =>
        database.pool.query('select $1::int / sign($1 % 5)::int as n', [n]).then(
          ({ rows }) => rows[0].n,
          (error) => error.message,
        ),
      ),
    );
    expect(answers).toEqual(numbers.map((n) => (n % 5 ? n : 'division by zero')));
  });

  it('starts a new connection clean of the last one', async () => {
    const prepared = { name: 'seven', text: 'select 7 as n' };
    const client = await database.pool.connect();
    await client.query(prepared);
    await client.query('begin; insert into notes values (1)');
    client.release(true);

    expect((await database.pool.query(prepared)).rows).toEqual([{ n: 7 }]);
    expect(await value('select count(*)::int from notes where id = 1')).toBe(0);
  });

  it('refuses a second opening of its folder, and carries on', async () => {
    const second = startEmbeddedDatabase(dataDir);
    await expect(second).rejects.toThrow(StartupError);
    await expect(second).rejects.toThrow('in use by another Inhopp');
    expect(await value('select 1')).toBe(1);
  });

  it('keeps its sockets and files from other users', () => {
    expect(fs.statSync(join(dataDir, 'run', 'engine')).isSocket()).toBe(true);
    expect(fs.statSync(join(dataDir, 'run')).mode & 0o077).toBe(0);
    expect(fs.statSync(join(dataDir, 'database')).mode & 0o077).toBe(0);
  });

  it('checkpoints and vacuums on a timer', async () => {
    await database.pool.query('create table churn as select generate_series(1, 5000)');
    await database.pool.query('delete from churn');
    const lastCheckpoint = () => value('select checkpoint_lsn from pg_control_checkpoint()');
    const before = await lastCheckpoint();

    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const stopMaintenance = scheduleMaintenance(database.pool);
    vi.advanceTimersByTime(15 * 60_000);
    stopMaintenance();
    vi.useRealTimers();

    expect(await lastCheckpoint()).not.toBe(before);
    await expect.poll(() => value(`select pg_relation_size('churn')::int`), patience).toBe(0);
  });

  it('lends a command the whole database, and takes it back unharmed', async () => {
    const prepared = { name: 'note', text: 'select id from notes where id in (2, 3)' };
    await database.pool.query(prepared);

    const visit = await connectOrStartEmbedded(dataDir);
    await visit.pool.query('insert into notes values (2)');
    await visit.pool.query('begin; insert into notes values (3)');
    const meanwhile = database.pool.query(prepared);
    expect(await value('select count(*)::int from notes where id in (2, 3)', visit.pool)).toBe(2);
    await visit.stop();

    expect((await meanwhile).rows).toEqual([{ id: 2 }]);
  });

  it('comes back with every acknowledged write when its engine is killed', async () => {
    await database.pool.query(`insert into notes values (4, 'kept')`);
    process.kill(enginesOf(process.pid)[0], 'SIGKILL');
    await expect.poll(() => value('select body from notes where id = 4'), patience).toBe('kept');
  });

  it('is still lent to commands, and refused to servers, once its engine has been killed', async () => {
    process.kill(enginesOf(process.pid)[0], 'SIGKILL');
    await expect(startEmbeddedDatabase(dataDir)).rejects.toThrow('in use by another Inhopp');
    await expect.poll(() => value('select 1'), patience).toBe(1);

    const command = await connectOrStartEmbedded(dataDir);
    expect(await value('select 2', command.pool)).toBe(2);
    await command.stop();
  });
});

it('dies with a killed parent, and opens again with what that wrote', async () => {
  const script = `
    const { startEmbeddedDatabase } = await import(process.argv[1]);
    const { pool } = await startEmbeddedDatabase(process.argv[2]);
    await pool.query("create table orphaned as select 'kept' as body");
    console.log('written');`;
  const module = new URL('./index.ts', import.meta.url).href;
  const parent = spawn(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '--eval', script, module, dataDir],
    { stdio: ['ignore', 'pipe', 'inherit'], env: { ...process.env, TMPDIR: root } },
  );
  await once(parent.stdout, 'data');
  expect(enginesOf(parent.pid)).toHaveLength(1);

  parent.kill('SIGKILL');
  await expect.poll(() => enginesOf(), patience).toEqual([]);

  const database = await startEmbeddedDatabase(dataDir);
  onTestFinished(() => database.stop());
  expect((await database.pool.query('select * from orphaned')).rows).toEqual([{ body: 'kept' }]);
});

it('syncs a commit to the disk before answering', async () => {
  await (await startEmbeddedDatabase(dataDir)).stop();
  const store = await openStore(join(dataDir, 'database'), expect.unreachable);
  onTestFinished(() => store.close());
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());

  await store.exec('create table synced (id int)');
  expect(fsync).toHaveBeenCalled();
});

it('says so in one line when the data folder cannot be made', async () => {
  fs.writeFileSync(join(root, 'file'), '');
  await expect(startEmbeddedDatabase(join(root, 'file'))).rejects.toThrow(/^DATA_DIR must be/);
});
