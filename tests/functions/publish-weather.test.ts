import { planXml } from '../../dev/demo/plan-xml';
import { publishContents, publishPlan, publishText, resetGround, setGroundTime } from '../support/ground';
import { NOW, SIGMET, tripData } from '../support/ground-trip';
import { at } from '../support/trip-entries';

const EARLIER = 'METAR EGPH 150720Z 24005KT 9999 FEW030 05/04 Q1010';
const LATER = 'METAR EGPH 150750Z 24005KT 1200 BR BKN010 05/04 Q1010';
const CORRECTED = 'METAR COR EGPH 150750Z 24005KT 4000 BR BKN010 05/04 Q1010';
const FORECAST = 'TAF EGPH 150500Z 1506/1606 24005KT 9999 FEW030';
const AMENDED = 'TAF AMD EGPH 150740Z 1507/1606 24005KT 0800 FG VV002';
const SIGMET_CANCELLED =
  'EGPX SIGMET 03 VALID 150755/151100 EGRR-\nEGPX SCOTTISH FIR CNL SIGMET 02 150700/151100=';

let flightId: string;

async function rawWeather() {
  return (await tripData(flightId)).weather!.items!.map(({ raw }) => raw);
}

async function metarCoverage() {
  const { weather } = await tripData(flightId);
  return weather!.coverage!.find(({ place, kind }) => place === 'EGPH' && kind === 'METAR');
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
});

describe.each([
  ['a newer METAR', EARLIER, LATER],
  ['a corrected METAR', LATER, CORRECTED],
  ['an amended TAF', FORECAST, AMENDED],
])('%s wins', (_, loser, winner) => {
  test.each([
    ['when it arrives last', [loser, winner]],
    ['when it arrives first', [winner, loser]],
    ['within one file', [`${winner}=\n${loser}=`]],
  ])('%s', async (_, texts) => {
    for (const text of texts) await publishText(text);
    expect(await rawWeather()).toEqual([winner]);
  });
});

test('a report published twice is counted as unchanged', async () => {
  await publishText(LATER);
  expect((await publishText(LATER)).tallies).toEqual({ METAR: { published: 0, unchanged: 1, withdrawn: 0 } });
});

test('an unchanged report still shows that the feed is alive', async () => {
  await publishText(LATER);
  setGroundTime(at('08:10'));
  await publishText(LATER);
  expect(await metarCoverage()).toMatchObject({ publishedUtc: at('08:10') });
});

test('a report dated in the future fails', async () => {
  const { failures } = await publishContents([EARLIER.replace('150720Z', '151220Z')]);

  expect(failures).toEqual(['file-1: METAR EGPH of 15 Jan 12:20Z: its time is in the future']);
});

test('a report dated in the future does not shut out true ones', async () => {
  await publishContents([EARLIER.replace('150720Z', '151220Z')]);
  await publishText(LATER);
  expect(await rawWeather()).toEqual([LATER]);
});

test('an unreadable message is named', async () => {
  const { failures } = await publishContents([`METAR LPFR 24005KT=\n${LATER}=`]);
  expect(failures).toEqual([expect.stringMatching(/^file-1: Line 1.*LPFR/)]);
});

test('an unreadable message does not keep the rest out', async () => {
  await publishContents([`METAR LPFR 24005KT=\n${LATER}=`]);
  expect(await rawWeather()).toEqual([LATER]);
});

test('a complete set of METARs leaves the TAF', async () => {
  await publishText(`${LATER}=\n${FORECAST}=`);
  await publishText('', { kinds: ['METAR'], places: ['EGPH'] });
  expect(await rawWeather()).toEqual([FORECAST]);
});

test('a SIGMET reaches a flight through its FIR', async () => {
  await publishText(SIGMET);
  expect((await tripData(flightId)).sigmets!.items).toMatchObject([{ fir: 'EGPX', validTo: at('11:00') }]);
});

test('a SIGMET is left out once it has ended', async () => {
  await publishText(SIGMET);
  setGroundTime(at('11:00'));
  expect((await tripData(flightId)).sigmets!.items).toEqual([]);
});

test.each([
  ['after', [SIGMET, SIGMET_CANCELLED]],
  ['before', [SIGMET_CANCELLED, SIGMET]],
])('a cancellation that arrives %s its SIGMET takes effect', async (_, texts) => {
  for (const text of texts) await publishText(text);
  expect((await tripData(flightId)).sigmets!.items).toEqual([]);
});
