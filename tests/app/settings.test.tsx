import { act, fireEvent, screen } from '@testing-library/react-native';

import { CallFailure } from '@/core/api/call-failure';
import * as groundService from '@/services/api-client';

import { launchApp, press, see, type App } from '../support/app';
import { resetGround, storedDocuments } from '../support/ground';
import { CAPTAIN } from '../support/people';

async function openSettings(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp(options);
  await app.open('/settings');
  return app;
}

function saveMinima(app: App) {
  const value = { redVisM: 900, redCeilFt: 300, amberVisM: 2000, amberCeilFt: 600 };
  return act(async () => app.session.sync.record(null, { kind: 'minima', icao: 'EGPH', value }));
}

function refuseFirstUpload() {
  const { createApiClient } = groundService;
  jest.spyOn(groundService, 'createApiClient').mockImplementation((...settings) => {
    const ground = createApiClient(...settings);
    const refusal = new CallFailure('refused', 'The ground refused it.');
    return { ...ground, sendEntry: jest.fn(ground.sendEntry).mockRejectedValueOnce(refusal) };
  });
}

beforeEach(() => resetGround('2027-01-15T08:00:00.000Z'));
afterEach(() => jest.spyOn(groundService, 'createApiClient').mockRestore());

test('an entry made offline is listed as pending, in a pilot’s words', async () => {
  const app = await openSettings();
  await app.setOnline(false);

  await saveMinima(app);

  expect(screen.getByText('1 pending')).toBeVisible();
  expect(screen.getByText('Minima for EGPH')).toBeVisible();
});

test('a failed upload gives its reason', async () => {
  refuseFirstUpload();

  await saveMinima(await openSettings());

  await see('1 failed');
  expect(screen.getByText(/The ground refused it/)).toBeVisible();
});

test('Retry sends a failed upload', async () => {
  refuseFirstUpload();
  await saveMinima(await openSettings());
  await see('1 failed');

  await press('Retry');

  await see('Everything is sent');
  expect(await storedDocuments('uploads')).toHaveLength(1);
});

test('the chosen theme outlasts a restart', async () => {
  const app = await openSettings();

  await press('Dark');
  await app.restart();
  await app.open('/settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('location is asked for only when diagnostics are switched on', async () => {
  const askPermission = jest.fn(async () => {});
  await openSettings({ services: { location: { askPermission, roughPosition: async () => null } } });
  expect(askPermission).not.toHaveBeenCalled();

  await act(async () => fireEvent(screen.getByLabelText('Anonymous diagnostics'), 'valueChange', true));

  expect(askPermission).toHaveBeenCalledTimes(1);
});

test('signing out returns to sign-in', async () => {
  const app = await openSettings();

  await press('Sign out');
  await press('Sign out now');

  expect(app.pathname()).toBe('/sign-in');
});

test('with unsent work, signing out says how much and offers to stay', async () => {
  const app = await openSettings();
  await app.setOnline(false);
  await saveMinima(app);

  await press('Sign out');
  await see('1 entry not sent yet');
  await press('Stay signed in');

  expect(app.pathname()).toBe('/settings');
});

test('the app log is shared with the cause of a failed sign-in', async () => {
  await resetGround();
  const app = await launchApp({ pilot: null });
  await act(() => app.runtime.signIn(CAPTAIN.email, 'not-the-password').catch(() => {}));
  await act(() => app.runtime.signIn(CAPTAIN.email, CAPTAIN.password));
  await app.open('/settings');

  await press(/^Share the app log/);

  expect(Buffer.from(app.shared[0].bytes).toString()).toMatch(/Sign-in failed.*auth\/wrong-password/s);
});
