import { partition, sortBy } from 'es-toolkit';

import { mergeContent, type ContentPart, type FileContent } from '@/aviation/files/file-content';
import { all, attribute, documentsIn, first } from '@/aviation/files/xml-paths';
import type { XmlElement } from '@/aviation/files/xml-tree';
import { secondsOf } from '@/aviation/files/xml-values';
import { readAirportWeather } from '@/aviation/folder/airport-weather';
import { readNotamBriefing } from '@/aviation/folder/notam-briefing';
import { readRegionWeather } from '@/aviation/folder/region-weather';
import { airfieldOf } from '@/aviation/plan/airfields';
import { readFlightKey } from '@/aviation/plan/flight-key';
import { isPlan, readParsedPlan } from '@/aviation/plan/read-plan';
import { firCodesOf } from '@/aviation/plan/waypoints';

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

export function flightOfDocument(document: XmlElement): ContentPart {
  const { flightNumber, date, depIcao, destIcao } = readFlightKey(document);
  return flightNumber && date && depIcao && destIcao
    ? { flight: { flightNumber, date, depIcao, destIcao } }
    : {};
}

function readBriefingDocument(document: XmlElement): ContentPart {
  const read = READERS.get(document.name);
  if (!read) return { skipped: [`Chocks does not read <${document.name}> documents`] };
  return { ...read(document), ...flightOfDocument(document) };
}

// Every document in one XML file. An envelope may hold a plan together with its weather and notices.
export function readDocuments(xml: string, root: XmlElement): FileContent {
  const documents = documentsIn(root);
  const [plans, others] = partition(documents.length > 0 ? documents : [root], isPlan);
  const plan = plans.length > 0 ? { xml, document: readParsedPlan(root) } : null;
  const skipped = plans.length > 1 ? [`Only the first of ${plans.length} plans is read`] : [];
  return mergeContent([{ plan, skipped }, ...others.map(readBriefingDocument)]);
}
