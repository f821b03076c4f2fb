import { tripPoints } from '@/core/records/trip/trip-points';
import { fuelOnBoardWarning, upliftWarning } from '@/trip/forms/fuel-warnings';

import { fuel, fuelOver, ofp, recorded } from '../support/trip-entries';

const plan = ofp(1);

function warningAt(label, kg, ...earlier) {
  const points = tripPoints(plan, recorded(...earlier));
  const { key } = points.find((point) => point.label === label);
  return fuelOnBoardWarning(points, key, kg, plan.plan);
}

test('lets a figure near the plan pass', () => {
  expect(warningAt('BIRCH', 7400, fuelOver('ALDER', 9600))).toBeNull();
});

test.each([
  [780, '780 kg is far from the planned 7,800 kg. Is a digit missing?'],
  [17100, '17,100 kg is far from the planned 7,800 kg. Is it in pounds?'],
  [4800, '4,800 kg is far from the planned 7,800 kg.'],
  [0, '0 kg is far from the planned 7,800 kg.'],
  [78000, '78,000 kg is more than the tanks hold (19,000 kg).'],
])('asks about %i kg', (kg, question) => {
  expect(warningAt('BIRCH', kg)).toBe(question);
});

test('asks about fuel that has risen since the last reading', () => {
  expect(warningAt('ALDER', 11900, fuel('fobTakeoffKg', 11800))).toBe(
    '11,900 kg is more than the 11,800 kg at takeoff, so fuel would have risen.',
  );
});

test('asks about a correction that falls below a later reading', () => {
  expect(warningAt('ALDER', 7700, fuelOver('BIRCH', 7800))).toMatch(
    /^7,700 kg is less than the 7,800 kg at BIRCH/,
  );
});

test('allows for extra fuel that the last reading showed', () => {
  expect(warningAt('Landing', 6700, fuelOver('CEDAR', 8750))).toBeNull();
});

test('asks about a dropped digit at on-block, for which the plan has no figure', () => {
  expect(warningAt('On-block', 370, fuel('fobLandingKg', 3800))).toMatch(/Is a digit missing\?$/);
});

test('asks about an uplift that is more than the fuel on board', () => {
  expect(upliftWarning(12500, 12000, 'kg')).toBe(
    '12,500 kg is more than the 12,000 kg at off-block. Is it in litres?',
  );
});
