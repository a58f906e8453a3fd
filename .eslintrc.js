// Directories of src/, highest first. A layer imports none of those above it.
const LAYERS = [
  ['screens', 'components', 'hooks', 'navigation'],
  ['state'],
  ['api', 'storage', 'services'],
  ['utils', 'config', 'theme', 'translations', 'assets'],
];

const TEST_FILES = ['*.test.js', '**/testDoubles/**'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev', '**/test', '**/testDoubles', '**/e2e', '**/server'],
  message: 'Production code must not import development, test or server code.',
};

const SERVICE_IMPORTS = {
  group: ['**/services'],
  message: 'Only entry points import src/services. Use the injected services.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@mhpdev/react-native-speech',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    'react-native-fs',
    'react-native-get-random-values',
    'react-native-in-app-review',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-sound',
  ],
  message: 'A native-only library belongs in an adapter in src/services.',
};

const DATA_ACCESS_IMPORTS = {
  group: ['**/api', '**/storage', 'axios'],
  message: 'UI code reaches the API and storage through src/state.',
};

const BILLING_THUNK_IMPORTS = {
  group: ['**/billingThunks', '**/billingThunks.js'],
  message: 'Only SubscriptionScreen, which is behind the PIN, calls billing.',
};

const BILLING_PROPERTY_ACCESS = {
  selector: [
    'MemberExpression[property.name="billing"]',
    'MemberExpression[property.value="billing"]',
    'ObjectPattern > Property[key.name="billing"]',
  ].join(', '),
  message: 'Only src/state/subscription/billingThunks.js reads billing.',
};

const APP_IMPORT_RESTRICTIONS = [
  DEVELOPMENT_IMPORTS,
  SERVICE_IMPORTS,
  NATIVE_LIBRARY_IMPORTS,
];

function getHigherLayerImports(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const higherNames = ['App', ...LAYERS.slice(0, layerIndex).flat()];
  return {
    group: higherNames.map(name => `../**/${name}`),
    message: `src/${directory} must not import ${higherNames.join(', ')}.`,
  };
}

// An override replaces the patterns of an earlier one, so each lists them all.
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const [uiDirectories, ...lowerLayers] = LAYERS;

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { performance: 'readonly' },
  // server/ has its own configuration.
  ignorePatterns: [
    '!.*.js',
    '/android/',
    '/coverage/',
    '/ios/',
    '/playwright-report/',
    '/server/',
    '/src/api/generated/',
    '/test-results/',
    '/vendor/',
  ],
  rules: { 'max-lines': ['error', 300] },
  overrides: [
    restrictImports('src/**', [
      ...APP_IMPORT_RESTRICTIONS,
      BILLING_THUNK_IMPORTS,
    ]),
    restrictImports(
      uiDirectories.map(directory => `src/${directory}/**`),
      [...APP_IMPORT_RESTRICTIONS, BILLING_THUNK_IMPORTS, DATA_ACCESS_IMPORTS],
    ),
    restrictImports('src/screens/SubscriptionScreen/**', [
      ...APP_IMPORT_RESTRICTIONS,
      DATA_ACCESS_IMPORTS,
    ]),
    ...lowerLayers
      .flat()
      .map(directory =>
        restrictImports(`src/${directory}/**`, [
          ...APP_IMPORT_RESTRICTIONS,
          BILLING_THUNK_IMPORTS,
          getHigherLayerImports(directory),
        ]),
      ),
    restrictImports('src/services/**', [
      DEVELOPMENT_IMPORTS,
      getHigherLayerImports('services'),
    ]),
    restrictImports('./index.js', [DEVELOPMENT_IMPORTS]),
    {
      files: 'src/**',
      excludedFiles: [...TEST_FILES, 'src/state/subscription/billingThunks.js'],
      rules: { 'no-restricted-syntax': ['error', BILLING_PROPERTY_ACCESS] },
    },
    {
      files: 'src/**',
      rules: {
        'no-restricted-globals': ['error', 'document', 'navigator', 'window'],
      },
    },
    {
      files: [...TEST_FILES, 'test/**', 'integration/**', 'store.benchmark.js'],
      env: { jest: true, node: true },
    },
    {
      files: ['benchmarks/**', 'scripts/**', 'dev/web/server.js'],
      env: { node: true },
    },
    { files: 'dev/web/**', env: { browser: true } },
    {
      files: 'e2e/**',
      env: { browser: true, node: true },
      rules: {
        // Playwright requires a fixture to destructure its first parameter.
        'no-empty-pattern': [
          'error',
          { allowObjectPatternsAsParameters: true },
        ],
      },
    },
  ],
};
