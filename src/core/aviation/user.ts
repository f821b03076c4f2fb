import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';

export const roleSchema = z.enum(['crew', 'ops']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({ id: idSchema, email: z.string(), name: z.string(), role: roleSchema });
export type User = z.infer<typeof userSchema>;
