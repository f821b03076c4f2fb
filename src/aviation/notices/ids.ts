import { foldText, versionOf } from '@/aviation/feeds/message-text';
import type { Notice, Sigmet } from '@/aviation/notices/notice-schema';
import type { Instant } from '@/aviation/time/instant';

type SigmetName = { fir: string; issuer: string; sequence: string; validTo: Instant };

// ('A', '123', '2027') -> A0123/27
export function notamNumber(series: string, serial: string, year: string): string {
  return `${series}${serial.padStart(4, '0')}/${year.slice(-2)}`;
}

export function noticeId(notice: Pick<Notice, 'type' | 'location' | 'number' | 'text'>): string {
  const { type, location, number, text } = notice;
  // SNOWTAM and ASHTAM numbers start again each year, and a correction keeps its number.
  if (number === null || type === 'SNOWTAM' || type === 'ASHTAM') return idFrom(location, versionOf(text));
  // The parts of a long NOTAM share one number, and must not overwrite each other.
  const part = /\bPART (\d\d?) OF \d/i.exec(text)?.[1] ?? '1';
  return notamId(location, Number(part) === 1 ? number : `${number} ${part}`);
}

// Numbers repeat between states, so the place is part of the id.
export function notamId(location: string, number: string): string {
  return idFrom(location, number);
}

export function sigmetId({ fir, text, validTo }: Pick<Sigmet, 'fir' | 'text' | 'validTo'>): string {
  const [, issuer, sequence] = /\b([A-Z]{4}) SIGMET (.{1,20}?) VALID\b/.exec(foldText(text)) ?? [];
  return issuer && sequence
    ? namedSigmetId({ fir, issuer, sequence, validTo })
    : idFrom(fir, versionOf(text));
}

// Sequences start again each day. A cancellation may quote only what is left of the period, so the id
// takes its end, and may write B01 as B1.
export function namedSigmetId({ fir, issuer, sequence, validTo }: SigmetName): string {
  const plainSequence = sequence.replace(/ /g, '').replace(/\d+/, (digits) => String(Number(digits)));
  return idFrom(fir, issuer, plainSequence, validTo.slice(0, 16));
}

function idFrom(...parts: string[]): string {
  return parts.join('_').replace(/\W/g, '-').slice(0, 128);
}
