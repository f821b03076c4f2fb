import type { Entry } from '@/aviation/entries/entry-schema';
import { compareEntries, latestEntries } from '@/aviation/entries/merge';
import type { NoteContent } from '@/aviation/entries/note-bodies';
import type { Instant } from '@/aviation/time/instant';

export type NoteKind = NoteContent['kind'];

// A draft has not been saved, so it has no time.
export type Note = NoteContent & { id: string; updatedUtc: Instant | null };

// A note's source is its text, or its strokes as JSON.
export function sourceOf(content: NoteContent): string {
  return content.kind === 'text' ? content.text : content.strokesJson;
}

export function contentOf(kind: NoteKind, source: string): NoteContent {
  return kind === 'text' ? { kind, text: source } : { kind, strokesJson: source };
}

// The last one saved comes first. A phone holds no notes but its own pilot's.
export function notesOf(entries: readonly Entry[]): Note[] {
  return [...latestEntries(entries, 'note', ({ noteId }) => noteId).values()]
    .sort((a, b) => compareEntries(b, a))
    .flatMap(({ noteId, value, madeUtc }) => (value ? { ...value, id: noteId, updatedUtc: madeUtc } : []));
}
