import { pathToFileURL } from 'node:url';
import { inject, vi } from 'vitest';

// A child process starts three times as fast from the bundle as from the source.
vi.mock(import('../src/platform/forkScript'), async (importOriginal) => {
  const { forkScript } = await importOriginal();
  const bundle = pathToFileURL(inject('inhopp')[0]).href;
  return { forkScript: (_moduleUrl, ...script) => forkScript(bundle, ...script) };
});
