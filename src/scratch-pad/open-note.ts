import { router } from 'expo-router';

import type { NoteKind } from '@/scratch-pad/notes';

const EDITORS = { text: '/flights/[flightId]/forms/note', drawing: '/flights/[flightId]/drawing' } as const;

// Without an id it starts a new one.
export function openNote(flightId: string, kind: NoteKind, noteId?: string): void {
  router.navigate({ pathname: EDITORS[kind], params: { flightId, noteId } });
}
