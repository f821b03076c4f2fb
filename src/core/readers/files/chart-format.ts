import type { ChartFormat } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';
import { binaryFormatOf, checkEncoding, decodeText, isText } from '@/core/readers/files/bytes';

const TAIL_BYTES = 1024;

// The end of a file, without the zeros and blanks that some writers pad it with
function tailOf(bytes: Uint8Array): string {
  const end = bytes.findLastIndex((byte) => byte > 0x20) + 1;
  return String.fromCharCode(...bytes.subarray(Math.max(end - TAIL_BYTES, 0), end));
}

function lastJpegMarker(bytes: Uint8Array, code: number): number {
  return bytes.findLastIndex((byte, index) => byte === code && bytes[index - 1] === 0xff);
}

const HAS_END_MARK: Record<Exclude<ChartFormat, 'txt'>, (bytes: Uint8Array) => boolean> = {
  png: (bytes) => tailOf(bytes).includes('IEND'),
  gif: (bytes) => tailOf(bytes).endsWith('\0;'),
  pdf: (bytes) => tailOf(bytes).includes('%%EOF'),
  // A thumbnail inside has an end (D9) of its own, so the end must follow the last start of a scan (DA).
  jpeg: (bytes) => lastJpegMarker(bytes, 0xd9) > lastJpegMarker(bytes, 0xda),
};

// Refuses what a phone can't show truly. It would draw half a picture with no sign that more is missing.
export function chartFormatOf(bytes: Uint8Array): ChartFormat {
  if (bytes.length === 0) throw new Refusal('The file is empty.');
  const format = binaryFormatOf(bytes) ?? 'txt';
  if (format === 'zip' || (format === 'txt' && !isText(decodeText(bytes)))) {
    throw new Refusal('A chart or document must be a PNG, JPEG, GIF, PDF or plain text file.');
  }
  if (format === 'txt') checkEncoding(bytes);
  else if (!HAS_END_MARK[format](bytes)) throw new Refusal(`The ${format.toUpperCase()} file is cut short.`);
  return format;
}
