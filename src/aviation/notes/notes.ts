import type { Entry } from '@/aviation/entries/entry-schema';
import { compareEntries, latestEntries } from '@/aviation/entries/merge';
import type { NoteContent } from '@/aviation/entries/note-bodies';
import type { Instant } from '@/aviation/time/instant';

export type Note = NoteContent & { id: string; updatedUtc: Instant };

// The last one saved comes first. A phone holds no notes but its own pilot's.
export function notesOf(entries: readonly Entry[]): Note[] {
  return [...latestEntries(entries, 'note', ({ noteId }) => noteId).values()]
    .sort((a, b) => compareEntries(b, a))
    .flatMap(({ noteId, value, madeUtc }) => (value ? { ...value, id: noteId, updatedUtc: madeUtc } : []));
}
