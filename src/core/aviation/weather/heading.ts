export type WeatherParts = {
  // METAR, SPECI or TAF, and any mark of a correction, from wherever in the heading they stood
  keywords: string;
  icao: string;
  dayTime: string | undefined;
  // The groups after the heading, each following one space
  groups: string;
};

// METAR COR ESSA 101220Z AUTO: keywords may stand before the station, after it, or after the time.
const HEADING =
  /^((?:(?:METAR|SPECI|TAF|AUTO|AMD|COR|RTD|CC[A-Z]) )*)([A-Z][A-Z0-9]{3})((?: (?:TAF|AMD|COR))*)(?: (\d{6})(?:Z|\b)|(?= |$))((?: (?:AUTO|AMD|COR|RTD|CC[A-Z])\b)*)/;
export function splitHeading(raw: string): WeatherParts | null {
  const heading = HEADING.exec(raw);
  if (!heading?.[2]) return null;
  return {
    keywords: `${heading[1]}${heading[3]}${heading[5]}`,
    icao: heading[2],
    dayTime: heading[4],
    groups: raw.slice(heading[0].length),
  };
}
