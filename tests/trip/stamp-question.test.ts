import { logPoints } from '@/core/records/trip/trip-points';
import { stampQuestion } from '@/trip/log/stamp-question';

import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { at, byFirstOfficer, ofp, recorded, time } from '../support/trip-entries';

// Off-block is planned for 10:00.
function askedAtOffBlock(pressedUtc, ...bodies) {
  const [point] = logPoints(ofp(1), recorded(...bodies));
  return stampQuestion({ point, pressedUtc, redatings: [] }, CAPTAIN.id);
}

test('asks nothing of an off-block up to 3 hours early', () => {
  expect(askedAtOffBlock(at('07:00'))).toBeNull();
});

test('asks whether it is the right flight when off-block is earlier than that', () => {
  expect(askedAtOffBlock(at('06:59')).detail).toBe('It is planned to leave in 3 h 01, at 15 Jan 10:00Z.');
});

test('names the other pilot before their time is replaced', () => {
  const theirs = byFirstOfficer(time('offBlockUtc', at('10:03')));

  expect(askedAtOffBlock(at('10:05'), theirs).detail).toBe(`${FIRST_OFFICER.name} recorded 10:03Z.`);
});
