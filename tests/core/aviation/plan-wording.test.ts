import { fuelBreakdown } from '@/core/aviation/fuel/breakdown-wording';
import { planHeadline, planName } from '@/core/aviation/plan/plan-wording';
import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../../dev/demo/plan-xml';

const planWith = (overrides = {}) => readPlan(planXml(overrides)).plan;

test('a plan is summed up by its number, air time and block fuel', () => {
  expect(planHeadline(planWith())).toBe('OFP 1 · 3 h 00 · block 12,000 kg');
});

test('a number that starts with OFP does not say it twice', () => {
  expect(planName(planWith({ ofpNumber: 'OFP3/1' }))).toBe('OFP 3/1');
});

test('the fuel that a reroute starts with is not called block fuel', () => {
  expect(planHeadline({ ...planWith(), isReroute: true })).toBe('OFP 1 · made in flight with 12,000 kg');
});

test('a block fuel that the plan lacks is not shown as 0', () => {
  expect(planHeadline({ ...planWith(), blockFuelKg: null })).toMatch('block not available');
});

test('the fuel builds up from trip to block', () => {
  expect(fuelBreakdown(planWith()).map(({ label, kg }) => [label, kg])).toEqual([
    ['Trip', 8000],
    ['Reserve', 2500],
    ['Contingency', 400],
    ['Alternate', 1100],
    ['Final reserve', 1000],
    ['Extra', 1300],
    ['Takeoff fuel', 11_800],
    ['Taxi', 200],
    ['Block fuel', 12_000],
  ]);
});

test('ETOPS fuel that is carried is a part of the reserve', () => {
  expect(fuelBreakdown(planWith({ etopsKg: 350 }))).toContainEqual({
    label: 'ETOPS',
    kg: 350,
    minutes: null,
    kind: 'part',
  });
});
