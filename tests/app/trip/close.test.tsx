import { act, screen } from '@testing-library/react-native';

import { press, see, type } from '../../support/app';
import { asOps, setGroundTime } from '../../support/ground';
import { CAPTAIN } from '../../support/people';
import { closeFlight, enter, openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

async function onBlocks() {
  const trip = await openTrip('log');
  await trip.stamp('on-block', at('13:20'));
  await trip.app.sent();
  return trip;
}

test('acceptance 10: a flight closed offline is closed, grey and pending, and is sent on reconnect', async () => {
  const { app, report } = await onBlocks();
  await app.setOnline(false);

  await closeFlight();
  expect(screen.getByText('Upload pending')).toBeOnTheScreen();

  await app.back();
  const row = screen.getByRole('button', { name: /CK101/ });
  expect(row).toHaveTextContent(/Closed.*Not sent yet/);
  expect(row.props.className).toContain('bg-well');

  setGroundTime(at('13:45'));
  await app.setOnline(true);
  expect(await report()).toMatchObject({ state: 'closed', receivedUtc: at('13:45') });
  expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
});

test('refuses to close without the on-block time', async () => {
  const { report } = await openTrip('close');

  await press('Close flight');

  await see('Record the on-block time before you close the flight.');
  expect((await report()).state).toBe('assigned');
});

test('lets a blank be filled in from the review', async () => {
  await openTrip('close');

  await press(/^Uplift/);
  await type('Uplift', '8000');
  await press('Save');

  expect(screen.queryByText('Uplift')).not.toBeOnTheScreen();
});

test('says when the ground received the flight', async () => {
  await onBlocks();
  setGroundTime(at('13:31'));

  await closeFlight();

  await see('Received by the ground');
  expect(screen.getByText('It arrived on 15 Jan 13:31Z.')).toBeOnTheScreen();
});

test('does not say that the log is being sent once the account is disabled', async () => {
  await onBlocks();
  await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });

  await closeFlight();

  await see('Saved on this phone. It goes when you sign in again.');
});

test('sends a failed upload again on Retry', async () => {
  const { app, report } = await onBlocks();
  await app.setOnline(false);
  await closeFlight();
  const { outbox } = app.runtime.state.getState().session.stores;
  const givenUp = { status: 'failed', attempts: 10, lastAttemptUtc: at('13:20'), failure: 'No answer' };
  await act(async () => outbox.change(outbox.jobs()[0].id, givenUp));
  await app.setOnline(true);
  await see('Upload failed');

  await press('Retry');

  expect((await report()).state).toBe('closed');
});

test('leaves nothing to press that would change a closed flight', async () => {
  await onBlocks();
  await closeFlight();

  for (const choice of ['Summary', 'Log', 'NavLog', 'Delays', 'Close flight']) {
    await press(choice);
    const changers = /Recalculate|Set current time|Takeoff|Uplift|Remarks|ALDER|Add delay|Close flight/;
    expect(screen.queryAllByRole('button', { name: changers })).toHaveLength(0);
  }
});

test('brings all of the log to the ground’s report, after a flight offline and a restart', async () => {
  const { app, report } = await openTrip('log', { now: at('14:10') });
  await app.setOnline(false);
  await enter(/^Off-block time/, { time: '1020', fuel: '12600' });
  await enter(/^Takeoff time/, { time: '1033', fuel: '12400' });
  await enter(/^Landing time/, { time: '1358', fuel: '3400' });
  await enter(/^On-block time/, { time: '1404', fuel: '3300' });
  await press(/^Uplift/);
  await type('Uplift', '9 100');
  await press('Save');
  await press(/^Arrival airport/);
  await type('Arrival airport', 'lezl');
  await type('Reason for extra fuel', 'Fog forecast');
  await type('Remarks', 'Faro closed on arrival');
  await press('Save');
  await press('Delays');
  await press('Add delay');
  await type('Code', '36');
  await type('Minutes', '20');
  await type('Remark', 'Second bowser');
  await press('Save delay');
  await closeFlight();

  await app.restart();
  await app.setOnline(true);

  expect(await report()).toMatchObject({
    state: 'closed',
    blockMinutes: { actual: 224 },
    airMinutes: { actual: 205 },
    fuel: { upliftKg: 9100, tripKg: { actual: 9000 }, usedKg: { actual: 9300 } },
    delays: [{ code: '36', minutes: 20, remark: 'Second bowser' }],
    journey: { arrivalIcao: 'LEZL', extraFuelReason: 'Fog forecast', remarks: 'Faro closed on arrival' },
  });
});
