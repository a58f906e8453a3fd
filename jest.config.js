// Name prefixes of the packages that publish ES modules, JSX or Flow.
const UNCOMPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@mhpdev',
  '@noble',
  '@notifee',
  'p-limit',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules/'],
  // Loads CanvasKit, so that Skia draws real pixels on offscreen surfaces.
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // With a cold cache, a file's first render also compiles React Native.
  testTimeout: 180_000,
};
