import { formatKg } from '@/aviation/figures/format';
import type { FlightPlan } from '@/aviation/plan/plan-schema';

const SHORTEST_FINAL_RESERVE_MINUTES = 30;

// Fuel that should still be on board at landing
export type ReserveLimit = { level: 'warning' | 'caution'; name: string; kg: number };

// Lowest first. Empty when the plan gives no reserve.
export function reserveLimits({ reserveFuelKg, reserveParts }: FlightPlan): ReserveLimit[] {
  const { finalReserveKg, finalReserveMinutes } = reserveParts;
  const alternateKg = reserveParts.alternateKg ?? 0;

  if (finalReserveKg && (finalReserveMinutes ?? 0) >= SHORTEST_FINAL_RESERVE_MINUTES) {
    const warning: ReserveLimit = { level: 'warning', name: 'final reserve', kg: finalReserveKg };
    if (alternateKg === 0) return [warning];
    return [
      warning,
      { level: 'caution', name: 'alternate plus final reserve', kg: warning.kg + alternateKg },
    ];
  }

  // Some planners write the final reserve as contingency, and leave nothing or a token in its place.
  if (reserveFuelKg === null) return [];
  if (alternateKg === 0) return [{ level: 'warning', name: 'the whole reserve', kg: reserveFuelKg }];
  return [
    { level: 'warning', name: 'the reserve less alternate fuel', kg: reserveFuelKg - alternateKg },
    { level: 'caution', name: 'the whole reserve', kg: reserveFuelKg },
  ];
}

// "Below final reserve (1,100 kg)"
export function describeShortfall({ name, kg }: ReserveLimit): string {
  return `Below ${name} (${formatKg(kg)})`;
}
