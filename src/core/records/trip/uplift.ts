import { KG_IN_UNIT, wholeMass, type MassUnit } from '@/core/aviation/mass';
import { plus } from '@/core/aviation/plan/sums';
import type { Volume } from '@/core/records/entries/trip-bodies';
import type { LogFuel } from '@/core/records/trip/trip-log';

type VolumeUnit = { symbol: string; massUnit: MassUnit; densities: [least: number, most: number] };

// The densities take in avgas and every jet fuel, and leave out a figure in any other unit.
export const VOLUME_UNITS: Record<Volume['unit'], VolumeUnit> = {
  litres: { symbol: 'L', massUnit: 'kg', densities: [0.68, 0.86] },
  usGallons: { symbol: 'USG', massUnit: 'lb', densities: [5.7, 7.2] },
};

// "kg/L"
export function densityUnit(unit: Volume['unit']): string {
  return `${VOLUME_UNITS[unit].massUnit}/${VOLUME_UNITS[unit].symbol}`;
}

export function massOfVolume({ amount, unit, density }: Volume, shownUnit: MassUnit): number {
  return wholeMass(amount * density * KG_IN_UNIT[VOLUME_UNITS[unit].massUnit], shownUnit);
}

// Gauges, the bowser's meter and the APU explain a gap up to either of these.
const GAP_SHARE = 0.03;
const GAP_KG = 200;

// Fuel at off-block less what should be there. Null when a figure is missing, or the two agree well enough.
export function offBlockGap(fobOffBlockKg: number | null, expectedKg: number | null): number | null {
  if (fobOffBlockKg === null || expectedKg === null) return null;
  const gapKg = fobOffBlockKg - expectedKg;
  return Math.abs(gapKg) > Math.max(GAP_KG, fobOffBlockKg * GAP_SHARE) ? gapKg : null;
}

export function upliftGap(
  log: Pick<LogFuel, 'fobBeforeUpliftKg' | 'upliftKg' | 'fobOffBlockKg'>,
): number | null {
  return offBlockGap(log.fobOffBlockKg, plus(log.fobBeforeUpliftKg, log.upliftKg));
}
