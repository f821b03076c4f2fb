import { attachChart } from '@/pdf/attach-chart';
import { createPdfMerger } from '@/pdf/pdf-merger';

import { memoryDevice } from '../support/memory-device';
import { blankPdf } from '../support/pdfs';
import { givePicturesSize } from '../support/pictures';

const WIND = {
  id: 'wind',
  flightId: 'flight-1',
  title: 'Wind FL340',
  format: 'png',
  version: 'v1',
  sizeBytes: 3,
  publishedUtc: '2027-01-15T08:00:00.000Z',
};

async function attach(changes, bytes = Buffer.from('NIL')) {
  const chart = { ...WIND, ...changes };
  const { chartFiles } = memoryDevice().services;
  if (bytes) await chartFiles.save(chart, Uint8Array.from(bytes));
  const printToPdf = jest.fn(() => blankPdf(1));
  return {
    attachment: await attachChart(chart, await createPdfMerger(), { chartFiles, printToPdf }),
    printToPdf,
  };
}

test.each([
  [1600, 1100, 'landscape'],
  [1100, 1600, 'portrait'],
])('a picture %i by %i is printed %s', async (width, height, orientation) => {
  givePicturesSize(width, height);

  const { printToPdf } = await attach({});

  expect(printToPdf).toHaveBeenCalledWith(expect.any(String), orientation);
});

test('a text document takes no page of its own', async () => {
  expect((await attach({ format: 'txt' })).attachment).toEqual({ text: 'NIL' });
});

test('a file that is not on the phone is left out for that reason', async () => {
  expect((await attach({}, null)).attachment).toEqual({ whyLeftOut: 'the file is not on this phone' });
});

test.each([
  [10 * 1024 * 1024, { pageCount: 1 }],
  [10 * 1024 * 1024 + 1, { whyLeftOut: 'over 10 MB: read it in Chocks' }],
])('a picture of %i bytes gives %j', async (sizeBytes, expected) => {
  givePicturesSize(1600, 1100);

  expect((await attach({ sizeBytes })).attachment).toEqual(expected);
});
