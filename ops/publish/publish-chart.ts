import type { OpsAnswers, PlanReceipt } from '@/core/api/ops-answers';
import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';
import type { ChartFile } from '@/core/readers/folder/file-content';

import type { OpsSession } from '../session';
import { noteFailure, tally, type PublishOutcome } from './outcome';

type NewChart = { kind: ChartKind; title: string; bytes: Uint8Array; isFromFolder?: boolean };

export function publishChart(
  ops: OpsSession,
  flightId: string,
  { kind, title, bytes, isFromFolder = false }: NewChart,
): Promise<OpsAnswers['publishChart']> {
  const base64 = Buffer.from(bytes).toString('base64');
  return ops.call('publishChart', { flightId, kind, title, base64, isFromFolder });
}

type FolderCharts = { file: string; charts: ChartFile[] };

export async function publishFolderCharts(
  ops: OpsSession,
  { flightId }: PlanReceipt,
  { file, charts }: FolderCharts,
  outcome: PublishOutcome,
): Promise<void> {
  for (const chart of charts) {
    const title = titleOf(chart, file);
    await noteFailure(outcome, `${file}, ${title}`, async () => {
      const { isChanged } = await publishChart(ops, flightId, { ...chart, title, isFromFolder: true });
      tally(outcome, 'Chart', isChanged ? 'published' : 'unchanged');
    });
  }
}

function titleOf(chart: ChartFile, file: string): string {
  return chart.title ?? file;
}

// An earlier folder's winds and paper plan must not stay beside the new plan.
export async function replaceFolderCharts(
  ops: OpsSession,
  receipt: PlanReceipt,
  folder: FolderCharts,
  outcome: PublishOutcome,
): Promise<void> {
  if (folder.charts.length === 0) return;
  await publishFolderCharts(ops, receipt, folder, outcome);
  const titles = folder.charts.map((chart) => titleOf(chart, folder.file));
  const { removedCount } = await ops.call('keepFolderCharts', { flightId: receipt.flightId, titles });
  tally(outcome, 'Chart', 'withdrawn', removedCount);
}
