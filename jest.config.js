// Packages that publish only ES modules, JSX or Flow, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@inthepocket',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'gifted-charts-core',
  'nativewind',
  'quick-lru',
];

const sharedOptions = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty-module.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/(dev|relay)/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createNodeProject(directory) {
  return {
    ...sharedOptions,
    displayName: directory,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${directory}/**/*.test.ts`],
  };
}

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/native/{,${platform}/}*.test.{ts,tsx}`],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['unit', 'relay', 'faults'].map(createNodeProject),
    ...['ios', 'android'].map(createNativeProject),
  ],
};
