import { range } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';

import { airportOf } from './airports';
import { airMinutesOf, planSpec, type PlanSpec } from './plan-spec';
import { directRoute } from './routes';

// An invented airline of any size. Each aircraft flies three round trips from Edinburgh, with two crews.

const OUTSTATIONS = ['ENGM', 'EKCH', 'ENZV', 'ESGG', 'EGPD', 'ESMS', 'EGNT', 'ENTO', 'BIKF'];
const ALTERNATES: Record<string, string> = {
  EGPH: 'EGPF',
  EGPD: 'EGPF',
  EGNT: 'EGPF',
  BIKF: 'EGPF',
  EKCH: 'ESMS',
};
const FIRST_NAMES =
  'Ailsa Bruno Carys Dev Elin Farid Greta Hamish Ines Jonas Kirsty Lars Mina Niall Oona Pavel Rhona'.split(
    ' ',
  );
const LAST_NAMES = 'Abara Brodie Costa Dahl Erskine Fofana Galt Holm Imrie Joshi Kerr Lund Moffat'.split(' ');
const LEGS = 6;
const EARLY_CREW_LEGS = 4;
const TURNAROUND_MINUTES = 55;

export type BusyFlight = { spec: PlanSpec; captain: User; firstOfficer: User };

function pilot(index: number): User {
  const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  return { id: `busy-pilot-${index}`, email: `pilot${index}@chocks.test`, name, role: 'crew' };
}

function rotation(aircraft: number, firstStdUtc: Instant): BusyFlight[] {
  const registration = `G-CK${String.fromCharCode(65 + Math.floor(aircraft / 26), 65 + (aircraft % 26))}`;
  let stdUtc = firstStdUtc;
  return range(LEGS).map((leg) => {
    const away = OUTSTATIONS[(aircraft * 4 + Math.floor(leg / 2)) % OUTSTATIONS.length] ?? '';
    const [dep, dest] = leg % 2 === 0 ? ['EGPH', away] : [away, 'EGPH'];
    const route = directRoute(airportOf(dep), airportOf(dest));
    const airMinutes = airMinutesOf(route.waypoints);
    const spec = planSpec({
      ...route,
      flightNumber: `CK${300 + aircraft * 10 + leg}`,
      stdUtc,
      registration,
      alternates: [ALTERNATES[dest] ?? 'EKCH'],
      firs: ['EGPX'],
      tripKg: airMinutes * 40,
    });
    stdUtc = minutesAfter(stdUtc, Math.ceil(airMinutes / 5) * 5 + TURNAROUND_MINUTES);
    const firstPilot = aircraft * 4 + (leg < EARLY_CREW_LEGS ? 0 : 2);
    return { spec, captain: pilot(firstPilot), firstOfficer: pilot(firstPilot + 1) };
  });
}

// `now` falls in the middle of the day.
export function busyFlights(aircraftCount: number, now: Instant): BusyFlight[] {
  const start = minutesAfter(`${now.slice(0, 15)}0:00.000Z`, -8 * 60);
  return range(aircraftCount).flatMap((aircraft) =>
    rotation(aircraft, minutesAfter(start, (aircraft * 35) % 240)),
  );
}

export function rosterCsv(flights: BusyFlight[]): string {
  const rows = flights.flatMap(({ spec, captain, firstOfficer }) => {
    const flight = `${spec.flightNumber};${spec.stdUtc.slice(0, 10)}`;
    return [`${flight};${captain.email};CPT`, `${flight};${firstOfficer.email};FO`];
  });
  return ['Flight;Date;E-mail;Role', ...rows].join('\n');
}
