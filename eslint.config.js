import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

import mobile from './apps/mobile/eslint.rules.mjs';

const untyped = [
  '**/*.test.*',
  '**/*.{js,mjs,cjs}',
  '**/*.config.ts',
  '{e2e,tests}/**',
  '{apps,packages}/*/test/**',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.data/', '**/.expo/', '**/generated/', 'test-results/']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  mobile,
  {
    files: untyped,
    extends: [ts.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
