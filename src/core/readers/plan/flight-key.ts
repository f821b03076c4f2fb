import type { FlightKey } from '@/core/aviation/plan/plan-schema';
import { attribute, first, textAt } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf } from '@/core/readers/files/xml-values';
import { icaoOf } from '@/core/readers/plan/airfields';

const LETTERS_AND_DIGITS = /^[A-Z0-9]+$/;

// The commercial number may be a placeholder, such as __042.
function flightNumberOf(document: XmlElement): string | null {
  const identification = first(document, 'M633SupplementaryHeader/Flight/FlightIdentification');
  const parts = first(identification, 'FlightNumber');
  const airline = attribute(parts, 'airlineIATACode');
  const number = attribute(parts, 'number');
  const candidates = [
    textAt(parts, 'CommercialFlightNumber'),
    airline && number && airline + number,
    textAt(identification, 'FlightIdentifier'),
    attribute(first(document, 'FlightInfo'), 'aTCCallsign'),
  ].flatMap((text) => text?.replace(/\s/g, '').toUpperCase() ?? []);
  return candidates.find((text) => LETTERS_AND_DIGITS.test(text)) ?? candidates[0] ?? null;
}

// As much as the header of an ARINC 633 document says.
export function readFlightKey(document: XmlElement): Record<keyof FlightKey, string | null> {
  const flight = first(document, 'M633SupplementaryHeader/Flight');
  const day =
    attribute(flight, 'flightOriginDate') ?? instantOf(attribute(flight, 'scheduledTimeOfDeparture'));
  return {
    flightNumber: flightNumberOf(document),
    date: day?.slice(0, 10) ?? null,
    depIcao: icaoOf(first(flight, 'DepartureAirport')),
    destIcao: icaoOf(first(flight, 'ArrivalAirport')),
  };
}
