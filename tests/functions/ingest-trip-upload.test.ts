import { chunk, range } from 'es-toolkit';

import { MAX_REPORTS_PER_CALL } from '@/core/api/ops-requests';

import { planXml } from '../../dev/demo/plan-xml';
import {
  asOps,
  callAs,
  publishContents,
  publishPlan,
  readReport,
  resetGround,
  setGroundTime,
  storedDocuments,
  storeDocument,
} from '../support/ground';
import { tokenOf } from '../support/ground-direct';
import { closeAs, closeRequest, entryBy, NOW } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { at, delay, fuel } from '../support/trip-entries';

const UPLIFT = fuel('upliftKg', 5000);

let flightId: string;

function ingest(request: object) {
  return callAs(CAPTAIN, 'ingestTripUpload', request);
}

function closeCarrying(...entries: unknown[]) {
  return ingest({ ...closeRequest(CAPTAIN, flightId), entries });
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
});

test('a close brings its entries into the report', async () => {
  await closeAs(CAPTAIN, flightId, UPLIFT);
  expect(await readReport(flightId)).toMatchObject({
    state: 'closed',
    receivedUtc: NOW,
    fuel: { upliftKg: 5000 },
  });
});

test('a close sent twice is stored once and gets the same answer', async () => {
  const request = closeRequest(CAPTAIN, flightId, UPLIFT);
  const first = await ingest(request);
  setGroundTime(at('09:00'));
  expect(await ingest(request)).toEqual(first);
  expect(await storedDocuments('uploads')).toHaveLength(2);
});

test('a close and its retry that arrive together are stored once', async () => {
  const request = closeRequest(CAPTAIN, flightId, UPLIFT);
  await Promise.all([ingest(request), ingest(request)]);
  expect(await storedDocuments('uploads')).toHaveLength(2);
});

test('an entry that the phone had already sent is not listed as skipped', async () => {
  const entry = entryBy(CAPTAIN, flightId, UPLIFT);
  await storeDocument(`uploads/${entry.id}`, entry);
  expect((await closeCarrying(entry)).skipped).toEqual([]);
});

test("the second pilot's close keeps the time of the first", async () => {
  await closeAs(CAPTAIN, flightId);
  setGroundTime(at('09:00'));
  expect((await closeAs(FIRST_OFFICER, flightId)).flight.receivedUtc).toBe(NOW);
});

test('a pilot taken off the flight while offline can still close it', async () => {
  await asOps('unassign', { flightId, crew: [CAPTAIN.email] });
  await closeAs(CAPTAIN, flightId, UPLIFT);
  expect((await readReport(flightId)).fuel.upliftKg).toBe(5000);
});

test('an entry that arrives after the close counts', async () => {
  await closeAs(CAPTAIN, flightId);
  const late = entryBy(FIRST_OFFICER, flightId, UPLIFT);
  await storeDocument(`uploads/${late.id}`, late);
  expect((await readReport(flightId)).fuel.upliftKg).toBe(5000);
});

test('a close that overtakes its import is told to try again', async () => {
  await expect(closeAs(CAPTAIN, 'not-registered')).rejects.toMatchObject({ code: 'unavailable' });
});

test('an invalid entry is listed in the report, and the rest count', async () => {
  const invalid = entryBy(CAPTAIN, flightId, fuel('fuelUsedKg', -1));
  await closeCarrying(invalid, entryBy(CAPTAIN, flightId, UPLIFT));
  expect(await readReport(flightId)).toMatchObject({
    skippedEntries: [{ id: invalid.id }],
    fuel: { upliftKg: 5000 },
  });
});

test("a close cannot carry an entry in the other pilot's name", async () => {
  await closeCarrying(entryBy(FIRST_OFFICER, flightId, UPLIFT));
  expect((await readReport(flightId)).fuel.upliftKg).toBeNull();
});

test.each([
  ["the other pilot's entry", FIRST_OFFICER],
  ["the pilot's own earlier entry", CAPTAIN],
])('a close cannot overwrite %s', async (_, owner) => {
  const existing = entryBy(owner, flightId, UPLIFT);
  await storeDocument(`uploads/${existing.id}`, existing);
  await closeCarrying({ ...entryBy(CAPTAIN, flightId, fuel('upliftKg', 1)), id: existing.id });
  expect(await storedDocuments('uploads')).toContainEqual(existing);
});

test('a job that is not a close is refused', async () => {
  const call = ingest({ job: entryBy(CAPTAIN, flightId, UPLIFT), entries: [] });
  await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});

// The emulator starts a process for each call that runs at once, which takes most of the time.
test('200 closes, each sent twice, 20 at a time, give 200 reports', async () => {
  const xmls = range(200).map((index) => planXml({ flightNumber: `CK${1000 + index}` }));
  const flightIds = (await publishContents(xmls, { crew: [CAPTAIN] })).plans.map((plan) => plan.flightId);
  const requests = flightIds.map((id) => closeRequest(CAPTAIN, id, delay('delay', '93', 25)));
  const token = await tokenOf(CAPTAIN);

  for (const calls of chunk([...requests, ...requests], 20)) {
    await Promise.all(calls.map((request) => callAs(token, 'ingestTripUpload', request)));
  }

  const reports = [];
  for (const page of chunk(flightIds, MAX_REPORTS_PER_CALL)) {
    reports.push(...(await asOps('readReports', { flightIds: page })));
  }
  expect(reports.filter(({ state, delays }) => state === 'closed' && delays.length === 1)).toHaveLength(200);
  expect(await storedDocuments('uploads')).toHaveLength(400);
}, 300_000);
