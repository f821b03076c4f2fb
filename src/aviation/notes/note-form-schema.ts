import { z } from 'zod';

import { noteTextSchema } from '@/aviation/entries/note-bodies';

export const noteFormSchema = z.object({ text: noteTextSchema.regex(/\S/, 'Write something first') });
