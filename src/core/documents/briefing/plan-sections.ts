import { compact, round } from 'es-toolkit';

import { formatFigure, formatSigned, ifGiven, NOT_AVAILABLE } from '@/core/aviation/figures';
import { plannedLandingFuel } from '@/core/aviation/fuel/alternate-reach';
import { fuelBreakdown } from '@/core/aviation/fuel/breakdown-wording';
import { formatMass, KG_IN_UNIT } from '@/core/aviation/mass';
import type { LimitKind, PlanRemark } from '@/core/aviation/plan/detail-schemas';
import { describeWindComponent, formatDistance } from '@/core/aviation/plan/leg-wording';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { codeInWords, defectName, etopsRule, plannedLevels } from '@/core/aviation/plan/plan-wording';
import { formatTime } from '@/core/aviation/time-format';
import { alternatesSection, etopsSection } from '@/core/documents/briefing/diversion-sections';
import {
  givenFacts,
  textPart,
  type PlanCard,
  type PlanPart,
  type PlanSection,
} from '@/core/documents/briefing/plan-parts';
import { plannedLog } from '@/core/records/trip/trip-log';

function flightSection(document: PlanDocument): PlanSection {
  const { header, plan } = document;
  const estimated = plannedLog(document);
  const aircraft = { Registration: plan.registration, Type: plan.aircraftType, 'Call sign': plan.callSign };
  const times = {
    STD: formatTime(header.etdUtc),
    'Off-block': ifGiven(estimated.offBlockUtc, formatTime),
    Takeoff: ifGiven(estimated.takeoffUtc, formatTime),
    STA: ifGiven(header.staUtc, formatTime),
    Landing: ifGiven(estimated.landingUtc, formatTime),
    'On-block': ifGiven(estimated.onBlockUtc, formatTime),
  };
  const facts = { ...aircraft, ...times, ...givenFacts({ ETOPS: etopsRule(plan) }) };
  return { title: 'Aircraft and times', cards: [[{ kind: 'facts', facts }]] };
}

function defectsSection({ defects, remarksByKind }: FlightPlan): PlanSection | null {
  // Until a stored plan is read again, its defects are among its remarks.
  if (remarksByKind === null) return null;
  const items = defects.flatMap((defect): PlanPart[] => [
    { kind: 'heading', title: defectName(defect), detail: null },
    ...textPart('text', defect.title),
    ...defect.notes.flatMap((note) => textPart('note', note)),
  ]);
  return {
    title: 'MEL and CDL',
    cards: [items.length > 0 ? items : textPart('note', 'The plan lists no MEL or CDL item.')],
  };
}

function fuelSection(plan: FlightPlan): PlanSection {
  const facts = givenFacts({
    'At landing': ifGiven(plannedLandingFuel(plan), (kg) => formatMass(kg, plan.massUnit)),
    'Hour’s holding': ifGiven(plan.holdingFlowKgPerHour, (kg) => formatMass(kg, plan.massUnit)),
  });
  const { massUnit } = plan;
  const unitKg = KG_IN_UNIT[massUnit];
  const correction = ifGiven(
    plan.extraBurnPerTonneKg,
    (perThousand) =>
      `Each ${formatMass(1000 * unitKg, massUnit)} more at takeoff burns about ${formatMass(perThousand * unitKg, massUnit)} more.`,
  );
  const tankering = ifGiven(plan.tankeringAdvice, (advice) => `Tankering: ${advice}`);
  return {
    title: 'Fuel',
    cards: [
      [
        { kind: 'fuel', lines: fuelBreakdown(plan) },
        { kind: 'facts', facts },
        ...textPart('note', correction),
        ...textPart('note', tankering),
      ],
    ],
  };
}

function describeLimitKinds({ limitKinds }: FlightPlan): string {
  const listOf = (label: string, kind: LimitKind): string | null => {
    const names = Object.entries(limitKinds)
      .filter(([, given]) => given === kind)
      .map(([name]) => name.toUpperCase());
    return names.length > 0 ? `${label}: ${names.join(', ')}.` : null;
  };
  return compact([
    listOf('Limits for this flight', 'operational'),
    listOf('Structural limits', 'structural'),
  ]).join(' ');
}

