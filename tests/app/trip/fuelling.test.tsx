import { act, screen } from '@testing-library/react-native';

import { opsFlightId } from '@/core/records/flight/flight-record';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see, type } from '../../support/app';
import { openBriefing, publishFineDay } from '../../support/briefed-flight';
import { publishPlan, readReport } from '../../support/ground';
import { CAPTAIN } from '../../support/people';
import { enter, openTrip } from '../../support/trip-app';
import { at, fuel, ofp, time } from '../../support/trip-entries';

describe('a fuel order of 12,600 kg for weather', () => {
  let app;

  beforeEach(async () => {
    app = await openBriefing(await publishFineDay());
    await press('Recalculate');
    await type('Block fuel', '12600');
    await press('Reason: Weather');
    await press('Save recalculation');
    await app.back();
  });

  test('is what Sign off shows', async () => {
    await press('Sign off');

    await see('Fuel order 12,600 kg');
    expect(screen.getByText('+600 kg on the plan (weather)')).toBeOnTheScreen();
    expect(screen.queryByText(/block 12,000/)).toBeNull();
  });

  test('is what the Log expects', async () => {
    await press('Trip');

    expect(screen.getByLabelText(/^Off-block fuel/)).toHaveTextContent(/Order 12,600 kg/);
  });

  test('reaches the ground before departure', async () => {
    await app.sent();

    const { fuelOrder } = await readReport(opsFlightId(ofp(1).header));
    expect(fuelOrder).toMatchObject({ blockFuelKg: 12_600, extraReason: 'Weather', pilotName: CAPTAIN.name });
  });
});

test('extra fuel is added in minutes of holding', async () => {
  await openTrip('summary');
  await press('Recalculate');

  await press('5 minutes more');
  await press('5 minutes more');

  expect(screen.getByDisplayValue('12334')).toBeOnTheScreen();
  await see('+334 kg · 10 min');
});

test('uplift is recorded as the receipt gives it', async () => {
  const { report } = await openTrip('log');

  await press(/^Uplift/);
  await press('Litres');
  await type('Uplift', '4900');
  await type('Density', '0.803');
  await type('Receipt number', 'A-55120');
  await press('Save');

  expect(await report()).toMatchObject({
    fuel: { upliftKg: 3935 },
    refuelling: { volume: { amount: 4900, unit: 'litres', density: 0.803 }, receipt: 'A-55120' },
  });
});

test('an uplift that does not explain the off-block fuel is a caution on the Log', async () => {
  await openTrip('log');
  await press(/^Uplift/);
  await type('Fuel before refuelling', '3700');
  await type('Uplift', '900');
  await press('Save');

  await enter(/^Off-block fuel/, { fuel: '12000' });

  await see('Off-block fuel is 7,400 kg more than the fuel before plus the uplift');
});

describe('the fuel left after the pilot’s last sector', () => {
  async function openUpliftAfter(inbound) {
    const { app } = await openTrip('log');
    const inboundId = await publishPlan(
      planXml({ flightNumber: 'CK100', stdUtc: at('04:00'), dep: 'LPFR', dest: 'EGPH', ...inbound }),
    );
    await act(() => app.session.sync.refreshFlights());
    await act(async () =>
      app.session.sync.record(inboundId, time('onBlockUtc', at('07:20')), fuel('fobOnBlockKg', 3700)),
    );
    await press(/^Uplift/);
  }

  test('is filled in only when asked for', async () => {
    await openUpliftAfter({});
    expect(screen.queryByDisplayValue('3700')).toBeNull();

    await press('Use 3,700 kg');

    expect(screen.getByDisplayValue('3700')).toBeOnTheScreen();
  });

  test('is not offered from another aircraft', async () => {
    await openUpliftAfter({ registration: 'G-CHKB' });

    expect(screen.queryByText('Use 3,700 kg')).toBeNull();
  });
});
