export interface Tally {
  passed: number;
  failed: number;
}

export interface Check {
  name: string;
  command: string;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Whether `npm run test:quick` runs it too. */
  quick: boolean;
  /** The JSON report that it writes in REPORTS. Without one, it passes or fails as a whole. */
  report?: string;
}

export const REPORTS = '.cache/reports';

// Compiling finds the syntax that Hermes lacks, but it has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

const platforms = ['ios', 'android'];

// With Node's 16 MB, these tools spend much of their time collecting garbage.
const roomForGarbage = { NODE_OPTIONS: '--max-semi-space-size=64' };

/** The longest first. */
const singleCoreChecks: Check[] = [
  // Each further worker, of Jest or of Metro, would load and warm up Babel once more.
  ...platforms.map((platform) => ({
    name: `App on the ${platform} preset`,
    command: `jest --runInBand --json --outputFile=../${REPORTS}/${platform}.json --selectProjects ${platform}`,
    cwd: 'app',
    report: `${platform}.json`,
    quick: false,
  })),
  {
    name: 'Bundles for iOS and Android',
    command: `expo export --platform ios --platform android --max-workers 1 ${bytecode} --output-dir ../.cache/phones`,
    cwd: 'app',
    quick: false,
  },
  { name: 'Lint', command: 'npm run -s lint', quick: true },
  { name: 'Types', command: 'npm run -s types', quick: true },
  { name: 'Build', command: 'tsx scripts/build.ts --quick', quick: false },
  serverSuite('Unit tests', 'unit', true),
  { name: 'Import rules', command: 'npm run -s imports', quick: true },
  { name: 'Unused code', command: 'npm run -s unused', quick: true },
];

function serverSuite(name: string, project: string, quick: boolean): Check {
  const report = `${project}.json`;
  const reporters = `--reporter=default --reporter=json --outputFile=${REPORTS}/${report}`;
  // Two suites share the cores, but many tests wait for a timer or another process.
  const workers = `--maxWorkers ${project === 'embedded' ? 100 : 75}%`;
  return {
    name,
    command: `vitest run --project ${project} ${workers} ${reporters}`,
    report,
    quick,
  };
}

/** The stages take turns, and the checks of each run side by side. */
export const STAGES: Check[][] = [
  [
    ...singleCoreChecks.map((check) => ({ ...check, env: roomForGarbage })),
    // These fill the cores that fall idle while the bundles are finished.
    serverSuite('Server on the embedded database', 'embedded', false),
    serverSuite('Server on PostgreSQL', 'postgres', true),
  ],
  [{ name: 'Browser tests', command: 'playwright test', report: 'browser.json', quick: false }],
];
