import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { ChartFormat } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';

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

function decoderFor(bytes: Uint8Array, options?: { fatal: boolean }): InstanceType<typeof TextDecoder> {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
  // The Encoding Standard's name for those that it has retired, such as ISO-2022-KR
  if (encoding === 'replacement') throw new Refusal("The file's encoding cannot be read. Save it as UTF-8.");
  return new TextDecoder(encoding, options);
}

export function decodeText(bytes: Uint8Array): string {
  return decoderFor(bytes).decode(bytes);
}

// Refuses text of which `decodeText` loses characters.
export function checkEncoding(bytes: Uint8Array): void {
  const decoder = decoderFor(bytes, { fatal: true });
  try {
    decoder.decode(bytes);
  } catch (cause) {
    throw new Refusal(
      'The file has characters that are not UTF-8. It may be Windows-1252: save it as UTF-8.',
      { cause },
    );
  }
}

// No text holds a zero character, and nearly every binary file does.
export function isText(decoded: string): boolean {
  return !decoded.includes('\0');
}
