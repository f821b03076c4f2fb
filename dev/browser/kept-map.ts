const STORE = 'values';
const THIS_RUN = `chocks-${process.env.EXPO_PUBLIC_RUN_ID}`;

type KeptMap<Value> = {
  get: (key: string) => Value | undefined;
  set: (key: string, value: Value) => void;
  remove: (key: string) => void;
  keysUnder: (prefix: string) => string[];
};

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

// Each `npm run dev` has a new demo day, so the preview starts as a new phone.
export async function forgetEarlierRuns(): Promise<void> {
  for (const { name = '' } of await indexedDB.databases()) {
    if (name.startsWith('chocks-') && !name.startsWith(THIS_RUN)) indexedDB.deleteDatabase(name);
  }
}

// Answers at once from memory, as a phone's storage does, and survives a reload in IndexedDB.
// One real flight folder would overflow localStorage.
export async function openKeptMap<Value>(name: string): Promise<KeptMap<Value>> {
  const opening = indexedDB.open(`${THIS_RUN}-${name}`);
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  const database = await resultOf(opening);
  const values = new Map<string, Value>(
    await resultOf(database.transaction(STORE).objectStore(STORE).getAll()),
  );

  function write(change: (store: IDBObjectStore) => void): void {
    const transaction = database.transaction(STORE, 'readwrite');
    change(transaction.objectStore(STORE));
    transaction.commit();
  }

  return {
    get: (key) => values.get(key),
    set: (key, value) => {
      values.set(key, value);
      write((store) => store.put([key, value], key));
    },
    remove: (key) => {
      values.delete(key);
      write((store) => store.delete(key));
    },
    keysUnder: (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
  };
}
