import { gunzipSync } from 'node:zlib';

import { withDistinctIds } from '@/core/aviation/notices/ids';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { binaryFormatOf, decodeText } from '@/core/readers/files/bytes';
import { checkSize, MAX_FILE_BYTES } from '@/core/readers/files/limits';
import {
  mergeContent,
  readAlone,
  refuseIfNothingRead,
  withEncodingProblem,
  type ContentPart,
  type FileContent,
} from '@/core/readers/folder/file-content';
import { readFile } from '@/core/readers/folder/read-file';
import { readFeed } from '@/core/readers/messages/read-feed';

import { checkRecordCount, type DownloadRecord, type Page } from './download';
import { readJsonAnswer } from './json-answer';
import { readNoaaCsv } from './noaa-csv';
import { readNoaaXml } from './noaa-xml';

export type InputContent = FileContent & { page?: Page };

function withoutGzip(bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE') checkSize('file', Infinity);
    throw new Refusal('The gzip file is damaged or cut short.', { cause });
  }
}

// Each is read alone, so none can run into the next.
function readRecord({ text, time }: DownloadRecord, where: string, now: Instant): ContentPart {
  const sent = new Date(time ?? now);
  return readAlone(where, () => {
    const feed = readFeed(text, sent < new Date(now) ? sent.toISOString() : now);
    if (Object.values(feed).flat().length === 0) throw new Refusal('it holds no raw message');
    const placed = (reason: string): string => reason.replace(/^Line \d+/, where);
    return { ...feed, problems: feed.problems.map(placed), skipped: feed.skipped.map(placed) };
  });
}

// Takes the raw messages out of a provider's CSV, XML or JSON. Any other file is read as it is.
export function readDownload(file: Uint8Array, now: Instant): InputContent {
  const bytes = withoutGzip(file);
  const text = binaryFormatOf(bytes) ? '' : decodeText(bytes);
  const download = readJsonAnswer(text) ?? readNoaaXml(text) ?? readNoaaCsv(text);
  if (!download) return readFile(bytes, now);
  const { records, page } = download;
  checkRecordCount(records.length);
  const content = mergeContent(
    records.map((record, index) => readRecord(record, `Record ${index + 1}`, now)),
  );
  return {
    ...withEncodingProblem(bytes, refuseIfNothingRead(content)),
    notices: withDistinctIds(content.notices),
    page,
  };
}
