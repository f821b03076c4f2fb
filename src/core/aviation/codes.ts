import { z } from 'zod';

// An airfield or a FIR. Some small airfields have digits in their code.
export const icaoSchema = z.string().regex(/^[A-Z0-9]{4}$/);

// Safe as a Firestore document id, a storage key and a file name.
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);
