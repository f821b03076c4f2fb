import { screen } from '@testing-library/react-native';

import { press, see } from '../../support/app';
import { metar, openUpdatedBriefing, publish, publishFineDay, taf } from '../../support/briefed-flight';
import { asOps } from '../../support/ground';

let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay({ enroute: ['LEST'] });
});

async function openWeather() {
  const app = await openUpdatedBriefing(flightId);
  await press('Weather');
  return app;
}

test('acceptance 4: a METAR with 1200 m is amber under minima of 800 m and 1500 m', async () => {
  const thresholds = { redVisM: 800, redCeilFt: 200, amberVisM: 1500, amberCeilFt: 500 };
  await asOps('setMinima', { icao: '*', thresholds });
  await publish(metar('LPFR', '1200 BR BKN020'));

  await openWeather();

  expect(screen.getByText('Amber · 1,200 m')).toBeOnTheScreen();
});

test('airfields are grouped by role', async () => {
  await openWeather();

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Weather', 'Departure', 'Destination', 'Alternate', 'En-route']);
});

test('an airfield with no METAR is grey and says why', async () => {
  await openWeather();

  expect(screen.getByText('Grey · METAR not received')).toBeOnTheScreen();
});

test('a METAR and its feed age with the clock', async () => {
  await publish(metar('LPFR', 'CAVOK', '0750'));
  const app = await openWeather();

  await app.passTimeTo('08:25');

  expect(screen.getByText('Observed 35 min ago · published 25 min ago')).toBeOnTheScreen();
});

test('a line cannot break between a sign and its weather', async () => {
  await publish(metar('LPFR', '4000 -SN BKN020'), taf('LPFR', '4000 -SN BKN020'));

  await openWeather();

  expect(screen.getAllByText(/ -\u2060SN /)).toHaveLength(2);
});

describe('fog forecast at arrival', () => {
  beforeEach(() => publish(taf('LPFR', '9999 SCT030 TEMPO 1512/1515 0400 FG')));

  test('shows on the forecast chip as a TEMPO', async () => {
    await openWeather();

    expect(screen.getByText('Green, TEMPO red · 400 m')).toBeOnTheScreen();
  });

  test('is marked in the raw TAF', async () => {
    await openWeather();

    expect(screen.getByLabelText(/^Decides the colour: TEMPO 1512\/1515 0400 FG/)).toBeOnTheScreen();
  });

  test('is one tap from Needs attention', async () => {
    await openUpdatedBriefing(flightId);

    await press(/^Warning, LPFR visibility/);

    await see(/^TEMPO 1512\/1515 0400 FG/);
  });
});
