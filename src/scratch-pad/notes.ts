import { z } from 'zod';

import type { Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { compareEntries, standingEntries } from '@/core/records/entries/merge';
import { noteTextSchema, type NoteContent } from '@/core/records/entries/note-bodies';
import { rowIn, type Rows } from '@/store/saved-stores';

export type NoteKind = NoteContent['kind'];

// A draft has not been saved, so it has no time.
export type Note = NoteContent & { id: string; updatedUtc: Instant | null };

// A note's body is its text, or its strokes as JSON.
export function bodyOfNote(content: NoteContent): string {
  return content.kind === 'text' ? content.text : content.strokesJson;
}

export function contentOf(kind: NoteKind, body: string): NoteContent {
  return kind === 'text' ? { kind, text: body } : { kind, strokesJson: body };
}

// The last one saved comes first. A phone holds no notes but its own pilot's.
export function notesOf(entries: readonly Entry[]): Note[] {
  return [...standingEntries(entries, 'note').values()]
    .sort((a, b) => compareEntries(b, a))
    .flatMap(({ noteId, value, madeUtc }) => (value ? { ...value, id: noteId, updatedUtc: madeUtc } : []));
}

export const noteFormSchema = z.object({ text: noteTextSchema.regex(/\S/, 'Write something first') });

const NOTE_KINDS: NoteKind[] = ['text', 'drawing'];

// A draft's id is this, and then its note's id.
export function draftPrefix(flightId: string, kind: NoteKind): string {
  return `${flightId}/${kind}/`;
}

export function draftNotes(drafts: Rows<string>, flightId: string): Note[] {
  return NOTE_KINDS.flatMap((kind) => {
    const prefix = draftPrefix(flightId, kind);
    return [...drafts.keys()].flatMap((draftId) => {
      const body = draftId.startsWith(prefix) && rowIn(drafts, draftId);
      return body ? { ...contentOf(kind, body), id: draftId.slice(prefix.length), updatedUtc: null } : [];
    });
  });
}
