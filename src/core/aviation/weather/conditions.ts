import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

export type Visibility = Pick<WeatherReport, 'visibilityM' | 'isVisibilityLessThan'>;
export type Sky = Pick<WeatherReport, 'ceilingFt' | 'sky'>;
export type Conditions = Visibility & Sky;

export const UNKNOWN_VISIBILITY: Visibility = { visibilityM: null, isVisibilityLessThan: false };
export const UNKNOWN_SKY: Sky = { ceilingFt: null, sky: 'unknown' };

export const METRES_IN_MILE = 1609.344;
const TEN_KM = 10_000;

// 0800, 0700SW, 0300NDV, 1200M, or one that has run into the group before or after (00000KT0600, 0300FG).
// Not the first half of a broken wind group, as in 2400 5KT.
const METRES =
  /(?: |KT)(M?)(\d{4})(?:(?:NDV|[NSEW]{1,2}|M|\/\/)?(?= |$)(?! [\dG]*(?:KT|MPS))|[-+]|F[GZU]|BR|HZ|DZ|RA|SN)/;
// 10SM, M1/4SM, 1 1/2SM, 11/2SM or 16KM
const MILES_OR_KM = / ([MP]?)(?:(\d) )?(\d{1,3})(?:\/(2|4|8|16))? ?(SM|KM)(?:NDV)?\b/;

// Not tied to spaces, since layers arrive run together (SCT021BKN120) and with O typed for 0.
const CEILING_LAYER = /(?:BKN|[O0]VC|VV) ?([\dO]{3})(?!\d)/g;
const NO_CEILING = /(?:FEW|SCT)[\d/]{3}|CLR\b|CAVOK|NSC|NCD|SKC/;
// A layer that may be a ceiling, but whose height or amount is missing or mistyped:
// BKN///, ///014, ////// or BNK002
const DOUBTFUL_LAYER =
  / (?:(?:BKN|OVC|VV)(?!\d{3}(?!\d))|\/{3}\d{3}|\/{6,9}(?![/KMS])|(?!FEW|SCT|BKN|OVC|VV|WS|VRB)\w[A-Z]{1,3}\d{3}(?!\d))/;

// The prevailing visibility, or null when the groups give none. Each group follows one space.
export function readVisibility(groups: string): Visibility | null {
  const distance = MILES_OR_KM.exec(groups);
  const metres = METRES.exec(distance ? groups.slice(0, distance.index) : groups);
  if (metres) {
    const visibilityM = metres[2] === '9999' ? TEN_KM : Number(metres[2]);
    return { visibilityM, isVisibilityLessThan: metres[1] === 'M' };
  }
  if (distance) {
    const unitM = distance[5] === 'KM' ? 1000 : METRES_IN_MILE;
    const units = mixedNumber(Number(distance[2] ?? 0), Number(distance[3]), Number(distance[4] ?? 1));
    return { visibilityM: Math.round(units * unitM), isVisibilityLessThan: distance[1] === 'M' };
  }
  return groups.includes('CAVOK') ? { visibilityM: TEN_KM, isVisibilityLessThan: false } : null;
}

function mixedNumber(whole: number, numerator: number, denominator: number): number {
  if (denominator === 1) return numerator;
  // 11/2 is 1 1/2 with its space lost.
  if (numerator > denominator) return Math.floor(numerator / 10) + (numerator % 10) / denominator;
  return whole + numerator / denominator;
}

// The lowest ceiling, or null when the groups say nothing of the sky.
export function readSky(groups: string): Sky | null {
  let ceilingFt: number | null = null;
  let lowerGroups = groups;
  for (let layer = CEILING_LAYER.exec(groups); layer; layer = CEILING_LAYER.exec(groups)) {
    const baseFt = Number(layer[1]?.split('O').join('0')) * 100;
    if (ceilingFt !== null && baseFt >= ceilingFt) continue;
    ceilingFt = baseFt;
    lowerGroups = groups.slice(0, CEILING_LAYER.lastIndex);
  }
  // Layers are given from the ground up, so a doubtful one counts unless it is above the ceiling.
  if (DOUBTFUL_LAYER.test(lowerGroups)) return { ceilingFt, sky: 'unknown' };
  if (ceilingFt !== null) return { ceilingFt, sky: 'ceiling' };
  return NO_CEILING.test(groups) ? { ceilingFt, sky: 'none' } : null;
}
