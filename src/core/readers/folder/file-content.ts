import { pick, union, uniq } from 'es-toolkit';

import type { ChartFormat, ChartKind } from '@/core/aviation/briefing/briefing-schema';
import type { Notice, Sigmet, Withdrawal } from '@/core/aviation/notices/notice-schema';
import type { Airfield, FlightKey } from '@/core/aviation/plan/plan-schema';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import { checkEncoding } from '@/core/readers/files/bytes';
import { mergeAirfields, withFurtherAirfields } from '@/core/readers/plan/airfields';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';

export type ChartFile = {
  // Unique within a folder. Null for a file on its own, which whoever has its name can title.
  title: string | null;
  kind: ChartKind;
  format: ChartFormat;
  bytes: Uint8Array;
  validUtc?: Instant;
  // On a folder's list of what is not shown: the charts that came damaged, whose earlier copies must stay
  damagedTitles?: string[];
};

// All that one file holds for publishing.
export type FileContent = {
  plan: PlanFile | null;
  // The flight that the FIRs, airfields and charts belong to, where the file says
  flightKey: FlightKey | null;
  // Those of the plan and of every other document, together
  firs: string[];
  airfields: Airfield[];
  weather: WeatherReport[];
  notices: Notice[];
  sigmets: Sigmet[];
  withdrawals: Withdrawal[];
  charts: ChartFile[];
  // What could not be read, each with its cause
  problems: string[];
  // What was left out on purpose, each with its reason
  skipped: string[];
};

export type ContentPart = Partial<FileContent>;

// A refusal becomes a problem that says where it is, so the rest of the file is still read.
export function readAlone(where: string | null, read: () => ContentPart): ContentPart {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { problems: [where ? `${where}: ${error.message}` : error.message] };
  }
}

export function mergeContent(parts: ContentPart[]): FileContent {
  return {
    plan: parts.find(({ plan }) => plan)?.plan ?? null,
    flightKey: parts.find(({ flightKey }) => flightKey)?.flightKey ?? null,
    firs: uniq(parts.flatMap(({ firs = [] }) => firs)),
    airfields: mergeAirfields(parts.flatMap(({ airfields = [] }) => airfields)),
    weather: parts.flatMap(({ weather = [] }) => weather),
    notices: parts.flatMap(({ notices = [] }) => notices),
    sigmets: parts.flatMap(({ sigmets = [] }) => sigmets),
    withdrawals: parts.flatMap(({ withdrawals = [] }) => withdrawals),
    charts: parts.flatMap(({ charts = [] }) => charts),
    problems: parts.flatMap(({ problems = [] }) => problems),
    skipped: parts.flatMap(({ skipped = [] }) => skipped),
  };
}

// The plan names the flight and gives the roles. The documents that came with it add places.
export function withPlan(plan: PlanFile, others: FileContent): FileContent {
  const { header, firs, airfields } = plan.document;
  return {
    ...others,
    plan,
    flightKey: pick(header, ['flightNumber', 'date', 'depIcao', 'destIcao']),
    firs: union(others.firs, firs),
    airfields: withFurtherAirfields(airfields, others.airfields),
  };
}

// A download that failed may hold only "503", and must not pass for a set with nothing in force.
export function refuseIfNothingRead(content: ContentPart): ContentPart {
  const hasAnything =
    content.plan || Object.values(content).some((list) => Array.isArray(list) && list.length > 0);
  if (!hasAnything) throw new Refusal('The file holds no message.');
  return content;
}

// The messages or the plan are still read, since a closure must not be lost over an accent.
export function withEncodingProblem(
  bytes: Uint8Array,
  content: ContentPart,
  where: string | null = null,
): FileContent {
  const checked = readAlone(where, () => {
    checkEncoding(bytes);
    return {};
  });
  return mergeContent([content, checked]);
}
