import { isEqual } from 'es-toolkit';

import type { MessageOutcome } from '@/core/api/ops-feed-calls';
import { filingOf, isPostdated, type FeedMessage } from '@/core/api/ops-messages';
import { quotedIdOf } from '@/core/aviation/notices/ids';
import { noticeSchema } from '@/core/aviation/notices/notice-schema';
import { firmEndOf } from '@/core/aviation/notices/validity';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import { supersedesWeather } from '@/core/aviation/weather/superseding';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';
import { startsOnReceipt } from '@/core/readers/messages/notam-period';

import { NEVER, type StoredMessage } from '../briefing/message-store';

// Less than the year after which the FAA uses a notice's number again.
const KEPT_MINUTES = 180 * 24 * 60;

type Decision = { outcome: MessageOutcome; replacement?: StoredMessage };

function endOf({ kind, item }: FeedMessage): Instant | null {
  if (kind === 'withdrawal') return null;
  return kind === 'weather' ? NEVER : (firmEndOf(item) ?? NEVER);
}

function documentOf(message: FeedMessage, now: Instant): StoredMessage {
  const { id, place, filedKind } = filingOf(message);
  const endsUtc = endOf(message);
  const deleteAfter = endsUtc === NEVER ? null : new Date(minutesAfter(endsUtc ?? now, KEPT_MINUTES));
  return {
    place,
    filedKind,
    quotedId: quotedIdOf(id) === id ? null : quotedIdOf(id),
    item: message.kind === 'withdrawal' ? null : message.item,
    endsUtc,
    deleteAfter,
  };
}

// A notice that starts when it is received must not start again with each run of its feed.
function isReceivedAgain({ kind, item }: FeedMessage, existing: StoredMessage | undefined): boolean {
  if (kind !== 'notice' || !startsOnReceipt(item.text)) return false;
  const validFrom = noticeSchema.safeParse(existing?.item).data?.validFrom;
  return isEqual(existing?.item, { ...item, validFrom });
}

// Decides between a message and what is held in its place, whichever of the two arrived first.
export function decideMessage(
  message: FeedMessage,
  existing: StoredMessage | undefined,
  now: Instant,
): Decision {
  const replacement = documentOf(message, now);
  const hasEnded = replacement.endsUtc !== null && replacement.endsUtc <= now;
  const isSame = isEqual(existing?.item, replacement.item) || isReceivedAgain(message, existing);
  if (isSame) return { outcome: hasEnded ? 'ended' : 'unchanged' };
  // An end that was brought forward still has to end the copy that is held.
  if (hasEnded) return { outcome: 'ended', replacement: existing && replacement };

  if (message.kind === 'weather') {
    if (isPostdated(message, now)) return { outcome: 'postdated' };
    const existingReport = weatherReportSchema.safeParse(existing?.item).data;
    if (existingReport && !supersedesWeather(message.item, existingReport)) return { outcome: 'superseded' };
  }
  return { outcome: 'published', replacement };
}
