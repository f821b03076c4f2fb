import { range, uniq } from 'es-toolkit';

import type { TripData } from '@/core/api/crew-calls';
import { PART_NAMES } from '@/core/aviation/briefing/parts';

import { readsOfTripData } from '../../bench/document-reads';
import { planXml } from '../../dev/demo/plan-xml';
import {
  addChart,
  asOps,
  callAs,
  damageWeather,
  publishOpsNotice,
  publishPlan,
  publishText,
  resetGround,
  setGroundTime,
  storedDocuments,
} from '../support/ground';
import { importRequest, notam, NOW, SIGMET, tripData } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';
import { at } from '../support/trip-entries';

const METAR = 'METAR EGPH 150750Z 24005KT 1200 BR BKN010 05/04 Q1010=';
const FEED = [METAR, notam(), notam({ number: 'B0007/27', at: 'EGPX', scope: 'E' }), SIGMET].join('\n\n');

function versionsOf(data: TripData) {
  return { known: Object.fromEntries(PART_NAMES.map((name) => [name, data[name]!.versions])) };
}

function partsWith(field: 'items' | 'coverage', data: TripData) {
  return PART_NAMES.filter((name) => data[name]?.[field]);
}

function firsIn({ area }: TripData) {
  return uniq(area!.coverage!.map(({ place }) => place));
}

beforeEach(() => resetGround(NOW));

describe('with one of everything published', () => {
  let flightId: string;

  beforeEach(async () => {
    flightId = await publishPlan(planXml());
    await publishText(FEED);
    await addChart(flightId);
    await publishOpsNotice({ title: 'De-icing', body: 'Pad 2 only.' });
    const thresholds = { redVisM: 550, redCeilFt: 200, amberVisM: 1500, amberCeilFt: 500 };
    await asOps('setMinima', { icao: '*', thresholds });
  });

  test('every part brings its item', async () => {
    const data = await tripData(flightId);
    expect(PART_NAMES.map((name) => data[name]?.items?.length)).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });

  test('a part that fails takes no other with it', async () => {
    await damageWeather('LPFR');
    const data = await tripData(flightId);
    expect(PART_NAMES.filter((name) => data[name] === null)).toEqual(['weather']);
  });

  test('nothing that the phone has is sent again', async () => {
    const again = await tripData(flightId, versionsOf(await tripData(flightId)));
    expect([...partsWith('items', again), ...partsWith('coverage', again)]).toEqual([]);
  });

  test('only the part that changed is sent', async () => {
    const known = versionsOf(await tripData(flightId));
    await publishText(METAR.replace('0750Z', '0800Z'));
    expect(partsWith('items', await tripData(flightId, known))).toEqual(['weather']);
  });

  test('a feed that ran again unchanged sends its new time without its items', async () => {
    const known = versionsOf(await tripData(flightId));
    setGroundTime(at('08:05'));
    await publishText(FEED);
    const again = await tripData(flightId, known);
    expect(partsWith('coverage', again)).toEqual(['weather', 'notices', 'area', 'sigmets']);
    expect(partsWith('items', again)).toEqual([]);
  });

  test('what was gathered is recorded', async () => {
    const { weather } = await tripData(flightId);
    expect(await storedDocuments(`flights/${flightId}/packages`)).toMatchObject([
      {
        pilotId: CAPTAIN.id,
        gatheredUtc: NOW,
        parts: { weather: { version: weather!.versions.items, count: 1, places: ['EGPH', 'LPFR', 'LEZL'] } },
      },
    ]);
  });

  test('other flights, other places and ended notices cost no reads', async () => {
    const update = () => readsOfTripData(flightId, CAPTAIN.id, at('09:00'));
    // The first update after a change reads what changed.
    const reads = () => update().then(update);
    const before = await reads();
    await addChart(await publishPlan(planXml({ flightNumber: 'CK102' })));
    await publishText(notam({ at: 'LFPG' }));
    await publishText(notam({ number: 'A0300/27', end: '2701150830' }));
    await publishText(notam({ number: 'A0302/27', action: 'NOTAMC A0301/27' }));
    await publishOpsNotice({ title: 'Bus', body: 'Stand 4.', expiresUtc: at('08:30') });
    expect([before, await reads()]).toEqual([16, 16]);
  });
});

describe("a route's FIRs", () => {
  test("take in those that its airfields' NOTAMs name, in flying order", async () => {
    const flightId = await publishPlan(planXml({ firs: ['LFRR'] }));
    await publishText(
      [notam({ at: 'LEZL', fir: 'LECM' }), notam({ at: 'LPFR', fir: 'LPPC' }), notam({ fir: 'EGPX' })].join(
        '\n\n',
      ),
    );
    expect(firsIn(await tripData(flightId))).toEqual(['EGPX', 'LFRR', 'LPPC', 'LECM']);
  });

  test('keep those that ops named when the pilot imports their own plan', async () => {
    const flightId = await publishPlan(planXml(), [CAPTAIN], ['LECM']);
    await callAs(CAPTAIN, 'importPlan', importRequest(CAPTAIN, flightId, planXml({ firs: ['EGTT'] })));
    expect(firsIn(await tripData(flightId))).toEqual(['EGTT', 'LECM']);
  });

  test('leave out the catch-all code of a Q-line', async () => {
    const flightId = await publishPlan(planXml({ firs: [] }));
    await publishText(notam({ fir: 'EGXX' }));
    expect(firsIn(await tripData(flightId))).toEqual([]);
  });
});

test('a long-haul with 40 airfields and 20 FIRs gets all its 2,000 NOTAMs', async () => {
  const enroute = range(10, 47).map((number) => `ZA${number}`);
  const firs = range(10, 30).map((number) => `ZF${number}`);
  const places = ['EGPH', 'LPFR', 'LEZL', ...enroute, ...firs];
  const flightId = await publishPlan(planXml({ enroute, firs }));
  const text = 'WORK IN PROGRESS NEAR THE RUNWAY. '.repeat(20);
  const notams = range(2000).map((index) =>
    notam({ number: `A${1000 + index}/27`, at: places[index % places.length], fir: firs[0], text }),
  );
  await publishText(notams.join('\n\n'));

  const { notices, area } = await tripData(flightId);
  expect(notices!.items!.length + area!.items!.length).toBe(2000);
});
