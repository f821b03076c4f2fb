import { minutesAfter } from '@/core/aviation/time';
import type { Entry, EntryBody } from '@/core/records/entries/entry-schema';
import { FUEL_FIELD_AT, type TimeFieldName } from '@/core/records/entries/trip-bodies';

import { DEMO_LOGINS } from './logins';
import { airMinutesOf, fuelOnBoardAt, takeoffFuelOf, type PlanSpec } from './plan-spec';

type Flown = { flightId: string; revisionId: string; spec: PlanSpec };
// `minutes` counts from the scheduled departure.
type Step = [minutes: number, body: EntryBody];

const LATE_MINUTES = 18;
const ABOVE_PLAN_KG = 80;

function stepsOf({ revisionId, spec }: Flown): Step[] {
  const stamp = (field: TimeFieldName, minutes: number, fuelKg: number): Step[] => [
    [minutes, { kind: 'time', field, value: minutesAfter(spec.stdUtc, minutes), revisionId }],
    [minutes, { kind: 'fuel', field: FUEL_FIELD_AT[field], value: fuelKg }],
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
  return [
    [
      -50,
      {
        kind: 'signOff',
        revisionId,
        ...signer,
        recalcId: null,
        staleParts: [],
        missingParts: [],
        partVersions: {},
      },
    ],
    [-20, { kind: 'fuel', field: 'upliftKg', value: 3850 }],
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
