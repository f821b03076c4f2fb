import { screen } from '@testing-library/react-native';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see, type, updateData } from '../../support/app';
import { openBriefing, openUpdatedBriefing, publishFineDay, signOff } from '../../support/briefed-flight';
import { damageWeather, publishOpsNotice, publishPlan, storedDocuments } from '../../support/ground';
import { CAPTAIN, FIRST_OFFICER } from '../../support/people';
import { BRAKE_DEFECT, planWith } from '../../support/plan-details';
import { at } from '../../support/trip-entries';

const DE_ICING = { id: 'de-icing', title: 'De-icing', body: 'Use pad 2.' };
const SIGNED = 'Signed 08:00Z as captain';

let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay();
});

async function uploaded(app, kind: string) {
  await app.sent();
  return (await storedDocuments('uploads')).find((entry) => entry.kind === kind);
}

test('acceptance 6: sign-off is refused until the ops notice is marked read', async () => {
  await publishOpsNotice(DE_ICING);
  const app = await openUpdatedBriefing(flightId);

  await signOff();
  await see('1 ops notice is unread. Mark each one read, then sign off.');
  expect(await uploaded(app, 'signOff')).toBeUndefined();

  await press('Read 1 ops notice first');
  await press('Read: De-icing');
  await app.back();
  expect(screen.queryByText(/unread/)).toBeNull();
  await press('Sign off');
  await see(SIGNED);
});

test('signing moves the flight to signed off', async () => {
  await openUpdatedBriefing(flightId);

  await signOff();

  await see('Signed off');
});

test('an empty form names all that it needs', async () => {
  await openBriefing(flightId);
  await press('Sign off');
  await type('Name', '  ');

  await press('Sign off');

  await see('Enter your name');
  await see('Choose your role');
  await see('Tick this once you have reviewed the briefing');
});

describe('the record that reaches the ground', () => {
  test('says who signed, and when', async () => {
    const app = await openUpdatedBriefing(flightId);

    await signOff();

    const signer = { ownerId: CAPTAIN.id, name: CAPTAIN.name, crewRole: 'Captain', madeUtc: at('08:00') };
    expect(await uploaded(app, 'signOff')).toMatchObject(signer);
  });

  test('names the recalculation', async () => {
    const app = await openBriefing(flightId);
    await press('Recalculate');
    await press('Save recalculation');
    await app.back();

    await signOff();

    expect((await uploaded(app, 'signOff')).recalcId).toBe((await uploaded(app, 'recalc')).id);
  });

  test('names a part that was stale', async () => {
    const app = await openUpdatedBriefing(flightId);
    await damageWeather('LPFR');
    await updateData();

    await signOff();

    expect(await uploaded(app, 'signOff')).toMatchObject({ staleParts: ['weather'], missingParts: [] });
  });

  test('names a part that never came', async () => {
    await damageWeather('LPFR');
    const app = await openUpdatedBriefing(flightId);

    await signOff();

    expect(await uploaded(app, 'signOff')).toMatchObject({ staleParts: [], missingParts: ['weather'] });
  });
});

describe('once signed', () => {
  let app;

  beforeEach(async () => {
    app = await openUpdatedBriefing(flightId);
    await signOff();
  });

  test.each(['Sign off', 'Recalculate'])('%s is read-only', async (page) => {
    await press(page);

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(['Back']);
  });

  test('a new ops notice can be marked read, and then stays read', async () => {
    await publishOpsNotice(DE_ICING);
    await updateData();
    await press('Ops notices');

    await press('Read: De-icing');

    await see('Read');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('a new plan needs its own sign-off', async () => {
    await app.passTimeTo('08:30');
    await publishPlan(planXml({ ofpNumber: '2', computedUtc: at('08:20') }));
    await updateData();
    await see('You have not signed the new plan');

    await signOff();

    await see('Signed 08:30Z as captain');
  });

  test('the other pilot still has to sign for themselves', async () => {
    await app.sent();

    await openUpdatedBriefing(flightId, { pilot: FIRST_OFFICER });

    await see('Not signed by you · captain signed 08:00Z');
  });
});

test('the plan’s MEL items are among what is signed', async () => {
  await publishPlan(
    planWith({ '<FlightPlanHeader>': BRAKE_DEFECT }, { ofpNumber: '2', computedUtc: at('07:30') }),
  );
  await openBriefing(flightId);

  await press('Sign off');

  await see('MEL 32-42-1');
});
