const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const projectRoot = path.dirname(require.resolve('./package.json'));

module.exports = { ...getDefaultConfig(projectRoot), watchFolders: [path.dirname(projectRoot)] };
