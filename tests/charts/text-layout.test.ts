import { layOutText, openingTypeSize } from '@/charts/text-layout';

test('tabs line up in columns of eight', () => {
  expect(layOutText('FIX\tFL\r\nALDER\t350  ')).toEqual({
    lines: ['FIX     FL', 'ALDER   350'],
    columns: 11,
  });
});

test('a paragraph on one line does not make the page endless', () => {
  expect(layOutText('word '.repeat(1000)).columns).toBe(160);
});

test.each([
  [20, 1, 14],
  [42, 1, 12],
  [80, 1, 11],
  [80, 2, 22],
])('%i columns at a text scale of %i open in type of %i points', (columns, fontScale, size) => {
  expect(openingTypeSize(columns, 320, fontScale)).toBe(size);
});
