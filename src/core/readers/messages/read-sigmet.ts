import { intersection, uniq } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { readDayTime } from '@/core/aviation/message-time';
import { hazardOf } from '@/core/aviation/notices/hazard';
import { quotedSigmetId, sigmetId } from '@/core/aviation/notices/ids';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import type { Feed } from '@/core/readers/messages/feed';

// ZZZZ SIGMET A2 VALID 101200/101600
const HEADING = /^((?:[A-Z]{4} ){1,6})SIGMET (.{1,20}?) VALID (\d{6})Z? ?[/-] ?(\d{6})Z? ?/;
// The weather office follows, known by its dash or by the FIR's code coming after it.
const WEATHER_OFFICE = /^[A-Z]{4}(?: ?[-–] ?| (?=[A-Z]{4} ))/;
// CNL SIGMET A2 101200/101600: captures the number and the end
const CANCELLATION =
  /\b(?:CNL|CNCL|CANCEL) (?:W[SVC] |[A-Z]{4} )?SIGMET (?:NR )?((?:[A-Z]{1,10} ?)?\d{1,3})\b(?: (?:VALID )?\d{6} ?\/ ?(\d{6}))?/;
const MAX_VALID_HOURS = 48;

// These FIRs also go by the code of their air traffic unit, so a route may name either.
const UNITS_USED_AS_FIRS = ['FYWH', 'MHTG', 'MMEX', 'MMID', 'MMTY', 'MMZT', 'SVMI', 'UBBB'];

// One SIGMET for each FIR that it covers. Throws a Refusal when its heading can't be read.
export function readSigmet(text: string, now: Instant): Pick<Feed, 'sigmets' | 'withdrawals'> {
  const folded = foldText(text);
  const [heading = '', unitList = '', , start, end] = HEADING.exec(folded) ?? [];
  const validFrom = start && readDayTime(start, now);
  const validTo = validFrom && end && readDayTime(end, validFrom, MAX_VALID_HOURS);
  if (!validFrom || !validTo || validTo < validFrom) {
    throw new Refusal('it has no number and period such as SIGMET A2 VALID 101200/101600');
  }

  const body = folded.slice(heading.length).replace(WEATHER_OFFICE, '');
  const units = unitList.trim().split(' ');
  const issuer = units[units.length - 1] ?? '';
  const named = firsNamedIn(body, issuer);
  const firs = uniq(named.length > 0 ? [...named, ...intersection(units, UNITS_USED_AS_FIRS)] : units);

  const message = { hazard: hazardOf(body), text, validFrom, validTo };
  const sigmets = firs.map((fir) => ({ id: sigmetId({ fir, text, validTo }), fir, ...message }));
  const [, cancelled, cancelledEnd] = CANCELLATION.exec(body) ?? [];
  if (!cancelled) return { sigmets, withdrawals: [] };

  const targetEnd = (cancelledEnd && readDayTime(cancelledEnd, validFrom, MAX_VALID_HOURS)) || validTo;
  const withdrawals = firs.map((fir) => ({
    kind: 'sigmet' as const,
    targetId: quotedSigmetId({ fir, issuer, sequence: cancelled, validTo: targetEnd }),
    location: fir,
  }));
  // A new warning may cancel the last in passing.
  const isAlsoWarning = /\b(?:OBS|FCST)\b/.test(body.split(CANCELLATION, 1).join());
  return { sigmets: isAlsoWarning ? sigmets : [], withdrawals };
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
