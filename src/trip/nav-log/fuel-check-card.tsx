import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { formatMass, formatMassDifference } from '@/core/aviation/mass';
import type { Instant } from '@/core/aviation/time';
import { formatAge, formatTime } from '@/core/aviation/time-format';
import { fuelTargets, latestFuelCheck } from '@/core/records/trip/fuel-checks';
import { estimatedLanding } from '@/core/records/trip/nav-log';
import { hasLanded } from '@/core/records/trip/trip-log';
import { tripPoints, unmatchedPoints } from '@/core/records/trip/trip-points';
import { useNow } from '@/store/hooks/use-app';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { FuelCheckSheet } from '@/trip/nav-log/fuel-check-sheet';
import { FuelPlot } from '@/trip/nav-log/fuel-plot';
import { fuelProfile } from '@/trip/nav-log/fuel-profile';
import { ShortfallPills } from '@/trip/nav-log/shortfall-pills';
import { useOpenTrip } from '@/trip/use-open-trip';

// A component of its own, so that the clock's tick redraws only these words.
function CheckAge({ checkedUtc }: { checkedUtc: Instant }): ReactNode {
  return `Last check ${formatAge(checkedUtc, useNow())}`;
}

export function FuelCheckCard(): ReactNode {
  const { revision, entries, log } = useOpenTrip();
  const unit = useMassUnit();
  const [isOpen, setIsOpen] = useState(false);
  const targets = fuelTargets(revision);
  if (targets.landingKg === null)
    return <Banner tone="quiet" message="Fuel not checked: the plan gives none." />;

  const points = tripPoints(revision, entries);
  const check = latestFuelCheck(revision, entries);
  const isDown = hasLanded(log);
  const etaUtc = isDown ? null : estimatedLanding(points);
  const needsNewCheck = !check && !isDown && unmatchedPoints(revision, entries).length > 0;
  const heading = log.fobLandingKg === null ? `Expected at ${revision.header.destIcao}` : 'Landed with';

  return (
    <>
      <Card
        accessibilityHint="Shows the plot and the reserves"
        className="gap-1 px-3 py-2"
        onPress={() => setIsOpen(true)}
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="caption" tone="quiet">
              {check ? heading : `Planned at ${revision.header.destIcao}`}
              {etaUtc && ` · ETA ${formatTime(etaUtc)}`}
            </AppText>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="figureTitle" tone={check?.shortfalls[0]?.level}>
                {formatMass(check?.expectedLandingKg ?? targets.landingKg, unit)}
              </AppText>
              {check && <AppText variant="mono">{formatMassDifference(check.differenceKg, unit)}</AppText>}
            </View>
            <AppText variant="caption" tone="quiet">
              {!check && 'No fuel check on this plan yet'}
              {check &&
                (isDown ? (
                  `Last check ${formatTime(check.checkedUtc)}`
                ) : (
                  <CheckAge checkedUtc={check.checkedUtc} />
                ))}
              {targets.limits.length === 0 && ' · reserve not checked'}
            </AppText>
          </View>
          <View className="w-20">
            <FuelPlot profile={fuelProfile(points, [])} width={80} height={52} />
          </View>
        </View>
        <ShortfallPills check={check} />
        {needsNewCheck && (
          <Pill tone="caution" icon="alert-triangle" label="Check the fuel against the new plan" />
        )}
      </Card>
      {isOpen && (
        <FuelCheckSheet points={points} targets={targets} check={check} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
