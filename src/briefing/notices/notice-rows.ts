import { sortBy } from 'es-toolkit';

import { matchesQuery, searchNotices } from '@/briefing/notices/search';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import type { NoticeGroups, RankedNotice } from '@/core/aviation/notices/rank-notices';
import { feedName } from '@/core/review/coverage';
import { alertOfNotice, alertOfReviewedSigmet } from '@/core/review/levels';
import type { PlaceCoverage, SigmetReview } from '@/core/review/review-types';
import type { NoticeMark } from '@/core/review/signed-notices';

const WORST_FIRST = ['warning', 'caution', null] as const;

// An airfield or a FIR, with all that is held for it
export type NoticePlace = {
  icao: string;
  // Left out where the page is about this place alone
  title?: string;
  coverage: PlaceCoverage[];
  notices: NoticeGroups;
  sigmets: SigmetReview[];
  // Only where what the pilot has signed for is folded
  marks?: Map<string, NoticeMark>;
};

export type ListedNotice = {
  message: Notice | Sigmet;
  // "Runway 01/19 closed"
  label: string;
  // "BIKF NOTAM A1234/27"
  name: string;
  alert: (typeof WORST_FIRST)[number];
  whyNotInForce: string | null;
  // What it has to do with this flight: "Planned runway 19", "Clear: 412 NM from our route"
  relevance: string | null;
  isAboutOurRunway?: boolean;
  mark?: NoticeMark;
};

export type NoticeRow = { key: string } & (
  | { type: 'place'; place: NoticePlace }
  | { type: 'heading'; text: string }
  | { type: 'message'; listed: ListedNotice }
);

function listNotice(ranked: RankedNotice, { marks }: NoticePlace): ListedNotice {
  const { notice, label, whyNotInForce, plannedRunway } = ranked;
  const name = [notice.location, feedName(notice.type), notice.number].filter(Boolean).join(' ');
  return {
    message: notice,
    label,
    name,
    alert: whyNotInForce ? null : alertOfNotice(ranked),
    whyNotInForce,
    relevance: plannedRunway && `Planned runway ${plannedRunway}`,
    isAboutOurRunway: plannedRunway !== null,
    mark: marks?.get(notice.id),
  };
}

function listSigmet(reviewed: SigmetReview): ListedNotice {
  const { sigmet, whereabouts } = reviewed;
  return {
    message: sigmet,
    label: sigmet.hazard,
    name: `${sigmet.fir} SIGMET`,
    alert: alertOfReviewedSigmet(reviewed),
    whyNotInForce: null,
    relevance: whereabouts,
  };
}

function groupRows(place: NoticePlace, isInForce: boolean, query: string): NoticeRow[] {
  const sigmets = place.sigmets
    .filter((reviewed) => reviewed.isInForce === isInForce)
    .filter(({ sigmet }) => matchesQuery(`${sigmet.hazard} ${sigmet.text}`, query));
  const notices = searchNotices(isInForce ? place.notices.inForce : place.notices.notInForce, query);
  const messages = [...sigmets.map(listSigmet), ...notices.map((ranked) => listNotice(ranked, place))];
  if (messages.length === 0) return [];

  const text = isInForce ? 'In force around our time' : 'Not in force around our time';
  const worstFirst = sortBy(messages, [
    ({ alert }) => Number(alert !== 'warning'),
    ({ isAboutOurRunway }) => Number(!isAboutOurRunway),
    ({ alert }) => WORST_FIRST.indexOf(alert),
  ]);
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
