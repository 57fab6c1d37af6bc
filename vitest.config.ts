import { sortBy } from 'es-toolkit';
import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW = /faults\/kill|junk|everyRoute|backup|embedded\.test/;

/** Starts the slowest files first, so that no core waits for one of them at the end. */
class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return sortBy(await super.sort(files), [
      ({ project }) => project.name,
      ({ moduleId }) => !SLOW.test(moduleId),
    ]);
  }
}

const named = (suffix: string): string => `{server,contract}/**/*.${suffix}.ts`;

export default defineConfig({
  test: {
    globalSetup: ['dev/vitestCertificate.ts', 'dev/vitestScratch.ts', 'dev/vitestBundle.ts'],
    setupFiles: ['server/test/bundledScripts.ts'],
    // A worker loads the server's modules once, and not for each file.
    isolate: false,
    sequence: { sequencer: SlowestFirst },
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    teardownTimeout: 30_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'unit', include: [named('unit.test')] } },
      {
        extends: true,
        test: {
          name: 'embedded',
          include: [named('test')],
          exclude: [...defaultExclude, named('{unit,postgres}.test')],
          globalSetup: ['dev/vitestMigrated.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [named('test')],
          exclude: [...defaultExclude, named('{unit,embedded}.test')],
          globalSetup: ['dev/vitestPostgres.ts', 'dev/vitestMigrated.ts'],
        },
      },
    ],
  },
});
