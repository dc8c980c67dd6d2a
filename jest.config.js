// Packages that are published as ES modules or with JSX, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'nativewind',
  'react-native',
  'standard-navigation',
  'yaml',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.{js,jsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a file transforms and loads every route.
  testTimeout: 120_000,
};
