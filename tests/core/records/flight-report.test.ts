import { flightReport } from '@/core/records/report/flight-report';

import { reportAsJson } from '../../../ops/report/json';
import { CAPTAIN, FIRST_OFFICER, OTHER_PILOT } from '../../support/people';
import {
  at,
  byFirstOfficer,
  delay,
  flightWith,
  fuel,
  fuelOver,
  madeAt,
  ofp,
  recorded,
  reroute,
  time,
} from '../../support/trip-entries';

const first = { revision: ofp(1) };
const published = flightWith(first);
const offBlock = time('offBlockUtc', at('10:20'));

function reportOf(...bodies) {
  return flightReport({ ...published, entries: recorded(...bodies) });
}

function signOff(clock, revisionId = 'ofp-1') {
  const signed = { name: CAPTAIN.name, crewRole: 'Captain', recalcId: null, itemsJson: '{}' };
  return madeAt(at(clock), { kind: 'signOff', revisionId, staleParts: [], missingParts: [], ...signed });
}

describe('the figures', () => {
  test('hold block time against the plan', () => {
    const report = reportOf(offBlock, time('onBlockUtc', at('13:35')));

    expect(report.blockMinutes).toEqual({ planned: 200, actual: 195, difference: -5 });
  });

  test('hold fuel used against planned taxi and trip fuel', () => {
    const report = reportOf(fuel('fobOffBlockKg', 12100), fuel('fobOnBlockKg', 3750));

    expect(report.fuel.usedKg).toEqual({ planned: 8200, actual: 8350, difference: 150 });
  });

  test('count lateness from the schedule, not from a delayed plan', () => {
    const delayed = flightWith({ revision: ofp(1, { offBlockUtc: at('10:20') }) });
    const report = flightReport({ ...delayed, entries: recorded(offBlock, delay('a', '93', 15)) });

    expect(report).toMatchObject({ departureLateMinutes: 20, unexplainedMinutes: 5 });
  });

  test('give a diverted flight no arrival punctuality', () => {
    const report = reportOf(time('onBlockUtc', at('13:00')), { kind: 'arrival', value: 'LEZL' });

    expect(report).toMatchObject({ journey: { isDiverted: true }, arrivalLateMinutes: null });
  });

  test('survive being sent as JSON', () => {
    const report = reportOf(offBlock, signOff('09:30'), fuelOver('BIRCH', 5000), delay('a', '93', 15), {
      kind: 'close',
    });

    expect(JSON.parse(JSON.stringify(report))).toStrictEqual(report);
  });
});

describe('a rerouted flight', () => {
  const report = flightReport({
    ...flightWith(first, { revision: reroute(2), issuedUtc: at('11:40') }),
    entries: recorded(
      offBlock,
      fuel('fobOffBlockKg', 12100),
      fuelOver('ALDER', 9700),
      fuelOver('DELTA', 5100),
    ),
  });

  test('is compared as a whole with the plan current at off-block', () => {
    expect(report).toMatchObject({
      ofpNumber: '1',
      fuel: { offBlockKg: { planned: 12000, difference: 100 } },
    });
  });

  test('has the newest plan’s navigation log, after the actuals that no longer match', () => {
    expect(report.navLog.map(({ ident, status, differenceKg }) => [ident, status, differenceKg])).toEqual([
      ['ALDER', 'unmatched', null],
      ['BIRCH', 'skipped', null],
      ['DELTA', 'recorded', -100],
      ['LPFR', 'next', null],
    ]);
  });
});

describe('the state', () => {
  test.each([
    ['assigned', []],
    ['signedOff', [signOff('09:30')]],
    ['inProgress', [offBlock]],
    ['closed', [{ kind: 'close' }]],
  ])('can be %s', (state, bodies) => {
    expect(reportOf(...bodies).state).toBe(state);
  });

  test('goes back, and the flight has not left, once off-block is cleared', () => {
    expect(reportOf(offBlock, time('offBlockUtc', null))).toMatchObject({
      state: 'assigned',
      leftUnsigned: false,
    });
  });
});

