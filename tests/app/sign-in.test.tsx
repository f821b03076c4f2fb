import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { PART_NAMES } from '@/core/aviation/briefing/parts';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see, type } from '../support/app';
import { appServer } from '../support/app-server';
import { asOps, emulators, publishPlan, resetGround } from '../support/ground';
import { memoryDevice } from '../support/memory-device';
import { CAPTAIN, FIRST_OFFICER, OPS } from '../support/people';

async function signIn({ email, password }: { email: string; password: string }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

beforeEach(() => resetGround('2027-01-15T08:00:00.000Z'));

test('a pilot signs in to the flight list, however they capitalise or pad the e-mail', async () => {
  await launchApp({ pilot: null });

  await signIn({ ...CAPTAIN, email: ' Captain@Chocks.test ' });

  expect(await screen.findByRole('heading', { name: 'Flights' })).toBeVisible();
});

test.each([
  ['a wrong password', { ...CAPTAIN, password: 'guess' }],
  ['an account that is not crew', OPS],
])('%s shows "Sign-in failed"', async (_case, login) => {
  await launchApp({ pilot: null });

  await signIn(login);

  expect(await screen.findByText('Sign-in failed')).toBeVisible();
});

test('a blank field says so', async () => {
  await launchApp({ pilot: null });

  await signIn({ ...CAPTAIN, password: '' });

  expect(await screen.findByText('Enter your password')).toBeVisible();
});

test('signed out, a link into the app stays on sign-in', async () => {
  const app = await launchApp({ pilot: null });

  await app.open('/settings');

  expect(app.pathname()).toBe('/sign-in');
});

describe('offline since the last sign-in', () => {
  async function reopenAt(instant: string) {
    const app = await launchApp();
    await app.setOnline(false);
    await app.setTime(instant);
    await app.restart();
  }

  test('after five days the list says when the session ends', async () => {
    await reopenAt('2027-01-20T08:00:00.000Z');

    expect(screen.getAllByText('Connect by 22 Jan 08:00Z to stay signed in')[0]).toBeVisible();
  });

  test('after seven days sign-in says why, with the e-mail filled in', async () => {
    await reopenAt('2027-01-22T08:00:00.000Z');

    await see(/Your session ended after 7 days/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CAPTAIN.email);
  });
});

test('a disabled account is asked to sign in, and told why', async () => {
  await launchApp();
  await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });

  await press('Refresh flights');
  await press('Sign in again to reach the ground');

  expect(await screen.findByText(/Your account was disabled or changed/)).toBeVisible();
});

test('a sign-in that is answered after the next pilot’s leaves that pilot signed in', async () => {
  const { services, close } = appServer(emulators(), memoryDevice().services.openStore);
  const plainFetch = globalThis.fetch;
  let answerLate;
  const held = new Promise((resolve) => (answerLate = resolve));
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (String(options.body).includes(CAPTAIN.email)) await held;
    return plainFetch(url, options);
  });
  const late = services.accounts.signIn(CAPTAIN.email, CAPTAIN.password).catch(() => {});
  await services.accounts.signIn(FIRST_OFFICER.email, FIRST_OFFICER.password);
  answerLate();
  await late;
  fetchSpy.mockRestore();
  expect(await services.accounts.confirm(FIRST_OFFICER.id).finally(close)).toMatchObject({
    id: FIRST_OFFICER.id,
  });
});

test('the failure of one pilot’s update is not shown to the next', async () => {
  const flightId = await publishPlan(planXml());
  const app = await launchApp();
  let fail;
  jest.spyOn(app.session.sync, 'updateData').mockReturnValue(new Promise((resolve) => (fail = resolve)));
  await app.open(`/flights/${flightId}/briefing`);
  await press('Update data');
  await act(async () => app.runtime.signOut());
  await signIn(FIRST_OFFICER);
  await screen.findByRole('heading', { name: 'Flights' });
  await act(async () => fail({ failedParts: PART_NAMES, failure: 'No answer came.' }));
  await act(() => delay(100));
  expect(screen.queryByText(/No answer came/)).toBeNull();
});
