const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root.
config.watchFolders = ['dev', 'app', 'src', 'assets', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

// An export inlines these addresses, and Metro's cache key does not include the environment.
config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_FAKE_GOOGLE_URL}`;

module.exports = config;
