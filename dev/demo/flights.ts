import { utc } from '@date-fns/utc';
import { roundToNearestMinutes, startOfDay } from 'date-fns';

import { minutesAfter, type Instant } from '@/core/aviation/time';

import { airMinutesOf, planSpec, type PlanDetails, type PlanSpec } from './plan-spec';
import { FROM_OSLO, TO_COPENHAGEN, TO_NEW_YORK, TO_OSLO } from './routes';

export type DemoFlights = Record<'flown' | 'next' | 'homeward' | 'longHaul' | 'spare', PlanSpec>;

const HOUR = 60;
export const DAY = 24 * HOUR;

const SHORT_HAUL: PlanDetails = {
  dryOperatingKg: 43_150,
  costIndex: 18,
  wind: { directionDeg: 320, speedKt: 45 },
  extraFuelReason: 'DispatchDefined',
  runways: {
    EGPH: '24',
    EGNT: '25',
    EGPF: '23',
    EKCH: '22L',
    ENGM: '01L',
    ENTO: '36',
    ESGG: '21',
    ESMS: '17',
  },
  defects: [],
};

// G-CHKA flies to Oslo and back with it.
const APU_DEFECT: PlanDetails['defects'] = [{ kind: 'MEL', reference: '49-10-01', title: 'APU BLEED INOP' }];

const COPENHAGEN: Partial<PlanSpec> = {
  ...TO_COPENHAGEN,
  registration: 'G-CHKB',
  alternates: [
    { icao: 'ESMS', minutes: 16 },
    { icao: 'ESGG', minutes: 31, kg: 1380 },
  ],
  zfwKg: 57_860,
  taxiKg: 180,
  tripKg: 3740,
  contingencyKg: 190,
  alternateKg: 760,
  finalReserveKg: 1090,
  extraKg: 340,
  details: SHORT_HAUL,
};

const OSLO: Partial<PlanSpec> = {
  ...TO_OSLO,
  flightNumber: 'CK211',
  ofpNumber: '2',
  alternates: [
    { icao: 'ESGG', minutes: 34 },
    { icao: 'ENTO', minutes: 19, kg: 830 },
  ],
  enroute: ['EGPD', 'ENZV'],
  zfwKg: 59_420,
  taxiKg: 220,
  tripKg: 3680,
  contingencyKg: 190,
  alternateKg: 1460,
  finalReserveKg: 1110,
  extraKg: 940,
  details: { ...SHORT_HAUL, extraFuelReason: 'Weather', defects: APU_DEFECT },
  remarks: [
    'EXTRA FUEL FOR 25 MIN HOLDING AT ENGM: SNOW CLEARING, SINGLE RUNWAY.',
    'ENTO BELOW PLANNING MINIMA AND LISTED FOR INFORMATION. FUEL IS FOR ESGG.',
    'AIR START UNIT ORDERED AT ENGM.',
  ],
};

const HOMEWARD: Partial<PlanSpec> = {
  ...FROM_OSLO,
  flightNumber: 'CK212',
  ofpNumber: '2',
  taxiOutMinutes: 25,
  alternates: [
    { icao: 'EGNT', minutes: 24 },
    { icao: 'EGPF', minutes: 15, kg: 690 },
  ],
  takeoffAlternate: { icao: 'ESGG', minutes: 34, kg: 1540 },
  enroute: ['ENZV'],
  zfwKg: 60_950,
  taxiKg: 340,
  tripKg: 4120,
  contingencyKg: 210,
  alternateKg: 1080,
  finalReserveKg: 1130,
  extraKg: 420,
  details: { ...SHORT_HAUL, defects: APU_DEFECT },
  remarks: ['TAXI FUEL INCLUDES 12 MIN FOR REMOTE DE-ICING.'],
};

const NEW_YORK: Partial<PlanSpec> = {
  ...TO_NEW_YORK,
  flightNumber: 'CK61',
  registration: 'G-CHKW',
  aircraftType: 'A332',
  taxiInMinutes: 15,
  alternates: [
    { icao: 'KBDL', minutes: 27 },
    { icao: 'KBOS', minutes: 38, kg: 3760 },
  ],
  enroute: ['BIKF', 'BGSF', 'CYYR', 'CYQX'],
  zfwKg: 161_300,
  mzfwKg: 170_000,
  mtowKg: 233_000,
  mlwKg: 182_000,
  tankKg: 109_180,
  taxiKg: 400,
  tripKg: 38_650,
  contingencyKg: 1930,
  alternateKg: 2710,
  finalReserveKg: 2280,
  etopsKg: 460,
  extraKg: 1170,
  unit: 'lb',
  details: {
    dryOperatingKg: 121_800,
    costIndex: 45,
    wind: { directionDeg: 310, speedKt: 35 },
    extraFuelReason: 'ATC',
    runways: { EGPH: '24', KJFK: '31R', KBDL: '33', KBOS: '33L' },
    defects: [{ kind: 'CDL', reference: '23-05', title: 'ONE STATIC DISCHARGER MISSING, LEFT WING' }],
    etops: { ruleMinutes: 120, alternates: ['BIKF', 'CYYR'] },
  },
  remarks: ['RANDOM ROUTE NORTH OF THE JET CORE.', 'ROUTE PASSES SOUTH OF THE ASH FROM KATLA. SEE ASHTAM.'],
};

export function landingOf({ offBlockUtc, taxiOutMinutes, waypoints }: PlanSpec): Instant {
  return minutesAfter(offBlockUtc, taxiOutMinutes + airMinutesOf(waypoints));
}

export function demoFlights(now: Instant): DemoFlights {
  const next = minutesAfter(roundToNearestMinutes(now, { nearestTo: 5, in: utc }).toISOString(), 45);
  // 20:40Z on a day that leaves a night's rest first, so the flight always crosses midnight
  const evening = minutesAfter(
    startOfDay(minutesAfter(next, DAY), { in: utc }).toISOString(),
    20 * HOUR + 40,
  );
  const computedUtc = minutesAfter(next, -95);
  return {
    flown: planSpec({ ...COPENHAGEN, flightNumber: 'CK207', stdUtc: minutesAfter(next, -DAY) }),
    next: planSpec({ ...OSLO, stdUtc: next, computedUtc }),
    homeward: planSpec({ ...HOMEWARD, stdUtc: minutesAfter(next, 2 * HOUR + 35), computedUtc }),
    longHaul: planSpec({ ...NEW_YORK, stdUtc: evening, computedUtc }),
    spare: planSpec({
      ...COPENHAGEN,
      flightNumber: 'CK209',
      stdUtc: minutesAfter(next, 6 * HOUR),
      computedUtc,
    }),
  };
}

// The first plan for a flight, on another aircraft with no defect
export function beforeAircraftSwap(spec: PlanSpec): PlanSpec {
  return {
    ...spec,
    ofpNumber: '1',
    computedUtc: minutesAfter(spec.computedUtc, -2 * HOUR),
    registration: 'G-CHKB',
    zfwKg: spec.zfwKg - 380,
    tripKg: spec.tripKg - 60,
    details: spec.details && { ...spec.details, defects: [] },
  };
}
