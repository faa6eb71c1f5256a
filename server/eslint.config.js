import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

function restrictImports(files, patterns, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: patterns.join('|'), message }] }] },
  };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
    },
  },
  restrictImports(['src/**'], ['/dev/', '/tests/'], 'The release contains no dev tooling.'),
  restrictImports(['src/routes/**'], ['^pg$', '/database/'], 'Routes parse and respond; call a service.'),
  restrictImports(
    ['src/services/**'],
    ['^pg$', '^express$', '/routes/', '/middleware/', '/database/(?!\\w*[tT]ypes\\.js)'],
    'Services decide; they reach the database through its interfaces.',
  ),
  restrictImports(['src/database/**'], ['^express$', '/routes/', '/services/'], 'database/ holds only SQL.'),
  restrictImports(
    ['src/merge/**', 'src/schemas/**'],
    ['^pg$', '^express$', '^node:fs', '/routes/', '/services/', '/database/'],
    'Merge rules and schemas are pure.',
  ),
);
