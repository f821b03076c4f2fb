import type { Alert } from '@/core/aviation/alert';
import { foldText } from '@/core/aviation/message-text';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';

type HazardRow = [words: RegExp, name: string, code: string];

const WORST_HAZARDS: HazardRow[] = [
  [/\bVA (?:ERUPTION|CLD|OBS|FCST|MT|\w+ PSN)\b|\b(?:FIR|UIR|CTA) VA\b|\bVOLCAN/, 'Volcanic ash', 'VA'],
  [/\bRDOACT\b/, 'Radioactive cloud', 'RDOACT'],
  [/\bTC\b|\bCYCLONE/, 'Tropical cyclone', 'TC'],
];

// Worst first, since a cyclone's SIGMET also names its thunderstorms.
const HAZARDS: HazardRow[] = [
  ...WORST_HAZARDS,
  [/\bTSGR\b/, 'Thunderstorms with hail', 'TSGR'],
  [/\bSQL ?TS\b/, 'Squall line', 'TS'],
  [/\bEMBD ?TS\b/, 'Embedded thunderstorms', 'TS'],
  [/\bFRQ ?TS\b/, 'Frequent thunderstorms', 'TS'],
  [/\bTS\b|\bTHUNDERSTORM/, 'Thunderstorms', 'TS'],
  [/\bSEV(?:ERE)? ?TURB/, 'Severe turbulence', 'TURB'],
  [/\bSEV(?:ERE)? ?IC(?:E|ING)/, 'Severe icing', 'ICE'],
  [/\bSEV(?:ERE)? ?MTW\b/, 'Severe mountain waves', 'MTW'],
  [/\bTURB/, 'Turbulence', 'TURB'],
  [/\bIC(?:E|ING)\b/, 'Icing', 'ICE'],
  [/\bMTW\b/, 'Mountain waves', 'MTW'],
  [/\bHVY DS\b/, 'Heavy duststorm', 'DS'],
  [/\bHVY SS\b/, 'Heavy sandstorm', 'SS'],
];

export function hazardOf(text: string): string {
  const folded = foldText(text);
  return HAZARDS.find(([pattern]) => pattern.test(folded))?.[1] ?? 'See text';
}

export function alertOfSigmet({ hazard }: Sigmet): Alert {
  return WORST_HAZARDS.some(([, name]) => name === hazard) ? 'warning' : 'caution';
}

// Short enough to stand by its area on a map
export function hazardCodeOf({ hazard }: Sigmet): string {
  return HAZARDS.find(([, name]) => name === hazard)?.[2] ?? 'SIGMET';
}
