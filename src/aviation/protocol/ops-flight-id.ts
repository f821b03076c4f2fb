import type { FlightKey } from '@/aviation/plan/flight-key';

// CK101_2027-01-15_EGPH_LPFR
export function opsFlightId({ flightNumber, date, depIcao, destIcao }: FlightKey): string {
  const safeNumber = flightNumber.replace(/[^A-Za-z0-9]/g, '-').slice(0, 32);
  return [safeNumber, date, depIcao, destIcao].join('_');
}

// A pilot who took such an id would own the flight that ops publish under it later.
export function isReservedForOps(id: string): boolean {
  return id.includes('_');
}
