import { router } from 'expo-router';

import type { ChangesSince } from '@/briefing/changes/use-changes';
import type { BriefingLink } from '@/core/review/review-types';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

type PageName =
  | 'attention'
  | 'changes'
  | 'plan'
  | 'map'
  | 'weather'
  | 'notams'
  | 'area'
  | 'charts'
  | 'ops-notices'
  | 'recalculate'
  | 'pdf'
  | 'sign-off';

// What a page scrolls to and outlines when it is opened from a finding or a change
export type Spotlight = { place?: string; itemId?: string };

type PageParams = Spotlight & { since?: ChangesSince };

type PageOpener = {
  openPage: (page: PageName, params?: PageParams) => void;
  openLink: (link: BriefingLink) => void;
};

export function usePageOpener(): PageOpener {
  const flightId = useOpenFlight().flight.id;

  function openPage(page: PageName, params?: PageParams): void {
    router.push({ pathname: `/flights/[flightId]/${page}`, params: { flightId, ...params } });
  }

  function openLink({ page, ...spotlight }: BriefingLink): void {
    if (page === 'minima') return router.push('/minima');
    if (page === 'opsNotices') return openPage('ops-notices', spotlight);
    if (page === 'charts' && spotlight.itemId) {
      return router.push({
        pathname: '/flights/[flightId]/chart/[chartId]',
        params: { flightId, chartId: spotlight.itemId },
      });
    }
    if (page !== 'airfield') return openPage(page, spotlight);
    const { place: icao = '', ...item } = spotlight;
    router.push({ pathname: '/flights/[flightId]/airfield/[icao]', params: { flightId, icao, ...item } });
  }

  return { openPage, openLink };
}
