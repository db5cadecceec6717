const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'core', 'services', 'domain'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];
const TOOLING_DIRECTORIES = ['./dev', './e2e', './bench'];

/** TypeScript's library, Node and Chromium have these. The Hermes of React Native 0.86 does not. */
const HERMES_MESSAGE = 'Hermes lacks it, so it would fail only on a phone.';
const MISSING_METHODS = [
  'toSorted',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'toBase64',
  'toHex',
];
const MISSING_FUNCTIONS = [
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Promise.withResolvers',
  'Promise.try',
  'RegExp.escape',
  'Error.isError',
];
const MISSING_GLOBALS = ['Buffer', 'crypto', 'Iterator', 'FinalizationRegistry'];
const ITERATOR_HELPER_CALL =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index).map((upperLayer) => `./${upperLayer}`), ...TOOLING_DIRECTORIES],
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'android/', 'ios/', '**/*.generated.ts'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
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
    files: ['index.tsx', 'dev/demo/**', ...LAYERS.map((layer) => `${layer}/**`)],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_FUNCTIONS.map((name) => name.split('.')).map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: `Iterator helper: ${HERMES_MESSAGE}` },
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
