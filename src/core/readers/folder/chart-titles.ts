import { readDayTime } from '@/core/aviation/message-time';
import { minutesBetween, type Instant } from '@/core/aviation/time';

// Producers' abbreviations, in the order that they are spelt out
const PLAIN_WORDS: [RegExp, string][] = [
  [/\bSIG ?WX HIGH?\b/i, 'High-level significant weather'],
  [/\bSIG ?WX (?:MED|MID)\b/i, 'Medium-level significant weather'],
  [/\bSIG ?WX LOW\b/i, 'Low-level significant weather'],
  [/\bUAD\b/, 'Wind and temperature'],
  [/\bVert ?prof\b/i, 'Vertical profile'],
];

// Seconds since 1970, or a day and a time
const CLOSING_TIME = / (?:([12]\d{9})|(\d{6})Z?)$/;

// A forecast chart is for a day or two after its folder was made.
const MAX_HOURS_FROM_FOLDER = 72;

// A number that is not a time near the folder's own is some other number.
function validityIn(title: string, folderUtc: Instant): Instant | null {
  const [, seconds, dayTime] = CLOSING_TIME.exec(title) ?? [];
  const time = seconds
    ? new Date(Number(seconds) * 1000).toISOString()
    : dayTime && readDayTime(dayTime, folderUtc, MAX_HOURS_FROM_FOLDER);
  return time && Math.abs(minutesBetween(time, folderUtc)) <= MAX_HOURS_FROM_FOLDER * 60 ? time : null;
}

// "Atlantic 1800000900" on the topic Weather/Chart/Sat -> "Satellite Atlantic", valid 15 Jan 2027 08:15Z
export function readChartTitle(
  given: string,
  topics: string,
  folderUtc: Instant | null,
): { title: string; validUtc?: Instant } {
  const spaced = given
    .replace(/[_\s]+/g, ' ')
    .replace(/([a-z]{3})([A-Z][a-z])/g, '$1 $2')
    .trim();
  const validUtc = folderUtc && validityIn(spaced, folderUtc);
  const words = PLAIN_WORDS.reduce(
    (text, [short, plain]) => text.replace(short, plain),
    validUtc ? spaced.replace(CLOSING_TIME, '') : spaced,
  );
  const isSatellite = /\bsat(?:ellite)?\b/i.test(topics) && !/\bsat/i.test(words);
  const title = isSatellite ? `Satellite ${words}` : words || given;
  return validUtc ? { title, validUtc } : { title };
}
