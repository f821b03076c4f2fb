import { upperFirst } from 'es-toolkit';

import { formatFigure, NOT_AVAILABLE } from '@/core/aviation/figures';
import { formatAge } from '@/core/aviation/time-format';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import type { Forecast } from '@/core/aviation/weather/forecast';
import { observedNow, type Judgement } from '@/core/aviation/weather/judgement';
import { minimaFor, type Minima } from '@/core/aviation/weather/minima';
import type { AirfieldLimits, WeatherCheck } from '@/core/aviation/weather/weather-check';
import type { Colour } from '@/core/aviation/weather/weather-schema';
import { describeRunwayWind, describeTimedAlert } from '@/core/aviation/weather/weather-wording';
import { flag, paragraph, type FlagLevel } from '@/core/documents/blocks';
import { partSection } from '@/core/documents/briefing/ages';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import type { AirfieldReview } from '@/core/review/review-types';
import { describeOwnMinima, describeWindow } from '@/core/review/review-wording';

const FLAG_LEVELS: Partial<Record<Colour, FlagLevel>> = { red: 'warning', amber: 'caution', none: 'unknown' };

function colourLine({ colour, reason, ownMinima }: Judgement, label: string): Content {
  const level = FLAG_LEVELS[colour];
  return [
    level ? flag(level, label) : markup`<b>${label}</b> ·`,
    ` ${reason}`,
    ownMinima && ` · ${describeOwnMinima(ownMinima)}`,
  ];
}

function tafLine({ text, isDeciding, isUnreadable }: Forecast['lines'][number], index: number): Content {
  const line = index === 0 ? text : `\n  ${text}`;
  if (isUnreadable) return markup`<b>${line}</b> <small>« not read by Chocks</small>`;
  return isDeciding ? markup`<b>${line}</b> <small>« decides</small>` : line;
}

function checkLines({ alerts, runwayWind }: WeatherCheck, { runway }: AirfieldLimits): Content {
  return [
    alerts.map((alert) => paragraph([flag(alert.level), ' ', upperFirst(describeTimedAlert(alert))])),
    runway && paragraph(describeRunwayWind(runway, runwayWind)),
  ];
}

function describeMinima({ scope, redVisM, redCeilFt, amberVisM, amberCeilFt }: Minima): string {
  const red = `red below ${formatFigure(redVisM)} m or ${formatFigure(redCeilFt)} ft`;
  const amber = `amber below ${formatFigure(amberVisM)} m or ${formatFigure(amberCeilFt)} ft`;
  return `${scope === 'user' ? 'Own' : 'Company'} minima: ${red}, ${amber}`;
}

export function airfieldHeading({ airfield, roleLabel }: AirfieldReview): Markup {
  return markup`<h3 class="spread"><span>${airfield.icao} ${airfield.name}</span><small>${roleLabel}</small></h3>`;
}

function airfieldWeather(reviewed: AirfieldReview, { review, now }: BriefingPdfData): Markup {
  const { airfield, metar, taf, forecast, window, limits } = reviewed;
  const observed = observedNow(reviewed, now);
  return markup`<div class="whole">
    ${airfieldHeading(reviewed)}
    <p class="spread">
      <span>METAR: ${metar ? colourLine(observed, COLOUR_LABELS[observed.colour]) : NOT_AVAILABLE}</span>
      <small>${metar && `observed ${formatAge(metar.obsTimeUtc, now)}`}</small>
    </p>
    <pre>${metar?.raw}</pre>
    ${metar && checkLines(reviewed.metarCheck, limits)}
    <p class="spread">
      <span>TAF: ${taf ? colourLine(forecast, forecast.label) : NOT_AVAILABLE}</span>
      <small>${taf && `judged for ${describeWindow(window, now)}`}</small>
    </p>
    <pre>${forecast.lines.map(tafLine)}</pre>
    ${taf && checkLines(reviewed.tafCheck, limits)}
    <p><small>${describeMinima(minimaFor(airfield.icao, review.minima))}</small></p>
  </div>`;
}

export function weatherSection(data: BriefingPdfData): Markup {
  const airfields = data.review.airfields.map((airfield) => airfieldWeather(airfield, data));
  return partSection('weather', data, airfields);
}
