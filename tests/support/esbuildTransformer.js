const {transformSync, version} = require('esbuild');
const {hash} = require('node:crypto');

const options = {format: 'cjs', jsx: 'automatic', sourcemap: true, target: 'node20'};

/** For code that needs neither Flow nor worklets. Babel takes over a minute on it in a fresh clone. */
module.exports = {
  getCacheKey: (source, path) => hash('sha1', JSON.stringify([version, options, path, source])),
  process: (source, sourcefile) =>
    transformSync(source, {
      ...options,
      sourcefile,
      loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
    }),
};
