import { formatFigure } from '@/core/aviation/figures';
import { minutesBetween, type Instant } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';
import {
  ceilingColour,
  COLOUR_LABELS,
  colourOf,
  SEVERITY,
  visibilityColour,
} from '@/core/aviation/weather/colour';
import type { Conditions, Sky, Visibility } from '@/core/aviation/weather/conditions';
import { companyMinimaFor, minimaFor, type Minima } from '@/core/aviation/weather/minima';
import type { Colour, WeatherReport } from '@/core/aviation/weather/weather-schema';

// `companyLabel` is what the company's minima would have given: "Amber", "Green, TEMPO red"
export type OwnMinima = { are: 'lower' | 'higher'; companyLabel: string };

export type Judgement = {
  colour: Colour;
  // The deciding value, or what is missing: "1,200 m", "ceiling not known"
  reason: string;
  // Null unless the pilot's own minima changed a colour
  ownMinima: OwnMinima | null;
};

export function judgeConditions(
  report: Conditions & { icao: string; raw?: string },
  minima: Minima[],
): Judgement {
  if (/\bSNOCLO\b/.test(report.raw?.split(' RMK')[0] ?? ''))
    return { colour: 'red', reason: 'closed by snow', ownMinima: null };
  const applied = minimaFor(report.icao, minima);
  const colour = colourOf(report, applied);
  const companyColour = colourOf(report, companyMinimaFor(report.icao, minima));
  return {
    colour,
    reason: decidingValue(report, applied, colour),
    ownMinima:
      colour === companyColour
        ? null
        : {
            are: SEVERITY[companyColour] > SEVERITY[colour] ? 'lower' : 'higher',
            companyLabel: COLOUR_LABELS[companyColour],
          },
  };
}

export function greyJudgement(reason: string): Judgement {
  return { colour: 'none', reason, ownMinima: null };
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

// Airfields report at least hourly, so by now a report has been missed.
const OLD_AFTER_MINUTES = 90;

export function isOldMetar(metar: WeatherReport, now: Instant): boolean {
  return minutesBetween(metar.obsTimeUtc, now) > OLD_AFTER_MINUTES;
}

// An old METAR says its age. Its amber or red stands, but it is no longer evidence of green.
export function observedNow(
  { metar, observed }: { metar: WeatherReport | null; observed: Judgement },
  now: Instant,
): Judgement {
  if (!metar || !isOldMetar(metar, now)) return observed;
  const age = formatAge(metar.obsTimeUtc, now);
  const { colour, reason, ownMinima } = observed;
  if (colour === 'green') return { colour: 'none', reason: `observed ${age}`, ownMinima };
  const wasCompanyGreen = ownMinima?.companyLabel === COLOUR_LABELS.green;
  return {
    colour,
    reason: `${reason}, ${age}`,
    ownMinima: wasCompanyGreen ? { ...ownMinima, companyLabel: COLOUR_LABELS.none } : ownMinima,
  };
}
