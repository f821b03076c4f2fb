import { z } from 'zod';

import { icaoSchema, idSchema } from '@/core/aviation/codes';
import { kgSchema } from '@/core/aviation/mass';
import { instantSchema } from '@/core/aviation/time';

// In the order that they must run
export const TIME_FIELDS = ['offBlockUtc', 'takeoffUtc', 'landingUtc', 'onBlockUtc'] as const;
export type TimeFieldName = (typeof TIME_FIELDS)[number];

export const TIME_LABELS: Record<TimeFieldName, string> = {
  offBlockUtc: 'Off-block',
  takeoffUtc: 'Takeoff',
  landingUtc: 'Landing',
  onBlockUtc: 'On-block',
};

export const FUEL_FIELDS = [
  'fobOffBlockKg',
  'fobTakeoffKg',
  'fobLandingKg',
  'fobOnBlockKg',
  'fobBeforeUpliftKg',
  'upliftKg',
  'fuelUsedKg',
] as const;
export type FuelFieldName = (typeof FUEL_FIELDS)[number];

export const FUEL_LABELS: Record<FuelFieldName, string> = {
  fobOffBlockKg: 'Fuel at off-block',
  fobTakeoffKg: 'Fuel at takeoff',
  fobLandingKg: 'Fuel at landing',
  fobOnBlockKg: 'Fuel at on-block',
  fobBeforeUpliftKg: 'Fuel before refuelling',
  upliftKg: 'Uplift',
  fuelUsedKg: 'Fuel used',
};

export const FUEL_FIELD_AT: Record<TimeFieldName, FuelFieldName> = {
  offBlockUtc: 'fobOffBlockKg',
  takeoffUtc: 'fobTakeoffKg',
  landingUtc: 'fobLandingKg',
  onBlockUtc: 'fobOnBlockKg',
};

export const MAX_VOLUME = 300_000;

const volumeSchema = z.object({
  amount: z.int().min(0).max(MAX_VOLUME),
  unit: z.enum(['litres', 'usGallons']),
  // In kg a litre, or lb a US gallon
  density: z.number().positive().max(10),
});

export type Volume = z.infer<typeof volumeSchema>;

export const TEXT_FIELDS = [
  'takeoffBy',
  'landingBy',
  'nature',
  'otherCrew',
  'upliftReceipt',
  'extraFuelReason',
  'remarks',
] as const;

export type TextFieldName = (typeof TEXT_FIELDS)[number];

export const JOURNEY_LABELS = {
  takeoffBy: 'Takeoff flown by',
  landingBy: 'Landing flown by',
  personsOnBoard: 'Persons on board',
  nature: 'Nature of flight',
  otherCrew: 'Other crew and duties',
  upliftReceipt: 'Receipt number',
  arrivalIcao: 'Arrival airport',
  extraFuelReason: 'Reason for extra fuel',
  remarks: 'Remarks',
};

export const remarkSchema = z.string().max(500, 'Keep it to 500 characters');

const DELAY_MINUTES_RULE = 'Enter whole minutes from 1 to 1440';

export const delaySchema = z.object({
  code: z.string().regex(/^[A-Z0-9]{2}$/, 'Enter two letters or digits'),
  minutes: z.int(DELAY_MINUTES_RULE).min(1, DELAY_MINUTES_RULE).max(1440, DELAY_MINUTES_RULE),
  remark: remarkSchema,
});

// Named by ident and occurrence, so an actual stays with its waypoint when the plan is replaced.
const waypointIdSchema = z.object({
  ident: z.string().min(1).max(200),
  occurrence: z.int().min(1).max(10_000),
});

export const MAX_FLIGHT_LEVEL = 600;
export const MAX_PERSONS = 999;

export const EVENT_TYPES = [
  'clearance',
  'reroute',
  'atis',
  'altimeters',
  'deIcing',
  'minimumFuel',
  'mayday',
  'incident',
  'defect',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

// One line of the flight's record
const eventSchema = z.object({ type: z.enum(EVENT_TYPES), atUtc: instantSchema, text: remarkSchema });

export type EventValue = z.infer<typeof eventSchema>;

const overWaypoint = {
  ...waypointIdSchema.shape,
  // The plan that it was flown on
  revisionId: idSchema.optional(),
};

export const MAX_SEEN_IDS = 500;
const seenIdsSchema = z.array(idSchema).max(MAX_SEEN_IDS).optional();

// A null value clears the field or deletes the record.
export const tripBodySchemas = [
  z.object({
    kind: z.literal('time'),
    field: z.enum(TIME_FIELDS),
    value: instantSchema.nullable(),
    // The plan that the pilot had when they recorded it
    revisionId: idSchema,
  }),
  z.object({
    kind: z.literal('fuel'),
    field: z.enum(FUEL_FIELDS),
    value: kgSchema.nullable(),
    // What an uplift was worked out from
    volume: volumeSchema.optional(),
  }),
  z.object({ kind: z.literal('waypointTime'), ...overWaypoint, value: instantSchema.nullable() }),
  z.object({ kind: z.literal('waypointFuel'), ...overWaypoint, value: kgSchema.nullable() }),
  z.object({
    kind: z.literal('waypointLevel'),
    ...waypointIdSchema.shape,
    value: z.int().min(0).max(MAX_FLIGHT_LEVEL).nullable(),
  }),
  // The value is the first waypoint that it bypasses.
  z.object({ kind: z.literal('directTo'), ...waypointIdSchema.shape, value: waypointIdSchema.nullable() }),
  z.object({ kind: z.literal('event'), eventId: idSchema, value: eventSchema.nullable() }),
  z.object({
    kind: z.literal('delay'),
    delayId: idSchema,
    value: delaySchema.nullable(),
    // The other delays that the pilot could see, and so did not mean to record again
    seenDelayIds: seenIdsSchema,
  }),
  z.object({ kind: z.literal('arrival'), value: icaoSchema.nullable() }),
  z.object({
    kind: z.literal('remark'),
    field: z.enum(TEXT_FIELDS),
    value: remarkSchema.nullable(),
  }),
  z.object({ kind: z.literal('persons'), value: z.int().min(0).max(MAX_PERSONS).nullable() }),
  z.object({ kind: z.literal('logSignature') }),
  z.object({
    kind: z.literal('close'),
    // The last reopening that the phone knew of
    reopeningId: idSchema.nullable().optional(),
    // Entries that the pilot had seen, although their clock puts them after the close
    seenIds: seenIdsSchema,
  }),
] as const;

export type WaypointId = z.infer<typeof waypointIdSchema>;

export function waypointKey({ ident, occurrence }: WaypointId): string {
  return `${occurrence}-${ident}`;
}

// "NILUG", and "NILUG (2)" when the route passes it again
export function waypointLabel({ ident, occurrence }: WaypointId): string {
  return occurrence === 1 ? ident : `${ident} (${occurrence})`;
}
