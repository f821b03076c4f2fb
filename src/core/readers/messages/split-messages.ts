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
import { readLines, type Line } from '@/core/readers/messages/read-lines';

export type RawMessage = {
  kind: MessageKind;
  // Counted from 1
  lineNumber: number;
  text: string;
  // The NOAA date line above it, and the WMO heading of its bulletin
  dateLine: string | null;
  bulletin: string | null;
};

type Draft = Pick<RawMessage, 'kind' | 'dateLine' | 'bulletin'> & { lines: [Line, ...Line[]] };

// A closing bracket, or an FAA notice's period
const END_OF_NOTICE = /(?:\)|-\d{10}(?:EST)?|-PERM)$/;
const NOTICE_KINDS: MessageKind[] = ['notam', 'faaNotam', 'snowtam', 'ashtam'];

// Every line ends up in a message, if only an unknown one, unless it is a heading, framing or a title.
export function splitMessages(text: string): RawMessage[] {
  const lines = readLines(text);
  const drafts: Draft[] = [];
  let open: Draft | null = null;
  let dateLine: string | null = null;
  let bulletin: string | null = null;

  for (const [index, line] of lines.entries()) {
    if (DATE_LINE.test(line.upper)) {
      [open, dateLine] = [null, line.upper];
    } else if (BULLETIN_HEADING.test(line.upper)) {
      [open, bulletin] = [null, line.upper];
    } else {
      const kind = kindStartedBy(line, lines[index + 1], open);
      if (!kind && open && continues(open, line)) {
        open.lines.push(line);
      } else if (kind || !isFramingOrTitle(line.upper)) {
        open = { kind: kind ?? 'unknown', lines: [line], dateLine, bulletin };
        drafts.push(open);
        dateLine = null;
      }
    }
  }
  return drafts.filter((draft, index) => !isTitle(draft, index === 0 && drafts.length > 1)).map(finish);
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
  return startOf(`${line.upper} ${next?.upper ?? ''}`, isInFreeText);
}

function lastLineOf({ lines }: Draft): string {
  return lines[lines.length - 1]?.upper ?? '';
}

// A notice may start at its Q-line or at "(SNOWTAM", but not when the lines above are its own heading.
function isRestOfHeading({ kind, lines }: Draft, line: Line): boolean {
  if (lines.length > 4) return false;
  const heading = lines.map(({ upper }) => upper).join(' ');
  if (line.upper.startsWith('Q)')) return kind === 'notam' && !heading.includes('A)');
  if (line.upper.startsWith('A)')) return kind !== 'faaNotam' && !/A\)|\d\/\d\/\d/.test(heading);
  return /^\(?(?:SNOW|ASH)TAM/.test(line.upper) && /^(?:SW|VA)/.test(heading) && lines.length === 1;
}

function continues(open: Draft, line: Line): boolean {
  const { kind, lines } = open;
  // A notice is free text, with blank lines of its own, so it runs until the next message.
  if (NOTICE_KINDS.includes(kind)) return true;
  if (lastLineOf(open).endsWith('=') || isFramingOrTitle(line.upper)) return false;
  if (kind === 'unknown' || hasCode(line.upper)) return true;
  // A word in mixed case or a closing colon marks a title.
  if (/^[A-Z][a-z]{2}|:$/.test(line.text)) return false;
  const isCoded = /\d|=$/.test(line.upper) || line.upper.split(' ').some(isKnownGroup);
  const isInRemarks = !line.followsBlank && lines.slice(-3).some(({ upper }) => upper.includes('RMK'));
  return kind === 'sigmet' || isCoded || isInRemarks;
}

// Text without codes is a title at the top of the file, and further down when it ends in a colon.
// A bare number is a bulletin's place in its sequence.
function isTitle({ kind, lines }: Draft, isAtTop: boolean): boolean {
  const isTitleLine = ({ upper }: Line): boolean =>
    /^\d+$/.test(upper) || (!hasCode(upper) && (isAtTop || upper.endsWith(':')));
  return kind === 'unknown' && lines.every(isTitleLine);
}

function finish({ lines, ...message }: Draft): RawMessage {
  // The framing and the title of the next message are not the tail of this one. A title stands apart,
  // since a notice may well end "SEE\nNOTAM".
  const tailStart = dropRightWhile(lines, ({ upper }) => isFramingOrTitle(upper)).length;
  const cut = lines.findIndex(
    (line, index) =>
      index > 0 && index >= tailStart && (line.followsBlank || /^(?:NNNN|[-=*_]+)$/.test(line.upper)),
  );
  const text = (cut < 0 ? lines : lines.slice(0, cut)).map((line) => line.text).join('\n');
  return { ...message, lineNumber: lines[0].number, text: text.replace(/\s?=$/, '') };
}
