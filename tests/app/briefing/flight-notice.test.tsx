import { planXml } from '../../../dev/demo/plan-xml';
import { press, see } from '../../support/app';
import { openUpdatedBriefing, publishFineDay, signOff } from '../../support/briefed-flight';
import { publishOpsNotice, publishPlan } from '../../support/ground';

const STAND = { title: 'Stand', body: 'Stand 14, steps only.' };
const SIGNED = 'Signed 08:00Z as captain';

test('a notice for this flight holds up its sign-off until it is read, with no Update data', async () => {
  const flightId = await publishFineDay();
  const app = await openUpdatedBriefing(flightId);
  await publishOpsNotice({ ...STAND, flightId });

  await signOff();
  await press('Read 1 ops notice first');
  await see(/^For CK101 only/);
  await press('Read: Stand');
  await app.back();
  await press('Sign off');

  await see(SIGNED);
});

test("a notice for the pilot's other flight does not", async () => {
  const flightId = await publishFineDay();
  await publishOpsNotice({ ...STAND, flightId: await publishPlan(planXml({ flightNumber: 'CK102' })) });
  await openUpdatedBriefing(flightId);

  await signOff();

  await see(SIGNED);
});
