import { FAA_HEADING } from '@/core/aviation/notices/notice-text';

const LONGEST_QUOTE = 90;

// Item E, or what lies between an FAA heading and period. A notice from a flight folder is only its body.
export function bodyOf(text: string): string {
  if (FAA_HEADING.test(text))
    return text
      .replace(FAA_HEADING, '')
      .replace(/\s\d{10} ?-.{1,15}$/, '')
      .trim();
  const itemE = text.search(/[Ee]\)/);
  if (itemE < 0 || !/B\)\s*(?:\d\d|WIE)/i.test(text.slice(0, itemE))) return text;
  const body = text.slice(itemE + 2).trim();
  return text.startsWith('(') ? body.replace(/\)$/, '') : body;
}

// Columns set out with spaces or bars, on more than one line
export function isTable(text: string): boolean {
  return text.split('\n').filter((line) => /\S(?: {3,}|\t| *\| *)\S|\w {2}\S+ {2}\w/.test(line)).length > 1;
}

// Feeds break lines at about 69 characters, which a phone would break again. A break is meant after a
// short line or a full stop, and before a list item or a line that opens like the last.
export function reflow(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/^(?=(\S+ ))(.{40,}[^.:\n])\n(?!\1|[-\n]|\(?\w{1,2}[.)] )/gm, '$2 ');
}

export function shorten(words: string): string {
  return words.length <= LONGEST_QUOTE ? words : `${words.slice(0, LONGEST_QUOTE).replace(/ \S*$/, '')}…`;
}

// A heading for what we cannot safely put in other words
export function quote(words: string): string {
  return `“${shorten(words.trim().replace(/ ?\.$/, ''))}”`;
}
