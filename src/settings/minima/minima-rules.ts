import { z } from 'zod';

import { typedFigureSchema } from '@/core/aviation/typed-figure';
import {
  ANY_AIRFIELD,
  MAX_CEILING_FT,
  MAX_VISIBILITY_M,
  minimaPlaceSchema,
  thresholdsSchema,
  type Thresholds,
} from '@/core/aviation/weather/minima';

const THRESHOLD_NAMES = ['redVisM', 'redCeilFt', 'amberVisM', 'amberCeilFt'] as const;

const typedMetres = typedFigureSchema('metres', MAX_VISIBILITY_M);
const typedFeet = typedFigureSchema('feet', MAX_CEILING_FT);

export const typedThresholdsSchema = z
  .object({ redVisM: typedMetres, redCeilFt: typedFeet, amberVisM: typedMetres, amberCeilFt: typedFeet })
  .pipe(thresholdsSchema);

type TypedOverride = { icao: string; thresholds: z.input<typeof typedThresholdsSchema> };
type Override = { icao: string; thresholds: Thresholds };

// A second override for one place would replace the first unseen, so it is refused.
export function overrideFormSchema(takenPlaces: string[]): z.ZodType<Override, TypedOverride> {
  const icao = z
    .string()
    .trim()
    .toUpperCase()
    .pipe(minimaPlaceSchema)
    .refine(
      (place) => !takenPlaces.includes(place),
      'You already have this override. Edit it from the list.',
    );
  return z.object({ icao, thresholds: typedThresholdsSchema });
}

export function isBelow(own: Thresholds, company: Thresholds): boolean {
  return THRESHOLD_NAMES.some((name) => own[name] < company[name]);
}

export function placeName(icao: string): string {
  return icao === ANY_AIRFIELD ? 'All airfields' : icao;
}
