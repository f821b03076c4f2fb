import { utc } from '@date-fns/utc';
import { roundToNearestMinutes } from 'date-fns';

import { minutesAfter, type Instant } from '@/core/aviation/time';

import { digitsAfter } from './clock';
import { landingOf, type DemoFlights } from './flights';

const OBSERVATIONS = {
  EGPH: '25014KT 9999 FEW018 SCT032 04/01 Q0998',
  EGPF: '24016G27KT 8000 -SHRA SCT014 BKN024CB 05/03 Q0997',
  EGPD: '28011KT CAVOK 02/M02 Q0995',
  EGNT: '26012KT 9999 SCT028 04/00 Q1001',
  ENGM: '02009KT 1200 R01L/1600N -SN BKN007 OVC014 M06/M07 Q0989 TEMPO 0700 SN VV004',
  ENTO: '04004KT 0350 R18/0500N FZFG VV001 M04/M04 Q0988',
  ENZV: 'AUTO 30022G33KT //// // ////// 03/M00 Q0986',
  ESGG: '28020G32KT 9999 BKN021 01/M02 Q0994',
  EKCH: '22016KT 9999 SCT019 BKN034 03/00 Q1002 NOSIG',
  ESMS: '21014KT 7000 -RA BKN009 02/01 Q1003',
  BIKF: '33021G31KT 6000 -SHSN SCT012CB BKN025 M03/M06 Q1004',
  BGSF: '07006KT CAVOK M24/M29 Q1012',
  CYYR: '29018G26KT 3/4SM -SN BLSN OVC012 M17/M20 A2968',
  CYQX: '11015KT 1/4SM FZDZ FG VV001 M01/M01 A2951',
  KJFK: '31017G25KT 10SM FEW045 M02/M12 A3009',
  KBDL: '32011KT 10SM SCT050 M06/M14 A3006',
  KBOS: '30015G23KT 10SM BKN048 M04/M12 A2999',
};

// Each is what follows the validity. `soon` counts hours from now, and `atOslo` from the next flight's landing.
function forecasts(now: Instant, flights: DemoFlights): Record<keyof typeof OBSERVATIONS, string> {
  const periodFrom = (instant: Instant) => (from: number, to: number) =>
    [from, to].map(digitsAfter(instant, 'ddHH')).join('/');
  const soon = periodFrom(now);
  const atOslo = periodFrom(landingOf(flights.next));
  const from = (hours: number): string => `FM${digitsAfter(now, 'ddHH')(hours)}00`;
  return {
    EGPH: `25014KT 9999 SCT025 TEMPO ${soon(4, 9)} 26020G32KT 4000 SHRASN BKN012CB BECMG ${soon(10, 13)} 30010KT`,
    EGPF: `24016G28KT 9999 SCT018 TEMPO ${soon(0, 9)} 5000 SHRA BKN012CB PROB30 TEMPO ${soon(4, 9)} 1400 +SHSN BKN004`,
    EGPD: `28012KT 9999 FEW030 PROB30 TEMPO ${soon(8, 14)} 3000 SHSN BKN010`,
    EGNT: `26012KT 9999 SCT030 BECMG ${soon(9, 12)} 31008KT`,
    ENGM: `02010KT 3000 -SN BKN009 TEMPO ${atOslo(-1, 2)} 0700 SN VV003 BECMG ${atOslo(3, 5)} 34008KT 9999 NSW SCT025`,
    ENTO: `04005KT 0400 FZFG VV001 BECMG ${atOslo(0, 2)} 35010KT 6000 NSW BKN012`,
    ENZV: `30022G35KT 9999 SCT018 TEMPO ${soon(0, 8)} 1200 SHSNGS BKN008CB`,
    ESGG: `28020G32KT 9999 BKN020 BECMG ${atOslo(4, 6)} 1400 SN BKN004 BECMG ${atOslo(10, 12)} 9999 NSW BKN018`,
    EKCH: `22016KT 9999 BKN025 TEMPO ${soon(7, 13)} 23020G30KT 4000 RASN BKN008`,
    ESMS: `21014KT 8000 BKN010 TEMPO ${soon(6, 14)} 2500 RASN BKN004`,
    BIKF: `33020G30KT 9999 SCT020 TEMPO ${soon(0, 18)} 1200 SHSN BKN008CB`,
    BGSF: '07006KT CAVOK',
    CYYR: `29018G28KT 1SM -SN BLSN OVC012 ${from(9)} 28012KT P6SM BKN030`,
    CYQX: `11015KT 1/4SM FZDZ FG VV001 ${from(12)} 27020G30KT 3SM -SHSN OVC015`,
    KJFK: `31016G25KT P6SM FEW050 ${from(14)} 28008KT P6SM SCT120`,
    KBDL: `32010KT P6SM SCT050 ${from(15)} VRB03KT P6SM BKN150`,
    KBOS: `30015G24KT P6SM BKN050 ${from(13)} 29009KT P6SM FEW060`,
  };
}

// METARs and TAFs as a feed delivers them.
export function weatherText(now: Instant, flights: DemoFlights): string {
  // Airfields report at 20 and 50 minutes past the hour.
  const halfHour = roundToNearestMinutes(minutesAfter(now, 10), {
    nearestTo: 30,
    roundingMethod: 'floor',
    in: utc,
  });
  const observed = digitsAfter(minutesAfter(halfHour.toISOString(), -10), 'ddHHmm')(0);
  const hour = digitsAfter(now, 'ddHH');
  return [
    ...Object.entries(OBSERVATIONS).map(([icao, groups]) => `METAR ${icao} ${observed}Z ${groups}=`),
    ...Object.entries(forecasts(now, flights)).map(
      ([icao, groups]) => `TAF ${icao} ${hour(-1)}55Z ${hour(0)}/${hour(30)} ${groups}=`,
    ),
  ].join('\n');
}
