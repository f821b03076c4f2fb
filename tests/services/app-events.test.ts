import NetInfo from '@react-native-community/netinfo';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { runInBackground } from '@/services/background-task';
import { onForeground } from '@/services/foreground';
import { watchNetwork } from '@/services/network';

jest.mock('react-native', () => ({ AppState: { currentState: 'active', addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));

const GROUND = 'https://ground.test';

const moveApp = (...states) => states.forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
const reportNetwork = (state) => NetInfo.addEventListener.mock.lastCall[0](state);
const runTask = () => defineTask.mock.lastCall[1]();

beforeEach(() => jest.resetAllMocks());

test.each([
  [['inactive', 'background', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
])('%j is %i returns to the app', (states, returns) => {
  const listener = jest.fn();
  onForeground(listener);
  moveApp(...states);
  expect(listener).toHaveBeenCalledTimes(returns);
});

test('Wi-Fi that does not reach the ground counts as offline', () => {
  const network = watchNetwork(GROUND);
  reportNetwork({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(network.isOnline()).toBe(false);
});

test('it is the ground that is tried, and no third party', () => {
  watchNetwork(GROUND);
  expect(NetInfo.configure.mock.calls).toMatchObject([
    [{ reachabilityUrl: GROUND, useNativeReachability: false }],
  ]);
});

test('a change from Wi-Fi to mobile data is a reconnect', () => {
  const listener = jest.fn();
  watchNetwork(GROUND).onChange(listener);
  for (const type of ['wifi', 'cellular']) reportNetwork({ type, isConnected: true });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a change of signal strength is not a reconnect', () => {
  const listener = jest.fn();
  watchNetwork(GROUND).onChange(listener);
  for (const strength of [20, 40, 60])
    reportNetwork({ type: 'wifi', isConnected: true, details: { strength } });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the background task learns the state of the network before it works', async () => {
  const network = watchNetwork(GROUND);
  NetInfo.refresh.mockImplementation(async () => reportNetwork({ type: 'wifi', isConnected: true }));
  let wasOnline;
  runInBackground(async () => (wasOnline = network.isOnline()));
  await runTask();
  expect(wasOnline).toBe(true);
});

test('the background task tells the system when it fails', async () => {
  runInBackground(() => Promise.reject(new Error('The storage is locked')));
  expect(await runTask()).toBe('failed');
});
