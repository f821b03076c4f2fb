import { screen } from '@testing-library/react-native';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see, type App } from '../support/app';
import { resetGround, storedDocuments } from '../support/ground';

async function importFile(app: App, content: string) {
  app.choosePlanFile(content);
  await press('Import plan');
}

beforeEach(() => resetGround('2027-01-15T08:00:00.000Z'));

test('acceptance 1: with no flights, the list shows the empty message and Import plan', async () => {
  await launchApp();

  expect(screen.getByText('No flights. Import a plan or refresh.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import plan' })).toBeEnabled();
});

test('acceptance 2: a valid file becomes an assigned flight with its waypoints', async () => {
  const app = await launchApp();

  await importFile(app, planXml());

  expect(await screen.findByText('Assigned')).toBeVisible();
  await press(/CK101/);
  await press('Trip');
  await press('NavLog');
  for (const ident of ['ALDER', 'BIRCH', 'CEDAR']) expect(await screen.findByText(ident)).toBeVisible();
});

test('acceptance 3: a malformed file is refused and adds no flight', async () => {
  const app = await launchApp();

  await importFile(app, planXml().slice(0, 900));

  expect(await screen.findByText('Invalid flight plan file')).toBeOnTheScreen();
  await app.restart();
  expect(screen.getByText('No flights. Import a plan or refresh.')).toBeVisible();
});

test('a plan imported offline reaches the ground on reconnecting', async () => {
  const app = await launchApp();
  await app.setOnline(false);
  await importFile(app, planXml());
  await see('Not sent yet');

  await app.setOnline(true);
  await app.sent();

  expect(await storedDocuments('flights')).toMatchObject([{ flightNumber: 'CK101' }]);
});
