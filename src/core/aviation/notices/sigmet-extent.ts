import { geoArea } from 'd3-geo';
import { minutesInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';

import { foldText } from '@/core/aviation/message-text';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';
import { minutesBetween, type Instant } from '@/core/aviation/time';

// How far the area lies along its track, at the start and at the end of the SIGMET's validity
export type Drift = { towardsDeg: number; fromNm: number; toNm: number };

export type SigmetExtent = {
  // Null unless all of it is understood, and then the hazard may be anywhere in the FIR.
  area: MultiPolygon | null;
  // Null is no bound.
  baseFt: number | null;
  topFt: number | null;
  // Empty when stationary. "toForecast" gives the later area in place of a speed.
  movement: Drift[] | 'toForecast' | 'unknown';
};

const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const KNOTS_IN_KMH = 0.54;
const FEET_IN_METRE = 3.281;

const HEADING = /^.*?\bVALID \d{6}Z? ?[/-] ?\d{6}Z?/;
const TIME = /\b(?:\d\d\/?)?\d{4} ?(?:Z|UTC)\b/g;
// N5417 E14022, S05 E011
const POINT = /([NS]) ?([0-8]\d|90)([0-5]\d)? ?([EW]) ?(0\d\d|1[0-7]\d|180)([0-5]\d)?(?!\d)/g;
const VOLCANO = new RegExp(`\\b(?:PSN|LOC) ${POINT.source}`, 'g');
// An ash cloud's corners may follow its levels. A dash and a word after them is a corner given by name.
const POLYGON = new RegExp(
  `(?<=\\b(?:WI|WITHIN|APRX|CLD|AREA|FL[\\d/]{3,7}):? ?)(?:[ ,–-]*${POINT.source}){3,}(?! ?[–-] ?(?!TOP|FL|SFC)[A-Z])`,
  'g',
);
// FL280/350, SFC/FL130, 3000FT/FL100, 2000/8000FT, or a top alone
const LEVELS =
  /\b(?:(SFC|FL ?\d{3}|\d{3,5} ?(?:FT|M)?) ?[/-] ?)?(FL ?\d{3}|\d{3,5} ?(?:FT|M)|(?<=FL ?\d{3} ?[/-] ?)\d{3})\b/g;
const MOVEMENT = /\bMOV ([NSEW]{1,3}) (?:AT )?(\d{1,3}) ?(KT|KMH)S?\b/g;
// A side of a line, a circle, a corridor or the whole FIR
const OTHER_SHAPE = /\b(?:WI|WITHIN|OF|LINE|BTN|ENTIRE|OUTSIDE)\b/;

export function readSigmetExtent(sigmet: Sigmet): SigmetExtent {
  const body = foldText(sigmet.text).replace(HEADING, '').replace(VOLCANO, '');
  const polygons = body.match(POLYGON) ?? [];
  const rest = body.replace(POLYGON, ' # ').replace(/\b(?:WI|WITHIN)(?: AREA)?:? *#/g, '#');
  const unread = rest.replace(TIME, '').replace(LEVELS, '').replace(MOVEMENT, '');
  // A figure that is left over may be a mistyped corner.
  const isWhole = polygons.length > 0 && !/\d/.test(unread) && !OTHER_SHAPE.test(unread);
  return {
    area: isWhole ? { type: 'MultiPolygon', coordinates: polygons.map((text) => [ringOf(text)]) } : null,
    ...readLevels(rest),
    movement: readMovement(rest, sigmet),
  };
}

function ringOf(polygon: string): Position[] {
  const angle = (side = '', degrees = '', minutes = '0'): number =>
    (Number(degrees) + Number(minutes) / 60) * ('SW'.includes(side) ? -1 : 1);
  const corners = [...polygon.matchAll(POINT)].map((point) => [
    angle(...point.slice(4, 7)),
    angle(...point.slice(1, 4)),
  ]);
  return woundClockwise(isEqual(corners[0], corners.at(-1)) ? corners : [...corners, ...corners.slice(0, 1)]);
}

// SIGMETs wind either way, and d3 takes an anticlockwise ring for the rest of the globe.
export function woundClockwise(ring: Position[]): Position[] {
  return geoArea({ type: 'Polygon', coordinates: [ring] }) > 2 * Math.PI ? [...ring].reverse() : ring;
}

function readLevels(text: string): Pick<SigmetExtent, 'baseFt' | 'topFt'> {
  const layers = [...text.matchAll(LEVELS)].map(([, base = 'SFC', top = '']) => ({
    baseFt: base === 'SFC' ? 0 : feetOf(base, top),
    topFt: feetOf(top, base),
  }));
  const isOpen = /\bABV|ABOVE|FL ?\d|\d ?FT|\/ ?\d{2,3}\b/.test(text.replace(LEVELS, ''));
  if (layers.length === 0 || isOpen || layers.some(({ baseFt, topFt }) => baseFt > topFt))
    return { baseFt: null, topFt: null };
  return {
    baseFt: Math.min(...layers.map(({ baseFt }) => baseFt)),
    topFt: Math.max(...layers.map(({ topFt }) => topFt)),
  };
}

// A bare figure has the unit of the layer's other bound.
function feetOf(bound: string, otherBound: string): number {
  const figure = Number(bound.replace(/\D/g, ''));
  const [unit] = /FL|FT|M/.exec(`${bound} ${otherBound}`) ?? [];
  if (unit === 'FL') return figure * 100;
  return unit === 'M' ? Math.round(figure * FEET_IN_METRE) : figure;
}

// In `text`, each polygon is a #.
function readMovement(text: string, { validFrom, validTo }: Sigmet): SigmetExtent['movement'] {
  const moves = [...text.matchAll(MOVEMENT)].filter(([, towards = '']) => COMPASS.includes(towards));
  if (moves.length < (text.match(/\bMOV(?! STNR)/g)?.length ?? 0)) return 'unknown';
  if (moves.length === 0) {
    if (/#.*(?<!AND) FCST (?:AT )?[\d/]{4,7} ?Z.*#/.test(text)) return 'toForecast';
    return /\bSTNR\b/.test(text) ? [] : 'unknown';
  }
  const startMinutes = ageOfPosition(text, validFrom);
  const endMinutes = startMinutes + minutesBetween(validFrom, validTo);
  return moves.map(([, towards = '', speed, unit]) => {
    const nmEachMinute = (Number(speed) * (unit === 'KMH' ? KNOTS_IN_KMH : 1)) / 60;
    return {
      towardsDeg: (COMPASS.indexOf(towards) * 360) / COMPASS.length,
      fromNm: startMinutes * nmEachMinute,
      toNm: endMinutes * nmEachMinute,
    };
  });
}

// Ash may have been observed hours before the SIGMET starts. Negative for a position that is forecast.
function ageOfPosition(text: string, validFrom: Instant): number {
  const [, hours, minutes] = /^[^#]*?(\d\d)(\d\d) ?(?:Z|UTC)\b/.exec(text) ?? [];
  if (!hours) return 0;
  const start = new Date(validFrom);
  const age = (start.getUTCHours() - Number(hours)) * 60 + start.getUTCMinutes() - Number(minutes);
  return age - Math.round(age / minutesInDay) * minutesInDay;
}
