import { readFeed } from '@/core/readers/messages/read-feed';
import { readPlan } from '@/core/readers/plan/read-plan';
import { reviewBriefing } from '@/core/review/review-briefing';

import { demoFlights } from '../../dev/demo/flights';
import { noticesText } from '../../dev/demo/notices';
import { planXml } from '../../dev/demo/plan-xml';
import { weatherText } from '../../dev/demo/weather';

describe.each([
  '2027-01-15T12:00:00.000Z',
  '2027-03-01T00:04:00.000Z',
  '2027-12-31T20:10:00.000Z',
  '2027-12-31T23:58:00.000Z',
])('the demo day, loaded at %s', (now) => {
  const flights = demoFlights(now);
  const feed = readFeed(`${weatherText(now, flights)}\n${noticesText(now, flights)}`, now);
  const revision = readPlan(planXml(flights.next));
  const briefing = { ...feed, airfields: revision.airfields, firs: revision.firs, charts: [], coverage: [] };
  const reviewWhenLate = (delayMinutes: number) =>
    reviewBriefing({ revision, briefing, minima: [], timing: { delayMinutes } });
  const closedWhenLate = (delayMinutes: number) =>
    reviewWhenLate(delayMinutes).airfields[1].notices.inForce.filter(
      ({ notice }) => notice.qCode === 'QMRLC',
    );

  test('has only messages that can be read', () => {
    expect(feed.problems).toEqual([]);
  });

  test('shows every weather colour on the next flight', () => {
    const colours = reviewWhenLate(0).airfields.map(({ observed }) => observed.colour);
    expect(new Set(colours)).toEqual(new Set(['green', 'amber', 'red', 'none']));
  });

  test('closes one runway at the destination, and the other too when the flight is an hour late', () => {
    expect([closedWhenLate(0).length, closedWhenLate(60).length]).toEqual([1, 2]);
  });

  test('has plans whose sums add up', () => {
    expect(Object.values(flights).flatMap((spec) => readPlan(planXml(spec)).plan.sumErrors)).toEqual([]);
  });

  test('has an ETOPS flight in pounds', () => {
    expect(readPlan(planXml(flights.longHaul)).plan).toMatchObject({ isEtops: true, massUnit: 'lb' });
  });

  test('has a long-haul flight across midnight', () => {
    const { takeoffUtc, landingUtc } = readPlan(planXml(flights.longHaul)).plan.estimated;
    expect(landingUtc.slice(0, 10)).not.toBe(takeoffUtc.slice(0, 10));
  });
});
