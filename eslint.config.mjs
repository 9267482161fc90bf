import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const TOOLING = ['dev', 'test', 'e2e', 'scripts'];
const ADAPTERS = ['platform', 'band/ble'];
const VIEWS = ['screens', 'navigation', 'components', 'hooks'];
const REACT = '^react($|-native|-redux|-i18next)|^@react';

/** Forbids `files` to import the listed directories and matching packages. */
function restrictImports(files, directories, packagePattern) {
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(${[...TOOLING, ...directories].join('|')})(/|$)`,
      message:
        'Imports run one way: screens, store, services, database, domain.',
    },
    {
      regex: '^@tabler/icons-react-native$',
      message: 'Import each icon by path; the package index adds 5 MB.',
    },
  ];
  if (packagePattern) {
    patterns.push({
      regex: packagePattern,
      message: 'This layer runs without React.',
    });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'screenshots', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'document', 'window'],
      ],
    },
  },
  restrictImports(['src/**'], ADAPTERS),
  restrictImports(
    VIEWS.map(directory => `src/${directory}/**`),
    [...ADAPTERS, 'database'],
  ),
  restrictImports(['src/store/**'], [...ADAPTERS, ...VIEWS, 'database']),
  restrictImports(['src/services/**'], [...ADAPTERS, ...VIEWS, 'store']),
  restrictImports(['src/{platform,band}/**'], [...VIEWS, 'store']),
  restrictImports(
    ['src/database/**'],
    [...ADAPTERS, ...VIEWS, 'store', 'services'],
    REACT,
  ),
  restrictImports(
    ['src/{domain,content}/**'],
    [...ADAPTERS, ...VIEWS, 'store', 'services', 'database', 'i18n'],
    REACT,
  ),
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Domain rules take the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