describe('sign-offs', () => {
  test('name the pilot who has not signed', () => {
    expect(reportOf(signOff('09:30')).unsignedCrewIds).toEqual([FIRST_OFFICER.id]);
  });

  test.each([
    ['nobody signed', [offBlock], true],
    ['the signature came after off-block', [offBlock, signOff('10:30')], true],
    ['the signature is for another plan', [signOff('09:30', 'ofp-0'), offBlock], true],
    ['a pilot signed in the minute of off-block', [signOff('10:20:30'), offBlock], false],
    ['it has not left', [], false],
  ])('say whether the flight left unsigned when %s', (_case, bodies, leftUnsigned) => {
    expect(reportOf(...bodies).leftUnsigned).toBe(leftUnsigned);
  });
});

describe('two pilots', () => {
  test('are listed where they disagree, the figure used first', () => {
    const report = reportOf(fuel('upliftKg', 8000), byFirstOfficer(fuel('upliftKg', 8100)));

    expect(reportAsJson(report).disagreements).toEqual([
      {
        subject: 'Uplift',
        values: [
          { pilotId: FIRST_OFFICER.id, pilotName: FIRST_OFFICER.name, text: '8,100 kg' },
          { pilotId: CAPTAIN.id, pilotName: CAPTAIN.name, text: '8,000 kg' },
        ],
      },
    ]);
  });

  test('no longer disagree once one corrects to the other’s figure', () => {
    const report = reportOf(
      fuel('upliftKg', 8000),
      byFirstOfficer(fuel('upliftKg', 8100)),
      fuel('upliftKg', 8100),
    );

    expect(report.disagreements).toEqual([]);
  });

  test('do not disagree by adding a delay each', () => {
    expect(reportOf(delay('a', '93', 15), byFirstOfficer(delay('b', '81', 5))).disagreements).toEqual([]);
  });

  test('who both close give the first close', () => {
    expect(reportOf(byFirstOfficer({ kind: 'close' }), { kind: 'close' }).closed.pilotName).toBe(
      FIRST_OFFICER.name,
    );
  });

  test('are told apart when one flies a plan of their own', () => {
    const own = { revision: ofp(2), issuedUtc: at('09:00'), onlyForId: FIRST_OFFICER.id };
    const entries = recorded(byFirstOfficer(time('offBlockUtc', at('10:00'), 'ofp-2')));

    expect(flightReport({ ...flightWith(first, own), entries })).toMatchObject({
      revisionId: 'ofp-2',
      ownRevisions: [{ ofpNumber: '2', pilotName: FIRST_OFFICER.name }],
    });
  });
});

describe('the entries that count', () => {
  test('leave out those of a pilot who was never on the crew', () => {
    expect(reportOf({ ...fuel('upliftKg', 1), ownerId: OTHER_PILOT.id }).fuel.upliftKg).toBeNull();
  });

  test('leave out those of another flight', () => {
    expect(reportOf({ ...fuel('upliftKg', 1), flightId: 'flight-2' }).fuel.upliftKg).toBeNull();
  });

  test('include those of a pilot who has since been taken off the flight', () => {
    const flight = { ...published.flight, crewIds: [FIRST_OFFICER.id] };

    expect(
      flightReport({ ...published, flight, entries: recorded(fuel('upliftKg', 8000)) }).fuel.upliftKg,
    ).toBe(8000);
  });

  test('leave out an invalid one, which is listed', () => {
    expect(reportOf(fuel('upliftKg', 8000), fuel('upliftKg', -1))).toMatchObject({
      fuel: { upliftKg: 8000 },
      skippedEntries: [{ id: 'entry-1', pilotId: CAPTAIN.id, reason: expect.stringMatching(/^value: /) }],
    });
  });

  test('leave out something that is no entry at all', () => {
    expect(flightReport({ ...published, entries: [null] }).skippedEntries).toMatchObject([{ id: null }]);
  });
});
