import { join } from 'node:path';
import type {} from 'vitest';
import type { TestProject } from 'vitest/node';
import { withDatabase } from '../server/src/commands/withDatabase';
import { readSettings } from '../server/src/settings';

declare module 'vitest' {
  interface ProvidedContext {
    /** A data folder to copy. On PostgreSQL, `template1` is migrated instead. */
    migratedFolder: string;
  }
}

export async function setup(project: TestProject): Promise<void> {
  const { scratchFolder, postgresUrl } = project.getProvidedContext();
  const DATA_DIR = join(scratchFolder, 'migrated');
  const DATABASE_URL = postgresUrl?.replace(/\w+$/, 'template1');
  await withDatabase(readSettings({ DATA_DIR, DATABASE_URL }), async () => undefined);
  project.provide('migratedFolder', DATA_DIR);
}
