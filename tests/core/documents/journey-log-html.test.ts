import { journeyLogHtml } from '@/core/documents/journey-log-html';
import { flightReport } from '@/core/records/report/flight-report';

import { printedSections, printedText } from '../../support/pdfs';
import { CAPTAIN, FIRST_OFFICER } from '../../support/people';
import {
  at,
  byFirstOfficer,
  delay,
  flightWith,
  fuel,
  line,
  ofp,
  recorded,
  time,
  timeOver,
} from '../../support/trip-entries';

function logOf(...bodies) {
  const report = flightReport({
    ...flightWith({ revision: ofp(1) }),
    entries: recorded(...bodies, { kind: 'close' }),
  });
  return journeyLogHtml(report, { kind: 'Journey log', flightKey: report, madeUtc: at('14:00') });
}

const sectionsOf = (...bodies) => printedSections(logOf(...bodies));

test('a waypoint reached early has a signed difference', () => {
  expect(sectionsOf(timeOver('ALDER', at('10:56'))).NavLog).toContain('ALDER 11:00Z 10:56Z −4 min');
});

test('an uplift of nothing is a figure, and fuel that was not recorded is not', () => {
  expect(sectionsOf(fuel('upliftKg', 0)).Fuel).toContain(
    'Uplift – 0 kg – Fuel at off-block 12,000 kg not recorded',
  );
});

test('a typed fuel used that differs from the gauges is flagged', () => {
  const sections = sectionsOf(
    fuel('fobOffBlockKg', 12000),
    fuel('fobOnBlockKg', 3700),
    fuel('fuelUsedKg', 8000),
  );

  expect(sections['To check']).toMatch(/CAUTION .* 8,300 kg/);
});

test('a late departure says how much of it the delays leave unexplained', () => {
  const sections = sectionsOf(time('offBlockUtc', at('10:30')), delay('first', '93', 25));

  expect(sections['To check']).toContain('CAUTION 5 min late with no delay code');
});

test('a diversion names both airports', () => {
  expect(printedText(logOf({ kind: 'arrival', value: 'LEZL' }))).toContain(
    'Arrival airport LEZL, diverted from LPFR',
  );
});

test('where the pilots differ, both figures are printed with their names', () => {
  const sections = sectionsOf(fuel('upliftKg', 5000), byFirstOfficer(fuel('upliftKg', 5200)));

  expect(sections['To check']).toContain(
    `Uplift differs: 5,200 kg (${FIRST_OFFICER.name}) against 5,000 kg (${CAPTAIN.name})`,
  );
});

test('a flight that nobody signed for says so', () => {
  expect(sectionsOf()['To check']).toContain('CAUTION Left unsigned');
});

test('typed text stays text', () => {
  const html = logOf(
    { kind: 'remark', field: 'remarks', value: 'RVR <550' },
    delay('first', '93', 5, '<i>late'),
  );

  expect(printedText(html)).toMatch(/<i>late .* RVR <550/);
});

test('the flight’s record is in the order that it happened', () => {
  const record = sectionsOf(
    line('b', 'clearance', at('09:50'), 'GOSAM1D squawk 4421'),
    line('a', 'deIcing', at('09:40'), 'Type IV 100/0'),
  )['Flight record'];

  expect(record).toMatch(/09:40Z De-icing Type IV 100\/0.*09:50Z Clearance GOSAM1D squawk 4421/);
});

test('the pilot who landed is named by their role on this flight', () => {
  const sections = sectionsOf(
    { kind: 'remark', field: 'landingBy', value: 'Captain' },
    { kind: 'logSignature' },
  );

  expect(sections['Crew and flight']).toContain(`Landing flown by: ${CAPTAIN.name} (Captain)`);
});

test('a signature says when the other pilot changed the log after it', () => {
  const sections = sectionsOf({ kind: 'logSignature' }, byFirstOfficer(fuel('upliftKg', 900)));

  expect(sections['Sign-off and close']).toContain(
    `Commander’s signature: ${CAPTAIN.name} · 15 Jan 10:00Z · the log has changed since`,
  );
});
