import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['{app,dev/phone,dev/browser,test/app}/**/*.{ts,tsx}'];

/** Forbids the production files of `workspace` from importing the listed top-level directories. */
function restrictImports(workspace, directories) {
  const names = directories.join('|');
  const pattern = {
    regex: `^((\\.\\./)+|@quadside/)(${names})(-|/|$)`,
    message: `${workspace}/ must not import from: ${directories.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  { files: APP_FILES, extends: [expo] },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: APP_FILES,
    // The TypeScript compiler already resolves every import.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/theme/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Define colours in app/src/theme and read them through useTheme().',
        },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs' } },
  restrictImports('core', ['app', 'server', 'dev', 'test']),
  restrictImports('server', ['app', 'dev', 'test']),
  restrictImports('app', ['server', 'dev', 'test']),
);
