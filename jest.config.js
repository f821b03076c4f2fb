// Far from UTC and off the whole hour, so a slip into local time fails a test.
process.env.TZ = 'Pacific/Chatham';

// Expo's own fetch needs its native module, and under Jest answers every request with nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Packages that ship JSX or ES modules, by the start of their names
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  '@exodus/bytes',
  'encoding-sniffer',
  'd3-',
  'internmap',
  'metar-taf-parser',
];

function asMetroDoes(caller) {
  return [
    'babel-jest',
    {
      configFile: false,
      presets: ['babel-preset-expo'],
      plugins: [require.resolve('./tests/support/metro-syntax.js')],
      caller: { name: 'metro', bundler: 'metro', platform: 'ios', ...caller },
    },
  ];
}

const inNode = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  setupFilesAfterEnv: [],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!(@exodus/bytes|encoding-sniffer|d3-geo|d3-array|internmap)/)'],
};

const inReactNative = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/no-styles.js',
    // The source, as Metro takes it. In the compiled copy the worklets can't be told apart.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/tests/support/native-modules.ts'],
  transform: {
    '/(node_modules|tests)/.*\\.m?[jt]sx?$': asMetroDoes({ supportsReactCompiler: false }),
    // With the React Compiler, so that tests run the code that ships
    '\\.[jt]sx?$': asMetroDoes({ supportsReactCompiler: true }),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/firebase-(admin|functions)/',
  ],
};

const EMULATOR_FOLDERS = '(app|contract|dev|functions|ops|rules)/';

function withoutEmulators(displayName, project) {
  return { ...project, displayName, testPathIgnorePatterns: [`<rootDir>/tests/${EMULATOR_FOLDERS}`] };
}

function withEmulators(displayName, project) {
  return {
    ...project,
    displayName,
    testPathIgnorePatterns: [`<rootDir>/tests/(?!${EMULATOR_FOLDERS})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/emulator-setup.ts', ...project.setupFilesAfterEnv],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    withoutEmulators('pure', inNode),
    withoutEmulators('pure-app', inReactNative),
    withEmulators('ground', inNode),
    withEmulators('app', inReactNative),
  ],
};
