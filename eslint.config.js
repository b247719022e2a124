const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TESTS = ['**/__tests__/**', 'e2e/**/*.spec.ts', 'src/testing/**'];

const DEV_TOOLING = {
  regex: '(^|/)(dev|testing)/',
  message: 'Product code must not import dev/ or src/testing/.',
};
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message: 'Import a feature through its index.ts.',
};
const NATIVE_ADAPTERS = {
  regex: '^@/device/native',
  message: 'Only index.ts imports the native device; use the Device interface.',
};
const REACT = {
  regex: '^(react|react-native|react-redux|expo)($|[-/])',
  message: 'This layer runs without React and without native modules.',
};

/** Imports point one way: app, features, services, data and api, domain. */
function restrictLayer(directories, higherLayers, extraPatterns = []) {
  const layerPattern = {
    regex: `^@/(${higherLayers.join('|')})(/|$)`,
    message: `${directories.join(', ')} must not import ${higherLayers.join(', ')}.`,
  };
  const patterns = [DEV_TOOLING, FEATURE_INTERNALS, NATIVE_ADAPTERS, ...extraPatterns];
  return {
    files: directories.map((directory) => `${directory}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: higherLayers.length > 0 ? [...patterns, layerPattern] : patterns },
      ],
    },
  };
}

const UI_LAYERS = ['features', 'components', 'design-system', 'hooks'];

module.exports = defineConfig([
  { ignores: ['server/', 'build/', '**/dist/', '**/.expo/', 'android/', 'ios/'] },
  { ignores: ['src/api/schema.ts'] },
  expoConfig,
  {
    // TypeScript reports these faster and understands package exports.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictLayer(['app', 'src'], []),
  restrictLayer(['src/components', 'src/design-system', 'src/hooks'], ['features']),
  restrictLayer(['src/services'], UI_LAYERS, [REACT]),
  restrictLayer(['src/data', 'src/api'], [...UI_LAYERS, 'services'], [REACT]),
  restrictLayer(['src/domain'], [...UI_LAYERS, 'services', 'data', 'api', 'device'], [REACT]),
]);
