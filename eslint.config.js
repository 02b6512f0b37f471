const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Package roots that add every module of the package to the bundle. */
const packageRoots = ['lucide-react-native', 'lodash', 'date-fns', '@expo-google-fonts/ibm-plex-sans'].map(
  (name) => ({ name, allowTypeImports: true, message: 'Import the single module by its subpath.' }),
);

function restrictImports(regex, message) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: packageRoots, patterns: [{ regex, message }] },
    ],
  };
}

const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results', 'android', 'ios'] },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: packageRoots }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['./src', './index.tsx'],
              from: ['./dev', './node_modules/flutewise-dev', './test', './e2e'],
            },
            { target: './src', from: './src/store/services/deviceServices.ts', message: 'Call useServices.' },
            { target: ['./src/components', './src/store'], from: ['./src/app', './src/AppRoot.tsx'] },
            { target: './src/store', from: './src/components' },
            { target: './src/app', from: './src/store' },
            {
              target: './src/components',
              from: [
                './src/store/database',
                './src/store/preferences',
                './src/store/services/sqliteConnection.ts',
              ],
            },
            { target: './src/store/domain', from: './src/store', except: ['./domain'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{app,components}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: restrictImports(
      '^(expo-sqlite|expo-file-system|@react-native-async-storage)',
      'Use store/queries.',
    ),
  },
  {
    files: ['src/store/domain/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: restrictImports(
      '^(@?react|@?expo|@hookform|@tanstack|lucide|zustand)',
      'store/domain holds pure functions only.',
    ),
  },
]);
