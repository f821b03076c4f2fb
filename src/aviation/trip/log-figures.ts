import { minus } from '@/aviation/figures/minus';
import { minutesBetween, type Instant } from '@/aviation/time/instant';
import { areADayApart } from '@/aviation/trip/time-order';
import type { LogFuel, LogTimes } from '@/aviation/trip/trip-log';

type LogFigures = {
  blockMinutes: number | null;
  airMinutes: number | null;
  // Takeoff less landing fuel
  tripBurnKg: number | null;
  // Off-block less on-block fuel
  gaugeUsedKg: number | null;
  // As typed, or else from the gauges
  usedKg: number | null;
  usedDiffersFromGauges: boolean;
};

// Times from two phones can contradict each other, and then give no duration.
function elapsedMinutes(from: Instant | null, to: Instant | null): number | null {
  if (from === null || to === null) return null;
  return to < from || areADayApart(from, to) ? null : minutesBetween(from, to);
}

// Fuel that rose gives no burn: a negative one would flatter every total that it joined.
function burnedKg(fromKg: number | null, toKg: number | null): number | null {
  const kg = minus(fromKg, toKg);
  return kg === null || kg < 0 ? null : kg;
}

export function logFigures(log: LogTimes & LogFuel): LogFigures {
  const gaugeUsedKg = burnedKg(log.fobOffBlockKg, log.fobOnBlockKg);
  return {
    blockMinutes: elapsedMinutes(log.offBlockUtc, log.onBlockUtc),
    airMinutes: elapsedMinutes(log.takeoffUtc, log.landingUtc),
    tripBurnKg: burnedKg(log.fobTakeoffKg, log.fobLandingKg),
    gaugeUsedKg,
    usedKg: log.fuelUsedKg ?? gaugeUsedKg,
    usedDiffersFromGauges: Boolean(minus(log.fuelUsedKg, gaugeUsedKg)),
  };
}
