import { screen } from '@testing-library/react-native';

import { press, type } from '../../support/app';
import { openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

async function recalculateWith(zfw) {
  await press('Recalculate');
  await type('Zero fuel weight', zfw);
  await press('Save recalculation');
}

test('shows a recalculation made offline beside the plan', async () => {
  const { app } = await openTrip('summary');
  await app.setOnline(false);

  await recalculateWith('61000');

  expect(screen.getByLabelText('TOW, Plan 71,800 kg, Recalculated 72,800 kg')).toBeOnTheScreen();
});

test('warns of a limit that the latest recalculation exceeds', async () => {
  await openTrip('summary');

  await recalculateWith('62400');

  expect(screen.getByText('Landing weight is 200 kg above MLW')).toBeOnTheScreen();
});

test('holds the actual times against the estimated ones', async () => {
  const { stamp } = await openTrip('log');
  await stamp('takeoff', at('10:22'));

  await press('Summary');

  expect(screen.getByLabelText('Takeoff, Plan 10:15Z, Actual 10:22Z, Difference +7 min')).toBeOnTheScreen();
});
