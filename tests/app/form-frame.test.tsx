import { act, fireEvent, screen } from '@testing-library/react-native';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see, type, type App } from '../support/app';
import { publishPlan, resetGround } from '../support/ground';

// What every form does, tried on the delay form.

let app: App;

beforeAll(async () => {
  await resetGround('2027-01-15T08:00:00.000Z');
  await publishPlan(planXml());
});

beforeEach(async () => {
  app = await launchApp();
  await app.setOnline(false);
  for (const control of ['CK101', 'Trip', 'Delays', 'Add delay']) await press(control);
  await type('Code', '93');
  await type('Minutes', '25');
});

test('going back asks first, and Keep editing keeps what was typed', async () => {
  await app.back();

  await press('Keep editing');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
});

test('Discard closes the form and saves nothing', async () => {
  await press('Close');

  await press('Discard');

  await screen.findByRole('tab', { name: 'Delays' });
  expect(app.session.stores.outbox.jobs()).toEqual([]);
});

test('a double tap saves once', async () => {
  const save = screen.getByRole('button', { name: /^Save/ });

  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));

  expect(app.session.stores.outbox.jobs()).toHaveLength(1);
});

test('a save that fails says why and keeps what was typed', async () => {
  app.device.freeBytes = 0;
  app.device.beforeWrite = () => {
    throw new Error('No space left on device');
  };

  await press(/^Save/);

  await see(/storage is full/);
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
});
