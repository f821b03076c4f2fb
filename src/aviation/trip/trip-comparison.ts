import type { TimeFieldName } from '@/aviation/entries/trip-bodies';
import { minus } from '@/aviation/figures/minus';
import type { PlanDocument } from '@/aviation/plan/plan-schema';
import type { Instant } from '@/aviation/time/instant';
import { logFigures } from '@/aviation/trip/log-figures';
import { minutesLate } from '@/aviation/trip/minutes-late';
import { plannedLog } from '@/aviation/trip/planned-log';
import type { TripLog } from '@/aviation/trip/trip-log';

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
