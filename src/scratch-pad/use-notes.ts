import { uniqBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';

import { draftNotes, notesOf, type Note } from '@/scratch-pad/notes';
import { useWhileInSight } from '@/store/hooks/contexts';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useDrafts } from '@/store/hooks/use-pilot';

// Drafts come first, each in place of the note that it changes.
export function useNotes(): Note[] {
  const { flight, entries } = useOpenFlight();
  const drafts = useWhileInSight(useDrafts().state, useIsFocused());
  return uniqBy([...draftNotes(drafts, flight.id), ...notesOf(entries)], ({ id }) => id);
}
