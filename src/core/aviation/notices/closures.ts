import { compact, uniq } from 'es-toolkit';

// Finds a closed aerodrome or runway in a NOTAM's words. Most texts that end "RWY 06/24 CLSD" close a
// taxiway and only use the runway to say where.

export const AERODROME_CLOSED = 'Aerodrome closed';

const CLOSED = /\b(?:CLSD|CLOSED|CL(?= DUE)|CLOSURE(?! OF| MARK| LGT)|FERMEE?\b)/;
// A statement ends at a full stop or at the state of some other facility.
const END_OF_STATEMENT = /[.;](?: |$)|\bU\/S\b|\bUNSERVICEABLE\b|\bAVBL\b|\bAVAILABLE\b/;
const CONDITIONAL = /\b(?:WHEN|WHENEVER|WHILE|IF|UNLESS|IN CASE OF|DURING RWY)\b[^,]*$/;

// What may stand between a subject and its state: "RWY 09 WILL BE TEMPO CLSD", "RWY 09 DUE TO WIP CLSD"
const LINKING_WORDS = [
  'IS|ARE|WILL|SHALL|HAS|TO|BE|BEEN|REMAINS?',
  'NOW|STILL|TEMPO?|TEMPORARILY|TEMPORARY|PERM|PERMANENTLY|COMPLETELY|FULLY|TOTALLY',
  'DUE|WIP|MAINT',
].join('|');
const VERB = `(?:[ :,-]|\\b(?:${LINKING_WORDS})\\b)*`;
const ONLY_VERB = new RegExp(`^(?: \\([^)]*\\))?${VERB}$`);
// Perhaps with its code in brackets
const AERODROME = new RegExp(
  `\\b(?:AD|AP|ARPT|AERODROME|AIRPORT|AIRFIELD|AIRSTRIP)\\b(?: \\(\\w+\\))?${VERB}$`,
);

const DESIGNATOR = '\\d\\d?[LCR]?(?: ?[/-] ?\\d\\d?[LCR]?)?\\b';
const RUNWAY = '(?:RWYS?|RUNWAYS?|PISTE)(?: NR|:)?';
// RWY 01L/19R, or RWY 01 AND RWY 19, or a runway with no number
const RUNWAYS = new RegExp(
  `\\b${RUNWAY}(?: ?(${DESIGNATOR}(?:(?:,| AND| &) (?:${RUNWAY} ?)?${DESIGNATOR})*)|\\b)`,
  'g',
);

// These count only where the subject opens its sentence, so that "ILS RWY 09 U/S" closes nothing.
const SENTENCE_START = '(?:^|\\. )(?:DUE (?:TO )?\\w+,? |TEMPO(?:RARY)? )?';
// "CLOSURE OF RWY 09", "CLSD RWY 09"
const STATE_FIRST = new RegExp(`${SENTENCE_START}(?:CLOSURE OF|CLSD|CLOSED):? ${RUNWAY} ?(${DESIGNATOR})`);
const UNUSABLE = '(?:NOT |UN)(?:AVBL|AVAILABLE|USABLE|SERVICEABLE)|U/S|OUT OF SER|WITHDRAWN';
// "NOT AVBL FOR OPS" is a closure. "NOT AVBL FOR TAX" and "NOT AVBL FOR OPS OF CODE F" are only limits.
const EVERY_USE = '(?:(?:ALL )?OPS|ALL TFC|USE|MAINT|LDG AND TKOF|TKOF AND LDG)(?! OF| BY)';
const FOR_SOME_USE = ` (?:FOR|TO|AS) (?!${EVERY_USE})`;
const OUT_OF_USE = new RegExp(
  `${SENTENCE_START}${RUNWAY} ?(${DESIGNATOR})${VERB}(?:${UNUSABLE})(?!${FOR_SOME_USE})`,
);
const AERODROME_OUT_OF_USE = new RegExp(
  `${SENTENCE_START}(?:AD|AERODROME|AIRPORT|ALL FLT)(?: OPS)?${VERB}(?:${UNUSABLE}|SUSPENDED)(?: DUE|[.)]|$)`,
);

const OTHER_FACILITY =
  /\b(?:TWY|TAXIWAY|TXL|TAXILANE|APRON|APN|RAMP|STAND|PAD|BAY|EXIT|ENTRY|RET|HOLDING|HLDG|ROAD|STOPWAY|SWY|TWR|OFFICE|TERMINAL|HELIPAD|AREA|INT|INTERSECTION)S?\b/;
const SAYS_WHERE = /\b(?:BTN|BETWEEN|INT|INTERSECTION)\b|\b(?:TO|OF|FOR|AT|ON|FM|FROM|END) (?:THE )?$/;
const AND_OTHERS = /^(?:,| AND| INCL| INCLUDING) (?:ALL |ASSOCIATED )*(?:TWY|TAXIWAY|APRON)/;
// "FIRST 300M OF RWY 09"
const PART_BEFORE = /\b(?:PART|PORTION|\d+ ?(?:M|FT)) OF (?:THE )?$/;
// "RWY 09 BTN TWY A AND TWY B", "RWY 09 EAST OF TWY A", "RWY 09 W 1000FT"
const PART_AFTER = /^ (?:BTN |BETWEEN |FM |FROM |PARTLY |PARTIALLY |\w+ OF |\w+ \d+ ?(?:M|FT) $)/;
// Enough for the longest list of taxiways, and it bounds the work on a very long text.
const MAX_SUBJECT_CHARACTERS = 600;

// "Aerodrome closed", "Runway 01/19 closed", "Runway 09 partly closed", or null.
export function closureIn(body: string, airfieldCode: string | null): string | null {
  const subjects = body
    .split(CLOSED)
    .slice(0, -1)
    .map((before) => before.slice(-MAX_SUBJECT_CHARACTERS).split(END_OF_STATEMENT).pop() ?? '')
    .filter((subject) => !CONDITIONAL.test(subject));
  // "ESSA CLSD" says the same as "AD CLSD".
  const asAerodrome = (subject: string): string => subject.replace(airfieldCode ?? 'AD', 'AD');
  if (subjects.map(asAerodrome).some(closesAerodrome) || AERODROME_OUT_OF_USE.test(body))
    return AERODROME_CLOSED;

  const closures = subjects.flatMap(closedRunways);
  const outOfUse = (OUT_OF_USE.exec(body) ?? STATE_FIRST.exec(body))?.[1];
  if (outOfUse) closures.push({ name: outOfUse, isWhole: true });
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
    if (ONLY_VERB.test(after) || (AND_OTHERS.test(after) && !SAYS_WHERE.test(before))) {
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
  const isListedOrExplained = /(?:,| AND) $|^ ?DUE\b/.test(before);
  return SAYS_WHERE.test(before) || !isListedOrExplained;
}

function nameOf([, list = '']: RegExpMatchArray): string {
  return list
    .split(/,|AND|&/)
    .map((runway) => runway.replace(/RWYS?|RUNWAYS?| /g, ''))
    .join(', ');
}
