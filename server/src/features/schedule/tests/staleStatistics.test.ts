import { expect, test } from 'vitest';
import { makeTeam } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';
import { openingsFor } from '../eligibility';

const server = useServer();

test('a statement planned while the schedule is tiny does not scan the whole of it', async () => {
  const { anna, addSession } = await makeTeam(server);
  await addSession();
  await server.db.run(sql`analyze sessions`);
  const caller = await anna.get('/me');
  const scans = sql`select seq_scan from pg_stat_xact_user_tables where relname = 'sessions'`;

  await server.db.transaction(async (tx) => {
    const before = await tx.one(scans);
    expect(await openingsFor(tx, caller)).toHaveLength(1);
    expect(await tx.one(scans)).toEqual(before);
  });
});
