import { cutAt } from '@/core/aviation/notices/statements';

// Whom a closure stops, seen from a scheduled IFR flight
export type Reach = 'us' | 'perhapsUs' | 'others' | 'notUnderstood';

const EXCEPTION = /\b(?:EXC|EXCEPT|OTHER THAN)\b/;
const OUR_KIND = /(?<!NON[ -])\b(?:SKED|SCHEDULED|IFR|COMMERCIAL|PART 121|RPT)\b/;
const BOTH_FLIGHT_RULES = /IFR(?:\/| AND )VFR|VFR(?:\/| AND )IFR/;
const END_OF_TRAFFIC = /[,(:]| -| (?:BUT|INCL\w*|DLY|DAILY|EVERY|(?:FM|FROM|BTN) \d+|UNTIL|TIL|UFN)\b/;

const EVERY_FLIGHT = [
  'TO|FOR|OF|AND|OR|ALL|ANY|TYPES?|USE',
  'TFC|TRAFFIC|ACFT|AIRCRAFT|A(?:ERO|IR)PLANES?|FIX(?:ED)?|WING|JET|FLTS?|FLIGHTS?|OPS|OPR|OPERATION(?:S|AL)?|MOV(?:EMENTS?)?|PLANNING',
  'IFR|CIV|CIVIL(?:IAN)?|PUBLIC|AIR|CARRIERS?|AVIATION|COMMERCIAL|SKED|SCHEDULED',
  'LDG|LANDINGS?|TKOF|TAKE[ -]?OFFS?|ARR|ARRIVALS?|DEP|DEPARTURES?|(?<=/|AND )TAX',
].join('|');
const OTHER_FLIGHTS = [
  'VFR|TRAINING|TRG|TGL|TOUCH[ -]AND[ -]GO|PRACTICE|GA|GEN(?:ERAL)?|PRIVATE|NON[ -]?(?:SKED|SCHEDULED?)',
  'MIL|MILITARY|HEL|HELICOPTERS?|VTOL|GLIDERS?|GLD|ULM|TAX|TAXI(?:ING)?|PRKG|ALTN|ALTERNATE|DIVERSIONS?',
].join('|');

const OURS_AS_WELL =
  /(?:\b(?:AND|OR) |, |\/)(?:ALL )?(?:IFR|SKED|SCHED|COMMERCIAL|CIV|FIXED|A\w+PLANE|LDG|LAND|TKOF|TAKE)/;

// The first row that fits decides.
const TRAFFIC: { words: RegExp; reach: Reach }[] = [
  { words: new RegExp(`^(?:(?:${EVERY_FLIGHT})\\b[ /-]*)*$`), reach: 'us' },
  {
    words: new RegExp(`^(?:(?:TO|AS) (?:(?!AND |OR )\\S+ ){0,2}(?:${OTHER_FLIGHTS})|VFR(?! ONLY))\\b`),
    reach: 'others',
  },
  // FOR may also bring a reason, as in "FOR MIL EXERCISE", so every word must be known.
  {
    words: new RegExp(
      `^FOR (?:ALL |CIV\\w* )?(?=${OTHER_FLIGHTS})(?:(?:${OTHER_FLIGHTS}|${EVERY_FLIGHT})\\b[ /-]*)*$`,
    ),
    reach: 'others',
  },
  // By size or by type
  {
    words: /^(?:TO|FOR) (?!.*TWY).*(?:WING ?SPAN|MTOW|\bCODE|THAN|\bABV|ABOVE|\b[A-Z]{1,3}-?\d)/,
    reach: 'perhapsUs',
  },
  // Other traffic
  {
    words: new RegExp(
      `^(?:TO|AS) |^FOR .*\\b(?:TFC|TRAFFIC|ACFT|AIRCRAFT|FLT|FLIGHT|OP|TWY|${OTHER_FLIGHTS})`,
    ),
    reach: 'notUnderstood',
  },
  // On some condition
  { words: /^(?:WHEN|IF|BY|WITH|VIA) /, reach: 'notUnderstood' },
  // Hours, or the runway

  {
    words:
      /^(?:\d|(?:ON )?RWY ?\d|(?:DLY|DAILY|EVERY|MON|TUE|WED|THU|FRI|SAT|SUN|UNTIL|TIL|UFN)\b|(?:FM|FROM|BTN) \d)/,
    reach: 'us',
  },
  // Only in one place
  {
    words: /^(?:BTN|BETWEEN|FM|FROM|ON|AT|\w+ OF) (?:\S+ ){0,2}(?:TWY|THR|INT|RAMP|APN|APRON|STAND)/,
    reach: 'notUnderstood',
  },
];

// `qualifier` is what follows the closure: "TO VFR TFC EXC PPR". It gives `otherwise` for a remark.
export function reachOf(qualifier: string, otherwise: Reach): Reach {
  if (qualifier === '') return 'us';
  const [closedTo = '', exceptions = ''] = cutAt(qualifier, EXCEPTION);
  const [traffic = ''] = cutAt(closedTo.trim().replace(BOTH_FLIGHT_RULES, 'IFR'), END_OF_TRAFFIC);
  const reach = TRAFFIC.find(({ words }) => words.test(traffic))?.reach ?? otherwise;
  if (reach === 'others') return OURS_AS_WELL.test(closedTo) ? 'notUnderstood' : reach;
  return OUR_KIND.test(exceptions) ? 'perhapsUs' : reach;
}
