const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'];

/** Packages that ship untranspiled or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide-react-native',
  'country-to-currency',
  'fast-check',
  'pure-rand',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup-component-tests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createComponentProject('android'),
    createComponentProject('ios'),
  ],
};
