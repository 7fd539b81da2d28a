const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the lowest layer to the highest. A layer imports nothing from those after it. */
const LAYERS = [
  ['utils'],
  ['domain'],
  ['services'],
  ['store', 'locales', 'theme'],
  ['session'],
  ['queries', 'hooks'],
  ['components'],
  ['screens'],
  ['shell', 'demo'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}/**`),
  from: LAYERS.slice(index + 1).flatMap((higherLayer) =>
    higherLayer.map((directory) => `./src/${directory}/**`),
  ),
  // The generated API types are plain data, so the domain may use them.
  except: ['**/services/api/schema.ts'],
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'server', 'android', 'ios', 'src/services/api/schema.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] }] },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand a stand-in to App from dev/.' }],
    },
  },
]);
