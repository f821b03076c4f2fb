import { compact, range } from 'es-toolkit';

import { BLANK, formatFigure, formatSigned, orBlank } from '@/core/aviation/figures';
import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import { formatBareMass, formatLoggedMass, type MassUnit } from '@/core/aviation/mass';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import { describeMarks, formatLegWind, formatPosition, threeDigits } from '@/core/aviation/plan/leg-wording';
import type { FlightPlan, PlanDocument, Waypoint } from '@/core/aviation/plan/plan-schema';
import { formatDayAndTime, formatMinutes, formatTime } from '@/core/aviation/time-format';
import { figureColumns, section, table, type Column } from '@/core/documents/blocks';
import { fuelColumn, LOG_COLUMNS, type LogColumn } from '@/core/documents/briefing/log-columns';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import { logPoints } from '@/core/records/trip/trip-points';

const ACTUALS: Column[] = [
  { title: 'Actual time', kind: 'blank' },
  { title: 'Actual fuel', kind: 'blank' },
];
const DELAY_ROWS = 3;
const RECORD_ROWS = 4;

// Each pair shares a cell, one above the other.
const PAIRS: [LogColumn<Waypoint>, LogColumn<Waypoint>][] = [
  [LOG_COLUMNS.track, { title: 'True', textOf: ({ trackTrueDeg }) => orBlank(trackTrueDeg, threeDigits) }],
  [
    LOG_COLUMNS.distance,
    { title: 'To go', textOf: ({ distanceToGoNm }) => orBlank(distanceToGoNm, formatFigure) },
  ],
  [LOG_COLUMNS.level, LOG_COLUMNS.safeAltitude],
  [
    { title: 'Wind', textOf: (leg) => formatLegWind(leg) ?? BLANK },
    { title: '°C', textOf: ({ temperatureC }) => orBlank(temperatureC, formatSigned) },
  ],
  [
    { title: 'Mach', textOf: ({ mach }) => mach?.toFixed(2) ?? BLANK },
    {
      title: 'Trop',
      textOf: ({ tropopauseFt }) => orBlank(tropopauseFt, (feet) => threeDigits(Math.round(feet / 100))),
    },
  ],
  [
    { title: 'GS', textOf: ({ groundSpeedKt }) => orBlank(groundSpeedKt, String) },
    { title: 'TAS', textOf: ({ trueAirspeedKt }) => orBlank(trueAirspeedKt, String) },
  ],
  [LOG_COLUMNS.elapsed, { title: 'To go', textOf: ({ minutesToGo }) => orBlank(minutesToGo, formatMinutes) }],
];

function stacked(top: Content, ...below: (string | null)[]): Content {
  return [top, compact(below).map((line) => markup`<br /><small>${line}</small>`)];
}

// The ETOPS position that needs most is named where it needs more than the waypoint's own minimum.
function fuelCell(waypoint: Waypoint, plan: FlightPlan): Content {
  const [highest] = fuelRequirements(waypoint, plan);
  const etops =
    highest?.kind === 'etops'
      ? `${highest.position.name ?? 'ETOPS'} ${formatBareMass(highest.kg, plan.massUnit)}`
      : null;
  return stacked(
    markup`<b>${formatBareMass(waypoint.plannedFobKg, plan.massUnit)}</b>`,
    formatBareMass(waypoint.minimumFobKg, plan.massUnit),
    etops,
  );
}

function routeLog({ plan, waypoints }: PlanDocument): Markup {
  const columns: Column[] = [
    { title: LOG_COLUMNS.airway.title, kind: 'narrow' },
    { title: stacked(LOG_COLUMNS.waypoint.title, 'Position'), kind: 'text' },
    ...PAIRS.map(([top, below]): Column => ({ title: stacked(top.title, below.title), kind: 'figure' })),
    { title: 'ETO', kind: 'figure' },
    { title: stacked(fuelColumn(plan.massUnit).title, 'Minimum'), kind: 'figure' },
    ...ACTUALS,
  ];
  const rows = waypoints.map((waypoint) => [
    LOG_COLUMNS.airway.textOf(waypoint),
    stacked(markup`<b>${waypoint.ident}</b>`, formatPosition(waypoint), ...describeMarks(waypoint)),
    ...PAIRS.map(([top, below]) => stacked(top.textOf(waypoint), below.textOf(waypoint))),
    markup`<b>${orBlank(waypoint.etoUtc, formatTime)}</b>`,
    fuelCell(waypoint, plan),
  ]);
  return markup`<div class="log">${table(columns, rows)}</div>`;
}

export function diversionLog(points: RoutePoint[], unit: MassUnit): Markup {
  const { waypoint, airway, ...others } = LOG_COLUMNS;
  const figures = [...Object.values(others), fuelColumn(unit)];
  const columns: Column[] = [
    { title: airway.title, kind: 'narrow' },
    { title: waypoint.title, kind: 'narrow' },
    ...figureColumns('Position', ...figures.map(({ title }) => title)),
    ...ACTUALS,
  ];
  const rows = points.map((point) => [
    airway.textOf(point),
    markup`<b>${point.ident}</b>`,
    formatPosition(point),
    ...figures.map(({ textOf }) => textOf(point)),
  ]);
  return markup`<div class="log">${table(columns, rows)}</div>`;
}

// All else that closing a flight records
function paperJourneyLog(document: PlanDocument): Markup {
  const points = logPoints(document, []).map(({ label, plannedUtc, plannedKg }) => [
    label,
    orBlank(plannedUtc, formatDayAndTime),
    formatLoggedMass(plannedKg, document.plan.massUnit),
  ]);
  const blanks = (rowCount: number, ...titles: string[]): Markup =>
    table(
      titles.map((title) => ({ title, kind: 'blank' })),
      range(rowCount).map(() => []),
    );
  return markup`<div class="form whole">${[
    markup`<h3>Times, fuel and delays</h3>`,
    table([...figureColumns('', 'Planned time', 'Planned fuel'), ...ACTUALS], points),
    blanks(1, 'Uplift', 'Fuel used', 'Reason for extra fuel', 'Landed at'),
    blanks(DELAY_ROWS, 'Delay code', 'Minutes', 'Cause'),
    blanks(1, 'Fuel before refuelling', 'Takeoff flown by', 'Landing flown by', 'Persons on board'),
    blanks(RECORD_ROWS, 'Time', 'ATIS, clearance, check or event'),
    blanks(1, 'Remarks', 'Name and signature'),
  ]}</div>`;
}

export function navigationLogSection(document: PlanDocument): Markup {
  const key = [
    'Each row is the leg that ends at its waypoint. MSA and tropopause are in hundreds of feet.',
    document.plan.criticalPoints.length > 0 &&
      ' A named figure under the minimum fuel is what that critical point ahead needs.',
  ];
  return section(
    'Navigation log',
    markup`<p class="lead"><small>${key}</small></p>`,
    routeLog(document),
    paperJourneyLog(document),
  );
}
