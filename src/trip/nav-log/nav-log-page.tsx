import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Pinned } from '@/components/pinned';
import { useListPadding } from '@/components/scroll-body';
import { navLogOf, type NavLogRow } from '@/core/records/trip/nav-log';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { FuelCheckCard } from '@/trip/fuel/fuel-check-card';
import { HeadingRow, WaypointRow } from '@/trip/nav-log/waypoint-row';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

// Low enough to leave the waypoint just recorded in view above it
const NEXT_ROW_POSITION = 0.3;

// From this many points, each waypoint fits on one line.
const WIDE_FROM = 700;

// The list moves once the form has gone, so the pilot sees where it went.
const FORM_CLOSING_MS = 250;

export function NavLogPage(): ReactNode {
  const { revision, revisions, entries, isReadOnly } = useOpenTrip();
  const { editPoint } = useTripRoutes();
  const { paddingBottom } = useListPadding();
  const unit = useMassUnit();
  const [isWide, setIsWide] = useState(false);
  const list = useRef<FlashListRef<NavLogRow>>(null);
  const rows = navLogOf(revision, entries, revisions).filter(
    ({ leftBy, waypoint }) => leftBy !== 'diversion' || waypoint?.ident !== revision.header.destIcao,
  );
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

  // Columns must stay side by side, so their text grows only a little.
  return (
    <Pinned
      className="flex-1"
      onLayout={({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= WIDE_FROM)}
    >
      <View className="px-gutter pb-2">
        <FuelCheckCard />
      </View>
      <HeadingRow unit={unit} isWide={isWide} />
      <FlashList
        ref={list}
        data={rows}
        initialScrollIndex={firstShownIndex}
        contentContainerStyle={{ paddingBottom }}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <WaypointRow row={item} unit={unit} isWide={isWide} onOpen={isReadOnly ? undefined : editPoint} />
        )}
      />
    </Pinned>
  );
}
