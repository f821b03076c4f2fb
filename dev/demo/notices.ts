import { utc } from '@date-fns/utc';
import { roundToNearestMinutes } from 'date-fns';

import type { Instant } from '@/core/aviation/time';

import { digitsAfter } from './clock';
import { landingOf, type DemoFlights } from './flights';
import { STANDING_NOTAMS } from './standing-notams';

type Notam = {
  place: string;
  fir: string;
  qCode: string;
  text: string;
  from: string;
  to: string;
  hours?: string;
};

function notamText({ place, fir, qCode, text, from, to, hours }: Notam, index: number): string {
  return [
    `(A${1204 + index * 7}/${from.slice(0, 2)} NOTAMN`,
    `Q) ${fir}/${qCode}/IV/NBO/${place === fir ? 'E' : 'A'}/000/999/`,
    `A) ${place} B) ${from} C) ${to}`,
    ...(hours ? [`D) ${hours}`] : []),
    `E) ${text})`,
  ].join('\n');
}

function standingNotams(now: Instant): Notam[] {
  const day = (days: number): string => digitsAfter(now, 'yyMMdd')(days * 24);
  return STANDING_NOTAMS.flatMap(({ place, fir, notams }) =>
    notams.map(([qCode, text], index) => ({
      place,
      fir,
      qCode,
      text,
      from: `${day(-2 - index * 3)}0800`,
      to: `${day(9 + index * 6)}1600${index % 3 === 2 ? 'EST' : ''}`,
    })),
  );
}

// One runway is closed when the next flight lands. The other closes later, and so does the fuelled
// alternate, which matters only if the flight is an hour or two late.
function closures({ next }: DemoFlights): Notam[] {
  const landing = roundToNearestMinutes(landingOf(next), { nearestTo: 15, in: utc }).toISOString();
  const at = digitsAfter(landing, 'yyMMddHHmm');
  const time = digitsAfter(landing, 'HHmm');
  const oslo = { place: 'ENGM', fir: 'ENOR', qCode: 'QMRLC' };
  return [
    { ...oslo, text: 'RWY 01R/19L CLSD DUE TO SNOW REMOVAL', from: at(-3), to: at(5) },
    {
      ...oslo,
      text: 'RWY 01L/19R CLSD DUE TO LGT MAINT',
      from: at(-46.5),
      to: at(74.5),
      hours: `DAILY ${time(1.5)}-${time(2.5)}`,
    },
    { place: 'ESGG', fir: 'ESAA', qCode: 'QFALC', text: 'AD CLSD DUE TO WIP', from: at(3), to: at(7) },
  ];
}

function otherMessages(now: Instant): string[] {
  const full = digitsAfter(now, "yyMMddHH'00'");
  const inYear = digitsAfter(now, 'MMddHHmm');
  const period = (from: number, to: number): string => [from, to].map(digitsAfter(now, "ddHH'00'")).join('/');
  const month = now.slice(5, 7);
  const ashtam = (
    heading: string,
    fir: string,
    extent: string,
    routes: string,
  ): string => `${heading} ${inYear(-2)}
(ASHTAM ${heading.slice(4, 8)}
A) ${fir}
B) ${inYear(-9)}
C) KATLA 372030
D) 6338N01905W
E) ORANGE
F) ${extent}
G) MOV ESE 30KT
H) ${routes}
I) NIL
J) VAAC LONDON
K) ERUPTION CONTINUES AT LOW INTENSITY)`;

  return [
    `!JFK ${month}/114 JFK TWY B BTN TWY K AND TWY L CLSD ${full(-30)}-${full(120)}`,
    `!JFK ${month}/121 JFK NAV ILS RWY 22L U/S ${full(-6)}-${full(96)}`,
    `!BOS ${month}/087 BOS OBST CRANE 422201N0710112W 265FT (250FT AGL) FLAGGED AND LGTD ${full(-90)}-${full(400)}`,
    `SWEN0148 ENGM ${inYear(-0.5)}
(SNOWTAM 0148
ENGM
${inYear(-0.5)} 01L 3/3/2 100/100/100 06/06/04 DRY SNOW/DRY SNOW/SLUSH
${inYear(-0.75)} 01R 2/1/1 100/100/100 05/NR/NR SLUSH/ICE/ICE
RWY 01L CHEMICALLY TREATED. ALL TWY POOR.)`,
    ashtam(
      'VABI0007 BIRD',
      'REYKJAVIK FIR',
      'SFC/FL200 WI 40NM OF LINE 6338N01905W - 6100N00600W',
      'ROUTES BLW FL200 SE OF VOLCANO',
    ),
    ashtam(
      'VAEG0002 EGPX',
      'SCOTTISH FIR',
      'SFC/FL200 N OF 6000N AND W OF 00400W',
      'ROUTES BLW FL200 TO THE FAROES',
    ),
    `ENOR SIGMET A03 VALID ${period(0, 4)} ENMI-
ENOR POLARIS FIR SEV ICE FCST WI N5830 E00800 - N6030 E00900 - N6030 E01200 - N5900 E01130 - N5830 E00800 2000FT/FL120 MOV NE 10KT NC=`,
    `ENOR SIGMET C02 VALID ${period(0, 4)} ENMI-
ENOR POLARIS FIR SEV MTW FCST WI N6150 E00530 - N6300 E00800 - N6230 E00900 - N6130 E00700 - N6150 E00530 SFC/FL140 STNR NC=`,
    `EGPX SIGMET 04 VALID ${period(0, 4)} EGRR-
EGPX SCOTTISH FIR SEV TURB FCST WI N5600 W00100 - N5800 W00100 - N5730 E00300 - N5530 E00300 - N5600 W00100 FL280/350 MOV E 20KT WKN=`,
    `BIRD SIGMET U02 VALID ${period(-1, 5)} BIRK-
BIRD REYKJAVIK CTA VA ERUPTION MT KATLA PSN N6338 W01905 VA CLD OBS WI N6400 W01900 - N6200 W00600 - N6100 W00700 - N6315 W01900 - N6400 W01900 SFC/FL200 MOV ESE 30KT NC=`,
  ];
}

// NOTAMs, a SNOWTAM, ASHTAMs and SIGMETs as a feed delivers them.
export function noticesText(now: Instant, flights: DemoFlights): string {
  return [...[...standingNotams(now), ...closures(flights)].map(notamText), ...otherMessages(now)].join(
    '\n\n',
  );
}
