import { formatDifference, formatFigure } from '@/aviation/figures/format';
import { STATE_LABELS } from '@/aviation/flight/flight-state';
import type { FlightReport } from '@/aviation/report/flight-report';
import { formatLateness, formatMinutes, formatTime } from '@/aviation/time/format';
import type { Instant } from '@/aviation/time/instant';

// Throughout, null stays null, which a table shows as a dash.

export function stateCell({ state, isCancelled }: Pick<FlightReport, 'state' | 'isCancelled'>): string {
  return isCancelled ? `Cancelled (${STATE_LABELS[state].toLowerCase()})` : STATE_LABELS[state];
}

export function timeCell(instant: Instant | null): string | null {
  return instant && formatTime(instant);
}

export function figureCell(value: number | null): string | null {
  return value === null ? null : formatFigure(value);
}

export function minutesCell(minutes: number | null): string | null {
  return minutes === null ? null : formatMinutes(minutes);
}

export function differenceCell(value: number | null, unit: 'min' | 'kg'): string | null {
  if (value === null) return null;
  return unit === 'min' ? formatLateness(value) : formatDifference(value, unit);
}
