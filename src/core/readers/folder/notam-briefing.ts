import { compact } from 'es-toolkit';

import { notamNumber, noticeId } from '@/core/aviation/notices/ids';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { Refusal } from '@/core/aviation/refusal';
import { cutToMinute } from '@/core/aviation/time';
import { all, attribute, first, paragraphsOf, textAt } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf } from '@/core/readers/files/xml-values';
import { elementsNamed } from '@/core/readers/folder/elements-named';
import { mergeContent, readAlone, type ContentPart } from '@/core/readers/folder/file-content';
import { placesOf, qLineFirOf } from '@/core/readers/folder/notam-places';
import { airfieldOf } from '@/core/readers/plan/airfields';

// Producers write a date from here on where a notice has no end.
const MADE_UP_END = '2037-12-31';

// Only a heading counts, because an ordinary NOTAM may mention either word.
const SNOWTAM_HEADING = /^(SW[A-Z]{2}\d{4}\s|\(?SNOWTAM\s+\d)/;
const ASHTAM_HEADING = /^(VA[A-Z]{2}\d{4}\s|\(?ASHTAM\s+(\d|A\)))/;

function itemOf(notam: XmlElement, letter: string): string | null {
  return textAt(notam, `ICAONOTAMInformation/Item${letter}`);
}

function numberOfNotam(notam: XmlElement): string | null {
  const serial = attribute(notam, 'serial');
  const year = attribute(notam, 'year');
  return serial && year ? notamNumber(attribute(notam, 'series') ?? '', serial, year) : null;
}

// Company notices and AIP supplements are numbered by the producer, and may repeat another notice's number.
function isStateNumbered(notam: XmlElement): boolean {
  const isSupplement = attribute(notam, 'series') === 'X' && !first(notam, 'ICAONOTAMInformation');
  return !isSupplement && attribute(notam, 'source') !== 'CMP';
}

function endOf(notam: XmlElement): Pick<Notice, 'validTo' | 'isEndEstimated'> {
  // In Lido's own namespace, which `first` passes over
  const lidoQualifier = notam.children
    .flatMap(({ children }) => children)
    .find(({ name }) => name === 'EndValidTimeQualifier');
  const words = [
    attribute(notam, 'endValidTimeQualifier'),
    attribute(lidoQualifier, 'value'),
    itemOf(notam, 'C'),
  ].join(' ');
  const written = attribute(notam, 'endValidTime');
  const end = written && written < MADE_UP_END ? instantOf(written) : null;
  if (!end || /PERM|UFN/i.test(words)) return { validTo: null, isEndEstimated: false };
  return { validTo: cutToMinute(end), isEndEstimated: /EST/i.test(words) };
}

function qCodeOf(notam: XmlElement): string | null {
  const information = first(notam, 'ICAONOTAMInformation');
  const subject = attribute(information, 'qcode1');
  return subject && `Q${subject}${attribute(information, 'qcode2') ?? 'XX'}`;
}

function readNotam(notam: XmlElement, sentTime: string | null): ContentPart {
  const body = paragraphsOf(first(notam, 'NOTAMText'));
  if (!body) throw new Refusal('it has no text');
  const { icaos, firs } = placesOf(notam, body);
  if (icaos.length + firs.length === 0) throw new Refusal('it names no airfield or FIR');
  const start = instantOf(attribute(notam, 'startValidTime') ?? sentTime);
  if (!start) throw new Refusal('it has no start time');

  // The hours and the heights are not in the body.
  const items = ['D', 'F', 'G'].map(
    (letter) => itemOf(notam, letter) && `${letter}) ${itemOf(notam, letter)}`,
  );
  const message = {
    number: numberOfNotam(notam),
    text: [body, ...compact(items)].join('\n'),
    validFrom: cutToMinute(start),
    ...endOf(notam),
    qCode: qCodeOf(notam),
    fir: qLineFirOf(notam),
    schedule: itemOf(notam, 'D'),
  };
  const number = isStateNumbered(notam) ? message.number : null;
  const noticeAt = (type: Notice['type'], location: string): Notice => ({
    id: noticeId({ type, location, number, text: message.text }),
    type,
    location,
    ...message,
  });
  return {
    notices: [
      ...icaos.map((icao) => noticeAt(SNOWTAM_HEADING.test(body) ? 'SNOWTAM' : 'NOTAM', icao)),
      ...firs.map((fir) => noticeAt(ASHTAM_HEADING.test(body) ? 'ASHTAM' : 'FIR_NOTAM', fir)),
    ],
    airfields: all(notam, 'Keys/Airports/Airport').flatMap((airport) => airfieldOf(airport)),
    firs,
  };
}

export function readNotamBriefing(document: XmlElement): ContentPart {
  const sentTime = attribute(first(document, 'M633Header'), 'timestamp');
  return mergeContent(
    elementsNamed(document, 'NOTAM').map((notam, index) =>
      readAlone(`NOTAM ${numberOfNotam(notam) ?? index + 1}`, () => readNotam(notam, sentTime)),
    ),
  );
}
