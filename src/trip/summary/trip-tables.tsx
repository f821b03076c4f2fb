import type { ReactNode } from 'react';

import { formatFigure } from '@/core/aviation/figures';
import { formatLateness, formatMinutes, formatTime } from '@/core/aviation/time-format';
import { TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import { compareTrip, type Compared } from '@/core/records/trip/trip-comparison';
import { orBlank } from '@/trip/format-recorded';
import { FigureTable, type TableRow } from '@/trip/summary/figure-table';
import { useOpenTrip } from '@/trip/use-open-trip';

const COLUMNS = ['Plan', 'Actual', 'Difference'];

function timeRow<Value>(label: string, time: Compared<Value>, format: (value: Value) => string): TableRow {
  const difference = orBlank(time.difference, formatLateness);
  return tableRow(label, orBlank(time.planned, format), orBlank(time.actual, format), difference);
}

// Three columns leave no room for the unit, so it is in the table's title.
function fuelRow(label: string, fuel: Compared<number>): TableRow {
  const difference = orBlank(fuel.difference, (kg) => (kg > 0 ? '+' : '') + formatFigure(kg));
  return tableRow(label, orBlank(fuel.planned, formatFigure), orBlank(fuel.actual, formatFigure), difference);
}

function tableRow(label: string, planned: string, actual: string, difference: string): TableRow {
  return { label, cells: [{ text: planned, tone: 'quiet' }, { text: actual }, { text: difference }] };
}

export function TripTables(): ReactNode {
  const { offBlockPlan, log } = useOpenTrip();
  const { times, blockMinutes, airMinutes, fuel } = compareTrip(offBlockPlan, log);

  return (
    <>
      <FigureTable
        title="Times"
        columns={COLUMNS}
        rows={[
          ...TIME_FIELDS.map((field) => timeRow(TIME_LABELS[field], times[field], formatTime)),
          timeRow('Block time', blockMinutes, formatMinutes),
          timeRow('Air time', airMinutes, formatMinutes),
        ]}
      />
      <FigureTable
        title="Fuel, kg"
        columns={COLUMNS}
        rows={[
          fuelRow('Off-block', fuel.offBlockKg),
          fuelRow('Takeoff', fuel.takeoffKg),
          fuelRow('Landing', fuel.landingKg),
          fuelRow('Trip burn', fuel.tripKg),
          fuelRow('Fuel used', fuel.usedKg),
        ]}
      />
    </>
  );
}
