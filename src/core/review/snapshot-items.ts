import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Briefing, ChartDoc, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { textHash } from '@/core/aviation/message-text';
import { classifyNotice } from '@/core/aviation/notices/classify-notice';
import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import { notamId } from '@/core/aviation/notices/ids';
import { noticeSchema, type Notice, type Sigmet } from '@/core/aviation/notices/notice-schema';
import { seriesOf, withoutSuperseded } from '@/core/aviation/notices/superseding';
import { firmEndOf } from '@/core/aviation/notices/validity';
import type { Instant } from '@/core/aviation/time';
import { ANY_AIRFIELD, companyMinimaFor, type Minima } from '@/core/aviation/weather/minima';
import { alertOfNotice, midSentence } from '@/core/review/levels';
import type { Change } from '@/core/review/review-types';

export type Published = { briefing: Briefing; opsNotices: OpsNotice[]; minima: Minima[] };

// Worst first
export const CHANGE_LEVELS: Change['level'][] = ['warning', 'caution', 'info'];

export const itemKindSchema = z.enum([
  ...noticeSchema.shape.type.options,
  'SIGMET',
  'chart',
  'opsNotice',
  'minima',
]);

// Enough of an item to tell that it changed, and to name it once it has gone
export type SnapshotItem = {
  kind: z.infer<typeof itemKindSchema>;
  // Empty for what belongs to the whole flight
  place: string;
  id: string;
  version: string;
  level: Change['level'];
  label: string;
  endUtc: Instant | null;
  // The id of the NOTAM that it replaces, or its SNOWTAM or ASHTAM series. Otherwise empty.
  lineage: string;
};

const WHOLE_FLIGHT = { place: '', endUtc: null, lineage: '' };

export function snapshotItems({ briefing, opsNotices, minima }: Published): SnapshotItem[] {
  // The pilot's own minima are not published data, and other airfields' are not this flight's.
  const places = [ANY_AIRFIELD, ...briefing.airfields.map(({ icao }) => icao)];
  const companyMinima = uniq(places.map((icao) => companyMinimaFor(icao, minima)));
  return [
    ...withoutSuperseded(briefing.notices).map(noticeItem),
    ...briefing.sigmets.map(sigmetItem),
    ...opsNotices.map(opsNoticeItem),
    ...companyMinima.map(minimaItem),
    ...briefing.charts.map(chartItem),
  ];
}

// A notice from a flight folder has its times outside its text.
export function noticeVersion({ text, validFrom, validTo, schedule }: Notice): string {
  return textHash([text, validFrom, validTo, schedule].join());
}

function noticeItem(notice: Notice): SnapshotItem {
  const { id, type, location, text } = notice;
  const classification = classifyNotice(notice);
  const replaced = /^\S+\sNOTAMR\s(\w+\/\d+)/i.exec(text)?.[1];
  return {
    kind: type,
    place: location,
    id,
    version: noticeVersion(notice),
    level: alertOfNotice(classification) ?? 'info',
    label: midSentence(classification.label),
    endUtc: firmEndOf(notice),
    lineage: seriesOf(notice) ?? (replaced ? notamId(location, replaced.toUpperCase()) : ''),
  };
}

function sigmetItem(sigmet: Sigmet): SnapshotItem {
  const { id, fir, text, hazard, validTo } = sigmet;
  return {
    kind: 'SIGMET',
    place: fir,
    id,
    version: textHash(text),
    level: alertOfSigmet(sigmet),
    label: midSentence(hazard),
    endUtc: validTo,
    lineage: '',
  };
}

function opsNoticeItem({ id, version, title, expiresUtc }: OpsNotice): SnapshotItem {
  return {
    ...WHOLE_FLIGHT,
    kind: 'opsNotice',
    id,
    version,
    level: 'caution',
    label: title,
    endUtc: expiresUtc,
  };
}

function minimaItem({ icao, redVisM, redCeilFt, amberVisM, amberCeilFt }: Minima): SnapshotItem {
  return {
    ...WHOLE_FLIGHT,
    kind: 'minima',
    id: icao,
    version: [redVisM, redCeilFt, amberVisM, amberCeilFt].join(),
    level: 'caution',
    label: `minima for ${icao === ANY_AIRFIELD ? 'all airfields' : icao}`,
  };
}

function chartItem({ id, version, title }: ChartDoc): SnapshotItem {
  return { ...WHOLE_FLIGHT, kind: 'chart', id, version, level: 'info', label: title };
}
