import { dropRightWhile } from 'es-toolkit';

import { isKnownGroup } from '@/core/aviation/weather/known-groups';
import {
  BULLETIN_HEADING,
  DATE_LINE,
  hasCode,
  isFramingOrTitle,
  startOf,
  type MessageKind,
} from '@/core/readers/messages/line-kinds';
import {
  bracketsAfter,
  FAA_PERIOD,
  FAA_VALIDITY,
  isLeftOpen,
  NO_BRACKETS,
  NOTICE_FOOTER,
  NUMBERED_LINE,
  PERIOD_IN_WORDS,
  SECTION_TITLE,
  type Brackets,
} from '@/core/readers/messages/notice-ends';
import { readLines, type Line } from '@/core/readers/messages/read-lines';

export type RawMessage = {
  kind: MessageKind;
  // Counted from 1
  lineNumber: number;
  text: string;
  // The NOAA date line above it, and the WMO heading of its bulletin
  dateLine: string | null;
  bulletin: string | null;
  // Its opening bracket never closes.
  isCutShort: boolean;
};

type Draft = Pick<RawMessage, 'kind' | 'dateLine' | 'bulletin'> & {
  lines: [Line, ...Line[]];
  brackets: Brackets;
};

// A closing bracket, or an FAA notice's period
const END_OF_NOTICE = /(?:\)|-\d{10}(?:EST)?|-PERM)$/;
const NOTICE_KINDS: MessageKind[] = ['notam', 'faaNotam', 'snowtam', 'ashtam'];
const PROSE_KINDS: MessageKind[] = ['usSigmet', 'notShown', 'unknown'];

// Framing of a long bulletin. In a notice the same words tell its parts apart.
const PART_LINE = /^\W*(?:END (?:OF )?)?PART \w+ OF \w+(?: PARTS)?\W*$/;
const MAX_TITLE_LINES = 3;
const MAX_FOOTER_LINES = 3;

// Every line ends up in a message, if only an unknown one, unless it is a heading, framing or a title.
function draftsOf(lines: Line[], hasSections: boolean): Draft[] {
  const drafts: Draft[] = [];
  let open: Draft | null = null;
  let dateLine: string | null = null;
  let bulletin: string | null = null;

  for (const [index, line] of lines.entries()) {
    if (DATE_LINE.test(line.upper)) {
      [open, dateLine] = [null, line.upper];
    } else if (BULLETIN_HEADING.test(line.upper)) {
      [open, bulletin] = [null, line.upper];
    } else if (!isProductCode(line, lines[index - 1], lines[index + 1])) {
      const kind = kindStartedBy(line, lines[index + 1], open);
      if (!kind && open && continues(open, line, hasSections)) {
        open.lines.push(line);
        open.brackets = bracketsAfter(open.brackets, line.upper, false);
      } else if (kind || !(isFramingOrTitle(line.upper) || PART_LINE.test(line.upper))) {
        const brackets = bracketsAfter(NO_BRACKETS, line.upper, true);
        open = { kind: kind ?? 'unknown', lines: [line], brackets, dateLine, bulletin };
        drafts.push(open);
        dateLine = null;
      }
    }
  }
  return drafts;
}

// One at a time, so that a file of a million stray words is never held as a million messages.
export function* splitMessages(text: string): Generator<RawMessage> {
  const hasSections = PERIOD_IN_WORDS.test(text);
  const drafts = draftsOf(readLines(text), hasSections);
  const messages = drafts.filter(
    (draft, index) => !isTitle(draft, drafts[index - 1], drafts[index + 1], hasSections),
  );
  for (const message of messages) yield finish(message, message === messages.at(-1));
}

// The US weather service puts a code such as TAFJFK between a bulletin's heading and its first message.
function isProductCode(line: Line, previous: Line | undefined, next: Line | undefined): boolean {
  if (!/^[A-Z][A-Z0-9]{3,5}$/.test(line.upper) || !BULLETIN_HEADING.test(previous?.upper ?? '')) return false;
  const isFirstWord = startOf(`${line.upper} ${next?.upper ?? ''}`, false) !== null;
  return !isFirstWord || startOf(next?.upper ?? '', false) !== null;
}

function kindStartedBy(line: Line, next: Line | undefined, open: Draft | null): MessageKind | null {
  // A lone METAR is a title when the next line has a keyword of its own, and otherwise that line's keyword.
  if (isFramingOrTitle(line.upper) && /^(?:METAR|SPECI|TAF)\b/.test(next?.upper ?? '')) return null;
  if (open?.kind === 'weather' && open.lines.length === 1 && isFramingOrTitle(lastLineOf(open))) return null;
  // "METAR data" names no station.
  if (/^(?:METAR|TAF) [A-Z]?[a-z]{3}/.test(line.text) && !hasCode(line.upper)) return null;
  const isInNotice = open !== null && NOTICE_KINDS.includes(open.kind);
  if (isInNotice && isRestOfHeading(open, line)) return null;
  const isInFreeText = isInNotice && !END_OF_NOTICE.test(lastLineOf(open));
  const twoLines = `${line.upper} ${next?.upper ?? ''}`;
  // A quoted number may be wrapped to the start of a line.
  const isQuoted =
    isInFreeText && /\b(?:REF|ORIG|SEE|REPLACES)$/.test(lastLineOf(open)) && !/[QA]\)|^!/.test(twoLines);
  const kind = startOf(twoLines, isInFreeText);
  return isQuoted && kind === 'notam' ? null : kind;
}

