import { screen } from '@testing-library/react-native';

import { press, see, type } from '../../support/app';
import {
  notam,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
} from '../../support/briefed-flight';
import { publishText } from '../../support/ground';

const CRANE = notam(1, 'CRANE ERECTED 1NM EAST OF AD', { code: 'QOBCE' });
const SNOWTAM =
  'SWLP0012 LPFR 01150730\n(SNOWTAM 0012\nLPFR\n01150730 10 5/3/1 100/100/100 NR/06/NR WET/WET SNOW/ICE)';
const SIGMET =
  'LPPC SIGMET 2 VALID 150900/151300 LPPT-\nLPPC LISBON FIR SEV TURB FCST N OF N40 FL300/380 STNR NC=';

const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay();
});

describe('an airfield', () => {
  async function openDestination() {
    await openUpdatedBriefing(flightId);
    await press('Weather');
    await press('LPFR');
  }

  test('lists its worst notice first, and those not in force last', async () => {
    await publish(CRANE, notam(2, 'AD CLSD', { code: 'QFALC', from: '2701152200' }), runwayClosure(3));

    await openDestination();

    expect(headings()).toEqual([
      'LPFR',
      'In force around our time',
      'Runway 10/28 closed',
      'Obstacle',
      'Not in force around our time',
      'Aerodrome closed',
    ]);
  });

  test('leads a card with the text, and leaves out the coded lines', async () => {
    await publish(CRANE);
    await openDestination();
    await see('CRANE ERECTED 1NM EAST OF AD');
    expect(screen.queryByText(/QOBCE/)).toBeNull();
  });

  test('shows the whole message after one tap', async () => {
    await publish(CRANE);
    await openDestination();
    await press(/^Whole message, /);
    await see(/^A0001\/27 NOTAMN/);
  });

  test('is searched in plain words', async () => {
    await publish(CRANE, runwayClosure(2));
    await openDestination();

    await type('Search notices', 'runway closed');

    expect(headings()).toEqual(['LPFR', 'In force around our time', 'Runway 10/28 closed']);
  });

  test('says when a search finds nothing', async () => {
    await publish(CRANE);
    await openDestination();

    await type('Search notices', 'volcano');

    await see('No match');
  });

  test('shows runway condition codes by thirds', async () => {
    await publish(SNOWTAM);

    await openDestination();

    const thirds = screen.getAllByLabelText(/ third, /).map(({ props }) => props['aria-label']);
    expect(thirds).toEqual(['First third, 5, Good', 'Middle third, 3, Medium', 'Last third, 1, Poor']);
  });

  test('says "none in force" only of a set that ops published as complete', async () => {
    await publishText('', { kinds: ['SNOWTAM'], places: ['LPFR'] });

    await openDestination();

    await see('SNOWTAM: none in force');
    await see('NOTAM: not received');
  });
});

describe('Area', () => {
  test('lists SIGMET and NOTAM under their FIR', async () => {
    await publish(SIGMET, notam(1, 'MAST ERECTED', { place: 'LPPC', code: 'QOBCE', scope: 'E' }));
    await openUpdatedBriefing(flightId);

    await press('Area');

    expect(headings()).toEqual([
      'Area',
      'EGPX FIR',
      'LPPC FIR',
      'In force around our time',
      'Severe turbulence',
      'Obstacle',
    ]);
  });

  test('narrows to one FIR', async () => {
    await publish(SIGMET);
    await openUpdatedBriefing(flightId);
    await press('Area');

    await press('EGPX');

    expect(headings()).toEqual(['Area', 'EGPX FIR']);
  });

  test('says so when no FIR is known', async () => {
    await openUpdatedBriefing(await publishFineDay({ firs: [] }));

    await press('Area');

    await see('No FIRs are known for this route');
  });
});
