import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharedFolder } from '@/services/folders';
import { printToPdf } from '@/services/printing';
import { shareFile } from '@/services/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<html><head></head><body>CK101</body></html>';
const PDF = Uint8Array.of(37, 80, 68, 70);
const printed = new File(Paths.cache, 'printed.pdf');

async function optionsOn(system, orientation = 'portrait') {
  jest.replaceProperty(Platform, 'OS', system);
  await printToPdf(HTML, orientation);
  return printToFileAsync.mock.lastCall[0];
}

const sharePdf = (name, bytes) => shareFile({ name, mimeType: 'application/pdf', bytes });

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    printed.write(PDF);
    return { uri: printed.uri, numberOfPages: 1 };
  });
});

test('printing gives the PDF and leaves no file behind', async () => {
  expect(await printToPdf(HTML, 'portrait')).toEqual(PDF);
  expect(printed.exists).toBe(false);
});

test.each([
  ['portrait', 595, 842],
  ['landscape', 842, 595],
])('%s paper is A4', async (orientation, width, height) => {
  expect(await optionsOn('ios', orientation)).toMatchObject({ width, height });
});

test('iOS gets its margins as an option and not in the page', async () => {
  expect(await optionsOn('ios')).toMatchObject({
    html: HTML,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('Android gets its margins in the page', async () => {
  expect((await optionsOn('android')).html).toContain('@page { margin: 40pt; }');
});

test('the phone’s text size does not change an Android print', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  // Android's web view takes the phone's text size unless it is given one.
  function printWithTextSize(percent) {
    printToFileAsync.mockImplementation(async ({ textZoom = percent }) => {
      printed.write(Uint8Array.of(textZoom));
      return { uri: printed.uri };
    });
    return printToPdf(HTML, 'portrait');
  }

  expect(await printWithTextSize(180)).toEqual(await printWithTextSize(100));
});

test('the share sheet gets a local PDF under the name given', async () => {
  await sharePdf('CK101_Briefing.pdf', PDF);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/\/.*\/CK101_Briefing\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(await new File(uri).bytes()).toEqual(PDF);
});

test('only the last shared PDF stays on the phone', async () => {
  await sharePdf('first.pdf', PDF);
  await sharePdf('second.pdf', PDF);

  expect(
    sharedFolder()
      .list()
      .map(({ name }) => name),
  ).toEqual(['second.pdf']);
});
