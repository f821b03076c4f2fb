import { randomUUID } from 'expo-crypto';

import { chartFiles } from '@/services/chart-files';
import { openEncryptedStore } from '@/services/encrypted-storage';
import { onForeground } from '@/services/foreground';
import { location } from '@/services/location';
import { watchNetwork } from '@/services/network';
import { PdfView } from '@/services/pdf-view';
import { pickPlanFile } from '@/services/plan-picker';
import { printToPdf, sharePdf } from '@/services/printing';
import { serverServices, type ConnectFirebase } from '@/services/server-services';
import type { Services } from '@/services/types';

export function phoneServices(connect: ConnectFirebase): Services {
  return {
    ...serverServices(connect, openEncryptedStore),
    now: () => new Date().toISOString(),
    newId: randomUUID,
    openStore: openEncryptedStore,
    network: watchNetwork(),
    onForeground,
    chartFiles,
    pickPlanFile,
    printToPdf,
    sharePdf,
    PdfView,
    location,
  };
}
