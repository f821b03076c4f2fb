import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { info as logInfo } from 'firebase-functions/logger';
import { z } from 'zod';

import type { OpsAnswers } from '@/core/api/ops-answers';
import { opsRequestSchemas, type OpsAction, type OpsRequest } from '@/core/api/ops-requests';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { companyMinima, currentOpsNotices } from '../briefing/company-store';
import { assign, reopen, setCancelled, unassign } from '../ops/crew';
import { feedHandlers } from '../ops/feed-handlers';
import { findChanges, readCompany } from '../ops/find-changes';
import { findFlights } from '../ops/find-flights';
import { expireFlightNotice, listFlightNotices, publishFlightNotice } from '../ops/flight-notices';
import { findFlightsHit } from '../ops/flights-hit';
import { listPlace, readHeldPlaces } from '../ops/held-places';
import { setMinima } from '../ops/minima';
import { expireOpsNotice, publishOpsNotice } from '../ops/ops-notices';
import { addPlaces, publishPlan } from '../ops/publish-plan';
import { readFlightRecord, readKeptChart, readKeptPlan, readSignedParts } from '../ops/read-archive';
import { readReports } from '../ops/read-reports';
import { readStatuses } from '../ops/read-statuses';
import { setRoster } from '../ops/roster';
import { addUser, changeUser, listUsers } from '../ops/users';

type Handlers = {
  [Action in OpsAction]: (
    backend: Backend,
    request: OpsRequest<Action>,
    callerId: string,
  ) => Promise<OpsAnswers[Action]>;
};

const HANDLERS: Handlers = {
  publishPlan,
  addPlaces,
  ...feedHandlers,
  publishOpsNotice: (backend, request) =>
    request.flightId
      ? publishFlightNotice(backend, request.flightId, request)
      : publishOpsNotice(backend, request),
  expireOpsNotice: (backend, request) =>
    request.flightId
      ? expireFlightNotice(backend, request.flightId, request)
      : expireOpsNotice(backend, request),
  listOpsNotices: (backend, { flightId }) =>
    flightId ? listFlightNotices(backend, flightId) : currentOpsNotices(backend.db, backend.now()),
  setMinima,
  listMinima: ({ db }) => companyMinima(db),
  assign,
  unassign,
  setRoster,
  setCancelled,
  reopen,
  addUser,
  changeUser,
  listUsers,
  findFlights,
  findChanges,
  readCompany,
  readHeldPlaces,
  listPlace,
  findFlightsHit,
  readFlightRecord,
  readSignedParts,
  readKeptPlan,
  readKeptChart,
  readStatuses,
  readReports,
};

const envelopeSchema = z.object({ action: z.object(opsRequestSchemas).keyof(), request: z.unknown() });

export function runAction<Action extends OpsAction>(
  backend: Backend,
  action: Action,
  request: unknown,
  callerId: string,
): Promise<OpsAnswers[Action]> {
  const checked = readRequest(opsRequestSchemas[action], request) as OpsRequest<Action>;
  return HANDLERS[action](backend, checked, callerId);
}

const PASSING_CODES = [
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.ABORTED,
  GrpcStatus.UNAVAILABLE,
];

// So that the command line can tell a busy database, which is worth another run, from a fault
function namePassingFailure(error: { code?: GrpcStatus }): never {
  throw error.code && PASSING_CODES.includes(error.code)
    ? new HttpsError('unavailable', 'The database is busy.')
    : error;
}

// All that ground staff do goes through one function, behind one check of their role.
export function runOpsAction(backend: Backend): Callable {
  // Few at once, since a 20 MB chart is held several times over while it is decoded.
  return callableFor(backend, { roles: ['ops'], concurrency: 4, timeoutSeconds: 300 }, (data, callerId) => {
    const { action, request } = readRequest(envelopeSchema, data);
    logInfo('Ops action', { action, callerId });
    return runAction(backend, action, request, callerId).catch(namePassingFailure);
  });
}
