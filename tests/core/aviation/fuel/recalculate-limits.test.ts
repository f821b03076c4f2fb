import { limitWarnings } from '@/core/aviation/fuel/fuel-wording';
import { checkLimits } from '@/core/aviation/fuel/limits';
import { recalculate } from '@/core/aviation/fuel/recalculate';

const LOAD = { zfwKg: 60_000, blockFuelKg: 12_000, taxiFuelKg: 200 };

// LOAD sits exactly on every one of these.
const PLAN = {
  massUnit: 'kg',
  tripFuelKg: 8000,
  reserveFuelKg: 3800,
  mzfwKg: 60_000,
  mtowKg: 71_800,
  mlwKg: 63_800,
  tankCapacityKg: 12_000,
};

function warningsWith(change) {
  const plan = { ...PLAN, ...change };
  return limitWarnings(recalculate(LOAD, plan), plan);
}

test('a load exactly on every limit has no warning', () => {
  expect(warningsWith({})).toEqual([]);
});

test.each([
  [{ mzfwKg: 59_999 }, 'Zero fuel weight is 1 kg above MZFW'],
  [{ mtowKg: 71_799 }, 'Takeoff weight is 1 kg above MTOW'],
  [{ mlwKg: 63_799 }, 'Landing weight is 1 kg above MLW'],
  [{ tankCapacityKg: 11_999 }, 'Block fuel is 1 kg above tank capacity'],
  [{ reserveFuelKg: 3801 }, 'Fuel is 1 kg short of trip and reserve'],
])('one kg past %j warns', (change, warning) => {
  expect(warningsWith(change)).toEqual([warning]);
});

test.each([
  [{ mzfwKg: null }, ['zfw']],
  [{ mtowKg: null }, ['tow']],
  [{ mlwKg: null }, ['lw']],
  [{ tankCapacityKg: null }, ['tanks']],
  [{ reserveFuelKg: null }, ['margin']],
  [{ tripFuelKg: null }, ['lw', 'margin']],
])('a plan with %j leaves %j not checked', (change, names) => {
  const plan = { ...PLAN, ...change };
  const unchecked = checkLimits(recalculate(LOAD, plan), plan).filter(({ spareKg }) => spareKg === null);
  expect(unchecked.map(({ name }) => name)).toEqual(names);
});

test('takeoff fuel is held against trip plus reserve', () => {
  const plan = { ...PLAN, reserveFuelKg: 2500 };
  expect(checkLimits(recalculate(LOAD, plan), plan).at(-1)).toMatchObject({
    valueKg: 11_800,
    limitKg: 10_500,
    spareKg: 1300,
  });
});
