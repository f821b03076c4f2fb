import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { attempt } from '@/components/toast';
import { draftNotes, notesOf, sourceOf, type Note, type NoteKind } from '@/scratch-pad/notes';
import { useNoteActions, type NoteActions } from '@/scratch-pad/use-note-actions';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useServices } from '@/store/hooks/use-phone';
import { useDrafts } from '@/store/hooks/use-pilot';

// Both sources are as they were when the screen opened, and empty for a new note.
export type NoteEditor = NoteActions & { savedSource: string; openingSource: string };

function sourceIn(notes: Note[], noteId: string): string {
  const note = notes.find(({ id }) => id === noteId);
  return note ? sourceOf(note) : '';
}

// Opens the note that the route names, or a new one. A draft comes before the saved note.
export function useNoteEditor(kind: NoteKind): NoteEditor {
  const params = useLocalSearchParams<{ noteId?: string }>();
  const { flight, entries } = useOpenFlight();
  const { newId } = useServices();
  const drafts = useDrafts();
  const [noteId] = useState(() => params.noteId ?? newId());
  const [savedSource] = useState(() => sourceIn(notesOf(entries), noteId));
  const [openingSource] = useState(() => sourceIn(draftNotes(drafts, flight.id), noteId) || savedSource);
  const actions = useNoteActions(kind, noteId);

  function keepDraft(source: string): void {
    const isWorthKeeping = source !== savedSource && source.trim() !== '';
    void attempt(() => (isWorthKeeping ? actions.keepDraft(source) : actions.discardDraft()));
  }

  function save(source: string): void {
    if (source === savedSource) actions.discardDraft();
    else actions.save(source);
  }

  return { ...actions, keepDraft, save, savedSource, openingSource };
}
