import { compact, uniq } from 'es-toolkit';

// Finds a closed aerodrome or runway in a NOTAM's words. Most texts that end "RWY 06/24 CLSD" close a
// taxiway and only use the runway to say where.

export const AERODROME_CLOSED = 'Aerodrome closed';

const CLOSED = /\b(?:CLSD|CLOSED|CL(?= DUE))/;
// A statement ends at a full stop or at the state of some other facility.
const END_OF_STATEMENT = /[.;](?: |$)|\bU\/S\b|\bUNSERVICEABLE\b|\bAVBL\b|\bAVAILABLE\b/;
const CONDITIONAL = /\b(?:WHEN|WHENEVER|WHILE|IF|UNLESS)\b[^,]*$/;

const VERB =
  '(?:[ :,-]|\\b(?:IS|ARE|WILL|BE|REMAINS?|NOW|TEMPO|TEMPORARILY|TEMPORARY|PERM|PERMANENTLY|COMPLETELY)\\b)*';
const ONLY_VERB = new RegExp(`^(?: \\([^)]*\\))?${VERB}$`);
const AERODROME = new RegExp(`\\b(?:AD|AP|ARPT|AERODROME|AIRPORT|AIRFIELD|AIRSTRIP)\\b${VERB}$`);

const DESIGNATOR = '\\d\\d?[LCR]?(?: ?[/-] ?\\d\\d?[LCR]?)?\\b';
const RUNWAY = '(?:RWYS?|RUNWAYS?)';
// RWY 01L/19R, or RWY 01 AND RWY 19, or a runway with no number
const RUNWAYS = new RegExp(
  `\\b${RUNWAY}(?: ?(${DESIGNATOR}(?:(?:,| AND) (?:${RUNWAY} ?)?${DESIGNATOR})*)|\\b)`,
  'g',
);
const OUT_OF_USE = new RegExp(
  `(?:^|\\. )(?:CLOSURE OF ${RUNWAY} ?(${DESIGNATOR})|${RUNWAY} ?(${DESIGNATOR})${VERB}(?:NOT AVBL|NOT AVAILABLE|U/S)(?! FOR| TO))`,
);

const OTHER_FACILITY =
  /\b(?:TWY|TAXIWAY|TXL|TAXILANE|APRON|APN|RAMP|STAND|PAD|BAY|EXIT|ENTRY|RET|HOLDING|HLDG|ROAD|STOPWAY|SWY|TWR|OFFICE|TERMINAL|HELIPAD|AREA|INT|INTERSECTION)S?\b/;
const AND_OTHERS = /^(?:,| AND) (?:ALL |ASSOCIATED )*(?:TWY|TAXIWAY|APRON)/;
const PART_BEFORE = /\b(?:PART|PORTION|\d+ ?(?:M|FT)) OF (?:THE )?$/;
const PART_AFTER = /^ (?:BTN |BETWEEN |FM |FROM |PARTLY |PARTIALLY |\w+ OF |\w+ \d+ ?(?:M|FT) $)/;
// Enough for the longest list of taxiways, and it bounds the work on a very long text.
const MAX_SUBJECT_CHARACTERS = 600;

// "Aerodrome closed", "Runway 01/19 closed", "Runway 09 partly closed", or null.
export function closureIn(body: string): string | null {
  const subjects = body
    .split(CLOSED)
    .slice(0, -1)
    .map((before) => before.slice(-MAX_SUBJECT_CHARACTERS).split(END_OF_STATEMENT).pop() ?? '')
    .filter((subject) => !CONDITIONAL.test(subject));
  if (subjects.some(closesAerodrome)) return AERODROME_CLOSED;

  const closures = subjects.flatMap(closedRunways);
  const outOfUse = OUT_OF_USE.exec(body);
  if (outOfUse) closures.push({ name: outOfUse[1] ?? outOfUse[2] ?? '', isWhole: true });
  if (closures.length === 0) return null;

  const whole = closures.filter(({ isWhole }) => isWhole);
  const names = uniq(compact((whole.length > 0 ? whole : closures).map(({ name }) => name))).join(', ');
  return compact(['Runway', names, whole.length > 0 ? 'closed' : 'partly closed']).join(' ');
}

// The first runway that a text names: "01L/19R"
export function runwayNamedIn(body: string): string | null {
  return [...body.matchAll(RUNWAYS)].map(nameOf).find(Boolean) ?? null;
}

function closedRunways(subject: string): { name: string; isWhole: boolean }[] {
  return [...subject.matchAll(RUNWAYS)].flatMap((match) => {
    const before = subject.slice(0, match.index);
    const after = subject.slice(match.index + match[0].length);
    if (isOnlyALandmark(before)) return [];
    if (ONLY_VERB.test(after) || AND_OTHERS.test(after)) {
      return { name: nameOf(match), isWhole: !PART_BEFORE.test(before) };
    }
    return PART_AFTER.test(after) ? { name: nameOf(match), isWhole: false } : [];
  });
}

function closesAerodrome(subject: string): boolean {
  const match = AERODROME.exec(subject);
  return match !== null && !isOnlyALandmark(subject.slice(0, match.index));
}

// Judged by the words before a runway or aerodrome. "TWY A BTN TWY B AND RWY 09 CLSD" closes only the
// taxiway, but "TWY A AND RWY 09 CLSD" and "DUE TO WIP ON TWY A RWY 09 CLSD" close the runway.
function isOnlyALandmark(before: string): boolean {
  if (!OTHER_FACILITY.test(before)) return false;
  if (/\b(?:BTN|BETWEEN|INT|INTERSECTION)\b|\b(?:TO|OF|FOR|AT|ON|FM|FROM|END) (?:THE )?$/.test(before))
    return true;
  return !/(?:,| AND) $|^ ?DUE\b/.test(before);
}

function nameOf([, list = '']: RegExpMatchArray): string {
  return list
    .split(/,|AND/)
    .map((runway) => runway.replace(/RWYS?|RUNWAYS?| /g, ''))
    .join(', ');
}
