import { minus } from '@/core/aviation/figures';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { minutesBetween, minutesLate, type Instant } from '@/core/aviation/time';
import type { TimeFieldName } from '@/core/records/entries/trip-bodies';
import { areADayApart } from '@/core/records/trip/time-order';
import { plannedLog, type LogFuel, type LogTimes, type TripLog } from '@/core/records/trip/trip-log';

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

// The difference is actual less planned, in minutes or kg.
export type Compared<Value> = { planned: Value | null; actual: Value | null; difference: number | null };

export type TripComparison = {
  times: Record<TimeFieldName, Compared<Instant>>;
  blockMinutes: Compared<number>;
  airMinutes: Compared<number>;
  fuel: {
    offBlockKg: Compared<number>;
    takeoffKg: Compared<number>;
    landingKg: Compared<number>;
    onBlockKg: Compared<number>;
    // From takeoff to landing
    tripKg: Compared<number>;
    // Held against the plan's taxi and trip fuel
    usedKg: Compared<number>;
    upliftKg: number | null;
    // Off-block less on-block fuel, given only when a pilot typed another figure for fuel used
    gaugeUsedKg: number | null;
  };
};

function compared(planned: number | null, actual: number | null): Compared<number> {
  return { planned, actual, difference: minus(actual, planned) };
}

export function compareTrip(offBlockPlan: PlanDocument, log: TripLog): TripComparison {
  const planned = plannedLog(offBlockPlan);
  const plannedFigures = logFigures(planned);
  const figures = logFigures(log);

  function time(field: TimeFieldName): Compared<Instant> {
    return {
      planned: planned[field],
      actual: log[field],
      difference: minutesLate(planned[field], log[field]),
    };
  }

  return {
    times: {
      offBlockUtc: time('offBlockUtc'),
      takeoffUtc: time('takeoffUtc'),
      landingUtc: time('landingUtc'),
      onBlockUtc: time('onBlockUtc'),
    },
    blockMinutes: compared(plannedFigures.blockMinutes, figures.blockMinutes),
    airMinutes: compared(plannedFigures.airMinutes, figures.airMinutes),
    fuel: {
      offBlockKg: compared(planned.fobOffBlockKg, log.fobOffBlockKg),
      takeoffKg: compared(planned.fobTakeoffKg, log.fobTakeoffKg),
      landingKg: compared(planned.fobLandingKg, log.fobLandingKg),
      onBlockKg: compared(planned.fobOnBlockKg, log.fobOnBlockKg),
      tripKg: compared(plannedFigures.tripBurnKg, figures.tripBurnKg),
      usedKg: compared(plannedFigures.usedKg, figures.usedKg),
      upliftKg: log.upliftKg,
      gaugeUsedKg: figures.usedDiffersFromGauges ? figures.gaugeUsedKg : null,
    },
  };
}
