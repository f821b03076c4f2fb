import { z } from 'zod';

import { chartDocSchema, opsNoticeSchema } from '@/core/aviation/briefing/briefing-schema';
import { partNameSchema, type PartName } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import { noticeSchema, sigmetSchema } from '@/core/aviation/notices/notice-schema';
import { minimaSchema } from '@/core/aviation/weather/minima';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';

// A long list comes in pages, each within one call's time, and only where it differs from the phone's copy.

const PART_ITEM_SCHEMAS = {
  weather: weatherReportSchema,
  notices: noticeSchema,
  area: noticeSchema,
  sigmets: sigmetSchema,
  charts: chartDocSchema,
  opsNotices: opsNoticeSchema,
  minima: minimaSchema,
};

export type PartItem<Name extends PartName> = z.infer<(typeof PART_ITEM_SCHEMAS)[Name]>;

// In the order that a pilot needs them
export const pagedPartSchema = z.enum(['weather', 'sigmets', 'notices', 'area']);

// An item, or a run of the items that the phone has
const pieceSchema = z.union([z.object({ start: z.int(), end: z.int() }), z.object({ item: z.unknown() })]);

export type Piece = z.infer<typeof pieceSchema>;

export const partPageRequestSchema = z.object({
  flightId: idSchema,
  name: partNameSchema,
  version: idSchema,
  baseVersion: idSchema.nullable(),
  // How many pieces have come so far
  offset: z.int().min(0),
});

export type PartPageRequest = z.infer<typeof partPageRequestSchema>;

// `baseVersion` is null when the ground does not have the phone's version, and sends every item.
export const partPageSchema = z.object({
  pieces: z.array(pieceSchema),
  baseVersion: z.string().nullable(),
  hasMore: z.boolean(),
});

export type PiecesPage = z.infer<typeof partPageSchema>;

export function piecesOf(items: unknown[], base: unknown[]): Piece[] {
  const positions = new Map(base.map((item, position) => [JSON.stringify(item), position]));
  const pieces: Piece[] = [];
  for (const item of items) {
    const start = positions.get(JSON.stringify(item));
    const last = pieces.at(-1);
    if (start === undefined) pieces.push({ item });
    else if (last && 'end' in last && last.end === start) last.end += 1;
    else pieces.push({ start, end: start + 1 });
  }
  return pieces;
}

export function joinPieces<Name extends PartName>(
  name: Name,
  pieces: Piece[],
  base: unknown[],
): PartItem<Name>[] {
  return pieces.flatMap((piece) =>
    'item' in piece ? PART_ITEM_SCHEMAS[name].parse(piece.item) : base.slice(piece.start, piece.end),
  ) as PartItem<Name>[];
}
