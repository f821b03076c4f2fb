import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, type } from '../../support/app';
import { openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

const DELAY_93 = /Late inbound aircraft/;

async function addDelay(code, minutes) {
  await press('Add delay');
  await type('Code', code);
  await type('Minutes', minutes);
  await press('Save delay');
}

test('acceptance 9: the list follows a delay as it is added, edited and deleted', async () => {
  await openTrip('delays');

  await addDelay('93', '25');
  expect(screen.getByRole('button', { name: DELAY_93 })).toHaveTextContent(/93.*25 min/);

  await press(DELAY_93);
  await type('Minutes', '30');
  await press('Save delay');
  expect(screen.getByRole('button', { name: DELAY_93 })).toHaveTextContent(/93.*30 min/);

  await press(DELAY_93);
  await press('Delete delay');
  await press('Delete');
  expect(screen.getByText('No delays recorded')).toBeOnTheScreen();
});

test('says how much of a late departure is still unexplained', async () => {
  const { stamp } = await openTrip('log');
  await stamp('off-block', at('10:40'));
  await press('Delays');

  await addDelay('93', '25');

  expect(screen.getByText('15 min unexplained')).toBeOnTheScreen();
});

test('fills in a code that was found by a word', async () => {
  await openTrip('delays');
  await press('Add delay');

  await press('Find a code');
  await type('Search codes', 'icing');
  await press('75, Aircraft de-icing');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('75');
});

test('refuses minutes out of range', async () => {
  const { report } = await openTrip('delays');

  await addDelay('93', '1441');

  expect(screen.getByText('Enter whole minutes from 1 to 1440')).toBeOnTheScreen();
  expect((await report()).delays).toEqual([]);
});

test('lets a screen reader delete a delay without the swipe', async () => {
  await openTrip('delays');
  await addDelay('93', '25');

  const card = screen.getByRole('button', { name: DELAY_93 });
  await act(async () => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));

  expect(screen.getByText('No delays recorded')).toBeOnTheScreen();
});

test('a new delay offers the minutes still unexplained', async () => {
  const { stamp } = await openTrip('log');
  await stamp('off-block', at('10:18'));
  await press('Delays');
  await press('Add delay');

  await press('Use 18 minutes');

  expect(screen.getByDisplayValue('18')).toBeOnTheScreen();
});
