import type { Alert } from '@/core/aviation/alert';
import { WEATHER_CODES } from '@/core/aviation/weather/known-groups';

export type Hazard = { name: string; level: Alert };

// Worst first
const HAZARDS: (Hazard & { group: RegExp })[] = [
  { name: 'closed by snow', level: 'warning', group: /^SNOCLO$/ },
  { name: 'volcanic ash', level: 'warning', group: withCode('VA') },
  { name: 'funnel cloud', level: 'caution', group: withCode('FC') },
  { name: 'thunderstorm', level: 'caution', group: withCode('TS') },
  { name: 'wind shear', level: 'caution', group: /^(?:LL)?WS/ },
  { name: 'squall', level: 'caution', group: withCode('SQ') },
  { name: 'freezing rain', level: 'caution', group: /FZ(?:..)*RA/ },
  { name: 'freezing drizzle', level: 'caution', group: /FZ(?:..)*DZ/ },
  { name: 'freezing precipitation', level: 'caution', group: /FZUP/ },
  { name: 'hail', level: 'caution', group: withCode('GR') },
  { name: 'small hail', level: 'caution', group: withCode('GS') },
  { name: 'ice pellets', level: 'caution', group: withCode('PL') },
  { name: 'heavy snow', level: 'caution', group: /^\+(?:..)*SN/ },
  { name: 'duststorm', level: 'caution', group: withCode('DS') },
  { name: 'sandstorm', level: 'caution', group: withCode('SS') },
];

// It may have run into the visibility. Recent weather (RETS) is not one.
const WEATHER_GROUP = new RegExp(
  `[-+]?(?<![A-Z])(?:SNOCLO|WS(?=CONDS)|(?:(?:${WEATHER_CODES})+|(?:LL)?WS|NSW|CAVOK)(?![A-Z]))`,
  'g',
);

// Codes are pairs of letters, so SGRA has no GR.
function withCode(code: string): RegExp {
  return new RegExp(`^[-+]?(?:\\w\\w)*${code}`);
}

// Null when the groups say nothing of the weather
export function readHazards(groups: string): Hazard[] | null {
  const stated = groups.match(WEATHER_GROUP);
  if (!stated) return null;
  return HAZARDS.filter(({ group }) => stated.some((word) => group.test(word))).map(({ name, level }) => ({
    name,
    level,
  }));
}
