import { formatMass } from '@/core/aviation/mass';
import { tripLogOf } from '@/core/records/trip/trip-log';
import { fuelTotalsAsTyped, fuelTotalsChanges, fuelTotalsFormSchema } from '@/trip/forms/fuel-totals';

const blank = tripLogOf([]);

function saved(typed, unit = 'kg', opened = blank) {
  const form = { ...fuelTotalsAsTyped(opened, unit), ...typed };
  return fuelTotalsFormSchema(opened, form.measure, unit).safeParse(form);
}

test.each(['0.803', '0,803', '.803'])('litres at a density of %s give their mass', (density) => {
  expect(saved({ measure: 'litres', uplift: '4 900', density }).data.upliftKg).toBe(3935);
});

test('US gallons give whole pounds on a flight in pounds', () => {
  const { data } = saved({ measure: 'usGallons', uplift: '9001', density: '6.7' }, 'lb');

  expect(formatMass(data.upliftKg, 'lb')).toBe('60,307 lb');
});

test.each(['', '803', '6.7', '8e-1'])('a density of %j is refused for litres', (density) => {
  expect(saved({ measure: 'litres', uplift: '4900', density }).error.issues).toMatchObject([
    { path: ['density'], message: 'Enter 0.68 to 0.86 kg/L' },
  ]);
});

test('a form saved as it opened records nothing, also in the other unit', () => {
  const opened = {
    ...blank,
    fobBeforeUpliftKg: 3700,
    upliftKg: 3935,
    upliftVolume: { amount: 4900, unit: 'litres', density: 0.803 },
  };

  expect(fuelTotalsChanges(opened, saved({}, 'lb', opened).data)).toEqual([]);
});
