import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ifGiven, orBlank } from '@/core/aviation/figures';
import { formatLoggedMass, formatMass, type MassUnit } from '@/core/aviation/mass';
import { formatDistance } from '@/core/aviation/plan/leg-wording';
import { formatMinutes, formatTime } from '@/core/aviation/time-format';
import { dotted } from '@/core/documents/briefing/plan-parts';
import type { HoldingOption } from '@/core/records/trip/holding-options';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { FigureStrip } from '@/trip/figure-strip';
import { ArrivalConditions } from '@/trip/fuel/arrival-conditions';
import { keepUnitsOnLine } from '@/utils/line-breaks';

function shortfallOf({ alternate, reach, minutesLeft }: HoldingOption, unit: MassUnit): string | null {
  if (reach && reach.spareKg < 0) {
    return `${alternate ? 'Out of reach' : 'No holding'}: ${formatMass(-reach.spareKg, unit)} short`;
  }
  return minutesLeft !== null && minutesLeft < 0
    ? `The time to ${alternate ? 'leave' : 'land'} has passed`
    : null;
}

type HoldingCardProps = { option: HoldingOption; onDivert?: () => void };

export function HoldingCard({ option, onDivert }: HoldingCardProps): ReactNode {
  const { icao, alternate, reach, minutesLeft, leaveUtc, window } = option;
  const unit = useMassUnit();
  const shortfall = shortfallOf(option, unit);
  const way =
    alternate &&
    dotted(
      alternate.name,
      ifGiven(alternate.diversionDistanceNm, formatDistance),
      ifGiven(alternate.diversionMinutes, formatMinutes),
    );

  return (
    <Card>
      <View>
        <AppText role="heading" variant="strong">
          {alternate ? `Hold, then ${icao}` : `Stay and land at ${icao}`}
        </AppText>
        {way && (
          <AppText variant="small" tone="quiet">
            {keepUnitsOnLine(way)}
          </AppText>
        )}
      </View>
      <FigureStrip
        subject={icao}
        figures={{
          'Holding left': shortfall ? 'None' : orBlank(minutesLeft, (minutes) => `${minutes} min`),
          [alternate ? 'Leave by' : 'Land by']: orBlank(leaveUtc, formatTime),
          'Fuel needed': formatLoggedMass(reach?.neededKg ?? null, unit),
        }}
      />
      {shortfall && <Banner tone={alternate ? 'caution' : 'warning'} message={shortfall} />}
      {minutesLeft === null && !shortfall && (
        <Banner tone="quiet" message="The plan lacks a figure that this needs." />
      )}
      <ArrivalConditions icao={icao} window={window} />
      {onDivert && (
        <Button variant="soft" icon="corner-up-right" label={`Divert to ${icao}`} onPress={onDivert} />
      )}
    </Card>
  );
}
