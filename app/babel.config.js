const forJest = {
  // As for the phones' bundles. Left to itself, the preset rewrites much more, for an older Hermes.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
  // Metro handles import() itself. Jest needs it turned into require().
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = (api) => (api.env('test') ? forJest : { presets: ['babel-preset-expo'] });
