import { diagnosticsSchema } from '@/core/api/diagnostics';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';

export function recordDiagnostics(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data) => {
    // Only the day, since an exact time with a position would point to a flight.
    const date = backend.now().slice(0, 10);
    await backend.db.collection('diagnostics').add({ ...readRequest(diagnosticsSchema, data), date });
  });
}
