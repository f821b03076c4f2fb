import { screen } from '@testing-library/react-native';

import { Refusal } from '@/core/aviation/refusal';

import { launchApp, press, see } from '../support/app';
import { resetGround } from '../support/ground';
import { memoryDevice } from '../support/memory-device';
import { CAPTAIN } from '../support/people';

test('data from a newer version asks for an update', async () => {
  const device = memoryDevice();
  device.services.openStore('device').set('format', '99');

  await launchApp({ pilot: null, device });

  expect(screen.getByText(/A newer version of Chocks saved the data/)).toBeVisible();
});

test('storage that could not be opened can be tried again', async () => {
  const device = memoryDevice();
  device.beforeWrite = jest.fn().mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await launchApp({ pilot: null, device });
  await see('Chocks can’t open its data');

  await press('Try again');

  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});

test('a damaged record is reported until the pilot has checked', async () => {
  await resetGround();
  const app = await launchApp();
  app.device.services.openStore('outbox').set(`${CAPTAIN.id}/lost`, '{"id":');
  await app.restart();

  await press('1 saved record could not be read');
  await press('I have checked');

  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('storage from another phone’s backup can be erased, after a question', async () => {
  const device = memoryDevice();
  let isLost = true;
  const openStore = (name) => {
    if (isLost) throw new Refusal('The key can’t be read.');
    return device.services.openStore(name);
  };
  await launchApp({
    pilot: null,
    device,
    services: { openStore, lostStorage: { isLost: () => isLost, erase: () => (isLost = false) } },
  });
  await press('Start afresh');
  await press('Erase and start afresh');
  await see('Sign in');
});
