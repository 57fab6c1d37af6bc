import { readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { cleanEnvironment } from '../../dev/environment';
import { packageRoot } from '../../server/src/platform/paths';
import { expoEnvironment, run } from '../run';
import { REPORTS, type Check, type Tally } from './list';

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

async function tally(ok: boolean, reportPath?: string): Promise<Tally> {
  if (!reportPath) return { passed: Number(ok), failed: Number(!ok) };
  const counts = JSON.parse(await readFile(reportPath, 'utf8').catch(() => '{}')) as Report;
  const failedTests = counts.numFailedTests ?? counts.stats?.unexpected ?? 0;
  return {
    passed: counts.numPassedTests ?? counts.stats?.expected ?? 0,
    // A suite can also fail outside its tests, as when a file does not load.
    failed: Math.max(failedTests, Number(!ok)),
  };
}

/** Unless it is `live`, its output is shown only if it fails. */
async function runCheck(
  { name, command, cwd, env, report }: Check,
  { live }: { live: boolean },
): Promise<Outcome> {
  const start = performance.now();
  const reportPath = report && join(packageRoot, REPORTS, report);
  if (reportPath) await rm(reportPath, { force: true });
  const { ok, output } = await run(command, {
    cwd,
    env: cleanEnvironment({ ...expoEnvironment, ...env }),
    live,
  });
  if (!live) console.log(ok ? `✓ ${name}` : `✗ ${name}\n${output}`);
  const seconds = Math.round((performance.now() - start) / 1000);
  return { name, ...(await tally(ok, reportPath)), seconds };
}

export async function runSideBySide(checks: Check[]): Promise<Outcome[]> {
  console.log(`\n── ${checks.map(({ name }) => name).join(', ')}`);
  const outcomes: Outcome[] = [];
  const queue = checks.entries();
  const lanes = Array.from({ length: availableParallelism() }, async () => {
    for (const [index, check] of queue)
      outcomes[index] = await runCheck(check, { live: checks.length === 1 });
  });
  await Promise.all(lanes);
  return outcomes;
}
