const {readdirSync} = require('node:fs');
const path = require('node:path');

const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

/** A layer imports only the layers after it. Names in one entry are peers. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['api'],
  ['services'],
  ['store'],
  ['platform'],
  ['theme', 'i18n', 'utils'],
];

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

// Chromium and Node have these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const GLOBALS_MISSING_IN_HERMES = [
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'TextDecoder',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {property: 'toSorted'},
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map(upperLayer => ({
      target: layer.map(name => `./src/${name}`),
      from: `./src/${upperLayer}`,
      except: ['./schema.generated.ts'],
      message: `${upperLayer}/ is above this layer.`,
    })),
);

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(
  name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
    message:
      'Features do not import each other. Move shared code to a lower layer.',
  }),
);

const developmentZone = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./dev', './e2e', './scripts', './test'],
  message: 'Code that ships does not import development code.',
};

module.exports = [
  {
    ignores: [
      '.cache',
      'android',
      'ios',
      'server',
      'test-results',
      'vendor',
      'src/api/schema.generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: {import: importPlugin},
    settings: {
      'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['src/**', 'App.tsx', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, developmentZone],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app has no web code. Add a stand-in to dev/ instead.',
        },
        {
          selector:
            "CallExpression[callee.property.name='formatToParts'][callee.object.callee.property.name='NumberFormat']",
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/platform/native/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Linking', 'Share'],
              message: 'Use usePlatform(), or useConfirm() in place of Alert.',
            },
          ],
          patterns: [
            {
              group: [...NATIVE_LIBRARIES, '**/platform/native/**'],
              message:
                'Native libraries belong to src/platform/native. Use usePlatform().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/bundler/*.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
  {
    files: ['test/*.js'],
    languageOptions: {globals: {jest: 'readonly'}},
  },
];
