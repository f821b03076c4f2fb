const DESIGNATOR = '\\d\\d?[LCR]?(?: ?[/-] ?\\d\\d?[LCR]?)?\\b';
const RUNWAY = '(?:RWYS?|RUNWAYS?|PISTE)(?: NR|:)?[ -]?';

// "RWY 01L/19R", "RWY 01 AND RWY 19", or a runway with no number
export const RUNWAYS = new RegExp(
  `\\b${RUNWAY}(?:${DESIGNATOR}(?:(?:,| AND| &) (?:${RUNWAY})?${DESIGNATOR})*|\\b)`,
);
const EVERY_LIST = new RegExp(RUNWAYS, 'g');
const EVERY_DESIGNATOR = new RegExp(DESIGNATOR, 'g');

// ["01L/19R", "08"]
export function runwaysNamedIn(words: string): string[] {
  const designators = words.match(EVERY_LIST)?.join().match(EVERY_DESIGNATOR);
  return designators?.map((name) => name.replace(/ ?[/-] ?/, '/')) ?? [];
}

export function withoutRunways(words: string): string {
  return words.replace(EVERY_LIST, '');
}

// "9/27" -> ["09", "27"]
export function endsOf(runway: string): string[] {
  return runway.split('/').map((end) => end.replace(/^\d(?!\d)/, '0$&'));
}

const OTHER_SIDE: Partial<Record<string, string>> = { L: 'R', C: 'C', R: 'L' };

// "01L" -> "19R"
export function otherEndOf(end: string): string {
  const number = ((parseInt(end, 10) + 17) % 36) + 1;
  return String(number).padStart(2, '0') + (OTHER_SIDE[end.slice(2)] ?? '');
}
