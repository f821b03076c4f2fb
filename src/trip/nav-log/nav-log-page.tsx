import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { navLogOf } from '@/aviation/trip/nav-log';
import { useListPadding } from '@/components/scroll-body';
import { FuelCheckCard } from '@/trip/nav-log/fuel-check-card';
import { WaypointRow } from '@/trip/nav-log/waypoint-row';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function NavLogPage(): ReactNode {
  const { revision, entries, isClosed } = useOpenTrip();
  const { editPoint } = useTripRoutes();
  const padding = useListPadding();
  const rows = navLogOf(revision, entries);
  // The waypoint just passed stays in view above the next one.
  const [firstShown] = useState(Math.max(rows.findIndex(({ status }) => status === 'next') - 1, 0));

  return (
    <>
      <View className="px-gutter py-1">
        <FuelCheckCard />
      </View>
      <FlashList
        data={rows}
        initialScrollIndex={firstShown}
        contentContainerStyle={padding}
        keyExtractor={({ key }) => key}
        renderItem={({ item: row }) => (
          <WaypointRow
            row={row}
            onPress={
              isClosed ? undefined : () => editPoint(row.key, row.status === 'skipped' ? 'time' : 'fuel')
            }
          />
        )}
      />
    </>
  );
}
