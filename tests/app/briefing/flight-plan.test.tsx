import { screen } from '@testing-library/react-native';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see } from '../../support/app';
import { openBriefing } from '../../support/briefed-flight';
import { at } from '../../support/trip-entries';
import { publishPlan, resetGround } from '../../support/ground';

import {
  alternateRoute,
  AT_END,
  criticalPosition,
  ETOPS_FLAG,
  etopsSummary,
  planWith,
} from '../../support/plan-details';

async function openFlightWith(xml: string) {
  await resetGround(at('08:00'));
  await openBriefing(await publishPlan(xml));
}

test('the planned weights stand against their limits', async () => {
  await openFlightWith(planXml());

  await press('Flight plan');

  expect(
    screen.getByLabelText('Takeoff weight, 71,800 kg, 5,200 kg below MTOW of 77,000 kg'),
  ).toBeOnTheScreen();
});

test('the reserve names the alternate that it is fuelled for', async () => {
  await openFlightWith(planXml());

  await press('Flight plan');

  expect(screen.getByLabelText('Alternate · LEZL, 25 min, 1,100 kg')).toBeOnTheScreen();
});

test('a plan whose sums are off says so on the checklist, and names the sum on its page', async () => {
  await openFlightWith(planXml().replace('>71800<', '>71500<'));

  await press('Its own figures do not add up');

  await see(/^Takeoff weight is 71,500 kg, but .* 71,800 kg/);
});

test('a reroute’s starting time is not shown as the takeoff', async () => {
  await openFlightWith(planXml().replace('category="normal"', 'category="reroute"'));

  await press('Flight plan');

  expect(screen.getByLabelText('Takeoff, not available')).toBeOnTheScreen();
});

test('an ETOPS flight says so on the checklist', async () => {
  await openFlightWith(planWith({ [AT_END]: ETOPS_FLAG }));

  expect(screen.getByText(/^OFP 1 .* ETOPS$/)).toBeOnTheScreen();
});

test('an equal time point gives the critical fuel to each of its airfields', async () => {
  await openFlightWith(
    planWith({ [AT_END]: ETOPS_FLAG + etopsSummary(criticalPosition(7800, { EINN: 6900, LEST: 7100 })) }),
  );
  await press('Flight plan');

  expect(screen.getByLabelText('LEST, Critical kg, 7,100')).toBeOnTheScreen();
});

test('an alternate’s log opens with a tap', async () => {
  await openFlightWith(planWith({ [AT_END]: alternateRoute(2700) }));
  await press('Flight plan');
  await press('Log to LEZL');

  expect(screen.getByLabelText(/^Waypoint ROWAN, .* MSA 044/)).toBeOnTheScreen();
});
