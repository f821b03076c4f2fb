import { compact } from 'es-toolkit';

import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';
import { checkLineCount, MAX_LINES } from '@/core/readers/files/limits';
import { BULLETIN_HEADING } from '@/core/readers/messages/line-kinds';

export type Line = { number: number; text: string; upper: string; followsBlank: boolean };

const MAX_LINE_CHARACTERS = 2_000_000;

// Bulletins end their lines with two carriage returns, and some SNOWTAMs with one and no line feed.
const LINE_END = /\r\r\n|\r\n|[\r\n\f\u0085\u2028]/;

// The gap before a message that starts in the middle of a line
const MID_LINE_STARTS = [
  // A report or a SIGMET after the "=" that ends the last
  /(?<==) ?(?=(?:[A-Z]{3,5} ){0,2}\w{4} (?:\d{6}Z|NIL|SIGMET))/,
  // METAR ESSA 101220Z
  /(?<!TAF|AMD|COR) (?=(?:METAR|SPECI|TAF) (?:AMD |COR |AUTO )?\w{4} \d{6}Z)/,
  // ESSA 101220Z 24005KT, after the last group of another report
  /(?<=\d|NOSIG) (?=[A-Z]{4} \d{6}Z (?:AUTO )?\w{5,8}(?:KT|MPS))/,
  // A1234/27 NOTAMN, unless free text only quotes it
  / (?=\(?[A-Z]\d{4}\/\d\d NOTAM[NRC](?: \S{8})?\s[QA]\))/,
  // !JFK 01/023
  / (?=!\w{3,5} [A-Z]?\d+\/\d)/,
  // A US product whose line ends were taken out
  / (?=CONVECTIVE SIGMET \d+[ECW] VALID|SIGMET [A-Z]+ \d+ VALID UNTIL|OUTLOOK VALID \d{6}-)/,
  /(?<= WA \d{6}) (?=AIRMET )/,
];
const MID_LINE_START = new RegExp(MID_LINE_STARTS.map(({ source }) => source).join('|'), 'i');

// Control characters frame a telex bulletin, and colour codes come with text saved from a terminal.
function plainLine(written: string): string {
  return written
    .replace(/\u001b\[[\d;]*[mK]|[^!-~\u00a1-\uffff]|\s/g, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}

// A NOTAM's number at the end of a line is a heading only if the next line starts its items.
function splitAtHeadings(line: string, nextLine: string): string[] {
  const heading = BULLETIN_HEADING.exec(line)?.[0] ?? '';
  const pieces = `${line.slice(heading.length)}\n${nextLine.slice(0, 2)}`.split(MID_LINE_START);
  return compact([heading.trim(), ...pieces.map((piece) => piece.replace(/\n.*/, ''))]);
}

// The lines that hold something, with single spaces, and with every heading at the start of its own.
export function readLines(text: string): Line[] {
  const written = text.split(LINE_END, MAX_LINES + 1);
  checkLineCount(written.length);
  if (written.some(({ length }) => length > MAX_LINE_CHARACTERS)) {
    throw new Refusal(`A line is over the limit of ${formatFigure(MAX_LINE_CHARACTERS)} characters.`);
  }
  const plain = written.map(plainLine);
  const lines: Line[] = [];
  plain.forEach((line, index) => {
    const followsBlank = plain[index - 1] === '';
    for (const piece of splitAtHeadings(line, plain[index + 1] || (plain[index + 2] ?? ''))) {
      lines.push({ number: index + 1, text: piece, upper: piece.toUpperCase(), followsBlank });
      checkLineCount(lines.length);
    }
  });
  return lines;
}
