import { PDFDocument } from '@cantoo/pdf-lib';

import { createPdfMerger } from '@/pdf/pdf-merger';

import { blankPdf, pageWidthsOf } from '../support/pdfs';

async function lockedPdf(passwords) {
  const pdf = await PDFDocument.create();
  pdf.addPage([300, 400]).drawText('Winter operations');
  pdf.encrypt(passwords);
  return pdf.save();
}

test('the front comes first, then the others in the order that they were added', async () => {
  const merger = await createPdfMerger();
  await merger.addPrinted(await blankPdf(1, 842));
  await merger.addPublished(await blankPdf(2, 300));

  const bound = await merger.finish(await blankPdf(2, 595), 'CK101');

  expect(await pageWidthsOf(bound)).toEqual([595, 595, 842, 300, 300]);
});

test.each([
  ['cut short', async () => (await blankPdf(3)).subarray(0, 200)],
  ['only a heading', async () => Buffer.from('%PDF-1.7\n')],
  ['locked with a password', () => lockedPdf({ ownerPassword: 'owner', userPassword: 'reader' })],
])('a PDF that is %s is refused and spoils nothing', async (_, makeFile) => {
  const merger = await createPdfMerger();

  await expect(merger.addPublished(await makeFile())).rejects.toThrow();

  expect(await pageWidthsOf(await merger.finish(await blankPdf(1, 595), 'CK101'))).toEqual([595]);
});

test('a PDF that is locked only against editing goes in', async () => {
  const merger = await createPdfMerger();

  expect(await merger.addPublished(await lockedPdf({ ownerPassword: 'owner' }))).toBe(1);
});

test('a title with letters that the footer’s typeface lacks is still the document’s title', async () => {
  const merger = await createPdfMerger();

  const bound = await merger.finish(await blankPdf(1), 'СУ101 UUEE–ULLI');

  expect((await PDFDocument.load(bound)).getTitle()).toBe('СУ101 UUEE–ULLI');
});
