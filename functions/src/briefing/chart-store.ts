import { sortBy } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { chartDocSchema, type ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { revisionsFor } from '@/core/records/flight/revisions';

import { readFlight, requireFlight } from '../flights/flight-store';

// A newer flight folder replaces the last folder's charts, and leaves those added one by one.
export type StoredChart = ChartDoc & { isFromFolder: boolean };

function chartsIn(db: Firestore): CollectionReference<StoredChart> {
  return db.collection('charts') as CollectionReference<StoredChart>;
}

export function chartReference(
  db: Firestore,
  flightId: string,
  chartId: string,
): DocumentReference<StoredChart> {
  return chartsIn(db).doc(`${flightId}:${chartId}`);
}

export function chartPath({
  flightId,
  version,
  format,
}: Pick<ChartDoc, 'flightId' | 'version' | 'format'>): string {
  return `charts/${flightId}/${version}.${format}`;
}

export async function storedCharts(
  db: Firestore,
  flightId: string,
  transaction?: Transaction,
): Promise<StoredChart[]> {
  const query = chartsIn(db).where('flightId', '==', flightId);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((stored) => stored.data());
}

// Format 1 did not record a chart's plan. It is the one that the flight had at the time.
async function withRevisionIds(db: Firestore, flightId: string, charts: ChartDoc[]): Promise<ChartDoc[]> {
  if (charts.every(({ revisionId }) => revisionId)) return charts;
  const revisions = revisionsFor(requireFlight(await readFlight(db, flightId), flightId), null);
  return charts.map((chart) => {
    const atTheTime = revisions.findLast(({ issuedUtc }) => issuedUtc <= chart.publishedUtc) ?? revisions[0];
    return { revisionId: atTheTime?.revisionId, ...chart };
  });
}

export async function chartsOf(db: Firestore, flightId: string): Promise<ChartDoc[]> {
  const charts = (await storedCharts(db, flightId)).map((chart) => chartDocSchema.parse(chart));
  return sortBy(await withRevisionIds(db, flightId, charts), ['title', 'id']);
}
