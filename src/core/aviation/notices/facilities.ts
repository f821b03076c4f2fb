import { RUNWAYS } from '@/core/aviation/notices/runway-names';

// 1 is the worst: it can stop the flight.
export type Rank = 1 | 2 | 3 | 4;

// What a notice takes from a flight. Needs attention lists each where it matters.
export type Loss =
  | 'aerodrome'
  | 'runway'
  | 'airspace'
  | 'fuel'
  | 'alternate'
  | 'fireCover'
  | 'runwayLights'
  | 'ils'
  | 'braking'
  | 'volcano';

export type Facility = {
  // {runway} is filled in from the notice. With no name, the notice is quoted.
  name?: string;
  // When it is lost whole
  rank: Rank;
  loss?: Loss;
  // It is listed beside others, as in "RWY 09 AND TWY A". Lights are not: "RWY AND TWY LGT".
  isListed?: boolean;
  words: RegExp;
};

// Whole words, or their plurals. Without the lookahead, Hermes also tries each of them where a word ends.
function anyOf(...words: string[]): RegExp {
  return new RegExp(`\\b(?=\\w)(?:${words.join('|')})S?\\b`);
}

const LIGHTS = '(?:LGT|LIGHT|LIGHTING)';
const LIT_AREA = `(?:${RUNWAYS.source}|AD|AERODROME|AIRFIELD|(?:LDG|LANDING) AREA)`;
const ALL_LIGHTS = `^(?=\\S+ )(?:ALL )?(?:${LIT_AREA} (?:ALL |AND TWY )?)?${LIGHTS}S?(?: ALL| FAC\\w*| SYSTEM| ${LIT_AREA})?$`;
const MOVEMENT = '(?:LDG|LANDING|TKOF|TAKE[ -]?OFF|ARR|DEP)S?';
const MOVEMENTS = `^(?:ALL |${RUNWAYS.source}:? )?${MOVEMENT}(?:(?:/|, | AND | OR )(?:NO )?${MOVEMENT})?(?: OPS)?(?= RWY|$)`;
const FUEL = '(?:AVIATION |ALL )?(?:RE)?FUEL(?:L?ING)?(?: SER| SERVICE| SUPPLY)?';
const JET_FUEL = `(?:${FUEL}:? )?(?:JET[ -]?A(?:[ -]?1)?|JA-?1|JET(?= FUEL))(?: ${FUEL})?`;
const OF_ILS = '(?:ILS\\b.*\\b)?';

export const OTHER_FUELS = anyOf('AVGAS|100 ?LL|OCTANE|MOGAS|UL ?9\\d|JP-?\\d|F-?34|SELF[ -]SER\\w*');

