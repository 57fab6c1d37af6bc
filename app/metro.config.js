const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// What these files import is run at its first use, since the start needs little of it. That is
// safe only without side effects, which rules out our stores.
const LAZY =
  /\/node_modules\/(@react-navigation|react-i18next)\/|\/components\/common\/(index\.ts|deferred\.tsx)$/;
// Metro takes only the files to leave out, as the keys of an object.
const allOtherFiles = new Proxy({}, { has: (_, path) => !LAZY.test(path.replaceAll('\\', '/')) });

config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: allOtherFiles } },
});

function moduleFor(name, importer, platform) {
  // date-fns-tz imports all of date-fns for this one function.
  if (name === 'date-fns' && importer.includes('date-fns-tz')) return 'date-fns/getDefaultOptions';
  if (name === 'react-native-screens' && importer.includes('bottom-tabs') && platform === 'web')
    return require.resolve('./src/navigation/tabFrames.web.tsx');
  return name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, moduleFor(name, context.originModulePath, platform), platform);

module.exports = config;
