import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'app/android', 'app/ios']),
  js.configs.recommended,
  ts.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['app/*.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['app/**', 'backoffice/**', 'dev/**/*.tsx'].map((folder) => [folder, '**/*.{ts,tsx}']),
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{domain,contract,server,app,backoffice}/src/**/*.{ts,tsx}', '{dev,bench}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['**/*.generated.ts'], rules: { 'max-lines': 'off' } },
  {
    // A forgotten `await` on the server is a statement outside its transaction.
    files: ['server/src/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { project: './server/tsconfig.json' } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/no-misused-promises': 'error' },
  },
);
