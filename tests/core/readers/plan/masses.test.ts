import fc from 'fast-check';

import { formatMass } from '@/core/aviation/mass';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';
import { planInUnit } from '@/core/aviation/plan/rounding';
import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../../../dev/demo/plan-xml';
import { airport, edited, massLine, wholeElement } from '../../../support/arinc-documents';

const planOf = (...edits: [string | RegExp, string][]) => readPlan(edited(planXml(), ...edits)).plan;

const alternate = (icao: string, kind: string, kg: number) =>
  massLine('AlternateFuel', kg, airport(icao, `${kind}AlternateAirport`) + massLine('FinalReserve', 1000));

const partsWith = (...lines: string[]) =>
  planOf([wholeElement('AlternateFuel'), lines.join('')]).reserveParts;

describe('weights and fuel', () => {
  test.each(['kg', 'lb'] as const)('a plan in %s gives kilograms', (unit) => {
    expect(planInUnit(readPlan(planXml({ unit })), 'kg').plan).toMatchObject({
      zfwKg: 60_000,
      towKg: 71_800,
      lwKg: 63_800,
      mzfwKg: 62_500,
      mtowKg: 77_000,
      mlwKg: 66_000,
      blockFuelKg: 12_000,
      taxiFuelKg: 200,
      tripFuelKg: 8000,
      reserveFuelKg: 2500,
      extraFuelKg: 1300,
      tankCapacityKg: 19_000,
      sumErrors: [],
    });
  });

  test.each([
    ['<Value unit="t">60.5', 60_500],
    ['<Value unit="hlb">1000', 45_359],
    ['<Value unit="LB">+0100000.0', 45_359],
    ['<Value>59000', 59_000],
  ])('%s is %d kg', (value, kg) => {
    expect(planOf(['<Value unit="kg">60000', value]).zfwKg).toBe(kg);
  });

  test.each([
    [73_000, 73_000],
    [84_000, 77_000],
    [0, 77_000],
  ])('an operational limit of %d beside a structural 77,000 gives %d', (operationalKg, mtowKg) => {
    const limit = `<OperationalLimit><Value unit="kg">${operationalKg}</Value></OperationalLimit>`;
    expect(planOf(['</TakeoffWeight>', `${limit}$&`]).mtowKg).toBe(mtowKg);
  });

  test("a producer's own element with a standard name is passed over", () => {
    const own = '<x:StructuralLimit xmlns:x="urn:own"><x:Value unit="kg">77400</x:Value></x:StructuralLimit>';
    expect(planOf(['<TakeoffWeight>', `$&${own}`]).mtowKg).toBe(77_000);
  });

  test('the trip fuel of a diversion scenario is not the trip fuel', () => {
    const scenario = `<ETOPSSummary>${massLine('TripFuel', 3100)}</ETOPSSummary>`;
    expect(planOf(['<FuelHeader>', `${scenario}$&`]).tripFuelKg).toBe(8000);
  });

  test('figures that the plan lacks are null and not zero', () => {
    expect(planOf([wholeElement('FuelHeader'), ''], [wholeElement('WeightHeader'), ''])).toMatchObject({
      zfwKg: null,
      mtowKg: null,
      blockFuelKg: null,
      reserveFuelKg: null,
      tankCapacityKg: null,
      sumErrors: [],
    });
  });
});

describe('the reserve', () => {
  test('includes ETOPS and additional fuel', () => {
    expect(readPlan(planXml({ etopsKg: 700, additionalKg: 50 })).plan.reserveFuelKg).toBe(3250);
  });

  test('counts a holding reserve that is written as contingency', () => {
    expect(readPlan(planXml({ finalReserveKg: 0, contingencyKg: 1700 })).plan.reserveFuelKg).toBe(2800);
  });

  test('counts one final reserve however many alternates repeat it', () => {
    expect(readPlan(planXml({ alternates: ['LEZL', 'LPPT', 'LEMG'] })).plan.reserveFuelKg).toBe(2500);
  });

  test('has a final reserve when there is no alternate', () => {
    expect(readPlan(planXml({ alternates: [] })).plan.reserveFuelKg).toBe(1400);
  });

  test('finds a final reserve that stands directly in the fuel header', () => {
    const plan = planOf(
      [wholeElement('FinalReserve'), ''],
      ['<FuelHeader>', `$&${massLine('FinalReserve', 1000)}`],
    );
    expect(plan.reserveFuelKg).toBe(2500);
  });

  test('takes the primary alternate, though it is neither the first nor the largest', () => {
    const parts = partsWith(alternate('LPPT', 'Arrival', 2600), alternate('LEZL', 'PrimaryArrival', 1100));
    expect(parts).toMatchObject({ alternateIcao: 'LEZL', alternateKg: 1100 });
  });

  test('takes the larger of two primary alternates', () => {
    const parts = partsWith(
      alternate('LPPT', 'PrimaryArrival', 900),
      alternate('LEZL', 'PrimaryArrival', 1100),
    );
    expect(parts.alternateIcao).toBe('LEZL');
  });

  test('never takes the takeoff alternate', () => {
    const parts = partsWith(alternate('EGPF', 'Departure', 3000), alternate('LEZL', 'Arrival', 1100));
    expect(parts.alternateIcao).toBe('LEZL');
  });

  test('leaves out extra fuel, under any of its names', () => {
    expect(planOf([/ExtraFuels/g, 'ProtectedExtraFuels'])).toMatchObject({
      reserveFuelKg: 2500,
      extraFuelKg: 1300,
    });
  });

  test('is not available when its final reserve is missing and fuel is left unexplained', () => {
    expect(planOf([wholeElement('FinalReserve'), '']).reserveFuelKg).toBeNull();
  });
});

