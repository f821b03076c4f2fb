import { chartFormatOf } from '@/core/readers/files/chart-format';

const SCAN = '\xff\xda picture \xff\xd9';
const FILES = {
  png: '\x89PNG picture IEND\xaeB`\x82',
  gif: 'GIF89a picture; more\0;',
  pdf: '%PDF-1.7 pages %%EOF\n',
  // With a thumbnail before the picture
  jpeg: `\xff\xd8\xff\xe1${SCAN}${SCAN}`,
};
const formatOf = (text) => chartFormatOf(Buffer.from(text, 'latin1'));

describe.each(Object.entries(FILES))('a %s file', (format, whole) => {
  test('is sound with padding after its end', () => {
    expect(formatOf(whole.padEnd(5000, '\0'))).toBe(format);
  });

  test('is refused when half written', () => {
    expect(() => formatOf(whole.slice(0, -7))).toThrow('is cut short');
  });

  test('is refused when its unwritten half is zeros', () => {
    expect(() => formatOf(whole.slice(0, -7).padEnd(5000, '\0'))).toThrow('is cut short');
  });
});

test('a Windows-1252 text is refused with the cause', () => {
  expect(() => formatOf('MALMÖ 5°C')).toThrow('Windows-1252');
});
