import { BLANK, ifGiven, orBlank } from '@/core/aviation/figures';
import { formatBareMass, formatBareMassDifference, type MassUnit } from '@/core/aviation/mass';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import { threeDigits } from '@/core/aviation/plan/leg-wording';
import { formatLateness, formatTime } from '@/core/aviation/time-format';
import { LOG_COLUMNS, type LogColumn } from '@/core/documents/briefing/log-columns';
import { revisedEstimate, type NavLogRow } from '@/core/records/trip/nav-log';

export type Cell = {
  title: string;
  // What a screen reader calls the figure
  name: string | ((row: NavLogRow) => string);
  // Null leaves it out.
  textOf: (row: NavLogRow) => string | null;
  // Stands before the figure where the cells are stacked, and so have no title of their own
  prefix?: string;
  variant: 'figure' | 'mono' | 'caption';
  // In points, with room for slightly larger text
  width: number;
};

// Its cells are stacked on a phone, and side by side where there is room.
export type CellGroup = { titles: string[]; width: number; cells: Cell[] };

// The planned leg's figures are not those of a direct.
function legCell(title: string, name: string, { textOf }: LogColumn<RoutePoint>): Cell {
  return {
    title,
    name,
    textOf: ({ waypoint, directFrom }) => (directFrom ? BLANK : waypoint && textOf(waypoint)),
    variant: 'mono',
    width: 36,
  };
}

function legGroup(...cells: Cell[]): CellGroup {
  return { titles: cells.map(({ title }) => title), width: 36, cells };
}

function timeName(row: NavLogRow): string {
  if (row.actualUtc) return 'Actual';
  return revisedEstimate(row) ? 'Expected' : 'Estimated';
}

const TIMES: CellGroup = {
  titles: ['ETO/ATA'],
  width: 78,
  cells: [
    {
      title: 'ETO/ATA',
      name: timeName,
      textOf: (row) => orBlank(row.actualUtc ?? revisedEstimate(row) ?? row.plannedUtc, formatTime),
      variant: 'figure',
      width: 74,
    },
    {
      title: 'Diff',
      name: 'Difference',
      textOf: ({ differenceMinutes }) => ifGiven(differenceMinutes, formatLateness),
      variant: 'caption',
      width: 76,
    },
    {
      title: 'Plan',
      name: 'Estimated',
      prefix: 'plan',
      textOf: (row) => (row.actualUtc || revisedEstimate(row) ? ifGiven(row.plannedUtc, formatTime) : null),
      variant: 'caption',
      width: 52,
    },
  ],
};

function fuelGroup(unit: MassUnit): CellGroup {
  return {
    titles: [`Fuel ${unit}`],
    width: 80,
    cells: [
      {
        title: `Fuel ${unit}`,
        name: ({ actualKg }) => (actualKg === null ? `Planned ${unit}` : `On board ${unit}`),
        textOf: ({ actualKg, plannedKg }) => formatBareMass(actualKg ?? plannedKg, unit),
        variant: 'figure',
        width: 82,
      },
      {
        title: 'Diff',
        name: 'Against plan',
        textOf: ({ fuelCheck }) => fuelCheck && formatBareMassDifference(fuelCheck.differenceKg, unit),
        variant: 'caption',
        width: 54,
      },
      {
        title: 'Min',
        name: 'Minimum',
        prefix: 'min',
        textOf: ({ minimumKg }) => ifGiven(minimumKg, (kg) => formatBareMass(kg, unit)),
        variant: 'caption',
        width: 56,
      },
    ],
  };
}

// All but the waypoint's name, which takes the room that is left
export function navLogColumns(unit: MassUnit): CellGroup[] {
  const { track, distance, level, safeAltitude } = LOG_COLUMNS;
  return [
    legGroup(legCell('TRK', 'Magnetic track', track), legCell('NM', 'Distance', distance)),
    legGroup(
      {
        ...legCell('FL', 'Level', level),
        textOf: ({ waypoint, actualLevel }) =>
          ifGiven(actualLevel, threeDigits) ?? (waypoint && level.textOf(waypoint)),
      },
      legCell('MSA', 'Safe altitude', safeAltitude),
    ),
    TIMES,
    fuelGroup(unit),
  ];
}
