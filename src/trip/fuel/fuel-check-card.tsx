import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { formatLoggedMass, formatMassDifference } from '@/core/aviation/mass';
import { isFuelledAlternate } from '@/core/aviation/plan/alternates';
import { formatAge, formatTime } from '@/core/aviation/time-format';
import { describeBurn } from '@/core/records/report/trip-wording';
import type { LatestFuelCheck } from '@/core/records/trip/fuel-checks';
import { fuelOutlook, type FuelOutlook } from '@/core/records/trip/fuel-outlook';
import { hasLanded, type TripLog } from '@/core/records/trip/trip-log';
import { useNow } from '@/store/hooks/use-app';
import { useMassUnit, useOpenFlight } from '@/store/hooks/use-open-flight';
import { FuelAlerts } from '@/trip/fuel/fuel-alerts';
import { FuelPlot } from '@/trip/fuel/fuel-plot';
import { fuelProfile } from '@/trip/fuel/fuel-profile';
import { useHoldingOptions } from '@/trip/fuel/use-holding-options';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';
import { keepUnitsOnLine } from '@/utils/line-breaks';

// The plan's fuelled alternate, or else staying
function HoldingLink({ outlook }: { outlook: FuelOutlook }): ReactNode {
  const { plan } = useOpenFlight().revision;
  const options = useHoldingOptions(outlook);
  const option = options.find(({ alternate }) => !alternate || isFuelledAlternate(alternate, plan));
  const minutes = option?.minutesLeft ?? null;
  const isUsedUp = minutes !== null && minutes < 0;
  const onward = option?.alternate ? `, then ${option.icao}` : '';
  return (
    <View className="flex-row items-center">
      {minutes !== null && (
        <AppText variant="caption" tone={isUsedUp ? 'caution' : 'action'}>
          {isUsedUp ? `No holding left for ${option?.icao}` : `Hold ${minutes} min${onward}`}
        </AppText>
      )}
      <Icon name="chevron-right" tone="action" size={14} />
    </View>
  );
}

function headingOf({ icao, check, landingKg, etaUtc }: FuelOutlook, log: TripLog): string {
  if (log.fobLandingKg !== null) return 'Landed with';
  if (landingKg === null) return `Diverting to ${icao}, with no planned fuel`;
  return compact([
    `${check ? 'Expected' : 'Planned'} at ${icao}`,
    etaUtc && `ETA ${formatTime(etaUtc)}`,
  ]).join(' · ');
}

export function FuelCheckCard(): ReactNode {
  const { revision, entries, log } = useOpenTrip();
  const { openHolding } = useTripRoutes();
  const unit = useMassUnit();
  const outlook = fuelOutlook(revision, entries);
  const { points, targets, check, burns, landingKg } = outlook;
  if (targets.landingKg === null && !outlook.isDiverted)
    return <Banner tone="quiet" message="Fuel not checked: the plan gives none." />;

  return (
    <Card
      accessibilityHint="Shows the time left to hold, the alternates and the plot"
      className="gap-0.5 px-3 py-1.5"
      onPress={openHolding}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="caption" tone="quiet">
            {headingOf(outlook, log)}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="figureTitle" tone={check?.shortfalls[0]?.level}>
              {formatLoggedMass(landingKg, unit)}
            </AppText>
            {check && targets.landingKg !== null && (
              <AppText variant="mono">{formatMassDifference(check.differenceKg, unit)}</AppText>
            )}
          </View>
        </View>
        <View className="w-16">
          <FuelPlot profile={fuelProfile(points, [])} width={64} height={42} />
        </View>
      </View>
      {burns.length > 0 && (
        <AppText variant="caption">
          {keepUnitsOnLine(`Overburn ${burns.map((burn) => describeBurn(burn, unit)).join(', ')}`)}
        </AppText>
      )}
      <FuelAlerts outlook={outlook} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" tone="quiet">
          <CheckAge check={check} isDown={hasLanded(log)} />
          {targets.limits.length === 0 && ' · reserve not checked'}
        </AppText>
        <HoldingLink outlook={outlook} />
      </View>
    </Card>
  );
}

// A component of its own, so that the clock's tick redraws only these words.
function CheckAge({ check, isDown }: { check: LatestFuelCheck | null; isDown: boolean }): ReactNode {
  const now = useNow();
  if (!check) return 'No fuel check yet';
  return `Last check ${isDown ? formatTime(check.checkedUtc) : formatAge(check.checkedUtc, now)}`;
}
