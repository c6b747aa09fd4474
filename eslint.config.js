const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const tests = ['test/**', '**/*.test.{ts,tsx}'];

/** A folder of the app imports only from those after it. */
const layers = [
  'screens',
  'tabs',
  'parts',
  'data',
  'services',
  'navigation',
  'components',
  'theme',
  'locale',
];
const tabs = ['chat', 'itinerary', 'expenses', 'checklist'];
const inApp = (names) => names.map((name) => `app/${name}`);

const zones = [
  ...layers.map((layer, index) => ({
    target: `app/${layer}`,
    from: inApp(['App.tsx', ...layers.slice(0, index)]),
    message: `Imports run one way: ${layers.join(' > ')}.`,
  })),
  ...tabs.map((tab) => ({
    target: `app/tabs/${tab}`,
    from: 'app/tabs',
    except: [tab],
    message: 'Tabs navigate to each other. What they share belongs in parts/ or components/.',
  })),
  { target: 'app/sync', from: 'app', except: ['sync', 'node_modules'], message: 'sync/ stands alone.' },
  { target: inApp(layers.slice(layers.indexOf('navigation'))), from: 'app/sync' },
  {
    target: ['app', 'server', 'packages'],
    from: ['dev', 'test'],
    message: 'This code ships; that does not.',
  },
  { target: ['app', 'packages'], from: 'server' },
  { target: ['server', 'packages'], from: 'app' },
];

const devicePackages = {
  regex: '^(@?firebase|@bugsnag|@react-native-async-storage|expo-network|expo-location)(/|$)',
  message: 'Only services/ and the entries import this.',
};
const reactPackages = { regex: '^(react|expo|zustand)([-/]|$)', message: 'Keep this plain TypeScript.' };
const syncCode = {
  regex: '^(\\.\\./)+sync(/|$)',
  allowTypeImports: true,
  message: 'Import only types from sync/.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/: the index bundles them all.',
};
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const message = 'Hermes lacks this on phones.';
const missingFromIntl = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results', '{app,dev/app}/{android,ios}']),
  expo,
  {
    // TypeScript checks these, faster and with package exports understood.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,server,packages}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands in what differs.' },
      ],
    },
  },
  forbidImports(['app/**/*.{ts,tsx}'], devicePackages, iconBarrel),
  forbidImports(['app/index.ts'], iconBarrel),
  forbidImports(['app/services/**/*.{ts,tsx}'], syncCode),
  forbidImports(['{app/sync,packages}/**/*.ts'], devicePackages, reactPackages),
  {
    files: ['{app,packages,dev/app}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingFromIntl.map((property) => ({ object: 'Intl', property, message })),
        { property: 'formatRange', message },
        { property: 'formatRangeToParts', message },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message },
        {
          // Dates do have formatToParts, so only a file that formats numbers is suspect.
          selector:
            'Program:has(Identifier[name="NumberFormat"]) MemberExpression[property.name="formatToParts"]',
          message: 'Hermes lacks formatToParts for numbers on iOS.',
        },
      ],
    },
  },
);
