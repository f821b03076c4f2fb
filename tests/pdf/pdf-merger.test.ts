import { PDFDocument } from '@cantoo/pdf-lib';

import { startBinder } from '@/pdf/pdf-merger';

import { blankPdf, pageWidthsOf } from '../support/pdfs';

async function lockedPdf(passwords) {
  const pdf = await PDFDocument.create();
  pdf.addPage([300, 400]).drawText('Winter operations');
  pdf.encrypt(passwords);
  return pdf.save();
}

test('the front comes first, then the others in the order that they were added', async () => {
  const binder = await startBinder();
  await binder.addPrinted(await blankPdf(1, 842));
  await binder.addPublished(await blankPdf(2, 300));

  const bound = await binder.bind(await blankPdf(2, 595), 'CK101');

  expect(await pageWidthsOf(bound)).toEqual([595, 595, 842, 300, 300]);
});

test.each([
  ['cut short', async () => (await blankPdf(3)).subarray(0, 200)],
  ['only a heading', async () => Buffer.from('%PDF-1.7\n')],
  ['locked with a password', () => lockedPdf({ ownerPassword: 'owner', userPassword: 'reader' })],
])('a PDF that is %s is refused and spoils nothing', async (_, makeFile) => {
  const binder = await startBinder();

  await expect(binder.addPublished(await makeFile())).rejects.toThrow();

  expect(await pageWidthsOf(await binder.bind(await blankPdf(1, 595), 'CK101'))).toEqual([595]);
});

test('a PDF that is locked only against editing goes in', async () => {
  const binder = await startBinder();

  expect(await binder.addPublished(await lockedPdf({ ownerPassword: 'owner' }))).toBe(1);
});

test('a title with letters that the footer’s typeface lacks is still the document’s title', async () => {
  const binder = await startBinder();

  const bound = await binder.bind(await blankPdf(1), 'СУ101 UUEE–ULLI');

  expect((await PDFDocument.load(bound)).getTitle()).toBe('СУ101 UUEE–ULLI');
});
