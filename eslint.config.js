const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

// A layer may import from itself and from the layers after it.
const LAYERS = [
  ['test', 'bench'],
  ['dev'],
  ['index.ts', 'start-app.tsx', 'app-root.tsx', 'route-context.ts'],
  ['app'],
  ['components', 'widgets'],
  ['hooks', 'contexts'],
  ['sync'],
  ['store'],
  ['services'],
  ['utils', 'modules'],
  ['protocol', 'constants', 'types', 'assets'],
];
const APP_PATHS = LAYERS.slice(2).flat();
const RELAY_FORBIDDEN_PATHS = LAYERS.flat().filter((path) => path !== 'protocol');

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: APP_PATHS, from: 'relay' },
  { target: 'relay', from: RELAY_FORBIDDEN_PATHS },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // On this module graph, the SCC pre-pass costs more time than it saves.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, even if it uses no other fixture.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    // Nothing imports a route or a test, so neither can be in a cycle.
    files: ['app/**', '**/*.{test,spec}.{ts,tsx}'],
    rules: { 'import/no-cycle': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: APP_PATHS.map((path) => (path.includes('.') ? path : `${path}/**/*.{ts,tsx}`)),
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: 'Hermes has no Buffer.' },
        { name: 'crypto', message: 'Hermes has no Web Crypto. Use services.random.' },
        { name: 'fetch', message: 'Send requests through services.transport.' },
        { name: '__DEV__', message: 'Pass stand-ins in from dev/index.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'AbortSignal', property: 'any' },
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Intl', property: 'supportedValuesOf' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((entry) => ({ ...entry, message: 'React Native on Hermes does not implement it.' })),
      ],
    },
  },
]);
