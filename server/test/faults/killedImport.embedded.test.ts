import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { batchRows } from '../../src/platform/database/inBatches';
import { sql } from '../../src/platform/database/sql';
import { inDays } from '../chain';
import { formOf } from '../samples';
import { makeTeam } from '../schedule';
import { useServer } from '../server';
import { useProcesses, via } from './processes';

const server = useServer();
const startProcess = useProcesses();

test('nobody sees half an import, and kill -9 leaves none of it', async () => {
  const { admin, anna, gym } = await makeTeam(server);
  const [table] = await server.db.column(sql`select pg_relation_filepath('sessions')`);
  const rowsWritten = () =>
    statSync(join(server.env.DATA_DIR, 'database', String(table))).size / 800;
  await server.stop();
  const running = await startProcess(server.env);
  const rows = Array.from({ length: 300 }, (_, room) => `Mon;18-19;Spinning;Studio ${room}`);
  const form = formOf(['Day;Time;Class;Room', ...rows].join('\n'), {
    gymId: gym.id,
    choices: { term: { from: inDays(1), to: inDays(350) } },
  });
  const week = `/sessions?gymId=${gym.id}&from=${inDays(1)}&to=${inDays(7)}`;

  const outcome = via(running, admin)
    .post('/admin/timetable', form)
    .catch((error) => error);
  await expect.poll(rowsWritten, { interval: 5, timeout: 90_000 }).toBeGreaterThan(batchRows);
  expect(await via(running, anna).get(week)).toEqual([]);
  await running.stop('SIGKILL');

  // This is how fetch reports a broken line.
  expect(await outcome).toBeInstanceOf(TypeError);
  await server.start();
  expect(await server.db.run(sql`select from sessions union all select from series`)).toBe(0);
});
