import { chunk, union, uniq, uniqBy, zip } from 'es-toolkit';
import { z } from 'zod';

import { placeSchema } from '@/core/api/ops-messages';
import type { Briefing, Coverage } from '@/core/aviation/briefing/briefing-schema';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import { hasEnded } from '@/core/aviation/notices/validity';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';

export const PLACES_PER_CALL = 20;

// An airfield or a FIR, and every code that its messages may be filed under
export const briefedPlaceSchema = z.object({
  icao: placeSchema,
  codes: z.array(placeSchema).max(5),
  isFir: z.boolean(),
});
export type BriefedPlace = z.infer<typeof briefedPlaceSchema>;

// `firs` are those that an airfield's NOTAMs name.
export type PlaceMessages = Pick<Briefing, 'weather' | 'notices' | 'sigmets' | 'firs'>;
export type HeldPlace = { version: string; coverage: Coverage[]; messages: PlaceMessages };

// By placeKey. Null for a place that could not be read.
export type HeldPlaces = Map<string, HeldPlace | null>;

export function firPlace(icao: string): BriefedPlace {
  return { icao, codes: [icao], isFir: true };
}

// "EGPH", "KJFK/JFK", "EGPX FIR"
export function placeKey({ icao, codes, isFir }: BriefedPlace): string {
  return union([icao], codes).join('/') + (isFir ? ' FIR' : '');
}

function withNamedFirs(places: BriefedPlace[], held: HeldPlaces): BriefedPlace[] {
  const named = places.flatMap((place) => held.get(placeKey(place))?.messages.firs ?? []);
  return uniqBy([...places, ...named.map(firPlace)], placeKey);
}

// Reads each place once, however many flights are briefed for it.
export async function holdPlaces(
  places: BriefedPlace[],
  read: (places: BriefedPlace[]) => Promise<(HeldPlace | null)[]>,
): Promise<HeldPlaces> {
  const held: HeldPlaces = new Map();
  async function readMissing(): Promise<void> {
    const missing = withNamedFirs(places, held).filter((place) => !held.has(placeKey(place)));
    for (const group of chunk(missing, PLACES_PER_CALL)) {
      for (const [place, answer] of zip(group, await read(group))) held.set(placeKey(place), answer);
    }
  }
  await readMissing();
  // The airfields have now named their FIRs.
  await readMissing();
  return held;
}

// One flight's briefing, but for its charts
export function briefingFrom(
  { airfields }: PlanDocument,
  places: BriefedPlace[],
  held: HeldPlaces,
  now: Instant,
): Briefing {
  const briefed = withNamedFirs(places, held);
  const found = briefed.flatMap((place) => held.get(placeKey(place)) ?? []);
  const isLive = (item: Notice | Sigmet): boolean => !hasEnded(item, now);
  return {
    airfields,
    firs: uniq(briefed.filter(({ isFir }) => isFir).map(({ icao }) => icao)),
    weather: found.flatMap(({ messages }) => messages.weather),
    notices: found.flatMap(({ messages }) => messages.notices.filter(isLive)),
    sigmets: found.flatMap(({ messages }) => messages.sigmets.filter(isLive)),
    charts: [],
    coverage: found.flatMap(({ coverage }) => coverage),
  };
}
