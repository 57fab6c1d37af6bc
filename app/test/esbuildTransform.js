const { transformSync } = require('esbuild');

exports.process = (source, path) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
  });
