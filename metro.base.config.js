const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches every file below a top-level directory of the project. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** The Metro settings that the phone bundles and the browser preview share. */
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['server', 'screenshots', 'dist'].map(createDirectoryPattern) },
});