export const RUNWAY: Facility = { name: 'Runway {runway}', rank: 1, loss: 'runway', words: RUNWAYS };
export const FIR: Facility = {
  rank: 1,
  loss: 'airspace',
  words: /\b(?:\w+ )?[FU]IR\b(?: AIRSPACE| \w+(?=$| \())?/,
};
// "AD 2" is a part of the AIP.
export const AERODROME: Facility = {
  name: 'Aerodrome',
  rank: 1,
  loss: 'aerodrome',
  words: /\b(?:AD(?![ -]?\d)|AP|ARPT|AERODROME?|AIRPORT|AIRFIELD|AIRSTRIP)\b/,
};

// The first row that fits decides, so a part comes before its whole: "RWY 27 ILS GP" is a glide path.
export const FACILITIES: Facility[] = [
  // Small things that are named after the runway, the aid or the fuel that they serve
  {
    rank: 4,
    words: anyOf(
      'SIGN|SIGNAGE|MARKING|INDICATOR|WDI|LDI|WINDSOCK|WIND|RVR|\\w+OMETER|ABN|BCN|MONITOR|CABLE|BARRIER|ARRESTING',
      'PUMP|TRUCK|HYDRANT|VEHICLE|DISPENSER|SELF[ -]SER\\w*|CARD|DUMPING|TEL|TELEPHONE|RADIO|PAR|RADAR',
      'OBST|SID|STAR|RTE|ROUTE|AWY|AIRWAY|POINT|BDRY|CHART|CIRCUIT|TURN|ACTIVITY',
    ),
  },
  {
    rank: 4,
    isListed: true,
    words: anyOf(
      'PAD|BAY|EXIT|ENTRY|RET|HOLDING|HLDG|ROAD|STOPWAY|SWY|CWY|OVERRUN|SHOULDER',
      'HELIPAD|FATO|TWR|OFFICE|TERMINAL|HANGAR|FIXED BASE OPR',
    ),
  },

  { name: 'PAPI {runway}', rank: 3, words: anyOf('PAPI') },
  { name: 'Approach lights {runway}', rank: 3, words: anyOf(`ALS|(?:APCH|APPROACH) ${LIGHTS}(?: SYSTEM)?`) },
  { rank: 2, loss: 'runwayLights', words: new RegExp(ALL_LIGHTS) },
  { rank: 4, words: anyOf(`${LIGHTS}|REDL|RCLL|RENL|RTHL|RTZL|VASI`) },

  { rank: 2, words: /\bCAT[ -]?(?:II|2|3)[^,]{0,14}$/ },
  {
    name: 'ILS {runway}',
    rank: 2,
    loss: 'ils',
    words: anyOf(`${OF_ILS}LOC(?:/| AND )GP(?:/DME)?|ILS(?:/| AND )DME`),
  },
  {
    name: 'Glide path {runway}',
    rank: 2,
    loss: 'ils',
    words: anyOf(`${OF_ILS}(?:GP\\b|GLIDE ?(?:PATH|SLOPE))`),
  },
  { name: 'Localizer {runway}', rank: 2, loss: 'ils', words: anyOf(`${OF_ILS}(?:LOC|LLZ|LOCALI[SZ]ER)`) },
  { rank: 2, words: /\b(?:RNP|RNAV|VOR|NDB|IAP)\b.*\b(?:APCH|APPROACH|RWY)/ },
  { rank: 3, words: anyOf('DME|IM|MM|L?OM|MARKER|D?VOR|NDB|TACAN|VORTAC') },
  { name: 'ILS {runway}', rank: 2, loss: 'ils', words: anyOf('ILS') },
  { name: 'Low visibility procedures', rank: 2, words: anyOf('LVP|LOW VIS\\w* (?:PROC|OP)\\w*') },
  {
    name: 'Fire cover',
    rank: 2,
    loss: 'fireCover',
    words: anyOf(
      'A?RFF|(?:RESCUE AND )?FIRE[ -]?(?:FIGHTING|COVER|AND RESCUE|SER|SERVICE)(?: SER| SERVICE)?',
    ),
  },

  { name: 'Jet fuel', rank: 1, loss: 'fuel', isListed: true, words: anyOf(JET_FUEL) },
  { rank: 3, words: OTHER_FUELS },
  { name: 'Fuel', rank: 1, loss: 'fuel', isListed: true, words: anyOf(FUEL) },

  { name: 'Taxiway', rank: 3, isListed: true, words: anyOf('TWY|TAXIWAY|TXL|TAXI ?(?:LANE|LINK)') },
  { name: 'Stand', rank: 3, isListed: true, words: anyOf('(?:ACFT |PRKG )?STAND|PRKG|PARKING') },
  { name: 'Apron', rank: 3, isListed: true, words: anyOf('APRON|APN|RAMP') },
  { rank: 1, loss: 'runway', words: new RegExp(MOVEMENTS) },
  RUNWAY,
  FIR,
  {
    rank: 1,
    loss: 'aerodrome',
    words: anyOf(
      '(?:MOV|MOVEMENT|MANOEUVRING) AREA',
      '(?:ALL|^IFR) (?:FLT|FLIGHT|TFC|OP)(?: OP| OPERATION)?',
    ),
  },
  { rank: 4, words: anyOf('AREA|ZONE') },
  AERODROME,
];
