// Far from the gyms, so that any use of the device's own zone shows.
process.env.TZ = 'America/New_York';

/** These need none of Babel's plugins, and esbuild is many times as fast. */
const plainModules = [
  '@react-navigation',
  'standard-navigation',
  '@10play',
  'react-native-(calendars|reanimated|svg|worklets)',
  'htmlparser2|dom(elementtype|handler|utils|-serializer)|entities',
];
const untranspiled = ['react-native', '@react-native', 'expo', '@expo', ...plainModules];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  cacheDirectory: '<rootDir>/../.cache/jest',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The entry that Metro takes for a phone. In the package's CommonJS build, Babel finds no worklets.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transform: {
    [`/node_modules/(${plainModules.join('|')})/.+\\.[jt]sx?$`]:
      '<rootDir>/test/esbuildTransform.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
