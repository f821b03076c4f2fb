import { bodyOf, isTable, reflow } from '@/core/aviation/notices/notice-body';

import { notam } from '../../readers/messages/messages';

const LONG_LINE = 'TWY A CLSD BETWEEN THE FIRE STATION AND THE NORTHERN END OF THE';

test.each([
  ['an ICAO NOTAM', notam({ text: 'TWY A CLSD' })],
  ['one in brackets', `(${notam({ text: 'TWY A CLSD' })})`],
  ['an FAA NOTAM', '!ABC 01/001 ABC TWY A CLSD 2701150000-2701160000'],
  ['a notice from a flight folder', 'TWY A CLSD'],
])('finds the text of %s', (_, message) => {
  expect(bodyOf(message)).toBe('TWY A CLSD');
});

test('joins the lines that a feed wrapped', () => {
  expect(reflow(`${LONG_LINE}\nNEW ${LONG_LINE}\r\nAPRON`)).toBe(`${LONG_LINE} NEW ${LONG_LINE} APRON`);
});

test.each([
  `${LONG_LINE}\n- STAND 1`,
  `${LONG_LINE}\n${LONG_LINE}`,
  `${LONG_LINE} APRON.\nWIP`,
  'MON 0600-1800\nTUE 0600-1200',
])('keeps the line break in %j', (text) => {
  expect(reflow(text)).toBe(text);
});

test.each([
  ['RWY   TORA   LDA\n09    2400   2100', true],
  [`${LONG_LINE}\nAPRON.   WIP`, false],
])('%j is a table: %s', (text, expected) => {
  expect(isTable(text)).toBe(expected);
});
