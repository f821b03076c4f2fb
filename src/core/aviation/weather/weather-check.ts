import { groupBy, sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { Alert } from '@/core/aviation/alert';
import { airfieldSchema } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, type TimeWindow } from '@/core/aviation/time';
import { isVisibilityBelow } from '@/core/aviation/weather/colour';
import type { Sky, Visibility } from '@/core/aviation/weather/conditions';
import { readHazards, type Hazard } from '@/core/aviation/weather/hazards';
import { splitHeading } from '@/core/aviation/weather/heading';
import { readTaf } from '@/core/aviation/weather/taf-groups';
import { percentChanceOf, periodsIn, spellOf, type Spell } from '@/core/aviation/weather/taf-periods';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import {
  readWinds,
  strongestKt,
  windOnRunway,
  type RunwayWind,
  type Wind,
} from '@/core/aviation/weather/wind';

// What the plan expects of one airfield
export const airfieldLimitsSchema = airfieldSchema
  .pick({ requiredVisibilityM: true, requiredCeilingFt: true })
  .extend({
    runway: z.object({ name: z.string(), variationDeg: z.number().nullable() }).nullable(),
  });
export type AirfieldLimits = z.infer<typeof airfieldLimitsSchema>;

export const NO_LIMITS: AirfieldLimits = { requiredVisibilityM: null, requiredCeilingFt: null, runway: null };

type Cause = { name: string; level: Alert } & (
  | { kind: 'hazard' }
  | { kind: 'wind'; kt: number }
  | { kind: 'visibility'; visibility: Visibility; reported: string; requiredM: number }
  | { kind: 'ceiling'; ceilingFt: number; requiredFt: number }
);

// With no spell, it was observed.
export type WeatherAlert = Cause & { spell: Spell | null };

// What a report means for this flight that its colour does not say. The alerts are worst first.
export type WeatherCheck = { alerts: WeatherAlert[]; runwayWind: RunwayWind | null };

// Prompts, and not any aircraft's limits
const CAUTION_FROM_KT = { crosswind: 25, tailwind: 10, anyWind: 35 };
const TREND_MINUTES = 120;
const START_OF_TREND = / (?:TEMPO|BECMG|INTER|PROB|FM ?\d)|$/;
const NOTHING: WeatherCheck = { alerts: [], runwayWind: null };

function splitMetar({ raw }: WeatherReport): { observation: string; trend: string } {
  const [groups = ''] = (splitHeading(raw)?.groups ?? raw).split('RMK');
  const trendAt = groups.search(START_OF_TREND);
  return { observation: groups.slice(0, trendAt), trend: groups.slice(trendAt) };
}

// For a TAF, the wind that it opens with
export function reportedWind(report: WeatherReport): Wind | null {
  return readWinds(splitMetar(report).observation)[0] ?? null;
}

export function checkMetar(metar: WeatherReport | null, limits: AirfieldLimits): WeatherCheck {
  if (!metar) return NOTHING;
  const { observation, trend } = splitMetar(metar);
  const causesIn = (groups: string): Cause[] => [
    ...hazardCauses(readHazards(groups)),
    ...windCauses(readWinds(groups), limits),
  ];
  const observed = [
    ...lowVisibility(metar, metar.raw, limits),
    ...lowCeiling(metar, limits),
    ...causesIn(observation),
  ];
  const spell = {
    change: 'trend',
    fromUtc: metar.obsTimeUtc,
    toUtc: minutesAfter(metar.obsTimeUtc, TREND_MINUTES),
  };
  return {
    alerts: oneOfEach([
      ...observed.map((cause) => ({ ...cause, spell: null })),
      ...causesIn(trend).map((cause) => ({ ...cause, spell })),
    ]),
    runwayWind: worstOnRunway(readWinds(observation), limits),
  };
}

