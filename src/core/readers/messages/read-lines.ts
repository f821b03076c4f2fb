import { BULLETIN_HEADING } from '@/core/readers/messages/line-kinds';

export type Line = { number: number; text: string; upper: string; followsBlank: boolean };

// Bulletins end their lines with two carriage returns, and some SNOWTAMs with one and no line feed.
const LINE_END = /\r\r\n|\r\n|[\r\n\f\u0085\u2028]/;

// The gap before a message that starts in the middle of a line
const MID_LINE_STARTS = [
  // A report or a SIGMET after the "=" that ends the last
  /(?<==) ?(?=(?:[A-Z]{3,5} ){0,2}\w{4} (?:\d{6}Z|NIL|SIGMET))/,
  // METAR ESSA 101220Z
  /(?<!TAF|AMD|COR) (?=(?:METAR|SPECI|TAF) (?:AMD |COR )?\w{4} \d{6}Z)/,
  // ESSA 101220Z 24005KT, after the last group of another report
  /(?<=\d|NOSIG) (?=[A-Z]{4} \d{6}Z (?:AUTO )?\w{5,8}(?:KT|MPS))/,
  // A1234/27 NOTAMN, unless free text only quotes it
  / (?=\(?[A-Z]\d{4}\/\d\d NOTAM[NRC](?: \S{8})?(?: Q\)|$))/,
  // !JFK 01/023
  / (?=!\w{3,4} \d+\/\d)/,
];
const MID_LINE_START = new RegExp(MID_LINE_STARTS.map(({ source }) => source).join('|'), 'i');

// The lines that hold something, with single spaces, and with every heading at the start of its own.
export function readLines(text: string): Line[] {
  const lines: Line[] = [];
  let followsBlank = false;
  text.split(LINE_END).forEach((written, index) => {
    // Control characters frame a telex bulletin, and colour codes come with text saved from a terminal.
    const plain = written
      .replace(/\u001b\[[\d;]*[mK]|[^!-~\u00a1-\uffff]|\s/g, ' ')
      .replace(/ {2,}/g, ' ')
      .trim();
    const heading = BULLETIN_HEADING.exec(plain)?.[0] ?? '';
    for (const piece of [heading.trim(), ...plain.slice(heading.length).split(MID_LINE_START)]) {
      if (piece) lines.push({ number: index + 1, text: piece, upper: piece.toUpperCase(), followsBlank });
    }
    followsBlank = plain === '';
  });
  return lines;
}
