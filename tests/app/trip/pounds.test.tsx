import { fireEvent, screen } from '@testing-library/react-native';

import { formatMass } from '@/core/aviation/mass';

import { planXml } from '../../../dev/demo/plan-xml';
import { reportAsJson } from '../../../ops/report/json';
import { press, see, type } from '../../support/app';
import { enter, openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

// The default plan's figures, as pounds
const xml = planXml().replaceAll('unit="kg"', 'unit="lb"');

test('fuel is typed and shown in the plan’s pounds', async () => {
  await openTrip('log', { xml });

  await enter(/^Off-block fuel/, { fuel: '12137' });

  expect(screen.getByLabelText('Off-block fuel, 12,137 lb')).toHaveTextContent(/Plan 12,000 lb/);
});

test('the ground gets the same pounds, and whole kg for its totals', async () => {
  const trip = await openTrip('log', { xml });
  await enter(/^Off-block fuel/, { fuel: '12137' });

  const report = await trip.report();

  expect(formatMass(report.fuel.offBlockKg.actual, report.massUnit)).toBe('12,137 lb');
  expect(reportAsJson(report)).toMatchObject({ massUnit: 'lb', fuel: { offBlockKg: { actual: 5505 } } });
});

test('a figure that looks like kg is questioned', async () => {
  await openTrip('navlog', { xml, now: at('11:00') });

  await enter(/^ALDER/, { fuel: '4445' });

  await see('4,445 lb is far from the planned 9,800 lb. Is it in kg?');
});

test('a recalculation is worked in pounds', async () => {
  await openTrip('summary', { xml });
  await press('Recalculate');

  await type('Block fuel', '10699');

  expect(screen.getByText('Fuel is 1 lb short of trip and reserve')).toBeOnTheScreen();
});

test('"Always kg" shows the plan and what was typed in whole kg', async () => {
  const { app, flightId } = await openTrip('log', { xml });
  await enter(/^Off-block fuel/, { fuel: '12137' });
  await app.open('/settings');

  fireEvent(screen.getByLabelText('Always kg'), 'valueChange', true);

  await app.open(`/flights/${flightId}/trip/log`);
  expect(screen.getByLabelText('Off-block fuel, 5,505 kg')).toHaveTextContent(/Plan 5,443 kg/);
});
