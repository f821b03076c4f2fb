// What a line of a feed is. Every pattern takes the line in capitals, with single spaces.

export type MessageKind =
  'weather' | 'notam' | 'faaNotam' | 'snowtam' | 'ashtam' | 'sigmet' | 'usSigmet' | 'notShown' | 'unknown';

// Matched against a line with the next joined on, since a heading may be wrapped. They accept damaged
// headings too, so that a damaged message is reported and not taken for the tail of the one before.
const STARTS: [MessageKind, RegExp][] = [
  // TAF AMD ESSA 101100Z
  [
    'weather',
    /^(?:(?:METAR|SPECI|TAF|AMD|COR) ){1,4}(?:AUTO )?(?!AUTO)[A-Z][A-Z0-9]{3} (?:TAF |AMD |COR )*(?:\d{4}|NIL\b)/,
  ],
  // ESSA 101220Z 24005KT, but not a wrapped line that opens with another four-letter word
  [
    'weather',
    /^(?:(?:AUTO|RTD|CC[A-Z]) )?(?!AUTO|FROM|WIND|PROB|FM\d)[A-Z][A-Z0-9]{3} (?:TAF )?\d{4,7}Z? (?:(?:AUTO|AMD|COR|CC[A-Z]) )*(?:\S{4,9}(?:KT|MPS)|\d{4}\/\d{4}|NIL)\b/,
  ],
  // (A1234/27 NOTAMN, LFFA-A1234/27 NOTAM R, A1234/27B02 NOTAMN, A1234/27 Q)
  [
    'notam',
    /^\(? ?(?:[A-Z]{4}-)?(?:[A-Z] ?)?\d{1,5}\/\d{2,4}(?:[A-Z]\d\d)? (?:NOTAM ?[NRC]\b|(?:NOTAM )?(?:Q\)|A\) ?\w{4}(?: [BQ]\)|$)|(?:DU|FROM) ?: ?\d))/,
  ],
  // A NOTAM that has lost its heading
  ['notam', /^(?:Q\) ?[A-Z]{3,4} ?\/|A\) ?[A-Z0-9]{3,4} B\) ?(?:\d{10}|FROM ?:))/],
  // !JFK 01/023, !KJFK M0009/27
  ['faaNotam', /^! ?[A-Z0-9]{3,5} [A-Z]{0,2}\d/],
  // SWES0042 ESSA 01100530, (SNOWTAM 0042
  ['snowtam', /^(?:SW[A-Z]{2} ?\d{4} [A-Z]{4} \d|\(SNOWTAM \d|SNOWTAM \d{1,4} (?:A\)|[A-Z]{4} \d))/],
  // VALI0007 LIRR 01100600, ASHTAM 0007 A)
  ['ashtam', /^(?:VA[A-Z]{2} ?\d{4} [A-Z]{4} \d|\(?ASHTAM (?:[\d/]{1,8} )?A\))/],
  // ESAA SIGMET A2 VALID
  ['sigmet', /^(?!CNCL)(?:[A-Z]{4} ){1,6}SIGMET .{1,20}? (?:VALID|\d{6}\/)/],
  // CONVECTIVE SIGMET 54E VALID UNTIL 1355Z, SIGMET OSCAR 2 VALID UNTIL 101600
  ['usSigmet', /^(?:CONVECTIVE SIGMET \d+[ECW]\b|SIGMET [A-Z]+ \d+ VALID UNTIL)/],
  // Kinds that share a feed with ours
  ['notShown', /^(?:(?:[A-Z]{4} ){1,6}(?:AIRMET|GAMET) .{0,20}VALID|AIRMET (?:SIERRA|TANGO|ZULU) )/],
  ['notShown', /^(?:CONVECTIVE SIGMET\W+NONE|OUTLOOK VALID \d{6}-)/],
  ['notShown', /^(?:(?:VA|TC|SWX) ADVISORY (?:DTG|STATUS)|\(?NAT-\d+\/\d+ TRACKS)/],
];

