import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.{test,spec}.{ts,tsx}', 'tests/**'];

const devAndTests = {
  regex: String.raw`^(\.\.?/)+(dev|tests)(/|$)`,
  message: 'Nothing that ships imports dev/ or tests/.',
};
const theServer = {
  regex: String.raw`^@draybook/server|^(\.\./)+server/`,
  message: 'Share code with the server through domain/.',
};
const theApp = {
  regex: String.raw`^(\.\./)+src/|^react(-native)?$`,
  message: 'Share code with the app through domain/.',
};
const domainByPath = {
  regex: String.raw`^(\.\./)+domain/|^@draybook/domain/`,
  message: "Import from '@draybook/domain'.",
};
const nativeOnly = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-app-auth',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Native-only libraries belong in src/device. Reach them through the Device.',
};

/** Each folder of the app imports only from those after it, types included. */
const appFolders = [
  'navigation',
  'screens/home',
  'screens/settings',
  'screens/accounts',
  'screens/outbox',
  'screens/reports',
  'screens/approvals',
  'screens/dispatch',
  'screens/deliveries',
  'screens/customers',
  'screens/cash',
  'screens/sales',
  'screens/vans',
  'screens/purchasing',
  'screens/empties',
  'screens/transfers',
  'screens/counts',
  'screens/stock',
  'screens/catalogue',
  'screens/imports',
  'screens/shared',
  'hooks',
  'params',
  'context',
  'sync',
  'storage',
  'features',
  'services',
  'device',
  'components',
  'i18n',
  'theme',
  'utils',
  'assets',
];

const foldersIn = parent =>
  readdirSync(`${import.meta.dirname}/src/${parent}`, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => parent + entry.name);

for (const folder of [...foldersIn(''), ...foldersIn('screens/')]) {
  if (folder !== 'screens' && !appFolders.includes(folder))
    throw new Error(`Give src/${folder} its place in appFolders.`);
}

function foldersAbove(folder) {
  const above = appFolders.slice(0, appFolders.indexOf(folder));
  const names = ['App', ...above.map(each => each.replace('screens/', '(screens/)?'))];
  return {
    regex: String.raw`^(\.\./)+(${names.join('|')})(/|$)`,
    message: `src/${folder} imports only from the folders after it in appFolders.`,
  };
}

function forbidImports(files, patterns) {
  return {files, ignores: tests, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/dist', 'coverage', 'screens', 'test-results']),
  js.configs.recommended,
  {rules: {eqeqeq: 'error'}},
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      // Metro finds pictures through require().
      '@typescript-eslint/no-require-imports': ['error', {allow: [String.raw`\.(png|jpg)$`]}],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  forbidImports(['index.js', 'src/**'], [devAndTests, theServer, domainByPath, nativeOnly]),
  appFolders.map(folder =>
    forbidImports(
      [`src/${folder}/**`],
      [
        devAndTests,
        theServer,
        domainByPath,
        foldersAbove(folder),
        ...(folder === 'device' ? [] : [nativeOnly]),
      ],
    ),
  ),
  forbidImports(['server/**'], [devAndTests, theApp, domainByPath, nativeOnly]),
  forbidImports(['domain/**'], [devAndTests, theApp, theServer, nativeOnly]),
  forbidImports(['dev/**'], [nativeOnly]),
);
