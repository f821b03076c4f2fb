import { formatCount } from '@/core/aviation/figures';
import {
  entryBodySchema,
  type BodyOf,
  type Entry,
  type EntryKind,
} from '@/core/records/entries/entry-schema';
import { COMMANDER_ROLE, roleOn } from '@/core/records/flight/crew';
import type { Flight } from '@/core/records/flight/flight-record';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { currentRevision } from '@/core/records/flight/revisions';
import { signOffBy } from '@/core/records/flight/sign-off';
import { describeOrderError, timeOrderError } from '@/core/records/trip/time-order';
import { tripLogOf } from '@/core/records/trip/trip-log';

type Circumstances = {
  pilotId: string;
  entries: readonly Entry[];
  // Null for the pilot's own entries
  flight: Flight | null;
  isClosed: boolean;
  countUnreadNotices: () => number;
};

function signOffError(
  { revisionId, recalcId }: BodyOf<'signOff'>,
  { pilotId, flight, entries, countUnreadNotices }: Circumstances,
): string | null {
  if (flight?.isCancelled) return 'Operations have cancelled this flight.';
  if (flight && currentRevision(flight, pilotId).revisionId !== revisionId)
    return 'A new flight plan has come. Review it, then sign off.';
  if ((savedRecalcs(entries, revisionId)[0]?.id ?? null) !== recalcId)
    return 'The load has been recalculated. Review it, then sign off.';
  if (signOffBy(entries, pilotId, revisionId)) return 'You have already signed this briefing.';
  const unread = countUnreadNotices();
  if (unread === 0) return null;
  return `${formatCount(unread, 'ops notice is', 'ops notices are')} unread. Mark each one read, then sign off.`;
}

function timeError({ field, value }: BodyOf<'time'>, { entries }: Circumstances): string | null {
  const error = timeOrderError(entries, field, value);
  return error && describeOrderError(error);
}

function signatureError(
  _: BodyOf<'logSignature'>,
  { flight, entries, pilotId }: Circumstances,
): string | null {
  const role = flight && roleOn(flight, entries, pilotId);
  if (role && role !== COMMANDER_ROLE) return 'Only the captain signs the journey log.';
  return tripLogOf(entries).onBlockUtc ? null : 'Record the on-block time before you sign the journey log.';
}

function closeError(_: BodyOf<'close'>, { entries }: Circumstances): string | null {
  return tripLogOf(entries).onBlockUtc ? null : 'Record the on-block time before you close the flight.';
}

type Check<Kind extends EntryKind> = (body: BodyOf<Kind>, circumstances: Circumstances) => string | null;

// Null where the kind's schema is its only check
const CHECKS: { [Kind in EntryKind]: Check<Kind> | null } = {
  import: null,
  readMark: null,
  minima: null,
  recalc: null,
  signOff: signOffError,
  time: timeError,
  fuel: null,
  waypointTime: null,
  waypointFuel: null,
  waypointLevel: null,
  directTo: null,
  event: null,
  delay: null,
  arrival: null,
  remark: null,
  persons: null,
  logSignature: signatureError,
  close: closeError,
  note: null,
};

// Why the pilot can't record this now, or null when they can.
export function entryError<Kind extends EntryKind>(
  body: BodyOf<Kind> & { kind: Kind },
  circumstances: Circumstances,
): string | null {
  const issue = entryBodySchema.safeParse(body).error?.issues[0];
  if (issue) return issue.message;
  if (body.kind === 'note') return null;

  const { flight, pilotId, isClosed } = circumstances;
  if (flight && !flight.crewIds.includes(pilotId))
    return 'You are no longer on this flight’s crew. Only your notes can be changed.';
  if (isClosed) return 'This flight is closed. Only its notes can be changed.';
  return CHECKS[body.kind as Kind]?.(body, circumstances) ?? null;
}
