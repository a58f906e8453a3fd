const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const PRODUCTION_ENTRY_PATH = path.join(__dirname, 'index.js');
const SERVER_DIRECTORY = path.join(__dirname, 'server', path.sep);

const { WONDERPIP_API_URL = '' } = process.env;
const defaultConfig = getDefaultConfig(__dirname);

// Metro calls this once per bundle, so the check also covers the bundles that
// Gradle and Xcode request.
async function getTransformOptions(entryPaths, ...otherArguments) {
  const isProductionEntry = entryPaths.some(
    entryPath => path.resolve(__dirname, entryPath) === PRODUCTION_ENTRY_PATH,
  );
  if (
    isProductionEntry &&
    URL.parse(WONDERPIP_API_URL)?.protocol !== 'https:'
  ) {
    throw new Error(
      `WONDERPIP_API_URL must be an https URL to bundle index.js; received "${WONDERPIP_API_URL}".`,
    );
  }
  return defaultConfig.transformer.getTransformOptions(
    entryPaths,
    ...otherArguments,
  );
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines WONDERPIP_API_URL, which Metro's own cache key does not
  // cover: a build would otherwise keep the previous build's URL.
  cacheVersion: WONDERPIP_API_URL,
  resolver: {
    blockList: [new RegExp(`^${escapeStringRegexp(SERVER_DIRECTORY)}`)],
  },
  transformer: { getTransformOptions },
};

module.exports = mergeConfig(defaultConfig, config);
