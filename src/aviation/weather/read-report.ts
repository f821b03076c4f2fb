import { foldText } from '@/aviation/feeds/message-text';
import { readDayTime } from '@/aviation/feeds/message-time';
import { Refusal } from '@/aviation/refusal';
import type { Instant } from '@/aviation/time/instant';
import { readSky, readVisibility, UNKNOWN_SKY, UNKNOWN_VISIBILITY } from '@/aviation/weather/conditions';
import type { WeatherReport } from '@/aviation/weather/weather-schema';

type ReportParts = {
  // METAR, SPECI or TAF, and any mark of a correction, from wherever in the heading they stood
  keywords: string;
  icao: string;
  dayTime: string | undefined;
  // The groups after the heading, each following one space
  groups: string;
};

// METAR COR ESSA 101220Z AUTO: keywords may stand before the station, after it, or after the time.
const HEADING =
  /^((?:(?:METAR|SPECI|TAF|AMD|COR|RTD|CC[A-Z]) )*)([A-Z][A-Z0-9]{3})((?: (?:TAF|AMD|COR))*)(?: (\d{6})(?:Z|\b)|(?= |$))((?: (?:AUTO|AMD|COR|RTD|CC[A-Z])\b)*)/;
const CORRECTION = /COR|AMD|CC[A-Z]/;
// A validity, even a damaged one, tells a TAF that has lost its keyword from a METAR.
const VALIDITY = /^ (?:\d{3,5}\/\d|\d{6} )/;
// What follows the trend, the remarks, the pressure or a military colour state is not the observation.
const END_OF_CONDITIONS =
  / (?:[QA][\d/]{4}|RMK|TEMPO|BECMG|NOSIG|INTER|PROB|FM ?\d|Q(?:NH|FE|\b)|BLU|WHT|GRN|YLO|AMB|RED\b|BLACK)/;

// A METAR, SPECI or TAF. Throws a Refusal when it has no station or no time.
export function readReport(text: string, now: Instant): WeatherReport {
  const raw = foldText(text);
  const parts = splitReport(raw);
  if (!parts) throw new Refusal('it has no four-letter station code');

  const isTaf = parts.keywords.includes('TAF') || VALIDITY.test(parts.groups);
  const dayTime = parts.dayTime ?? (isTaf ? startOfValidity(parts.groups) : undefined);
  const obsTimeUtc = dayTime && readDayTime(dayTime, now);
  if (!obsTimeUtc) throw new Refusal('its time is missing or is not a day and time such as 101220Z');

  return reportOf({ icao: parts.icao, type: isTaf ? 'TAF' : 'METAR', raw, obsTimeUtc }, parts);
}

export function splitReport(raw: string): ReportParts | null {
  const heading = HEADING.exec(raw);
  if (!heading?.[2]) return null;
  return {
    keywords: `${heading[1]}${heading[3]}${heading[5]}`,
    icao: heading[2],
    dayTime: heading[4],
    groups: raw.slice(heading[0].length),
  };
}

// For a TAF, the visibility and ceiling are those that it opens with.
export function reportOf(
  { icao, type, raw, obsTimeUtc }: Pick<WeatherReport, 'icao' | 'type' | 'raw' | 'obsTimeUtc'>,
  { keywords, groups }: Pick<ReportParts, 'keywords' | 'groups'>,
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
