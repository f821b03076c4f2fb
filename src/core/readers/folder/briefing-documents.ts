import { partition, sortBy } from 'es-toolkit';

import { all, attribute, documentsIn, first } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { secondsOf } from '@/core/readers/files/xml-values';
import { readAirportWeather } from '@/core/readers/folder/airport-weather';
import { mergeContent, type ContentPart, type FileContent } from '@/core/readers/folder/file-content';
import { readNotamBriefing } from '@/core/readers/folder/notam-briefing';
import { readRegionWeather } from '@/core/readers/folder/region-weather';
import { airfieldOf } from '@/core/readers/plan/airfields';
import { readFlightKey } from '@/core/readers/plan/flight-key';
import { isPlan, readParsedPlan } from '@/core/readers/plan/read-plan';
import { firCodesOf } from '@/core/readers/plan/waypoints';

function readAirspaceData(document: XmlElement): ContentPart {
  const entrySeconds = (airspace: XmlElement): number =>
    secondsOf(attribute(first(airspace, 'Entry'), 'cumulatedFlightTime')) ?? 0;
  return { firs: firCodesOf(sortBy(all(document, 'Airspace'), [entrySeconds])) };
}

function readAirportData(document: XmlElement): ContentPart {
  return {
    airfields: all(document, 'Airport/AirportIdentification').flatMap((airport) => airfieldOf(airport)),
  };
}

// By the name of the document's root
const READERS = new Map([
  ['AirportData', readAirportData],
  ['AirportWeather', readAirportWeather],
  ['AirspaceData', readAirspaceData],
  ['NOTAMBriefing', readNotamBriefing],
  ['RegionWeatherBriefing', readRegionWeather],
]);

export function isBriefingDocument({ name }: XmlElement): boolean {
  return READERS.has(name);
}

export function flightKeyOf(document: XmlElement): ContentPart {
  const { flightNumber, date, depIcao, destIcao } = readFlightKey(document);
  return flightNumber && date && depIcao && destIcao
    ? { flightKey: { flightNumber, date, depIcao, destIcao } }
    : {};
}

function readBriefingDocument(document: XmlElement): ContentPart {
  const read = READERS.get(document.name);
  if (!read) return { skipped: [`Chocks does not read <${document.name}> documents`] };
  return { ...read(document), ...flightKeyOf(document) };
}

// Every document in one XML file. An envelope may hold a plan together with its weather and notices.
export function readDocuments(xml: string, root: XmlElement): FileContent {
  const documents = documentsIn(root);
  const [plans, others] = partition(documents.length > 0 ? documents : [root], isPlan);
  const plan = plans.length > 0 ? { xml, document: readParsedPlan(root) } : null;
  const skipped = plans.length > 1 ? [`Only the first of ${plans.length} plans is read`] : [];
  return mergeContent([{ plan, skipped }, ...others.map(readBriefingDocument)]);
}
