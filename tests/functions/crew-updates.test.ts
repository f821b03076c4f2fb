import { crewUpdatesSchema } from '@/core/api/crew-calls';
import type { Entry } from '@/core/records/entries/entry-schema';

import { planXml } from '../../dev/demo/plan-xml';
import {
  asOps,
  callAs,
  publishOpsNotice,
  publishPlan,
  resetGround,
  setGroundTime,
  storeDocument,
} from '../support/ground';
import { entryBy, NOW } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER, OTHER_PILOT } from '../support/people';
import { at, fuel } from '../support/trip-entries';

const UPLIFT = fuel('upliftKg', 5000);
const NOTICE = { title: 'De-icing', body: 'Pad 2 only.' };

let flightId: string;

async function upload(entry: Entry) {
  await storeDocument(`uploads/${entry.id}`, entry);
  return entry;
}

async function updates(knownEntries: string | null = null, pilot = CAPTAIN) {
  const request = { known: {}, flights: [{ flightId, knownEntries }] };
  return crewUpdatesSchema.parse(await callAs(pilot, 'fetchCrewUpdates', request));
}

async function crewEntries(knownEntries: string | null = null) {
  return (await updates(knownEntries)).flights[0].crewEntries;
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
});

describe("the crew's entries", () => {
  test("include the other pilot's", async () => {
    const entry = await upload(entryBy(FIRST_OFFICER, flightId, UPLIFT));
    expect((await crewEntries()).entries).toEqual([entry]);
  });

  test('include those of a pilot since taken off the flight', async () => {
    await asOps('unassign', { flightId, crew: [FIRST_OFFICER.email] });
    const entry = await upload(entryBy(FIRST_OFFICER, flightId, UPLIFT));
    expect((await crewEntries()).entries).toEqual([entry]);
  });

  test.each([
    ['a note', FIRST_OFFICER, { kind: 'note', noteId: 'note', value: { kind: 'text', text: 'Private' } }],
    ['one by a pilot who was never on the flight', OTHER_PILOT, UPLIFT],
    ['one that is not valid', FIRST_OFFICER, fuel('upliftKg', NaN)],
  ] as const)('leave out %s', async (_, pilot, body) => {
    await upload(entryBy(pilot, flightId, body));
    expect((await crewEntries()).entries).toEqual([]);
  });

  test('come one at a time as they are added', async () => {
    await upload(entryBy(FIRST_OFFICER, flightId, UPLIFT));
    const { cursor } = await crewEntries();
    const added = await upload(entryBy(FIRST_OFFICER, flightId, UPLIFT));
    expect((await crewEntries(cursor)).entries).toEqual([added]);
  });

  test('all come again when one that arrived during an earlier call was passed over', async () => {
    await upload(entryBy(FIRST_OFFICER, flightId, UPLIFT));
    await upload(entryBy(FIRST_OFFICER, flightId, UPLIFT));
    const havingOnlyTheSecond = (await crewEntries()).cursor.replace('/2/', '/1/');
    expect((await crewEntries(havingOnlyTheSecond)).entries).toHaveLength(2);
  });

  test('are not given to a pilot who is not assigned', async () => {
    await upload(entryBy(CAPTAIN, flightId, UPLIFT));
    expect((await updates(null, OTHER_PILOT)).flights).toEqual([null]);
  });
});

describe('an ops notice', () => {
  test('published twice is one unchanged notice', async () => {
    const first = await publishOpsNotice(NOTICE);
    setGroundTime(at('08:30'));
    await publishOpsNotice(NOTICE);
    expect((await updates()).opsNotices!.items).toEqual([first]);
  });

  test('gets a new version when its text changes', async () => {
    const first = await publishOpsNotice(NOTICE);
    const changed = await publishOpsNotice({ ...NOTICE, body: 'Pad 3 only.' });
    expect(changed.id).toBe(first.id);
    expect(changed.version).not.toBe(first.version);
  });

  test('goes when it expires', async () => {
    await publishOpsNotice({ ...NOTICE, expiresUtc: at('09:00') });
    setGroundTime(at('09:00'));
    expect((await updates()).opsNotices!.items).toEqual([]);
  });

  test('that has expired before it is published is refused', async () => {
    await expect(publishOpsNotice({ ...NOTICE, expiresUtc: at('07:00') })).rejects.toThrow('already passed');
  });
});
