import { availableParallelism } from 'node:os';

export interface Tally {
  passed: number;
  failed: number;
}

export interface Check {
  name: string;
  command: string;
  cwd?: string;
  /** Whether `npm run test:quick` runs it too. */
  quick: boolean;
}

export interface Suite extends Check {
  /** The JSON report that the command writes in REPORTS. */
  report: string;
}

export const REPORTS = '.cache/reports';

// Compiling finds the syntax that Hermes lacks, but it has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

/** Each passes or fails as a whole and mostly keeps to one core, so they run side by side. */
export const CHECKS: Check[] = [
  { name: 'Lint', command: 'npm run -s lint', quick: true },
  { name: 'Types', command: 'npm run -s types', quick: true },
  { name: 'Build', command: 'tsx scripts/build.ts --quick', quick: false },
  { name: 'Import rules', command: 'npm run -s imports', quick: true },
  { name: 'Unused code', command: 'npm run -s unused', quick: true },
  ...['ios', 'android'].map((platform) => ({
    name: `Bundle for ${platform}`,
    command: `expo export --platform ${platform} ${bytecode} --output-dir ../.cache/${platform}`,
    cwd: 'app',
    quick: false,
  })),
];

function serverSuite(name: string, project: string, quick: boolean): Suite {
  const report = `${project}.json`;
  const reporters = `--reporter=default --reporter=json --outputFile=${REPORTS}/${report}`;
  // Many tests wait for a timer or another process.
  const workers = `--maxWorkers ${availableParallelism() + 1}`;
  return {
    name,
    command: `vitest run --project ${project} ${workers} ${reporters}`,
    report,
    quick,
  };
}

/** Each uses every core, so they take turns. */
export const SUITES: Suite[] = [
  serverSuite('Unit tests', 'unit', true),
  serverSuite('Server on PostgreSQL', 'postgres', true),
  serverSuite('Server on the embedded database', 'embedded', false),
  {
    name: 'App on the iOS and Android presets',
    command: `jest --maxWorkers=100% --json --outputFile=../${REPORTS}/app.json`,
    cwd: 'app',
    report: 'app.json',
    quick: false,
  },
  { name: 'Browser tests', command: 'playwright test', report: 'browser.json', quick: false },
];
