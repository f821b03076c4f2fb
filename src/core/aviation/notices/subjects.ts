import { AERODROME_CLOSED } from '@/core/aviation/notices/closures';

// 1 is the worst: it can stop the flight.
export type Rank = 1 | 2 | 3 | 4;

export type Subject = {
  rank: Rank;
  // {runway} and {state} are filled in from the notice where it gives them.
  label: string;
  // Matched against the Q-code's four letters: two of subject, two of condition
  code?: RegExp;
  // For the many notices whose Q-code is missing or says only "see text"
  words?: RegExp;
};

export const VOLCANIC_ACTIVITY = 'Volcanic activity';
export const NO_FUEL = 'Fuel not available';
export const POOR_BRAKING = 'Poor braking';
export const FIR_CLOSED = 'Airspace closed';

const OUTAGES = [
  'U/S|UNSERVICEABLE|OTS|OUT OF S|INOP|SWITCHED OFF|WITHDRAWN|SUSPENDED',
  'NOT AV|UNAV|UNUSABLE|NOT USABLE|NOT USE|NOT AUTH|NA\\b',
  'UNREL|ON TEST|DOWNGRADED',
].join('|');

// One of the names, then a fault in the same sentence. The point in a frequency ends no sentence.
function outageOf(names: string): RegExp {
  return new RegExp(`\\b(?:${names})\\b(?:[^.]|\\.\\d){0,40}\\b(?:${OUTAGES})`);
}

