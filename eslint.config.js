import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const importsOf = (folders, message) => ({ regex: `^(@inro/|(\\.\\./)+)(${folders.join('|')})/`, message });
const oneWay = (...folders) =>
  importsOf([...folders, 'dev', 'preview', 'test'], 'Imports run from dev and test, to server and mobile, to rules.');
const restrictImports = (options) => ({ 'no-restricted-imports': ['error', options] });

const foldersIn = (parent) =>
  readdirSync(new URL(parent, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

const keptApart = (folders, zone) =>
  folders.map((from) => ({ from, target: folders.filter((other) => other !== from), ...zone }));

const serverDomains = foldersIn('server/src').filter((folder) => folder !== 'server/src/platform');

const zones = [
  ...keptApart(serverDomains, { except: ['./index.js'], message: 'Use another domain through its index.js.' }),
  ...keptApart(foldersIn('mobile/src/screens'), { message: 'Move what two domains share out of screens/.' }),
  { from: serverDomains, target: 'server/src/platform', message: 'The platform knows no domain.' },
];

// These would escape the clipboard policy, write to disk, or pass data out of the app.
const outsideTheContainer = [
  {
    name: 'react-native',
    importNames: ['Text', 'TextInput', 'Button', 'Image', 'ImageBackground', 'Alert', 'Share', 'Clipboard'],
    message: 'Use Text, Input, Picture or Sheet from src/components.',
  },
  {
    name: 'react-native-paper',
    allowImportNames: [
      'PaperProvider',
      'MD3DarkTheme',
      'MD3LightTheme',
      'ActivityIndicator',
      'ProgressBar',
      'Switch',
      'Portal',
    ],
    message: "Paper's other parts draw their own text and images.",
  },
  { name: 'react-native-gesture-handler', importNames: ['Text', 'TextInput'], message: 'Use Text or Input.' },
  { name: 'expo-image', message: 'Use Picture.' },
];

const deviceLibraries = {
  group: [
    'expo-clipboard',
    'expo-document-picker',
    'expo-local-authentication',
    'expo-screen-capture',
    'expo-secure-store',
    'expo-web-browser',
    'react-native-webview',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Ask the device object instead.',
};

const readOnly = (...names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

export default [
  { ignores: ['build', '**/.expo', 'mobile/android', 'mobile/ios'] },
  // Expo's rules, without its TypeScript resolver, or the browser's globals, which would pass a misspelt `name` or `event`.
  ...expo.map(({ settings, languageOptions, ...config }) => config),
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } }, globals: globals['shared-node-browser'] },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The resolver does not read packages' "exports", so it is held to our own files.
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@inro/)'] }],
      'import/namespace': 'off',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
    settings: {
      react: { version: '19.2' },
      'import/cache': { lifetime: Infinity },
      'import/extensions': ['.js'],
      'import/resolver': { node: { extensions: ['.js'] } },
      'import/ignore': ['node_modules/(?!@inro/)', '\\.(json|css)$'],
    },
  },
  { files: ['server/**', 'dev/**', 'test/**', '**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**'],
    languageOptions: {
      globals: readOnly('require', 'process', 'FileReader', 'requestAnimationFrame', 'cancelAnimationFrame'),
    },
  },
  {
    files: ['dev/{app,preview,tour}/**', 'test/{e2e,helpers,interop}/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/mobile/**'], languageOptions: { globals: globals.jest } },
  { files: ['rules/**'], rules: restrictImports({ patterns: [oneWay('server', 'mobile'), { group: ['node:*'] }] }) },
  { files: ['server/**'], rules: restrictImports({ patterns: [oneWay('mobile')] }) },
  {
    files: ['mobile/**'],
    rules: restrictImports({ paths: outsideTheContainer, patterns: [oneWay('server'), deviceLibraries] }),
  },
  {
    files: ['mobile/src/device/**'],
    rules: restrictImports({ paths: outsideTheContainer, patterns: [oneWay('server')] }),
  },
  {
    files: ['mobile/src/components/{Text,Input,Picture}.js'],
    rules: restrictImports({ patterns: [oneWay('server')] }),
  },
];
