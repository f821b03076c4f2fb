import { uniq } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { foreignOfficeOf, notamId, notamNumber, noticeId } from '@/core/aviation/notices/ids';
import type { Notice, Withdrawal } from '@/core/aviation/notices/notice-schema';
import { letteredItems } from '@/core/aviation/notices/notice-text';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import type { Feed } from '@/core/readers/messages/feed';
import { periodInWords, readNotamPeriod } from '@/core/readers/messages/notam-period';
import { PERIOD_IN_WORDS } from '@/core/readers/messages/notice-ends';
import { firOfCentre } from '@/core/readers/messages/read-faa-notam';

type QLine = Pick<Notice, 'fir' | 'qCode'> & { isEnRoute: boolean };

// The message as one of its places gets it
type Copy = Pick<Notice, 'type' | 'location' | 'text'>;

// A1234/27. The FAA also uses this form with its own numbers, such as 01/023.
const NUMBER = /\b(?:[A-Z] ?)?\d{1,5}\/\d{2,4}/;
const ACTION = /NOTAM ?([NRC])\b/;
const FIRST_ITEM = /[QA]\)/;
// What item A may hold besides codes: "EGLL (HEATHROW)", "EGTT AND EGPX FIR", "PART 1 OF 2"
const NOT_A_PLACE = /\([^()]*\)| (?:AND|FIR|UIR)\b|\bPART \d.*/g;

const MAX_PLACES = 100;

// A NOTAM in ICAO form. Throws a Refusal when its place or its times can't be read.
export function readNotam(text: string, now: Instant): Pick<Feed, 'notices' | 'withdrawals'> {
  const folded = foldText(text);
  // A1234/27 NOTAMR A1200/27
  const [heading = ''] = folded.split(FIRST_ITEM, 1);
  const [beforeAction = '', action, afterAction = ''] = heading.split(ACTION);
  const number = numberIn(beforeAction);
  const replaced = action === 'N' ? null : numberIn(afterAction);
  const items = letteredItems(folded, 'E');
  const locations = readLocations(items.A?.split(PERIOD_IN_WORDS)[0] ?? '');
  const { fir, qCode, isEnRoute } = readQLine(items.Q ?? '');
  // An airfield's own notice may have an en-route scope too, as for a mast nearby.
  const isForSeveralFirs = isEnRoute && (fir === null || locations.length > 1);
  const copies = locations.map((location): Copy => ({
    type: isForSeveralFirs || location === fir ? 'FIR_NOTAM' : 'NOTAM',
    location,
    text,
  }));

  // A cancellation may repeat the old text, so it is never a notice itself.
  if (action === 'C') {
    if (!replaced) throw new Refusal('it does not say which NOTAM it cancels');
    return { notices: [], withdrawals: withdrawalsOf(replaced, copies) };
  }

  const inWords = /^(?:\d|WIE)/.test(items.B ?? '') ? null : periodInWords(folded);
  const [start = '', end = ''] = inWords ?? [items.B, items.C];
  const period = readNotamPeriod(start, end, now);
  if (!/E\) ?\S/.test(folded)) throw new Refusal('it has no text (item E), so it may have been cut short');
  const notices = copies.map(({ type, location }): Notice => {
    const id = noticeId({ type, location, number, text });
    return { id, type, location, number, text, ...period, qCode, fir, schedule: items.D || null };
  });
  return {
    notices,
    withdrawals: replaced && replaced !== number ? withdrawalsOf(replaced, copies) : [],
  };
}

function numberIn(words: string): string | null {
  const written = NUMBER.exec(words)?.[0].replace(' ', '');
  const [, series, serial, year] = /^([A-Z])(\d+)\/(\d+)$/.exec(written ?? '') ?? [];
  return series && serial && year ? notamNumber(series, serial, year) : (written ?? null);
}

function readLocations(itemA: string): string[] {
  const codes = itemA.replace(NOT_A_PLACE, ' ').match(/[A-Z0-9]+/g) ?? [];
  if (codes.length === 0 || codes.some((code) => code.length < 3 || code.length > 4)) {
    throw new Refusal('its place (item A) is missing or is not a location code');
  }
  if (codes.length > MAX_PLACES) throw new Refusal(`it names more than ${MAX_PLACES} places`);
  return uniq(codes.map((code) => firOfCentre(code) ?? code));
}

function readQLine(itemQ: string): QLine {
  const [area = '', code = '', , , scope = ''] = itemQ.split('/').map((field) => field.trim());
  // EGXX stands for several FIRs and is none of them.
  const isFir = /^[A-Z]{4}$/.test(area) && !area.endsWith('XX');
  return {
    fir: isFir ? area : firOfCentre(area),
    qCode: /^Q[A-Z]{4}$/.test(code) ? code : null,
    isEnRoute: /^[EWK]+$/.test(scope),
  };
}

function withdrawalsOf(number: string, copies: Copy[]): Withdrawal[] {
  // A notice with an FAA number may have arrived in domestic form, which says JFK for KJFK.
  const domestic = copies
    .filter(({ location }) => /^\d/.test(number) && /^K...$/.test(location))
    .map((copy) => ({ ...copy, location: copy.location.slice(1) }));
  return [...copies, ...domestic].map((copy) => ({
    kind: 'notice',
    targetId: notamId(copy.location, number, foreignOfficeOf(copy)),
    location: copy.location,
  }));
}
