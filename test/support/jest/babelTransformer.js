const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const toolchainHash = createHash('sha1')
  .update(readFileSync(require.resolve('../../../package-lock.json')))
  .update(readFileSync(require.resolve('../../../babel.config.js')))
  .digest('hex');

/**
 * babel-jest with a cache key that omits the checkout's path and the Jest configuration. Compiling
 * the libraries takes minutes, and this lets every checkout on a machine reuse the result.
 */
module.exports = {
  ...createTransformer(),
  getCacheKey(source, filePath, { config, instrument }) {
    const relativePath = path.relative(config.rootDir, filePath);
    return createHash('sha1')
      .update([toolchainHash, relativePath, instrument, source].join('\0'))
      .digest('hex');
  },
};
