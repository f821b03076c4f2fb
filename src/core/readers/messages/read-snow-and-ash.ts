import { compact, uniq } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { readFullTime, readMonthTime } from '@/core/aviation/message-time';
import { noticeId } from '@/core/aviation/notices/ids';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { letteredItems } from '@/core/aviation/notices/notice-text';
import { Refusal } from '@/core/aviation/refusal';
import { minutesAfter, type Instant } from '@/core/aviation/time';

const VALID_HOURS = { SNOWTAM: 8, ASHTAM: 24 };

type Stated = Pick<Notice, 'location' | 'number' | 'text' | 'validFrom'> & { type: keyof typeof VALID_HOURS };

// A SNOWTAM or ASHTAM has no Q-line and states no end: it lasts a fixed time.
function shortLivedNotice(stated: Stated): Notice {
  return {
    id: noticeId(stated),
    ...stated,
    validTo: minutesAfter(stated.validFrom, VALID_HOURS[stated.type] * 60),
    isEndEstimated: false,
    qCode: null,
    fir: null,
    schedule: null,
  };
}

// Throws a Refusal when its aerodrome or its time can't be read.
export function readSnowtam(text: string, now: Instant): Notice {
  const folded = foldText(text);
  // SNOWTAM 0042 ESSA, or else the heading SWES0042 ESSA
  const [, number = null, named] =
    /\bSNOWTAM(?: (\d{1,4})\b)?(?: (?:A\) ?)?([A-Z][A-Z0-9]{3})\b)?/.exec(folded) ?? [];
  const location = named ?? /^SW[A-Z]{2} ?\d{4} ([A-Z]{4})\b/.exec(folded)?.[1];
  if (!location) throw new Refusal('it names no aerodrome');

  // Each runway has its own time of assessment, and the newest dates the message.
  const assessments =
    folded.slice(folded.indexOf('SNOWTAM')).match(/\b\d{8}(?= (?:C\)|RWY|\d\d[LCR]?\b))/g) ?? [];
  const validFrom = assessments
    .flatMap((digits) => readMonthTime(digits, now) ?? [])
    .sort()
    .pop();
  if (!validFrom) throw new Refusal('it has no runway with a time of assessment such as 01100530');

  return shortLivedNotice({ type: 'SNOWTAM', location, number, text, validFrom });
}

// The FIRs with active volcanoes, for an ASHTAM that gives only a name
const CODES_BY_NAME = {
  ANCHORAGE: 'PAZA',
  BOGOTA: 'SKED',
  CANARIAS: 'GCCC',
  FUKUOKA: 'RJJJ',
  GUAYAQUIL: 'SEFG',
  JAKARTA: 'WIIF',
  LIMA: 'SPIM',
  MANILA: 'RPHI',
  MEXICO: 'MMFR',
  'NEW ZEALAND': 'NZZC',
  PIARCO: 'TTZP',
  'PORT MORESBY': 'AYPM',
  REYKJAVIK: 'BIRD',
  ROMA: 'LIRR',
  'SANTA MARIA': 'LPPO',
  'UJUNG PANDANG': 'WAAF',
};

// Item A is "WAAF WIIF", "UJUNG PANDANG FIR (WAAF)" or "ROMA FIR", whose ROMA only looks like a code.
function firsInItemA(itemA: string): string[] {
  const named = Object.entries(CODES_BY_NAME).filter(([name]) => itemA.includes(name));
  if (named.length > 0) return named.map(([, code]) => code);
  const words = (/\((\w+)\)/.exec(itemA)?.[1] ?? itemA).split(/[ ,/]+/);
  return words.every((word) => /^[A-Z]{4}$/.test(word)) ? words : [];
}

// One notice for each FIR. Throws a Refusal when its FIR or its time can't be read.
export function readAshtam(text: string, now: Instant): Notice[] {
  const folded = foldText(text);
  const [, headingFir, headingTime] = /^VA[A-Z]{2} ?\d{4} ([A-Z]{4}) (\d{8})\b/.exec(folded) ?? [];
  const items = letteredItems(folded);

  const firs = uniq(compact([headingFir, ...firsInItemA(items.A ?? '')]));
  if (firs.length === 0)
    throw new Refusal('neither its heading nor item A gives the four-letter code of its FIR');

  // Item B dates the eruption, which can be days before this message.
  const digits = headingTime ?? items.B?.replace(/\D/g, '') ?? '';
  const validFrom = readFullTime(digits) ?? readMonthTime(digits, now);
  if (!validFrom) throw new Refusal('its time (item B) is missing or is not a time such as 01100530');

  const number = /\bASHTAM ([\d/]+)/.exec(folded)?.[1] ?? null;
  return firs.map((location) => shortLivedNotice({ type: 'ASHTAM', location, number, text, validFrom }));
}
