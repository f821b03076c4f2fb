import { screen } from '@testing-library/react-native';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see } from '../../support/app';
import { at, openBriefing } from '../../support/briefed-flight';
import { publishPlan, resetGround } from '../../support/ground';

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

  expect(screen.getByLabelText('Alternate · LEZL, 1,100 kg')).toBeOnTheScreen();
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
