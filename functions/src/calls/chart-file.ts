import { HttpsError, onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { chartDocSchema } from '@/core/aviation/briefing/briefing-schema';
import { idSchema } from '@/core/aviation/codes';

import { admitCaller, readRequest } from '../backend/access';
import type { Backend } from '../backend/backend';
import { chartPath } from '../briefing/chart-store';
import { assignedFlight } from '../flights/flight-store';

const querySchema = z.object({ flightId: idSchema, version: idSchema, format: chartDocSchema.shape.format });

async function readChart(backend: Backend, request: Request): Promise<Buffer> {
  const bearer = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
  const token = await backend.auth.verifyIdToken(bearer).catch(() => undefined);
  const pilotId = await admitCaller(backend, token, ['crew']);
  const chart = readRequest(querySchema, request.query);
  await assignedFlight(backend.db, chart.flightId, pilotId);
  if (!(await backend.files.has(chartPath(chart))))
    throw new HttpsError('not-found', 'This flight has no such chart.');
  return backend.files.read(chartPath(chart));
}

// Plain HTTP, because a callable function can answer only with JSON.
export function chartFile(backend: Backend): HttpsFunction {
  return onRequest(async (request, response) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
      response.type('application/octet-stream').send(await readChart(backend, request));
    } catch (error) {
      if (error instanceof HttpsError) {
        response.status(error.httpErrorCode.status).type('text').send(error.message);
      } else {
        logError(error);
        response.status(500).type('text').send('The chart could not be read.');
      }
    }
  });
}
