import { z } from 'zod';

import { Refusal } from '@/core/aviation/refusal';

import { checkRecordCount, type Download, type Page } from './download';
import { recordsOf } from './json-records';

const JSON_START = /^\s*(?:\{\s*(?:["}]|$)|\[\s*(?:[{\]"]|$))/;

const list = z.array(z.unknown()).optional();
const count = z.number().optional();

// NOAA answers with a list or with GeoJSON's features, and the FAA with a page of notices.
const answerSchema = z.object({
  features: list,
  items: list,
  pageNum: count,
  pageSize: count,
  totalCount: count,
  totalPages: count,
  notamList: list,
  startRecordCount: count,
  totalNotamCount: count,
});

function pageOf(answer: z.infer<typeof answerSchema>, size: number): Page | undefined {
  const { pageNum = 1, pageSize = size, totalPages = 1, startRecordCount } = answer;
  const stated = answer.totalCount ?? answer.totalNotamCount ?? 0;
  if (stated <= size && totalPages <= 1) return undefined;
  const total = stated > size ? stated : totalPages * pageSize;
  return { start: startRecordCount ?? (pageNum - 1) * pageSize + 1, size, total };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Refusal('The JSON is damaged or cut short.', { cause });
  }
}

// Null for text that is not JSON.
export function readJsonAnswer(text: string): Download | null {
  if (!JSON_START.test(text)) return null;
  const json = parseJson(text);
  const answer = answerSchema.safeParse(Array.isArray(json) ? { items: json } : json).data ?? {};
  const entries = answer.items ?? answer.features ?? answer.notamList ?? [json];
  checkRecordCount(entries.length);
  return { records: entries.flatMap(recordsOf), page: pageOf(answer, entries.length) };
}
