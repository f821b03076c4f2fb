import { POUND_KG } from '@/core/aviation/mass';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { recalcBody } from '@/core/records/flight/recalculations';

import { planXml } from '../../dev/demo/plan-xml';
import {
  asOps,
  callAs,
  publishOpsNotice,
  publishPlan,
  publishText,
  resetGround,
  setGroundTime,
  storeDocument,
} from '../support/ground';
import { ops } from '../support/ground-cli';
import { closeAs, entryBy, importRequest, notam, NOW, storedFlight, tripData } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { at, fuelOver, time, timeOver } from '../support/trip-entries';

const NOTICE = { id: 'pads', title: 'De-icing', body: 'Pad 2 only.' };
const REVISED = planXml({ ofpNumber: '2' });

let flightId: string;

async function captainRecords(...bodies: EntryBody[]) {
  for (const body of bodies) {
    const entry = entryBy(CAPTAIN, body.kind === 'readMark' ? null : flightId, body);
    await storeDocument(`uploads/${entry.id}`, entry);
  }
}

async function captainReadsNotice() {
  const { id, version } = await publishOpsNotice(NOTICE);
  await captainRecords({ kind: 'readMark', noticeId: id, version, isRead: true });
}

async function captainSigns() {
  const [{ revisionId }] = (await storedFlight(flightId)).revisions;
  const signed = { recalcId: null, staleParts: [], missingParts: [], itemsJson: '{}' };
  await captainRecords({ kind: 'signOff', revisionId, name: CAPTAIN.name, crewRole: 'Captain', ...signed });
}

async function crewStatus() {
  const [status] = await asOps('readStatuses', { flightIds: [flightId] });
  return status.crew;
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
});

test('says who has fetched the briefing', async () => {
  await tripData(flightId);
  expect(await crewStatus()).toMatchObject([
    { name: CAPTAIN.name, briefing: { gatheredUtc: NOW, isForCurrentPlan: true } },
    { name: FIRST_OFFICER.name, briefing: null },
  ]);
});

test('says when a briefing was fetched for an older plan', async () => {
  await tripData(flightId);
  await publishPlan(REVISED);
  expect((await crewStatus())[0].briefing).toMatchObject({ isForCurrentPlan: false });
});

test('says who has not read a notice', async () => {
  await captainReadsNotice();
  expect(await crewStatus()).toMatchObject([{ unreadNotices: [] }, { unreadNotices: [{ id: 'pads' }] }]);
});

test('a changed notice is unread again', async () => {
  await captainReadsNotice();
  await publishOpsNotice({ ...NOTICE, body: 'Pad 3 only.' });
  expect((await crewStatus())[0].unreadNotices).toHaveLength(1);
});

test('says who has signed', async () => {
  await captainSigns();
  expect(await crewStatus()).toMatchObject([{ signedUtc: NOW }, { signedUtc: null }]);
});

test('a sign-off does not cover a later revision', async () => {
  await captainSigns();
  await publishPlan(REVISED);
  expect((await crewStatus())[0].signedUtc).toBeNull();
});

test('the table shows the latest times of a flight still in the air', async () => {
  await captainRecords(time('offBlockUtc', at('10:05')), time('takeoffUtc', at('10:18')));
  await captainRecords(timeOver('ALDER', at('10:56')), fuelOver('ALDER', 9750));
  const { stdout } = await ops('status');
  expect(stdout).toMatch(/In progress.*Off-block 10:05Z.*Takeoff 10:18Z.*ALDER 10:56Z 9,750 kg/s);
});

describe('with no dates given', () => {
  beforeEach(() => setGroundTime(at('08:00', 25)));

  test('a flight of ten days ago is left out', async () => {
    expect(await asOps('findFlights', {})).toEqual([]);
  });

  test('a flight of ten days ago whose close has just arrived is shown', async () => {
    await closeAs(CAPTAIN, flightId);
    expect(await asOps('findFlights', {})).toEqual([flightId]);
  });
});

test('marks a pilot whose account has been disabled', async () => {
  await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
  expect((await ops('status')).stdout).toContain(`${CAPTAIN.name} (can't sign in)`);
});

test('finds a flight by its id in lower case', async () => {
  expect(await asOps('findFlights', { flight: flightId.toLowerCase() })).toEqual([flightId]);
});

test('names an imported flight, whose id says nothing', async () => {
  await callAs(CAPTAIN, 'importPlan', importRequest(CAPTAIN, 'imported', planXml({ flightNumber: 'CK555' })));
  expect((await ops('status')).stdout).toContain('CK555 EGPH-LPFR');
});

test('gives the exceptions first, and then a line for each flight by departure', async () => {
  await publishPlan(planXml({ flightNumber: 'CK900', stdUtc: at('09:00') }), []);
  const { stdout } = await ops('status');
  expect(stdout).toMatch(/^Warning: No crew\n {2}CK900 09:00Z\n[^]*09:00Z.*CK900.*\n.*10:00Z.*CK101.*\n└/);
});

test('does not say "Signed off" when only one pilot has', async () => {
  await captainSigns();
  const { stdout } = await ops('status');
  expect(stdout).toContain('Signed by 1 of 2');
  expect(stdout).not.toContain('Signed off');
});

test("shows the crew's fuel order before departure, in the plan's unit", async () => {
  const xml = planXml({ ofpNumber: '2', unit: 'lb' });
  await publishPlan(xml);
  const { revisionId } = (await storedFlight(flightId)).revisions[1];
  const load = { zfwKg: 60_000, blockFuelKg: 28_000 * POUND_KG, taxiFuelKg: 200 };
  await captainRecords(recalcBody(load, { revisionId, plan: readPlan(xml).plan }, 'Weather'));
  expect((await ops('status')).stdout).toMatch(/Fuel order: 28,000 lb, \+1,54\d lb on the plan \(weather\)/);
});

test('says how long a briefing holds', async () => {
  await publishText(notam().replace('2701010600', '2701151200'), {
    kinds: ['NOTAM'],
    places: ['EGPH', 'LPFR', 'LEZL'],
  });
  await publishText(
    ['EGPH', 'LPFR', 'LEZL'].map((icao) => `TAF ${icao} 150500Z 1506/1606 24005KT CAVOK=`).join('\n'),
  );
  expect((await ops('status')).stdout).toContain('Off-block after 10:44Z: EGPH runway 06/24 closed');
});
