import { HttpsError } from 'firebase-functions/https';

import type { OpsAnswers } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import { chartDocSchema, type ChartDoc, type ChartFormat } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';
import { binaryFormatOf, decodeText, isText } from '@/core/readers/files/bytes';
import { checkSize } from '@/core/readers/files/limits';

import type { Backend } from '../backend/backend';
import { digestOf } from '../backend/digest';
import { chartPath, chartReference, storedCharts } from '../briefing/chart-store';
import { flightsIn, refuseIfClosed, requireFlight } from '../flights/flight-store';

function chartFormatOf(bytes: Buffer): ChartFormat {
  if (bytes.length === 0) throw new Refusal('The file is empty.');
  const format = binaryFormatOf(bytes) ?? 'txt';
  if (format === 'zip' || (format === 'txt' && !isText(decodeText(bytes)))) {
    throw new Refusal('A chart or document must be a PNG, JPEG, GIF, PDF or plain text file.');
  }
  return format;
}

// The title is what names a chart, so a new file under the same title replaces the old one.
export async function publishChart(
  backend: Backend,
  { flightId, kind, title, base64, isFromFolder }: OpsRequest<'publishChart'>,
): Promise<OpsAnswers['publishChart']> {
  const bytes = Buffer.from(base64, 'base64');
  checkSize('file', bytes.length);
  const chart: ChartDoc = {
    id: digestOf(title),
    flightId,
    kind,
    title,
    format: chartFormatOf(bytes),
    sizeBytes: bytes.length,
    version: digestOf(bytes),
    publishedUtc: backend.now(),
  };
  const reference = chartReference(backend.db, flightId, chart.id);
  const existing = (await reference.get()).data();
  if (existing?.version === chart.version && existing.kind === kind) {
    return { chart: chartDocSchema.parse(existing), isChanged: false };
  }

  refuseIfClosed(requireFlight((await flightsIn(backend.db).doc(flightId).get()).data(), flightId));
  await backend.files.save(chartPath(chart), bytes);
  await reference.set({ ...chart, isFromFolder });
  return { chart, isChanged: true };
}

export async function keepFolderCharts(
  { db }: Backend,
  { flightId, titles }: OpsRequest<'keepFolderCharts'>,
): Promise<OpsAnswers['keepFolderCharts']> {
  const charts = await storedCharts(db, flightId);
  const outdated = charts.filter(({ isFromFolder, title }) => isFromFolder && !titles.includes(title));
  await Promise.all(outdated.map(({ id }) => chartReference(db, flightId, id).delete()));
  return { removedCount: outdated.length };
}

export async function removeChart(
  { db }: Backend,
  { flightId, title }: OpsRequest<'removeChart'>,
): Promise<null> {
  const reference = chartReference(db, flightId, digestOf(title));
  if (!(await reference.get()).exists)
    throw new HttpsError('not-found', `${flightId} has no chart "${title}".`);
  await reference.delete();
  return null;
}
