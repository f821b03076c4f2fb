import { z } from 'zod';

import { icaoSchema, idSchema } from '@/core/aviation/codes';
import { kgSchema } from '@/core/aviation/mass';
import { instantSchema } from '@/core/aviation/time';

// Throughout a plan, null means that the plan does not give the value. It is also what a plan that was stored
// before a field existed gives, until it is read again from its XML.
const plannedKg = kgSchema.nullable().default(null);
const plannedNumber = z.number().nullable().default(null);
const plannedIcao = icaoSchema.nullable().default(null);
const plannedText = z.string().nullable().default(null);
const plannedInstant = instantSchema.nullable().default(null);

export const flightHeaderSchema = z.object({
  flightNumber: z.string().min(1),
  date: z.iso.date(),
  depIcao: icaoSchema,
  destIcao: icaoSchema,
  altIcaos: z.array(icaoSchema),
  // The scheduled departure and arrival
  etdUtc: instantSchema,
  staUtc: plannedInstant,
  planSource: z.string(),
});
export type FlightHeader = z.infer<typeof flightHeaderSchema>;

const reservePartsSchema = z.object({
  contingencyKg: plannedKg,
  contingencyPolicy: plannedText,
  alternateKg: plannedKg,
  alternateIcao: plannedIcao,
  finalReserveKg: plannedKg,
  finalReserveMinutes: plannedNumber,
  etopsKg: plannedKg,
  additionalKg: plannedKg,
});
export type ReserveParts = z.infer<typeof reservePartsSchema>;

// One of the plan's own sums that does not add up
const sumErrorSchema = z.object({
  sum: z.enum(['blockFuel', 'takeoffFuel', 'takeoffWeight', 'landingWeight']),
  statedKg: z.number(),
  workedKg: z.number(),
});
export type SumError = z.infer<typeof sumErrorSchema>;

const flightPlanSchema = z.object({
  ofpNumber: plannedText,
  computedUtc: plannedInstant,
  // Made in flight: it starts at a point en route, with the fuel on board there.
  isReroute: z.boolean(),
  callSign: plannedText,
  registration: plannedText,
  aircraftType: plannedText,
  route: plannedText,
  cruiseLevels: z.array(z.int()),
  distanceNm: plannedNumber,
  estimated: z.object({
    offBlockUtc: plannedInstant,
    takeoffUtc: plannedInstant,
    landingUtc: plannedInstant,
    onBlockUtc: plannedInstant,
  }),
  zfwKg: plannedKg,
  towKg: plannedKg,
  lwKg: plannedKg,
  mzfwKg: plannedKg,
  mtowKg: plannedKg,
  mlwKg: plannedKg,
  blockFuelKg: plannedKg,
  taxiFuelKg: plannedKg,
  tripFuelKg: plannedKg,
  reserveFuelKg: plannedKg,
  reserveParts: reservePartsSchema,
  extraFuelKg: plannedKg,
  tankCapacityKg: plannedKg,
  remarks: z.array(z.string()),
  sumErrors: z.array(sumErrorSchema),
});
export type FlightPlan = z.infer<typeof flightPlanSchema>;

const waypointSchema = z.object({
  // Counted from 1
  seq: z.int(),
  ident: z.string().min(1),
  // 1 the first time the route passes this ident, 2 the second time
  occurrence: z.int(),
  name: plannedText,
  etoUtc: plannedInstant,
  plannedFobKg: plannedKg,
  // Degrees, north and east positive
  latitude: plannedNumber,
  longitude: plannedNumber,
  flightLevel: plannedNumber,
  airway: plannedText,
});
export type Waypoint = z.infer<typeof waypointSchema>;

// An airfield with two roles is listed twice.
export const airfieldSchema = z.object({
  icao: icaoSchema,
  iata: plannedText,
  name: plannedText,
  role: z.enum(['dep', 'dest', 'alt', 'enroute']),
  isTakeoffAlternate: z.boolean(),
  // For an alternate, the planned flying time to it
  diversionMinutes: plannedNumber,
});
export type Airfield = z.infer<typeof airfieldSchema>;

// All that is read from one ARINC 633 plan.
export const planDocumentSchema = z.object({
  header: flightHeaderSchema,
  plan: flightPlanSchema,
  waypoints: z.array(waypointSchema).min(2),
  airfields: z.array(airfieldSchema),
  firs: z.array(icaoSchema),
});
export type PlanDocument = z.infer<typeof planDocumentSchema>;

// A revision's XML never changes once it has its id.
export const planRevisionSchema = planDocumentSchema.extend({
  flightId: idSchema,
  revisionId: idSchema,
  format: z.int(),
  readerVersion: z.int(),
  // The same for two revisions of the same plan
  fingerprint: plannedText,
});

export type PlanRevision = z.infer<typeof planRevisionSchema>;

// Two legs can share a number and a date, so the airports are part of what names a flight.
export type FlightKey = Pick<FlightHeader, 'flightNumber' | 'date' | 'depIcao' | 'destIcao'>;
