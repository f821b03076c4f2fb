import { screen } from '@testing-library/react-native';

import { press, see, type, updateData } from '../../support/app';
import { metar, openUpdatedBriefing, publish, publishFineDay } from '../../support/briefed-flight';
import { asOps } from '../../support/ground';

const OVERRIDE_MARK = /^By your lower minima/;

let app;

beforeEach(async () => {
  const flightId = await publishFineDay();
  await publish(metar('LPFR', '1200 BR BKN020'));
  app = await openUpdatedBriefing(flightId);
  await app.open('/minima');
});

async function addOverride(icao: string, field: string, value: string) {
  await press('Add override');
  await type('Airfield', icao);
  await type(field, value);
  await press('Save override');
}

test('the company’s minima are listed', async () => {
  await see('800 m / 200 ft');
  await see('1,500 m / 500 ft');
});

test('a stricter override colours the weather, and says so', async () => {
  await addOverride('lpfr', 'Red visibility', '1500');

  await app.openPage('weather');

  await see('Red · 1,200 m');
  await see('By your higher minima, company amber');
});

test('an override below the company’s is marked where it decides a colour', async () => {
  await addOverride('*', 'Amber visibility', '1,000');

  await app.openPage('weather');

  await see('Green · 1,200 m');
  expect(screen.getAllByText(OVERRIDE_MARK)).toHaveLength(1);
});

test('the checklist marks a chip that a lower override decided', async () => {
  await addOverride('LPFR', 'Amber visibility', '1000');

  await app.back();

  await see('LPFR by your lower minima');
});

test.each([
  ['Amber visibility', '799'],
  ['Amber ceiling', '199'],
])('%s below red is refused', async (field, value) => {
  await addOverride('LPFR', field, value);

  await see(`${field} must be at or above red`);
});

describe('an override', () => {
  beforeEach(() => addOverride('LPFR', 'Red visibility', '1300'));

  test('can be edited', async () => {
    await press('LPFR');
    await type('Red ceiling', '300');
    await press('Save override');

    await see('1,300 m / 300 ft');
  });

  test('can be removed', async () => {
    await press('LPFR');
    await press('Remove override');
    await press('Remove');

    await see('No overrides');
  });

  test('is not replaced by adding its airfield again', async () => {
    await addOverride('LPFR', 'Red visibility', '900');

    await see('You already have this override. Edit it from the list.');
  });
});

describe('a new override for an airfield with company minima of its own', () => {
  beforeEach(async () => {
    await asOps('setMinima', {
      icao: 'LPFR',
      thresholds: { redVisM: 2000, redCeilFt: 600, amberVisM: 4000, amberCeilFt: 900 },
    });
    await app.back();
    await updateData();
    await app.open('/minima');
  });

  test('starts from those', async () => {
    await addOverride('LPFR', 'Red ceiling', '700');
    await see('2,000 m / 700 ft');
  });

  test('keeps a figure that was typed before the airfield', async () => {
    await press('Add override');
    await type('Red ceiling', '700');
    await type('Airfield', 'LPFR');
    await press('Save override');
    await see('2,000 m / 700 ft');
  });
});
