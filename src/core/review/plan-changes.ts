import { compact, differenceBy, differenceWith, isEqual, mapValues, sortBy, uniqBy } from 'es-toolkit';

import { formatMass, type MassUnit } from '@/core/aviation/mass';
import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import type { Defect } from '@/core/aviation/plan/detail-schemas';
import { formatDistance } from '@/core/aviation/plan/leg-wording';
import type { Airfield, FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { defectName, etopsRule, planName, plannedLevels } from '@/core/aviation/plan/plan-wording';
import { pairsOf } from '@/core/aviation/route/geometry';
import { midSentence } from '@/core/review/levels';
import type { Change } from '@/core/review/review-types';
import { describeDefect, formatTimeFrom } from '@/core/review/review-wording';
import { CHANGE_LEVELS } from '@/core/review/snapshot-items';

type Facts = Record<string, string | null>;
type Topic = {
  title: string;
  level: Change['level'];
  factsOf: (document: PlanDocument, unit: MassUnit) => Facts;
};
type Difference = Pick<Change, 'key' | 'kind' | 'level' | 'title' | 'detail'>;

const TOPICS: Topic[] = [
  {
    title: 'Aircraft',
    level: 'caution',
    factsOf: ({ plan }) => ({
      Registration: plan.registration,
      Type: plan.aircraftType,
      'Call sign': plan.callSign,
    }),
  },
  {
    title: 'Route',
    level: 'caution',
    factsOf: ({ plan, waypoints }) => ({
      Via: plan.route ?? waypoints.map(({ ident }) => ident).join(' '),
      Distance: plan.distanceNm === null ? null : formatDistance(plan.distanceNm),
    }),
  },
  {
    title: 'Runways',
    level: 'caution',
    factsOf: ({ airfields }) => ({
      Departure: runwayAt(airfields, 'dep'),
      Arrival: runwayAt(airfields, 'dest'),
    }),
  },
  {
    title: 'Alternates',
    level: 'caution',
    factsOf: ({ plan, airfields }) => ({
      Destination: codesOf(airfields.filter(isDestinationAlternate)),
      Fuelled: plan.reserveParts.alternateIcao,
      Takeoff: codesOf(airfields.filter(({ isTakeoffAlternate }) => isTakeoffAlternate)),
      ETOPS: codesOf(airfields.filter(({ isEtopsAlternate }) => isEtopsAlternate)),
      'ETOPS rule': etopsRule(plan),
    }),
  },
  { title: 'Levels', level: 'info', factsOf: ({ plan }) => ({ Cruise: plannedLevels(plan) }) },
  {
    title: 'Times',
    level: 'info',
    factsOf: ({ header, plan: { estimated } }) =>
      mapValues(
        {
          STD: header.etdUtc,
          'Off-block': estimated.offBlockUtc,
          Takeoff: estimated.takeoffUtc,
          Landing: estimated.landingUtc,
        },
        (instant) => instant && formatTimeFrom(instant, `${header.date}T00:00:00.000Z`),
      ),
  },
  {
    title: 'Fuel',
    level: 'info',
    factsOf: ({ plan }, unit) =>
      masses(unit, {
        Block: plan.blockFuelKg,
        Trip: plan.tripFuelKg,
        Reserve: plan.reserveFuelKg,
        Extra: plan.extraFuelKg,
        Taxi: plan.taxiFuelKg,
      }),
  },
  {
    title: 'Weights',
    level: 'info',
    factsOf: ({ plan }, unit) => masses(unit, { ZFW: plan.zfwKg, TOW: plan.towKg, LW: plan.lwKg }),
  },
  {
    title: 'Weight limits',
    level: 'caution',
    factsOf: ({ plan }, unit) => masses(unit, { MZFW: plan.mzfwKg, MTOW: plan.mtowKg, MLW: plan.mlwKg }),
  },
];

// `plans` are oldest first. Each topic gives its latest change, so a small revision never hides the swap before it.
export function planChanges(plans: readonly PlanDocument[]): Change[] {
  const changes = pairsOf(plans)
    .reverse()
    .flatMap(([before, after]) =>
      [
        ...TOPICS.flatMap((topic) => topicChange(topic, before, after)),
        ...defectChanges(before.plan, after.plan),
      ].map((difference): Change => ({
        ...difference,
        key: `plan ${difference.key}`,
        title: `${planName(after.plan)}: ${midSentence(difference.title)}`,
        link: { page: 'plan' },
      })),
    );
  return worstChangeFirst(uniqBy(changes, ({ key }) => key));
}

export function worstChangeFirst(changes: Change[]): Change[] {
  return sortBy(changes, [({ level }) => CHANGE_LEVELS.indexOf(level)]);
}

function topicChange(
  { title, level, factsOf }: Topic,
  before: PlanDocument,
  after: PlanDocument,
): Difference[] {
  const { massUnit } = after.plan;
  const earlier = factsOf(before, massUnit);
  const details = Object.entries(factsOf(after, massUnit))
    .filter(([label, value]) => value !== earlier[label])
    .map(([label, value]) => {
      const [was, is] = [earlier[label] ?? 'none', value ?? 'none'];
      return label === 'Via'
        ? `Via ${partThatDiffers(is, was)} (was ${partThatDiffers(was, is)})`
        : `${label} ${is} (was ${was})`;
    });
  return details.length > 0
    ? [{ key: title, kind: 'changed', level, title: `${title} changed`, detail: details.join('\n') }]
    : [];
}

// With a word of each end that the two routes share
function partThatDiffers(route: string, other: string): string {
  const [words, others] = [route.split(/\s+/), other.split(/\s+/)];
  const first = words.findIndex((word, index) => word !== others[index]);
  const last = words.findLastIndex((word, index) => word !== others[index + others.length - words.length]);
  if (first < 0 || last < 0) return route;
  return words.slice(Math.max(Math.min(first, last) - 1, 0), Math.max(first, last) + 2).join(' ');
}

function defectChanges(before: FlightPlan, after: FlightPlan): Difference[] {
  const added = differenceWith(after.defects, before.defects, isEqual);
  const cleared = differenceBy(before.defects, after.defects, describeDefect);
  const common = (defect: Defect): Pick<Difference, 'key' | 'detail'> => ({
    key: describeDefect(defect),
    detail: defect.title ?? '',
  });
  return [
    ...added.map((defect): Difference => ({
      ...common(defect),
      kind: 'new',
      level: 'caution',
      title: `New ${defectName(defect)}`,
    })),
    ...cleared.map((defect): Difference => ({
      ...common(defect),
      kind: 'withdrawn',
      level: 'info',
      title: `${defectName(defect)} no longer listed`,
    })),
  ];
}

function runwayAt(airfields: Airfield[], role: Airfield['role']): string | null {
  const airfield = airfields.find((candidate) => candidate.role === role);
  return compact([airfield?.plannedRunway, airfield?.procedure]).join(' ') || null;
}

function codesOf(airfields: Airfield[]): string | null {
  return airfields.map(({ icao }) => icao).join(', ') || null;
}

function masses(unit: MassUnit, figures: Record<string, number | null>): Facts {
  return mapValues(figures, (kg) => formatMass(kg, unit));
}