function weightsSection(plan: FlightPlan): PlanSection {
  const facts = {
    'Dry operating': ifGiven(plan.dryOperatingKg, (kg) => formatMass(kg, plan.massUnit)),
    Payload: ifGiven(plan.payloadKg, (kg) => formatMass(kg, plan.massUnit)),
  };
  return {
    title: 'Weights and limits',
    cards: [[{ kind: 'facts', facts }]],
    drawing: 'limits',
    footnote: describeLimitKinds(plan),
  };
}

function routeSection({ header, plan, airfields }: PlanDocument): PlanSection {
  const departure = airfields.find(({ role }) => role === 'dep');
  const destination = airfields.find(({ role }) => role === 'dest');
  const cruise = {
    'Cost index': ifGiven(plan.costIndex, formatFigure),
    Distance: ifGiven(plan.distanceNm, formatDistance),

    'Perf factor': ifGiven(
      plan.performanceFactor,
      (factor) => `${formatSigned(round((factor - 1) * 100, 2))}%`,
    ),
    'Average wind': ifGiven(plan.averageWindComponentKt, describeWindComponent),
    'Average ISA': ifGiven(plan.averageIsaDeviationC, (celsius) => `${formatSigned(celsius)} °C`),
    ...givenFacts({ 'Route name': plan.routeName }),
  };
  const card: PlanCard = [
    {
      kind: 'facts',
      facts: {
        From: header.depIcao,
        Runway: departure?.plannedRunway ?? null,
        SID: departure?.procedure ?? null,
      },
    },
    {
      kind: 'facts',
      facts: {
        To: header.destIcao,
        Runway: destination?.plannedRunway ?? null,
        STAR: destination?.procedure ?? null,
      },
    },
    {
      kind: 'fixedWidth',
      text: compact([plan.route ?? `Route ${NOT_AVAILABLE}`, plan.levelProfile]).join('\n'),
    },
    {
      kind: 'facts',
      facts: { Levels: plannedLevels(plan) },
    },
    { kind: 'facts', facts: cruise },
  ];
  return { title: 'Route', cards: [card], drawing: 'route' };
}

function filedPlanSection({ filedAtcPlan }: FlightPlan): PlanSection {
  const card = filedAtcPlan
    ? textPart('fixedWidth', filedAtcPlan)
    : textPart('note', 'Not given here. One that came in a flight folder is under Charts and docs.');
  return { title: 'Filed ATC plan', cards: [card] };
}

function remarkCard({ kind, text }: PlanRemark): PlanCard {
  if (!kind) return textPart('fixedWidth', text);
  const title = kind === 'melcdl' ? 'Defects' : codeInWords(kind);
  return [{ kind: 'heading', title, detail: null }, ...textPart('fixedWidth', text)];
}

function remarksSection({ remarks, remarksByKind }: FlightPlan): PlanSection {
  const cards = (remarksByKind ?? remarks.map((text) => ({ kind: null, text }))).map(remarkCard);
  return {
    title: 'Remarks',
    cards: cards.length > 0 ? cards : [textPart('note', 'The plan has no remarks.')],
  };
}

function dispatcherSection({ dispatcher: { name, office, phone } }: FlightPlan): PlanSection | null {
  if (!name && !office && !phone) return null;
  return {
    title: 'Dispatcher',
    cards: [[{ kind: 'facts', facts: givenFacts({ Name: name, Office: office, Phone: phone }) }]],
  };
}

// In the order that a crew works
export function planSections(document: PlanDocument): PlanSection[] {
  const { plan } = document;
  return compact([
    flightSection(document),
    defectsSection(plan),
    fuelSection(plan),
    weightsSection(plan),
    routeSection(document),
    alternatesSection(document),
    etopsSection(document),
    filedPlanSection(plan),
    remarksSection(plan),
    dispatcherSection(plan),
  ]);
}
