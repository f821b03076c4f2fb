import { toBase64 } from '@exodus/bytes/base64.js';

import type { ChartDoc } from '@/aviation/briefing/briefing-schema';
import { decodeText } from '@/aviation/files/bytes';
import { describePublishing } from '@/charts/chart-docs';
import { measurePicture } from '@/charts/measure-picture';
import type { Binder } from '@/pdf/binder';
import { markup, type Markup } from '@/pdf/markup';
import { pageHtml } from '@/pdf/page';
import type { Services } from '@/services/types';

export type Printer = Pick<Services, 'chartFiles' | 'printToPdf'>;

export type Attachment = { pageCount: number } | { whyLeftOut: string };

// Android's web view takes a page of 20 MiB at most, and a picture is put into base64 twice on its way there.
const MAX_PICTURE_MEGABYTES = 10;

function chartHtml(chart: ChartDoc, content: Markup): string {
  const heading = markup`<div class="spread"><b>${chart.title}</b><small>${describePublishing(chart)}</small></div>`;
  return pageHtml(chart.title, [heading, content]);
}

function printText(chart: ChartDoc, bytes: Uint8Array, printer: Printer): Promise<Uint8Array> {
  return printer.printToPdf(
    chartHtml(chart, markup`<pre class="sheet">${decodeText(bytes)}</pre>`),
    'portrait',
  );
}

// The picture goes into the page itself, because on iOS a printed page can't read the app's files.
async function printPicture(chart: ChartDoc, bytes: Uint8Array, printer: Printer): Promise<Uint8Array> {
  const { width, height } = await measurePicture(printer.chartFiles.uriOf(chart));
  const orientation = width > height ? 'landscape' : 'portrait';
  // Base64 has nothing to escape, and there are megabytes of it.
  const data: Markup = { html: toBase64(bytes) };
  const picture = markup`<img class="${orientation}" src="data:image/${chart.format};base64,${data}" />`;
  return printer.printToPdf(chartHtml(chart, picture), orientation);
}

// Each chart is printed by itself, so one that fails is named and the others still go in.
export async function attachChart(chart: ChartDoc, binder: Binder, printer: Printer): Promise<Attachment> {
  if (!printer.chartFiles.has(chart)) return { whyLeftOut: 'the file is not on this phone' };
  if (chart.format !== 'pdf' && chart.sizeBytes > MAX_PICTURE_MEGABYTES * 1024 * 1024) {
    return { whyLeftOut: `over ${MAX_PICTURE_MEGABYTES} MB, so read it in Chocks` };
  }
  try {
    const bytes = await printer.chartFiles.read(chart);
    if (chart.format === 'pdf') return { pageCount: await binder.addPublished(bytes) };
    const print = chart.format === 'txt' ? printText : printPicture;
    return { pageCount: await binder.addPrinted(await print(chart, bytes, printer)) };
  } catch {
    return { whyLeftOut: 'the file is damaged or locked' };
  }
}
