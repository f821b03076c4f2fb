import { HttpsError } from 'firebase-functions/https';

import type { OpsRequest } from '@/core/api/ops-requests';
import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { isNoticeInForce } from '@/core/records/entries/personal';
import type { Flight } from '@/core/records/flight/flight-record';

import type { Backend } from '../backend/backend';
import { digestOf, jsonDigest } from '../backend/digest';
import { readFlight, requireFlight } from '../flights/flight-store';
import { updateFlight, whileOpen } from './crew';

// They travel with the flight's document, which a phone reads again at each change.
const MAX_WORDINGS = 20;
const MAX_BODY_CHARACTERS = 2000;

// Apart from the ids of the company's notices, with which a phone lists them
function flightNoticeId(id: string): string {
  return `flight_${id.replace(/^flight_/, '')}`.slice(0, 128);
}

// Of all its wordings, only the last can be in force.
function lastWording(flight: Flight, id: string): OpsNotice | undefined {
  return flight.opsNotices.findLast((notice) => notice.id === flightNoticeId(id));
}

function withExpiry(flight: Flight, changed: OpsNotice | undefined, expiresUtc: Instant | null): Flight {
  const opsNotices = flight.opsNotices.map((notice) =>
    notice === changed ? { ...notice, expiresUtc } : notice,
  );
  return { ...flight, opsNotices };
}

async function changeNotice(
  backend: Backend,
  flightId: string,
  id: string,
  change: (flight: Flight, current?: OpsNotice) => Flight,
): Promise<OpsNotice> {
  const { after } = await updateFlight(
    backend,
    flightId,
    whileOpen((flight) => {
      const last = lastWording(flight, id);
      return change(flight, last && isNoticeInForce(last, backend.now()) ? last : undefined);
    }),
  );
  const notice = lastWording(after, id);
  if (!notice) throw new HttpsError('not-found', `${after.id} has no ops notice ${id}.`);
  return notice;
}

export function publishFlightNotice(
  backend: Backend,
  flightId: string,
  { title, id = digestOf(title), body, expiresUtc }: OpsRequest<'publishOpsNotice'>,
): Promise<OpsNotice> {
  const now = backend.now();
  // With the flight in it, reading the same words on one flight does not mark them read on the next.
  const version = jsonDigest([flightId, title, body]);
  const notice = { id: flightNoticeId(id), title, body, version, publishedUtc: now, expiresUtc };
  if (!isNoticeInForce(notice, now)) throw new Refusal('That expiry time has already passed.');
  if (body.length > MAX_BODY_CHARACTERS) {
    throw new Refusal(
      `Keep a flight's notice to ${formatFigure(MAX_BODY_CHARACTERS)} characters. Add a longer text with \`chart add\`.`,
    );
  }
  return changeNotice(backend, flightId, id, (flight, current) => {
    if (current?.version === version) return withExpiry(flight, current, expiresUtc);
    if (flight.opsNotices.length >= MAX_WORDINGS) {
      throw new Refusal(`A flight keeps at most ${MAX_WORDINGS} notices, counting changed and ended ones.`);
    }
    return { ...flight, opsNotices: [...withExpiry(flight, current, now).opsNotices, notice] };
  });
}

export function expireFlightNotice(
  backend: Backend,
  flightId: string,
  { id, expiresUtc }: OpsRequest<'expireOpsNotice'>,
): Promise<OpsNotice> {
  return changeNotice(backend, flightId, id, (flight, current) =>
    withExpiry(flight, current, expiresUtc ?? backend.now()),
  );
}

export async function listFlightNotices(backend: Backend, flightId: string): Promise<OpsNotice[]> {
  const { opsNotices } = requireFlight(await readFlight(backend.db, flightId), flightId);
  return opsNotices.filter((notice) => isNoticeInForce(notice, backend.now())).reverse();
}
