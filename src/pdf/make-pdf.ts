import { groupCharts } from '@/core/aviation/briefing/charts';
import type { AttachedChart, BriefingPaper } from '@/core/documents/briefing/briefing-data';
import { briefingHtml } from '@/core/documents/briefing/briefing-html';
import { journeyLogHtml } from '@/core/documents/journey-log/journey-log-html';
import { fileNameOf, titleOf, type Naming } from '@/core/documents/naming';
import type { FlightReport } from '@/core/records/report/flight-report';
import { attachChart, type Printer } from '@/pdf/attach-chart';
import type { Binder } from '@/pdf/pdf-merger';
import type { PdfFile } from '@/pdf/use-pdf-sharing';
import type { Services } from '@/services/types';

// The PDF library is large, so none of it runs until a pilot asks for a PDF.
export async function loadBinder(): Promise<Binder> {
  const { startBinder } = await import('@/pdf/pdf-merger');
  return startBinder();
}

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

export async function makeJourneyLogPdf(
  report: FlightReport,
  { now, printToPdf }: Pick<Services, 'now' | 'printToPdf'>,
): Promise<PdfFile> {
  const naming: Naming = { kind: 'Journey log', flight: report, madeUtc: now() };
  const binder = await loadBinder();
  const printed = await printToPdf(journeyLogHtml(report, naming), 'portrait');
  return { name: fileNameOf(naming), bytes: await binder.bind(printed, titleOf(naming)) };
}
