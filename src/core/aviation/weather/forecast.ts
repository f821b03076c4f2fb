import { sortBy, sumBy } from 'es-toolkit';

import { touches, type TimeWindow } from '@/core/aviation/time';
import { COLOUR_LABELS, SEVERITY } from '@/core/aviation/weather/colour';
import { UNKNOWN_SKY, UNKNOWN_VISIBILITY, type Conditions } from '@/core/aviation/weather/conditions';
import { greyJudgement, judgeConditions, type Judgement } from '@/core/aviation/weather/judgement';
import { companyMinimaFor, minimaFor, type Minima } from '@/core/aviation/weather/minima';
import { readTaf, type Taf, type TafGroup } from '@/core/aviation/weather/taf-groups';
import {
  percentChanceOf,
  periodsIn,
  spellOf,
  type Spell,
  type TafPeriod,
} from '@/core/aviation/weather/taf-periods';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

type TafLine = { text: string; isDeciding: boolean; isUnreadable: boolean };

// Its colour is the worst in the window, TEMPO and PROB included.
export type Forecast = Judgement & {
  // "Amber", "Green, TEMPO red"
  label: string;
  // The raw TAF, one change group a line
  lines: TafLine[];
  // When the deciding weather is forecast. Null when a gap decides.
  spell: Spell | null;
};

// One visibility or one sky that the TAF gives for the window, with the other element taken as clear.
type Element = { group: TafGroup; spell: Spell; isPrevailing: boolean; conditions: Conditions };
type Finding = Partial<Element> & { judgement: Judgement; isPrevailing: boolean };

// `severity` sums the findings, and tells which of two sets of minima is the stricter here.
type Verdict = { worst: Finding; label: string; severity: number };

// Straight after the time or the validity. Canada writes FCST CNCLD.
const NO_FORECAST = /(?:Z|\/\d{4}) (?:NIL|CNL|FCST CNCLD)\b/;

const CLEAR: Conditions = { visibilityM: 10_000, isVisibilityLessThan: false, ceilingFt: null, sky: 'none' };

// Null for a TAF that is cancelled, or whose validity can't be read
export function validityOf(report: WeatherReport): TimeWindow | null {
  return NO_FORECAST.test(report.raw) ? null : readTaf(report).validity;
}

export function forecastFor(report: WeatherReport | null, window: TimeWindow, minima: Minima[]): Forecast {
  if (!report) return noForecast('TAF not received', []);
  if (NO_FORECAST.test(report.raw)) {
    return noForecast('TAF cancelled or not issued', [
      { text: report.raw, isDeciding: false, isUnreadable: false },
    ]);
  }

  const taf = readTaf(report);
  const elements = periodsIn(taf, window).flatMap((period) => elementsOf(period, spellOf(period, window)));
  const judgeBy = (applied: Minima): Verdict | null =>
    verdictOf([
      ...gapsIn(taf, window),
      ...elements.map((element) => ({
        ...element,
        judgement: judgeConditions({ ...element.conditions, icao: report.icao, raw: element.group.text }, [
          applied,
        ]),
      })),
    ]);
  const own = judgeBy(minimaFor(report.icao, minima));
  const company = judgeBy(companyMinimaFor(report.icao, minima));
  if (!own || !company) return noForecast('TAF does not cover our time', linesOf(taf, undefined));

  const are = company.severity >= own.severity ? 'lower' : 'higher';
  return {
    ...own.worst.judgement,
    ownMinima: own.label === company.label ? null : { are, companyLabel: company.label },
    label: own.label,
    lines: linesOf(taf, own.worst.group),
    spell: own.worst.spell ?? null,
  };
}

function verdictOf(findings: Finding[]): Verdict | null {
  const sorted = worstFirst(findings);
  const [worst] = sorted;
  if (!worst) return null;
  return {
    worst,
    label: labelOf(worst, sorted.find(({ isPrevailing }) => isPrevailing) ?? worst),
    severity: sumBy(findings, ({ judgement }) => SEVERITY[judgement.colour]),
  };
}

function noForecast(reason: string, lines: TafLine[]): Forecast {
  return { ...greyJudgement(reason), label: COLOUR_LABELS.none, lines, spell: null };
}

// What the prevailing weather leaves out is not known. What a TEMPO leaves out stays as it is.
function elementsOf({ isPrevailing, visibilityFrom, skyFrom }: TafPeriod, spell: Spell): Element[] {
  return [
    { group: visibilityFrom, stated: visibilityFrom.visibility, unknown: UNKNOWN_VISIBILITY },
    { group: skyFrom, stated: skyFrom.sky, unknown: UNKNOWN_SKY },
  ]
    .filter(({ stated }) => stated !== null || isPrevailing)
    .map(({ group, stated, unknown }) => ({
      group,
      spell,
      isPrevailing,
      conditions: { ...CLEAR, ...(stated ?? unknown) },
    }));
}

// Each is grey, so it beats a green and gives way to an amber or a red.
function gapsIn({ validity, groups }: Taf, window: TimeWindow): Finding[] {
  const gaps: Finding[] = [];
  if (validity && (validity.fromUtc > window.fromUtc || validity.toUtc < window.toUtc)) {
    const isPartly = touches(window, validity.fromUtc, validity.toUtc);
    const reason = isPartly ? 'TAF covers only part of our time' : 'TAF does not cover our time';
    gaps.push({ judgement: greyJudgement(reason), isPrevailing: true });
  }
  const group = groups.find(({ isUnreadable }) => isUnreadable);
  if (group) gaps.push({ judgement: greyJudgement('a group is damaged'), isPrevailing: true, group });
  return gaps;
}

function worstFirst(findings: Finding[]): Finding[] {
  return sortBy(findings, [
    ({ judgement }) => -SEVERITY[judgement.colour],
    ({ isPrevailing }) => Number(!isPrevailing),
    ({ group }) => -percentChanceOf(group?.name),
    ({ conditions }) => conditions?.visibilityM ?? 0,
    ({ conditions }) => conditions?.ceilingFt ?? 0,
  ]);
}

function labelOf(worst: Finding, prevailing: Finding): string {
  const label = COLOUR_LABELS[prevailing.judgement.colour];
  if (worst === prevailing || !worst.group) return label;
  return `${label}, ${worst.group.name} ${COLOUR_LABELS[worst.judgement.colour].toLowerCase()}`;
}

function linesOf({ groups, remarks }: Taf, deciding: TafGroup | undefined): TafLine[] {
  const lines = groups.map((group) => ({
    text: group.text,
    isDeciding: group === deciding,
    isUnreadable: group.isUnreadable,
  }));
  return remarks ? [...lines, { text: remarks, isDeciding: false, isUnreadable: false }] : lines;
}
