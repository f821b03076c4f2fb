import { loadFormSchema, plannedFigures, recalculate } from '@/core/aviation/fuel/recalculate';
import { savedRecalcs } from '@/core/records/flight/recalculations';

const LOAD = { zfwKg: 60_000, blockFuelKg: 12_000, taxiFuelKg: 200 };
const BURN = { tripFuelKg: 8000, reserveFuelKg: 2500 };

describe('a recalculation', () => {
  test('gives the takeoff weight, the landing weight and the margin', () => {
    expect(recalculate(LOAD, BURN)).toEqual({ ...LOAD, towKg: 71_800, lwKg: 63_800, marginKg: 1300 });
  });

  test('has no landing weight or margin when the plan has no trip fuel', () => {
    expect(recalculate(LOAD, { ...BURN, tripFuelKg: null })).toMatchObject({ lwKg: null, marginKg: null });
  });

  test('has no margin when the plan has no reserve', () => {
    expect(recalculate(LOAD, { ...BURN, reserveFuelKg: null })).toMatchObject({
      lwKg: 63_800,
      marginKg: null,
    });
  });

  test('takes a reserve of 0 kg as a figure', () => {
    expect(recalculate(LOAD, { ...BURN, reserveFuelKg: 0 }).marginKg).toBe(3800);
  });
});

describe('the typed load', () => {
  const typed = { zfwKg: '60 000', blockFuelKg: '12,000' };

  test('allows taxi fuel 1 kg under block fuel', () => {
    expect(loadFormSchema('kg').parse({ ...typed, taxiFuelKg: '11999' })).toEqual({
      ...LOAD,
      taxiFuelKg: 11_999,
    });
  });

  test('refuses taxi fuel equal to block fuel', () => {
    expect(loadFormSchema('kg').safeParse({ ...typed, taxiFuelKg: '12000' }).error?.issues).toMatchObject([
      { path: ['taxiFuelKg'], message: 'Taxi fuel must be less than block fuel' },
    ]);
  });

  test('does not blame taxi fuel for block fuel that cannot be read', () => {
    const { error } = loadFormSchema('kg').safeParse({ ...typed, blockFuelKg: '12.5', taxiFuelKg: '200' });
    expect(error?.issues.map(({ path }) => path)).toEqual([['blockFuelKg']]);
  });
});

describe('the planned figures', () => {
  const plan = { ...LOAD, ...BURN, towKg: 71_517, lwKg: 63_517 };

  test('keep the weights that the plan states', () => {
    expect(plannedFigures(plan)).toEqual({ ...LOAD, towKg: 71_517, lwKg: 63_517, marginKg: 1300 });
  });

  test('have no margin when the plan has no taxi fuel', () => {
    expect(plannedFigures({ ...plan, taxiFuelKg: null }).marginKg).toBeNull();
  });
});

describe('saved recalculations', () => {
  const saved = (id, sequence, revisionId) => ({ kind: 'recalc', id, sequence, revisionId });
  const idsOf = (entries) => savedRecalcs(entries, 'ofp-2').map(({ id }) => id);

  test('come newest first', () => {
    expect(idsOf([saved('later', 9, 'ofp-2'), saved('earlier', 3, 'ofp-2')])).toEqual(['later', 'earlier']);
  });

  test('leave out those of a replaced plan', () => {
    expect(idsOf([saved('old', 9, 'ofp-1'), saved('new', 3, 'ofp-2')])).toEqual(['new']);
  });
});
