import { readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { cleanEnvironment } from '../../dev/environment';
import { packageRoot } from '../../server/src/platform/paths';
import { expoEnvironment, run } from '../run';
import { REPORTS, type Check, type Suite, type Tally } from './list';

export interface Outcome extends Tally {
  name: string;
  seconds: number;
}

/** Vitest and Jest write the first two, and Playwright the last. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

const env = cleanEnvironment(expoEnvironment);

async function timed(name: string, work: () => Promise<Tally>): Promise<Outcome> {
  const start = performance.now();
  const tally = await work();
  return { name, ...tally, seconds: Math.round((performance.now() - start) / 1000) };
}

function runCheck({ name, command, cwd }: Check): Promise<Outcome> {
  return timed(name, async () => {
    const { ok, output } = await run(command, { cwd, env });
    console.log(ok ? `✓ ${name}` : `✗ ${name}\n${output}`);
    return { passed: Number(ok), failed: Number(!ok) };
  });
}

export async function runSideBySide(checks: Check[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  const queue = checks.entries();
  const lanes = Array.from({ length: availableParallelism() }, async () => {
    for (const [index, check] of queue) outcomes[index] = await runCheck(check);
  });
  await Promise.all(lanes);
  return outcomes;
}

export function runSuite({ name, command, cwd, report }: Suite): Promise<Outcome> {
  return timed(name, async () => {
    console.log(`\n── ${name}`);
    const path = join(packageRoot, REPORTS, report);
    await rm(path, { force: true });
    const { ok } = await run(command, { cwd, env, live: true });
    const counts = JSON.parse(await readFile(path, 'utf8').catch(() => '{}')) as Report;
    const failedTests = counts.numFailedTests ?? counts.stats?.unexpected ?? 0;
    return {
      passed: counts.numPassedTests ?? counts.stats?.expected ?? 0,
      // A suite can also fail outside its tests, as when a file does not load.
      failed: Math.max(failedTests, Number(!ok)),
    };
  });
}
