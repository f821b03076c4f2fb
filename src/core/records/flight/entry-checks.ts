import { formatCount } from '@/core/aviation/figures';
import { entryBodySchema, type Entry, type EntryBody } from '@/core/records/entries/entry-schema';
import { signOffBy } from '@/core/records/flight/sign-off';
import { timeOrderError } from '@/core/records/trip/time-order';
import { tripLogOf } from '@/core/records/trip/trip-log';

type Circumstances = {
  pilotId: string;
  entries: readonly Entry[];
  isClosed: boolean;
  countUnreadNotices: () => number;
};

function signOffError(
  revisionId: string,
  { pilotId, entries, countUnreadNotices }: Circumstances,
): string | null {
  if (signOffBy(entries, pilotId, revisionId)) return 'You have already signed this briefing.';
  const unread = countUnreadNotices();
  if (unread === 0) return null;
  return `${formatCount(unread, 'ops notice is', 'ops notices are')} unread. Mark each one read, then sign off.`;
}

// Why the pilot can't record this now, or null when they can.
export function entryError(body: EntryBody, circumstances: Circumstances): string | null {
  const { entries, isClosed } = circumstances;
  const issue = entryBodySchema.safeParse(body).error?.issues[0];
  if (issue) return issue.message;
  if (isClosed && body.kind !== 'note') return 'This flight is closed. Only its notes can be changed.';

  switch (body.kind) {
    case 'time':
      return body.value && timeOrderError(entries, body.field, body.value);
    case 'close':
      return tripLogOf(entries).onBlockUtc ? null : 'Record the on-block time before you close the flight.';
    case 'signOff':
      return signOffError(body.revisionId, circumstances);
    default:
      return null;
  }
}
