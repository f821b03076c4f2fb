import { formatAge } from '@/aviation/time/format';
import { minutesBetween, type Instant } from '@/aviation/time/instant';
import { greyJudgement, type Judgement } from '@/aviation/weather/colour';
import type { WeatherReport } from '@/aviation/weather/weather-schema';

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
  if (observed.colour === 'green') return greyJudgement(`observed ${age}`);
  return { ...observed, reason: `${observed.reason}, ${age}` };
}
