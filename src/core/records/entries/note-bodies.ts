import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';

export const noteTextSchema = z.string().max(20_000, 'Keep a note to 20,000 characters');

// Leaves room for the rest of the entry in Firestore's 1 MiB document.
export const MAX_STROKES_CHARACTERS = 900_000;

const noteContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    text: noteTextSchema,
  }),
  z.object({
    kind: z.literal('drawing'),
    strokesJson: z.string().max(MAX_STROKES_CHARACTERS, 'This drawing is full. Start another one.'),
  }),
]);
export type NoteContent = z.infer<typeof noteContentSchema>;

// A null value deletes the note.
export const noteBodySchemas = [
  z.object({ kind: z.literal('note'), noteId: idSchema, value: noteContentSchema.nullable() }),
] as const;
