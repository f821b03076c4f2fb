import { utc } from '@date-fns/utc';
import { startOfHour } from 'date-fns';

import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';
import { formatFullInstant } from '@/core/aviation/time-format';

import { landingOf } from '../flights';
import type { PlanSpec } from '../plan-spec';
import { sheetFor } from './base-map';
import { significantWeatherChart } from './significant-weather';
import { upperWindChart } from './upper-wind';
import { winterBulletin } from './winter-bulletin';

type Chart = { kind: ChartKind; title: string; bytes: Uint8Array };

export async function chartsFor(flight: PlanSpec): Promise<Chart[]> {
  const sheet = sheetFor(flight);
  const valid = formatFullInstant(startOfHour(landingOf(flight), { in: utc }).toISOString()).toUpperCase();
  return [
    ...[340, 390].map((level): Chart => ({
      kind: 'upperWind',
      title: `Wind and temperature FL${level}`,
      bytes: upperWindChart(sheet, level, valid),
    })),
    { kind: 'sigWx', title: 'Significant weather to FL450', bytes: significantWeatherChart(sheet, valid) },
    { kind: 'document', title: 'Winter operations bulletin', bytes: await winterBulletin() },
  ];
}
