import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import type { SharedFile } from '@/services/types';

const MARGIN_POINTS = 40;
const PIXELS_PER_POINT = 96 / 72;
const SHARPNESS = 2;

type Size = { width: number; height: number };

// Flows the HTML into page-sized columns, side by side, and gives a picture of the whole strip.
async function drawStrip(html: string, { width, height }: Size): Promise<HTMLImageElement> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${width}px; height: ${height}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const { body, documentElement } = frame.contentDocument as Document;
  body.style.cssText = `margin: 0; width: ${width}px; height: ${height}px; columns: ${width}px; column-gap: 0; column-fill: auto`;
  const stripWidth = Math.ceil(body.scrollWidth / width) * width;
  const markup = new XMLSerializer().serializeToString(documentElement);
  frame.remove();

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${stripWidth}" height="${height}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
  const strip = new Image();
  strip.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await strip.decode();
  return strip;
}

function cutPage(strip: HTMLImageElement, left: number, { width, height }: Size): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * SHARPNESS;
  canvas.height = height * SHARPNESS;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(strip, left, 0, width, height, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

// A page can't print to a file without a dialog, so each sheet is a picture. It works offline, as a phone's does.
export async function printToPdf(html: string, orientation: 'portrait' | 'landscape'): Promise<Uint8Array> {
  const [short, long] = PageSizes.A4;
  const paper: [number, number] = orientation === 'portrait' ? [short, long] : [long, short];
  const printed = { width: paper[0] - 2 * MARGIN_POINTS, height: paper[1] - 2 * MARGIN_POINTS };
  const pixels = {
    width: Math.floor(printed.width * PIXELS_PER_POINT),
    height: Math.floor(printed.height * PIXELS_PER_POINT),
  };

  const strip = await drawStrip(html, pixels);
  const pdf = await PDFDocument.create();
  for (let left = 0; left < strip.width; left += pixels.width) {
    const picture = await pdf.embedJpg(cutPage(strip, left, pixels));
    pdf.addPage(paper).drawImage(picture, { x: MARGIN_POINTS, y: MARGIN_POINTS, ...printed });
  }
  return pdf.save();
}

// The browser's share sheet is its download.
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
}
