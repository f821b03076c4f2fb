import { sortBy } from 'es-toolkit';

import { splitHeading } from '@/core/aviation/weather/heading';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

// Of two reports of one station and type. Every tie is broken, so the order of arrival never matters.
export function supersedesWeather(candidate: WeatherReport, existing: WeatherReport): boolean {
  const [, winner] = sortBy(
    [candidate, existing],
    [
      // "No observation" must not wipe out the last real one, which is shown with its age.
      (report) => Number(report.type === 'TAF' || !report.raw.endsWith('Z NIL')),
      'obsTimeUtc',
      (report) => Number(report.isCorrection),
      correctionLetter,
      // When nothing says which is the later, the worse weather stands.
      (report) => -(report.visibilityM ?? Infinity),
      (report) => -(report.ceilingFt ?? Infinity),
      (report) => report.raw.length,
      'raw',
    ],
  );
  return winner !== existing;
}

// CCA is the first correction and CCB the second. COR counts as a first.
function correctionLetter({ raw }: WeatherReport): string {
  const mark = /COR|CC([A-Z])/.exec(splitHeading(raw)?.keywords ?? '');
  return mark ? (mark[1] ?? 'A') : '';
}
