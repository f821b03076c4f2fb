import { formatCount } from '@/core/aviation/figures';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';
import { caution, facts, labelled, paragraph, section, table, type Column } from '@/core/documents/blocks';
import { fuelSection, navLogSection, timesSection } from '@/core/documents/journey-log/figures';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import { mastheadOf, titleOf, type Naming } from '@/core/documents/naming';
import { pageHtml } from '@/core/documents/page';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/flight-report';
import type { ReportedSignOff } from '@/core/records/report/sign-offs';
import { delayCodeMeaning } from '@/core/records/trip/delay-codes';

const DELAY_COLUMNS: Column[] = [
  { title: 'Code', kind: 'narrow' },
  { title: 'Cause', kind: 'text' },
  { title: 'Remark', kind: 'text' },
  { title: 'Delay', kind: 'figure' },
];

function flightFacts(report: FlightReport): Markup {
  const { journey, destIcao } = report;
  return facts({
    'Scheduled departure': formatFullInstant(report.etdUtc),
    'Scheduled arrival': report.staUtc && formatFullInstant(report.staUtc),
    Registration: report.registration,
    'Aircraft type': report.aircraftType,
    'Departure airport': report.depIcao,
    [JOURNEY_LABELS.arrivalIcao]: journey.isDiverted
      ? `${journey.arrivalIcao}, diverted from ${destIcao}`
      : destIcao,
    'Flight plan': planName(report),
  });
}

function delaysSection({ delays, unexplainedMinutes }: FlightReport): Markup {
  const rows = delays.map(({ code, minutes, remark }) => [
    markup`<b>${code}</b>`,
    delayCodeMeaning(code),
    remark,
    `${minutes} min`,
  ]);
  return section(
    'Delays',
    rows.length > 0 ? table(DELAY_COLUMNS, rows) : paragraph('None recorded.'),
    unexplainedMinutes > 0 && caution(`${unexplainedMinutes} min of the late departure not explained.`),
  );
}

function remarksSection({ journey: { extraFuelReason, remarks } }: FlightReport): Markup {
  return section(
    JOURNEY_LABELS.remarks,
    extraFuelReason && labelled(JOURNEY_LABELS.extraFuelReason, extraFuelReason),
    remarks && paragraph(remarks),
    !extraFuelReason && !remarks && paragraph('None recorded.'),
  );
}

function signOffLine({
  name,
  crewRole,
  signedUtc,
  isForFlownPlan,
  isAfterOffBlock,
}: ReportedSignOff): Markup {
  const details = [
    `${name}, ${crewRole}`,
    formatDayAndTime(signedUtc),
    isAfterOffBlock && 'after off-block',
    !isForFlownPlan && 'for another plan',
  ];
  return labelled('Briefing signed', details.filter(Boolean).join(' · '));
}

function crewSection({ signOffs, leftUnsigned, closed, receivedUtc, skippedEntries }: FlightReport): Markup {
  return section(
    'Sign-off and close',
    signOffs.map(signOffLine),
    leftUnsigned && caution('The flight left with its briefing unsigned.'),
    labelled('Flight closed', closed && `${closed.pilotName} · ${formatDayAndTime(closed.closedUtc)}`),
    labelled('Received by the ground', receivedUtc ? formatDayAndTime(receivedUtc) : 'not yet'),
    skippedEntries.length > 0 &&
      caution(`Left out as invalid: ${formatCount(skippedEntries.length, 'entry', 'entries')}.`),
  );
}

function disagreementsSection({ disagreements }: FlightReport): Content {
  const lines = disagreements.map(({ subject, values }) =>
    labelled(subject, values.map(({ text, pilotName }) => `${text} (${pilotName})`).join(', ')),
  );
  return (
    lines.length > 0 &&
    section('Where the pilots differ', lines, paragraph('This log uses the first of each.'))
  );
}

export function journeyLogHtml(report: FlightReport, naming: Naming): string {
  return pageHtml(titleOf(naming), [
    mastheadOf(naming),
    flightFacts(report),
    timesSection(report),
    fuelSection(report),
    delaysSection(report),
    remarksSection(report),
    crewSection(report),
    disagreementsSection(report),
    navLogSection(report),
  ]);
}
