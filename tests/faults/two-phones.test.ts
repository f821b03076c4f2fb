import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { flightReport } from '@/core/records/report/flight-report';

import { fly } from './fly';
import { steps } from './steps';

const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 200);

function expectEachOnTheGroundOnce({ ground, saved }) {
  const withoutId = (entry) => JSON.stringify(omit(entry, ['id']));
  const copies = [...ground.uploads.values()].map(withoutId);
  for (const entry of saved) expect(ground.uploads.get(entry.id)).toEqual(entry);
  expect(new Set(copies).size).toBe(copies.length);
}

function expectToAgreeWithTheGround(app, ground) {
  const assigned = [...ground.flights.values()].filter(({ crewIds }) =>
    crewIds.includes(app.stores.pilot.id),
  );
  expect(app.jobs()).toEqual([]);
  expect(sortBy(app.stores.flights.all(), ['id'])).toEqual(sortBy(assigned, ['id']));
  for (const flight of assigned) {
    const revisions = [...ground.plans.values()].filter(({ flightId }) => flightId === flight.id);
    const reportFrom = (entries) => flightReport({ flight, revisions, entries });
    expect(reportFrom(app.entries(flight.id))).toEqual(reportFrom(ground.entriesOf(flight.id)));
  }
}

test(
  'under random faults, what a pilot saw saved reaches the ground once, and only those meant to see it',
  () =>
    fc.assert(
      fc.asyncProperty(steps, async (faults) => {
        const outcome = await fly(faults);
        expectEachOnTheGroundOnce(outcome);
        for (const app of outcome.apps) expectToAgreeWithTheGround(app, outcome.ground);
        expect(outcome.leaked).toEqual([]);
        expect(outcome.notShown).toEqual([]);
      }),
      { seed, numRuns },
    ),
  60_000 + numRuns * 500,
);
