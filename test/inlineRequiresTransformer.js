// Metro evaluates a module when an imported name is first used, not at the import.
// The tests load src/ in the same way, so that code which depends on the import order fails here too.
const { transformSync } = require('@babel/core');
const babelJest = require('babel-jest').default.createTransformer();
const { inlineRequiresPlugin } = require('metro-transform-plugins');

module.exports = {
  getCacheKey: (...parameters) => `${babelJest.getCacheKey(...parameters)}-inline-requires`,

  process(...parameters) {
    const { code, map } = babelJest.process(...parameters);
    return transformSync(code, {
      babelrc: false,
      configFile: false,
      inputSourceMap: map,
      sourceMaps: 'both',
      plugins: [inlineRequiresPlugin],
    });
  },
};
