import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type {} from 'vitest';
import type { TestProject } from 'vitest/node';
import { bundleServer } from '../scripts/build/server';
import { withDatabase } from '../server/src/commands/withDatabase';
import { packageRoot } from '../server/src/platform/paths';
import { readSettings } from '../server/src/settings';

declare module 'vitest' {
  interface ProvidedContext {
    /** Node's arguments for the `inhopp` command. */
    inhopp: string[];
    /** A data folder to copy. On PostgreSQL, `template1` is migrated instead. */
    migratedFolder: string;
  }
}

/** Bundles the server and migrates a database once, for all files. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  // Inside the package, where the bundle finds its libraries and migrations.
  const bundle = join(packageRoot, '.cache', `server-${randomUUID()}`);
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'inhopp-test-'));
  const DATABASE_URL = project.getProvidedContext().postgresUrl?.replace(/\w+$/, 'template1');
  await Promise.all([
    bundleServer(bundle),
    withDatabase(readSettings({ DATA_DIR, DATABASE_URL }), async () => undefined),
  ]);
  project.provide('inhopp', [join(bundle, 'cli.js')]);
  project.provide('migratedFolder', DATA_DIR);
  return async () => {
    for (const folder of [bundle, DATA_DIR]) await rm(folder, { recursive: true });
  };
}
