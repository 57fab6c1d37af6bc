const TESTS = ['\\.test\\.tsx?$', '^(server|app)/test/', '^e2e/'];
const SHIPPED = '^(contract/src/|server/src/|app/(src/|App\\.tsx|index\\.ts))';

/** Each layer may import those after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', '(api|services)'];

/** What each feature may import, besides itself. */
const BASICS = ['auth', 'notifications', 'directory'];
const SCHEDULE = ['schedule', 'plans', 'chat', ...BASICS];
const FEATURES = {
  account: ['staff', 'calendar', ...SCHEDULE],
  staff: ['events', ...SCHEDULE],
  timetable: SCHEDULE,
  calendar: SCHEDULE,
  hours: SCHEDULE,
  schedule: SCHEDULE,
  plans: BASICS,
  chat: BASICS,
  events: BASICS,
  status: BASICS,
  auth: BASICS,
  notifications: ['directory'],
  directory: [],
};

/** A feature's layers are told by name: `routes.ts`, `swapRoutes.ts` or a file in `routes/`. */
const FEATURE = '^server/src/features/';
const ROUTES = `${FEATURE}.*[rR]outes(\\.ts$|/)`;
const SQL = `${FEATURE}.*([sS]ql|[qQ]ueries)(\\.ts$|/)`;

function forbid(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { ...from, pathNot: [...TESTS, ...(from.pathNot ?? [])] },
    to,
  };
}

module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid(
      'nothing-unshipped-in-the-product',
      { path: SHIPPED },
      { path: ['^(dev|scripts)/', ...TESTS] },
    ),
    forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(app|server)/' }),
    forbid('app-without-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-without-app', { path: '^server/' }, { path: '^app/' }),
    forbid('own-imports-resolve', {}, { couldNotResolve: true, path: '^(\\.|@/|@inhopp/)' }),

    ...[...APP_LAYERS.slice(1), '(i18n|theme|config|utils)'].map((layer, index) =>
      forbid(
        `app-layer-${layer}`,
        { path: `^app/src/${layer}/` },
        {
          path: APP_LAYERS.slice(0, index + 1).map((above) => `^app/src/${above}/`),
          pathNot: '^app/src/navigation/types\\.ts$',
        },
      ),
    ),
    forbid(
      'only-types-from-navigation',
      { path: '^app/src/', pathNot: ['^app/src/navigation/'] },
      { path: '^app/src/navigation/types\\.ts$', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'screens-never-call-the-api',
      { path: '^app/src/(screens|components)/' },
      { path: '^app/src/api/', dependencyTypesNot: ['type-only'] },
    ),

    forbid('platform-without-features', { path: '^server/src/platform/' }, { path: FEATURE }),
    forbid(
      'rules-without-routes',
      { path: `${FEATURE}[^/]+/`, pathNot: [ROUTES, '/(index|feature)\\.ts$'] },
      { path: ROUTES },
    ),
    forbid(
      'sql-without-rules',
      { path: SQL },
      { path: FEATURE, pathNot: SQL, dependencyTypesNot: ['type-only'] },
    ),
    ...Object.entries(FEATURES).map(([feature, allowed]) =>
      forbid(
        `feature-order-${feature}`,
        { path: `${FEATURE}${feature}/` },
        { path: FEATURE, pathNot: `${FEATURE}(${[feature, ...allowed].join('|')})/` },
      ),
    ),
  ],
  options: {
    exclude: { path: '(^|/)(node_modules|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
