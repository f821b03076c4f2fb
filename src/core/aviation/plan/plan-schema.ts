import { z } from 'zod';

import { icaoSchema, idSchema } from '@/core/aviation/codes';
import { massUnitSchema } from '@/core/aviation/mass';
import {
  criticalPointSchema,
  defectSchema,
  fuelItemSchema,
  fuelMinutesSchema,
  legConditionsSchema,
  limitKindsSchema,
  planRemarkSchema,
  routePointSchema,
  waypointMarkSchema,
} from '@/core/aviation/plan/detail-schemas';
import {
  plannedIcao,
  plannedInstant,
  plannedKg,
  plannedNumber,
  plannedPosition,
  plannedText,
} from '@/core/aviation/plan/planned-values';
import { instantSchema } from '@/core/aviation/time';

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
  routeName: plannedText,
  // Where the level changes, when the route's text does not say
  levelProfile: plannedText,
  costIndex: plannedNumber,
  averageWindComponentKt: plannedNumber,
  averageIsaDeviationC: plannedNumber,
  // 1.02 burns 2% more than a new aircraft.
  performanceFactor: plannedNumber,
  estimated: z.object({
    offBlockUtc: plannedInstant,
    takeoffUtc: plannedInstant,
    landingUtc: plannedInstant,
    onBlockUtc: plannedInstant,
  }),
  // The unit that the plan is shown in. The fields are in kilograms whichever it is.
  massUnit: massUnitSchema.default('kg'),
  dryOperatingKg: plannedKg,
  payloadKg: plannedKg,
  zfwKg: plannedKg,
  towKg: plannedKg,
  lwKg: plannedKg,
  mzfwKg: plannedKg,
  mtowKg: plannedKg,
  mlwKg: plannedKg,
  limitKinds: limitKindsSchema.prefault({}),
  blockFuelKg: plannedKg,
  taxiFuelKg: plannedKg,
  tripFuelKg: plannedKg,
  reserveFuelKg: plannedKg,
  reserveParts: reservePartsSchema,
  extraFuelKg: plannedKg,
  tankCapacityKg: plannedKg,
  fuelMinutes: fuelMinutesSchema.prefault({}),
  additionalFuels: z.array(fuelItemSchema).default([]),
  extraFuels: z.array(fuelItemSchema).default([]),
  holdingFlowKgPerHour: plannedKg,
  // How trip fuel changes with 1,000 kg more, or less, at takeoff
  extraBurnPerTonneKg: plannedNumber,
  savedBurnPerTonneKg: plannedNumber,
  tankeringAdvice: plannedText,
  isEtops: z.boolean().default(false),
  etopsRuleMinutes: plannedNumber,
  // Some plans give these for a flight that is not ETOPS.
  criticalPoints: z.array(criticalPointSchema).default([]),
  // Every remark and defect as bare text. The next three hold the same, told apart.
  remarks: z.array(z.string()),
  remarksByKind: z.array(planRemarkSchema).nullable().default(null),
  defects: z.array(defectSchema).default([]),
  filedAtcPlan: plannedText,
  dispatcher: z.object({ name: plannedText, office: plannedText, phone: plannedText }).prefault({}),
  sumErrors: z.array(sumErrorSchema),
});
export type FlightPlan = z.infer<typeof flightPlanSchema>;

export const waypointSchema = z.object({
  // Counted from 1
  seq: z.int(),
  ...routePointSchema.shape,
  ...legConditionsSchema.shape,
  // 1 the first time the route passes this ident, 2 the second time
  occurrence: z.int(),
  etoUtc: plannedInstant,
  minimumFobKg: plannedKg,
  distanceToGoNm: plannedNumber,
  minutesToGo: plannedNumber,
  marks: z.array(waypointMarkSchema).default([]),
  // Entered here, or on the leg that ends here
  enteredFir: plannedIcao,
});

export type Waypoint = z.infer<typeof waypointSchema>;

// An airfield with two roles is listed twice.
export const airfieldSchema = z.object({
  icao: icaoSchema,
  iata: plannedText,
  name: plannedText,
  role: z.enum(['dep', 'dest', 'alt', 'enroute']),
  isTakeoffAlternate: z.boolean(),
  isEtopsAlternate: z.boolean().default(false),
  ...plannedPosition,
  plannedRunway: plannedText,
  // The SID at the departure, and the STAR anywhere else
  procedure: plannedText,
  // When the flight may need it, as the plan states it
  suitablePeriod: z.object({ fromUtc: instantSchema, toUtc: instantSchema }).nullable().default(null),
  // The planning minima
  requiredVisibilityM: plannedNumber,
  requiredCeilingFt: plannedNumber,
  // For an alternate, the planned flight to it
  diversionMinutes: plannedNumber,
  diversionFuelKg: plannedKg,
  diversionDistanceNm: plannedNumber,
  diversionRoute: plannedText,
  diversionPoints: z.array(routePointSchema).default([]),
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
