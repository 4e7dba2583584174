import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';
import { noRawTextRule } from './scripts/no-raw-text-rule.js';

const SOURCE_FILES = ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.ts'];
const HERMES_FILES = ['packages/*/src/**', 'apps/mobile/src/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  { ignores: ['**/build', '**/dist', '**/.cache', '**/*.generated.*', 'apps/mobile/{android,ios}', 'test-results'] },
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: HERMES_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'DecompressionStream', 'SharedArrayBuffer', 'Temporal', 'WebAssembly'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME: the package index adds 4.4 MB to the bundle.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    plugins: { native: { rules: { 'no-raw-text': noRawTextRule } } },
    rules: { 'native/no-raw-text': 'error' },
  },
  {
    files: ['apps/mobile/src/{app,features,components,hooks,services}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name=/^set(Timeout|Interval)$/], CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Use platform.clock: Android stops JavaScript timers in the background.',
        },
      ],
    },
  },
);
