import { File } from 'expo-file-system';

import { chartFiles } from '@/services/chart-files';
import { sharedFolder } from '@/services/folders';

// These run the library's own JavaScript over the file system in memory that it ships for tests.
const BYTES = Uint8Array.of(1, 2, 3, 4);
const WIND = { id: 'wind', flightId: 'flight-1', format: 'png', version: 'v1', sizeBytes: BYTES.length };
const NEWER_WIND = { ...WIND, version: 'v2' };

function fillTheDiskInMidWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(0, 2));
    throw new Error('No space left on device');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  chartFiles.clear();
});

test('a saved chart is read back', async () => {
  await chartFiles.save(WIND, BYTES);

  expect(await chartFiles.read(WIND)).toEqual(BYTES);
});

test('a chart is kept with the documents, under a name that ends in its format', () => {
  expect(chartFiles.uriOf(WIND)).toMatch(/^file:\/\/\/.*\/document\/charts\/flight-1\/wind\.v1\.png$/);
});

test('one version of a chart does not pass for another', async () => {
  await chartFiles.save(WIND, BYTES);

  expect([WIND, NEWER_WIND].map(chartFiles.has)).toEqual([true, false]);
});

test('a write that stops half way leaves no file under the chart’s name', async () => {
  fillTheDiskInMidWrite();

  await expect(chartFiles.save(WIND, BYTES)).rejects.toThrow('No space');
  expect(new File(chartFiles.uriOf(WIND)).exists).toBe(false);
});

test('a file that has lost bytes counts as missing until it is saved again', async () => {
  await chartFiles.save(WIND, BYTES.subarray(0, 3));
  expect(chartFiles.has(WIND)).toBe(false);

  await chartFiles.save(WIND, BYTES);
  expect(chartFiles.has(WIND)).toBe(true);
});

test('tidying a flight removes its old versions and nothing of another flight', async () => {
  const charts = [WIND, NEWER_WIND, { ...WIND, flightId: 'flight-2' }];
  await Promise.all(charts.map((chart) => chartFiles.save(chart, BYTES)));

  chartFiles.keepOnly('flight-1', [NEWER_WIND]);

  expect(charts.map(chartFiles.has)).toEqual([false, true, true]);
});

test('a flight that never had a chart can be tidied', () => {
  expect(() => chartFiles.keepOnly('flight-9', [])).not.toThrow();
});

test('clearing removes the charts and the last shared PDF', async () => {
  await chartFiles.save(WIND, BYTES);
  sharedFolder().create();

  chartFiles.clear();

  expect([chartFiles.has(WIND), sharedFolder().exists]).toEqual([false, false]);
});
