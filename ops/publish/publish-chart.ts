import type { OpsAnswers, PlanReceipt } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';
import type { ChartFile } from '@/core/readers/folder/file-content';

import type { OpsSession } from '../session';
import { noteFailure, tally, type PublishOutcome } from './outcome';

type NewChart = { kind: ChartKind; title: string; bytes: Uint8Array };
type FolderCharts = { file: string; charts: ChartFile[] };
type FolderRequest = OpsRequest<'setFolderCharts'>;

function base64Of(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

export function publishChart(
  ops: OpsSession,
  flightId: string,
  { kind, title, bytes }: NewChart,
): Promise<OpsAnswers['publishChart']> {
  return ops.call('publishChart', { flightId, kind, title, base64: base64Of(bytes) });
}

export async function publishFolderCharts(
  ops: OpsSession,
  { flightId, revisionId }: Pick<PlanReceipt, 'flightId' | 'revisionId'>,
  { file, charts }: FolderCharts,
  outcome: PublishOutcome,
  keptTitles: FolderRequest['keptTitles'] = 'all',
): Promise<void> {
  const saved: FolderRequest['charts'] = [];
  for (const { kind, bytes, validUtc, ...chart } of charts) {
    const title = chart.title ?? file;
    await noteFailure(outcome, `${file}, ${title}`, async () => {
      const savedFile = await ops.call('saveChartFile', { flightId, title, base64: base64Of(bytes) });
      saved.push({ ...savedFile, kind, title, ...(validUtc && { validUtc }) });
    });
  }
  if (saved.length === 0) return;

  const counts = await ops.call('setFolderCharts', { flightId, revisionId, charts: saved, keptTitles });
  if (!counts) {
    outcome.skipped.push(`${file}: its charts: ${flightId} already has those of a newer plan`);
    return;
  }
  tally(outcome, 'Chart', 'published', counts.changedCount);
  tally(outcome, 'Chart', 'unchanged', saved.length - counts.changedCount);
  tally(outcome, 'Chart', 'withdrawn', counts.removedCount);
}

// An earlier folder's winds and paper plan must not stay beside the new ones. Where the new one is
// damaged or can't be sent, the earlier is better than none.
export function replaceFolderCharts(
  ops: OpsSession,
  receipt: PlanReceipt,
  folder: FolderCharts,
  outcome: PublishOutcome,
): Promise<void> {
  const titles = folder.charts.flatMap(({ title, damagedTitles = [] }) => [
    title ?? folder.file,
    ...damagedTitles,
  ]);
  return publishFolderCharts(ops, receipt, folder, outcome, titles);
}
