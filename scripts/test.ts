import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { findChromium, findHeadlessShell } from '../dev/chromium';
import { findPostgres } from '../dev/postgres';
import { installWebKit } from '../dev/webkit';
import { packageRoot } from '../server/src/platform/paths';
import { REPORTS, STAGES, type Check, type Tally } from './checks/list';
import { runSideBySide, type Outcome } from './checks/runChecks';

const quick = process.argv.includes('--quick');
const isWanted = (check: Check): boolean => check.quick || !quick;

// A missing tool is named now, and not after minutes of other checks.
try {
  findPostgres();
  if (!quick) for (const find of [findChromium, findHeadlessShell]) find();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

const lacksWebKit = !quick && !installWebKit();

await mkdir(join(packageRoot, REPORTS), { recursive: true });
const outcomes: Outcome[] = [];
for (const checks of STAGES.map((stage) => stage.filter(isWanted)))
  if (checks.length > 0) outcomes.push(...(await runSideBySide(checks)));

console.log('\n── Summary');
for (const { name, passed, failed, seconds } of outcomes) {
  const score = `${passed}/${passed + failed}`;
  console.log(`${failed ? '✗' : '✓'} ${name.padEnd(36)}${score.padStart(10)}  ${seconds} s`);
}
if (lacksWebKit) console.log('– The journey in WebKit was left out: WebKit could not be installed');
const total = (key: keyof Tally): number => outcomes.reduce((sum, each) => sum + each[key], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
