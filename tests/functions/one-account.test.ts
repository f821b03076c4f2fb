import { omit, range } from 'es-toolkit';

import { packXml } from '@/core/api/crew-calls';

import { planXml } from '../../dev/demo/plan-xml';
import { asOps, publishPlan, readReport, resetGround } from '../support/ground';
import { callAs, storeDocument } from '../support/ground-direct';
import { entryBy, importRequest, NOW, storedFlight, tripData } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { fuel } from '../support/trip-entries';

const FLIGHT = 'CK101_2027-01-15_EGPH_LPFR';

beforeEach(async () => {
  await resetGround(NOW);
  await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
});

const importAsCaptain = (flightId, spec) =>
  callAs(CAPTAIN, 'importPlan', importRequest(CAPTAIN, flightId, planXml(spec)));

test('an import with an endless flight number is refused', async () => {
  const request = {
    ...importRequest(CAPTAIN, 'imported', planXml()),
    packedXml: packXml(planXml({ flightNumber: `CK${'1'.repeat(300_000)}` })),
  };
  await expect(callAs(CAPTAIN, 'importPlan', request)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a pilot’s imports leave room in the flight for ops’ revisions', async () => {
  for (const number of range(20)) await importAsCaptain(FLIGHT, { ofpNumber: `own-${number}` });
  await expect(importAsCaptain(FLIGHT, { ofpNumber: 'one-more' })).rejects.toThrow('at most 20 plans');
});

test('one pilot’s megabytes do not reach the other', async () => {
  const padded = { ...entryBy(CAPTAIN, FLIGHT, fuel('upliftKg', 4200)), padding: 'x'.repeat(900_000) };
  await storeDocument(`uploads/${padded.id}`, padded);
  const { flights } = await callAs(FIRST_OFFICER, 'fetchCrewUpdates', {
    known: {},
    flights: [{ flightId: FLIGHT }],
  });
  expect(flights[0].crewEntries.entries).toEqual([omit(padded, ['padding'])]);
});

test('a pilot’s own large entries come a page at a time', async () => {
  const value = { kind: 'drawing', strokesJson: 'x'.repeat(100_000) };
  for (const noteId of ['first', 'second']) {
    const drawing = entryBy(CAPTAIN, FLIGHT, { kind: 'note', noteId, value });
    await storeDocument(`uploads/${drawing.id}`, drawing);
  }
  expect((await tripData(FLIGHT)).crewEntries).toMatchObject({
    entries: [{ noteId: 'first' }],
    hasMore: true,
  });
});

test('a flight that can’t be read fails alone in ops’ reports', async () => {
  await storeDocument('flights/damaged', { id: 'damaged', revisions: [] });
  expect(await asOps('readReports', { flightIds: ['damaged', FLIGHT] })).toMatchObject([
    { flightId: 'damaged', failure: expect.any(String) },
    { flightNumber: 'CK101' },
  ]);
});

test('the report names the account that signed, whatever name its phone gives', async () => {
  const [{ revisionId }] = (await storedFlight(FLIGHT)).revisions;
  const signed = {
    kind: 'signOff',
    revisionId,
    name: CAPTAIN.name,
    crewRole: 'Captain',
    recalcId: null,
    staleParts: [],
    missingParts: [],
  };
  const entry = entryBy({ ...FIRST_OFFICER, name: CAPTAIN.name }, FLIGHT, signed);
  await storeDocument(`uploads/${entry.id}`, entry);
  expect((await readReport(FLIGHT)).signOffs).toMatchObject([{ accountName: FIRST_OFFICER.name }]);
});
