import { screen } from '@testing-library/react-native';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see, updateData } from '../support/app';
import {
  addChart,
  asOps,
  damageWeather,
  publishPlan,
  publishText,
  resetGround,
  setGroundTime,
} from '../support/ground';

let flightId: string;

async function openFlight() {
  const app = await launchApp();
  await press('CK101');
  return app;
}

beforeEach(async () => {
  await resetGround('2027-01-15T07:59:00.000Z');
  flightId = await publishPlan(planXml());
  setGroundTime('2027-01-15T08:00:00.000Z');
});

test('the clock shows UTC as time passes', async () => {
  const app = await openFlight();

  await app.setTime('2027-01-15T08:07:30.000Z');

  expect(screen.getByLabelText('Time now 08:07Z')).toBeVisible();
});

test('Update data shows when it last worked, not when it last failed', async () => {
  const app = await openFlight();
  await updateData();
  await app.setTime('2027-01-15T08:20:00.000Z');
  await app.setOnline(false);

  await updateData();

  await see('Data not updated');
  expect(screen.getByText('Last 08:00Z')).toBeVisible();
});

test('a flight with every part and file is ready offline', async () => {
  await addChart(flightId);
  await openFlight();
  expect(screen.queryByText('Ready offline')).toBeNull();

  await updateData();

  expect(screen.getByText('Ready offline')).toBeVisible();
});

test('a part that fails is named', async () => {
  await damageWeather('LPFR');
  await openFlight();

  await updateData();

  expect(await screen.findByText('Did not arrive: Weather.')).toBeOnTheScreen();
});

test('the old-data banner appears by itself once 60 minutes have passed', async () => {
  const app = await openFlight();
  await updateData();
  await app.setTime('2027-01-15T09:00:00.000Z');
  expect(screen.queryByText(/^Old data/)).toBeNull();

  await app.setTime('2027-01-15T09:01:00.000Z');

  expect(screen.getByText('Old data: fetched 1 h 01 ago')).toBeVisible();
});

test('what an update changed is announced until it has been opened', async () => {
  const app = await openFlight();
  await updateData();
  await publishText('METAR LPFR 150750Z 27008KT 0400 FG VV001 09/09 Q1021');
  await updateData();

  await press('The last update changed 1 item');
  await app.back();

  expect(screen.queryByText(/^The last update changed/)).toBeNull();
});

test('the banner for a plan revised by ops opens it', async () => {
  const app = await openFlight();
  await publishPlan(planXml({ ofpNumber: '2', computedUtc: '2027-01-15T07:55:00.000Z' }));
  await updateData();

  await press('New flight plan: OFP 2');

  expect(app.pathname()).toBe(`/flights/${flightId}/plan`);
});

test('a cancelled flight says so', async () => {
  await asOps('setCancelled', { flightId, isCancelled: true });

  await openFlight();

  expect(screen.getByText('Operations cancelled this flight')).toBeVisible();
});

test('Back leaves the flight, however many sections were visited', async () => {
  const app = await openFlight();
  for (const section of ['Trip', 'Delays', 'Scratch Pad', 'Briefing']) await press(section);

  await press('Back');

  expect(app.pathname()).toBe('/');
});

test('a flight in progress opens on the log', async () => {
  const app = await openFlight();
  await app.setTime('2027-01-15T10:00:00.000Z');
  await press('Trip');
  await press(/Set current time.*off-block/i);
  await press('Back');

  await app.open(`/flights/${flightId}`);

  expect(app.pathname()).toBe(`/flights/${flightId}/trip/log`);
});

test('a link to a flight that the phone lacks says so', async () => {
  const app = await launchApp();

  await app.open('/flights/unknown/briefing');

  expect(screen.getByText('This flight is not on this phone')).toBeVisible();
});

test('banners share one line, and the rest open from it', async () => {
  await asOps('setCancelled', { flightId, isCancelled: true });
  const app = await openFlight();
  await updateData();
  await app.setTime('2027-01-15T09:01:00.000Z');
  expect(screen.queryByText(/^Old data/)).toBeNull();

  await press('1 more message');

  expect(screen.getByText('Old data: fetched 1 h 01 ago')).toBeOnTheScreen();
});
