const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The development server's address. On Android, `adb reverse` maps it to this computer.
process.env.API_BASE_URL ??= 'http://localhost:3000';

const excludedDirectories = [
  '.cache',
  'bench',
  'dev',
  'screenshots',
  'server',
  'test',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines these variables, so a change must invalidate Metro's transform cache.
  cacheVersion: `${process.env.API_BASE_URL} ${process.env.APP_STORE_ID}`,
  resolver: { blockList: excludedDirectories.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
