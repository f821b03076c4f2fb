import { BLANK } from '@/core/aviation/figures';
import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';
import {
  facts,
  figureColumns,
  flag,
  labelled,
  paragraph,
  section,
  table,
  type Column,
} from '@/core/documents/blocks';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import { mastheadOf, titleOf, type Naming } from '@/core/documents/naming';
import { pageHtml } from '@/core/documents/page';
import { EVENT_LABELS } from '@/core/records/entries/entry-wording';
import { FUEL_LABELS, JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import {
  fuelRows,
  timeRows,
  WAYPOINT_HEADINGS,
  waypointCells,
  type ReportRow,
} from '@/core/records/report/report-rows';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeFlag, describeSignOff } from '@/core/records/report/report-wording';
import {
  describeCrew,
  describeFuelOrder,
  describeLogSignature,
  describeUplift,
  describeWaypoint,
  journeyTexts,
} from '@/core/records/report/trip-wording';
import { delayCodeMeaning } from '@/core/records/trip/delay-codes';

const DELAY_COLUMNS: Column[] = [
  { title: 'Code', kind: 'narrow' },
  { title: 'Cause', kind: 'text' },
  { title: 'Remark', kind: 'text' },
  { title: 'Delay', kind: 'figure' },
];

const RECORD_COLUMNS: Column[] = [
  { title: 'Time', kind: 'narrow' },
  { title: 'Kind', kind: 'narrow' },
  { title: 'Details', kind: 'text' },
  { title: 'By', kind: 'narrow' },
];

const NOT_RECORDED = 'not recorded';

function flightFacts(report: FlightReport): Markup {
  const journey = journeyTexts(report);
  return facts({
    'Scheduled departure': formatFullInstant(report.etdUtc),
    'Scheduled arrival': report.staUtc && formatFullInstant(report.staUtc),
    Registration: report.registration,
    'Aircraft type': report.aircraftType,
    'Departure airport': report.depIcao,
    [JOURNEY_LABELS.arrivalIcao]: journey.arrivalIcao,
    'Flight plan': planName(report),
    ...(report.laterPlan && { 'Plan after off-block': planName(report.laterPlan) }),
  });
}

function delaysSection({ delays }: FlightReport): Markup {
  const rows = delays.map(({ code, minutes, remark }) => [
    markup`<b>${code}</b>`,
    delayCodeMeaning(code),
    remark,
    `${minutes} min`,
  ]);
  return section('Delays', rows.length > 0 ? table(DELAY_COLUMNS, rows) : paragraph('None recorded.'));
}

function remarksSection({ journey: { extraFuelReason, remarks } }: FlightReport): Markup {
  return section(
    JOURNEY_LABELS.remarks,
    extraFuelReason && labelled(JOURNEY_LABELS.extraFuelReason, extraFuelReason),
    remarks && paragraph(remarks),
    !extraFuelReason && !remarks && paragraph('None recorded.'),
  );
}

function crewSection(report: FlightReport): Markup {
  const journey = journeyTexts(report);
  return section(
    'Crew and flight',
    labelled('Flight crew', describeCrew(report.crew).join(', ')),
    (['otherCrew', 'takeoffBy', 'landingBy', 'personsOnBoard', 'nature'] as const).map((field) =>
      labelled(JOURNEY_LABELS[field], journey[field] ?? NOT_RECORDED),
    ),
  );
}

function fuellingLines({ fuelOrder, refuelling, massUnit }: FlightReport): Content {
  const receipt = describeUplift(refuelling);
  return [
    fuelOrder && labelled('Fuel order', describeFuelOrder(fuelOrder, massUnit)),
    receipt && labelled(FUEL_LABELS.upliftKg, receipt),
  ];
}

function recordSection({ events }: FlightReport): Markup {
  const rows = events.map(({ atUtc, type, text, ownerName }) => [
    formatDayAndTime(atUtc),
    markup`<b>${EVENT_LABELS[type]}</b>`,
    paragraph(text),
    ownerName,
  ]);
  return section(
    'Flight record',
    rows.length > 0 ? table(RECORD_COLUMNS, rows) : paragraph('None recorded.'),
  );
}

function signingSection({ signOffs, logSignature, closed, receivedUtc }: FlightReport): Markup {
  return section(
    'Sign-off and close',
    signOffs.map((signOff) => labelled(`Briefing signed, ${planName(signOff)}`, describeSignOff(signOff))),
    labelled('Commander’s signature', logSignature ? describeLogSignature(logSignature) : 'not signed'),
    labelled('Flight closed', closed && `${closed.pilotName} · ${formatDayAndTime(closed.closedUtc)}`),
    labelled('Received by the ground', receivedUtc ? formatDayAndTime(receivedUtc) : 'not yet'),
  );
}

function flagsSection({ flags, massUnit }: FlightReport): Content {
  const rows = flags.map((raised) => [flag(raised.level), describeFlag(raised, massUnit)]);
  return rows.length > 0 && section('To check', table([{ kind: 'narrow' }, { kind: 'text' }], rows));
}

function figuresSection(title: string, rows: ReportRow[], ...notes: Content[]): Markup {
  const cells = rows.map(({ label, planned, actual, difference }) => [
    label,
    planned ?? BLANK,
    actual === null ? NOT_RECORDED : markup`<b>${actual}</b>`,
    difference ?? BLANK,
  ]);
  return section(title, table(figureColumns('', 'Planned', 'Actual', 'Difference'), cells), notes);
}

function navLogSection({ navLog, massUnit }: FlightReport): Markup {
  const rows = navLog.map((waypoint) => [
    [
      markup`<b>${waypoint.ident}</b>`,
      markup` <small>${describeWaypoint(waypoint)}</small>`,
      waypoint.shortfalls.map(
        (limit) =>
          markup`<br />${flag(limit.level, 'Fuel')} <small>${describeShortfall(limit, massUnit)}</small>`,
      ),
    ],
    ...waypointCells(waypoint, massUnit),
  ]);
  return section('NavLog', table(figureColumns('Waypoint', ...WAYPOINT_HEADINGS), rows));
}

export function journeyLogHtml(report: FlightReport, naming: Naming): string {
  return pageHtml(titleOf(naming), [
    mastheadOf(naming),
    flightFacts(report),
    flagsSection(report),
    crewSection(report),
    figuresSection('Times', timeRows(report, 'wide')),
    figuresSection('Fuel', fuelRows(report, 'wide'), fuellingLines(report)),
    delaysSection(report),
    recordSection(report),
    remarksSection(report),
    signingSection(report),

    navLogSection(report),
  ]);
}
