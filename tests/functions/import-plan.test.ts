import { packXml } from '@/core/api/crew-calls';
import { planAsJson } from '@/core/api/json';
import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../dev/demo/plan-xml';
import { asOps, callAs, publishPlan, readReport, resetGround, storedDocuments } from '../support/ground';
import { callBare } from '../support/ground-direct';
import { closeAs, importRequest, NOW } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { at } from '../support/trip-entries';

const XML = planXml();
const REVISED = planXml({ ofpNumber: '2', alternates: ['LPPT'] });

async function importAsCaptain(flightId: string, xml: string, madeUtc = at('08:10')) {
  return (await callAs(CAPTAIN, 'importPlan', importRequest(CAPTAIN, flightId, xml, madeUtc))).flight;
}

beforeEach(() => resetGround(NOW));

describe('importPlan', () => {
  test('registers a new flight for its pilot', async () => {
    expect(await importAsCaptain('mine', XML)).toMatchObject({
      id: 'mine',
      ownerId: CAPTAIN.id,
      crewIds: [CAPTAIN.id],
    });
  });

  test('sent twice gives the same flight and one entry', async () => {
    const request = importRequest(CAPTAIN, 'mine', XML);
    const first = await callAs(CAPTAIN, 'importPlan', request);
    expect(await callAs(CAPTAIN, 'importPlan', request)).toEqual(first);
    expect(await storedDocuments('uploads')).toEqual([request.entry]);
  });

  test("believes the XML and not the entry's header", async () => {
    const { flight } = await callAs(CAPTAIN, 'importPlan', {
      ...importRequest(CAPTAIN, 'mine', XML),
      packedXml: packXml(REVISED),
    });
    expect(flight.altIcaos).toEqual(['LPPT']);
  });

  test('saves nothing of an invalid plan', async () => {
    const call = callAs(CAPTAIN, 'importPlan', {
      ...importRequest(CAPTAIN, 'mine', XML),
      packedXml: packXml(XML.slice(0, 900)),
    });
    await expect(call).rejects.toThrow('Invalid flight plan file');
    expect(await storedDocuments('flights')).toEqual([]);
  });

  test("replaces the plan of the pilot's own flight", async () => {
    await importAsCaptain('mine', XML, NOW);
    expect((await importAsCaptain('mine', REVISED)).altIcaos).toEqual(['LPPT']);
  });

  test("leaves ops' plan as it is, and makes the pilot's own revision", async () => {
    expect(await importAsCaptain(await publishPlan(XML), REVISED)).toMatchObject({
      altIcaos: ['LEZL'],
      revisions: [{ onlyForId: null }, { onlyForId: CAPTAIN.id }],
    });
  });

  test.each([
    ['closed', (flightId: string) => closeAs(FIRST_OFFICER, flightId)],
    ['cancelled', (flightId: string) => asOps('setCancelled', { flightId, isCancelled: true })],
    ['reassigned', (flightId: string) => asOps('unassign', { flightId, crew: [CAPTAIN.email] })],
  ])('keeps an import made offline onto a flight that was since %s', async (_, change) => {
    const flightId = await publishPlan(XML, [CAPTAIN, FIRST_OFFICER]);
    await change(flightId);
    await importAsCaptain(flightId, REVISED);
    expect((await readReport(flightId)).ownRevisions).toMatchObject([
      { pilotId: CAPTAIN.id, ofpNumber: '2' },
    ]);
  });

  test('does not replace the plan of a closed flight, even for its owner', async () => {
    await importAsCaptain('mine', XML, NOW);
    await closeAs(CAPTAIN, 'mine');
    expect(await importAsCaptain('mine', REVISED)).toMatchObject({ altIcaos: ['LEZL'], ownerId: CAPTAIN.id });
  });

  test('cannot take an id that ops may publish under', async () => {
    await expect(importAsCaptain('CK101_2027-01-15_EGPH_LPFR', XML)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test("cannot be made in another pilot's name", async () => {
    const call = callAs(FIRST_OFFICER, 'importPlan', importRequest(CAPTAIN, 'mine', XML));
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('parseArinc633', () => {
  test("gives what the phone's reader gives", async () => {
    expect(await callBare(CAPTAIN, 'parseArinc633', { xml: XML })).toEqual(planAsJson(readPlan(XML)));
  });

  test('refuses a file that is not a plan, with the cause on a second line', async () => {
    await expect(callBare(CAPTAIN, 'parseArinc633', { xml: 'CK101' })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(/^Invalid flight plan file\n.+/),
    });
  });
});
