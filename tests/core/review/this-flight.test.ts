import { at, between, notam } from '../readers/messages/messages';
import { attentionFor, briefingWith, reviewOf, revision, revisionWith } from './flight';

test("green weather below the plan's minima is a warning", () => {
  const plan = revisionWith('LEZL', { requiredVisibilityM: 6000, requiredCeilingFt: 1645 });
  expect(attentionFor(plan, 'METAR LEZL 150850Z 3000 RA OVC008')).toMatchObject([
    {
      level: 'warning',
      title: 'LEZL visibility 3,000 m (plan needs 6,000 m), ceiling 800 ft (plan needs 1,645 ft)',
      detail: 'Alternate · observed 08:50Z',
    },
  ]);
});

test('the crosswind allows for the variation on the last leg', () => {
  const lastLeg = { ...revision.waypoints.at(-1), trackTrueDeg: 350, trackMagneticDeg: 20 };
  const plan = {
    ...revisionWith('LPFR', { plannedRunway: '19' }),
    waypoints: [revision.waypoints[0], lastLeg],
  };
  expect(attentionFor(plan, 'METAR LPFR 150850Z 28045G60KT 9999 +TSRA FEW030CB')).toMatchObject([
    {
      level: 'caution',
      title: 'LPFR thunderstorm, crosswind 52 kt, tailwind 30 kt, wind 60 kt',
      detail: 'Destination · runway 19 · observed 08:50Z',
    },
  ]);
});

test('a METAR and a TAF that agree are one item', () => {
  const reports = ['METAR LPFR 150850Z 9999 TS NSC', 'TAF LPFR 150500Z 1506/1606 9999 TS NSC'];
  expect(attentionFor(revision, ...reports)).toMatchObject([
    { detail: 'Destination · observed 08:50Z · forecast 12:15–14:15Z' },
  ]);
});

test('weather at different times names each time', () => {
  const taf = 'TAF LPFR 150500Z 1506/1606 27030KT CAVOK TEMPO 1513/1515 TS';
  expect(attentionFor(revision, taf)[0].detail).toBe(
    'Destination · thunderstorm TEMPO 13:00–15:00Z · wind forecast 12:15–14:15Z',
  );
});

test('a MEL item is a caution that opens the plan', () => {
  const defects = [{ kind: 'MEL', reference: '32-42-01', title: 'ONE BRAKE INOP', notes: [] }];
  expect(attentionFor({ ...revision, plan: { ...revision.plan, defects } })).toMatchObject([
    { level: 'caution', title: 'MEL 32-42-01: ONE BRAKE INOP', link: { page: 'plan' } },
  ]);
});

describe("the plan's period", () => {
  const windowOf = (icao, from, to, timing = {}) =>
    reviewOf(briefingWith(), {
      revision: revisionWith(icao, { suitablePeriod: between(from, to) }),
      timing,
    }).airfields.find(({ airfield }) => airfield.icao === icao).window;

  test('widens the window of an alternate, and never narrows it', () => {
    expect(windowOf('LEZL', '15 13:30', '15 16:00')).toEqual(between('15 12:40', '15 16:00'));
  });

  test('gains an hour either side at an en-route airfield', () => {
    expect(windowOf('LEST', '15 14:00', '15 14:26')).toEqual(between('15 13:00', '15 15:26'));
  });

  test('moves with a delay', () => {
    expect(windowOf('LEST', '15 14:00', '15 14:26', { delayMinutes: 60 }).fromUtc).toBe(at('15 14:00'));
  });
});

test('an ETOPS alternate is called one, and its ILS matters', () => {
  const plan = revisionWith('LEST', { isEtopsAlternate: true });
  expect(attentionFor(plan, notam({ place: 'LEST', text: 'ILS RWY 17 U/S' }))[0].detail).toMatch(
    /^ETOPS alternate/,
  );
});

describe('with runway 28 planned', () => {
  const plan = revisionWith('LPFR', { plannedRunway: '28' });
  const ranked = (...texts) => {
    const notices = texts.map((text, index) =>
      notam({ number: `A000${index + 1}/27 NOTAMN`, place: 'LPFR', text }),
    );
    return reviewOf(briefingWith(...notices), { revision: plan }).airfields[1].notices.inForce;
  };

  test.each([
    ['PAPI RWY 28 U/S', '28'],
    ['RWY 10/28 CLSD', '28'],
    ['RWY 10 CLSD', '28'],
    ['ILS RWY 10 U/S', null],
    ['RWY 28L CLSD', null],
    ['STAND 28 CLSD', null],
  ])('%s is about runway %s', (text, plannedRunway) => {
    expect(ranked(text)).toMatchObject([{ plannedRunway }]);
  });

  test('only a warning comes before its notices', () => {
    expect(ranked('ILS RWY 01 U/S', 'PAPI RWY 28 U/S', 'AD CLSD').map(({ label }) => label)).toEqual([
      'Aerodrome closed',
      'PAPI 28 unserviceable',
      'ILS 01 unserviceable',
    ]);
  });

  test('its codes are given when another runway’s are worse', () => {
    const snowtam = `SWLP0148 LPFR 01150730
(SNOWTAM 0148
LPFR
01150730 10 3/3/2 100/100/100 06/06/04 DRY SNOW/DRY SNOW/SLUSH
01150730 02 2/1/1 100/100/100 05/NR/NR SLUSH/ICE/ICE)`;
    expect(attentionFor(plan, snowtam)[0]).toMatchObject({
      title: 'LPFR runway 02 codes 2/1/1',
      detail: expect.stringContaining('planned runway: 10 codes 3/3/2'),
    });
  });

  test('Needs attention says that it is ours', () => {
    expect(attentionFor(plan, notam({ place: 'LPFR', text: 'ILS RWY 28 U/S' }))[0].detail).toContain(
      'planned runway 28',
    );
  });
});
