import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { planDocumentId } from '@/core/api/crew-calls';
import { planRevisionSchema, type PlanRevision } from '@/core/aviation/plan/plan-schema';
import { createRecords } from '@/store/records';
import type { Storage } from '@/store/storage';

export type PlansStore = {
  changes: StoreApi<number>;
  get: (flightId: string, revisionId: string) => PlanRevision | null;
  has: (flightId: string, revisionId: string) => boolean;
  save: (revision: PlanRevision) => void;
  remove: (flightId: string, revisionId: string) => void;
  // Until the ground has an import, its file is unsent work and outlasts sign-out.
  holdImport: (revision: PlanRevision, xml: string) => void;
  importedXml: (revisionId: string) => string | null;
  releaseImport: (revisionId: string) => void;
};

export function createPlansStore(storage: Storage, pilotId: string): PlansStore {
  const cached = createRecords(storage, 'plans', 'plan', planRevisionSchema);
  const imported = createRecords(storage, 'imports', `${pilotId}/plan`, planRevisionSchema);
  const files = createRecords(storage, 'imports', `${pilotId}/xml`, z.string());

  return {
    changes: cached.changes,
    get: (flightId, revisionId) =>
      cached.read(planDocumentId(flightId, revisionId)) ?? imported.read(revisionId),
    has: (flightId, revisionId) => cached.has(planDocumentId(flightId, revisionId)),
    save: (revision) => cached.write(planDocumentId(revision.flightId, revision.revisionId), revision),
    remove: (flightId, revisionId) => cached.remove(planDocumentId(flightId, revisionId)),
    holdImport(revision, xml) {
      files.write(revision.revisionId, xml);
      imported.write(revision.revisionId, revision);
    },
    importedXml: files.read,
    releaseImport(revisionId) {
      files.remove(revisionId);
      imported.remove(revisionId);
    },
  };
}
