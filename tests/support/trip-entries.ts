import type { FlightPlan, PlanRevision } from '@/core/aviation/plan/plan-schema';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { Entry, EntryBody } from '@/core/records/entries/entry-schema';
import type { EventType, FuelFieldName, TimeFieldName } from '@/core/records/entries/trip-bodies';
import { withCrew } from '@/core/records/flight/flight-changes';
import { newFlight } from '@/core/records/flight/flight-record';

import type { PlanSpec } from '../../dev/demo/plan-spec';
import { planXml } from '../../dev/demo/plan-xml';
import { CAPTAIN, FIRST_OFFICER } from './people';

const FLIGHT_ID = 'flight-1';

// A time on the day of the default plan, or on another day of that month
export function at(time: string, day = 15) {
  return new Date(`2027-01-${day}T${time}Z`).toISOString();
}

export function time(field: TimeFieldName, value: string | null, revisionId = 'ofp-1'): EntryBody {
  return { kind: 'time', field, value, revisionId };
}

export function fuel(field: FuelFieldName, value: number | null): EntryBody {
  return { kind: 'fuel', field, value };
}

export function timeOver(ident: string, value: string | null, occurrence = 1): EntryBody {
  return { kind: 'waypointTime', ident, occurrence, value };
}

export function fuelOver(ident: string, value: number | null, occurrence = 1): EntryBody {
  return { kind: 'waypointFuel', ident, occurrence, value };
}

export function delay(delayId: string, code: string, minutes: number, remark = ''): EntryBody {
  return { kind: 'delay', delayId, value: { code, minutes, remark } };
}

export function byFirstOfficer(body: EntryBody) {
  return { ...body, ownerId: FIRST_OFFICER.id, ownerName: FIRST_OFFICER.name };
}

export function madeAt(madeUtc: string, body: EntryBody) {
  return { ...body, madeUtc };
}

// Entries in the order given, made by the captain unless they say otherwise
export function recorded(...bodies: EntryBody[]): Entry[] {
  return bodies.map((body, index) => ({
    id: `entry-${index}`,
    ownerId: CAPTAIN.id,
    ownerName: CAPTAIN.name,
    flightId: FLIGHT_ID,
    madeUtc: at('10:00'),
    sequence: index,
    ...body,
  }));
}

export function ofp(number: number, overrides: Partial<PlanSpec> = {}): PlanRevision {
  const document = readPlan(planXml({ ofpNumber: String(number), ...overrides }));
  return { ...document, flightId: FLIGHT_ID, revisionId: `ofp-${number}` };
}

// Made in flight: it starts over BIRCH with 7,500 kg, and goes by DELTA in place of CEDAR.
export function reroute(number: number, overBirchUtc = at('11:50')): PlanRevision {
  const revision = ofp(number, {
    offBlockUtc: overBirchUtc,
    taxiOutMinutes: 0,
    taxiKg: 0,
    tripKg: 4500,
    extraKg: 500,
    waypoints: [
      { ident: 'BIRCH', minutes: 0, fobKg: 7500 },
      { ident: 'DELTA', minutes: 50, fobKg: 5200 },
      { ident: 'LPFR', minutes: 100, fobKg: 3000 },
    ],
  });
  return { ...revision, plan: { ...revision.plan, isReroute: true } };
}

type Issue = { revision: PlanRevision; issuedUtc?: string; onlyForId?: string };

export function flightWith(...issues: Issue[]) {
  const summaries = issues.map(
    ({ revision: { revisionId, header }, issuedUtc = at('07:00'), onlyForId = null }) => ({
      revisionId,
      issuedUtc,
      onlyForId,
      header,
      facts: null,
    }),
  );
  const flight = withCrew(newFlight(FLIGHT_ID, null, summaries[0]), [CAPTAIN.id, FIRST_OFFICER.id]);
  return { flight: { ...flight, revisions: summaries }, revisions: issues.map(({ revision }) => revision) };
}

export function line(eventId: string, type: EventType, atUtc: string, text = ''): EntryBody {
  return { kind: 'event', eventId, value: { type, atUtc, text } };
}

// The default plan with some of its figures changed
export function ofpWith(figures: Partial<FlightPlan>, overrides: Partial<PlanSpec> = {}): PlanRevision {
  const revision = ofp(1, overrides);
  return { ...revision, plan: { ...revision.plan, ...figures } };
}
