import { tripPoints } from '@/core/records/trip/trip-points';
import { openPoint, pointChanges, pointFormSchema } from '@/trip/forms/point-entries';

import { at, fuelOver, ofp, recorded, reroute, time, timeOver } from '../support/trip-entries';

const plan = ofp(1);

function open(label, { after = [], revision = plan, now = at('08:00') } = {}) {
  const { key } = tripPoints(revision, []).find((point) => point.label === label);
  return openPoint(
    { offBlockPlan: revision, revision, revisions: [revision], entries: recorded(...after) },
    key,
    now,
  );
}

function typed(label, digits, { dayShift = 0, ...trip } = {}) {
  return pointFormSchema(open(label, trip)).parse({ time: digits, dayShift, fuel: '' }).actualUtc;
}

describe('the time field', () => {
  test('starts with the current minute for a waypoint ahead', () => {
    expect(open('ALDER', { now: at('10:58:40') }).startingUtc).toBe(at('10:58'));
  });

  test('starts blank for a waypoint that was passed earlier', () => {
    expect(open('ALDER', { after: [timeOver('BIRCH', at('11:45'))] }).startingUtc).toBeNull();
  });

  test('starts blank for off-block', () => {
    expect(open('Off-block').startingUtc).toBeNull();
  });

  test('keeps today’s date for the current time, however late the flight is', () => {
    expect(typed('ALDER', '1058', { now: at('10:58', 17) })).toBe(at('10:58', 17));
  });
});

describe('the date of a typed time', () => {
  test('is the planned day up to 3 hours early', () => {
    expect(typed('Off-block', '0700')).toBe(at('07:00'));
  });

  test('is the next day beyond that, up to 21 hours late', () => {
    expect(typed('Off-block', '0659')).toBe(at('06:59', 16));
  });

  test('is the day before for a flight that leaves early across midnight', () => {
    expect(typed('Off-block', '2358', { revision: ofp(1, { stdUtc: at('00:05') }) })).toBe(at('23:58', 14));
  });

  test('follows a flight that left more than 21 hours late', () => {
    expect(typed('Landing', '1215', { after: [time('offBlockUtc', at('09:00', 16))] })).toBe(at('12:15', 16));
  });

  test('follows a later time when that is the only one recorded', () => {
    expect(typed('Off-block', '0900', { after: [time('onBlockUtc', at('12:20', 16))] })).toBe(
      at('09:00', 16),
    );
  });

  test('follows the closest recorded time', () => {
    const after = [time('offBlockUtc', at('10:00')), time('takeoffUtc', at('02:15', 16))];

    expect(typed('ALDER', '0300', { after })).toBe(at('03:00', 16));
  });

  test('stays on the recorded day when the time is corrected', () => {
    expect(typed('Off-block', '1006', { after: [time('offBlockUtc', at('10:05', 18))] })).toBe(
      at('10:06', 18),
    );
  });

  test('does not add a late departure to a reroute, whose estimates already hold it', () => {
    const late = { after: [time('takeoffUtc', at('02:15', 16))], revision: reroute(2, at('03:45', 16)) };

    expect(typed('DELTA', '0437', late)).toBe(at('04:37', 16));
  });

  test('follows the recorded times at a waypoint that has no estimate', () => {
    const revision = {
      ...plan,
      waypoints: plan.waypoints.map((waypoint) => ({ ...waypoint, etoUtc: null })),
    };

    expect(typed('BIRCH', '1045', { revision, after: [time('takeoffUtc', at('09:15', 16))] })).toBe(
      at('10:45', 16),
    );
  });

  test('can be moved by the pilot', () => {
    expect(typed('Off-block', '1005', { dayShift: 2 })).toBe(at('10:05', 17));
  });
});

describe('saving a point', () => {
  const points = tripPoints(plan, recorded(timeOver('ALDER', at('11:00'))));
  const alder = points.find(({ label }) => label === 'ALDER');

  test('records only the field that changed', () => {
    expect(
      pointChanges(alder, { actualUtc: at('11:00'), actualKg: 9700, actualLevel: null }, 'ofp-1'),
    ).toMatchObject([fuelOver('ALDER', 9700)]);
  });

  test('records nothing for a field that was left blank', () => {
    expect(
      pointChanges(alder, { actualUtc: at('11:01'), actualKg: null, actualLevel: null }, 'ofp-1'),
    ).toMatchObject([timeOver('ALDER', at('11:01'))]);
  });

  test('clears a field that was emptied', () => {
    expect(
      pointChanges(alder, { actualUtc: null, actualKg: null, actualLevel: null }, 'ofp-1'),
    ).toMatchObject([timeOver('ALDER', null)]);
  });
});

test.each([
  ['EGPH', 'takeoffUtc'],
  ['LPFR', 'landingUtc'],
])('the NavLog’s row for %s opens the Log’s own %s', (label, id) => {
  expect(open(label).point.id).toBe(id);
});
