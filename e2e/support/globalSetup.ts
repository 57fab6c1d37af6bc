import { findPostgres } from '../../dev/postgres';
import { run } from '../../scripts/run';

export default async function globalSetup() {
  findPostgres();
  const { ok } = await run('tsx scripts/build.ts --quick', { live: true });
  if (!ok) throw new Error('The build failed.');
}
