import { uniq } from 'es-toolkit';

import { LEFT_OUT_TITLE } from '@/core/aviation/briefing/charts';

import { planXml } from '../../dev/demo/plan-xml';
import {
  airspaces,
  folderOf,
  GIF,
  notam,
  notamsXml,
  observation,
  PDF,
  weatherXml,
} from '../support/arinc-documents';
import { addChart, publishContents, publishPlan, resetGround, storedDocuments } from '../support/ground';
import { storedFlight, tripData } from '../support/ground-trip';
import { publishUntil } from '../support/paused-run';
import { CAPTAIN } from '../support/people';
import { at } from '../support/trip-entries';

// Neither place is in the plan.
const PORTO_WEATHER = weatherXml(observation('LPPR', 'SA 150850 24005KT 9999 FEW030 12/08 Q1020='));
const MADRID_NOTAM = notamsXml(notam({ keys: airspaces('LECM'), fir: 'LECM', items: '<ItemA>LECM</ItemA>' }));

const FIRST = folderOf({
  'plan.xml': planXml(),
  'wx.xml': PORTO_WEATHER,
  'notam.xml': MADRID_NOTAM,
  'Wind 06Z.gif': GIF,
});
const SECOND = folderOf({
  'plan.xml': planXml({ ofpNumber: '2', computedUtc: at('08:30') }),
  'Wind 12Z.gif': GIF,
});

async function chartTitles(flightId: string) {
  return (await tripData(flightId)).charts!.items!.map(({ title }) => title);
}

beforeEach(() => resetGround(at('09:00')));

test('a folder gives its pilot all that it holds, also for places that its plan leaves out', async () => {
  expect(await tripData(await publishPlan(FIRST))).toMatchObject({
    weather: { items: [{ icao: 'LPPR' }] },
    area: { items: [{ location: 'LECM' }] },
    charts: { items: [{ title: 'Wind 06Z' }] },
  });
});

test.each([
  ['the same folder', FIRST],
  ['its plan alone', planXml()],
  ['its weather alone', PORTO_WEATHER],
])('publishing %s afterwards makes no revision', async (_, again) => {
  const flightId = await publishPlan(FIRST);
  await publishContents([again]);
  expect((await storedFlight(flightId)).revisions).toHaveLength(1);
});

test("a newer folder replaces the older folder's charts, and leaves those added one by one", async () => {
  const flightId = await publishPlan(FIRST);
  await addChart(flightId, { title: 'Loadsheet', bytes: PDF });
  await publishPlan(SECOND);
  expect(await chartTitles(flightId)).toEqual(['Loadsheet', 'Wind 12Z']);
});

test('an older folder that arrives late brings no charts', async () => {
  const flightId = await publishPlan(SECOND);
  await publishPlan(FIRST);
  expect(await chartTitles(flightId)).toEqual(['Wind 12Z']);
});

test('a document on its own adds its FIR to the flight, even when it is read before the plan', async () => {
  const { plans } = await publishContents([MADRID_NOTAM, planXml()], { crew: [CAPTAIN] });
  const { area } = await tripData(plans[0].flightId);
  expect(uniq(area!.coverage!.map(({ place }) => place))).toEqual(['EGPX', 'LPPC', 'LECM']);
});

test('the weather in a document is published although its flight is not', async () => {
  await publishContents([PORTO_WEATHER]);
  expect(await storedDocuments('weather')).toMatchObject([{ place: 'LPPR' }]);
});

test.each(['saveChartFile', 'setFolderCharts'] as const)(
  'a newer folder keeps its charts when it overtakes one that waits before %s',
  async (step) => {
    const finish = await publishUntil(step, FIRST);
    const flightId = await publishPlan(SECOND);
    await finish();
    expect(await chartTitles(flightId)).toEqual(['Wind 12Z']);
  },
);

test('two folders at the same moment leave the newer plan with its own charts', async () => {
  const [flightId] = await Promise.all([publishPlan(FIRST), publishPlan(SECOND)]);
  expect(await chartTitles(flightId)).toEqual(['Wind 12Z']);
});

test('a half-written picture fails, and the sound copy stays', async () => {
  const flightId = await publishPlan(FIRST);
  const { failures } = await publishContents([
    folderOf({ 'plan.xml': planXml(), 'Wind 06Z.gif': GIF.slice(0, -1) }),
  ]);
  expect(failures).toEqual(['file-1: Wind 06Z.gif: The GIF file is cut short.']);
  expect((await tripData(flightId)).charts!.items).toMatchObject([
    { title: LEFT_OUT_TITLE },
    { title: 'Wind 06Z', sizeBytes: GIF.length },
  ]);
});
