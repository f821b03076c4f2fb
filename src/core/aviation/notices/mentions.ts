import { AERODROME, FACILITIES, FIR, RUNWAY, type Facility } from '@/core/aviation/notices/facilities';
import { RUNWAYS, runwaysNamedIn, withoutRunways } from '@/core/aviation/notices/runway-names';
import { cutAt, type State } from '@/core/aviation/notices/statements';

// Finds what a statement is about, and how well its wording is understood.

export type Mention = {
  facility: Facility;
  runways: string[];
  // Only "plain" may be put in other words. "wordy" has a name or a remark as well.
  wording: 'plain' | 'wordy' | 'unclear';
};

// A facility's own words, with what stands before its preposition and after the next one
type Phrase = { words: string; lead: string; where: string };

const PREPOSITIONS =
  'BTN|BETWEEN|FM|FROM|TO|OF|FOR|AT|ON|IN|WI|WITHIN|WITH|VIA|ABM|ADJ|NEAR|INT|INTERSECTION';
const BEFORE_PREPOSITION = new RegExp(`[ (](?=(?:${PREPOSITIONS})\\b)`, 'g');
const ENDS_IN_PREPOSITION = new RegExp(`\\b(?:${PREPOSITIONS}|END|THR) $`);
const LAST_RUNWAY = new RegExp(`(?:^| )(\\S+ )(${RUNWAYS.source})$`);

const BETWEEN_LISTED = /, ?(?! ?\d)| (?:AND|&|INCL\w*) (?!\d\d\b)/g;

// In "TWY A CLSD BTN TWY B AND RWY 09, TWY C CLSD", the runway belongs to the first statement.
const END_OF_EARLIER = /^(?:BTN|BETWEEN) [^,]*, ?/;
const PART = /\b(?:PART|PARTLY|PARTIALLY|PORTION|SEGMENT|\d+ ?(?:M|FT))\b/;
// "LDG ON RWY 09" and "RWY 09 AT EXAMPLE AIRPORT" narrow nothing down.
const WHOLE_PLACE = new RegExp(
  `^(?:|OF \\w+|(?:AT|OF) [^,]*${AERODROME.words.source}|(?:ON|FM|FROM) ${RUNWAYS.source})$`,
);

// However it is put, these close a FIR or some of it.
const OF_FIR =
  /(?:\bAIRSPACE|^(?:ALL )?(?:FLT|FLIGHT|TFC)S? (?:WI|WITHIN|IN))\b\D*\b[FU]IR\b\D{0,30}$|\b[FU]IR PART\w*LY$/;
// What tells one aid or taxiway from the next: 'IABC' FREQ 109.5 MHZ, B2
const IDENTIFIERS = /\b\w*\d\w*|'\w+'|\b(?:[A-Z]{1,2}|I[A-Z]{2,3}|FREQ|[KM]HZ|AND)\b/g;

// What is named first is lost, and the rest says where: "TWY A BTN TWY B AND RWY 09" is only a taxiway.
export function mentionsIn(subject: string, state: State): Mention[] {
  if (OF_FIR.test(subject)) return [{ facility: FIR, runways: [], wording: 'wordy' }];

  const pieces = cutAt(subject.replace(END_OF_EARLIER, ''), BEFORE_PREPOSITION);
  for (const [index, piece] of pieces.entries()) {
    const facility = facilityOf(piece);
    if (!facility) continue;
    const lead = pieces.slice(0, index).join(' ');
    const where = pieces.slice(index + 1).join(' ');
    const mayBeList = facility.isListed || (state === 'closed' && facility !== RUNWAY);
    const mentions = (mayBeList ? cutAt(piece, BETWEEN_LISTED) : [piece]).flatMap((words) => {
      const listed = words === piece ? facility : facilityOf(words);
      const wording = listed && wordingOf(listed, { words, lead, where }, state);
      // Before a comma and another facility, an aerodrome only says where: "EXAMPLE AIRPORT, TWY A CLSD".
      const isAside =
        listed === AERODROME && facility !== AERODROME && wording !== 'plain' && piece.includes(`${words},`);
      return wording && !isAside ? { facility: listed, runways: runwaysNamedIn(words), wording } : [];
    });
    return mentions.some((mention) => mention.facility === RUNWAY)
      ? mentions
      : mentions.concat(strayRunway(subject, state));
  }
  return [];
}

function facilityOf(phrase: string): Facility | undefined {
  return FACILITIES.find(({ words }) => words.test(phrase));
}

// Null when the statement is about something else at the facility.
function wordingOf(
  facility: Facility,
  { words, lead, where }: Phrase,
  state: State,
): Mention['wording'] | null {
  const [before = '', rest = ''] = cutAt(words, facility.words);
  // It may be named twice, as in "AD ESSA".
  const remainder = rest.replace(facility.words, '');
  const after = facility.rank === 1 ? remainder : remainder.replace(IDENTIFIERS, '');
  const [countBefore, countAfter] = [countOtherWords(before), countOtherWords(after)];
  if (!lead && !where && countBefore + countAfter === 0) return after.includes('(') ? 'wordy' : 'plain';
  if (PART.test(`${lead} ${words}`)) return 'unclear';

  // "TURNS ON RWY 09", "CPDLC IN EXAMPLE FIR"
  if (ENDS_IN_PREPOSITION.test(before)) return state === 'closed' ? 'unclear' : null;
  if (facility.rank > 1) return 'unclear';
  // "RWY 27 BACK COURSE U/S"
  if (state !== 'closed' && countAfter > (state === 'unserviceable' ? 0 : 2)) return null;

  // "MAIN RWY 09 ASPH CLSD" and "EXAMPLE AIRPORT NOT AVBL" give names, but "XYZ RWY 09 NOT AVBL" may be an aid.
  const mayHaveName = state === 'closed' || (facility === AERODROME && state === 'not available' && !lead);
  const hasNameAfter =
    state === 'closed' && facility === RUNWAY && (countAfter === 1 || after.endsWith('(AD)'));
  const isWhole =
    (countBefore === 0 || mayHaveName) && (countAfter === 0 || hasNameAfter) && WHOLE_PLACE.test(where);
  return isWhole ? 'wordy' : 'unclear';
}

function countOtherWords(words: string): number {
  if (words === '') return 0;
  return (
    withoutRunways(words)
      .replace(/\b(?:ALL|OPS)\b|\([^)]*\)/g, '')
      .match(/\w+/g)?.length ?? 0
  );
}

// Two statements run together where only a line break parted them: "WIP ABM TWY C RWY 09 CLSD".
function strayRunway(subject: string, state: State): Mention[] {
  const [, wordBefore = '', runway] = (state === 'closed' && LAST_RUNWAY.exec(subject)) || [];
  if (!runway || wordBefore === 'AND ' || ENDS_IN_PREPOSITION.test(wordBefore) || facilityOf(wordBefore))
    return [];
  return [{ facility: RUNWAY, runways: runwaysNamedIn(runway), wording: 'unclear' }];
}
