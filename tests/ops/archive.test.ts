import { readFileSync, rmSync } from 'node:fs';

import { planXml } from '../../dev/demo/plan-xml';
import { loadFormat1Ground } from '../support/format-1-ground';
import {
  addChart,
  asOps,
  ONE_PIXEL_PNG,
  publishOpsNotice,
  publishPlan,
  publishText,
  resetGround,
  setGroundTime,
} from '../support/ground';
import { deskPath, ops, readSaved } from '../support/ground-cli';
import { recordAs, signAs } from '../support/ground-day';
import { closeAs, notam, NOW } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER, OPS, OTHER_PILOT } from '../support/people';
import { at, fuel } from '../support/trip-entries';

const CAPTAINS = 'sign-offs/1-Freya-Lindqvist';
const FIRST_OFFICERS = 'sign-offs/2-Tomas-Okafor';
const NOTAM_PAGE = '4-NOTAM-and-SNOWTAM.html';
const WEATHER_PAGE = '3-Ops-notices-weather-and-SIGMET.html';

const archived = (path: string) => readSaved(`archive/${path}`);
const wordsOf = (path: string) =>
  archived(path)
    .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');

function archive(flight: string) {
  rmSync(deskPath('archive'), { recursive: true, force: true });
  return ops('archive', flight, '--out', 'archive');
}

describe('after the feeds have moved on', () => {
  beforeAll(async () => {
    await resetGround(NOW);
    const flightId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
    await publishText(
      `${notam({ text: 'RWY 06/24 CLSD <B>' })}\n\nMETAR LPFR 150750Z 24005KT 0400 FG VV001 08/08 Q1015=`,
    );
    await addChart(flightId);
    await publishOpsNotice({ id: 'pads', title: 'De-icing', body: 'Pad 2 only.' });
    const { id, version } = await publishOpsNotice({ flightId, title: 'Stand', body: 'Stand 14.' });
    await recordAs(CAPTAIN, null, { kind: 'readMark', noticeId: id, version, isRead: true });
    await signAs(CAPTAIN, flightId);

    setGroundTime(at('09:00'));
    await publishText('METAR LPFR 150850Z 24005KT CAVOK 08/06 Q1015=', {
      kinds: ['NOTAM'],
      places: ['EGPH'],
    });
    await publishOpsNotice({ id: 'pads', title: 'De-icing', body: 'Any pad.' });
    await asOps('expireOpsNotice', { flightId, id, expiresUtc: null });
    await asOps('removeChart', { flightId, title: 'Wind FL340' });
    await publishPlan(planXml({ ofpNumber: '2' }));
    await signAs(FIRST_OFFICER, flightId);

    const [mistyped] = await recordAs(CAPTAIN, flightId, fuel('upliftKg', 630));
    await recordAs(FIRST_OFFICER, flightId, { ...fuel('upliftKg', 6300), replaces: [mistyped.id] });
    await recordAs(CAPTAIN, flightId, {
      kind: 'note',
      noteId: 'note',
      value: { kind: 'text', text: 'Buy milk' },
    });
    await recordAs(OTHER_PILOT, flightId, { kind: 'remark', field: 'remarks', value: 'Not my flight' });
    await closeAs(CAPTAIN, flightId);
    await asOps('reopen', { flightId, reason: 'On-block missing' });
    await archive('CK101');
  });

  test("it has each plan's XML as it was published", () => {
    expect([archived('plans/1-OFP-1.xml'), archived('plans/2-OFP-2.xml')]).toEqual([
      planXml(),
      planXml({ ofpNumber: '2' }),
    ]);
  });

  test('a withdrawn NOTAM is in the briefing of the pilot who signed for it, as text', () => {
    expect(archived(`${CAPTAINS}/${NOTAM_PAGE}`)).toContain('RWY 06/24 CLSD &lt;B&gt;');
    expect(archived(`${FIRST_OFFICERS}/${NOTAM_PAGE}`)).not.toContain('RWY 06/24');
  });

  test('the weather and the ops notices are those that were signed', () => {
    expect(wordsOf(`${CAPTAINS}/${WEATHER_PAGE}`)).toMatch(
      /Stand 14\..*Pad 2 only\..*150750Z 24005KT 0400 FG/,
    );
  });

  test('a chart that was removed is there, byte for byte', () => {
    expect(new Uint8Array(readFileSync(deskPath(`archive/${CAPTAINS}/charts/1-Wind-FL340.png`)))).toEqual(
      ONE_PIXEL_PNG,
    );
  });

  test('a corrected entry is listed with its correction, each with its account', () => {
    expect(wordsOf('index.html')).toMatch(
      new RegExp(
        `630 kg CORRECTED LATER ${CAPTAIN.name} ${CAPTAIN.email} 15 Jan 08:00Z.*6,300 kg CORRECTS 3 ${FIRST_OFFICER.name}`,
      ),
    );
  });

  test('a reopening is listed with its account, time and reason', () => {
    expect(wordsOf('index.html')).toContain(`15 Jan 2027 09:00Z Reopened by ${OPS.email}: On-block missing`);
  });

  test("private notes and outsiders' entries are left out", () => {
    expect(archived('record.json')).not.toMatch(/Buy milk|Not my flight/);
  });

  test('it is never written over', async () => {
    expect(await ops('archive', 'CK101', '--out', 'archive')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('not empty'),
    });
  });
});

test('a format-1 sign-off gives what was kept, and says what was not', async () => {
  await loadFormat1Ground();
  const { stdout } = await archive('CK101_2027-01-15_EGPH_LPFR');
  expect(stdout).toContain('It did not keep the text of the NOTAMs');
  expect(wordsOf(`${CAPTAINS}/index.html`)).toMatch(/TAF LPFR 150500Z.*runway 06\/24 closed/);
  expect(archived('SHA256SUMS')).toContain(`${CAPTAINS}/charts/1-Wind-FL340.png`);
});
