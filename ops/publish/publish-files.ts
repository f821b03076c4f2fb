import type { Instant } from '@/core/aviation/time';

import type { Page } from '../downloads/download';
import { contentOf, type InputFile } from '../input-files';
import type { OnProgress } from '../output/progress';
import type { OpsSession } from '../session';
import { markComplete } from './mark-complete';
import { emptyOutcome, noteFailure, type PublishOutcome } from './outcome';
import { feedMessagesOf, publishFeed, type CompleteSet, type FileMessage } from './publish-feed';
import { publishLooseDocuments, publishPlanFile, type FlightDocuments } from './publish-flight';

type PublishOptions = {
  // For every plan among the files
  crew: string[];
  firs: string[];
  complete?: CompleteSet;
  now: Instant;
  onProgress?: OnProgress;
};

export async function publishFiles(
  ops: OpsSession,
  inputs: InputFile[],
  options: PublishOptions,
): Promise<PublishOutcome> {
  const { crew, complete, now, onProgress } = options;
  const outcome = emptyOutcome();
  const messages: FileMessage[] = [];
  const looseDocuments: FlightDocuments[] = [];
  const pages: Page[] = [];
  // First of all, so that whatever others publish during this run is safe from it
  const begun = complete && (await ops.call('beginSet', { kinds: complete.kinds, places: complete.places }));

  for (const [index, input] of inputs.entries()) {
    onProgress?.('Reading files', index, inputs.length);
    const file = input.name;
    const content = await contentOf(input, now);
    for (const problem of content.problems) outcome.failures.push(`${file}: ${problem}`);
    for (const reason of content.skipped) outcome.skipped.push(`${file}: ${reason}`);
    for (const message of feedMessagesOf(content)) messages.push({ file, message });

    const { plan, page } = content;
    if (page) pages.push(page);
    if (plan) {
      const firs = [...content.firs, ...options.firs];
      await noteFailure(outcome, file, () =>
        publishPlanFile(ops, { ...content, file, plan, crew, firs }, outcome),
      );
    } else {
      looseDocuments.push({ ...content, file });
    }
  }

  const hasNoPlan = looseDocuments.length === inputs.length;
  if (hasNoPlan && crew.length + options.firs.length > 0) {
    outcome.warnings.push('--crew and --fir did nothing, since no plan was read.');
  }

  // After the plans, since a flight's other documents may come before its plan in a folder.
  for (const documents of looseDocuments) {
    await noteFailure(outcome, documents.file, () => publishLooseDocuments(ops, documents, outcome));
  }
  await noteFailure(outcome, 'Not all messages were sent', () =>
    publishFeed(ops, messages, outcome, { setNumber: begun?.setNumber, onProgress }),
  );
  if (complete && begun) {
    // Naming no file is itself a way to say that none are in force.
    const set = { ...complete, ...begun, mayWithdrawMost: complete.mayWithdrawMost || inputs.length === 0 };
    const read = { messages: messages.map(({ message }) => message), pages };
    await noteFailure(outcome, '--complete', () => markComplete(ops, set, read, outcome));
  }
  return outcome;
}
