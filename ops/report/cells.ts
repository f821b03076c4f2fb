import { formatDifference, formatFigure } from '@/core/aviation/figures';
import type { Instant } from '@/core/aviation/time';
import { formatLateness, formatMinutes, formatTime } from '@/core/aviation/time-format';
import { STATE_LABELS } from '@/core/records/flight/flight-state';
import type { FlightReport } from '@/core/records/report/flight-report';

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
