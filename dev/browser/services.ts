import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { Instant } from '@/core/aviation/time';
import type { FirebaseClients } from '@/services/firebase';
import { onForeground } from '@/services/foreground';
import { location } from '@/services/location';
import { createLog } from '@/services/log';
import { serverServices } from '@/services/server-services';
import type { Network, Services } from '@/services/types';

import { emulatorSettings, onEmulators } from '../emulators/app-settings';
import { browserChartFiles } from './chart-files';
import { forgetEarlierRuns } from './kept-map';
import { PdfView } from './pdf-view';
import { pickPlanFile } from './plan-picker';
import { printToPdf, shareFile } from './printing';
import { browserStorage } from './storage';

// Metro would fetch this at the first PDF, which fails offline. A phone has it in its one bundle.
import '@/pdf/pdf-merger';
// The browser's Firestore logs a cut call as an error, which would cover the preview. The app handles it.
setLogLevel('silent');

// Follows the browser, so Offline in its developer tools is the preview's airplane mode.
const network: Network = {
  isOnline: () => navigator.onLine,
  onChange: (listener) => {
    const listening = new AbortController();
    window.addEventListener('online', listener, { signal: listening.signal });
    window.addEventListener('offline', listener, { signal: listening.signal });
    return () => listening.abort();
  },
};

function connect(): FirebaseClients {
  const metro = new URL(window.location.origin);
  const { functionsUrl, ...options } = emulatorSettings(metro);
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  return onEmulators(
    { auth, firestore: getFirestore(app), functions: getFunctions(app), functionsUrl },
    metro,
  );
}

export async function devServices(): Promise<Services> {
  await forgetEarlierRuns();
  const openStore = await browserStorage();
  const now = (): Instant => new Date().toISOString();
  return {
    ...serverServices(connect, openStore),
    now,
    newId: randomUUID,
    openStore,
    lostStorage: { isLost: () => false, erase: noop },
    freeBytes: () => Infinity,
    log: createLog(openStore, now),
    network,
    onForeground,
    chartFiles: await browserChartFiles(),
    pickPlanFile,
    openedFile() {
      throw new Error('No other app opens a file in the preview');
    },
    printToPdf,
    shareFile,
    PdfView,
    location,
  };
}
