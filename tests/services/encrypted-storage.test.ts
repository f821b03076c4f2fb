import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { lostStorage, openEncryptedStore } from '@/services/encrypted-storage';
import { STORE_NAMES } from '@/services/types';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));
jest.mock('@/services/folders', () => ({ chartsFolder: jest.fn(), removeFolder: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
}));

beforeEach(() => jest.resetAllMocks());

test('the first launch makes a key as long as MMKV takes, readable on a locked phone', () => {
  openEncryptedStore('device');
  expect(SecureStore.setItem).toHaveBeenCalledWith('storage-key', expect.stringMatching(/^[\w+/]{32}$/), {
    keychainAccessible: 'after first unlock, this device only',
  });
});

test('a later launch opens the file with the stored key', () => {
  SecureStore.getItem.mockReturnValue('the stored key');
  openEncryptedStore('outbox');
  expect(createMMKV.mock.calls).toMatchObject([[{ id: 'chocks.outbox', encryptionKey: 'the stored key' }]]);
});

test.each([
  ['answers nothing', () => null],
  ['throws', () => JSON.parse('locked')],
])('when the keychain %s for data that exists, no key is made and no file opened', (_, getItem) => {
  SecureStore.getItem.mockImplementation(getItem);
  existsMMKV.mockReturnValue(true);
  expect(() => openEncryptedStore('device')).toThrow();
  expect([SecureStore.setItem.mock.calls, createMMKV.mock.calls]).toEqual([[], []]);
});

test('a keychain that is only locked does not offer to start afresh', () => {
  SecureStore.getItem.mockImplementation(() => JSON.parse('locked'));
  expect(lostStorage.isLost()).toBe(false);
});

test('starting afresh deletes last the file that holds back a new key', () => {
  lostStorage.erase();
  expect(deleteMMKV).toHaveBeenNthCalledWith(STORE_NAMES.length, 'chocks.device');
});
