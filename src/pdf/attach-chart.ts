import { toBase64 } from '@exodus/bytes/base64.js';

import { measurePicture } from '@/charts/measure-picture';
import type { ChartDoc, ChartFormat } from '@/core/aviation/briefing/briefing-schema';
import { describeChartTimes } from '@/core/aviation/briefing/charts';
import { headline } from '@/core/documents/blocks';
import type { ChartAttachment } from '@/core/documents/briefing/briefing-data';
import { markup, type Markup } from '@/core/documents/markup';
import { pageHtml } from '@/core/documents/page';
import { decodeText } from '@/core/readers/files/bytes';
import type { PdfMerger } from '@/pdf/pdf-merger';
import type { Services } from '@/services/types';

export type Printer = Pick<Services, 'chartFiles' | 'printToPdf'>;

// Android's web view takes a page of 20 MiB at most, and a picture is put into base64 twice on its way there.
const MAX_MEGABYTES: Record<ChartFormat, number> = { png: 10, jpeg: 10, gif: 10, txt: 1, pdf: Infinity };

// The picture goes into the page itself, because on iOS a printed page can't read the app's files.
async function printPicture(chart: ChartDoc, bytes: Uint8Array, printer: Printer): Promise<Uint8Array> {
  const { width, height } = await measurePicture(printer.chartFiles.uriOf(chart));
  const orientation = width > height ? 'landscape' : 'portrait';
  // Base64 has nothing to escape, and there are megabytes of it.
  const data: Markup = { html: toBase64(bytes) };
  const html = pageHtml(chart.title, [
    headline(chart.title, describeChartTimes(chart).join(' · ')),
    markup`<img class="${orientation}" src="data:image/${chart.format};base64,${data}" />`,
  ]);
  return printer.printToPdf(html, orientation);
}

// Each chart is handled by itself, so one that fails is named and the others still go in.
export async function attachChart(
  chart: ChartDoc,
  merger: PdfMerger,
  printer: Printer,
): Promise<ChartAttachment> {
  if (!printer.chartFiles.has(chart)) return { whyLeftOut: 'the file is not on this phone' };
  const megabytes = MAX_MEGABYTES[chart.format];
  if (chart.sizeBytes > megabytes * 1024 * 1024)
    return { whyLeftOut: `over ${megabytes} MB: read it in Chocks` };

  try {
    const bytes = await printer.chartFiles.read(chart);
    if (chart.format === 'txt') return { text: decodeText(bytes) };
    if (chart.format === 'pdf') return { pageCount: await merger.addPublished(bytes) };
    return { pageCount: await merger.addPrinted(await printPicture(chart, bytes, printer)) };
  } catch {
    return { whyLeftOut: 'the file is damaged or locked' };
  }
}