describe("the plan's own sums", () => {
  test.each([
    ['>12000<', '>12500<', 'Block fuel is 12,500 kg, but takeoff fuel plus taxi fuel is 12,000 kg.'],
    [
      '>1300<',
      '>900<',
      'Takeoff fuel is 11,800 kg, but the sum of trip, reserve and extra fuel is 11,400 kg.',
    ],
    [
      '>60000<',
      '>60300<',
      'Takeoff weight is 71,800 kg, but zero fuel weight plus takeoff fuel is 72,100 kg.',
    ],
    ['>63800<', '>63000<', 'Landing weight is 63,000 kg, but takeoff weight less trip fuel is 63,800 kg.'],
  ])('changing %s to %s is reported', (stated, changed, error) => {
    expect(describeSumErrors(planOf([stated, changed]))).toEqual([error]);
  });

  test("a planner's own rounding is not reported", () => {
    expect(planOf(['>60000<', '>60002<']).sumErrors).toEqual([]);
  });

  test.each([60_001, 60_300])(
    'a zero fuel weight of %d that breaks a sum changes no other figure',
    (zfwKg) => {
      expect(planOf(['>60000<', `>${zfwKg}<`])).toMatchObject({
        zfwKg,
        blockFuelKg: 12_000,
        reserveFuelKg: 2500,
      });
    },
  );
});

describe.each(['lb', 'kg'])(
  'a plan in whole pounds, exactly at its limits with no extra fuel, shown in %s',
  (unit) => {
    const pounds = (min: number, max: number) => fc.integer({ min, max });
    const plans = fc
      .record({
        zfwKg: pounds(90_000, 380_000),
        taxiKg: pounds(200, 1500),
        tripKg: pounds(2000, 140_000),
        contingencyKg: pounds(200, 9000),
        alternateKg: pounds(1000, 14_000),
        finalReserveKg: pounds(0, 6000),
      })
      .map((figures) => {
        const mlwKg = figures.zfwKg + figures.contingencyKg + figures.alternateKg + figures.finalReserveKg;
        const xml = planXml({ ...figures, extraKg: 0, mlwKg, mtowKg: mlwKg + figures.tripKg });
        return planInUnit(readPlan(edited(xml, [/unit="kg"/g, 'unit="lb"'])), unit).plan;
      });
    const always = (check) => fc.assert(fc.property(plans, check), { seed: 633, numRuns: 100 });

    test('recalculates to exactly its takeoff limit', () => {
      always((plan) => expect(plan.zfwKg + plan.blockFuelKg - plan.taxiFuelKg).toBe(plan.mtowKg));
    });

    test('recalculates to exactly its landing limit', () => {
      always((plan) =>
        expect(plan.zfwKg + plan.blockFuelKg - plan.taxiFuelKg - plan.tripFuelKg).toBe(plan.mlwKg),
      );
    });

    test('has a margin of exactly zero', () => {
      always((plan) =>
        expect(plan.blockFuelKg - plan.taxiFuelKg - plan.tripFuelKg - plan.reserveFuelKg).toBe(0),
      );
    });

    test('has reserve parts that add up to the reserve', () => {
      always(({ reserveParts: parts, reserveFuelKg }) =>
        expect(parts.contingencyKg + parts.alternateKg + parts.finalReserveKg).toBe(reserveFuelKg),
      );
    });
  },
);

test('an alternate with a function that we do not know still counts in the reserve', () => {
  expect(partsWith(alternate('LEZL', 'Destination', 1400))).toMatchObject({
    alternateIcao: 'LEZL',
    alternateKg: 1400,
  });
});

test('pounds may be written LBS', () => {
  const xml = planXml({ unit: 'lb' });
  expect(readPlan(edited(xml, [/unit="lb"/g, 'unit="LBS"']))).toEqual(readPlan(xml));
});

test('a sum that fails in pounds is worded from the pounds that the crew see', () => {
  const plan = planOf([/unit="kg"/g, 'unit="lb"'], ['>60000<', '>60601<']);
  const workedKg = plan.zfwKg + plan.blockFuelKg - plan.taxiFuelKg;
  expect(describeSumErrors(plan)).toEqual([
    expect.stringContaining(`takeoff fuel is ${formatMass(workedKg, 'lb')}`),
  ]);
});

test('a plan in pounds keeps each figure as stated, even where its own sums are a pound out', () => {
  const plan = planOf([/unit="kg"/g, 'unit="lb"'], ['>12000<', '>12001<']);

  expect([plan.blockFuelKg, plan.towKg, plan.reserveFuelKg].map((kg) => formatMass(kg, 'lb'))).toEqual([
    '12,001 lb',
    '71,800 lb',
    '2,500 lb',
  ]);
});
