import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { RowEntrance } from '@/components/row-entrance';
import { useListPadding } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { Segments } from '@/components/segments';
import { BlankState } from '@/components/states';
import type { Instant } from '@/core/aviation/time';
import { formatDayFrom } from '@/core/aviation/time-format';
import { CurrentFlightCard } from '@/flights/list/current-flight-card';
import { ListBanners } from '@/flights/list/list-banners';
import { OlderFlightsButton } from '@/flights/list/older-flights-button';
import {
  dayOf,
  FILTERS,
  openFlightsOfDay,
  passesFilter,
  rosterItems,
  type Filter,
  type RosterItem,
} from '@/flights/list/roster';
import { RosterRow } from '@/flights/list/roster-row';
import { UpdateDayButton } from '@/flights/list/update-day-button';
import { currentFlight } from '@/store/current-flight';
import type { FlightStatus } from '@/store/flight-status';
import { useNow } from '@/store/hooks/use-app';
import { useColours } from '@/theme/scheme';

// Time for a new row, and the toast under the list, to take their room
const LAYOUT_MS = 300;

type RosterListProps = {
  statuses: FlightStatus[];
  filter: Filter;
  // Scrolled to when it changes, since an imported flight can land far down the list
  revealedId: string | null;
  onFilter: (filter: Filter) => void;
  onRefresh: () => Promise<void>;
  withNoFlights: ReactElement;
};

export function RosterList({
  statuses,
  filter,
  revealedId,
  onFilter,
  onRefresh,
  withNoFlights,
}: RosterListProps): ReactNode {
  const now = useNow();
  const colours = useColours();
  const padding = useListPadding();
  // The list also refreshes by itself, which shows no spinner.
  const [isPulled, setIsPulled] = useState(false);

  const today = dayOf(now);
  const shown = statuses.filter((status) => passesFilter(status, filter));
  const current = currentFlight(shown, now);
  const ofDay = openFlightsOfDay(shown, now);
  const items = rosterItems(
    shown.filter((status) => status !== current),
    today,
  );

  const list = useRef<FlashListRef<RosterItem>>(null);
  const reveal = useEffectEvent((flightId: string | null) => {
    const index = items.findIndex(({ key }) => key === flightId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    const timer = setTimeout(() => reveal(revealedId), LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [revealedId]);

  async function pull(): Promise<void> {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => <RosterEntry item={item} index={index} today={today} />}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          tintColor={colours.quiet}
          colors={[colours.action]}
          progressBackgroundColor={colours.card}
        />
      }
      ListFooterComponent={<OlderFlightsButton />}
      ListHeaderComponent={
        <View className="gap-2 pb-3">
          <ListBanners />
          {statuses.length === 0 ? (
            withNoFlights
          ) : (
            <Segments label="Show flights" options={FILTERS} value={filter} onChange={onFilter} />
          )}
          {statuses.length > 0 && shown.length === 0 && (
            <BlankState icon="filter" title={`No ${filter} flights`} detail="Choose All to see the others." />
          )}
          {current && <CurrentFlightCard status={current} />}
          {ofDay.length > 1 && <UpdateDayButton flights={ofDay} />}
        </View>
      }
    />
  );
}

function RosterEntry({ item, index, today }: { item: RosterItem; index: number; today: Instant }): ReactNode {
  return (
    <RowEntrance index={index}>
      <View className="pb-2">
        {item.kind === 'flight' ? (
          <RosterRow status={item.status} />
        ) : (
          <SectionLabel>{describeDay(item.dayUtc, today)}</SectionLabel>
        )}
      </View>
    </RowEntrance>
  );
}

function describeDay(dayUtc: Instant, today: Instant): string {
  const day = formatDayFrom(dayUtc, today);
  return dayUtc === today ? `Today · ${day}` : day;
}