// Too loose to look for inside a notice, whose free text may start a line with anything.
const DAMAGED_STARTS: [MessageKind, RegExp][] = [
  ['weather', /^(?:METAR|SPECI|TAF) (?:AMD |COR )?[A-Z][A-Z0-9]{3}\b/],
  [
    'weather',
    /^(?!AUTO|FROM|WIND|NEXT|FCST|STNR|FM\d)[A-Z][A-Z0-9]{3} (?:\d{5,7}Z|\S{5,8}(?:KT|MPS)\b|NIL\b)/,
  ],
  ['sigmet', /^(?!CNCL)(?:[A-Z]{4} ){1,6}SIGMET \S*\d/],
  ['notShown', /^(?:(?:[A-Z]{4} ){0,6}(?:AIRMET|GAMET) |Z[A-Z]{2}\d? (?:CWA|MIS) \d|\(?TDM TRK )/],
  ['notShown', /^(?:(?:VA|VOLCANIC ASH|TC|SWX|[A-Z -]{3,40} ICAO) ADVISORY|DAY \d CONVECTIVE OUTLOOK)\b/],
  ['usSigmet', /^CANCEL SIGMET [A-Z]+ \d+\. (?:CONDS|SEE)/],
  // Without its exclamation mark
  ['faaNotam', /^(?!RWY|TWY)[A-Z0-9]{3} \d\d?\/\d{3,4} [A-Z0-9]{3,4} /],
];

// SAUK31 EGRR 101220 CCA: captures the time and any mark of a correction
export const BULLETIN_HEADING =
  /^[A-Z]{4}\d\d [A-Z]{4} (\d{6})(?: (CC[A-Z]|AA[A-Z]|RR[A-Z]|P[A-Z]{2}|COR|AMD|RTD))?(?: |$)/i;

// NOAA puts 2027/01/10 12:20 above each report.
export const DATE_LINE = /^\d{4}[/-]\d\d[/-]\d\d \d\d:\d\d$/;

// Telex framing and addresses, NOAA's product codes, comments and rules
const FRAMING =
  /^(?:ZCZC\b|NNNN$|(?:GG|FF|DD|\d{6})(?: [A-Z]{8})+$|(?:SIG|WS[TV])[AP][A-Z0-9]{2}$|(?:TYPE: \w+ )?HAZARD: |\$\$$|#|[-=*_]{3})/;

// MKCE WST 101155, perhaps behind the product's code or a record separator written as ^^
const US_PRODUCT_LINE = /^(?:\w{4,6} )?(?:\^\^)?[A-Z]{3,4} (?:WST?|UWS|WA|AC) \d{6}(?: AMD| COR)?$/;

// "METAR", "TAFs for ESSA:", "NOTAM and SNOWTAM"
const KIND_TITLE =
  /^(?:(?:METAR|SPECI|TAF|NOTAM|SNOWTAM|ASHTAM|SIGMET)S?(?: AMD| COR| AND |[ ,/]{1,2})?){1,7}(?: ?FOR .*)?:?$/;

// What no title has: a time, a period, a wind, a lettered item, cloud, or a NOTAM's own words
const CODED_GROUP =
  /\d{6}Z|\d{10}|\d{4}\/\d{3}|\dKT\b|\b[A-G]\) |(?:BKN|OVC|VV|FM)\d|\bNOTAM ?[NRC]\b|\bCLSD\b|^!/;

export function startOf(twoLines: string, isInFreeText: boolean): MessageKind | null {
  const matches = ([, pattern]: [MessageKind, RegExp]): boolean => pattern.test(twoLines);
  return (STARTS.find(matches) ?? (isInFreeText ? null : DAMAGED_STARTS.find(matches)))?.[0] ?? null;
}

export function isFramingOrTitle(line: string): boolean {
  return FRAMING.test(line) || US_PRODUCT_LINE.test(line) || KIND_TITLE.test(line);
}

export function hasCode(line: string): boolean {
  return CODED_GROUP.test(line);
}
