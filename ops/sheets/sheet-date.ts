import { utc } from '@date-fns/utc';
import { parse } from 'date-fns';
import { uniq } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';

// After every sign has become a space
const FORMATS = ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d'].concat(
  ['d M', 'M d', 'd MMMM', 'MMMM d'].flatMap((day) => [`${day} yyyy`, `${day} yy`]),
);
// Two digits are a year of this century.
const MID_CENTURY = '2050-01-01T00:00:00Z';

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
// What a spreadsheet adds to a date that it holds as a time
const MIDNIGHT = /[T ](?:0?0:00(?::00(?:\.0+)?)?Z?|12:00(?::00)? ?AM)$/i;

// "15 Jul 2021", "15JUL21" or "15/07/2021" -> "2021-07-15"
export function readSheetDate(text: string): string {
  const words = text
    .replace(WEEKDAY, '')
    .replace(MIDNIGHT, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/i, '')
    .replace(/sept(?![a-z])/i, 'Sep')
    .match(/\d+|\p{L}+/gu);
  const readings = FORMATS.map((format) => parse(words?.join(' ') ?? '', format, MID_CENTURY, { in: utc }))
    .filter((date) => date.getFullYear() >= 2000 && date.getFullYear() < 2100)
    .map((date) => date.toISOString().slice(0, 10));
  const [date, other] = uniq(readings);
  if (!date) throw new Refusal(`"${text}" is not a date. Write it like 2027-01-15 or 15 Jan 2027.`);
  if (other) throw new Refusal(`"${text}" could be ${date} or ${other}. Write it as one of those.`);
  return date;
}
