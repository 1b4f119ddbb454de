const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'playwright.config.ts'];
const UI_LAYERS = ['Screens', 'Routes', 'Components', 'Hooks', 'Contexts', 'Widgets'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const BARREL_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  'chrono-node',
  '@expo-google-fonts/bricolage-grotesque',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the subpath; the barrel bundles the whole package.',
}));
const LOCAL_BARRELS = {
  regex: '^(\\.|@[A-Z]).*/index$|^\\.+$',
  message: 'Import the module, not a barrel.',
};
const DEV_IMPORTS = {
  regex: '^[./]+(dev|tests)/',
  message: 'Production code imports nothing from dev/ or tests/.',
};
const DEVICE_IMPORTS = {
  regex: 'Services/(.*/)?(create)?device',
  message: 'Only an entry point imports a device implementation.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|react-native|react-native-(?!uuid).*|expo.*|@react-n.*)$',
  message: 'This layer runs in plain Node.',
};

function banLayers(layers) {
  return {
    regex: `^(@|(\\.\\./)+)(${layers.join('|')})/`,
    caseSensitive: true,
    message: 'Imports go one way: Screens, Stores, Persistence, Services, Domain.',
  };
}

function restrictImports(files, patterns) {
  const options = { paths: BARREL_IMPORTS, patterns: [LOCAL_BARRELS, ...patterns] };
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', options] },
  };
}

const APP_PATTERNS = [DEV_IMPORTS, DEVICE_IMPORTS];
const LOGIC_PATTERNS = [...APP_PATTERNS, PLATFORM_IMPORTS, banLayers(UI_LAYERS)];
const UI_PATTERNS = [...APP_PATTERNS, { ...banLayers(['Persistence']), allowTypeImports: true }];

module.exports = defineConfig([
  globalIgnores(['**/build/', '**/.expo/', 'android/', 'ios/', 'screenshots/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' },
    },
  },
  {
    rules: {
      // The compiler checks imports; these rules would parse each dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry passes stand-ins in.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: HERMES_MESSAGE,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An async function without await turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      // React Navigation's global route types need both forms.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  restrictImports(['dev/**/*.{ts,tsx}'], []),
  restrictImports(['index.ts', 'modules/**/*.ts'], [DEV_IMPORTS]),
  restrictImports(['App.tsx', 'app/{Routes,Constants}/**'], UI_PATTERNS),
  restrictImports(
    ['app/{Screens,Components,Hooks,Contexts}/**'],
    [...UI_PATTERNS, banLayers(['Screens'])],
  ),
  restrictImports(
    ['app/Widgets/**'],
    [...APP_PATTERNS, banLayers(['Screens', 'Routes', 'Stores'])],
  ),
  restrictImports(['app/Stores/**'], LOGIC_PATTERNS),
  restrictImports(['app/{Persistence,Locales}/**'], [...LOGIC_PATTERNS, banLayers(['Stores'])]),
  restrictImports(
    ['app/Services/**'],
    [DEV_IMPORTS, banLayers(['Screens', 'Routes', 'Stores', 'Persistence'])],
  ),
  restrictImports(
    ['app/Domain/**'],
    [
      ...LOGIC_PATTERNS,
      banLayers(['Stores', 'Persistence', 'Services', 'Locales', 'Constants', 'Domain']),
    ],
  ),
]);
