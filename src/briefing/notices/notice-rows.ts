import type { Sigmet } from '@/aviation/notices/notice-schema';
import type { NoticeGroups, RankedNotice } from '@/aviation/notices/rank-notices';
import { matchesQuery, searchNotices } from '@/aviation/notices/search';
import type { Held } from '@/aviation/review/review-types';

// An airfield or a FIR, with all that is held for it
export type NoticePlace = {
  icao: string;
  // Left out where the page is about this place alone
  title?: string;
  coverage: Held[];
  notices: NoticeGroups;
  sigmets: { sigmet: Sigmet; isInForce: boolean }[];
};

export type NoticeRow = { key: string } & (
  | { type: 'place'; place: NoticePlace }
  | { type: 'heading'; text: string }
  | { type: 'notice'; ranked: RankedNotice }
  | { type: 'sigmet'; sigmet: Sigmet; isInForce: boolean }
);

function groupRows(place: NoticePlace, isInForce: boolean, query: string): NoticeRow[] {
  const sigmets = place.sigmets
    .filter((held) => held.isInForce === isInForce)
    .filter(({ sigmet }) => matchesQuery(`${sigmet.hazard} ${sigmet.text}`, query))
    .map((held): NoticeRow => ({ type: 'sigmet', key: held.sigmet.id, ...held }));
  const notices = searchNotices(isInForce ? place.notices.inForce : place.notices.notInForce, query).map(
    (ranked): NoticeRow => ({ type: 'notice', key: ranked.notice.id, ranked }),
  );
  const rows = [...sigmets, ...notices];
  const text = isInForce ? 'In force around our time' : 'Not in force around our time';
  return rows.length === 0 ? [] : [{ type: 'heading', key: `${place.icao} ${text}`, text }, ...rows];
}

// One flat list for FlashList. A search leaves out the places where it finds nothing.
export function noticeRows(places: NoticePlace[], query: string): NoticeRow[] {
  return places.flatMap((place): NoticeRow[] => {
    const rows = [...groupRows(place, true, query), ...groupRows(place, false, query)];
    return query && rows.length === 0 ? [] : [{ type: 'place', key: place.icao, place }, ...rows];
  });
}
