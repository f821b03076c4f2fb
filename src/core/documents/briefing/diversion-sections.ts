import { compact, sortBy, uniq, upperFirst } from 'es-toolkit';

import { BLANK, formatFigure, ifGiven, minus, orBlank } from '@/core/aviation/figures';
import { alternateReach } from '@/core/aviation/fuel/alternate-reach';
import { formatBareMass, formatMass } from '@/core/aviation/mass';
import { isFuelledAlternate } from '@/core/aviation/plan/alternates';
import type { CriticalPoint, WaypointMark } from '@/core/aviation/plan/detail-schemas';
import { formatDistance, formatPosition, MARK_LABELS, threeDigits } from '@/core/aviation/plan/leg-wording';
import type { Airfield, FlightPlan, PlanDocument, Waypoint } from '@/core/aviation/plan/plan-schema';
import { etopsRule } from '@/core/aviation/plan/plan-wording';
import { minutesAfter } from '@/core/aviation/time';
import { formatMinutes, formatTime } from '@/core/aviation/time-format';
import {
  dotted,
  givenFacts,
  textPart,
  type PlanCard,
  type PlanHeading,
  type PlanPart,
  type PlanSection,
} from '@/core/documents/briefing/plan-parts';

function describeNeeds({ suitablePeriod, requiredVisibilityM, requiredCeilingFt }: Airfield): string | null {
  const minima = compact([
    ifGiven(requiredVisibilityM, (metres) => `${formatFigure(metres)} m`),
    ifGiven(requiredCeilingFt, (feet) => `${formatFigure(feet)} ft`),
  ]);
  return dotted(
    suitablePeriod && `Needed ${formatTime(suitablePeriod.fromUtc)} to ${formatTime(suitablePeriod.toUtc)}`,
    minima.length > 0 ? `planning minima ${minima.join(' and ')}` : null,
  );
}

function describeOutOfReach(alternate: Airfield, plan: FlightPlan): string | null {
  const reach = alternateReach(alternate, plan);
  if (!reach || reach.spareKg >= 0) return null;
  return `The planned fuel is ${formatMass(-reach.spareKg, plan.massUnit)} short of landing here with ${reach.limit.name}.`;
}

function alternateBadge(alternate: Airfield, plan: FlightPlan): PlanHeading['badge'] {
  if (alternate.isTakeoffAlternate) return { level: 'info', text: 'For takeoff' };
  if (describeOutOfReach(alternate, plan)) return { level: 'caution', text: 'Out of reach' };
  return isFuelledAlternate(alternate, plan) ? { level: 'info', text: 'Fuelled' } : undefined;
}

function alternateCard(alternate: Airfield, plan: FlightPlan): PlanCard {
  const { icao, name, diversionPoints: points } = alternate;
  const facts = {
    Fuel: ifGiven(alternate.diversionFuelKg, (kg) => formatMass(kg, plan.massUnit)),
    Time: ifGiven(alternate.diversionMinutes, formatMinutes),
    Distance: ifGiven(alternate.diversionDistanceNm, formatDistance),
    ...givenFacts({ Runway: alternate.plannedRunway, STAR: alternate.procedure }),
  };
  const card: PlanCard = [
    { kind: 'heading', title: icao, detail: name, badge: alternateBadge(alternate, plan) },
    ...textPart('text', describeOutOfReach(alternate, plan)),
    { kind: 'facts', facts },
    ...textPart('note', describeNeeds(alternate)),
    ...textPart('fixedWidth', alternate.diversionRoute),
  ];
  return points.length > 0 ? [...card, { kind: 'log', points }] : card;
}

export function alternatesSection({ plan, airfields }: PlanDocument): PlanSection {
  const cards = airfields
    .filter(({ role }) => role === 'alt')
    .map((alternate) => alternateCard(alternate, plan));
  return {
    title: 'Alternates',
    cards: cards.length > 0 ? cards : [textPart('note', 'The plan names no alternate.')],
  };
}

function ruleCard({ plan, airfields }: PlanDocument): PlanCard {
  const alternates = airfields
    .filter(({ isEtopsAlternate }) => isEtopsAlternate)
    .map((airfield): PlanPart => ({
      kind: 'heading',
      title: airfield.icao,
      detail: compact([airfield.name, describeNeeds(airfield)]).join('\n'),
      badge: { level: 'info', text: 'ETOPS alternate' },
    }));
  return [{ kind: 'facts', facts: { 'Rule time': etopsRule(plan) } }, ...alternates];
}

function failureParts(point: CriticalPoint, plan: FlightPlan): PlanPart[] {
  const { takeoffUtc } = plan.estimated;
  const { name, condition, elapsedMinutes, plannedFobKg, criticalFuelKg, diversions } = point;
  const time =
    takeoffUtc && ifGiven(elapsedMinutes, (minutes) => formatTime(minutesAfter(takeoffUtc, minutes)));
  const spareKg = minus(plannedFobKg, criticalFuelKg);
  const isShort = spareKg !== null && spareKg < 0;
  const margin = ifGiven(
    spareKg,
    (kg) => `${formatMass(Math.abs(kg), plan.massUnit)} ${isShort ? 'short' : 'spare'}`,
  );
  return [
    {
      kind: 'heading',
      title: upperFirst(dotted(name, condition) ?? 'Critical point'),
      detail: dotted(time, formatPosition(point)),
      badge: isShort ? { level: 'caution', text: 'Short of fuel' } : undefined,
    },
    {
      kind: 'table',
      titles: ['To', 'FL', 'NM', 'Time', `Critical ${plan.massUnit}`],
      rows: diversions.map((diversion) => [
        diversion.icao ?? BLANK,
        orBlank(diversion.flightLevel, threeDigits),
        orBlank(diversion.distanceNm, formatFigure),
        orBlank(diversion.minutes, formatMinutes),
        formatBareMass(diversion.criticalFuelKg, plan.massUnit),
      ]),
    },
    ...textPart('note', dotted(`Planned ${formatMass(plannedFobKg, plan.massUnit)}`, margin)),
  ];
}

type Step = { elapsedMinutes: number | null; card: PlanCard };

function boundarySteps(waypoints: Waypoint[], mark: WaypointMark): Step[] {
  return waypoints
    .filter(({ marks }) => marks.includes(mark))
    .map((waypoint) => {
      const detail = dotted(ifGiven(waypoint.etoUtc, formatTime), formatPosition(waypoint));
      return {
        elapsedMinutes: waypoint.elapsedMinutes,
        card: [{ kind: 'heading', title: MARK_LABELS[mark], detail }],
      };
    });
}

// Critical points bind the fuel checks whether or not the flight is ETOPS, so they show either way.
export function etopsSection(document: PlanDocument): PlanSection | null {
  const { plan, waypoints } = document;
  if (!plan.isEtops && plan.criticalPoints.length === 0) return null;

  const criticalSteps = uniq(plan.criticalPoints.map(({ name }) => name)).map((name): Step => {
    const failures = plan.criticalPoints.filter((point) => point.name === name);
    return {
      elapsedMinutes: failures[0]?.elapsedMinutes ?? null,
      card: failures.flatMap((point) => failureParts(point, plan)),
    };
  });
  const steps = [
    ...boundarySteps(waypoints, 'etopsEntry'),
    ...criticalSteps,
    ...boundarySteps(waypoints, 'etopsExit'),
  ];
  const cards = sortBy(steps, [({ elapsedMinutes }) => elapsedMinutes ?? Infinity]).map(({ card }) => card);
  return plan.isEtops
    ? { title: 'ETOPS', cards: [ruleCard(document), ...cards] }
    : { title: 'Critical points', cards };
}
