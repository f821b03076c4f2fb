import { readFeed } from '@/core/readers/messages/read-feed';

// Invented messages, all for 10 January 2027.
export const NOW = '2027-01-10T12:30:00.000Z';

export const METAR = 'METAR ZZZA 101220Z 24005KT 1 1/2SM BR BKN004 05/04 Q1010 NOSIG';

export const TAF = `TAF ZZZA 101100Z 1012/1112 24005KT 9999 SCT030
BECMG 1016/1018 3000 BR BKN006
PROB30 TEMPO 1020/1024 0500 FG VV001
FM110600 30012KT CAVOK`;

export const NOTAM = `(A1234/27 NOTAMN
Q) ZZZF/QMRLC/IV/NBO/A/000/999/5000N00100E005
A) ZZZA B) 2701101200 C) 2701151800
D) MON-FRI 2200-0500
E) RWY 09/27 CLSD DUE WIP)`;

export const FAA_NOTAM = '!OGG 01/023 OGG RWY 02/20 CLSD DLY 0900-1500 2701100900-2701151500EST';

export const SNOWTAM = `SWZZ0042 ZZZA 01100530
(SNOWTAM 0042
ZZZA
01100450 09L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET
01100530 09R 5/3/2 100/100/50 NR/06/05 WET/WET SNOW/SLUSH

ALL TWYS POOR.)`;

export const ASHTAM = `VAZZ0007 ZZZF 01100600
ASHTAM 0007
A) EXAMPLE FIR
B) 01080415
C) MOUNT EMBER 123-45
E) ORANGE
F) SFC/FL200`;

export const SIGMET = `ZZZU SIGMET A2 VALID 101200/101600 ZZZM-
ZZZF EXAMPLE FIR SEV TURB FCST
N OF N55 FL250/380 MOV E 20KT NC`;

export const ALL_KINDS = [METAR, TAF, NOTAM, FAA_NOTAM, SNOWTAM, ASHTAM, SIGMET];

export const read = (text, now = NOW) => readFeed(text, now);
export const noticeFrom = (text) => read(text).notices[0];
export const reportFrom = (text, now = NOW) => read(text, now).weather[0];

export function notam({ number = 'A0001/27 NOTAMN', place = 'ZZZA', code = 'QXXXX', times, text }) {
  const period = times ?? 'B) 2701010000 C) 2702010000';
  return `${number}\nQ) ZZZF/${code}/IV/NBO/A/000/999/5000N00100E005\nA) ${place} ${period}\nE) ${text}`;
}

// ('10 13:00', '10 15:00'): the day in January 2027, and the time
export function between(from, to = from) {
  return { fromUtc: at(from), toUtc: at(to) };
}

export const at = (dayAndTime) => `2027-01-${dayAndTime.replace(' ', 'T')}:00.000Z`;
