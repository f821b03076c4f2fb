import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';

const MEGABYTE = 1024 * 1024;

export const MAX_XML_DEPTH = 64;
export const MAX_WAYPOINTS = 2000;
export const MAX_FOLDER_MEMBERS = 500;
export const MAX_LINES = 1_000_000;

const SIZE_LIMITS = {
  file: { megabytes: 20, subject: 'The file' },
  xml: { megabytes: 5, subject: 'The XML' },
  unpacked: { megabytes: 100, subject: 'Unpacked, the folder' },
};

export const MAX_FILE_BYTES = SIZE_LIMITS.file.megabytes * MEGABYTE;

export function checkSize(kind: keyof typeof SIZE_LIMITS, sizeBytes: number): void {
  const { megabytes, subject } = SIZE_LIMITS[kind];
  if (sizeBytes > megabytes * MEGABYTE) throw new Refusal(`${subject} is over the limit of ${megabytes} MB.`);
}

export function checkLineCount(count: number): void {
  if (count > MAX_LINES) throw new Refusal(`The file is over the limit of ${formatFigure(MAX_LINES)} lines.`);
}
