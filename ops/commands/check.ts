import type { Command } from 'commander';
import { compact, omit } from 'es-toolkit';

import { planAsJson } from '@/core/api/json';
import { titleSchema } from '@/core/api/ops-feed-calls';
import type { FeedMessage } from '@/core/api/ops-messages';
import { formatCount } from '@/core/aviation/figures';
import { formatMass } from '@/core/aviation/mass';
import { classifyNotice } from '@/core/aviation/notices/classify-notice';
import { readSigmetExtent } from '@/core/aviation/notices/sigmet-extent';
import { describeValidity, hasEnded } from '@/core/aviation/notices/validity';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeFlightKey, describeSumErrors } from '@/core/aviation/plan/plan-wording';
import type { Instant } from '@/core/aviation/time';
import { formatTime } from '@/core/aviation/time-format';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import { judgeConditions } from '@/core/aviation/weather/judgement';
import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';
import { checkMetar, NO_LIMITS, reportedWind } from '@/core/aviation/weather/weather-check';
import { describeTimedAlert } from '@/core/aviation/weather/weather-wording';
import type { FileContent } from '@/core/readers/folder/file-content';

import type { InputContent } from '../downloads/read-download';
import { contentOf, inputFilesAt } from '../input-files';
import { labelled, lines, printJson, printText } from '../output/terminal';
import { describeMessage, feedMessagesOf, refusalOf } from '../publish/publish-feed';
import { NAMES_NO_FLIGHT } from '../publish/publish-flight';
import { parseTime } from './arguments';
import { examples, wantsJson } from './run';

function contentAsJson(file: string, { plan, weather, charts, ...content }: FileContent): object {
  const { problems, skipped, airfields, firs, notices, sigmets, withdrawals } = content;
  return {
    file,
    problems,
    skipped,
    airfields,
    firs,
    ...(plan && planAsJson({ ...plan.document, airfields, firs })),
    weather: weather.map((report) => ({
      ...report,
      colour: report.type === 'METAR' ? judgeConditions(report, [DEFAULT_MINIMA]).colour : 'none',
      wind: reportedWind(report),
      hazards:
        report.type === 'METAR'
          ? checkMetar(report, NO_LIMITS)
              .alerts.filter(({ kind }) => kind === 'hazard')
              .map(describeTimedAlert)
          : [],
    })),
    notices: notices.map((notice) => ({ ...notice, rank: classifyNotice(notice).rank })),
    sigmets: sigmets.map((sigmet) => ({ ...sigmet, ...omit(readSigmetExtent(sigmet), ['movement']) })),
    withdrawals,
    charts: charts.map(({ bytes, ...chart }) => ({ ...chart, sizeBytes: bytes.length })),
  };
}

function describePlan({ header, plan, waypoints }: PlanDocument): string {
  return lines(
    `Plan ${describeFlightKey(header)} at ${formatTime(header.etdUtc)}, ${formatCount(waypoints.length, 'waypoint')}`,
    `ZFW ${formatMass(plan.zfwKg, plan.massUnit)}, TOW ${formatMass(plan.towKg, plan.massUnit)}, LW ${formatMass(plan.lwKg, plan.massUnit)}`,
    `Block ${formatMass(plan.blockFuelKg, plan.massUnit)}, trip ${formatMass(plan.tripFuelKg, plan.massUnit)}, reserve ${formatMass(plan.reserveFuelKg, plan.massUnit)}`,
    ...describeSumErrors(plan).map((error) => `Warning: ${error}`),
  );
}

function detailOf({ kind, item }: FeedMessage, now: Instant): string {
  if (kind === 'withdrawal') return `withdraws that ${item.kind === 'sigmet' ? 'SIGMET' : 'NOTAM'}`;
  if (kind !== 'weather') {
    const subject = kind === 'sigmet' ? item.hazard : classifyNotice(item).label;
    return `${subject}. ${describeValidity(item)}${hasEnded(item, now) ? ', ended' : ''}`;
  }
  // A forecast has a colour only for a given time.
  if (item.type === 'TAF') return 'forecast';
  const { colour, reason } = judgeConditions(item, [DEFAULT_MINIMA]);
  return `${COLOUR_LABELS[colour]}, ${reason}`;
}

function describeContent(file: string, content: InputContent, now: Instant): string {
  const { plan, airfields, firs, charts, skipped, problems, page } = content;
  const found = lines(
    plan && describePlan(plan.document),
    airfields.length > 0 && `Airfields ${airfields.map(({ icao, role }) => `${icao} (${role})`).join(', ')}`,
    firs.length > 0 && `FIRs ${firs.join(', ')}`,
    feedMessagesOf(content)
      .map((message) => `${describeMessage(message)}: ${detailOf(message, now)}`)
      .join('\n'),
    ...charts.map(({ title, kind, format }) => `Chart ${title ?? file} (${kind}, ${format})`),
    page ? `One page of an answer: ${page.size} of ${page.total} notices` : null,
    labelled('Skipped', skipped),
    labelled('Problem', problems),
  );
  return `${file}\n${(found || 'Nothing to publish').replace(/^/gm, '  ')}`;
}

// Adds what reads well and would still not be published, so that what passes here goes in there.
function withRefusals(content: InputContent, now: Instant): InputContent {
  const { charts, flightKey } = content;
  const refusals = [
    ...feedMessagesOf(content).map((message) => refusalOf(message, now)),
    ...charts.map(({ title }) => title && titleSchema.safeParse(title).error?.issues[0]?.message),
    charts.length > 0 && !flightKey && NAMES_NO_FLIGHT,
  ];
  return { ...content, problems: [...content.problems, ...compact(refusals)] };
}

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .description('show what publish would read from files, with no server or login')
    .argument('<path...>', 'files and folders')
    .option('--now <time>', 'read as if at this time, since reports name no month', parseTime)
    .addHelpText('after', examples('check plan.xml', 'check --json --now 2027-01-15T12:00Z feeds/'))
    .action(async (paths: string[], { now = new Date().toISOString() }: { now?: Instant }) => {
      for (const input of await inputFilesAt(paths)) {
        const content = withRefusals(await contentOf(input, now), now);
        if (wantsJson(program)) printJson(contentAsJson(input.name, content));
        else printText(describeContent(input.name, content, now));
        if (content.problems.length > 0) process.exitCode = 1;
      }
    });
}
