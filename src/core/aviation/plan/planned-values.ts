import { z } from 'zod';

import { icaoSchema } from '@/core/aviation/codes';
import { kgSchema } from '@/core/aviation/mass';
import { instantSchema } from '@/core/aviation/time';

// Throughout a plan, null means that the plan does not give the value. It is also what a plan that was stored
// before a field existed gives, until it is read again from its XML.
export const plannedKg = kgSchema.nullable().default(null);
export const plannedNumber = z.number().nullable().default(null);
export const plannedIcao = icaoSchema.nullable().default(null);
export const plannedText = z.string().nullable().default(null);
export const plannedInstant = instantSchema.nullable().default(null);

// Degrees, north and east positive
export const plannedPosition = { latitude: plannedNumber, longitude: plannedNumber };
