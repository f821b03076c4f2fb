import { compact, isEqual, isNotNil, memoize, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { minimaInUse } from '@/core/records/entries/personal';
import { flightSeenBy } from '@/core/records/flight/flight-changes';
import { flightIdsOf } from '@/core/records/flight/flight-record';
import { flightReport } from '@/core/records/report/flight-report';
import { notesOf } from '@/scratch-pad/notes';

import { fly } from './fly';
import { steps } from './steps';

const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 3000);

function expectEachOnTheGroundOnce({ ground, saved }) {
  const withoutId = (entry) => JSON.stringify(omit(entry, ['id']));
  const copies = [...ground.uploads.values()].map(withoutId);
  expect(saved.map(({ id }) => ground.uploads.get(id))).toEqual(saved);
  expect(new Set(copies).size).toBe(copies.length);
}

function expectToAgreeWithTheGround(app, ground) {
  const pilotId = app.stores.pilot.id;
  const flights = [...ground.flights.values()].flatMap(
    (flight) => (!flight.joinedToId && flightSeenBy(flight, pilotId)) || [],
  );
  const ownFor = (flightIds) =>
    [...ground.uploads.values()].filter(
      ({ ownerId, flightId }) => ownerId === pilotId && flightIds.includes(flightId),
    );
  expect(app.jobs()).toEqual([]);
  expect(sortBy(app.stores.flights.all(), ['id'])).toEqual(sortBy(flights, ['id']));
  expect(minimaInUse([], app.entries(pilotId))).toEqual(minimaInUse([], ownFor([null])));

  for (const flight of flights) {
    const entries = app.stores.entries.of(...flightIdsOf(flight));
    const revisions = compact(
      flight.revisions.map(({ revisionId }) => app.stores.plans.get(flight.id, revisionId)),
    );
    expect(notesOf(entries)).toEqual(notesOf(ownFor(flightIdsOf(flight))));
    if (flight.crewIds.includes(pilotId))
      expect(recordIn(flightReport({ flight, revisions, entries, pilotId }))).toEqual(
        recordIn(ground.report(flight.id, pilotId)),
      );
  }
}

// A phone fetches no plan that only the other pilot imported, so it may not know that plan's number.
function recordIn(report) {
  return omit(report, ['ownRevisions', 'flags']);
}

// Written apart from the app's own merging, which it is here to judge
const subjectOf = ({ kind, field, ident, delayId, eventId, noteId, icao }) =>
  [kind, field ?? ident ?? delayId ?? eventId ?? noteId ?? icao].join();

function fuelIn({ fuel, refuelling }) {
  return {
    fobOffBlockKg: fuel.offBlockKg.actual,
    fobTakeoffKg: fuel.takeoffKg.actual,
    fobBeforeUpliftKg: refuelling.beforeKg,
  };
}

// A part that the pilot left as they found it may have been edited by the other.
function keepsParts(entry, shown, seen) {
  const found = seen.get(entry.id).filter((other) => subjectOf(other) === subjectOf(entry));
  const versions = [shown, ...found.map(({ value }) => value)];
  return (
    shown &&
    Object.entries(entry.value).every(([part, value]) =>
      versions.some((version) => version?.[part] === value),
    )
  );
}

// Off-block ends ordering, and an order on another plan can take its place.
function isOrderOrOvertaken(recalc, { fuelOrder, times }, ground) {
  if (times.offBlockUtc.actual) return true;
  const ordered = ground.uploads.get(fuelOrder?.recalcId);
  return ordered && (ordered.blockFuelKg === recalc.blockFuelKg || ordered.revisionId !== recalc.revisionId);
}

function stands(entry, report, { ground, seen }) {
  const waypoint = report.navLog.find(({ ident }) => ident === entry.ident);
  switch (entry.kind) {
    case 'time':
      return report.times[entry.field].actual === entry.value;
    case 'fuel':
      return fuelIn(report)[entry.field] === entry.value;
    case 'waypointTime':
      return waypoint.ataUtc === entry.value;
    case 'waypointFuel':
      return waypoint.fobKg === entry.value;
    case 'waypointLevel':
      return waypoint.flightLevel === entry.value;
    case 'directTo':
      return waypoint.isDirectTo;
    case 'persons':
      return report.journey.personsOnBoard === entry.value;
    case 'remark':
      return report.journey[entry.field] === entry.value;
    case 'logSignature':
      return report.logSignature !== null;
    case 'recalc':
      return isOrderOrOvertaken(entry, report, ground);
    case 'event':
      return keepsParts(
        entry,
        report.events.find(({ id }) => id === entry.eventId),
        seen,
      );
    case 'signOff':
      return report.signOffs.some(
        ({ pilotId, signedUtc }) => pilotId === entry.ownerId && signedUtc === entry.madeUtc,
      );
    case 'note': {
      const own = [...ground.uploads.values()].filter(
        (other) => other.ownerId === entry.ownerId && isSameFlight(ground, entry, other),
      );
      return notesOf(own).some(({ text }) => text === entry.value.text);
    }
    case 'delay':
      return keepsParts(
        entry,
        report.delays.find(({ id }) => id === entry.delayId),
        seen,
      );
  }
}

function isSameFlight({ flights }, first, second) {
  const idOf = ({ flightId }) => flights.get(flightId)?.joinedToId ?? flightId;
  return idOf(first) === idOf(second);
}

function wasKnowinglyReplaced(entry, { ground, seen }) {
  return [...ground.uploads.values()].some(
    (other) => subjectOf(other) === subjectOf(entry) && seen.get(other.id).some(({ id }) => id === entry.id),
  );
}

function isListed({ id, ...entry }, report) {
  const listed = [...report.disagreements.flat(), ...report.listedEntries.map((one) => one.entry)];
  return listed.some(
    (other) =>
      other.id === id ||
      (subjectOf(other) === subjectOf(entry) &&
        isEqual(other.value, entry.value) &&
        other.blockFuelKg === entry.blockFuelKg),
  );
}

function lostEntries(outcome) {
  const reportOf = memoize((flightId) => outcome.ground.report(flightId));
  return outcome.saved
    .filter(
      ({ flightId, kind, value }) =>
        flightId && (['signOff', 'logSignature', 'recalc'].includes(kind) || isNotNil(value)),
    )
    .filter((entry) => {
      const report = reportOf(entry.flightId);
      return (
        !stands(entry, report, outcome) && !wasKnowinglyReplaced(entry, outcome) && !isListed(entry, report)
      );
    });
}

test(
  'under random faults, every saved value stands, was replaced by someone who saw it, or is listed in the report',
  () =>
    fc.assert(
      fc.asyncProperty(steps, async (faults) => {
        const outcome = await fly(faults);
        expectEachOnTheGroundOnce(outcome);
        for (const app of outcome.apps) expectToAgreeWithTheGround(app, outcome.ground);
        expect(lostEntries(outcome)).toEqual([]);
        expect(outcome.leaked).toEqual([]);
        expect(outcome.notShown).toEqual([]);
      }),
      { seed, numRuns, includeErrorInReport: true },
    ),
  60_000 + numRuns * 500,
);
