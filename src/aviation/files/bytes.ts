import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { ChartFormat } from '@/aviation/briefing/briefing-schema';

type BinaryFormat = Exclude<ChartFormat, 'txt'> | 'zip';

const SIGNATURES: [BinaryFormat, string][] = [
  ['zip', 'PK\x03\x04'],
  ['png', '\x89PNG'],
  ['jpeg', '\xff\xd8\xff'],
  ['gif', 'GIF8'],
  ['pdf', '%PDF-'],
];

export function binaryFormatOf(bytes: Uint8Array): BinaryFormat | null {
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  return SIGNATURES.find(([, signature]) => start.startsWith(signature))?.[0] ?? null;
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
}

// No text holds a zero character, and nearly every binary file does.
export function isText(decoded: string): boolean {
  return !decoded.includes('\0');
}
