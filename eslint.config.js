// Expo's rules, plus the project's file size limit and import directions.
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory may import its own layer and the layers below it.
const layers = [
  ['dev', 'test'],
  ['app'],
  ['views'],
  ['components'],
  ['hooks'],
  ['api', 'stores', 'services'],
  ['utils', 'constants', 'locales'],
];
// Types that lower layers need: the routes' parameters and the API's schemas.
const sharedModules = { app: ['./routes.ts'], api: ['./generated'] };
const toPaths = (directories) => directories.map((directory) => `./${directory}`);
const layerZones = layers.slice(0, -1).flatMap((directories, index) =>
  directories.map((directory) => ({
    target: toPaths(layers.slice(index + 1).flat()),
    from: `./${directory}`,
    except: sharedModules[directory] ?? [],
  })),
);

const restrictedPackages = [
  { name: '@expo/vector-icons', message: 'The package root bundles every icon font. Use components/Icon.' },
  { name: '@expo-google-fonts/inter', message: 'The package root bundles every weight. Import a subpath.' },
  { name: 'zod', message: 'Import zod/v3, which is 485 kB smaller.' },
];
const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'api/generated/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'no-restricted-imports': ['error', { paths: restrictedPackages }],
      // tsc checks these four, without parsing every dependency again.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...testFiles, 'dev/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, { target: './index.tsx', from: toPaths(layers[0]) }] },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
]);
