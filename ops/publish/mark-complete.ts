import { difference, groupBy, partition } from 'es-toolkit';

import type { OpsAnswers } from '@/core/api/ops-answers';
import type { Filed } from '@/core/api/ops-feed-calls';
import { filedKindOf, filingOf, type FeedMessage } from '@/core/api/ops-messages';
import { quotedIdOf } from '@/core/aviation/notices/ids';
import { Refusal } from '@/core/aviation/refusal';

import { hasEveryPage, type Page } from '../downloads/download';
import type { OpsSession } from '../session';
import { tally, type PublishOutcome } from './outcome';
import type { CompleteSet } from './publish-feed';

type BegunSet = CompleteSet & OpsAnswers['beginSet'];

// Among fewer, it is usual for most to end together.
const MANY_NOTICES = 20;

// A download that stops between two messages looks whole. Only what it would withdraw shows that it is not.
function refuseToWithdrawMost(inForce: Filed[], isLeftOut: (message: Filed) => boolean): void {
  const groups = { ...groupBy(inForce, ({ place }) => place), 'these places': inForce };
  for (const [where, messages] of Object.entries(groups)) {
    const count = messages.filter(isLeftOut).length;
    if (messages.length >= MANY_NOTICES && count > messages.length / 2) {
      throw new Refusal(
        `The files leave out ${count} of the ${messages.length} in force at ${where}, so nothing was withdrawn. If the download is whole, add --confirm-withdrawals.`,
      );
    }
  }
}

export async function markComplete(
  ops: OpsSession,
  { kinds, places, setNumber, inForce, mayWithdrawMost }: BegunSet,
  { messages, pages }: { messages: FeedMessage[]; pages: Page[] },
  outcome: PublishOutcome,
): Promise<void> {
  // The message that failed may be in force, and crews would be told that nothing is.
  if (outcome.failures.length > 0) {
    throw new Refusal('Something above failed, so nothing was withdrawn and the set is not marked complete.');
  }
  if (!hasEveryPage(pages)) {
    throw new Refusal(
      'A file is one page of a longer answer, so nothing was withdrawn. Publish all its pages together.',
    );
  }

  const [withdrawals, others] = partition(messages, ({ kind }): boolean => kind === 'withdrawal');
  const cancelledIds = new Set(withdrawals.map((message) => filingOf(message).id));
  const isCancelled = ({ id }: Filed): boolean => cancelledIds.has(quotedIdOf(id));
  const filings = others.map(filingOf).filter((filing) => !isCancelled(filing));
  const keptIds = new Set(filings.map(({ id }) => id));
  if (!mayWithdrawMost)
    refuseToWithdrawMost(inForce, (message) => !keptIds.has(message.id) && !isCancelled(message));

  for (const kind of kinds) {
    const kept = filings.filter(({ filedKind }) => filedKind === filedKindOf(kind));
    const { withdrawnCount, outdatedPlaces } = await ops.call('completeSet', {
      setNumber,
      kind,
      places,
      kept,
    });
    tally(outcome, filedKindOf(kind), 'withdrawn', withdrawnCount);
    const completed = difference(places, outdatedPlaces);
    if (completed.length > 0) outcome.completed.push(`${kind} for ${completed.join(', ')}`);
    for (const place of outdatedPlaces) {
      outcome.warnings.push(
        `The files still hold a ${filedKindOf(kind)} for ${place} that has been replaced or cancelled, so nothing was withdrawn or marked complete there.`,
      );
    }
  }
}
