export const WEATHER_CODES =
  'VC|MI|BC|PR|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS';

const KNOWN_GROUPS = [
  // Wind and wind shear. They decide no colour, so a mistyped one leaves it standing.
  /^(?:WS\d{3}\/|GRID)?(?:VRB|[\d/]{2,3})P?[\d/]{2,3}(?:GP?\d{2,3})?(?:KT|MPS|KMH)$|^\d{3}V\d{3}$|^WSCONDS$/,
  // Visibility
  /^(?:CAVOK|\d{4}|[MP]?(?:\d{1,2}|\d{1,2}\/(?:2|4|8|16))SM|\d{1,2}KM)$/,
  // Weather
  new RegExp(`^(?:NSW|[-+]?(?:${WEATHER_CODES}){1,5})$`),
  // Sky
  /^(?:SKC|CLR|NSC|NCD|(?:FEW|SCT|BKN|OVC|VV)(?:\d{3}|\/{3})(?:CB|TCU|\/{3})?)$/,
  // Temperature, pressure, and the military groups for turbulence, icing and the forecaster
  /^(?:T[XN]?M?\d\d\/?\d{2,4}Z|T[XN]|Q[NH]{2}\d{4}INS|[56][\dX]\d{4}|F[NS]\d{5})$/,
  /^(?:NOSIG|TEMPO|BECMG|RMK|AMD|NIL|CNL)$/,
];

// Whether a word is a well-formed group of a METAR or TAF.
export function isKnownGroup(word: string): boolean {
  return KNOWN_GROUPS.some((pattern) => pattern.test(word));
}
