import { uniq } from 'es-toolkit';

import { hazardOf } from '@/core/aviation/notices/hazard';
import { sigmetId } from '@/core/aviation/notices/ids';
import { Refusal } from '@/core/aviation/refusal';
import { minutesAfter } from '@/core/aviation/time';
import { all, attribute, first, paragraphsOf } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf } from '@/core/readers/files/xml-values';
import { elementsNamed } from '@/core/readers/folder/elements-named';
import { mergeContent, readAlone, type ContentPart } from '@/core/readers/folder/file-content';
import { readFeed } from '@/core/readers/messages/read-feed';
import { firCodesOf } from '@/core/readers/plan/waypoints';

const LONGEST_SIGMET_MINUTES = 360;

function readBulletin(bulletin: XmlElement, sentTime: string | null): ContentPart {
  const text = paragraphsOf(first(bulletin, 'RegionWeatherText'));
  if (!text) throw new Refusal('it has no text');
  const start = instantOf(
    attribute(bulletin, 'startValidTime') ?? attribute(bulletin, 'observationTime') ?? sentTime,
  );
  if (!start) throw new Refusal('it has no time');

  // A whole standard message says its own FIRs and times, and whether it cancels another.
  const { sigmets: inText, withdrawals } = readFeed(text, start);
  if (withdrawals.length > 0 && inText.length === 0) return { withdrawals };
  const validFrom = inText[0]?.validFrom ?? start;
  const validTo =
    inText[0]?.validTo ??
    instantOf(attribute(bulletin, 'endValidTime')) ??
    minutesAfter(start, LONGEST_SIGMET_MINUTES);
  const firs = uniq([
    ...firCodesOf(all(bulletin, 'Location/Airspaces/Airspace')),
    ...inText.map(({ fir }) => fir),
  ]);
  if (firs.length === 0) throw new Refusal('it names no FIR');

  const message = { hazard: hazardOf(text), text, validFrom, validTo };
  const sigmets = firs.map((fir) => ({ id: sigmetId({ fir, text, validTo }), fir, ...message }));
  return { firs, sigmets, withdrawals };
}

export function readRegionWeather(document: XmlElement): ContentPart {
  const sentTime = attribute(first(document, 'M633Header'), 'timestamp');
  return mergeContent(
    elementsNamed(document, 'RegionWeather').map((bulletin, index) => {
      const where = `Area bulletin ${index + 1}`;
      const type = attribute(bulletin, 'type') ?? 'SIGMET';
      if (!/SIGMET/i.test(type)) return { skipped: [`${where}: ${type} is not a SIGMET`] };
      return readAlone(where, () => readBulletin(bulletin, sentTime));
    }),
  );
}
