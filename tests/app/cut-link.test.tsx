import { act, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';

import { readPlan } from '@/core/readers/plan/read-plan';
import { minimaInUse } from '@/core/records/entries/personal';
import { flightStatusOf } from '@/store/flight-status';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, see, type App } from '../support/app';
import { asOps, emulators, publishPlan, readReport, resetGround, storedDocuments } from '../support/ground';
import { startLinkProxy } from '../support/link-proxy';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';

const ON_BLOCK = '2027-01-15T13:20:00.000Z';
const UPLIFT = { kind: 'fuel', field: 'upliftKg', value: 4200 };

let app: App;
let link: Awaited<ReturnType<typeof startLinkProxy>>;
let flightId: string;

const session = () => app.runtime.state.getState().session;
const status = () => flightStatusOf(session().stores, session().stores.flights.get(flightId));
const record = (body, id = flightId) => act(async () => session().sync.record(id, body));
const recordOnBlock = () =>
  record({ kind: 'time', field: 'onBlockUtc', value: ON_BLOCK, revisionId: status().revisionId });

async function reconnect() {
  await app.setOnline(true);
  await app.refreshed();
  await app.sent();
}

// The SDK logs each failure that these tests cause.
setLogLevel('silent');

beforeEach(async () => {
  await resetGround('2027-01-15T08:00:00.000Z');
  flightId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
  link = await startLinkProxy(emulators());
  app = await launchApp({ addresses: link.addresses });
});

afterEach(() => link.stop());

test.each([
  ['fuel', () => record(UPLIFT)],
  ['close', () => record({ kind: 'close' })],
  [
    'import',
    () => act(async () => session().sync.importPlan({ xml: planXml(), document: readPlan(planXml()) }, null)),
  ],
])('an entry (%s) whose answer is lost ends as sent, and is stored once', async (kind, save) => {
  const storedOfKind = async () => (await storedDocuments('uploads')).filter((entry) => entry.kind === kind);
  await recordOnBlock();
  await app.sent();

  link.mode = 'losingAnswers';
  await save();
  await waitFor(() =>
    expect(session().stores.outbox.jobs()).toMatchObject([{ status: 'pending', attempts: 1 }]),
  );
  expect(await storedOfKind()).toHaveLength(1);

  link.mode = 'working';
  await app.setTime('2027-01-15T08:01:00.000Z');
  await act(() => session().sync.drain());
  expect(status().upload).toBe('sent');
  expect(session().stores.outbox.jobs()).toEqual([]);
  expect(await storedOfKind()).toHaveLength(1);
});

test('the app opens its flights on a link that is up but silent', async () => {
  link.mode = 'silent';
  app = await launchApp({ pilot: null, device: app.device, addresses: link.addresses });
  await see('CK101');
  expect(session().stores.activity.getState().isRefreshing).toBe(true);
});

test('a new phone gets back the flight, the figures, the notes and the minima', async () => {
  const thresholds = { redVisM: 900, redCeilFt: 300, amberVisM: 2000, amberCeilFt: 600 };
  await record(UPLIFT);
  await record({ kind: 'note', noteId: 'stand', value: { kind: 'text', text: 'Stand 12' } });
  await record({ kind: 'minima', icao: 'LPFR', value: thresholds }, null);
  await app.sent();
  const recorded = session().stores.entries.of(flightId);

  app = await launchApp();
  expect(session().stores.entries.of(flightId)).toEqual(recorded);
  expect(minimaInUse([], session().stores.entries.of(CAPTAIN.id))).toContainEqual({
    ...thresholds,
    scope: 'user',
    icao: 'LPFR',
  });
});

test('an account that is disabled keeps its entry pending', async () => {
  await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
  await record(UPLIFT);
  await waitFor(() => expect(app.runtime.stores.savedSignIn.get().isRejected).toBe(true));
  expect(session().stores.outbox.jobs()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test.each([
  [
    'revised',
    () => publishPlan(planXml({ ofpNumber: '2', tripKg: 8100, computedUtc: '2027-01-15T07:30:00.000Z' })),
  ],
  ['cancelled', () => asOps('setCancelled', { flightId, isCancelled: true })],
])(
  'a flight that was %s while the phone was offline still gets its log and its close',
  async (_, changeFlight) => {
    await app.setOnline(false);
    await changeFlight();
    await recordOnBlock();
    await record({ kind: 'close' });
    await reconnect();
    expect(await readReport(flightId)).toMatchObject({
      state: 'closed',
      times: { onBlockUtc: { actual: ON_BLOCK } },
    });
  },
);
