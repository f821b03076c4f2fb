import { gapsAtClose } from '@/trip/close/log-gaps';

import { at, delay, fuel, fuelOver, ofp, recorded, time } from '../support/trip-entries';

const plan = ofp(1);

const wholeLog = [
  time('offBlockUtc', at('10:00')),
  time('takeoffUtc', at('10:15')),
  time('landingUtc', at('13:15')),
  time('onBlockUtc', at('13:20')),
  fuel('fobOffBlockKg', 12100),
  fuel('fobTakeoffKg', 11800),
  fuel('fobLandingKg', 3800),
  fuel('fobOnBlockKg', 3700),
  fuel('upliftKg', 0),
  fuelOver('ALDER', 9800),
  fuelOver('BIRCH', 7800),
  fuelOver('CEDAR', 5800),
];

function gapsAfter(...changes) {
  return gapsAtClose(plan, plan, recorded(...wholeLog, ...changes)).map(({ title, detail }) => [
    title,
    detail,
  ]);
}

test('finds nothing blank in a whole log', () => {
  expect(gapsAfter()).toEqual([]);
});

test('names what is blank at each of the four times', () => {
  expect(
    gapsAfter(time('offBlockUtc', null), fuel('fobOffBlockKg', null), fuel('fobLandingKg', null)),
  ).toEqual([
    ['Off-block', 'No time or fuel'],
    ['Landing', 'No fuel'],
  ]);
});

test('counts the waypoints with no record', () => {
  expect(gapsAfter(fuelOver('BIRCH', null))).toEqual([['NavLog', '1 waypoint not recorded']]);
});

test('counts the minutes of a late departure that no delay explains', () => {
  expect(gapsAfter(time('offBlockUtc', at('10:12')), delay('a', '93', 5))).toEqual([
    ['Delays', '7 min unexplained'],
  ]);
});

test('asks why extra fuel was taken', () => {
  expect(gapsAfter(fuel('fobOffBlockKg', 13000))).toEqual([
    ['Reason for extra fuel', 'None given for 1,000 kg over plan'],
  ]);
});

test('stops asking once a reason is given', () => {
  const reason = { kind: 'remark', field: 'extraFuelReason', value: 'Storms at Faro' };

  expect(gapsAfter(fuel('fobOffBlockKg', 13000), reason)).toEqual([]);
});