export function checkTaf(
  taf: WeatherReport | null,
  window: TimeWindow,
  limits: AirfieldLimits,
): WeatherCheck {
  if (!taf) return NOTHING;
  const periods = periodsIn(readTaf(taf), window);
  const alerts = periods.flatMap((period) =>
    [
      ...lowVisibility(period.visibilityFrom.visibility, period.visibilityFrom.text, limits),
      ...lowCeiling(period.skyFrom.sky, limits),
      ...hazardCauses(period.hazardsFrom.hazards),
      ...windCauses(period.windsFrom.winds, limits),
    ].map((cause) => ({ ...cause, spell: spellOf(period, window) })),
  );
  const winds = periods.flatMap(({ windsFrom }) => windsFrom.winds);
  return { alerts: oneOfEach(alerts), runwayWind: worstOnRunway(winds, limits) };
}

function lowVisibility(
  stated: Visibility | null,
  reported: string,
  { requiredVisibilityM: requiredM }: AirfieldLimits,
): Cause[] {
  if (!stated || requiredM === null || !isVisibilityBelow(stated, requiredM)) return [];
  return [
    { kind: 'visibility', name: 'visibility', level: 'warning', visibility: stated, reported, requiredM },
  ];
}

function lowCeiling(sky: Sky | null, { requiredCeilingFt: requiredFt }: AirfieldLimits): Cause[] {
  const ceilingFt = sky?.ceilingFt ?? Infinity;
  if (requiredFt === null || ceilingFt >= requiredFt) return [];
  return [{ kind: 'ceiling', name: 'ceiling', level: 'warning', ceilingFt, requiredFt }];
}

function hazardCauses(hazards: Hazard[] | null): Cause[] {
  return (hazards ?? []).map((hazard) => ({ kind: 'hazard', ...hazard }));
}

function windCauses(winds: Wind[], { runway }: AirfieldLimits): Cause[] {
  const from = (limitKt: number, name: string, kt: number): Cause[] =>
    kt >= limitKt ? [{ kind: 'wind', level: 'caution', name, kt }] : [];

  return winds.flatMap((wind) => {
    const kt = strongestKt(wind);
    // All of it may be across a runway that is not known.
    if (!runway) return from(CAUTION_FROM_KT.crosswind, 'wind', kt);
    const { crossKt, tailKt } = windOnRunway(wind, runway);
    return [
      ...from(CAUTION_FROM_KT.crosswind, 'crosswind', crossKt),
      ...from(CAUTION_FROM_KT.tailwind, 'tailwind', tailKt),
      ...from(CAUTION_FROM_KT.anyWind, 'wind', kt),
    ];
  });
}

function worstOnRunway(winds: Wind[], { runway }: AirfieldLimits): RunwayWind | null {
  if (!runway || winds.length === 0) return null;
  const components = winds.map((wind) => windOnRunway(wind, runway));
  return {
    headKt: Math.min(...components.map(({ headKt }) => headKt)),
    tailKt: Math.max(...components.map(({ tailKt }) => tailKt)),
    crossKt: Math.max(...components.map(({ crossKt }) => crossKt)),
  };
}

// The strongest of each wind. Of the rest the likeliest, so that a PROB30 never stands for weather that prevails.
function oneOfEach(alerts: WeatherAlert[]): WeatherAlert[] {
  const chosen = Object.values(groupBy(alerts, ({ name }) => name)).flatMap((ofName) =>
    sortBy(ofName, [
      (alert) => (alert.kind === 'wind' ? -alert.kt : 0),
      ({ spell }) => Number(Boolean(spell?.change)),
      ({ spell }) => -percentChanceOf(spell?.change),
      (alert) => (alert.kind === 'visibility' ? alert.visibility.visibilityM : 0),
      (alert) => (alert.kind === 'ceiling' ? alert.ceilingFt : 0),
    ]).slice(0, 1),
  );
  return sortBy(chosen, [({ level }) => Number(level !== 'warning'), ({ kind }) => Number(kind === 'wind')]);
}