function lastLineOf({ lines }: Draft): string {
  return lines[lines.length - 1]?.upper ?? '';
}

// A notice may start at its Q-line or at "(SNOWTAM", but not when the lines above are its own heading.
function isRestOfHeading({ kind, lines }: Draft, line: Line): boolean {
  if (lines.length > 4) return false;
  const heading = lines.map(({ upper }) => upper).join(' ');
  if (line.upper.startsWith('Q)')) return kind === 'notam' && !/[QE]\)/.test(heading);
  if (line.upper.startsWith('A)')) return kind !== 'faaNotam' && !/A\)|\d\/\d\/\d/.test(heading);
  return /^\(?(?:SNOW|ASH)TAM/.test(line.upper) && /^(?:SW|VA)/.test(heading) && lines.length === 1;
}

function hasEnded({ kind, lines, brackets }: Draft): boolean {
  const lastLines = lines.slice(-MAX_FOOTER_LINES - 1).map(({ upper }) => upper);
  if (kind === 'faaNotam') return lastLines.some((line) => FAA_VALIDITY.test(line));
  return brackets.isBracketed && brackets.depth === 0 && lastLines.some((line) => /\)=?$/.test(line));
}

// A notice is free text, with blank lines of its own, so it runs until its form says that it has ended.
function continuesNotice(open: Draft, line: Line, hasSections: boolean): boolean {
  if (hasEnded(open)) return NOTICE_FOOTER.test(line.upper);
  if (!line.followsBlank) return true;
  if (open.kind === 'notam' && NUMBERED_LINE.test(line.upper) && FAA_PERIOD.test(line.upper)) return false;
  const isInCapitals = open.lines.at(-1)?.text === lastLineOf(open);
  return !(hasSections && isInCapitals && SECTION_TITLE.test(line.text));
}

function continues(open: Draft, line: Line, hasSections: boolean): boolean {
  const { kind, lines } = open;
  if (NOTICE_KINDS.includes(kind)) return continuesNotice(open, line, hasSections);
  if (lastLineOf(open).endsWith('=') || isFramingOrTitle(line.upper) || PART_LINE.test(line.upper))
    return false;
  if (PROSE_KINDS.includes(kind) || hasCode(line.upper)) return true;
  // A word in mixed case or a closing colon marks a title.
  if (/^[A-Z][a-z]{2}|:$/.test(line.text)) return false;
  const isCoded = /\d|=$/.test(line.upper) || line.upper.split(' ').some(isKnownGroup);
  const isInRemarks = !line.followsBlank && lines.slice(-3).some(({ upper }) => upper.includes('RMK'));
  return kind === 'sigmet' || isCoded || isInRemarks;
}

// Text without codes is a title at the top of the file, between notices, and when it ends in a colon.
// A bare number is a bulletin's place in its sequence.
function isTitle(
  { kind, lines }: Draft,
  previous: Draft | undefined,
  next: Draft | undefined,
  hasSections: boolean,
): boolean {
  const followsNotice = previous !== undefined && NOTICE_KINDS.includes(previous.kind);
  const headsNext = next !== undefined && (!previous || (followsNotice && lines.length <= MAX_TITLE_LINES));
  const isInTitlePlace = headsNext || (hasSections && followsNotice);
  const isTitleLine = ({ upper }: Line): boolean =>
    /^\d+$/.test(upper) || (!hasCode(upper) && (isInTitlePlace || upper.endsWith(':')));
  const mayBeNotice =
    followsNotice && lines.some(({ text }) => NUMBERED_LINE.test(text) || /^[^a-z(]*[.)]$/.test(text));
  return kind === 'unknown' && !mayBeNotice && lines.every(isTitleLine);
}

function finish({ lines, brackets, ...message }: Draft, isLast: boolean): RawMessage {
  // The framing and the title of the next message are not the tail of this one. A title stands apart,
  // since a notice may well end "SEE\nNOTAM".
  const tailStart = dropRightWhile(lines, ({ upper }) => isFramingOrTitle(upper)).length;
  const cut = lines.findIndex(
    (line, index) =>
      index > 0 && index >= tailStart && (line.followsBlank || /^(?:NNNN|[-=*_]+)$/.test(line.upper)),
  );
  const text = (cut < 0 ? lines : lines.slice(0, cut)).map((line) => line.text).join('\n');
  // With a message after it, one that ends in a bracket has only a stray one in its text.
  const isCutShort =
    NOTICE_KINDS.includes(message.kind) && isLeftOpen(brackets, text) && (isLast || !/\)=?$/.test(text));
  return { ...message, isCutShort, lineNumber: lines[0].number, text: text.replace(/\s?=$/, '') };
}
