import { isScheduledIn } from '@/core/aviation/notices/schedule';

import { between } from '../../readers/messages/messages';

// 11 January 2027 is a Monday.
test.each([
  ['DAILY 2200-0500', '12 23:00', '12 12:00'],
  ['DAILY 2200-0500', '12 22:00', '12 21:59'],
  ['DLY 2200-0500', '12 04:59', '12 05:00'],
  ['0800 - 1000 1400 TO 1600 DAILY', '12 15:00', '12 12:00'],
  ['MON-FRI 0800-1600', '15 09:00', '16 09:00'],
  ['FRI-MON H24', '17 09:00', '13 09:00'],
  ['MON WED 2200-0500', '12 03:00', '13 03:00'],
  ['MON 0800-1000, TUE 1400-1600', '12 15:00', '11 15:00'],
  ['11-13 15 0800-1000', '15 09:00', '14 09:00'],
  ['11-12 DAILY 0800-1000', '12 09:00', '13 09:00'],
  ['28-03 0800-1000', '02 09:00', '04 09:00'],
  ['JAN 11 AND 13 0800-1000, FEB 12 0800-1000', '13 09:00', '12 09:00'],
  ['DEC 28-JAN 12 0800-1000', '12 09:00', '13 09:00'],
  ['DEC 30 31 01 0800-1000', '01 09:00', '02 09:00'],
  ['DAILY 0800-1000 EXC SAT SUN', '15 09:00', '16 09:00'],
  ['JAN 16 0600-2359, MON-FRI 0500-1300, SAT-SUN 0500-2259 EXC JAN 16', '16 12:00', '16 05:30'],
  ['MON 0645 - FRI 1600', '13 03:00', '16 12:00'],
  ['FRI 1800 - MON 0600', '18 05:00', '18 07:00'],
  ['MON-FRI 0800-1000 EXC HOL', '15 09:00', '15 12:00'],
])('"%s" holds at %s and not at %s', (schedule, inside, outside) => {
  expect([inside, outside].map((time) => isScheduledIn(schedule, between(time)))).toEqual([true, false]);
});

test('holds when any part of the window meets it', () => {
  expect(isScheduledIn('TUE 0030-0100', between('11 23:00', '12 02:00'))).toBe(true);
});

test.each([
  'SR-SS',
  'DLY SR-0900',
  'MON',
  'BY ATC',
  '0100-0200 LMT',
  'MON 0100-FRI 0200',
  '0100-0200 MON',
  '2500-2600',
  'DAILY 0100-0200 EXC TUE 0100-2300',
  'JAN, FEB 03 0100-0200',
  'SAT 0800-1000, 1100-1300 DAILY',
  'MON 2200-2359 0000-1300',
  'DAILY 1100-1300 EXC TUE JAN 19',
  'EXC SUN',
  '',
])('counts "%s", which it cannot be sure of, as in force', (schedule) => {
  expect(isScheduledIn(schedule, between('12 12:00'))).toBe(true);
});
