import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import type { Backend, Clock, FileStore } from './backend/backend';
import { chartFile } from './calls/chart-file';
import { fetchCrewUpdates } from './calls/fetch-crew-updates';
import { fetchPartPage } from './calls/fetch-part-page';
import { fetchPlan } from './calls/fetch-plan';
import { fetchTripData } from './calls/fetch-trip-data';
import { importPlan } from './calls/import-plan';
import { ingestTripUpload } from './calls/ingest-trip-upload';
import { listFlights } from './calls/list-flights';
import { parseArinc633 } from './calls/parse-arinc-633';
import { recordDiagnostics } from './calls/record-diagnostics';
import { runOpsAction } from './calls/run-ops-action';

export function createFunctions(files: FileStore, now: Clock): Record<string, HttpsFunction> {
  // The defaults, 80 calls at once in 256 MiB, leave no room for 20 MB charts and 5 MB plans.
  setGlobalOptions({ memory: '1GiB', concurrency: 20 });
  const app = initializeApp();
  const backend: Backend = { db: getFirestore(app), auth: getAuth(app), files, now };
  return {
    chartFile: chartFile(backend),
    fetchCrewUpdates: fetchCrewUpdates(backend),
    fetchPartPage: fetchPartPage(backend),
    fetchPlan: fetchPlan(backend),
    fetchTripData: fetchTripData(backend),
    importPlan: importPlan(backend),
    ingestTripUpload: ingestTripUpload(backend),
    listFlights: listFlights(backend),
    parseArinc633: parseArinc633(backend),
    recordDiagnostics: recordDiagnostics(backend),
    runOpsAction: runOpsAction(backend),
  };
}
