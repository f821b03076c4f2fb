import { act, screen } from '@testing-library/react-native';

import { opsFlightId } from '@/core/records/flight/flight-record';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see, type, updateData } from '../../support/app';
import { openBriefing, publishFineDay } from '../../support/briefed-flight';
import { asOps, publishPlan } from '../../support/ground';
import { CAPTAIN } from '../../support/people';
import { at, ofp } from '../../support/trip-entries';

let app;

beforeEach(async () => {
  const plan = { zfwKg: 58_000, taxiKg: 150, tripKg: 8000, extraKg: 0 };
  app = await openBriefing(await publishFineDay(plan));
  await press('Recalculate');
});

async function typeLoad(zfw: string, block: string, taxi: string) {
  await type('Zero fuel weight', zfw);
  await type('Block fuel', block);
  await type('Taxi fuel', taxi);
}

test('acceptance 5: offline, the load gives TOW 71800, LW 63800 and margin 1300', async () => {
  await app.setOnline(false);

  await typeLoad('60000', '12000', '200');

  expect(screen.getByLabelText(/^Takeoff weight, 71,800 kg/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Landing weight, 63,800 kg/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Fuel margin, 1,300 kg/)).toBeOnTheScreen();
});

test('a figure with decimals is refused under its field', async () => {
  await type('Zero fuel weight', '60.5');

  await see('Enter whole kg, with no decimals');
});

test('no result stays beside a figure that cannot be read', async () => {
  await type('Zero fuel weight', '60.5');

  expect(screen.queryByLabelText(/^Takeoff weight/)).toBeNull();
});

test('lowering block fuel to the taxi fuel is refused', async () => {
  await type('Block fuel', '150');

  await see('Taxi fuel must be less than block fuel');
});

test('an exceeded limit warns as it is typed', async () => {
  await typeLoad('62 400', '12,000', '200');

  await see('Landing weight is 200 kg above MLW');
});

test('a zero fuel weight with a digit missing is cautioned, although it is inside every limit', async () => {
  await type('Zero fuel weight', '5850');

  await see('Zero fuel weight: 5,850 kg is far from the planned 58,000 kg. Is a digit missing?');
});

test('a saved excess leads Needs attention', async () => {
  await typeLoad('62400', '12000', '200');
  await press('Save recalculation');

  await app.back();

  expect(screen.getByLabelText(/^Warning, Landing weight is 200 kg above MLW/)).toBeOnTheScreen();
});

test('saved recalculations are listed newest first', async () => {
  await press('Save recalculation');
  await type('Zero fuel weight', '59000');
  await press('Save recalculation');

  const weights = screen.getAllByLabelText(/^ZFW, /).map(({ props }) => props['aria-label']);
  expect(weights).toEqual(['ZFW, 59,000 kg', 'ZFW, 58,000 kg']);
});

test('leaving with unsaved figures asks first', async () => {
  await type('Zero fuel weight', '59000');

  await app.back();

  await see('Discard your changes?');
});

test('a save that the phone cannot store is not shown as saved', async () => {
  app.device.beforeWrite = () => {
    throw new Error('No space left on device');
  };

  await press('Save recalculation');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText('Saved for this plan')).toBeNull();
});

test('a new plan starts without the old plan’s recalculation', async () => {
  await press('Save recalculation');
  await app.back();
  await app.passTimeTo('08:30');
  await publishPlan(planXml({ ofpNumber: '2', computedUtc: at('08:20') }));

  await updateData();

  await see('The fuel order of 10,650 kg was for another plan, and needs redoing');
  await press('Recalculate');
  expect(screen.getByLabelText(/^Fuel margin, 1,300 kg/)).toBeOnTheScreen();
});

test('a mistyped zero fuel weight keeps its caution once saved', async () => {
  await type('Zero fuel weight', '5850');
  await press('Save recalculation');
  await app.back();
  expect(screen.getByLabelText(/^Caution, Zero fuel weight: 5,850 kg is far from/)).toBeOnTheScreen();
});

test('a plan that arrives while the form is open brings its own figures', async () => {
  await app.passTimeTo('08:30');
  const flightId = await publishPlan(planXml({ ofpNumber: '2', computedUtc: at('08:20'), zfwKg: 57_000 }));
  await act(() => app.session.sync.updateData(flightId));
  expect(screen.getByDisplayValue('57000')).toBeOnTheScreen();
});

test('it is read-only for a pilot who was taken off the flight', async () => {
  await app.passTimeTo('08:30');
  await asOps('unassign', { flightId: opsFlightId(ofp(1).header), crew: [CAPTAIN.email] });

  await act(() => app.session.sync.refreshFlights());

  await see('Read-only: you are no longer on this flight’s crew.');
});
