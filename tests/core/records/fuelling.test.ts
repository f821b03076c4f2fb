import { recalcBody } from '@/core/records/flight/recalculations';
import { flightReport } from '@/core/records/report/flight-report';
import { describeFlag } from '@/core/records/report/report-wording';
import { upliftGap } from '@/core/records/trip/uplift';

import { at, flightWith, fuel, madeAt, ofp, recorded, time } from '../../support/trip-entries';

const first = { revision: ofp(1) };
const reportOn = (issues, ...bodies) =>
  flightReport({ ...flightWith(...issues), entries: recorded(...bodies) });
const reportOf = (...bodies) => reportOn([first], ...bodies);
const flagsOf = ({ flags }) => flags.map((flag) => describeFlag(flag, 'kg'));

function order(blockFuelKg, clock = '09:00', reason = null) {
  return madeAt(
    at(clock),
    recalcBody({ zfwKg: 60_000, blockFuelKg, taxiFuelKg: 200 }, first.revision, reason),
  );
}

describe('the fuel order', () => {
  const offBlock = time('offBlockUtc', at('10:00'));

  test('is the last result saved, with its extra fuel and reason', () => {
    expect(reportOf(order(12_200), order(12_600, '09:10', 'Weather')).fuelOrder).toMatchObject({
      blockFuelKg: 12_600,
      extraKg: 600,
      extraReason: 'Weather',
      orderedUtc: at('09:10'),
      isForCurrentPlan: true,
    });
  });

  test('has no reason without extra fuel', () => {
    expect(reportOf(order(12_000, '09:00', 'Weather')).fuelOrder.extraReason).toBeNull();
  });

  test('is not changed by a recalculation after off-block, even in the same minute', () => {
    expect(reportOf(order(12_600), offBlock, order(13_000, '10:00:30')).fuelOrder.blockFuelKg).toBe(12_600);
  });

  test('is not changed by one made in flight, before off-block was typed in', () => {
    expect(
      reportOf(order(12_600), order(13_000, '11:00'), madeAt(at('13:30'), offBlock)).fuelOrder.blockFuelKg,
    ).toBe(12_600);
  });

  test('needs redoing for a new plan', () => {
    const report = reportOn([first, { revision: ofp(2), issuedUtc: at('09:30') }], order(12_600));

    expect(flagsOf(report)).toEqual(['The fuel order of 12,600 kg was for another plan, and needs redoing']);
  });

  test('stands when the new plan comes in flight', () => {
    const report = reportOn([first, { revision: ofp(2), issuedUtc: at('11:00') }], order(12_600), offBlock);

    expect(report.fuelOrder.isForCurrentPlan).toBe(true);
  });

  test('is flagged when well under it is on board', () => {
    expect(flagsOf(reportOf(order(12_600), fuel('fobOffBlockKg', 12_000)))).toEqual([
      'Off-block fuel is 600 kg less than was ordered',
    ]);
  });

  test('is not made by a format-1 recalculation', () => {
    expect(reportOf({ ...order(12_600), extra: undefined }).fuelOrder).toBeNull();
  });
});

describe('uplift', () => {
  test('of 900 kg on 3,700 does not explain 7,300 at off-block', () => {
    const report = reportOf(
      fuel('fobBeforeUpliftKg', 3700),
      fuel('upliftKg', 900),
      fuel('fobOffBlockKg', 7300),
    );

    expect(flagsOf(report)).toContain('Off-block fuel is 2,700 kg more than the fuel before plus the uplift');
  });

  test.each([
    ['over 3% but only 200 kg', 3200, 3000, null],
    ['over 200 kg but only 3%', 41_200, 40_000, null],
    ['over both', 41_201, 40_000, -1201],
  ])('with a gap %s', (_case, upliftKg, fobOffBlockKg, gapKg) => {
    expect(upliftGap({ fobBeforeUpliftKg: 0, upliftKg, fobOffBlockKg })).toBe(gapKg);
  });

  test('is not checked without the fuel before', () => {
    expect(upliftGap({ fobBeforeUpliftKg: null, upliftKg: 900, fobOffBlockKg: 7300 })).toBeNull();
  });
});
