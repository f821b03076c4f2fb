import { randomUUID } from 'node:crypto';

import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { createLog } from '@/services/log';
import type { ChartFiles, KeyValueStore } from '@/services/types';

function listeners() {
  const all = new Set<() => void>();
  return {
    add(listener: () => void) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    call: () => [...all].forEach((listener) => listener()),
  };
}

function memoryChartFiles(files: Map<string, Uint8Array>): ChartFiles {
  const pathOf = (chart: ChartDoc) => `${chart.flightId}/${chart.version}.${chart.format}`;
  return {
    has: (chart) => files.has(pathOf(chart)),
    save: async (chart, bytes) => void files.set(pathOf(chart), bytes),
    async read(chart) {
      const bytes = files.get(pathOf(chart));
      if (!bytes) throw new Error('No such file');
      return bytes;
    },
    uriOf: (chart) => `file:///charts/${pathOf(chart)}`,
    keepOnly(flightId, charts) {
      const kept = charts.map(pathOf);
      for (const path of files.keys())
        if (path.startsWith(`${flightId}/`) && !kept.includes(path)) files.delete(path);
    },
    clear: () => files.clear(),
  };
}

// A phone's storage, clock, network and files. It outlasts the app, so a test can start the app on it again.
export function memoryDevice(now = '2027-01-07T09:00:00.000Z') {
  const network = listeners();
  const foreground = listeners();

  const device = {
    now,
    isOnline: true,
    freeBytes: Infinity,
    storage: {} as Record<string, Map<string, string>>,
    files: new Map<string, Uint8Array>(),
    // Runs before each change to storage. Throw from it to fail the change.
    beforeWrite: (_store: string, _key: string | null, _value: string | null) => {},
    setOnline(isOnline: boolean) {
      device.isOnline = isOnline;
      network.call();
    },
    passMinutes(minutes: number) {
      device.now = new Date(Date.parse(device.now) + minutes * 60_000).toISOString();
    },
    returnToApp: foreground.call,
  };

  function openStore(name: string): KeyValueStore {
    const values = (device.storage[name] ??= new Map());
    return {
      get: (key) => values.get(key),
      keys: () => [...values.keys()],
      set(key, value) {
        device.beforeWrite(name, key, value);
        values.set(key, value);
      },
      remove(key) {
        device.beforeWrite(name, key, null);
        values.delete(key);
      },
      clear() {
        device.beforeWrite(name, null, null);
        values.clear();
      },
    };
  }

  const services = {
    now: () => device.now,
    newId: () => randomUUID() as string,
    openStore,
    lostStorage: { isLost: () => false, erase: () => {} },
    freeBytes: () => device.freeBytes,
    log: createLog(openStore, () => device.now),
    network: { isOnline: () => device.isOnline, onChange: network.add },
    onForeground: foreground.add,
    chartFiles: memoryChartFiles(device.files),
  };
  return Object.assign(device, { services });
}

export type MemoryDevice = ReturnType<typeof memoryDevice>;
