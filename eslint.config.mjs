import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['domain', 'ui', 'backend', 'frontend', 'admin', 'dev', 'test'];
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'services'];
const HEAVY_BARRELS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/nunito'];

/** A workspace imports only the workspaces in `uses`, and a layer only the layers after it. */
function importDirection(workspace, { uses, layers = [], banned = [] }) {
  const others = WORKSPACES.filter((name) => !uses.includes(name)).join('|');
  const across = [
    { regex: `^@prumo/(${others})(/|$)`, message: `${workspace} may not import this workspace.` },
    { regex: `^(\\.\\./)+(${WORKSPACES.join('|')})/`, message: 'Name the workspace: @prumo/….' },
    ...banned.map((regex) => ({ regex, message: `${workspace} may not use this package.` })),
  ];
  const restrict = (folder, patterns) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: ['*/test/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: HEAVY_BARRELS.map((name) => ({ name, message: 'Import it by subpath.' })),
          patterns: [...across, ...patterns],
        },
      ],
    },
  });
  const upward = (index) => ({
    regex: `^(\\.\\./)+(${layers.slice(0, index + 1).join('|')})/`,
    message: `Imports run one way: ${layers.join(' → ')}.`,
  });
  return [
    restrict(workspace, []),
    ...layers.slice(1).map((layer, index) => restrict(`${workspace}/${layer}`, [upward(index)])),
  ];
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
].map((rule) => ({ ...rule, message: 'Hermes lacks it, and no test would notice.' }));

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}', '**/test/**'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{ui,frontend,admin,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{domain,ui,frontend}/**/*.{ts,tsx}'],
    ignores: ['*/test/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  importDirection('domain', { uses: [], banned: ['^(?!\\.|zod$|date-fns/)'] }),
  importDirection('ui', { uses: ['domain'], banned: ['redux', '^@react-navigation/', '^axios$'] }),
  importDirection('frontend', { uses: ['domain', 'ui'], layers: APP_LAYERS }),
  importDirection('admin', { uses: ['domain', 'ui'], layers: APP_LAYERS }),
  importDirection('backend', {
    uses: ['domain'],
    layers: ['commands', 'controllers', 'services', 'importers', 'data'],
  }),
);
