const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['server', 'build', 'test-results'];

function createDirectoryPattern(directory) {
  const pathPrefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${pathPrefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, ...EXCLUDED_DIRECTORIES.map(createDirectoryPattern)],
  },
});
