import { formatCount } from '@/core/aviation/figures';
import {
  entryBodySchema,
  type BodyOf,
  type Entry,
  type EntryKind,
} from '@/core/records/entries/entry-schema';
import { signOffBy } from '@/core/records/flight/sign-off';
import { describeOrderError, timeOrderError } from '@/core/records/trip/time-order';
import { tripLogOf } from '@/core/records/trip/trip-log';

type Circumstances = {
  pilotId: string;
  entries: readonly Entry[];
  isClosed: boolean;
  countUnreadNotices: () => number;
};

function signOffError(
  { revisionId }: BodyOf<'signOff'>,
  { pilotId, entries, countUnreadNotices }: Circumstances,
): string | null {
  if (signOffBy(entries, pilotId, revisionId)) return 'You have already signed this briefing.';
  const unread = countUnreadNotices();
  if (unread === 0) return null;
  return `${formatCount(unread, 'ops notice is', 'ops notices are')} unread. Mark each one read, then sign off.`;
}

function timeError({ field, value }: BodyOf<'time'>, { entries }: Circumstances): string | null {
  const error = timeOrderError(entries, field, value);
  return error && describeOrderError(error);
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
  delay: null,
  arrival: null,
  remark: null,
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
  if (circumstances.isClosed && body.kind !== 'note')
    return 'This flight is closed. Only its notes can be changed.';
  return CHECKS[body.kind as Kind]?.(body, circumstances) ?? null;
}
