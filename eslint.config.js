import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { SERVER_LAYERS } from './server/layers.js';

const TESTS = ['**/*.test.js', 'app/test/**'];

const ban = (message, ...group) => ({ group, message });
const banImports = (...patterns) => ['error', { patterns: [...EVERYWHERE, ...patterns] }];

const EVERYWHERE = [
  {
    group: ['date-fns-tz', 'date-fns-tz/*'],
    allowImportNames: ['fromZonedTime'],
    message: "The rest of date-fns-tz is an hour off in the device's DST gap. Use core/time.",
  },
];
const NOT_THE_SERVER = ban('The app and core never import the server.', '**/server/**');
const NOT_THE_APP = ban('The server and core never import the app.', '**/app/**');
const NOT_SECURE_NANOID = {
  regex: '^nanoid$',
  message: 'Hermes has no crypto. Use nanoid/non-secure.',
};
const NO_ALERT = {
  regex: '^react-native$',
  importNames: ['Alert'],
  message: 'Alert does nothing on the web. Use ConfirmSheet.',
};
const ONLY_IN_SERVICES = ban(
  'Only src/services talks to the outside.',
  'axios',
  '@react-native-async-storage/*',
  'expo-notifications',
  'expo-background-task',
  'expo-task-manager',
  'expo-file-system',
  'expo-document-picker',
  'expo-intent-launcher',
  'expo-network',
  'expo-sharing',
  'expo-clipboard',
  'react-native-keychain',
  'pdfjs-dist',
);
const ONE_HOOK = {
  regex: '^react-i18next$',
  allowImportNames: ['I18nContext', 'I18nextProvider'],
  message: 'Strings come through useWords.',
};
const IN_APP = [NOT_THE_SERVER, NOT_SECURE_NANOID, NO_ALERT, ONE_HOOK];

// From the bottom up. A folder of app/src imports only from those before it.
const APP_LAYERS = [
  'theme',
  'utils',
  'i18n',
  'services',
  'store',
  'hooks',
  'components',
  'screens',
  'navigation',
].map((folder) => `app/src/${folder}`);
const APP_ZONES = APP_LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(index + 1),
}));

const STRAY_SPACE = {
  selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
  message: 'Text outside a Text is an error on phones, which the web hides. Put it in the string.',
};

const STYLE_RULES = [
  {
    selector: "JSXAttribute[name.name='style'] Property[value.type='Literal']",
    message: 'An inline style holds only computed values. Use a styled component.',
  },
  { selector: "Property[key.name='fontSize']", message: "Use the theme's type scale." },
];

const LOCAL_TIME = {
  selector:
    'CallExpression[callee.property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|toLocale(Date|Time)String)$/]',
  message: "This reads the device's time zone. Use core/time.",
};
const CLOCK = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'core has no clock: take `now` as an argument.',
};
const missingOnHermes = (entry) => ({ ...entry, message: 'Hermes lacks this.' });

export default [
  { ignores: ['app/dist/', 'app/android/', 'app/ios/', '**/.expo/', '.cache/', 'data/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': banImports(),
      'no-restricted-syntax': ['error', LOCAL_TIME],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/named': 'error',
    },
  },
  {
    files: [
      '*.js',
      'server/**',
      'scripts/**',
      'e2e/**',
      'bench/**',
      'app/*.{js,mjs}',
      'app/plugins/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/**', 'app/bench/**', 'app/**/*.web.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['server/**'], rules: { 'no-restricted-imports': banImports(NOT_THE_APP) } },
  {
    files: ['server/src/**'],
    ignores: TESTS,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: SERVER_LAYERS }] },
  },
  {
    files: ['core/**', 'app/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'Temporal', 'Iterator', 'WebAssembly'].map((name) =>
          missingOnHermes({ name }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map(missingOnHermes),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', LOCAL_TIME, CLOCK],
      'no-restricted-imports': banImports(
        NOT_THE_APP,
        NOT_THE_SERVER,
        NOT_SECURE_NANOID,
        ban('core is pure: no React and no I/O.', 'node:*', 'react*', 'expo*', 'axios'),
      ),
    },
  },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals['shared-node-browser'], require: 'readonly', process: 'readonly' },
    },
    settings: { react: { version: '19.2' } },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': banImports(...IN_APP, ONLY_IN_SERVICES),
      'import-x/no-restricted-paths': ['error', { zones: APP_ZONES }],
    },
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', LOCAL_TIME, STRAY_SPACE, ...STYLE_RULES] },
  },
  {
    files: ['app/src/services/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': banImports(...IN_APP) },
  },
  {
    files: ['app/src/{screens,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': banImports(
        ...IN_APP,
        ONLY_IN_SERVICES,
        ban('Screens reach services through the store or a hook.', '**/services/**'),
      ),
    },
  },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: ['app/**/*.test.js', 'app/test/**'], languageOptions: { globals: globals.jest } },
];
