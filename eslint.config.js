const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** What each package may import: the one-way rule of docs/architecture.md. */
const mayImport = {
  core: [],
  client: ['core'],
  state: ['client', 'core'],
  ui: [],
  features: ['state', 'core', 'ui'],
  mobile: ['features', 'state', 'client', 'core', 'ui'],
  dev: ['mobile', 'features', 'state', 'client', 'core', 'ui'],
};
const packageZones = Object.entries(mayImport).flatMap(([name, allowed]) =>
  Object.keys(mayImport)
    .filter((other) => other !== name && !allowed.includes(other))
    .map((other) => ({ target: name, from: other })),
);

const composingFeatures = ['home', 'server-shell', 'health', 'settings'];
const features = readdirSync('features', { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'node_modules')
  .map((entry) => entry.name);
const featureZones = features.map((name) => ({
  target: `features/${name}`,
  from: 'features',
  except: [
    name,
    'node_modules',
    ...(composingFeatures.includes(name) ? features : ['common']).map(
      (other) => `${other}/index.ts`,
    ),
  ],
}));

const forbid = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        { name: 'lucide-react-native', message: 'Adds 2 MB. Import /icons/<name>.' },
        { name: 'zod', message: 'Runs 500 kB at launch, every locale included. Import zod/v3.' },
      ],
      patterns: group.length > 0 ? [{ group }] : [],
    },
  ],
});

/** Node and Chromium have these, so no test would show that a phone does not. */
const missingOnPhones = [
  'toSorted',
  'throwIfAborted',
  'Array.fromAsync',
  'Map.groupBy',
  'Object.groupBy',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
].map((name) => {
  const [property, object] = name.split('.').reverse();
  return { ...(object && { object }), property, message: 'React Native on Hermes lacks it.' };
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      ...forbid(),
      'import/no-restricted-paths': ['error', { zones: [...packageZones, ...featureZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'dev/tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{core,client,state,ui,features,mobile}/**'],
    rules: { 'no-restricted-properties': ['error', ...missingOnPhones] },
  },
  {
    files: ['core/**', 'client/**'],
    rules: forbid('react', 'react-*', 'expo', 'expo-*', 'node:*'),
  },
  {
    files: ['state/**'],
    rules: forbid('react-native', 'react-native-*', 'expo', 'expo-*', 'node:*'),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['bench/**', 'dev/scripts/**', '.ci/**'], rules: { 'no-console': 'off' } },
]);
