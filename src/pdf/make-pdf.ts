import { sumBy } from 'es-toolkit';

import { groupCharts } from '@/core/aviation/briefing/charts';
import type { AttachedChart, BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import {
  briefingChapters,
  briefingFrontHtml,
  contentsSection,
  type ContentsEntry,
} from '@/core/documents/briefing/briefing-html';
import { journeyLogHtml } from '@/core/documents/journey-log-html';
import { fileNameOf, titleOf, type Naming } from '@/core/documents/naming';
import type { FlightReport } from '@/core/records/report/report-types';
import { attachChart, type Printer } from '@/pdf/attach-chart';
import type { PdfMerger } from '@/pdf/pdf-merger';
import type { Services, SharedFile } from '@/services/types';

// The PDF library is large, so none of it runs until a pilot asks for a PDF.
async function loadPdfMerger(): Promise<PdfMerger> {
  const { createPdfMerger } = await import('@/pdf/pdf-merger');
  return createPdfMerger();
}

// `onProgress` hears of each chart as it goes in or is left out.
export async function makeBriefingPdf(
  data: BriefingPdfData,
  printer: Printer,
  onProgress: (attached: AttachedChart[]) => void,
): Promise<SharedFile> {
  const naming: Naming = { kind: 'Briefing', flightKey: data.revision.header, madeUtc: data.now };
  const merger = await loadPdfMerger();

  let attached: AttachedChart[] = [];
  for (const chart of groupCharts(data.charts).flatMap(({ charts }) => charts)) {
    attached = [...attached, { ...chart, ...(await attachChart(chart, merger, printer)) }];
    onProgress(attached);
  }

  const chapters: ContentsEntry[] = [];
  for (const { title, html } of briefingChapters(data, attached)) {
    const position = sumBy(chapters, ({ pageCount }) => pageCount);
    const pageCount = await merger.addPrinted(await printer.printToPdf(html, 'portrait'), position);
    chapters.push({ title, pageCount });
  }

  // The page numbers in the contents depend on the length of the front, which holds them.
  const contents = [...chapters, ...attached.filter((chart) => 'pageCount' in chart)];
  const printFront = (pageCount: number): Promise<Uint8Array> =>
    printer.printToPdf(briefingFrontHtml(data, contentsSection(contents, pageCount), naming), 'portrait');
  const draft = await printFront(1);
  const frontPageCount = await merger.countPages(draft);
  const front = frontPageCount === 1 ? draft : await printFront(frontPageCount);

  return {
    name: fileNameOf(naming),
    mimeType: 'application/pdf',
    bytes: await merger.finish(front, titleOf(naming)),
  };
}

export async function makeJourneyLogPdf(
  report: FlightReport,
  { now, printToPdf }: Pick<Services, 'now' | 'printToPdf'>,
): Promise<SharedFile> {
  const asFlown = { ...report, destIcao: report.journey.arrivalIcao ?? report.destIcao };
  const naming: Naming = { kind: 'Journey log', flightKey: asFlown, madeUtc: now() };
  const merger = await loadPdfMerger();
  const printed = await printToPdf(journeyLogHtml(report, naming), 'portrait');
  return {
    name: fileNameOf(naming),
    mimeType: 'application/pdf',
    bytes: await merger.finish(printed, titleOf(naming)),
  };
}
