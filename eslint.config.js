const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'core', 'services', 'domain'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];
const TOOLING_DIRECTORIES = ['./dev', './e2e', './bench'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index).map((upperLayer) => `./${upperLayer}`), ...TOOLING_DIRECTORIES],
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'android/', 'ios/', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.tsx', from: TOOLING_DIRECTORIES }] },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
]);
