const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A directory may import only from itself and from directories in later rows. */
const LAYERS = [
  ['app'],
  ['features/shell'],
  ['features/settings'],
  ['features/backup', 'features/triggers', 'features/history'],
  ['features/export'],
  ['features/patterns'],
  ['features/episodes'],
  ['features/journal'],
  ['features/diagnostics'],
  ['components'],
  ['hooks'],
  ['constants'],
  ['lib'],
  ['services'],
];

const layerZones = LAYERS.flatMap((directories, rowIndex) =>
  directories.map((directory) => ({
    target: `./src/${directory}`,
    from: ['device', ...LAYERS.slice(0, rowIndex + 1).flat()]
      .filter((source) => source !== directory)
      .map((source) => `./src/${source}`),
  })),
);

/** Node and Chromium have these built-ins and Hermes does not, so no test can catch their use. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'formatRange' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', 'android/', 'ios/', '**/.expo/', 'expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'prefer-const': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,dev,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { property: 'localeCompare', message: 'Its order varies by device.' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/device', from: ['./src/app', './src/features'] },
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{features,lib}/**/*.ts'],
    ignores: ['**/use-*.ts', '**/*-hooks.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'Logic files import neither.' }] },
      ],
    },
  },
]);
