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
import type { Conditions, Sky } from '@/core/aviation/weather/conditions';
import { companyMinimaFor, minimaFor, type Minima } from '@/core/aviation/weather/minima';
import type { Colour, WeatherReport } from '@/core/aviation/weather/weather-schema';
import { describeVisibility } from '@/core/aviation/weather/weather-wording';

// `companyLabel` is what the company's minima would have given: "Amber", "Green, TEMPO red"
export type OwnMinima = { are: 'lower' | 'higher'; companyLabel: string };

export type Judgement = {
  colour: Colour;
  // The deciding value, or what is missing: "1,200 m", "ceiling not known"
  reason: string;
  // Such a reason is a bare distance.
  isByVisibility: boolean;
  // Null unless the pilot's own minima changed a colour
  ownMinima: OwnMinima | null;
};

export function judgeConditions(
  report: Conditions & { icao: string; raw?: string },
  minima: Minima[],
): Judgement {
  const applied = minimaFor(report.icao, minima);
  const colour = colourOf(report, applied);
  const companyColour = colourOf(report, companyMinimaFor(report.icao, minima));
  return {
    colour,
    ...decidingValue(report, applied, colour),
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
  return { colour: 'none', reason, isByVisibility: false, ownMinima: null };
}

function decidingValue(
  conditions: Conditions & { raw?: string },
  applied: Minima,
  colour: Colour,
): Pick<Judgement, 'reason' | 'isByVisibility'> {
  if (visibilityColour(conditions, applied) !== colour)
    return { reason: describeCeiling(conditions, colour), isByVisibility: false };
  if (colour === 'none' && ceilingColour(conditions, applied) === 'none')
    return { reason: 'visibility and ceiling not known', isByVisibility: false };
  return { reason: describeVisibility(conditions, conditions.raw), isByVisibility: colour !== 'none' };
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
  if (colour === 'green') return { ...greyJudgement(`observed ${age}`), ownMinima };
  const wasCompanyGreen = ownMinima?.companyLabel === COLOUR_LABELS.green;
  return {
    ...observed,
    reason: `${reason}, ${age}`,
    ownMinima: wasCompanyGreen ? { ...ownMinima, companyLabel: COLOUR_LABELS.none } : ownMinima,
  };
}
