import eslint from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importRules } from './dev/lint/importRules.mjs';
import { phoneRules } from './dev/lint/phoneRules.mjs';

const EXTENSIONS = ['.ts', '.tsx', '.js', '.json'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  // The server has its own configuration.
  globalIgnores(['server/', 'android/', 'ios/', 'dist/', 'vendor/', 'src/api/schema.ts']),
  eslint.configs.recommended,
  typescript.configs.strict,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query types an endpoint without an argument or a result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Immer reducers remove a map entry with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
      // React Navigation's types are extended through an empty interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: { ...importRules, ...phoneRules } },
  { files: ['src/device/native/**'], rules: { 'no-restricted-imports': 'off' } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
