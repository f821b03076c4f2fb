import { POUND_KG } from '@/core/aviation/mass';
import { Refusal } from '@/core/aviation/refusal';
import { instantSchema, type Instant } from '@/core/aviation/time';
import { attribute, type MaybeElement } from '@/core/readers/files/xml-paths';

const NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
// Captures the date, the time, its seconds and its zone.
const DATE_TIME = /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?$/;
// -P1DT3H4M54S, with any part left out
const DURATION =
  /^(-)?P(?:0+Y)?(?:0+M)?(?:(\d{1,2})D)?(?:T(?:(\d{1,3})H)?(?:(\d{1,5})M)?(?:(\d{1,7}(?:\.\d+)?)S)?)?$/;

const KG_IN = new Map(
  Object.entries({ kg: 1, kgs: 1, t: 1000, lb: POUND_KG, lbs: POUND_KG, hlb: 100 * POUND_KG }),
);
const FEET_IN = new Map(
  Object.entries({ ft: 1, 'ft/100': 100, 'ft/1000': 1000, m: 3.28084, 'm/10': 32.8084, 'm/100': 328.084 }),
);
const NM_IN = new Map(Object.entries({ nm: 1, m: 1 / 1852, km: 1 / 1.852, ft: 1 / 6076.115, sm: 0.868976 }));

const KNOTS_IN = new Map(Object.entries({ kt: 1, kts: 1, 'm/s': 3.6 / 1.852, 'km/h': 1 / 1.852 }));
const DEGREES_IN = new Map(Object.entries({ deg: 1, rad: 180 / Math.PI }));
const CELSIUS_IN = new Map([['c', 1]]);
const METRES_IN = new Map([...NM_IN].map(([unit, nm]) => [unit, nm * 1852]));
const KG_AN_HOUR_IN = new Map([...KG_IN].map(([unit, kg]) => [`${unit}/h`, kg]));

function quoted(text: string): string {
  return JSON.stringify(text.slice(0, 40));
}

export function numberOf(text: string | null): number | null {
  return text !== null && NUMBER.test(text) ? Number(text) : null;
}

function convert(value: MaybeElement, factors: Map<string, number>, usualUnit: string): number | null {
  const amount = numberOf(value?.text.trim() ?? null);
  const factor = factors.get(attribute(value, 'unit')?.toLowerCase() ?? usualUnit);
  return amount === null || factor === undefined ? null : amount * factor;
}

// Not rounded. A mass that is there but cannot be read is refused, since the others depend on it.
export function kgOf(value: MaybeElement): number | null {
  const text = value?.text.trim();
  if (!text) return null;
  const kg = convert(value, KG_IN, 'kg');
  if (kg !== null) return kg;
  if (numberOf(text) === null) throw new Refusal(`The mass ${quoted(text)} is not a number.`);
  throw new Refusal(`The mass unit ${quoted(attribute(value, 'unit') ?? '')} is not known.`);
}

export function kgPerHourOf(value: MaybeElement): number | null {
  return convert(value, KG_AN_HOUR_IN, 'kg/h');
}

export function feetOf(value: MaybeElement, usualUnit: 'ft' | 'ft/100' = 'ft/100'): number | null {
  return wholeOrNull(convert(value, FEET_IN, usualUnit));
}

export function metresOf(value: MaybeElement): number | null {
  return wholeOrNull(convert(value, METRES_IN, 'm'));
}

export function knotsOf(value: MaybeElement): number | null {
  return wholeOrNull(convert(value, KNOTS_IN, 'kt'));
}

export function celsiusOf(value: MaybeElement): number | null {
  return wholeOrNull(convert(value, CELSIUS_IN, 'c'));
}

// North is 360, as pilots say it.
export function directionOf(value: MaybeElement): number | null {
  const degrees = wholeOrNull(convert(value, DEGREES_IN, 'deg'));
  return degrees === 0 ? 360 : degrees;
}

export function flightLevelOf(value: MaybeElement): number | null {
  const feet = convert(value, FEET_IN, 'ft/100');
  return feet === null ? null : wholeOrNull(feet / 100);
}

export function nauticalMilesOf(value: MaybeElement): number | null {
  return wholeOrNull(convert(value, NM_IN, 'nm'));
}

// Adding zero turns the -0 that producers write into 0.
export function wholeOrNull(value: number | null): number | null {
  return value === null ? null : Math.round(value) + 0;
}

// A time with no zone is UTC, where Date alone would take it as local.
export function instantOf(text: string | null): Instant | null {
  if (text === null) return null;
  const [, date, time, seconds = ':00', zone = 'Z'] = DATE_TIME.exec(text) ?? [];
  const zoneWithColon = zone.replace(/:?(\d\d)$/, ':$1');
  const parsed = new Date(`${date}T${time}${seconds}${zoneWithColon}`);
  // Date would also roll 30 February over into March.
  const isRealDay = instantSchema.safeParse(`${date}T00:00:00.000Z`).success;
  if (!isRealDay || Number.isNaN(parsed.getTime()))
    throw new Refusal(`${quoted(text)} is not a date and time.`);
  return parsed.toISOString();
}

// PT3H4M54S -> 11094
export function secondsOf(text: string | null): number | null {
  if (text === null) return null;
  const match = DURATION.exec(text);
  if (!match) throw new Refusal(`${quoted(text)} is not a duration.`);
  const [, minus, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  const total = ((Number(days) * 24 + Number(hours)) * 60 + Number(minutes)) * 60 + Number(seconds);
  return minus ? -total : total;
}

// For a duration that is only a detail, and so is left out when it cannot be read.
export function minutesOf(text: string | null): number | null {
  const seconds = DURATION.test(text ?? '') ? secondsOf(text) : null;
  return seconds === null ? null : wholeOrNull(seconds / 60);
}
