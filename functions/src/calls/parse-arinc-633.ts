import { z } from 'zod';

import { planAsJson } from '@/core/api/json';
import { readPlan } from '@/core/readers/plan/read-plan';

import { readRequest, unversionedCallableFor, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';

const requestSchema = z.object({ xml: z.string() });

// Validates and normalises a plan, and stores nothing. Other programs call it, so it takes no protocol number.
export function parseArinc633(backend: Backend): Callable {
  return unversionedCallableFor(backend, { roles: ['crew', 'ops'] }, (data) =>
    planAsJson(readPlan(readRequest(requestSchema, data).xml)),
  );
}
