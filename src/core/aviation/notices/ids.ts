import { foldText, textHash } from '@/core/aviation/message-text';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import type { Instant } from '@/core/aviation/time';

type SigmetName = { fir: string; issuer: string; sequence: string; validTo: Instant };

// Several messages may share one number: the parts of a long NOTAM, or two SIGMETs. Their ids differ only
// after this mark, so none overwrites another and one cancellation reaches them all.
const SHARED_NUMBER_MARK = '__';

// The id that a cancellation of this message names
export function quotedIdOf(id: string): string {
  return id.split(SHARED_NUMBER_MARK)[0] ?? id;
}

// ('A', '123', '2027') -> A0123/27
export function notamNumber(series: string, serial: string, year: string): string {
  return `${series}${serial.padStart(4, '0')}/${year.slice(-2)}`;
}

export function noticeId(notice: Pick<Notice, 'type' | 'location' | 'number' | 'text'>): string {
  const { type, location, number, text } = notice;
  // SNOWTAM and ASHTAM numbers start again each year, and a correction keeps its number.
  if (number === null || type === 'SNOWTAM' || type === 'ASHTAM') return idFrom(location, textHash(text));
  const part = partOf(foldText(text));
  return notamId(location, number, foreignOfficeOf(notice)) + (part === 1 ? '' : SHARED_NUMBER_MARK + part);
}

// "PART 2 OF 3", "PART 2/3", or the B of A1234/27B03
function partOf(folded: string): number {
  const letter = /^\(?[A-Z]\d{4}\/\d\d([A-Z])\d\d/.exec(folded)?.[1];
  if (letter) return letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  return Number(/\bPART (\d\d?)(?: OF |\/)\d/.exec(folded)?.[1] ?? 1);
}

// A code's first two letters name its state, or its first alone in the largest states.
function stateOf(code: string): string {
  return code.slice(0, /^[CKUYZ]/.test(code) ? 1 : 2);
}

// In the Q-line. An aerodrome has one office, even where that is abroad.
const AERODROME_SCOPE = /\/ ?A[EW]? ?\/ ?\d{3} ?\//i;

// Two states may issue notices for one FIR. Some feeds then name the office first: WRRR-A0392/26.
export function foreignOfficeOf({
  type,
  location,
  text,
}: Pick<Notice, 'type' | 'location' | 'text'>): string | null {
  const office = /^\(? ?([A-Z]{4})-/i.exec(text)?.[1]?.toUpperCase();
  if (!office || stateOf(office) === stateOf(location)) return null;
  return type === 'NOTAM' && AERODROME_SCOPE.test(text) ? null : office;
}

// Numbers repeat between states, so the place is part of the id.
export function notamId(location: string, number: string, foreignOffice: string | null = null): string {
  return foreignOffice ? idFrom(location, foreignOffice, number) : idFrom(location, number);
}

// Of two notices in one file with one number and different words, neither may overwrite the other.
export function withDistinctIds(notices: Notice[]): Notice[] {
  const firstTexts = new Map<string, string>();
  return notices.map((notice) => {
    const firstText = firstTexts.get(notice.id);
    if (firstText === undefined) firstTexts.set(notice.id, notice.text);
    if (firstText === undefined || wordingHash(firstText) === wordingHash(notice.text)) return notice;
    return { ...notice, id: notice.id + SHARED_NUMBER_MARK + wordingHash(notice.text) };
  });
}

// Feeds differ in their spaces and stops.
function wordingHash(text: string): string {
  return textHash(text.replace(/\W/g, ''));
}

export function sigmetId({ fir, text, validTo }: Pick<Sigmet, 'fir' | 'text' | 'validTo'>): string {
  const [message, issuer, sequence] = /\b([A-Z]{4}) SIGMET (.{1,20}?) VALID\b.*/.exec(foldText(text)) ?? [];
  if (!message || !issuer || !sequence) return idFrom(fir, textHash(text));

  return quotedSigmetId({ fir, issuer, sequence, validTo }) + SHARED_NUMBER_MARK + wordingHash(message);
}

// Sequences start again each day. A cancellation may quote only what is left of the period, so the id
// takes its end, and may write B01 as B1 or NR B1.
export function quotedSigmetId({ fir, issuer, sequence, validTo }: SigmetName): string {
  const plainSequence = sequence.replace(/^NR|\W/g, '').replace(/\d+/, (digits) => String(Number(digits)));
  return idFrom(fir, issuer, plainSequence, validTo.slice(0, 16));
}

function idFrom(...parts: string[]): string {
  return parts.join('_').replace(/\W/g, '-').slice(0, 100);
}
