import { compact, takeWhile } from 'es-toolkit';

import { foldText } from '@/aviation/feeds/message-text';
import { dayTimeDigits } from '@/aviation/feeds/message-time';
import type { Instant } from '@/aviation/time/instant';
import { reportOf, splitReport } from '@/aviation/weather/read-report';
import type { WeatherReport } from '@/aviation/weather/weather-schema';

type Bulletin = Pick<WeatherReport, 'icao' | 'type' | 'obsTimeUtc'> & {
  text: string;
  validFrom?: Instant | null;
  validTo?: Instant | null;
};

const HEADING_WORD = /^(?:METAR|SPECI|TAF|SA|SP|FT|FC|AMD|COR|\d{6}Z?)$/;

// An ARINC 633 bulletin gives the station and the times apart from a text that may start "SA 150830"
// or with the wind. It gets the standard heading, so it reads like the same report from a feed.
export function reportFromParts(bulletin: Bulletin): WeatherReport {
  const { icao, type, obsTimeUtc, validFrom, validTo } = bulletin;
  const words = foldText(bulletin.text).split(' ');
  const heading = takeWhile(words, (word) => word === icao || HEADING_WORD.test(word));
  const groups = words.slice(heading.length);

  if (type === 'TAF' && validFrom && validTo && !/^\d{4}\/\d{4}$/.test(groups[0] ?? '')) {
    groups.unshift(`${dayTimeDigits(validFrom).slice(0, 4)}/${dayTimeDigits(validTo).slice(0, 4)}`);
  }
  const kind = heading.includes('SP') || heading.includes('SPECI') ? 'SPECI' : type;
  const marks = heading.filter((word) => word === 'AMD' || word === 'COR');
  const raw = compact([kind, ...marks, icao, `${dayTimeDigits(obsTimeUtc)}Z`, ...groups]).join(' ');

  const parts = splitReport(raw) ?? { keywords: marks.join(' '), groups: ` ${groups.join(' ')}` };
  return reportOf({ icao, type, raw, obsTimeUtc }, parts);
}
