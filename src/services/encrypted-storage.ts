import { attempt, without } from 'es-toolkit';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { Refusal } from '@/core/aviation/refusal';
import { chartsFolder, removeFolder } from '@/services/folders';
import { STORE_NAMES, type KeyValueStore, type Services, type StoreName } from '@/services/types';

const KEY_NAME = 'storage-key';

// 24 bytes are 32 characters of Base64, the longest key that MMKV takes.
const KEY_BYTES = 24;

// A background task must be able to read it while the phone is locked.
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const fileOf = (name: StoreName): string => `chocks.${name}`;

function encryptionKey(): string {
  const stored = SecureStore.getItem(KEY_NAME, KEY_OPTIONS);
  if (stored) return stored;
  // Android also answers null for a key that it fails to decrypt, and a new key would ruin the data.
  if (existsMMKV(fileOf('device'))) {
    throw new Refusal(
      'The key to this phone’s saved flights can’t be read. Restart the phone and try again. If the app came from another phone’s backup, start afresh.',
    );
  }
  const key = btoa(String.fromCharCode(...getRandomBytes(KEY_BYTES)));
  SecureStore.setItem(KEY_NAME, key, KEY_OPTIONS);
  return key;
}

// MMKV's default folder is among the app's documents, which the system never clears.
export function openEncryptedStore(name: StoreName): KeyValueStore {
  const file = createMMKV({
    id: fileOf(name),
    encryptionKey: encryptionKey(),
    encryptionType: 'AES-256',
    // By default one bad checksum empties the whole file.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: (key) => file.getString(key),
    set: (key, value) => file.set(key, value),
    remove: (key) => void file.remove(key),
    keys: () => file.getAllKeys(),
    clear: () => file.clearAll(),
  };
}

export const lostStorage: Services['lostStorage'] = {
  // A keychain that throws is only locked.
  isLost: () => attempt(() => SecureStore.getItem(KEY_NAME, KEY_OPTIONS) === null)[1] === true,
  erase() {
    removeFolder(chartsFolder());
    // `device` goes last, so a kill half way makes no new key beside old files.
    for (const name of [...without(STORE_NAMES, 'device'), 'device' as const]) deleteMMKV(fileOf(name));
  },
};
