import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { Pinned } from '@/components/pinned';
import { useListPadding } from '@/components/scroll-body';
import { navLogOf, type NavLogRow } from '@/core/records/trip/nav-log';
import { FuelCheckCard } from '@/trip/nav-log/fuel-check-card';
import { WaypointRow } from '@/trip/nav-log/waypoint-row';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

// Low enough to leave the waypoint just recorded in view above it
const NEXT_ROW_POSITION = 0.8;

// The list moves once the form has gone, so the pilot sees where it went.
const FORM_CLOSING_MS = 250;

export function NavLogPage(): ReactNode {
  const { revision, revisions, entries, isReadOnly } = useOpenTrip();
  const { editPoint } = useTripRoutes();
  const padding = useListPadding();
  const list = useRef<FlashListRef<NavLogRow>>(null);
  const rows = navLogOf(revision, entries, revisions);
  const nextIndex = rows.findIndex(({ status }) => status === 'next');
  const [firstShownIndex] = useState(Math.max(nextIndex, 0));
  const followedIndex = useRef(nextIndex);

  // The list follows the flight, but stays put when an earlier waypoint is corrected.
  useFocusEffect(
    useCallback(() => {
      if (nextIndex === followedIndex.current) return;
      const timer = setTimeout(() => {
        followedIndex.current = nextIndex;
        void list.current?.scrollToIndex({
          index: nextIndex,
          viewPosition: NEXT_ROW_POSITION,
          animated: true,
        });
      }, FORM_CLOSING_MS);
      return () => clearTimeout(timer);
    }, [nextIndex]),
  );

  return (
    <>
      <Pinned className="px-gutter py-2">
        <FuelCheckCard />
      </Pinned>
      <FlashList
        ref={list}
        data={rows}
        initialScrollIndex={firstShownIndex}
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => (
          <WaypointRow
            row={item}
            isLast={index === rows.length - 1}
            onEdit={isReadOnly ? undefined : editPoint}
          />
        )}
      />
    </>
  );
}
