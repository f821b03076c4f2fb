// The native halves of the UI libraries, each replaced by the mock that its makers ship.
import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `chocks://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

// Without Nitro, MMKV keeps its data in memory.
jest.mock('react-native-nitro-modules', () => ({}));

// Nothing is laid out under Jest, so a list is told that it has room for about thirty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The byte reader sees Node, and so trusts the global decoder, which Expo has replaced with a UTF-8-only one.
Object.assign(globalThis, { TextDecoder });

// Screens wait on real emulators, whose first answers are slow.
configure({ asyncUtilTimeout: 20_000 });

function silence(level: 'error' | 'warn', phrase: string) {
  const log = console[level];
  console[level] = (message, ...rest) => {
    if (!String(message).includes(phrase)) log(message, ...rest);
  };
}

// The ground answers when it likes, which can be while a test is outside act().
silence('error', 'not wrapped in act(');
// The toast library uses it.
silence('warn', 'SafeAreaView has been deprecated');
