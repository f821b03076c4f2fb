import { sortBy } from 'es-toolkit';

import { matchesQuery, searchNotices } from '@/briefing/notices/search';
import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import type { NoticeGroups, RankedNotice } from '@/core/aviation/notices/rank-notices';
import { feedName } from '@/core/review/coverage';
import { alertOfNotice } from '@/core/review/levels';
import type { FirReview, PlaceCoverage } from '@/core/review/review-types';

const WORST_FIRST = ['warning', 'caution', null] as const;

// An airfield or a FIR, with all that is held for it
export type NoticePlace = {
  icao: string;
  // Left out where the page is about this place alone
  title?: string;
  coverage: PlaceCoverage[];
  notices: NoticeGroups;
  sigmets: FirReview['sigmets'];
};

export type ListedNotice = {
  message: Notice | Sigmet;
  // "Runway 01/19 closed"
  label: string;
  // "BIKF NOTAM A1234/27"
  name: string;
  alert: (typeof WORST_FIRST)[number];
  whyNotInForce: string | null;
};

export type NoticeRow = { key: string } & (
  | { type: 'place'; place: NoticePlace }
  | { type: 'heading'; text: string }
  | { type: 'message'; listed: ListedNotice }
);

function listNotice(ranked: RankedNotice): ListedNotice {
  const { notice, label, whyNotInForce } = ranked;
  const name = [notice.location, feedName(notice.type), notice.number].filter(Boolean).join(' ');
  return { message: notice, label, name, alert: whyNotInForce ? null : alertOfNotice(ranked), whyNotInForce };
}

function listSigmet({ sigmet, isInForce }: FirReview['sigmets'][number]): ListedNotice {
  const alert = alertOfSigmet(sigmet);
  return {
    message: sigmet,
    label: sigmet.hazard,
    name: `${sigmet.fir} SIGMET`,
    alert: isInForce ? alert : null,
    whyNotInForce: null,
  };
}

function groupRows(place: NoticePlace, isInForce: boolean, query: string): NoticeRow[] {
  const sigmets = place.sigmets
    .filter((reviewed) => reviewed.isInForce === isInForce)
    .filter(({ sigmet }) => matchesQuery(`${sigmet.hazard} ${sigmet.text}`, query));
  const notices = searchNotices(isInForce ? place.notices.inForce : place.notices.notInForce, query);
  const messages = [...sigmets.map(listSigmet), ...notices.map(listNotice)];
  if (messages.length === 0) return [];

  const text = isInForce ? 'In force around our time' : 'Not in force around our time';
  const worstFirst = sortBy(messages, [({ alert }) => WORST_FIRST.indexOf(alert)]);
  return [
    { type: 'heading', key: `${place.icao} ${text}`, text },
    ...worstFirst.map((listed): NoticeRow => ({ type: 'message', key: listed.message.id, listed })),
  ];
}

// One flat list for FlashList. A search leaves out the places where it finds nothing.
export function noticeRows(places: NoticePlace[], query: string): NoticeRow[] {
  return places.flatMap((place): NoticeRow[] => {
    const rows = [...groupRows(place, true, query), ...groupRows(place, false, query)];
    return query && rows.length === 0 ? [] : [{ type: 'place', key: place.icao, place }, ...rows];
  });
}
