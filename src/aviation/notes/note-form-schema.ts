import { z } from 'zod';

import { MAX_NOTE_CHARACTERS } from '@/aviation/entries/note-bodies';

export const noteFormSchema = z.object({
  text: z
    .string()
    .max(MAX_NOTE_CHARACTERS, 'Keep a note to 20,000 characters')
    .regex(/\S/, 'Write something first'),
});
