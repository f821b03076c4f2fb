import { uniqBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { draftNotes, notesOf, type Note } from '@/scratch-pad/notes';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useDrafts } from '@/store/hooks/use-pilot';

// Drafts come first, each in place of the note that it changes.
export function useNotes(): Note[] {
  const { flight, entries } = useOpenFlight();
  const drafts = useDrafts();
  const [unsaved, setUnsaved] = useState(() => draftNotes(drafts, flight.id));

  // Only while the list is in view, or it would redraw under the editor at every key and stroke.
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setUnsaved(draftNotes(drafts, flight.id));
      refresh();
      return drafts.changes.subscribe(refresh);
    }, [drafts, flight.id]),
  );

  return uniqBy([...unsaved, ...notesOf(entries)], ({ id }) => id);
}
