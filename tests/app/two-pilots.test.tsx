import { delay as pause } from 'es-toolkit';

import { recalcBody } from '@/core/records/flight/recalculations';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see } from '../support/app';
import { openUpdatedBriefing, publishFineDay, signOff } from '../support/briefed-flight';
import { asOps, publishOpsNotice, publishPlan } from '../support/ground';
import { storedDocuments, storeDocument } from '../support/ground-direct';
import { entryBy, storedFlight } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { enter, openTrip } from '../support/trip-app';
import { at, fuel, ofp, time } from '../support/trip-entries';

describe('Close flight', () => {
  test('has what the other pilot has just sent', async () => {
    const trip = await openTrip('log');
    await trip.firstOfficerSends(time('landingUtc', at('13:15')));
    await press('Close flight');
    await see('No fuel');
  });

  test('offers a choice where the pilots differ', async () => {
    const trip = await openTrip('log');
    await trip.app.setOnline(false);
    await enter(/^Off-block fuel/, { fuel: '12000' });
    await trip.firstOfficerSends(fuel('fobOffBlockKg', 12050));
    await trip.app.setOnline(true);
    await press('Close flight');
    await press('Use 12,050 kg');
    expect(await trip.report()).toMatchObject({ fuel: { offBlockKg: { actual: 12050 } }, disagreements: [] });
  });
});

test('a time hours ahead of the clock is questioned', async () => {
  await openTrip('log');
  await enter(/^Off-block time/, { time: '1700' });
  await see('Off-block is entered 9 h 00 ahead of the clock.');
});

describe('signing while online', () => {
  test('asks for a notice that ops have just published to be read', async () => {
    await openUpdatedBriefing(await publishFineDay());
    await press('Sign off');
    await press('Captain');
    await press('Briefing reviewed');
    await publishOpsNotice({ title: 'De-icing', body: 'Use pad 2' });
    await press('Sign off');
    await see('Read 1 ops notice first');
  });

  test('tells of a cancellation that has just been made', async () => {
    const flightId = await publishFineDay();
    const app = await openUpdatedBriefing(flightId);
    await press('Sign off');
    await press('Captain');
    await press('Briefing reviewed');
    await asOps('setCancelled', { flightId, isCancelled: true });
    await press('Sign off');
    await see('Operations have cancelled this flight.');
    expect(app.session.stores.entries.of(flightId)).toEqual([]);
  });
});

describe('a recalculation by the other pilot after sign-off', () => {
  async function recalculatedAfterSigning() {
    const flightId = await publishFineDay();
    const app = await openUpdatedBriefing(flightId);
    await signOff();
    await see('Signed off');
    const [{ revisionId }] = (await storedFlight(flightId)).revisions;
    const load = { zfwKg: 60_000, blockFuelKg: 11_200, taxiFuelKg: 200 };
    const entry = entryBy(FIRST_OFFICER, flightId, recalcBody(load, { ...ofp(1), revisionId }));
    await storeDocument(`uploads/${entry.id}`, entry);
    await app.returnToApp();
    return app;
  }

  test('says who changed what', async () => {
    await recalculatedAfterSigning();
    await press('Data changed since sign-off');
    await see(new RegExp(FIRST_OFFICER.name));
    await see(/11,200/);
  });

  test('marks the flight in the list', async () => {
    const app = await recalculatedAfterSigning();
    await app.back();
    await see('Data changed since sign-off');
    expect(app.pathname()).toBe('/');
  });
});

test('a new plan is marked in the list', async () => {
  await publishFineDay();
  const app = await launchApp();
  await publishPlan(planXml({ ofpNumber: '2', computedUtc: at('07:30') }));
  await app.returnToApp();
  await see('New flight plan');
});

test('after a new password, the old phone keeps its entry and asks for sign-in', async () => {
  const trip = await openTrip('log');
  // Auth tells sessions apart by the second.
  await pause(1100);
  await asOps('changeUser', { email: CAPTAIN.email, password: 'another-password' });
  await trip.stamp('off-block', at('10:00'));
  await trip.app.back();
  await see(/sign in/i);
  expect([await storedDocuments('uploads'), trip.app.session.stores.outbox.jobs()]).toMatchObject([
    [],
    [{ status: 'pending' }],
  ]);
});
