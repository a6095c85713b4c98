import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}', '**/__tests__/**'];

/** Each layer may import the layers after it, and none before it. */
const WORKSPACE_LAYERS = [
  ['test', 'bench'],
  ['dev'],
  ['apps'],
  ['packages/screening'],
  ['packages/shared'],
];
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['store'],
  ['services'],
  ['lib', 'locales'],
].map((layer) => layer.map((folder) => `apps/mobile/src/${folder}`));

const zonesOf = (layers) =>
  layers.slice(1).map((target, above) => ({
    target,
    from: layers.slice(0, above + 1).flat(),
    message: 'Imports point one way: see docs/architecture.md.',
  }));

const WORKSPACE_ZONES = [
  ...zonesOf(WORKSPACE_LAYERS),
  { target: 'apps/mobile', from: 'apps/functions' },
  { target: 'apps/functions', from: 'apps/mobile' },
];

const importDirections = (zones) => ({
  'import-x/no-restricted-paths': [
    'error',
    { basePath: import.meta.dirname, zones },
  ],
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '{apps,dev}/mobile/{android,ios}/',
    'dev/functions/lib/',
    'dev/mobile/public/',
    'playwright-report/',
    'test-results/',
  ]),

  {
    name: 'All code',
    extends: [js.configs.recommended, tseslint.configs.recommended, prettier],
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: 'apps/mobile/tsconfig.json',
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'no-restricted-globals': [
        'error',
        {
          name: '__DEV__',
          message: 'Hand the difference in from the entry point.',
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      ...importDirections(WORKSPACE_ZONES),
    },
  },

  {
    name: 'Source',
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },

  {
    name: 'React Native',
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The root bundles every icon. Import lucide-react-native/icons/NAME.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'It does nothing on the web. Use a dialog component.',
            },
          ],
        },
      ],
    },
  },

  {
    name: 'The app',
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      ...importDirections([...WORKSPACE_ZONES, ...zonesOf(APP_LAYERS)]),
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(accessibilityHint|hint|alt|body|description|message|placeholder)$|([lL]abel|[tT]itle)$/] > Literal[value=/[a-z]/i]',
          message: 'Interface strings belong in src/locales.',
        },
      ],
    },
  },

  {
    name: 'Settings that Metro, Babel, Tailwind and Jest load as CommonJS',
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
