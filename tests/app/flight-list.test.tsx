import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see, type App } from '../support/app';
import { asOps, publishPlan, publishText, resetGround, setGroundTime } from '../support/ground';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';

let firstId: string;
let secondId: string;

function close(app: App, flightId: string) {
  const { revisionId } = app.session.stores.flights.get(flightId)!.revisions[0];
  const onBlock = {
    kind: 'time',
    field: 'onBlockUtc',
    value: '2027-01-15T07:59:00.000Z',
    revisionId,
  } as const;
  return act(async () => {
    app.session.sync.record(flightId, onBlock);
    app.session.sync.record(flightId, { kind: 'close' });
  });
}

const cardOf = (flightNumber: string) => screen.getByRole('button', { name: flightNumber });

beforeEach(async () => {
  await resetGround('2027-01-15T08:00:00.000Z');
  firstId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
  secondId = await publishPlan(planXml({ flightNumber: 'CK102', stdUtc: '2027-01-15T15:00:00.000Z' }));
  setGroundTime('2027-01-15T08:01:00.000Z');
});

test('the next flight shows its STD and the time to go', async () => {
  await launchApp();

  expect(cardOf('CK101')).toHaveTextContent(/STD 10:00Z.*in 2 h 00/);
});

test('a row shows the time, number, route and state', async () => {
  await launchApp();

  expect(cardOf('CK102')).toHaveTextContent(/15:00Z.*CK102.*EGPH → LPFR.*Assigned/);
});

test('the next step after Update data opens the briefing', async () => {
  const app = await launchApp();

  await press('Update data');
  await press('Review and sign');

  expect(app.pathname()).toBe(`/flights/${firstId}/briefing`);
});

describe('with 1,200 m at the destination', () => {
  beforeEach(() => publishText('METAR LPFR 150750Z 27008KT 1200 BR SCT020 09/08 Q1021'));

  test('the next flight shows it amber', async () => {
    await launchApp();

    await press('Update data');

    expect(await screen.findByLabelText('LPFR, Amber')).toBeVisible();
  });

  test('a green that the pilot’s lower minima decided is marked', async () => {
    const app = await launchApp();
    const value = { redVisM: 500, redCeilFt: 100, amberVisM: 1000, amberCeilFt: 300 };
    await act(async () => app.session.sync.record(null, { kind: 'minima', icao: 'LPFR', value }));

    await press('Update data');

    expect(await screen.findByText('LPFR by your lower minima')).toBeVisible();
  });
});

test('one press updates all of the day’s open flights', async () => {
  await launchApp();

  await press('Update the day’s 2 flights');

  await see('2 flights updated');
  expect(screen.getAllByText('Briefed')).toHaveLength(2);
});

test('pulling the list brings a newly assigned flight', async () => {
  await launchApp();
  await publishPlan(planXml({ flightNumber: 'CK103', stdUtc: '2027-01-16T06:00:00.000Z' }));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(cardOf('CK103')).toBeVisible();
});

test.each([
  ['Open', ['CK101']],
  ['Closed', ['CK102']],
  ['All', ['CK101', 'CK102']],
])('the %s filter shows %p', async (filter, shown) => {
  await close(await launchApp(), secondId);

  await press(filter);

  expect(screen.getAllByText(/^CK10\d$/).map((text) => text.props.children)).toEqual(shown);
});

test('a closed row has one font colour, even with an unsent mark', async () => {
  const app = await launchApp();
  await app.setOnline(false);

  await close(app, secondId);

  expect(cardOf('CK102')).toHaveTextContent(/Closed.*Not sent yet/);
  for (const text of within(cardOf('CK102')).getAllByText(/\w/))
    expect(text.props.className).toContain('text-quiet');
});

test.each([
  ['Cancelled', () => asOps('setCancelled', { flightId: firstId, isCancelled: true })],
  ['Reassigned', () => asOps('unassign', { flightId: firstId, crew: [CAPTAIN.email] })],
])('a flight marked %s gives way to the next one', async (mark, change) => {
  await launchApp();
  await change();

  await press('Refresh flights');

  await see(mark);
  expect(cardOf('CK102')).toHaveTextContent(/STD 15:00Z/);
});
