import eslint from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist']},
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  {
    files: ['src/**/*.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/**', '**/test/**']},
      ],
    },
  },
);
