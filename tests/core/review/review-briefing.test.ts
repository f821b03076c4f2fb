import { describeCoverage } from '@/core/review/coverage';
import { plannedTimesOf, timingOf } from '@/core/review/flight-times';
import { describeWindow } from '@/core/review/review-wording';

import { at, between, notam } from '../readers/messages/messages';
import { briefingWith, NOW, reviewOf, revision } from './flight';

const inRole = (review, label) => review.airfields.find(({ roleLabel }) => roleLabel === label);
const destination = (briefing, rest) => inRole(reviewOf(briefing, rest), 'Destination');

describe('the window', () => {
  test.each([
    ['Departure', '15 09:15', '15 11:15'],
    ['Takeoff alternate', '15 09:35', '15 11:35'],
    ['En-route', '15 09:15', '15 14:15'],
    ['Destination', '15 12:15', '15 14:15'],
    ['Alternate', '15 12:40', '15 14:40'],
  ])('of %s runs from %s to %s', (label, from, to) => {
    expect(inRole(reviewOf(briefingWith()), label).window).toEqual(between(from, to));
  });

  test('allows up to an hour for a diversion that the plan does not time', () => {
    const airfields = revision.airfields.map((airfield) => ({ ...airfield, diversionMinutes: null }));
    const review = reviewOf(briefingWith(), { revision: { ...revision, airfields } });
    expect(inRole(review, 'Alternate').window).toEqual(between('15 12:15', '15 15:15'));
  });
});

describe('if we are late', () => {
  test.each([
    ['plan', '15 13:15', {}],
    ['delay', '15 15:15', { delayMinutes: 120 }],
    ['offBlock', '15 13:55', { delayMinutes: 120, offBlockUtc: at('15 10:40') }],
    ['takeoff', '15 14:20', { offBlockUtc: at('15 10:40'), takeoffUtc: at('15 11:20') }],
    ['takeoff', '15 13:05', { takeoffUtc: at('15 10:05') }],
  ])('going by the %s, we land at %s', (basis, landing, timing) => {
    expect(reviewOf(briefingWith(), { timing }).times).toMatchObject({ basis, landingUtc: at(landing) });
  });

  test('a plan made in flight is not shifted again', () => {
    const reroute = { ...revision, plan: { ...revision.plan, isReroute: true } };
    const { times } = reviewOf(briefingWith(), { revision: reroute, timing: { takeoffUtc: at('15 08:00') } });
    expect(times.landingUtc).toBe(at('15 13:15'));
  });

  test.each([
    [44, 'green'],
    [45, 'red'],
  ])('by %d minutes, fog from 15:00 makes the destination %s', (delayMinutes, colour) => {
    const briefing = briefingWith('TAF LPFR 150500Z 1506/1606 CAVOK BECMG 1515/1517 0300 FG');
    expect(destination(briefing, { timing: { delayMinutes } }).forecast.colour).toBe(colour);
  });

  test.each([
    [44, 0],
    [45, 1],
  ])('by %d minutes, a closure from 15:00 gives %d in force', (delayMinutes, count) => {
    const briefing = briefingWith(
      notam({ place: 'LPFR', times: 'B) 2701151500 C) 2701151800', text: 'AD CLSD' }),
    );
    expect(destination(briefing, { timing: { delayMinutes } }).notices.inForce).toHaveLength(count);
  });
});

test('gives an FAA notice to the airfield with that three-letter code', () => {
  const briefing = briefingWith('!FAO 01/001 FAO RWY 10/28 CLSD 2701150000-2701160000');
  expect(destination(briefing).notices.inForce).toMatchObject([{ label: 'Runway 10/28 closed' }]);
});

test('lists a FIR of the plan that the last update did not cover', () => {
  const { firs } = reviewOf(briefingWith(), { revision: { ...revision, firs: ['LECM'] } });
  expect(firs.map(({ fir }) => fir)).toEqual(['EGPX', 'LECM']);
});

describe('coverage', () => {
  const published = { place: 'LPFR', kind: 'NOTAM', publishedUtc: at('15 08:48') };

  test.each([
    ['Not received', null, [], []],
    ['Not received', 'no complete set, last message 12 min ago', [{ ...published, isComplete: false }], []],
    ['None in force', 'published 12 min ago', [{ ...published, isComplete: true }], []],
    [
      '1 NOTAM',
      'published 12 min ago',
      [{ ...published, isComplete: false }],
      [notam({ place: 'LPFR', text: 'WIP' })],
    ],
  ])('says "%s" with the age "%s"', (summary, age, coverage, messages) => {
    const existing = destination({ ...briefingWith(...messages), coverage }).coverage.NOTAM;
    expect(describeCoverage(existing, NOW)).toMatchObject({ summary, age });
  });
});

test.each([
  ['15 09:59', 0],
  ['15 10:01', 5],
  ['15 12:20', 140],
])('at %s a flight still on its stand is %d minutes overdue', (now, minutes) => {
  expect(timingOf(plannedTimesOf(revision), [], at(now)).overdueMinutes).toBe(minutes);
});

test.each([
  ['15 12:15', '15 14:15', '12:15Z to 14:15Z'],
  ['15 23:30', '16 01:30', '23:30Z to 16 Jan 01:30Z'],
  ['16 12:15', '16 14:15', '16 Jan 12:15Z to 14:15Z'],
])('on the 15th, a window from %s to %s reads "%s"', (from, to, words) => {
  expect(describeWindow(between(from, to), NOW)).toBe(words);
});