// In order of consequence. The words for a closure take more than a pattern, and are in closures.ts.
export const SUBJECTS: Subject[] = [
  { rank: 1, label: AERODROME_CLOSED, code: /FALC/ },
  { rank: 1, label: 'Runway {runway} closed', code: /MRLC/ },
  {
    rank: 1,
    label: NO_FUEL,
    code: /FU(?:AU|AS|LC)/,
    words:
      /\b(?:(?:RE)?FUEL(?:L?ING)?|JET ?A-?1?)(?: SER| SERVICES?| SUPPLY| IS| TEMPO)* (?:NOT AV|UNAV|U\/S)|\bNO (?:JET )?(?:FUEL|REFUELL?ING|A-?1)(?: AV| DUE|[.)]|$)/,
  },
  {
    rank: 1,
    label: VOLCANIC_ACTIVITY,
    code: /^WW/,
    words: /VOLCANIC (?:ASH|ACT)|\bERUPTION|\b(?:ASH|VA) CL(?:OU)?D/,
  },

  { rank: 2, label: FIR_CLOSED, code: /A[FU]LC/, words: /\bFIR(?: \(\w+\))?(?: IS)? (?:CLSD|CLOSED)/ },
  {
    rank: 2,
    label: POOR_BRAKING,
    words: /^(?:\w+ )?RWY\b.{0,200}\b(?:BA|BRAKING ACTION) (?:MEDIUM TO )?(?:POOR|NIL)/,
  },
  { rank: 2, label: 'Approach {runway} {state}', code: /^P[IU]/, words: /^IAP\b/ },
  {
    rank: 2,
    label: 'Glide path {runway} {state}',
    code: /^IG/,
    words: outageOf('(?<!LOC/)GP|GLIDE ?(?:PATH|SLOPE)'),
  },
  { rank: 2, label: 'ILS {runway} CAT II/III {state}', code: /^I[TU]/, words: outageOf('CAT III?') },
  {
    rank: 2,
    label: 'ILS {runway} DME or marker {state}',
    code: /^I[DIMOXY]/,
    words: /\bILS [^./]{0,20}\b(?:DME|IM|MM|OM|LOM) U\/S/,
  },
  { rank: 2, label: 'Localizer {runway} {state}', code: /^I[LN]/, words: outageOf('LOC|LLZ|LOCALI[SZ]ER') },
  { rank: 2, label: 'ILS {runway} {state}', code: /^I/, words: outageOf('ILS') },
  {
    rank: 2,
    label: 'Approach {runway} {state}',
    words: outageOf('(?:RNP|RNAV|VOR|NDB)(?: \\(\\w+\\))?(?: [A-Z])? (?:APCH|APPROACH|RWY)'),
  },
  { rank: 2, label: 'Low visibility procedures {state}', words: outageOf('LVP|LOW VIS\\w* (?:PROC|OP)\\w*') },
  {
    rank: 2,
    label: 'GNSS',
    code: /^G[AW]/,
    words:
      /\b(?:GNSS|GPS)\b[^.]{0,80}(?:JAMM|SPOOF|INTERFER|UNREL|OUTAGE|DEGRAD|NOT BE AV)|\b(?:JAMMING|SPOOFING|LOSS) OF (?:GNSS|GPS)|\b(?:GNSS|GPS|RAIM|EGNOS|WAAS)(?: SIGNAL| IS)? (?:U\/S|NOT AV|UNAV)/,
  },
  { rank: 2, label: 'Approach minima {runway}', code: /^P[MO]/, words: /\b(?:OC[AH]|MDA|IAP)\b/ },
  {
    rank: 2,
    label: 'Aerodrome {state}',
    code: /FA(?:L.|A[HPU])/,
    words: /\b(?:AD|AERODROME|AIRPORT)(?: IS)? NOT AV/,
  },
  { rank: 2, label: 'Runway {runway} {state}', code: /MR(?:L.|A[HSUW])/ },
  { rank: 2, label: 'Runway {runway} slippery when wet', words: /^RWY\b[^.]{0,80}SLIPPERY/ },
  { rank: 2, label: 'Threshold {runway} displaced', code: /MTCM/, words: /\bTHR\b[^.]{0,20}\bDISPLACED/ },
  { rank: 2, label: 'Declared distances {runway}', code: /^MD/, words: /\b(?:DECLARED DIST|TORA\b)/ },
  {
    rank: 2,
    label: 'Fire cover {state}',
    code: /^FF/,
    words: /\b(?:RFFS?|ARFF|FIRE (?:CAT|FIGHTING|AND RESCUE))\b/,
  },

  {
    rank: 3,
    label: 'Departure procedure',
    code: /^PD/,
    words: /^(?:SID|ODP)\b|DEPARTURE(?: PROC| \(|\.\.\.)/,
  },
  { rank: 3, label: 'Arrival procedure', code: /^PA/, words: /^STAR\b/ },
  {
    rank: 3,
    label: 'Approach lights {runway} {state}',
    code: /^L[AFJKPV]/,
    words: outageOf('ALS|PAPI|VASIS?|APCH (?:LGT|LIGHT\\w*)'),
  },
  {
    rank: 3,
    label: 'Runway lights {runway} {state}',
    code: /^L[CEHILMRSTZ]/,
    words: /\b(?:REDL|RCLL|RTZL|RWY END ID LGT)\b/,
  },
  { rank: 3, label: 'Runway {runway} notice', code: /^M[RSTUW]/, words: /^(?:RWY|RUNWAY)/ },
  { rank: 3, label: 'Navigation aid {state}', code: /^N/, words: /^(?:NAV|D?VOR|DME|NDB|TACAN)\b/ },
  {
    rank: 3,
    label: 'Airspace restriction',
    code: /^R/,
    words: /\b(?:DANGER|RESTRICTED|PROHIBITED) AREA|FLIGHT RESTRICTION/,
  },
  { rank: 3, label: 'De-icing {state}', code: /^FI/, words: /\bDE-?ICING\b/ },
  { rank: 3, label: 'Fuel {state}', code: /^FU/ },
  { rank: 3, label: 'Taxiway lights {state}', code: /^L[XY]/, words: /^TWY\b[^.]{0,80}\bLGT\b/ },
  { rank: 3, label: 'Taxiway {state}', code: /^M[XY]/, words: /^(?:TWY|TAXIWAY)/ },
  { rank: 3, label: 'Apron or stand {state}', code: /^M[KNP]/, words: /^(?:APRON|APN|STAND)/ },
  { rank: 3, label: 'Airspace or route', code: /^A/, words: /^(?:AIRSPACE|ROUTE)\b/ },
  { rank: 3, label: 'Air traffic services', code: /^[CS]/, words: /^(?:COM|SVC)\b/ },
  { rank: 3, label: 'Navigation warning', code: /^W/ },

  { rank: 4, label: 'Obstacle', code: /^O[BL]/, words: /^(?:OBST|CRANE)/ },
  { rank: 4, label: 'AIP change', code: /^--TT/, words: /^TRIGGER\b/ },
  { rank: 4, label: 'Checklist', code: /KKKK/, words: /^CHECKLIST\b/ },
];
