import type { ReactNode } from 'react';

import { PartsCard } from '@/briefing/plan/parts-card';
import { formatFigure, formatSigned, ifGiven } from '@/core/aviation/figures';
import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import { formatMass, type MassUnit } from '@/core/aviation/mass';
import {
  describeMarks,
  describeWindComponent,
  formatDistance,
  formatLegWind,
  formatPosition,
  threeDigits,
} from '@/core/aviation/plan/leg-wording';
import type { Waypoint } from '@/core/aviation/plan/plan-schema';
import { positionName } from '@/core/aviation/plan/plan-wording';
import { formatMinutes } from '@/core/aviation/time-format';
import { dotted, givenFacts, textPart, type Facts } from '@/core/documents/briefing/plan-parts';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

function legFacts(waypoint: Waypoint, unit: MassUnit): Facts {
  const knots = (speed: number): string => `${speed} kt`;
  const celsius = (degrees: number): string => `${formatSigned(degrees)} °C`;
  const feet = (height: number): string => `${formatFigure(height)} ft`;
  return givenFacts({
    'Minimum fuel': ifGiven(waypoint.minimumFobKg, (kg) => formatMass(kg, unit)),
    'Time to go': ifGiven(waypoint.minutesToGo, formatMinutes),
    'Distance to go': ifGiven(waypoint.distanceToGoNm, formatDistance),
    'True track': ifGiven(waypoint.trackTrueDeg, (degrees) => `${threeDigits(degrees)}°`),
    Wind: formatLegWind(waypoint),
    Component: ifGiven(waypoint.windComponentKt, describeWindComponent),
    Mach: ifGiven(waypoint.mach, (mach) => mach.toFixed(2)),
    TAS: ifGiven(waypoint.trueAirspeedKt, knots),
    'Ground speed': ifGiven(waypoint.groundSpeedKt, knots),
    Temperature: ifGiven(waypoint.temperatureC, celsius),
    ISA: ifGiven(waypoint.isaDeviationC, celsius),
    Tropopause: ifGiven(waypoint.tropopauseFt, feet),
    'Safe altitude': ifGiven(waypoint.safeAltitudeFt, feet),
    Shear: ifGiven(waypoint.shearKt, knots),
    Position: formatPosition(waypoint),
  });
}

// What the plan says of a waypoint and the leg that ends there, beyond its row in the NavLog
export function LegCard({ waypoint }: { waypoint: Waypoint | null }): ReactNode {
  const { plan } = useOpenFlight().revision;
  if (!waypoint) return null;

  const { ident, name } = waypoint;
  const facts = legFacts(waypoint, plan.massUnit);
  const etops = fuelRequirements(waypoint, plan).find((requirement) => requirement.kind === 'etops');
  const etopsNote =
    etops && `${formatMass(etops.kg, plan.massUnit)} is needed here for ${positionName(etops.position)}.`;
  return (
    <PartsCard
      parts={[
        {
          kind: 'heading',
          title: 'As planned',
          detail: dotted(name === ident ? null : name, ...describeMarks(waypoint)),
        },
        ...textPart('text', etopsNote ?? null),
        Object.keys(facts).length > 0
          ? { kind: 'facts', facts }
          : { kind: 'note', text: 'The plan gives no more for this waypoint.' },
      ]}
    />
  );
}
