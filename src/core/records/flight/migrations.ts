import { difference } from 'es-toolkit';
import { z } from 'zod';

import { Refusal } from '@/core/aviation/refusal';

type Stored = Record<string, unknown>;
type Migration = Record<'flight' | 'plan', (stored: Stored) => Stored>;

const FORMAT_1_SUMS: Stored = {
  'Block fuel': 'blockFuel',
  'Takeoff fuel': 'takeoffFuel',
  'Takeoff weight': 'takeoffWeight',
  'Landing weight': 'landingWeight',
};

// "Block fuel is 12,500 kg, but takeoff fuel plus taxi fuel is 12,000 kg."
function sumErrorFromSentence(sentence: string): Stored {
  const [name = ''] = sentence.split(' is ');
  const figures = sentence.replaceAll(',', '').replaceAll('−', '-').match(/-?\d+/g) ?? [];
  const [statedKg, workedKg] = figures.map(Number);
  return { sum: FORMAT_1_SUMS[name], statedKg, workedKg };
}

// Format 1 did not note when a pilot was taken off, so it is the latest that it can have been.
function flightToFormat2(flight: Stored): Stored {
  const ids = z.array(z.string());
  const formerIds = difference(ids.parse(flight.everCrewIds), ids.parse(flight.crewIds));
  const removals = formerIds.map((pilotId) => ({ pilotId, removedUtc: flight.lastUpdatedUtc }));
  return { ...flight, removals, joinedIds: [], joinedToId: null, reopenings: [], beganInFormat1: true };
}

function planToFormat2({ flight, plan, ...rest }: Stored): Stored {
  const { sumFaults, ...figures } = z.looseObject({ sumFaults: z.array(z.string()) }).parse(plan);
  const sumErrors = sumFaults.map(sumErrorFromSentence);
  return { ...rest, header: flight, plan: { ...figures, sumErrors }, readerVersion: 1 };
}

// The first takes format 1 to 2, and so on. Add to the end, and never change one that has been released.
const MIGRATIONS: Migration[] = [{ flight: flightToFormat2, plan: planToFormat2 }];

export const FORMAT = MIGRATIONS.length + 1;

const storedSchema = z.looseObject({ format: z.int().min(1).default(1) });

// Runs whenever a flight or a plan is read, on the phone and on the ground, so a kill has nothing to interrupt.
export function migrate(kind: keyof Migration, document: unknown): Stored {
  const stored = storedSchema.parse(document);
  if (stored.format > FORMAT)
    throw new Refusal(`A newer version of Chocks saved this ${kind}. Update Chocks to open it.`);
  const migrated = MIGRATIONS.slice(stored.format - 1).reduce<Stored>((old, step) => step[kind](old), stored);
  return { ...migrated, format: FORMAT };
}
