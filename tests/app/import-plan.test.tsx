import { act, screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/flights/import/waiting-file';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see, type App } from '../support/app';
import { resetGround, storedDocuments } from '../support/ground';
import { CAPTAIN } from '../support/people';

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

test('an oversized file is refused without being read', async () => {
  const read = jest.fn();
  await launchApp({ services: { pickPlanFile: async () => ({ name: 'huge.eff', sizeBytes: 30e6, read }) } });

  await press('Import plan');

  await see(/20 MB/);
  expect(read).not.toHaveBeenCalled();
});

test('a plan whose sums fail says which', async () => {
  const app = await launchApp();

  await importFile(app, planXml().replace('>12000<', '>12500<'));

  await see('This plan does not add up');
  expect(screen.getByText(/Block fuel is 12,500 kg/)).toBeVisible();
});

describe('a second plan with the same number and date', () => {
  async function importTwice(second: Parameters<typeof planXml>[0]) {
    const app = await launchApp();
    await importFile(app, planXml());
    await importFile(app, planXml({ ofpNumber: '2', computedUtc: '2027-01-15T07:45:00.000Z', ...second }));
    await see('Replace CK101 on Fri 15 Jan?');
  }

  test('shows both plan times', async () => {
    await importTwice({});

    expect(screen.getByText('15 Jan 07:00Z')).toBeVisible();
    expect(screen.getByText('15 Jan 07:45Z')).toBeVisible();
  });

  test('cannot be kept beside the first when the airports are the same', async () => {
    await importTwice({});

    expect(screen.queryByText('Keep both')).toBeNull();
  });

  test('becomes the flight’s new plan on Replace', async () => {
    await importTwice({});

    await press('Replace');
    await press(/CK101/);

    expect(await screen.findByText('New flight plan: OFP 2')).toBeVisible();
  });

  test('changes nothing on Cancel', async () => {
    await importTwice({ dest: 'LEZL' });

    await press('Cancel');

    expect(screen.getByRole('button', { name: /CK101/ })).toHaveTextContent(/LPFR/);
  });

  test('is a flight of its own on Keep both', async () => {
    await importTwice({ dest: 'LEZL' });

    await press('Keep both');

    expect(screen.getAllByText('CK101')).toHaveLength(2);
  });
});

describe('a file that another app opens in Chocks', () => {
  const bytes = Uint8Array.from(Buffer.from(planXml({ flightNumber: 'CK777' })));
  const services = {
    openedFile: () => ({ name: 'plan.xml', sizeBytes: bytes.length, read: async () => bytes }),
  };
  const openIt = () => act(async () => redirectSystemPath({ path: 'content://mail/7', initial: false }));

  test('is imported, whichever screen is open', async () => {
    const app = await launchApp({ services });
    await app.open('/minima');
    await openIt();
    await see('CK777');
  });

  test('waits for the sign-in', async () => {
    const app = await launchApp({ pilot: null, services });
    await openIt();
    await act(() => app.runtime.signIn(CAPTAIN.email, CAPTAIN.password));
    await see('CK777');
  });
});
