import { readPlan } from '@/core/readers/plan/read-plan';
import { planChanges } from '@/core/review/plan-changes';

import { planXml } from '../../../dev/demo/plan-xml';

const FIRST = readPlan(planXml());
const second = (spec, details = {}) => {
  const document = readPlan(planXml({ ofpNumber: '2', ...spec }));
  return { ...document, plan: { ...document.plan, ...details } };
};
const BRAKE = { kind: 'MEL', reference: '32-42-01', title: 'ONE BRAKE INOP', notes: [] };
const titles = (...plans) => planChanges(plans).map(({ title }) => title);

test.each([
  ['aircraft changed', 'Registration G-CHKB (was G-CHKA)', second({ registration: 'G-CHKB' })],
  ['new MEL 32-42-01', 'ONE BRAKE INOP', second({}, { defects: [BRAKE] })],
  [
    'route changed',
    'Via DCT ROWAN DCT (was DCT BIRCH DCT)',
    second({}, { route: FIRST.plan.route.replace('BIRCH', 'ROWAN') }),
  ],
  ['levels changed', 'Cruise FL370 (was FL350)', second({}, { cruiseLevels: [370] })],
  ['alternates changed', 'Destination LPPT (was LEZL)', second({ alternates: ['LPPT'] })],
  ['times changed', 'Off-block 10:40Z (was 10:00Z)', second({ offBlockUtc: '2027-01-15T10:40:00.000Z' })],
  ['fuel changed', 'Block 12,300 kg (was 12,000 kg)', second({ extraKg: 1600 })],
  ['weights changed', 'ZFW 61,000 kg (was 60,000 kg)', second({ zfwKg: 61_000 })],
])('says "%s": %s', (title, detail, plan) => {
  expect(planChanges([FIRST, plan])[0]).toMatchObject({
    title: `OFP 2: ${title}`,
    detail: expect.stringContaining(detail),
  });
});

test('the same plan under a new number changes nothing', () => {
  expect(titles(FIRST, second({}))).toEqual([]);
});

test('a defect that has gone is named', () => {
  expect(titles(second({}, { defects: [BRAKE] }), second({ ofpNumber: '3' }))).toEqual([
    'OFP 3: MEL 32-42-01 no longer listed',
  ]);
});

test('a small revision does not hide the swap before it', () => {
  const swapped = { registration: 'G-CHKB' };
  expect(titles(FIRST, second(swapped), second({ ...swapped, ofpNumber: '3', taxiKg: 250 }))).toEqual([
    'OFP 2: aircraft changed',
    'OFP 3: fuel changed',
  ]);
});
