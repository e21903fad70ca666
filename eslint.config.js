const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/services',
  'src/store',
  'src/device',
  'src/domain',
  'src/i18n',
  'src/utils',
];

const zones = LAYERS.map((layer, position) => ({
  target: layer,
  from: [...new Set([...LAYERS.slice(0, position), 'src/device', 'dev', 'test', 'bench'])].filter(
    (other) => other !== layer,
  ),
  message: 'Imports run down the layers, and the device is handed in. See docs/architecture.md.',
}));

const NOT_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { property: 'toBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((builtIn) => ({ ...builtIn, message: 'Hermes lacks it.' }));

const SPOKEN_PROPS = [
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'alt',
  'label',
  'message',
  'placeholder',
  'title',
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expo,
  { rules: { 'no-empty': 'error', 'prefer-const': 'error' } },
  {
    files: ['app/**', 'src/**', 'index.js', 'createApp.js', 'routes.js'],
    plugins: { i18next },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'fetch'],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'fieldOf', 'require'] },
          'jsx-attributes': { include: SPOKEN_PROPS },
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'test/**', 'bench/**', 'dev/*.config.js', 'dev/tools/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // This rule is for bundled code, and these run in Node.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
]);
