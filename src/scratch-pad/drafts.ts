import { contentOf, type Note, type NoteKind } from '@/aviation/notes/notes';
import type { Records } from '@/store/records';

const NOTE_KINDS: NoteKind[] = ['text', 'drawing'];

// A draft's id is this, and then its note's id.
export function draftPrefix(flightId: string, kind: NoteKind): string {
  return `${flightId}/${kind}/`;
}

export function draftNotes(drafts: Records<string>, flightId: string): Note[] {
  return NOTE_KINDS.flatMap((kind) => {
    const prefix = draftPrefix(flightId, kind);
    return drafts.ids().flatMap((draftId) => {
      const source = draftId.startsWith(prefix) && drafts.read(draftId);
      return source ? { ...contentOf(kind, source), id: draftId.slice(prefix.length), updatedUtc: null } : [];
    });
  });
}
