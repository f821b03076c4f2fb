import { sortBy } from 'es-toolkit';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { chartDocSchema, type ChartDoc } from '@/core/aviation/briefing/briefing-schema';

// A newer flight folder replaces the last folder's charts, and leaves those added one by one.
type StoredChart = ChartDoc & { isFromFolder: boolean };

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

export function chartPath({ flightId, version, format }: ChartDoc): string {
  return `charts/${flightId}/${version}.${format}`;
}

export async function storedCharts(db: Firestore, flightId: string): Promise<StoredChart[]> {
  const { docs } = await chartsIn(db).where('flightId', '==', flightId).get();
  return docs.map((stored) => stored.data());
}

export async function chartsOf(db: Firestore, flightId: string): Promise<ChartDoc[]> {
  const charts = (await storedCharts(db, flightId)).map((chart) => chartDocSchema.parse(chart));
  return sortBy(charts, ['title', 'id']);
}
