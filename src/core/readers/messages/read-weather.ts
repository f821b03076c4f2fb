import { compact, takeWhile } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { dayTimeDigits, readDayTime } from '@/core/aviation/message-time';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { readSky, readVisibility, UNKNOWN_SKY, UNKNOWN_VISIBILITY } from '@/core/aviation/weather/conditions';
import { splitHeading, type WeatherParts } from '@/core/aviation/weather/heading';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

const CORRECTION = /COR|AMD|CC[A-Z]/;
// A validity, even a damaged one, tells a TAF that has lost its keyword from a METAR.
const VALIDITY = /^ (?:\d{3,5}\/\d|\d{6} )/;
// What follows the trend, the remarks, the pressure or a military colour state is not the observation.
const END_OF_CONDITIONS =
  / (?:[QA][\d/]{4}|RMK|TEMPO|BECMG|NOSIG|INTER|PROB|FM ?\d|Q(?:NH|FE|\b)|BLU|WHT|GRN|YLO|AMB|RED\b|BLACK)/;

// Only a forecast has these, and only an observation has a temperature with its dew point, or a pressure.
const FORECAST_GROUP = / (?:\d{4}\/\d{4}|FM\d{6}|PROB\d\d|T[XN]M?\d\d\/\d{4}Z)\b/;
const OBSERVED_GROUP = / (?:M?\d\d\/M?\d\d|[QA]\d{4})\b/;

function isForecast({ keywords, groups }: WeatherParts, isAmongForecasts: boolean): boolean {
  if (keywords.includes('TAF') || VALIDITY.test(groups)) return true;
  if (/METAR|SPECI|AUTO/.test(keywords) || OBSERVED_GROUP.test(groups)) return false;
  return isAmongForecasts || FORECAST_GROUP.test(groups);
}

// A METAR, SPECI or TAF. Throws a Refusal when it has no station or no time.
export function readWeather(text: string, now: Instant, isAmongForecasts: boolean = false): WeatherReport {
  const raw = foldText(text);
  const parts = splitHeading(raw);
  if (!parts) throw new Refusal('it has no four-letter station code');

  const isTaf = isForecast(parts, isAmongForecasts);
  const dayTime = parts.dayTime ?? (isTaf ? startOfValidity(parts.groups) : undefined);
  const obsTimeUtc = dayTime && readDayTime(dayTime, now);
  if (!obsTimeUtc) throw new Refusal('its time is missing or is not a day and time such as 101220Z');

  return weatherReportOf({ icao: parts.icao, type: isTaf ? 'TAF' : 'METAR', raw, obsTimeUtc }, parts);
}

// For a TAF, the visibility and ceiling are those that it opens with.
function weatherReportOf(
  { icao, type, raw, obsTimeUtc }: Pick<WeatherReport, 'icao' | 'type' | 'raw' | 'obsTimeUtc'>,
  { keywords, groups }: Pick<WeatherParts, 'keywords' | 'groups'>,
): WeatherReport {
  const stated = groups.slice(0, END_OF_CONDITIONS.exec(groups)?.index);
  const { visibilityM, isVisibilityLessThan } = readVisibility(stated) ?? UNKNOWN_VISIBILITY;
  const { ceilingFt, sky } = readSky(stated) ?? UNKNOWN_SKY;
  const isCorrection = CORRECTION.test(keywords);
  return { icao, type, raw, obsTimeUtc, isCorrection, visibilityM, isVisibilityLessThan, ceilingFt, sky };
}

// Some military TAFs give no time of issue.
function startOfValidity(groups: string): string | undefined {
  const dayHour = /^ (\d{4})\/\d{4}\b/.exec(groups)?.[1];
  return dayHour && `${dayHour}00`;
}

type Bulletin = Pick<WeatherReport, 'icao' | 'type' | 'obsTimeUtc'> & {
  text: string;
  validFrom?: Instant | null;
  validTo?: Instant | null;
};

const HEADING_WORD = /^(?:METAR|SPECI|TAF|SA|SP|FT|FC|AMD|COR|\d{6}Z?)$/;

// An ARINC 633 bulletin gives the station and the times apart from a text that may start "SA 150830"
// or with the wind. It gets the standard heading, so it reads like the same report from a feed.
export function weatherFromParts(bulletin: Bulletin): WeatherReport {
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

  const parts = splitHeading(raw) ?? { keywords: marks.join(' '), groups: ` ${groups.join(' ')}` };
  return weatherReportOf({ icao, type, raw, obsTimeUtc }, parts);
}
