import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import type { Instant } from '@/core/aviation/time';
import { chartFiles } from '@/services/chart-files';
import { lostStorage, openEncryptedStore } from '@/services/encrypted-storage';
import { onForeground } from '@/services/foreground';
import { guardedFetch } from '@/services/guarded-fetch';
import { location } from '@/services/location';
import { createLog } from '@/services/log';
import { watchNetwork } from '@/services/network';
import { PdfView } from '@/services/pdf-view';
import { openedFile, pickPlanFile } from '@/services/plan-picker';
import { printToPdf } from '@/services/printing';
import { serverServices, type ConnectFirebase } from '@/services/server-services';
import { shareFile } from '@/services/sharing';
import type { Services } from '@/services/types';

export function phoneServices(connect: ConnectFirebase, groundUrl: string): Services {
  globalThis.fetch = guardedFetch(fetch);
  const now = (): Instant => new Date().toISOString();
  return {
    ...serverServices(connect, openEncryptedStore),
    now,
    newId: randomUUID,
    openStore: openEncryptedStore,
    lostStorage,
    freeBytes: () => Paths.availableDiskSpace,
    log: createLog(openEncryptedStore, now),
    network: watchNetwork(groundUrl),
    onForeground,
    chartFiles,
    pickPlanFile,
    openedFile,
    printToPdf,
    shareFile,
    PdfView,
    location,
  };
}
