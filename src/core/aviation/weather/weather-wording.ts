import { compact, difference, uniq } from 'es-toolkit';

import { formatFigure } from '@/core/aviation/figures';
import { formatPeriod } from '@/core/aviation/time-format';
import { METRES_IN_MILE, type Visibility } from '@/core/aviation/weather/conditions';
import type { Spell } from '@/core/aviation/weather/taf-periods';
import type { WeatherAlert } from '@/core/aviation/weather/weather-check';
import type { Runway, RunwayWind } from '@/core/aviation/weather/wind';

// 2414 -> "1 1/2". Reports go down to sixteenths.
function formatMiles(metres: number): string {
  const sixteenths = Math.round((metres / METRES_IN_MILE) * 16);
  const [whole, rest] = [Math.floor(sixteenths / 16), sixteenths % 16];
  if (rest === 0) return String(whole);
  const divisor = [8, 4, 2].find((candidate) => rest % candidate === 0) ?? 1;
  return `${whole || ''} ${rest / divisor}/${16 / divisor}`.trim();
}

// In the unit of `reported`, the text that it was read from
export function describeVisibility(
  { visibilityM, isVisibilityLessThan }: Visibility,
  reported: string = '',
): string {
  if (visibilityM === null) return 'visibility not known';
  const below = isVisibilityLessThan ? 'below ' : '';
  const [group] = /RMK|P?\d+ ?SM/.exec(reported) ?? [];
  if (group?.endsWith('SM'))
    return `${group.startsWith('P') ? 'over ' : below}${formatMiles(visibilityM)} SM`;
  return visibilityM >= 10_000 ? '10 km or more' : `${below}${formatFigure(visibilityM)} m`;
}

// "crosswind 38 kt", "ceiling 800 ft (plan needs 1,645 ft)"
export function describeAlert(alert: WeatherAlert): string {
  switch (alert.kind) {
    case 'hazard':
      return alert.name;
    case 'wind':
      return `${alert.name} ${alert.kt} kt`;
    case 'visibility':
      return `visibility ${describeVisibility(alert.visibility, alert.reported)} (plan needs ${formatFigure(alert.requiredM)} m)`;
    case 'ceiling':
      return `ceiling ${formatFigure(alert.ceilingFt)} ft (plan needs ${formatFigure(alert.requiredFt)} ft)`;
  }
}

// "forecast 12:15–14:15Z", "TEMPO 12:00–14:00Z"
export function describeSpell(spell: Spell): string {
  return `${spell.change ?? 'forecast'} ${formatPeriod(spell)}`;
}

// "thunderstorm, TEMPO 12:00–14:00Z"
export function describeTimedAlert(alert: WeatherAlert): string {
  return alert.spell ? `${describeAlert(alert)}, ${describeSpell(alert.spell)}` : describeAlert(alert);
}

// Where there is room for one line: "thunderstorm, crosswind 38 kt · forecast below plan minima"
export function summariseAlerts(alerts: WeatherAlert[]): string {
  const briefly = (alert: WeatherAlert): string =>
    alert.kind === 'hazard' || alert.kind === 'wind' ? describeAlert(alert) : 'below plan minima';
  const observed = uniq(alerts.filter(({ spell }) => !spell).map(briefly));
  const forecast = difference(uniq(alerts.map(briefly)), observed);
  return compact([observed.join(', '), forecast.length > 0 && `forecast ${forecast.join(', ')}`]).join(' · ');
}

// "Runway 19: 12 kt head, 8 kt cross"
export function describeRunwayWind({ name, variationDeg }: Runway, wind: RunwayWind | null): string {
  if (!wind) return `Runway ${name}: wind not known`;
  const along = wind.tailKt > 0 ? `${wind.tailKt} kt tail` : `${wind.headKt} kt head`;
  return `Runway ${name}: ${along}, ${wind.crossKt} kt cross${variationDeg === null ? ' at worst (variation not known)' : ''}`;
}
