import { Refusal } from '@/core/aviation/refusal';
import { attribute, first, paragraphsOf } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf } from '@/core/readers/files/xml-values';
import { elementsNamed } from '@/core/readers/folder/elements-named';
import { mergeContent, readAlone, type ContentPart } from '@/core/readers/folder/file-content';
import { weatherFromParts } from '@/core/readers/messages/read-weather';
import { airfieldOf, icaoOf } from '@/core/readers/plan/airfields';

const WEATHER_KINDS = [
  { type: 'METAR', element: 'Observation', timeAttribute: 'observationTime' },
  { type: 'TAF', element: 'Forecast', timeAttribute: 'forecastTime' },
] as const;
type WeatherKind = (typeof WEATHER_KINDS)[number];

// Only the text is read, because the producer's decoded values can contradict it.
function readWeather(
  report: XmlElement,
  { type, element, timeAttribute }: WeatherKind,
  icao: string,
): ContentPart {
  const text = paragraphsOf(first(report, `${element}Text`));
  if (!text) return { skipped: [`${type} ${icao}: it has no text`] };
  const obsTimeUtc = instantOf(attribute(report, timeAttribute));
  if (!obsTimeUtc) throw new Refusal('it has no time');
  const validFrom = instantOf(attribute(report, 'forecastStartTime'));
  const validTo = instantOf(attribute(report, 'forecastEndTime'));
  return { weather: [weatherFromParts({ icao, type, obsTimeUtc, text, validFrom, validTo })] };
}

function readBulletin(bulletin: XmlElement, index: number): ContentPart {
  const airport = first(bulletin, 'Airport');
  const icao = icaoOf(airport);
  if (!icao) return { problems: [`Weather bulletin ${index + 1}: it names no airfield`] };

  const reports = WEATHER_KINDS.flatMap((kind) =>
    elementsNamed(bulletin, kind.element).map((report) =>
      readAlone(`${kind.type} ${icao}`, () => readWeather(report, kind, icao)),
    ),
  );
  const skipped = reports.length > 0 ? [] : [`Weather bulletin for ${icao}: it holds no METAR or TAF`];
  return mergeContent([{ airfields: airfieldOf(airport), skipped }, ...reports]);
}

export function readAirportWeather(document: XmlElement): ContentPart {
  return mergeContent(elementsNamed(document, 'WeatherBulletin').map(readBulletin));
}
