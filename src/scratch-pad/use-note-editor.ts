import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useToasts } from '@/components/toasts';
import { bodyOfNote, draftNotes, notesOf, type Note, type NoteKind } from '@/scratch-pad/notes';
import { useNoteActions, type NoteActions } from '@/scratch-pad/use-note-actions';
import { useServices } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useDrafts } from '@/store/hooks/use-pilot';

// Both bodies are as they were when the screen opened, and empty for a new note.
export type NoteEditor = NoteActions & { savedBody: string; openingBody: string };

function bodyIn(notes: Note[], noteId: string): string {
  const note = notes.find(({ id }) => id === noteId);
  return note ? bodyOfNote(note) : '';
}

// Opens the note that the route names, or a new one. A draft comes before the saved note.
export function useNoteEditor(kind: NoteKind): NoteEditor {
  const { runOrToast } = useToasts();
  const params = useLocalSearchParams<{ noteId?: string }>();
  const { flight, entries } = useOpenFlight();
  const { newId } = useServices();
  const drafts = useDrafts();
  const [noteId] = useState(() => params.noteId ?? newId());
  const [savedBody] = useState(() => bodyIn(notesOf(entries), noteId));
  const [openingBody] = useState(
    () => bodyIn(draftNotes(drafts.state.getState(), flight.id), noteId) || savedBody,
  );
  const actions = useNoteActions(kind, noteId);

  function keepDraft(body: string): void {
    const isWorthKeeping = body !== savedBody && body.trim() !== '';
    void runOrToast(() => (isWorthKeeping ? actions.keepDraft(body) : actions.discardDraft()));
  }

  function save(body: string): void {
    if (body === savedBody) actions.discardDraft();
    else actions.save(body);
  }

  return { ...actions, keepDraft, save, savedBody, openingBody };
}
