import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { binaryFormatOf, decodeText, isText } from '@/core/readers/files/bytes';
import { chartFormatOf } from '@/core/readers/files/chart-format';
import { checkSize } from '@/core/readers/files/limits';
import { documentsIn } from '@/core/readers/files/xml-paths';
import { isXml, parseXml } from '@/core/readers/files/xml-tree';
import { isBriefingDocument, readDocuments } from '@/core/readers/folder/briefing-documents';
import {
  mergeContent,
  readAlone,
  refuseIfNothingRead,
  withEncodingProblem,
  withPlan,
  type ContentPart,
  type FileContent,
} from '@/core/readers/folder/file-content';
import { readFolder } from '@/core/readers/folder/read-folder';
import { readFeed } from '@/core/readers/messages/read-feed';
import { readParsedPlan, refusingAsInvalidPlan } from '@/core/readers/plan/read-plan';
import { looksLikePlan } from '@/core/readers/plan/read-plan-file';

const MEANT_AS_PLAN = /<(?:[\w.-]+:)?(?:FlightPlan|OFP)/i;
const WEB_PAGE = /<(?:!doctype html|html|head|body)[\s>]/i;
const OPENING_CHARACTERS = 2000;

function readXml(xml: string): ContentPart {
  const root = looksLikePlan(xml) ? refusingAsInvalidPlan(() => parseXml(xml)) : parseXml(xml);
  const content = readDocuments(xml, root);
  if (!content.plan && documentsIn(root).some(isBriefingDocument)) return content;
  if (!content.plan && !MEANT_AS_PLAN.test(xml))
    throw new Refusal(`Chocks does not read <${root.name}> documents.`);
  return withPlan(content.plan ?? { xml, document: readParsedPlan(root) }, content);
}

function readByContent(bytes: Uint8Array, now: Instant): ContentPart {
  checkSize('file', bytes.length);
  const format = binaryFormatOf(bytes);
  if (format === 'zip') return readFolder(bytes);
  if (format) return { charts: [{ title: null, kind: 'document', format: chartFormatOf(bytes), bytes }] };

  const text = decodeText(bytes);
  if (!isText(text))
    throw new Refusal('The file is not text, XML, a flight folder, a PDF, or a PNG, JPEG or GIF.');
  if (!text.trim()) throw new Refusal('The file is empty.');
  if (WEB_PAGE.test(text.slice(0, OPENING_CHARACTERS)) && !text.includes('M633')) {
    throw new Refusal(
      'The file is a web page. Download the data itself, and check that the download worked.',
    );
  }
  return withEncodingProblem(bytes, refuseIfNothingRead(isXml(text) ? readXml(text) : readFeed(text, now)));
}

// Reads any file that ops publish. Its name is never used, and bad input comes back in `problems`.
export function readFile(bytes: Uint8Array, now: Instant): FileContent {
  return mergeContent([readAlone(null, () => readByContent(bytes, now))]);
}
