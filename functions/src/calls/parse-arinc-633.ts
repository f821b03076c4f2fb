import { z } from 'zod';

import { readPlan } from '@/core/readers/plan/read-plan';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';

const requestSchema = z.object({ xml: z.string() });

// Validates and normalises a plan, and stores nothing.
export function parseArinc633(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew', 'ops'] }, (data) =>
    readPlan(readRequest(requestSchema, data).xml),
  );
}
