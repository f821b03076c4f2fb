import { PDFDocument } from '@cantoo/pdf-lib';
import { unescape } from 'es-toolkit';

// Pages are told apart by their width.
export async function blankPdf(pageCount: number, width = 300) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < pageCount; page += 1) pdf.addPage([width, 400]);
  return pdf.save();
}

export async function pageWidthsOf(bytes: Uint8Array) {
  return (await PDFDocument.load(bytes)).getPages().map((page) => Math.round(page.getWidth()));
}

// What a reader sees on a printed page, on one line
export function printedText(html: string) {
  const body = html.slice(html.indexOf('<body>'));
  return unescape(body.replace(/<\/?b>/g, '').replace(/<[^>]*>|&e[nm]sp;/g, ' ')).replace(/\s+/g, ' ');
}

export function printedSections(html: string) {
  const sections = [...html.matchAll(/<section><h2>(.*?)<\/h2>(.*?)<\/section>/gs)];
  return Object.fromEntries(sections.map(([, title, body]) => [title, printedText(`<body>${body}`).trim()]));
}
