import js from '@eslint/js';
import globals from 'globals';
import packageJson from './package.json' with { type: 'json' };

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': ['error', 'declaration'],
      'max-lines': ['error', 300],
      // A Vitest fixture without dependencies must still destructure its context.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '**/benchmarks/**'],
              message:
                'src/ must run with dev/, test/ and benchmarks/ deleted.',
            },
            {
              group: Object.keys(packageJson.devDependencies),
              message: 'src/ must run after npm ci --omit=dev.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*Command.js'],
    rules: { 'no-console': 'off' },
  },
];
