import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PHONE = [
  'index.tsx',
  '{app,components,constants,hooks,services,storage,stores,utils}/**/*.{ts,tsx}',
];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '__tests__/**'];

const importsOf = {
  dev: '^@rowan/dev|^(@|\\.{1,2})/(.*/)?dev/',
  server: '^@rowan/server|^(@|\\.\\.)/(\\.\\./)*server/',
  console: '^@rowan/console|^(@|\\.\\.)/(\\.\\./)*console/',
  phone: '^@/',
};

/** Imports point one way: dev to everything, the three programs to core, core to nothing. */
function forbid(files, parts) {
  const patterns = parts.map((part) => ({
    regex: importsOf[part],
    message: `This part of Rowan may not import from ${part}.`,
  }));
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const message = "The phone's engine, Hermes, does not have this.";

/** Tests run on Node, so they cannot show what Hermes lacks. The types stop anything after ES2023. */
const ON_THE_PHONE = {
  'no-restricted-globals': [
    'error',
    '__DEV__',
    ...['crypto', 'Buffer', 'FinalizationRegistry'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: [...PHONE, 'console/src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: [...PHONE, 'core/src/**/*.ts'], ignores: TESTS, rules: ON_THE_PHONE },
  {
    files: [...TESTS, '**/*.config.{js,cjs}', 'plugins/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(PHONE, ['dev', 'server', 'console']),
  forbid(['server/**/*.ts'], ['dev', 'console', 'phone']),
  forbid(['console/**/*.{ts,tsx}'], ['dev', 'server', 'phone']),
  forbid(['core/**/*.ts'], ['dev', 'server', 'console', 'phone']),
);
