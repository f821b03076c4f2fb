import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Footnote } from '@/components/footnote';
import { PageFrame } from '@/components/page-frame';
import { QuestionSheet } from '@/components/question-sheet';
import { SectionLabel } from '@/components/section-label';
import { useToasts } from '@/components/toasts';
import { ifGiven } from '@/core/aviation/figures';
import { holdingFlow } from '@/core/aviation/fuel/holding';
import { formatMass } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';
import { fuelOutlook, type FuelOutlook } from '@/core/records/trip/fuel-outlook';
import { hasLanded } from '@/core/records/trip/trip-log';
import { nameInSentence } from '@/core/records/trip/trip-points';
import { useNow } from '@/store/hooks/use-app';
import { FuelAlerts } from '@/trip/fuel/fuel-alerts';
import { FuelPlotCard } from '@/trip/fuel/fuel-plot-card';
import { HoldingCard } from '@/trip/fuel/holding-card';
import { useHoldingOptions } from '@/trip/fuel/use-holding-options';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';
import { goBack } from '@/utils/go-back';
import { keepUnitsOnLine } from '@/utils/line-breaks';

function describeBasis(
  { check, icao, landingKg, targets }: FuelOutlook,
  plan: FlightPlan,
  now: Instant,
): string {
  const unit = plan.massUnit;
  const [limit] = targets.limits;
  const source = check
    ? `the check at ${nameInSentence(check.point)}, ${formatAge(check.checkedUtc, now)}`
    : 'the plan alone, with no fuel check yet';
  return compact([
    `An estimate from ${source}.`,
    ifGiven(landingKg, (kg) => `The planned route reaches ${icao} with ${formatMass(kg, unit)}.`),
    limit &&
      ifGiven(
        holdingFlow(plan),
        (kg) =>
          `Holding burns ${formatMass(kg, unit)} an hour, down to ${limit.name} (${formatMass(limit.kg, unit)}).`,
      ),
  ]).join(' ');
}

export function HoldingPage(): ReactNode {
  const { header, revision, entries, log, isReadOnly, record } = useOpenTrip();
  const { openForm } = useTripRoutes();
  const { runOrToast } = useToasts();
  const now = useNow();
  const [askedIcao, setAskedIcao] = useState<string | null>(null);
  const outlook = fuelOutlook(revision, entries);
  const options = useHoldingOptions(outlook);
  const canDivert = !isReadOnly && !hasLanded(log);

  async function setArrival(value: string | null): Promise<void> {
    if (await runOrToast(() => record({ kind: 'arrival', value }))) goBack();
  }

  return (
    <PageFrame
      title="Fuel and holding"
      subtitle={
        outlook.isDiverted ? `${header.flightNumber} · diverted to ${outlook.icao}` : header.flightNumber
      }
    >
      <FuelAlerts outlook={outlook} />
      {options.length > 0 && (
        <Footnote>{keepUnitsOnLine(describeBasis(outlook, revision.plan, now))}</Footnote>
      )}
      {options.map((option) => (
        <HoldingCard
          key={option.alternate?.icao ?? 'staying'}
          option={option}
          onDivert={canDivert && option.alternate ? () => setAskedIcao(option.icao) : undefined}
        />
      ))}
      {canDivert && outlook.isDiverted && (
        <Button variant="outlined" label="Cancel the diversion" onPress={() => setArrival(null)} />
      )}
      {canDivert && (
        <Button
          variant="text"
          label="Divert to another airport"
          onPress={() => openForm('journey', 'arrivalIcao')}
        />
      )}
      <SectionLabel>Fuel against plan</SectionLabel>
      <FuelPlotCard outlook={outlook} />
      {askedIcao && (
        <QuestionSheet
          title={`Divert to ${askedIcao}?`}
          detail="It becomes the arrival airport for both pilots, and fuel is then checked for landing there."
          answers={[{ label: 'Divert', onPress: () => setArrival(askedIcao) }]}
          onClose={() => setAskedIcao(null)}
        />
      )}
    </PageFrame>
  );
}
