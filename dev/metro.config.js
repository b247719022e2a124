const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root.
config.watchFolders = ['dev', 'app', 'src', 'assets', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
