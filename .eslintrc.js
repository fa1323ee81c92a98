module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/server/',
    '/build/',
    '/src/api/generated/',
    '/android/',
    '/ios/',
  ],
  rules: {
    // `void promise` marks a promise that handles its own failures.
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {patterns: ['**/dev/**', '**/test/**']},
        ],
      },
    },
    {files: ['e2e/**'], rules: {'jest/valid-expect': 'off'}},
  ],
};
