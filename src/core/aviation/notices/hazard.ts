import type { Alert } from '@/core/aviation/alert';
import { foldText } from '@/core/aviation/message-text';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';

const WORST_HAZARDS: [RegExp, string][] = [
  [/\bVA (?:ERUPTION|CLD|OBS|FCST|MT|\w+ PSN)\b|\b(?:FIR|UIR|CTA) VA\b|\bVOLCAN/, 'Volcanic ash'],
  [/\bRDOACT\b/, 'Radioactive cloud'],
  [/\bTC\b|\bCYCLONE/, 'Tropical cyclone'],
];

// Worst first, since a cyclone's SIGMET also names its thunderstorms.
const HAZARDS: [RegExp, string][] = [
  ...WORST_HAZARDS,
  [/\bTSGR\b/, 'Thunderstorms with hail'],
  [/\bSQL ?TS\b/, 'Squall line'],
  [/\bEMBD ?TS\b/, 'Embedded thunderstorms'],
  [/\bFRQ ?TS\b/, 'Frequent thunderstorms'],
  [/\bTS\b|\bTHUNDERSTORM/, 'Thunderstorms'],
  [/\bSEV(?:ERE)? ?TURB/, 'Severe turbulence'],
  [/\bSEV(?:ERE)? ?IC(?:E|ING)/, 'Severe icing'],
  [/\bSEV(?:ERE)? ?MTW\b/, 'Severe mountain waves'],
  [/\bTURB/, 'Turbulence'],
  [/\bIC(?:E|ING)\b/, 'Icing'],
  [/\bMTW\b/, 'Mountain waves'],
  [/\bHVY DS\b/, 'Heavy duststorm'],
  [/\bHVY SS\b/, 'Heavy sandstorm'],
];

export function hazardOf(text: string): string {
  const folded = foldText(text);
  return HAZARDS.find(([pattern]) => pattern.test(folded))?.[1] ?? 'See text';
}

export function alertOfSigmet({ hazard }: Sigmet): Alert {
  return WORST_HAZARDS.some(([, name]) => name === hazard) ? 'warning' : 'caution';
}
