import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const named = (suffix: string): string => `{server,contract}/**/*.${suffix}.ts`;

export default defineConfig({
  test: {
    globalSetup: ['dev/vitestCertificate.ts', 'dev/vitestScratch.ts'],
    // A worker loads the server's modules once, and not for each file.
    isolate: false,
    // Many tests wait for a timer or another process.
    maxWorkers: availableParallelism() + 1,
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
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [named('test')],
          exclude: [...defaultExclude, named('{unit,embedded}.test')],
          globalSetup: ['dev/vitestPostgres.ts'],
        },
      },
    ],
  },
});
