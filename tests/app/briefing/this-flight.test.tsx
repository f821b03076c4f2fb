import { screen } from '@testing-library/react-native';

import { FILED_PLAN_TITLE } from '@/core/aviation/briefing/charts';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see, updateData } from '../../support/app';
import {
  metar,
  notam,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
  signOff,
} from '../../support/briefed-flight';
import { addChart, publishPlan } from '../../support/ground';
import { at } from '../../support/trip-entries';

let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay();
});

describe('after an update, the flight card', () => {
  beforeEach(async () => {
    await publish(metar('LPFR', '9999 +TSRA FEW030CB'));
    const app = await openUpdatedBriefing(flightId);
    await app.back();
  });

  test('names a thunderstorm under its green chip', () => see('LPFR thunderstorm'));

  test('names the aircraft', () => see(/^G-CHKA · /));
});

test('Briefing says unasked which delay brings a closure', async () => {
  await publish(runwayClosure(1, { from: '2701151500', to: '2701151800' }));
  await openUpdatedBriefing(flightId);

  await see('Off-block after 10:44Z: LPFR runway 10/28 closed until 18:00Z');
});

test('a storm at the destination stays on the card behind three warnings', async () => {
  const closures = ['EGPH', 'LPFR', 'LEZL'].map((place, index) => runwayClosure(index + 1, { place }));
  await publish(metar('LPFR', '9999 +TSRA FEW030CB'), ...closures);
  await openUpdatedBriefing(flightId);

  // Under Needs attention, and on the Weather row
  expect(screen.getAllByText('LPFR thunderstorm')).toHaveLength(2);
});

test('What changed lists an aircraft swap', async () => {
  await openUpdatedBriefing(flightId);
  await publishPlan(planXml({ ofpNumber: '2', registration: 'G-CHKB' }));
  await updateData();
  await press('What changed');

  await see('Registration G-CHKB (was G-CHKA)');
});

test('the map says what it could not draw', async () => {
  await publish('EGPX SIGMET 1 VALID 150800/151200 EGRR-\nEGPX SCOTTISH FIR SEV TURB FCST N OF N55 STNR=');
  await openUpdatedBriefing(flightId);
  await press('Route map');

  await see(/^Not drawn: 1 SIGMET with no readable area/);
});

test("Flight plan shows a folder's filed ATC plan", async () => {
  await addChart(flightId, {
    title: FILED_PLAN_TITLE,
    kind: 'document',

    bytes: Buffer.from('(FPL-CHK101-IS)'),
  });
  await openUpdatedBriefing(flightId);
  await press('Flight plan');

  await see(/FPL-CHK101-IS/);
});

describe('on the way back', () => {
  beforeEach(async () => {
    const homeward = { flightNumber: 'CK102', dep: 'LPFR', dest: 'EGPH', stdUtc: at('14:00') };
    const homewardId = await publishPlan(planXml(homeward));
    await publish(notam(1, 'TWY A CLSD'));
    const app = await openUpdatedBriefing(flightId);
    await signOff();
    await publish(notam(2, 'TWY B CLSD'));
    await app.back();
    await app.open(`/flights/${homewardId}/briefing`);
    await updateData();
    await press('Airfield NOTAMs');
  });

  test('only the NOTAM that came since the sign-off is open', async () => {
    await see('1 of 2 new to you');
    expect(screen.queryAllByText(/^TWY . CLSD/).map(({ props }) => props.children)).toEqual(['TWY B CLSD']);
  });

  test('a tap unfolds the other', async () => {
    await press(/signed for$/);
    await see('TWY A CLSD');
  });
});
