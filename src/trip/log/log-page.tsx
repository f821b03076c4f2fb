import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { useListPadding } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import type { ReportFlag } from '@/core/records/report/report-types';
import { checkFuelAt, fuelTargets } from '@/core/records/trip/fuel-checks';
import { isAirborne, isArrival, isLogPoint, tripPoints } from '@/core/records/trip/trip-points';
import { useFlightReport } from '@/store/hooks/use-flight-report';
import { DifferenceCards } from '@/trip/difference-cards';
import { CONTRADICTIONS, FlagBanners } from '@/trip/flag-banners';
import { FuelCheckCard } from '@/trip/fuel/fuel-check-card';
import { FuelRows } from '@/trip/log/fuel-rows';
import { JourneyRows } from '@/trip/log/journey-rows';
import { LogTotals } from '@/trip/log/log-totals';
import { TimeCard } from '@/trip/log/time-card';
import { RecordRows } from '@/trip/record/record-rows';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

// Enough of the card above stays in view to show that the page scrolls.
const ROOM_ABOVE_DUE_CARD = 40;

const FUELLING: ReportFlag['kind'][] = ['oldFuelOrder', 'belowOrder', 'upliftGap'];

export function LogPage(): ReactNode {
  const report = useFlightReport();
  const { offBlockPlan, revision, entries, log, isReadOnly } = useOpenTrip();
  const { openForm } = useTripRoutes();
  const padding = useListPadding();
  const scroller = useRef<ScrollView>(null);
  const points = tripPoints(offBlockPlan, entries).filter(isLogPoint);
  const fuelChecks = points.map((point) =>
    checkFuelAt(point, fuelTargets(isArrival(point) ? revision : offBlockPlan)),
  );
  const isEnRoute = !isReadOnly && isAirborne(entries);
  const dueIndex = isReadOnly ? null : points.findLastIndex(({ actualUtc }) => actualUtc) + 1;
  // The page moves only as it opens. Moving after a stamp would put the next button under a second tap.
  const indexToShow = useRef(dueIndex);

  function showIfDue(index: number, { nativeEvent }: LayoutChangeEvent): void {
    if (index !== indexToShow.current) return;
    indexToShow.current = null;
    scroller.current?.scrollTo({
      y: Math.max(nativeEvent.layout.y - ROOM_ABOVE_DUE_CARD, 0),
      animated: false,
    });
  }

  return (
    <>
      <ScrollView ref={scroller} className="flex-1" contentContainerStyle={{ ...padding, gap: 12 }}>
        {points.map((point, index) => (
          <View key={point.key} className="gap-3" onLayout={(event) => showIfDue(index, event)}>
            {point.id === 'takeoffUtc' && <FlagBanners flags={report.flags} kinds={FUELLING} />}
            {isEnRoute && point.id === 'landingUtc' && <FuelCheckCard />}
            <TimeCard
              point={point}
              fuelCheck={fuelChecks[index]}
              isDue={index === dueIndex}
              isReadOnly={isReadOnly}
            />
          </View>
        ))}
        <LogTotals log={log} />
        <FlagBanners flags={report.flags} kinds={CONTRADICTIONS} />
        <DifferenceCards kinds={['time', 'fuel', 'recalc', 'event', 'arrival', 'persons', 'remark']} />
        <RecordRows />
        <SectionLabel>Fuel</SectionLabel>
        <FuelRows />
        <JourneyRows report={report} />
      </ScrollView>
      {!isReadOnly && (
        <FootBar>
          <Button variant="soft" icon="plus" label="Add to record" onPress={() => openForm('event')} />
        </FootBar>
      )}
    </>
  );
}
