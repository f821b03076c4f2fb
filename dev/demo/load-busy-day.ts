import { forEachAsync, uniqBy, zip } from 'es-toolkit';

import { tripDataRequestSchema } from '@/core/api/crew-calls';
import type { PlanReceipt } from '@/core/api/ops-answers';
import { PART_NAMES } from '@/core/aviation/briefing/parts';
import { minutesAfter, minutesBetween, type Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';
import { readPlan } from '@/core/readers/plan/read-plan';
import { EXTRA_REASONS } from '@/core/records/entries/briefing-bodies';
import type { Entry, EntryBody } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { FUEL_FIELD_AT, type TimeFieldName } from '@/core/records/entries/trip-bodies';
import { recalcBody } from '@/core/records/flight/recalculations';

import type { Backend } from '../../functions/src/backend/backend';
import { tripDataFor } from '../../functions/src/calls/fetch-trip-data';
import { uploadsIn } from '../../functions/src/entries/entry-store';
import { flightsIn } from '../../functions/src/flights/flight-store';
import { readRoster } from '../../ops/sheets/read-roster';
import { opsOn } from '../emulators/backend';
import { busyFlights, rosterCsv, type BusyFlight } from './busy-flights';
import { digitsAfter } from './clock';
import { airMinutesOf, takeoffFuelOf } from './plan-spec';
import { planXml } from './plan-xml';

const FLIGHTS_AT_ONCE = 5;
const LATE_MINUTES = [0, -3, 4, 0, 9, 22, 2, -1, 13, 41, 0, 6, 18, 1, 74, 3, 0];
const DELAY_CODES = ['93', '81', '75', '93', '41', '15', '89'];

// `minutes` counts from the scheduled departure.
type Step = [minutes: number, body: EntryBody];

// Most flights go well. By their number, a few are late, burn too much, divert or fall silent.
function stepsOf({ spec }: BusyFlight, revisionId: string, index: number): Step[] {
  const { plan } = readPlan(planXml(spec));
  const stamp = (field: TimeFieldName, minutes: number, kg: number): Step[] => [
    [minutes, { kind: 'time', field, value: minutesAfter(spec.stdUtc, minutes), revisionId }],
    [minutes, { kind: 'fuel', field: FUEL_FIELD_AT[field], value: kg }],
  ];
  const late = LATE_MINUTES[index % LATE_MINUTES.length] ?? 0;
  const takeoff = late + spec.taxiOutMinutes;
  const landing = takeoff + airMinutesOf(spec.waypoints) - (index % 7);
  const isDiverted = index % 100 === 13;
  const extraKg = index % 4 === 0 ? 200 + (index % 5) * 150 : 0;
  const takeoffKg = takeoffFuelOf(spec) + extraKg;
  const landingKg =
    takeoffKg - Math.round(spec.tripKg * (1 + Math.sin(index * 7) / 25)) - (isDiverted ? 2900 : 0);
  const delay = { code: DELAY_CODES[index % DELAY_CODES.length] ?? '', minutes: late, remark: '' };

  const load = { zfwKg: spec.zfwKg, blockFuelKg: takeoffKg + spec.taxiKg, taxiFuelKg: spec.taxiKg };
  const steps: Step[] = [
    [-60, recalcBody(load, { revisionId, plan }, EXTRA_REASONS[(index % 11) % EXTRA_REASONS.length])],
    ...stamp('offBlockUtc', late, load.blockFuelKg),
    ...stamp('takeoffUtc', takeoff, takeoffKg),
  ];
  if (late > 3) steps.push([late, { kind: 'delay', delayId: 'departure', value: delay }]);

  if (index % 150 === 25) return steps;
  steps.push(...stamp('landingUtc', landing, landingKg), ...stamp('onBlockUtc', landing + 5, landingKg - 70));
  if (isDiverted) steps.push([landing, { kind: 'arrival', value: 'EGPF' }]);
  if (index % 90 !== 6) steps.push([landing + 12, { kind: 'close' }]);
  return steps;
}

// Stores what the crew's phones would have sent by now.
async function fly(
  backend: Backend,
  flight: BusyFlight,
  { flightId, revisionId }: PlanReceipt,
  index: number,
): Promise<void> {
  const { spec, captain, firstOfficer } = flight;
  const minutesNow = minutesBetween(spec.stdUtc, backend.now());
  const entries: Entry[] = [];
  function add({ id: ownerId, name: ownerName }: User, [minutes, body]: Step): void {
    const madeUtc = minutesAfter(spec.stdUtc, minutes);
    const sequence = Date.parse(madeUtc) + entries.length;
    entries.push({
      id: `${flightId}-${entries.length}`,
      ownerId,
      ownerName,
      flightId,
      madeUtc,
      sequence,
      replaces: [],
      ...body,
    });
  }

  for (const step of stepsOf(flight, revisionId, index)) if (step[0] <= minutesNow) add(captain, step);
  const recalcId = entriesOfKind(entries, 'recalc')[0]?.id ?? null;
  const signers = [
    [captain, 'Captain', -55],
    [firstOfficer, 'First officer', index % 3 === 0 ? -4 : -45],
  ] as const;
  for (const [pilot, crewRole, minutes] of signers.filter(([, , minutes]) => minutes <= minutesNow)) {
    const served = await tripDataFor(backend, pilot.id, tripDataRequestSchema.parse({ flightId }));
    const partVersions = Object.fromEntries(PART_NAMES.map((name) => [name, served[name]?.versions.items]));
    add(pilot, [
      minutes,
      {
        kind: 'signOff',
        revisionId,
        name: pilot.name,
        crewRole,
        recalcId,
        staleParts: [],
        missingParts: [],
        partVersions,
      },
    ]);
  }

  const batch = backend.db.batch();
  for (const entry of entries) batch.set(uploadsIn(backend.db).doc(entry.id), entry);
  const [close] = entriesOfKind(entries, 'close');
  if (close) batch.update(flightsIn(backend.db).doc(flightId), { receivedUtc: close.madeUtc });
  await batch.commit();
}

// Adds the busy airline's flights, crewed by one roster and flown up to the ground's present time.
export async function loadBusyDay(backend: Backend, aircraftCount: number): Promise<void> {
  const ops = opsOn(backend);
  const flights = busyFlights(aircraftCount, backend.now());
  const pilots = uniqBy(
    flights.flatMap(({ captain, firstOfficer }) => [captain, firstOfficer]),
    ({ id }) => id,
  );
  await backend.auth.importUsers(
    pilots.map(({ id, email, name, role }) => ({
      uid: id,
      email,
      displayName: name,
      customClaims: { role },
    })),
  );

  const receipts: PlanReceipt[] = [];
  for (const { spec } of flights)
    receipts.push(await ops.call('publishPlan', { xml: planXml(spec), crew: [], airfields: [], firs: [] }));
  const { failures } = await ops.call('setRoster', readRoster(rosterCsv(flights)));
  if (failures.length > 0) throw new Error(failures.join('\n'));
  await forEachAsync(
    zip(flights, receipts),
    ([flight, receipt], index) => fly(backend, flight, receipt, index),
    { concurrency: FLIGHTS_AT_ONCE },
  );
}

// A NOTAM that closes Stavanger for the next three hours
export function closureText(now: Instant): string {
  const digits = digitsAfter(now, 'yyMMddHHmm');
  return [
    `A9001/${now.slice(2, 4)} NOTAMN`,
    'Q) ENOR/QFALC/IV/NBO/A/000/999/5853N00538E005',
    `A) ENZV B) ${digits(0)} C) ${digits(3)}`,
    'E) AD CLSD DUE TO POWER FAILURE',
  ].join('\n');
}
