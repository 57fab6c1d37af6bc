import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type {} from 'vitest';
import type { TestProject } from 'vitest/node';
import { bundleServer } from '../scripts/build/server';
import { packageRoot } from '../server/src/platform/paths';

declare module 'vitest' {
  interface ProvidedContext {
    /** Node's arguments for the `inhopp` command. */
    inhopp: string[];
  }
}

export async function setup(project: TestProject): Promise<() => Promise<void>> {
  // Inside the package, where the bundle finds its libraries and migrations.
  const folder = join(packageRoot, '.cache', `server-${randomUUID()}`);
  await bundleServer(folder);
  project.provide('inhopp', [join(folder, 'cli.js')]);
  return () => rm(folder, { recursive: true });
}
