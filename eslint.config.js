const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PURE_DIRECTORIES = ['score', 'editing', 'engraving', 'playback', 'formats', 'types', 'data'];

/** Lowest layer first. A directory imports only from its own layer and the layers before it. */
const LAYERS = [
  ['src/score'],
  PURE_DIRECTORIES.filter((name) => name !== 'score').map((name) => `src/${name}`),
  ['src/storage', 'src/audio'],
  ['src/jobs'],
  ['src/stores'],
  ['src/components', 'src/hooks', 'src/theme'],
  ['app'],
];

const TEST_FILES = ['**/__tests__/**'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1).flat(),
  message: 'Imports point from app towards src/score; see docs/architecture.md.',
}));

const MISSING_HERMES_METHODS = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'expo-env.d.ts'] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['app', 'src', 'index.tsx'],
              from: ['dev', 'testing', 'scripts', 'e2e'],
              message: 'The release must work without development tooling.',
            },
            {
              target: LAYERS.flat(),
              from: 'src/services',
              message: 'Only an entry imports device implementations; use the Services interfaces.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_METHODS.map((property) => ({ property, message: 'Hermes does not have it.' })),
      ],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'WebAssembly', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The dev entry hands in what a browser lacks.',
        },
      ],
    },
  },
  {
    files: PURE_DIRECTORIES.map((name) => `src/${name}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react-native|expo|@expo|zustand|node:)',
              message: 'A pure directory runs unchanged on Hermes, in Node and in a WebView.',
            },
          ],
        },
      ],
    },
  },
]);
