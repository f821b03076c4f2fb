import type { ReactNode } from 'react';

import { FuelCard } from '@/briefing/plan/fuel-card';
import { LoadResult } from '@/briefing/recalculate/load-result';
import { RouteSketch } from '@/charts/route-sketch';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { PageFrame } from '@/components/page-frame';
import { SectionLabel } from '@/components/section-label';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import { plannedFigures } from '@/core/aviation/fuel/recalculate';
import type { Airfield, FlightPlan } from '@/core/aviation/plan/plan-schema';
import {
  describeSumErrors,
  planName,
  plannedAirTime,
  plannedDistance,
  plannedLevels,
} from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatMinutes, formatTime } from '@/core/aviation/time-format';
import { TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import { plannedLog } from '@/core/records/trip/trip-log';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function PlanPage(): ReactNode {
  const { revision } = useOpenFlight();
  const { plan, waypoints, airfields } = revision;
  const estimated = plannedLog(revision);
  const made = plan.computedUtc ? ` · ${formatDayAndTime(plan.computedUtc)}` : '';

  return (
    <PageFrame title="Flight plan" subtitle={planName(plan) + made}>
      {describeSumErrors(plan).map((error) => (
        <Banner key={error} tone="caution" message={error} />
      ))}
      {plan.isReroute && (
        <Banner message="Made in flight: it starts en route, with the fuel on board there." />
      )}
      <RouteSketch waypoints={waypoints} />
      <SectionLabel>Route</SectionLabel>
      <RouteCard plan={plan} />
      <SectionLabel>Alternates</SectionLabel>
      <AlternatesCard alternates={airfields.filter(({ role }) => role === 'alt')} />
      <SectionLabel>Fuel</SectionLabel>
      <FuelCard plan={plan} />
      <SectionLabel>Weights and limits</SectionLabel>
      <LoadResult figures={plannedFigures(plan)} plan={plan} />
      <SectionLabel>Estimated times</SectionLabel>
      <Card className="gap-2 p-4">
        {TIME_FIELDS.map((field) => {
          const time = estimated[field];
          return (
            <FigureRow
              key={field}
              label={TIME_LABELS[field]}
              value={time ? formatTime(time) : NOT_AVAILABLE}
            />
          );
        })}
      </Card>
      <SectionLabel>Aircraft</SectionLabel>
      <Card className="gap-2 p-4">
        <FigureRow label="Type" value={plan.aircraftType ?? NOT_AVAILABLE} />
        <FigureRow label="Registration" value={plan.registration ?? NOT_AVAILABLE} />
        <FigureRow label="Call sign" value={plan.callSign ?? NOT_AVAILABLE} />
      </Card>
      <SectionLabel>Remarks</SectionLabel>
      <Card>
        {plan.remarks.length === 0 && <AppText tone="quiet">The plan has no remarks.</AppText>}
        {plan.remarks.map((remark, position) => (
          <AppText key={position}>{remark}</AppText>
        ))}
      </Card>
    </PageFrame>
  );
}

function RouteCard({ plan }: { plan: FlightPlan }): ReactNode {
  return (
    <Card className="gap-2 p-4">
      <AppText variant="mono" className="pb-1">
        {plan.route ?? `Route ${NOT_AVAILABLE}`}
      </AppText>
      <FigureRow label="Levels" value={plannedLevels(plan) ?? NOT_AVAILABLE} />
      <FigureRow label="Distance" value={plannedDistance(plan) ?? NOT_AVAILABLE} />
      <FigureRow label="Air time" value={plannedAirTime(plan) ?? NOT_AVAILABLE} />
    </Card>
  );
}

function AlternatesCard({ alternates }: { alternates: Airfield[] }): ReactNode {
  return (
    <Card>
      {alternates.length === 0 && <AppText tone="quiet">The plan names no alternate.</AppText>}
      {alternates.map(({ icao, name, isTakeoffAlternate, diversionMinutes }) => (
        <FigureRow
          key={`${icao} ${isTakeoffAlternate}`}
          isTotal
          label={isTakeoffAlternate ? `${icao} (takeoff)` : icao}
          detail={name ?? undefined}
          value={diversionMinutes === null ? '' : formatMinutes(diversionMinutes)}
        />
      ))}
    </Card>
  );
}
