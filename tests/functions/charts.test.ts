import { planXml } from '../../dev/demo/plan-xml';
import { addChart, asOps, ONE_PIXEL_PNG, publishPlan, resetGround } from '../support/ground';
import { downloadAs } from '../support/ground-direct';
import { NOW, tripData } from '../support/ground-trip';
import { CAPTAIN, OTHER_PILOT } from '../support/people';

const LIMIT = 20 * 1024 * 1024;

function pdfOf(sizeBytes: number) {
  return Buffer.from(`${'%PDF-1.7'.padEnd(sizeBytes - 5)}%%EOF`);
}

let flightId: string;

async function download(chart) {
  return Buffer.from(await (await downloadAs(CAPTAIN, flightId, chart)).arrayBuffer());
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
});

test('a chart reaches its pilot byte for byte', async () => {
  const chart = await addChart(flightId);
  expect(await download(chart)).toEqual(Buffer.from(ONE_PIXEL_PNG));
});

test('a new file under the same title replaces the old one', async () => {
  await addChart(flightId);
  await addChart(flightId, { bytes: pdfOf(100) });
  expect((await tripData(flightId)).charts!.items).toMatchObject([{ format: 'pdf', sizeBytes: 100 }]);
});

test('a document of exactly 20 MB goes through', async () => {
  const chart = await addChart(flightId, { bytes: pdfOf(LIMIT) });
  expect((await download(chart)).length).toBe(LIMIT);
});

test.each([
  ['over the limit of 20 MB', pdfOf(LIMIT + 1)],
  ['must be a PNG, JPEG, GIF, PDF or plain text', Uint8Array.of(77, 90, 0, 3)],
  ['is empty', new Uint8Array()],
  ['PNG file is cut short', ONE_PIXEL_PNG.slice(0, 40)],
  ['Windows-1252', Buffer.from('MALMÖ', 'latin1')],
])('a file is refused with "%s"', async (message, bytes) => {
  await expect(addChart(flightId, { bytes })).rejects.toThrow(message);
});

test("a pilot's own flight is no way to another flight's chart", async () => {
  const chart = await addChart(await publishPlan(planXml({ flightNumber: 'CK102' }), [OTHER_PILOT]));
  expect((await downloadAs(CAPTAIN, flightId, chart)).status).toBe(404);
});

test('a pilot taken off the flight gets its charts no longer', async () => {
  const chart = await addChart(flightId);
  await asOps('unassign', { flightId, crew: [CAPTAIN.email] });
  expect((await downloadAs(CAPTAIN, flightId, chart)).status).toBe(403);
});
