import { uniq } from 'es-toolkit';

import type { Feed } from '@/aviation/feeds/feed';
import { foldText } from '@/aviation/feeds/message-text';
import { readDayTime } from '@/aviation/feeds/message-time';
import { hazardOf } from '@/aviation/notices/hazard';
import { namedSigmetId } from '@/aviation/notices/ids';
import { Refusal } from '@/aviation/refusal';
import type { Instant } from '@/aviation/time/instant';

// ZZZZ SIGMET A2 VALID 101200/101600 YYYY-
const HEADING = /^((?:[A-Z]{4} ){1,6})SIGMET (.{1,20}?) VALID (\d{6})Z? ?\/ ?(\d{6})Z?(?: [A-Z]{4} ?-)? ?/;
const CANCELLATION =
  /\b(?:CNL|CNCL|CANCEL) SIGMET ((?:[A-Z]{1,10} ?)?\d{1,3})\b(?: (?:VALID )?\d{6} ?\/ ?(\d{6}))?/;
const MAX_VALID_HOURS = 48;

// One SIGMET for each FIR that it covers. Throws a Refusal when its heading can't be read.
export function readSigmet(text: string, now: Instant): Pick<Feed, 'sigmets' | 'withdrawals'> {
  const folded = foldText(text);
  const [heading = '', unitList = '', sequence = '', start, end] = HEADING.exec(folded) ?? [];
  const validFrom = start && readDayTime(start, now);
  const validTo = validFrom && end && readDayTime(end, validFrom, MAX_VALID_HOURS);
  if (!validFrom || !validTo || validTo < validFrom) {
    throw new Refusal('it has no number and period such as SIGMET A2 VALID 101200/101600');
  }

  const body = folded.slice(heading.length);
  const units = unitList.trim().split(' ');
  const issuer = units[units.length - 1] ?? '';
  const named = firsNamedIn(body, issuer);
  const firs = uniq(named.length > 0 ? named : units);

  const [, cancelled, cancelledEnd] = CANCELLATION.exec(body) ?? [];
  if (cancelled) {
    const targetEnd = (cancelledEnd && readDayTime(cancelledEnd, validFrom, MAX_VALID_HOURS)) || validTo;
    const withdrawals = firs.map((fir) => ({
      kind: 'sigmet' as const,
      targetId: namedSigmetId({ fir, issuer, sequence: cancelled, validTo: targetEnd }),
      location: fir,
    }));
    return { sigmets: [], withdrawals };
  }

  const hazard = hazardOf(body);
  const sigmets = firs.map((fir) => {
    const id = namedSigmetId({ fir, issuer, sequence, validTo });
    return { id, fir, hazard, text, validFrom, validTo };
  });
  return { sigmets, withdrawals: [] };
}

// The body opens "WIIF JAKARTA FIR", which need not be the issuer's own. Some give only a name, so a
// code counts when it is in the issuer's region: the HONG of "HONG KONG FIR" is not.
function firsNamedIn(body: string, issuer: string): string[] {
  const [opening = ''] = body.split(/\b(?:OBS|FCST|CNL|WI)\b/, 1);
  const names = opening.split(/\b(?:FIR|UIR|CTA)\b/).slice(0, -1);
  return names
    .flatMap((name) => /^[ ,/]*(?:AND )?([A-Z]{4}) [A-Z]/.exec(name)?.[1] ?? [])
    .filter((code) => code[0] === issuer[0]);
}
