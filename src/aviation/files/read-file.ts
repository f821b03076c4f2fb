import { readFeed } from '@/aviation/feeds/read-feed';
import { binaryFormatOf, decodeText, isText } from '@/aviation/files/bytes';
import { contentOfPlan, mergeContent, readAlone } from '@/aviation/files/file-content';
import type { ContentPart, FileContent } from '@/aviation/files/file-content';
import { checkSize } from '@/aviation/files/limits';
import { documentsIn } from '@/aviation/files/xml-paths';
import { isXml, parseXml } from '@/aviation/files/xml-tree';
import { isBriefingDocument, readBriefingDocument } from '@/aviation/folder/briefing-documents';
import { readFolder } from '@/aviation/folder/read-folder';
import { looksLikePlan, readPlanFile } from '@/aviation/plan/read-plan-file';
import { Refusal } from '@/aviation/refusal';
import type { Instant } from '@/aviation/time/instant';

function readByContent(bytes: Uint8Array, now: Instant): ContentPart {
  checkSize('file', bytes.length);
  const format = binaryFormatOf(bytes);
  if (format === 'zip') return readFolder(bytes);
  if (format) return { charts: [{ title: null, kind: 'document', format, bytes }] };

  const text = decodeText(bytes);
  if (!isText(text))
    throw new Refusal('The file is not text, XML, a flight folder, a PDF, or a PNG, JPEG or GIF.');
  if (!isXml(text)) return readFeed(text, now);

  const documents = looksLikePlan(text) ? [] : documentsIn(parseXml(text)).filter(isBriefingDocument);
  if (documents.length > 0) return mergeContent(documents.map(readBriefingDocument));
  return contentOfPlan(readPlanFile(bytes));
}

// Reads any file that ops publish. Its name is never used, and bad input comes back in `problems`.
export function readFile(bytes: Uint8Array, now: Instant): FileContent {
  return mergeContent([readAlone(null, () => readByContent(bytes, now))]);
}
