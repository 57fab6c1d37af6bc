import { expect, test } from 'vitest';
import { useServer } from '../../../test/server';
import { signOutAll } from '../../commands/signOutAll';
import { readSettings } from '../../settings';
import { sql } from './sql';

const server = useServer();

test('the server and the commands refuse a database from a newer release, in one line', async () => {
  await server.db.run(sql`insert into migrations (name, run_on) values ('9999_later', now())`);
  await server.stop();
  const oneLine = /^The database is from a newer Inhopp\.[^\n]*$/;
  await expect(server.start()).rejects.toThrow(oneLine);
  await expect(signOutAll(readSettings(server.env))).rejects.toThrow(oneLine);
});
