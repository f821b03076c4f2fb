import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { reviewBriefing } from '@/core/review/review-briefing';

import { press, see, updateData } from '../../support/app';
import {
  metar,
  notam,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
} from '../../support/briefed-flight';
import { addChart, publishOpsNotice, publishText } from '../../support/ground';
import { givePicturesSize } from '../../support/pictures';

jest.mock('@/core/review/review-briefing', () => ({
  reviewBriefing: jest.fn(jest.requireActual('@/core/review/review-briefing').reviewBriefing),
}));

const AIRFIELDS = ['EGPH', 'LPFR', 'LEZL'];

const listed = () =>
  screen.queryAllByLabelText(/^(Warning|Caution|Not known), /).map(({ props }) => props.accessibilityLabel);

let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay();
  await publishText('', { kinds: ['NOTAM', 'SNOWTAM'], places: AIRFIELDS });
  await publishText('', { kinds: ['FIR_NOTAM', 'ASHTAM', 'SIGMET'], places: ['EGPX', 'LPPC'] });
});

test('among 2,000 NOTAMs, the destination runway closed at arrival is the first thing on Briefing', async () => {
  const cranes = range(1, 1998).map((serial) =>
    notam(serial, `CRANE ${serial} ERECTED`, { place: AIRFIELDS[serial % 3], code: 'QOBCE' }),
  );
  await publish(
    ...AIRFIELDS.map((icao) => metar(icao, '0200 FG VV001')),
    ...cranes,
    runwayClosure(1998, { place: 'EGPH' }),
    runwayClosure(1999, { place: 'LEZL' }),
    runwayClosure(2000, { from: '2701151300', to: '2701151400' }),
  );

  await openUpdatedBriefing(flightId);

  expect(listed()[0]).toMatch('Warning, LPFR runway 10/28 closed');
}, 180_000);

test('a closure is one tap from its NOTAM', async () => {
  await publish(runwayClosure(7));
  await openUpdatedBriefing(flightId);

  await press(/^Warning, LPFR runway 10\/28 closed/);

  await see('LPFR NOTAM A0007/27');
});

test('with nothing to list it still sends the pilot to the briefing', async () => {
  await openUpdatedBriefing(flightId);

  await see('Nothing flagged. Read the whole briefing before you sign.');
});

describe('a long list', () => {
  beforeEach(async () => {
    await publish(
      ...AIRFIELDS.flatMap((place, index) => [
        metar(place, '0200 FG VV001'),
        runwayClosure(index + 1, { place }),
      ]),
    );
    await openUpdatedBriefing(flightId);
  });

  test('is capped on the checklist', () => {
    expect(listed()).toHaveLength(3);
  });

  test('counts the warnings left out, and opens whole', async () => {
    await press('See all 6 · 3 more warnings');

    expect(listed()).toHaveLength(6);
  });
});

test('the briefing is not judged again for a clock tick, another page or an entry', async () => {
  const app = await openUpdatedBriefing(flightId);
  jest.mocked(reviewBriefing).mockClear();

  await app.passTimeTo('08:01');
  await press('Weather');
  await app.back();
  await press('Recalculate');
  await press('Save recalculation');

  expect(reviewBriefing).not.toHaveBeenCalled();
});

describe('a change opens at its own source', () => {
  async function openChangesAfter(publishMore) {
    const app = await openUpdatedBriefing(flightId);
    await publishMore(app);
    await updateData();
    await app.openPage('changes');
    return app;
  }

  test('a chart', async () => {
    givePicturesSize(800, 600);
    const app = await openChangesAfter(() => addChart(flightId, { title: 'Wind FL340' }));
    await press(/New: Wind FL340/);
    expect(app.pathname()).toContain('/chart/');
  });

  test('an ops notice, above a newer one', async () => {
    await openChangesAfter(async (app) => {
      await publishOpsNotice({ title: 'De-icing', body: 'Use pad 2' });
      await app.passTimeTo('08:05');
      await publishOpsNotice({ title: 'Catering', body: 'Loads late' });
    });
    await press(/New: De-icing/);
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Ops notices',
      'De-icing',
      'Catering',
    ]);
  });
});
