import { compact, pick } from 'es-toolkit';

import { formatFigure, ifGiven } from '@/core/aviation/figures';
import { formatMass, formatMassDifference, type MassUnit } from '@/core/aviation/mass';
import { formatLevel } from '@/core/aviation/plan/leg-wording';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import type { BodyOf } from '@/core/records/entries/entry-schema';
import { EVENT_LABELS } from '@/core/records/entries/entry-wording';
import type { CrewMember, LogSignature } from '@/core/records/flight/crew';
import type { FuelOrder } from '@/core/records/flight/recalculations';
import type { FlightReport, ReportFigures } from '@/core/records/report/report-types';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import type { Burn } from '@/core/records/trip/burn';
import type { FlightEvent } from '@/core/records/trip/events';
import { JOURNEY_FIELDS, type JourneyNotes } from '@/core/records/trip/trip-log';
import { densityUnit, VOLUME_UNITS } from '@/core/records/trip/uplift';

// "+600 kg on the plan (weather)". Null for the plan's own block fuel.
export function describeExtra(
  { kg, reason }: NonNullable<BodyOf<'recalc'>['extra']>,
  unit: MassUnit,
): string | null {
  return kg
    ? `${formatMassDifference(kg, unit)} on the plan${reason ? ` (${reason.toLowerCase()})` : ''}`
    : null;
}

// "8,200 kg, +600 kg on the plan (weather), by Ana Ruiz at 09:12Z"
export function describeFuelOrder(order: FuelOrder, unit: MassUnit): string {
  return compact([
    formatMass(order.blockFuelKg, unit),
    describeExtra({ kg: order.extraKg, reason: order.extraReason }, unit),
    `by ${order.pilotName} at ${formatTime(order.orderedUtc)}`,
  ]).join(', ');
}

export function describeOldOrder(blockFuelKg: number, unit: MassUnit): string {
  return `The fuel order of ${formatMass(blockFuelKg, unit)} was for another plan, and needs redoing`;
}

// "4,900 L at 0.803 kg/L · receipt 55120"
export function describeUplift({
  volume,
  receipt,
}: Pick<ReportFigures['refuelling'], 'volume' | 'receipt'>): string | null {
  const measured =
    volume &&
    `${formatFigure(volume.amount)} ${VOLUME_UNITS[volume.unit].symbol} at ${volume.density} ${densityUnit(volume.unit)}`;
  return compact([measured, receipt && `receipt ${receipt}`]).join(' · ') || null;
}

export function describeUpliftGap(gapKg: number, unit: MassUnit): string {
  return `Off-block fuel is ${formatMass(Math.abs(gapKg), unit)} ${gapKg > 0 ? 'more' : 'less'} than the fuel before plus the uplift`;
}

// "+507 kg since takeoff"
export function describeBurn({ overPlanKg, since }: Burn, unit: MassUnit): string {
  return `${formatMassDifference(overPlanKg, unit)} since ${since}`;
}

// "Mayday 11:40Z: Smoke in the cabin"
export function describeEvent({ type, atUtc, text }: FlightEvent): string {
  return compact([`${EVENT_LABELS[type]} ${formatTime(atUtc)}`, text]).join(': ');
}

export function describeLogSignature({ pilotName, signedUtc, hasChangedSince }: LogSignature): string {
  return compact([
    pilotName,
    formatDayAndTime(signedUtc),
    hasChangedSince && 'the log has changed since',
  ]).join(' · ');
}

export function describeCrew(crew: CrewMember[]): string[] {
  return crew.map(({ name, role }) => `${name ?? 'Name not recorded'}${role ? ` (${role})` : ''}`);
}

// What is blank is null.
export function journeyTexts({
  journey,
  crew,
  destIcao,
}: FlightReport): Record<keyof JourneyNotes, string | null> {
  function pilotIn(role: string | null): string | null {
    const [only, ...others] = crew.filter((member) => member.role === role);
    return role && only?.name && others.length === 0 ? `${only.name} (${role})` : role;
  }

  return {
    ...pick(journey, JOURNEY_FIELDS),
    arrivalIcao: journey.isDiverted ? `${journey.arrivalIcao}, diverted from ${destIcao}` : destIcao,
    takeoffBy: pilotIn(journey.takeoffBy),
    landingBy: pilotIn(journey.landingBy),
    personsOnBoard: ifGiven(journey.personsOnBoard, String),
  };
}

// What a waypoint's figures leave unsaid: "direct, FL350"
export function describeWaypoint({ status, leftBy, isDirectTo, flightLevel }: ReportedWaypoint): string {
  return compact([
    status === 'unmatched' && 'no longer in the plan',
    leftBy === 'direct' && 'bypassed',
    isDirectTo && 'direct',
    ifGiven(flightLevel, formatLevel),
  ]).join(', ');
}
