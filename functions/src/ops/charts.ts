import { HttpsError } from 'firebase-functions/https';

import type { OpsAnswers } from '@/core/api/ops-answers';
import type { SavedFile } from '@/core/api/ops-feed-calls';
import type { OpsRequest } from '@/core/api/ops-requests';
import { chartDocSchema, type ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { chartFormatOf } from '@/core/readers/files/chart-format';
import { checkSize } from '@/core/readers/files/limits';
import { currentRevision } from '@/core/records/flight/revisions';

import type { Backend } from '../backend/backend';
import { digestOf } from '../backend/digest';
import { chartPath, chartReference, storedCharts, type StoredChart } from '../briefing/chart-store';
import { flightsIn, readFlight, refuseIfClosed, requireFlight } from '../flights/flight-store';

// The title is what names a chart, so a new file under the same title replaces the old one.
function chartIdOf(title: string): string {
  return digestOf(title);
}

// No pilot sees the file until a chart names it.
export async function saveChartFile(
  { db, files }: Backend,
  { flightId, title, base64 }: OpsRequest<'saveChartFile'>,
): Promise<SavedFile> {
  const bytes = Buffer.from(base64, 'base64');
  checkSize('file', bytes.length);
  const file = { format: chartFormatOf(bytes), sizeBytes: bytes.length, version: digestOf(bytes) };
  const existing = (await chartReference(db, flightId, chartIdOf(title)).get()).data();
  if (existing?.version === file.version) return file;
  refuseIfClosed(requireFlight(await readFlight(db, flightId), flightId));
  await files.save(chartPath({ flightId, ...file }), bytes);
  return file;
}

function isSameChart(existing: ChartDoc, chart: ChartDoc): boolean {
  return (['id', 'version', 'kind', 'revisionId', 'validUtc'] as const).every(
    (key) => existing[key] === chart[key],
  );
}

export async function publishChart(
  backend: Backend,
  request: OpsRequest<'publishChart'>,
): Promise<OpsAnswers['publishChart']> {
  const { flightId, kind, title } = request;
  const file = await saveChartFile(backend, request);
  const flight = requireFlight(await readFlight(backend.db, flightId), flightId);
  const { revisionId } = currentRevision(flight, null);
  const chart: ChartDoc = {
    id: chartIdOf(title),
    flightId,
    revisionId,
    kind,
    title,
    ...file,
    publishedUtc: backend.now(),
  };
  const reference = chartReference(backend.db, flightId, chart.id);
  const existing = (await reference.get()).data();
  if (existing && isSameChart(existing, chart))
    return { chart: chartDocSchema.parse(existing), isChanged: false };
  refuseIfClosed(flight);
  await reference.set({ ...chart, isFromFolder: false });
  return { chart, isChanged: true };
}

// One transaction, so that two folders at once leave all of one's charts and never a mix.
export function setFolderCharts(
  { db, now }: Backend,
  { flightId, revisionId, charts, keptTitles }: OpsRequest<'setFolderCharts'>,
): Promise<OpsAnswers['setFolderCharts']> {
  const incoming = charts.map((chart): StoredChart => ({
    ...chart,
    id: chartIdOf(chart.title),
    flightId,
    revisionId,
    publishedUtc: now(),
    isFromFolder: true,
  }));
  const stays = ({ title, isFromFolder }: StoredChart): boolean =>
    !isFromFolder ||
    keptTitles === 'all' ||
    keptTitles.includes(title) ||
    charts.some((chart) => chart.title === title);

  return db.runTransaction(async (transaction) => {
    const flight = requireFlight((await transaction.get(flightsIn(db).doc(flightId))).data(), flightId);
    const existing = await storedCharts(db, flightId, transaction);
    const positionOf = (id: string | undefined): number =>
      flight.revisions.findIndex((revision) => revision.revisionId === id);
    if (existing.some((chart) => chart.isFromFolder && positionOf(chart.revisionId) > positionOf(revisionId)))
      return null;

    const changed = incoming.filter((chart) => !existing.some((other) => isSameChart(other, chart)));
    const removed = existing.filter((chart) => !stays(chart));
    if (changed.length + removed.length > 0) refuseIfClosed(flight);
    for (const chart of changed) transaction.set(chartReference(db, flightId, chart.id), chart);
    for (const { id } of removed) transaction.delete(chartReference(db, flightId, id));
    return { changedCount: changed.length, removedCount: removed.length };
  });
}

export async function removeChart(
  { db }: Backend,
  { flightId, title }: OpsRequest<'removeChart'>,
): Promise<null> {
  const reference = chartReference(db, flightId, chartIdOf(title));
  if (!(await reference.get()).exists)
    throw new HttpsError('not-found', `${flightId} has no chart "${title}".`);
  await reference.delete();
  return null;
}
