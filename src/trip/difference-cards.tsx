import { upperFirst, without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { useToasts } from '@/components/toasts';
import type { MassUnit } from '@/core/aviation/mass';
import {
  entryBodySchema,
  type Entry,
  type EntryBody,
  type EntryKind,
  type EntryOf,
} from '@/core/records/entries/entry-schema';
import { entryWords } from '@/core/records/entries/entry-wording';
import { disagreementsIn, type Disagreement } from '@/core/records/report/disagreements';
import { delayBodies, delaysOf, possibleDoubles, type Delay } from '@/core/records/trip/delays';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { useOpenTrip } from '@/trip/use-open-trip';

type Option = { entry: Entry; isInUse: boolean; bodies: EntryBody[] };
type Difference = { title: string; options: Option[]; keepAll?: EntryBody[] };

// Choosing records the value again, which replaces all that the pilot now sees.
function fieldDifference(entries: Disagreement, unit: MassUnit): Difference {
  return {
    title: `${entryWords(entries[0], unit).subject} differs`,
    options: entries.map((entry, position) => ({
      entry,
      isInUse: position === 0,
      bodies: [entryBodySchema.parse(entry)],
    })),
  };
}

function doubleDelay(pair: EntryOf<'delay'>[], shown: Delay[]): Difference {
  const deleting = (others: EntryOf<'delay'>[]): EntryBody[] =>
    others.flatMap(({ delayId }) => delayBodies(shown, delayId, null));
  return {
    title: 'One delay or two?',
    options: pair.map((entry) => ({ entry, isInUse: true, bodies: deleting(without(pair, entry)) })),
    keepAll: pair.slice(0, 1).flatMap(({ delayId, value }) => delayBodies(shown, delayId, value)),
  };
}

function DifferenceCard({ title, options, keepAll }: Difference): ReactNode {
  const { record, isReadOnly } = useOpenTrip();
  const { runOrToast } = useToasts();
  const unit = useMassUnit();
  const choose = (bodies: EntryBody[]): void => void runOrToast(() => record(...bodies));

  return (
    <Card className="gap-2 p-3">
      <Pill tone="caution" icon="users" label={title} />
      {options.map(({ entry, isInUse, bodies }) => (
        <View key={entry.id} className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="strong">{upperFirst(entryWords(entry, unit).text ?? '')}</AppText>
            <AppText variant="caption" tone="quiet">
              {isInUse ? `${entry.ownerName} · in the log now` : entry.ownerName}
            </AppText>
          </View>
          {!isReadOnly && (
            <Button
              variant="soft"
              label="Use this"
              spokenLabel={`Use ${entryWords(entry, unit).text}`}
              onPress={() => choose(bodies)}
            />
          )}
        </View>
      ))}
      {keepAll && !isReadOnly && <Button variant="text" label="Keep both" onPress={() => choose(keepAll)} />}
    </Card>
  );
}

// Where the pilots recorded different things unaware of each other. Without `kinds`, all of them.
export function DifferenceCards({ kinds }: { kinds?: EntryKind[] }): ReactNode {
  const unit = useMassUnit();
  const entries = useOpenTrip().entries.filter(({ kind }) => !kinds || kinds.includes(kind));
  const differences = [
    ...disagreementsIn(entries).map((disagreement) => fieldDifference(disagreement, unit)),
    ...possibleDoubles(entries).map((pair) => doubleDelay(pair, delaysOf(entries))),
  ];
  return differences.map((one) => (
    <DifferenceCard key={one.options.map(({ entry }) => entry.id).join()} {...one} />
  ));
}
