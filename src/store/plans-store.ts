import { z } from 'zod';

import { planDocumentId } from '@/core/api/crew-calls';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { storedPlanSchema } from '@/core/records/flight/flight-record';
import { createTable, type Table } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

export type PlansStore = {
  // The ground's copies
  cached: Table<PlanRevision>;
  get: (flightId: string, revisionId: string) => PlanRevision | null;
  // Does not open the plan, so it knows only of damage that a read has found.
  has: (flightId: string, revisionId: string) => boolean;
  save: (revision: PlanRevision) => void;
  remove: (flightId: string, revisionId: string) => void;
  // Until the ground has an import, its file is unsent work and outlasts sign-out.
  keepImport: (revision: PlanRevision, xml: string) => void;
  importedXml: (revisionId: string) => string | null;
  releaseImport: (revisionId: string) => void;
};

export function createPlansStore(storage: Storage, pilotId: string): PlansStore {
  const cached = createTable(storage, 'plans', 'plan', storedPlanSchema);
  const imported = createTable(storage, 'imports', `${pilotId}/plan`, storedPlanSchema);
  const files = createTable(storage, 'imports', `${pilotId}/xml`, z.string());

  return {
    cached,
    get: (flightId, revisionId) =>
      cached.get(planDocumentId(flightId, revisionId)) ?? imported.get(revisionId),
    has(flightId, revisionId) {
      const id = planDocumentId(flightId, revisionId);
      const isDamaged = storage.damage.state.getState().records.some(({ key }) => key === `plan/${id}`);
      return cached.state.getState().has(id) && !isDamaged;
    },
    save: (revision) => cached.save(planDocumentId(revision.flightId, revision.revisionId), revision),
    remove: (flightId, revisionId) => cached.remove(planDocumentId(flightId, revisionId)),
    keepImport(revision, xml) {
      files.save(revision.revisionId, xml);
      imported.save(revision.revisionId, revision);
    },
    importedXml: files.get,
    releaseImport(revisionId) {
      files.remove(revisionId);
      imported.remove(revisionId);
    },
  };
}
