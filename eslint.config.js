const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// In both lists a folder imports only those before it, so no two import each other.
const CORE = [
  'aviation',
  'aviation/plan',
  'aviation/weather',
  'aviation/notices',
  'aviation/fuel',
  'aviation/route',
  'aviation/briefing',
  'readers/files',
  'readers/plan',
  'readers/messages',
  'readers/folder',
  'records/entries',
  'records/trip',
  'records/flight',
  'records/report',
  'review',
  'api',
  'documents',
  'documents/briefing',
];
const SUBJECTS = ['auth', 'charts', 'pdf', 'briefing', 'scratch-pad', 'trip', 'flights', 'settings'];

const KIT = ['components', 'theme', 'utils'];
const SERVICE_TYPES = 'services/types.ts';
const FOR_SCREENS = ['core', SERVICE_TYPES, 'store', 'sync', ...KIT];

// What each folder may import from src/
const IMPORT_TABLE = [
  { folders: ['src/core', 'functions', 'ops'], may: ['core'] },
  { folders: ['src/services'], may: ['core', 'services'] },
  { folders: ['src/store'], may: ['core', SERVICE_TYPES, 'store'] },
  { folders: ['src/sync'], may: ['core', SERVICE_TYPES, 'store', 'sync'] },
  { folders: KIT.map((name) => `src/${name}`), may: KIT },
  ...SUBJECTS.map((name, index) => ({
    folders: [`src/${name}`],
    may: [...FOR_SCREENS, ...SUBJECTS.slice(0, index + 1)],
  })),
  { folders: ['src/app'], may: [...FOR_SCREENS, ...SUBJECTS] },
];

const CORE_ZONES = CORE.map((folder, index) => ({
  target: `src/core/${folder}/*.ts`,
  from: 'src/core/**',
  except: CORE.slice(0, index + 1).map((allowed) => `**/src/core/${allowed}/*.ts`),
}));

// Only src/services touches these.
const OUTSIDE_WORLD = [
  'firebase',
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-document-picker',
  'expo-file-system',
  'expo-location',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-mmkv',
  'react-native-pdf',
];

const NO_CLOCK = 'Take the time as an argument.';

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'dist', 'functions/lib', 'screenshots']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...IMPORT_TABLE.map(({ folders, may }) => ({ target: folders, from: 'src', except: may })),
            ...CORE_ZONES,
            { target: ['index.ts', 'src', 'functions', 'ops'], from: ['dev', 'tests', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'bench/on-routes/**'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: OUTSIDE_WORLD.map((name) => `/${name}`) }] },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|firebase|zustand|node:)' }] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: NO_CLOCK }],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
