import { toBase64 } from '@exodus/bytes/base64.js';

import type { ChartDoc, ChartFormat } from '@/aviation/briefing/briefing-schema';
import { decodeText } from '@/aviation/files/bytes';
import { describePublishing } from '@/charts/chart-docs';
import { measurePicture } from '@/charts/measure-picture';
import type { Binder } from '@/pdf/binder';
import { headline } from '@/pdf/blocks';
import { markup, type Markup } from '@/pdf/markup';
import { pageHtml } from '@/pdf/page';
import type { Services } from '@/services/types';

export type Printer = Pick<Services, 'chartFiles' | 'printToPdf'>;

// A text document is often a line or two, so it runs on in the briefing and takes no page of its own.
type Attachment = { pageCount: number } | { text: string } | { whyLeftOut: string };
export type AttachedChart = ChartDoc & Attachment;

// Android's web view takes a page of 20 MiB at most, and a picture is put into base64 twice on its way there.
const MAX_MEGABYTES: Record<ChartFormat, number> = { png: 10, jpeg: 10, gif: 10, txt: 1, pdf: Infinity };

// The picture goes into the page itself, because on iOS a printed page can't read the app's files.
async function printPicture(chart: ChartDoc, bytes: Uint8Array, printer: Printer): Promise<Uint8Array> {
  const { width, height } = await measurePicture(printer.chartFiles.uriOf(chart));
  const orientation = width > height ? 'landscape' : 'portrait';
  // Base64 has nothing to escape, and there are megabytes of it.
  const data: Markup = { html: toBase64(bytes) };
  const html = pageHtml(chart.title, [
    headline(chart.title, describePublishing(chart)),
    markup`<img class="${orientation}" src="data:image/${chart.format};base64,${data}" />`,
  ]);
  return printer.printToPdf(html, orientation);
}

// Each chart is handled by itself, so one that fails is named and the others still go in.
export async function attachChart(chart: ChartDoc, binder: Binder, printer: Printer): Promise<Attachment> {
  if (!printer.chartFiles.has(chart)) return { whyLeftOut: 'the file is not on this phone' };
  const megabytes = MAX_MEGABYTES[chart.format];
  if (chart.sizeBytes > megabytes * 1024 * 1024)
    return { whyLeftOut: `over ${megabytes} MB: read it in Chocks` };

  try {
    const bytes = await printer.chartFiles.read(chart);
    if (chart.format === 'txt') return { text: decodeText(bytes) };
    if (chart.format === 'pdf') return { pageCount: await binder.addPublished(bytes) };
    return { pageCount: await binder.addPrinted(await printPicture(chart, bytes, printer)) };
  } catch {
    return { whyLeftOut: 'the file is damaged or locked' };
  }
}
