import { minutesAfter } from '@/core/aviation/time';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { Entry, EntryBody } from '@/core/records/entries/entry-schema';
import { FUEL_FIELD_AT, type EventType, type TimeFieldName } from '@/core/records/entries/trip-bodies';
import { recalcBody } from '@/core/records/flight/recalculations';

import { DEMO_LOGINS } from './logins';
import { airMinutesOf, fuelOnBoardAt, takeoffFuelOf, type PlanSpec } from './plan-spec';
import { planXml } from './plan-xml';

type Flown = { flightId: string; revisionId: string; spec: PlanSpec };
// `minutes` counts from the scheduled departure.
type Step = [minutes: number, body: EntryBody];

const LATE_MINUTES = 18;
const ABOVE_PLAN_KG = 80;
const UPLIFT_KG = 3850;

function stepsOf({ revisionId, spec }: Flown): Step[] {
  const stamp = (field: TimeFieldName, minutes: number, fuelKg: number): Step[] => [
    [minutes, { kind: 'time', field, value: minutesAfter(spec.stdUtc, minutes), revisionId }],
    [minutes, { kind: 'fuel', field: FUEL_FIELD_AT[field], value: fuelKg }],
  ];
  const line = (minutes: number, type: EventType, text: string): Step => [
    minutes,
    { kind: 'event', eventId: type, value: { type, atUtc: minutesAfter(spec.stdUtc, minutes), text } },
  ];
  const takeoff = LATE_MINUTES + spec.taxiOutMinutes - 3;
  const landing = takeoff + airMinutesOf(spec.waypoints) - 2;
  const takeoffKg = takeoffFuelOf(spec) + ABOVE_PLAN_KG;
  const landingKg = takeoffKg - spec.tripKg + 60;
  const navLog = spec.waypoints.slice(1, -1).flatMap((waypoint): Step[] => {
    const place = { ident: waypoint.ident, occurrence: 1 };
    const minutes = takeoff + waypoint.minutes - 1;
    return [
      [minutes, { kind: 'waypointTime', ...place, value: minutesAfter(spec.stdUtc, minutes) }],
      [minutes, { kind: 'waypointFuel', ...place, value: fuelOnBoardAt(waypoint, spec) + ABOVE_PLAN_KG }],
    ];
  });

  const signer = { name: DEMO_LOGINS.captain.name, crewRole: 'Captain' };
  const load = { zfwKg: spec.zfwKg, blockFuelKg: takeoffKg + spec.taxiKg, taxiFuelKg: spec.taxiKg };

  return [
    [-55, recalcBody(load, { revisionId, plan: readPlan(planXml(spec)).plan }, 'Ground delay')],
    [
      -50,
      {
        kind: 'signOff',
        revisionId,
        ...signer,
        recalcId: 'flown-0',
        staleParts: [],
        missingParts: [],
        partVersions: {},
      },
    ],
    line(-40, 'atis', 'Information K, light snow, QNH 1004'),
    [-20, { kind: 'fuel', field: 'fobBeforeUpliftKg', value: takeoffKg + spec.taxiKg - UPLIFT_KG }],
    [
      -20,
      {
        kind: 'fuel',
        field: 'upliftKg',
        value: UPLIFT_KG,
        volume: { amount: 4783, unit: 'litres', density: 0.805 },
      },
    ],
    [-20, { kind: 'remark', field: 'upliftReceipt', value: '551204' }],
    line(-12, 'clearance', 'As filed, FL070 at first, squawk 4421'),
    [-5, { kind: 'persons', value: 148 }],
    [-5, { kind: 'remark', field: 'nature', value: 'Scheduled' }],
    [-5, { kind: 'remark', field: 'takeoffBy', value: 'Captain' }],
    line(8, 'deIcing', 'Type IV 100/0'),
    ...stamp('offBlockUtc', LATE_MINUTES, takeoffKg + spec.taxiKg),
    [
      LATE_MINUTES,
      {
        kind: 'delay',
        delayId: 'de-icing',
        value: { code: '75', minutes: LATE_MINUTES, remark: 'Waited for the de-icing rig' },
      },
    ],
    ...stamp('takeoffUtc', takeoff, takeoffKg),
    ...navLog,
    ...stamp('landingUtc', landing, landingKg),
    ...stamp('onBlockUtc', landing + 6, landingKg - 70),
    [landing + 10, { kind: 'remark', field: 'landingBy', value: 'Captain' }],
    [landing + 15, { kind: 'logSignature' }],
    [landing + 15, { kind: 'close' }],
  ];
}

// All that the captain recorded on yesterday's flight, ending with the close.
export function flownEntries(flown: Flown): Entry[] {
  const { id: ownerId, name: ownerName } = DEMO_LOGINS.captain;
  return stepsOf(flown).map(([minutes, body], index) => {
    const madeUtc = minutesAfter(flown.spec.stdUtc, minutes);
    const sequence = Date.parse(madeUtc) + index;
    return { id: `flown-${index}`, ownerId, ownerName, flightId: flown.flightId, madeUtc, sequence, ...body };
  });
}
