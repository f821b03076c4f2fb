import { groupCharts } from '@/charts/chart-docs';
import { attachChart, type AttachedChart, type Printer } from '@/pdf/briefing/attach-chart';
import { briefingHtml } from '@/pdf/briefing/briefing-html';
import type { BriefingPaper } from '@/pdf/briefing/paper';
import { loadBinder } from '@/pdf/load-binder';
import { fileNameOf, titleOf, type Naming } from '@/pdf/naming';
import type { PdfFile } from '@/pdf/use-pdf-sharing';

// `onProgress` hears of each chart as it goes in or is left out.
export async function makeBriefingPdf(
  paper: BriefingPaper,
  printer: Printer,
  onProgress: (attached: AttachedChart[]) => void,
): Promise<PdfFile> {
  const naming: Naming = { kind: 'Briefing', flight: paper.revision.flight, madeUtc: paper.now };
  const binder = await loadBinder();

  let attached: AttachedChart[] = [];
  for (const chart of groupCharts(paper.charts).flatMap(({ charts }) => charts)) {
    attached = [...attached, { ...chart, ...(await attachChart(chart, binder, printer)) }];
    onProgress(attached);
  }

  const front = await printer.printToPdf(briefingHtml(paper, attached, naming), 'portrait');
  return { name: fileNameOf(naming), bytes: await binder.bind(front, titleOf(naming)) };
}
