import { chunk, sortBy, zip } from 'es-toolkit';

import { MAX_MESSAGES_PER_CALL, type MessageOutcome } from '@/core/api/ops-feed-calls';
import {
  feedMessageSchema,
  filedKindOf,
  filingOf,
  isPostdated,
  type FeedMessage,
} from '@/core/api/ops-messages';
import type { FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { classifyNotice } from '@/core/aviation/notices/classify-notice';
import type { Instant } from '@/core/aviation/time';
import { formatDayAndTime } from '@/core/aviation/time-format';
import type { FileContent } from '@/core/readers/folder/file-content';
import { alertOfNotice } from '@/core/review/levels';

import type { OnProgress } from '../output/progress';
import type { OpsSession } from '../session';
import { tally, type PublishOutcome } from './outcome';

export type FileMessage = { file: string; message: FeedMessage };
export type CompleteSet = { kinds: FeedKind[]; places: string[]; mayWithdrawMost?: boolean };

const SKIP_REASONS = {
  superseded: 'a newer or corrected report is already published',
  withdrawn: 'it has been replaced or cancelled',
  ended: 'it has ended',
  leftOut: 'a later complete set leaves it out',
};

export function feedMessagesOf({ weather, notices, sigmets, withdrawals }: FileContent): FeedMessage[] {
  return [
    ...weather.map((item) => ({ kind: 'weather' as const, item })),
    ...notices.map((item) => ({ kind: 'notice' as const, item })),
    ...sigmets.map((item) => ({ kind: 'sigmet' as const, item })),
    ...withdrawals.map((item) => ({ kind: 'withdrawal' as const, item })),
  ];
}

export function describeMessage({ kind, item }: FeedMessage): string {
  switch (kind) {
    case 'weather':
      return `${item.type} ${item.icao} of ${formatDayAndTime(item.obsTimeUtc)}`;
    case 'notice':
      return `${filedKindOf(item.type)} ${item.location} ${item.number ?? `from ${formatDayAndTime(item.validFrom)}`}`;
    case 'sigmet':
      return `SIGMET ${item.fir} from ${formatDayAndTime(item.validFrom)}`;
    case 'withdrawal':
      return `Cancellation of ${item.targetId}`;
  }
}

const POSTDATED = 'its time is in the future';

function mayWarn({ kind, item }: FeedMessage): boolean {
  return kind === 'notice' ? alertOfNotice(classifyNotice(item)) !== null : kind !== 'withdrawal';
}

function note(outcome: PublishOutcome, { file, message }: FileMessage, result: MessageOutcome): void {
  if (result === 'published' && mayWarn(message)) outcome.warningIds.push(filingOf(message).id);
  if (result === 'published' || result === 'unchanged') {
    tally(outcome, message.kind === 'withdrawal' ? 'Cancellation' : filingOf(message).filedKind, result);
  } else if (result === 'postdated') {
    outcome.failures.push(`${file}: ${describeMessage(message)}: ${POSTDATED}`);
  } else {
    outcome.skipped.push(`${file}: ${describeMessage(message)}: ${SKIP_REASONS[result]}`);
  }
}

function shapeError(message: FeedMessage): string | undefined {
  return feedMessageSchema.safeParse(message).error?.issues[0]?.message;
}

// Why the ground would turn this message down, or null when it would take it
export function refusalOf(message: FeedMessage, now: Instant): string | null {
  const cause = shapeError(message) ?? (isPostdated(message, now) && POSTDATED);
  return cause ? `${describeMessage(message)}: ${cause}` : null;
}

// Checked here, because the server would refuse a whole call for one message.
function sendable(found: FileMessage[], outcome: PublishOutcome): FileMessage[] {
  return found.filter(({ file, message }) => {
    const error = shapeError(message);
    if (error) outcome.failures.push(`${file}: ${describeMessage(message)}: ${error}`);
    return !error;
  });
}

export async function publishFeed(
  ops: OpsSession,
  found: FileMessage[],
  outcome: PublishOutcome,
  { setNumber, onProgress }: { setNumber?: number; onProgress?: OnProgress },
): Promise<void> {
  // A call writes once to each place that it touches, so each place is kept to as few calls as can be.
  const ordered = sortBy(sendable(found, outcome), [({ message }) => filingOf(message).place]);
  for (const [index, batch] of chunk(ordered, MAX_MESSAGES_PER_CALL).entries()) {
    onProgress?.('Publishing messages', index * MAX_MESSAGES_PER_CALL, ordered.length);
    const results = await ops.call('publishMessages', {
      messages: batch.map(({ message }) => message),
      setNumber,
    });
    for (const [sent, result] of zip(batch, results)) note(outcome, sent, result);
  }
}
