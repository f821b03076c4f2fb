import { screen, waitFor } from '@testing-library/react-native';

import { press, see, type, updateData } from '../../support/app';
import {
  metar,
  openBriefing,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
  signOff,
} from '../../support/briefed-flight';
import { at } from '../../support/trip-entries';
import { addChart, damageWeather, publishOpsNotice } from '../../support/ground';
import { printedSections } from '../../support/pdfs';
import { givePicturesSize } from '../../support/pictures';

let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay();
  await publish(metar('LPFR', '1200 BR BKN020'));
});

test('the first successful update moves the flight from assigned to briefed', async () => {
  await openBriefing(flightId);
  await see('Assigned');

  await updateData();

  await see('Briefed');
});

test('an update in which a part fails leaves the flight assigned', async () => {
  await damageWeather('LPFR');

  await openUpdatedBriefing(flightId);

  await see('Assigned');
});

test('acceptance 11: when weather cannot be fetched, the cached weather is kept and marked stale with its age', async () => {
  const app = await openUpdatedBriefing(flightId);
  await app.passTimeTo('08:25');
  await damageWeather('LPFR');

  await updateData();
  await press('Weather');

  await see('Amber · 1,200 m');
  await see('Weather: stale · updated 25 min ago');
});

test('an update with no network marks every part of the checklist stale', async () => {
  const app = await openUpdatedBriefing(flightId);
  await app.passTimeTo('08:25');
  await app.setOnline(false);

  await updateData();

  expect(screen.getAllByText('Stale · updated 25 min ago')).toHaveLength(5);
});

test('data that is exactly 60 minutes old has no banner', async () => {
  const app = await openUpdatedBriefing(flightId);

  await app.passTimeTo('09:00');

  expect(screen.queryByText(/^Old data/)).toBeNull();
});

test('the old data banner appears on the app’s own timer, with no tap', async () => {
  const app = await openUpdatedBriefing(flightId);
  // The next minute, and so the timer, is then 100 ms away.
  app.device.now = '2027-01-15T08:59:59.900Z';
  await app.returnToApp();
  expect(screen.queryByText(/^Old data/)).toBeNull();

  app.device.now = at('09:01');

  await see(/^Old data.*1 h 01 ago/);
});

describe('a page that has not been received', () => {
  test('fetches itself on request', async () => {
    await openBriefing(flightId);
    await press('Weather');

    await press('Update data');

    await see('Amber · 1,200 m');
  });

  test('says what to do when offline', async () => {
    const app = await openBriefing(flightId);
    await app.setOnline(false);

    await press('Area');

    await see('You are offline. Update data when you have a connection.');
  });
});

test('NOTAM can still be reached when the weather never came', async () => {
  await publish(runwayClosure(1));
  await damageWeather('LPFR');
  await openUpdatedBriefing(flightId);

  await press('Weather');
  await press('LPFR');

  await see('Runway 10/28 closed');
});

test('a briefing updated once is read, recalculated, printed and signed after a restart with no network', async () => {
  await publish(runwayClosure(1));
  await addChart(flightId);
  givePicturesSize(1600, 1100);
  await publishOpsNotice({ title: 'De-icing', body: 'Use pad 2.' });
  const app = await openUpdatedBriefing(flightId);

  await app.setOnline(false);
  await app.restart();
  await app.openPage('briefing');

  await see('LPFR runway 10/28 closed');
  await see('1 of 1 on this phone');
  await press('Weather');
  await see('Amber · 1,200 m');
  await app.back();

  await press('Ops notices');
  await press('Read: De-icing');
  await app.back();

  await press('Recalculate');
  await type('Zero fuel weight', '61000');
  await press('Save recalculation');
  await app.back();

  await press('PDF');
  await press('Share PDF');
  await waitFor(() => expect(app.shared).toHaveLength(1));
  expect(printedSections(app.printed.join()).Recalculations).toContain('72,800 kg');
  await app.back();

  await signOff();
  await see('Signed off');
});
