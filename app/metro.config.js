const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro sees only these, so nothing from the server, `dev` or `test` can reach a phone.
  watchFolders: ['node_modules', 'domain', 'contract'].map((folder) => path.join(__dirname, '..', folder)),
});
