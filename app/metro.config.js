const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Packages are hoisted to the root, and the contract is a sibling workspace.
  watchFolders: [path.resolve(__dirname, '..')],
});
