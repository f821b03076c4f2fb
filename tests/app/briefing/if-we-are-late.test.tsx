import { screen } from '@testing-library/react-native';

import { press, see } from '../../support/app';
import {
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
  taf,
} from '../../support/briefed-flight';

const CLOSURE = 'LPFR runway 10/28 closed';

let app;

// Planned to land at 13:15. The runway closes and the fog comes at 15:00.
beforeEach(async () => {
  const flightId = await publishFineDay();
  await publish(
    runwayClosure(1, { from: '2701151500' }),
    taf('LPFR', 'CAVOK FM151500 00000KT 0300 FG VV001'),
  );
  app = await openUpdatedBriefing(flightId);
});

async function supposeTwoHoursLate() {
  await press('If we are late');
  await press('2 h 00 late, lands 15:15Z');
}

test('a delay brings up the closure that we would then meet', async () => {
  await supposeTwoHoursLate();

  await see(CLOSURE);
});

test('Weather judges the forecast for the delay, and says that it does', async () => {
  await supposeTwoHoursLate();

  await press('Weather');

  await see('Red · 300 m');
  await see('As if 2 h 00 late');
});

test('one tap goes back to the planned times', async () => {
  await supposeTwoHoursLate();

  await press('Back to planned times');

  expect(screen.queryByText(CLOSURE)).toBeNull();
});

test('choosing a delay writes nothing to the phone', async () => {
  app.device.beforeWrite = jest.fn();

  await supposeTwoHoursLate();

  expect(app.device.beforeWrite).not.toHaveBeenCalled();
});

test('the delay ends when the pilot leaves the flight', async () => {
  await supposeTwoHoursLate();

  await app.back();
  await app.openPage('briefing');

  expect(screen.queryByText('As if 2 h 00 late')).toBeNull();
});

describe('after off-block', () => {
  async function goOffBlockAt(time: string) {
    await app.passTimeTo(time);
    await press('Trip');
    await press(/Set current time.*off-block/i);
    await press('Briefing');
  }

  test('the actual time is used unasked', async () => {
    await goOffBlockAt('11:30');

    await see(CLOSURE);
  });

  test('the actual time replaces a delay that was chosen', async () => {
    await supposeTwoHoursLate();

    await goOffBlockAt('10:05');

    await see('For off-block at 10:05Z');
    expect(screen.queryByText(CLOSURE)).toBeNull();
  });
});

describe('2 h 20 past the departure time, with no off-block', () => {
  beforeEach(() => app.passTimeTo('12:20'));

  test('the flight is judged from now', async () => {
    await see(CLOSURE);
  });

  test('the briefing says so', async () => {
    await press('Weather');
    await see('Judged for off-block at 12:20Z, 2 h 20 late');
  });

  test('a supposed delay comes on top', async () => {
    await press('If we are late');
    await press('2 h 50 late, lands 16:05Z');
    await see('As if 2 h 50 late');
  });
});
