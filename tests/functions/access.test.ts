import { delay } from 'es-toolkit';

import { opsRequestSchemas } from '@/core/api/ops-requests';

import { planXml } from '../../dev/demo/plan-xml';
import { addChart, asOps, callAs, publishPlan, resetGround } from '../support/ground';
import { callBare, downloadAs, tokenOf } from '../support/ground-direct';
import { closeRequest, importRequest, NOW, storedFlight, tripData } from '../support/ground-trip';
import { CAPTAIN, NO_ROLE, OPS, OTHER_PILOT } from '../support/people';

const CALLERS = [
  { who: 'a stranger', person: null },
  { who: 'an account with no role', person: NO_ROLE },
  { who: 'another pilot', person: OTHER_PILOT },
  { who: "the flight's pilot", person: CAPTAIN },
  { who: 'ops', person: OPS },
];

const [OK, SIGN_IN, DENIED] = ['an answer', 'unauthenticated', 'permission-denied'];

let flightId: string;
let chart;
let weatherVersion;
let revisionId: string;

async function seed() {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
  revisionId = (await storedFlight(flightId)).revisions[0].revisionId;
  chart = await addChart(flightId);
  weatherVersion = (await tripData(flightId)).weather.versions.items;
}

beforeAll(seed);

// The results are in the order of CALLERS.
describe.each([
  ['fetchTripData', [SIGN_IN, DENIED, DENIED, OK, DENIED], () => ({ flightId })],
  [
    'fetchPartPage',
    [SIGN_IN, DENIED, DENIED, OK, DENIED],
    () => ({ flightId, name: 'weather', version: weatherVersion, baseVersion: null, offset: 0 }),
  ],
  ['listFlights', [SIGN_IN, DENIED, OK, OK, DENIED], () => ({ by: 'etdUtc', from: null, after: null })],
  ['fetchPlan', [SIGN_IN, DENIED, DENIED, OK, DENIED], () => ({ flightId, revisionId })],
  ['fetchCrewUpdates', [SIGN_IN, DENIED, OK, OK, DENIED], () => ({ known: {}, flights: [] })],
  ['importPlan', [SIGN_IN, DENIED, DENIED, OK, DENIED], (by) => importRequest(by, flightId, planXml())],
  ['ingestTripUpload', [SIGN_IN, DENIED, DENIED, OK, DENIED], (by) => closeRequest(by, flightId)],
  ['parseArinc633', [SIGN_IN, DENIED, OK, OK, OK], () => ({ xml: planXml() })],
  [
    'recordDiagnostics',
    [SIGN_IN, DENIED, OK, OK, DENIED],
    () => ({ position: null, failedAttempts: 0, failedJobs: 0 }),
  ],
  ['runOpsAction', [SIGN_IN, DENIED, DENIED, DENIED, OK], () => ({ action: 'listUsers', request: {} })],
])('%s', (name, results, requestBy) => {
  const cases = CALLERS.map((caller, index) => ({ ...caller, result: results[index] }));

  test.each(cases)('gives $who $result', async ({ person, result }) => {
    const send = name === 'parseArinc633' ? callBare : callAs;
    const call = send(person, name, requestBy(person ?? CAPTAIN));
    expect(
      await call.then(
        () => OK,
        (error) => error.code,
      ),
    ).toBe(result);
  });
});

describe('chartFile', () => {
  const cases = CALLERS.map((caller, index) => ({ ...caller, status: [401, 403, 403, 200, 403][index] }));

  test.each(cases)('gives $who status $status', async ({ person, status }) => {
    expect((await downloadAs(person, flightId, chart)).status).toBe(status);
  });

  test('refuses a token that is not one', async () => {
    expect((await downloadAs('not-a-token', flightId, chart)).status).toBe(401);
  });
});

test('a callable function refuses a token that is not one', async () => {
  await expect(callAs('not-a-token', 'fetchTripData', { flightId })).rejects.toMatchObject({ code: SIGN_IN });
});

test.each(Object.keys(opsRequestSchemas))('a pilot cannot run the ops action %s', async (action) => {
  await expect(callAs(CAPTAIN, 'runOpsAction', { action, request: {} })).rejects.toMatchObject({
    code: DENIED,
  });
});

test('a flight that does not exist is refused like one that is not assigned', async () => {
  await expect(callAs(CAPTAIN, 'fetchTripData', { flightId: 'none' })).rejects.toThrow(
    'This flight is not assigned to you.',
  );
});

describe('a token from before the change', () => {
  beforeEach(seed);

  test('stops working when its pilot is disabled', async () => {
    const token = await tokenOf(CAPTAIN);
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
    await expect(callAs(token, 'fetchTripData', { flightId })).rejects.toMatchObject({ code: SIGN_IN });
  });

  test('does not work again when its pilot is enabled', async () => {
    const token = await tokenOf(CAPTAIN);
    // Authentication keeps the time of a sign-in in whole seconds.
    await delay(1000);
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: false });
    await expect(callAs(token, 'fetchTripData', { flightId })).rejects.toMatchObject({ code: SIGN_IN });
  });

  test('downloads no chart when its pilot has another role', async () => {
    const token = await tokenOf(CAPTAIN);
    await asOps('changeUser', { email: CAPTAIN.email, role: 'ops' });
    expect((await downloadAs(token, flightId, chart)).status).toBe(401);
  });

  test('stops working when its ops user is demoted', async () => {
    await asOps('changeUser', { email: OTHER_PILOT.email, role: 'ops' });
    const token = await tokenOf(OTHER_PILOT);
    await asOps('changeUser', { email: OTHER_PILOT.email, role: 'crew' });
    const call = callAs(token, 'runOpsAction', { action: 'listUsers', request: {} });
    await expect(call).rejects.toMatchObject({ code: SIGN_IN });
  });
});
