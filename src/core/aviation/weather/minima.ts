import { z } from 'zod';

export const ANY_AIRFIELD = '*';

export const minimaPlaceSchema = z
  .string()
  .regex(/^([A-Z0-9]{4}|\*)$/, 'Enter a four-letter ICAO code, or * for every airfield');

export const MAX_VISIBILITY_M = 9999;
export const MAX_CEILING_FT = 5000;

const visibilitySchema = z.int('Enter whole metres').min(0).max(MAX_VISIBILITY_M, 'Enter at most 9,999 m');
const ceilingSchema = z.int('Enter whole feet').min(0).max(MAX_CEILING_FT, 'Enter at most 5,000 ft');

export const thresholdsSchema = z
  .object({
    redVisM: visibilitySchema,
    redCeilFt: ceilingSchema,
    amberVisM: visibilitySchema,
    amberCeilFt: ceilingSchema,
  })
  .refine(({ amberVisM, redVisM }) => amberVisM >= redVisM, {
    path: ['amberVisM'],
    message: 'Amber visibility must be at or above red',
  })
  .refine(({ amberCeilFt, redCeilFt }) => amberCeilFt >= redCeilFt, {
    path: ['amberCeilFt'],
    message: 'Amber ceiling must be at or above red',
  });
export type Thresholds = z.infer<typeof thresholdsSchema>;

export const minimaSchema = thresholdsSchema.safeExtend({
  scope: z.enum(['company', 'user']),
  icao: minimaPlaceSchema,
});
export type Minima = z.infer<typeof minimaSchema>;

// In force until ops set their own.
export const DEFAULT_MINIMA: Minima = {
  scope: 'company',
  icao: ANY_AIRFIELD,
  redVisM: 800,
  redCeilFt: 200,
  amberVisM: 1500,
  amberCeilFt: 500,
};

export function minimaFor(icao: string, minima: Minima[]): Minima {
  const find = (scope: Minima['scope'], place: string): Minima | undefined =>
    minima.find((entry) => entry.scope === scope && entry.icao === place);
  return (
    find('user', icao) ??
    find('company', icao) ??
    find('user', ANY_AIRFIELD) ??
    find('company', ANY_AIRFIELD) ??
    DEFAULT_MINIMA
  );
}

export function companyMinimaFor(icao: string, minima: Minima[]): Minima {
  const company = minima.filter(({ scope }) => scope === 'company');
  return minimaFor(icao, company);
}
