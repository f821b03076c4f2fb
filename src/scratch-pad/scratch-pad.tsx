import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { useListPadding } from '@/components/scroll-body';
import { BlankState } from '@/components/states';
import { NoteCard } from '@/scratch-pad/note-card';
import { openNote } from '@/scratch-pad/open-note';
import { useNotes } from '@/scratch-pad/use-notes';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function ScratchPad(): ReactNode {
  const flightId = useOpenFlight().flight.id;
  const notes = useNotes();
  const padding = useListPadding();

  return (
    <View className="flex-1">
      <FlashList
        data={notes}
        keyExtractor={({ id }) => id}
        // Left on, it would hold the list still and put a new note out of sight above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...padding, paddingBottom: 0 }}
        renderItem={({ item }) => (
          <View className="pb-3">
            {/* Keyed, so a row that is swiped open isn't reused for another note. */}
            <NoteCard key={item.id} flightId={flightId} note={item} />
          </View>
        )}
        ListEmptyComponent={
          <BlankState
            icon="edit-3"
            title="No notes yet"
            detail="Jot a frequency or sketch a taxi route. Only you see them. What the crew must keep goes in Trip › Log."
          />
        }
      />
      <FootBar>
        <View className="flex-row gap-3">
          <Button
            grows
            variant="soft"
            icon="align-left"
            label="Write"
            onPress={() => openNote(flightId, 'text')}
          />
          <Button grows icon="edit-2" label="Draw" onPress={() => openNote(flightId, 'drawing')} />
        </View>
      </FootBar>
    </View>
  );
}
