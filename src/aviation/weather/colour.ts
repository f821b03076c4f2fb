import { formatFigure } from '@/aviation/figures/format';
import type { Conditions, Sky, Visibility } from '@/aviation/weather/conditions';
import { ANY_AIRFIELD, DEFAULT_MINIMA, type Minima } from '@/aviation/weather/minima-schema';
import { ceilingColour, colourOf, SEVERITY, visibilityColour } from '@/aviation/weather/thresholds';
import type { Colour } from '@/aviation/weather/weather-schema';

export type Judgement = {
  colour: Colour;
  // The deciding value, or what is missing: "1,200 m", "ceiling not known"
  reason: string;
  // The company's minima would have given a worse colour than the pilot's own did.
  isByLowerOverride: boolean;
};

export const COLOUR_LABELS: Record<Colour, string> = {
  green: 'Green',
  amber: 'Amber',
  red: 'Red',
  none: 'Grey',
};

export function minimaFor(icao: string, minima: Minima[]): Minima {
  const find = (scope: Minima['scope'], place: string): Minima | undefined =>
    minima.find((entry) => entry.scope === scope && entry.icao === place);
  return (
    find('user', icao) ??
    find('company', icao) ??
    find('user', ANY_AIRFIELD) ??
    find('company', ANY_AIRFIELD) ??
    DEFAULT_MINIMA
  );
}

export function companyMinimaFor(icao: string, minima: Minima[]): Minima {
  const company = minima.filter(({ scope }) => scope === 'company');
  return minimaFor(icao, company);
}

export function judgeConditions(report: Conditions & { icao: string }, minima: Minima[]): Judgement {
  const applied = minimaFor(report.icao, minima);
  const colour = colourOf(report, applied);
  const companyColour = colourOf(report, companyMinimaFor(report.icao, minima));
  return {
    colour,
    reason: decidingValue(report, applied, colour),
    isByLowerOverride: SEVERITY[companyColour] > SEVERITY[colour],
  };
}

export function greyJudgement(reason: string): Judgement {
  return { colour: 'none', reason, isByLowerOverride: false };
}

function decidingValue(conditions: Conditions, applied: Minima, colour: Colour): string {
  if (visibilityColour(conditions, applied) !== colour) return describeCeiling(conditions, colour);
  if (colour === 'none' && ceilingColour(conditions, applied) === 'none')
    return 'visibility and ceiling not known';
  return describeVisibility(conditions);
}

function describeVisibility({ visibilityM, isVisibilityLessThan }: Visibility): string {
  if (visibilityM === null) return 'visibility not known';
  if (visibilityM >= 10_000) return '10 km or more';
  return `${isVisibilityLessThan ? 'below ' : ''}${formatFigure(visibilityM)} m`;
}

function describeCeiling({ ceilingFt }: Sky, colour: Colour): string {
  if (ceilingFt === null || colour === 'none') return 'ceiling not known';
  return `ceiling ${formatFigure(ceilingFt)} ft`;
}
