import { z } from 'zod';

import {
  plannedIcao,
  plannedKg,
  plannedNumber,
  plannedPosition,
  plannedText,
} from '@/core/aviation/plan/planned-values';

// A MEL or CDL item that the flight was planned with
export const defectSchema = z.object({
  kind: plannedText,
  reference: plannedText,
  title: plannedText,
  // Its remarks, and its effects on the flight
  notes: z.array(z.string()),
});
export type Defect = z.infer<typeof defectSchema>;

// The kind is the planning system's own word.
export const planRemarkSchema = z.object({ kind: plannedText, text: z.string() });
export type PlanRemark = z.infer<typeof planRemarkSchema>;

// One reason for additional or extra fuel
export const fuelItemSchema = z.object({ reason: plannedText, kg: plannedKg, minutes: plannedNumber });
export type FuelItem = z.infer<typeof fuelItemSchema>;

export const fuelMinutesSchema = z.object({
  trip: plannedNumber,
  contingency: plannedNumber,
  alternate: plannedNumber,
  etops: plannedNumber,
  takeoff: plannedNumber,
  taxi: plannedNumber,
  block: plannedNumber,
});

// A structural limit is the airframe's, and an operational one is this flight's.
const limitKindSchema = z.enum(['structural', 'operational']).nullable().default(null);
export type LimitKind = z.infer<typeof limitKindSchema>;
export const limitKindsSchema = z.object({
  mzfw: limitKindSchema,
  mtow: limitKindSchema,
  mlw: limitKindSchema,
});

const etopsDiversionSchema = z.object({
  icao: plannedIcao,
  criticalFuelKg: plannedKg,
  minutes: plannedNumber,
  distanceNm: plannedNumber,
  flightLevel: plannedNumber,
});
export type EtopsDiversion = z.infer<typeof etopsDiversionSchema>;

// Where one failure would need most fuel. The positions of one equal time point share a name.
export const criticalPointSchema = z.object({
  name: plannedText,
  condition: plannedText,
  ...plannedPosition,
  // Since takeoff
  elapsedMinutes: plannedNumber,
  plannedFobKg: plannedKg,
  // The most that any of its diversions needs
  criticalFuelKg: plannedKg,
  diversions: z.array(etopsDiversionSchema),
});
export type CriticalPoint = z.infer<typeof criticalPointSchema>;

// A point of the route or of the way to an alternate, with the leg that ends there
export const routePointSchema = z.object({
  ident: z.string().min(1),
  name: plannedText,
  ...plannedPosition,
  flightLevel: plannedNumber,
  airway: plannedText,
  // North is 360.
  trackMagneticDeg: plannedNumber,
  trackTrueDeg: plannedNumber,
  distanceNm: plannedNumber,
  safeAltitudeFt: plannedNumber,
  // Since the start of its own route
  elapsedMinutes: plannedNumber,
  plannedFobKg: plannedKg,
});
export type RoutePoint = z.infer<typeof routePointSchema>;

export const legConditionsSchema = z.object({
  // From true north
  windDirectionDeg: plannedNumber,
  windSpeedKt: plannedNumber,
  // Negative is a headwind.
  windComponentKt: plannedNumber,
  shearKt: plannedNumber,
  temperatureC: plannedNumber,
  isaDeviationC: plannedNumber,
  tropopauseFt: plannedNumber,
  mach: plannedNumber,
  trueAirspeedKt: plannedNumber,
  groundSpeedKt: plannedNumber,
});
export type LegConditions = z.infer<typeof legConditionsSchema>;

export const waypointMarkSchema = z.enum([
  'topOfClimb',
  'topOfDescent',
  'firBoundary',
  'etopsEntry',
  'equalTimePoint',
  'etopsExit',
]);
export type WaypointMark = z.infer<typeof waypointMarkSchema>;
