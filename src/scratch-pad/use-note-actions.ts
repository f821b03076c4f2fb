import { contentOf, draftPrefix, type NoteKind } from '@/scratch-pad/notes';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useDrafts } from '@/store/hooks/use-pilot';
import { useSync } from '@/sync/use-sync';

export type NoteActions = {
  keepDraft: (body: string) => void;
  discardDraft: () => void;
  save: (body: string) => void;
  remove: () => void;
};

export function useNoteActions(kind: NoteKind, noteId: string): NoteActions {
  const flightId = useOpenFlight().flight.id;
  const drafts = useDrafts();
  const { record } = useSync();
  const draftId = draftPrefix(flightId, kind) + noteId;

  // The draft goes only after the entry is stored, so a refused save loses nothing.
  function recordNote(body: string | null): void {
    record(flightId, { kind: 'note', noteId, value: body === null ? null : contentOf(kind, body) });
    drafts.remove(draftId);
  }

  return {
    keepDraft: (body) => drafts.save(draftId, body),
    discardDraft: () => drafts.remove(draftId),
    save: recordNote,
    remove: () => recordNote(null),
  };
}
