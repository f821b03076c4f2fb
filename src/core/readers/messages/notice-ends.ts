// Where a notice ends. Its text is free, so only its own form can tell.

// Whether the notice opened with a bracket, and how many are open now
export type Brackets = { isBracketed: boolean; depth: number };

export const NO_BRACKETS: Brackets = { isBracketed: false, depth: 0 };

// The letter or number of an item, as in "B) 2701101200"
const ITEM = /(?:^| )(?:\w{1,2}|[IVX]{3,4})\)/;
const ITEM_AT_LINE_END = new RegExp(`${ITEM.source}[.=]?$`, 'm');

const BRACKET = new RegExp(`(${ITEM.source})|[()]`, 'g');

export function bracketsAfter(before: Brackets, line: string, isFirstLine: boolean): Brackets {
  const opens = (isFirstLine && line.startsWith('(')) || /\((?:SNOW|ASH)TAM(?: \d|$)/.test(line);
  if (before.isBracketed ? before.depth === 0 : !opens) return before;
  let { depth } = before;
  for (const [bracket, item] of line.matchAll(BRACKET)) {
    if (bracket === '(') depth += 1;
    else if (depth > (item ? 1 : 0)) depth -= 1;
  }
  return { isBracketed: true, depth };
}

// A closing bracket looks like an item's in a notice that ends "TWY B)".
export function isLeftOpen({ depth }: Brackets, text: string): boolean {
  const freeText = text.slice(text.search(/\bE\)/i) + 2);
  return depth > (ITEM_AT_LINE_END.test(freeText) ? 1 : 0);
}

const PERIOD = String.raw`\b(\d{10}|WIE)\s?-\s?(\d{10}(?:\s?EST)?|PERM|UFN)\b`;

export const FAA_PERIOD = new RegExp(PERIOD);

// The period that closes an FAA notice. One inside a sentence belongs to the text, and so do the hours
// in which a runway's condition is not monitored.
export const FAA_VALIDITY = new RegExp(
  String.raw`(?<!COND\sNOT\sMNT\s)${PERIOD}(?=[ .)=]*$| \(| END PART| CREATED)`,
  'm',
);

// What offices add below a notice that has ended
export const NOTICE_FOOTER = /^(?:\W*(?:END )?PART \d+ OF \d+\W*$|CREATED:|SOURCE:|[FG]\) |EST$|\d{10} ?-)/;

// "ZZZA 12/273", "M0009/26": a notice of some form that we don't know
export const NUMBERED_LINE = /^(?:!|(?:\S+ ){0,2}\S*(?:\b\d\d?\/\d{3,4}|\d{4}\/\d\d)\b)/;

// A briefing office's bulletin writes the period in words, and sorts its notices under titles.
export const PERIOD_IN_WORDS = /\b(?:FROM|DU) ?: ?\d/i;

// Notices are in capitals, and titles are not, apart from these few.
export const SECTION_TITLE =
  /^(?:NIL$|EN-ROUTE$|[A-Z]{4} [FU]IR .* [FU]IR$|(?:[A-Z]{4} (?:- )?)?[A-Z][a-zà-ÿ][^\d.]*$)/;
