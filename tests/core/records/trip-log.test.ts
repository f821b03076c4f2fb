import fc from 'fast-check';

import { logFigures } from '@/core/records/trip/trip-comparison';
import { tripLogOf } from '@/core/records/trip/trip-log';

import { at, byFirstOfficer, fuel, recorded, time } from '../../support/trip-entries';

function figuresOf(...bodies) {
  return logFigures(tripLogOf(recorded(...bodies)));
}

describe('the trip log', () => {
  test('shows the later of two pilots’ figures', () => {
    const entries = recorded(fuel('upliftKg', 8000), byFirstOfficer(fuel('upliftKg', 8100)));

    expect(tripLogOf(entries).upliftKg).toBe(8100);
  });

  test('shows a cleared field as blank', () => {
    const entries = recorded(time('takeoffUtc', at('10:15')), time('takeoffUtc', null));

    expect(tripLogOf(entries).takeoffUtc).toBeNull();
  });

  test('keeps an uplift of 0 kg apart from a blank one', () => {
    expect(tripLogOf(recorded(fuel('upliftKg', 0))).upliftKg).toBe(0);
  });

  test('is the same in whatever order the entries arrive', () => {
    const entries = recorded(
      time('offBlockUtc', at('10:00')),
      byFirstOfficer(time('offBlockUtc', at('10:01'))),
      fuel('upliftKg', 8000),
      fuel('upliftKg', null),
      { kind: 'arrival', value: 'LEZL' },
      { kind: 'arrival', value: 'LPPT' },
    );
    const shuffles = fc.shuffledSubarray(entries, { minLength: entries.length });

    fc.assert(
      fc.property(shuffles, (shuffled) => expect(tripLogOf(shuffled)).toEqual(tripLogOf(entries))),
      { seed: 633 },
    );
  });
});

describe('block and air time', () => {
  test('run across midnight UTC', () => {
    const figures = figuresOf(
      time('offBlockUtc', at('23:40')),
      time('takeoffUtc', at('23:55')),
      time('landingUtc', at('02:50', 16)),
      time('onBlockUtc', at('03:00', 16)),
    );

    expect(figures).toMatchObject({ blockMinutes: 200, airMinutes: 175 });
  });

  test('are never negative', () => {
    const figures = figuresOf(
      time('offBlockUtc', at('14:00')),
      byFirstOfficer(time('onBlockUtc', at('13:20'))),
    );

    expect(figures.blockMinutes).toBeNull();
  });
});

describe('fuel used', () => {
  const gauges = [fuel('fobOffBlockKg', 12000), fuel('fobOnBlockKg', 3700)];

  test('is off-block less on-block fuel', () => {
    expect(figuresOf(...gauges)).toMatchObject({ usedKg: 8300, usedDiffersFromGauges: false });
  });

  test('keeps a typed figure that differs, and flags it', () => {
    expect(figuresOf(...gauges, fuel('fuelUsedKg', 8350))).toMatchObject({
      usedKg: 8350,
      usedDiffersFromGauges: true,
    });
  });

  test('does not flag a typed figure that agrees', () => {
    expect(figuresOf(...gauges, fuel('fuelUsedKg', 8300)).usedDiffersFromGauges).toBe(false);
  });

  test('is blank until both gauge readings are in', () => {
    expect(figuresOf(fuel('fobOffBlockKg', 12000)).usedKg).toBeNull();
  });

  test('is blank when the readings say that fuel rose', () => {
    expect(figuresOf(fuel('fobOffBlockKg', 1200), fuel('fobOnBlockKg', 3700)).usedKg).toBeNull();
  });
});
