import { draftPrefix } from '@/scratch-pad/notes';

import { FIRST_OFFICER } from '../support/people';
import { FLIGHT_ID, signedInApp } from '../support/test-app';

const TWO_DAYS = 2 * 24 * 60;

async function isListedTwoDaysAfterReassignment(app) {
  app.ground.change(FLIGHT_ID, { crewIds: [FIRST_OFFICER.id] });
  app.device.passMinutes(TWO_DAYS);
  await app.sync.refreshFlights();
  return app.stores.flights.get(FLIGHT_ID) !== null;
}

test('a flight that went to someone else leaves the list', async () => {
  const app = await signedInApp();
  expect(await isListedTwoDaysAfterReassignment(app)).toBe(false);
});

test('it stays when the pilot recorded on it', async () => {
  const app = await signedInApp();
  app.recordUplift();
  expect(await isListedTwoDaysAfterReassignment(app)).toBe(true);
});

test('it stays while it has an unsaved note', async () => {
  const app = await signedInApp();
  app.stores.drafts.save(`${draftPrefix(FLIGHT_ID, 'text')}note-1`, 'Half a thought');
  expect(await isListedTwoDaysAfterReassignment(app)).toBe(true);
});
