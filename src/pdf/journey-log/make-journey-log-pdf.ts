import type { FlightReport } from '@/aviation/report/flight-report';
import { journeyLogHtml } from '@/pdf/journey-log/journey-log-html';
import { loadBinder } from '@/pdf/load-binder';
import { fileNameOf, titleOf, type Naming } from '@/pdf/naming';
import type { PdfFile } from '@/pdf/use-pdf-sharing';
import type { Services } from '@/services/types';

export async function makeJourneyLogPdf(
  report: FlightReport,
  { now, printToPdf }: Pick<Services, 'now' | 'printToPdf'>,
): Promise<PdfFile> {
  const naming: Naming = { kind: 'Journey log', flight: report, madeUtc: now() };
  const binder = await loadBinder();
  const printed = await printToPdf(journeyLogHtml(report, naming), 'portrait');
  return { name: fileNameOf(naming), bytes: await binder.bind(printed, titleOf(naming)) };
}
