import type { Instant } from '@/core/aviation/time';

import { contentOf, type Source } from '../input-files';
import type { OnProgress } from '../output/progress';
import type { OpsSession } from '../session';
import { attempt, emptyOutcome, type PublishOutcome } from './outcome';
import { markComplete, messagesIn, publishFeed, type CompleteSet, type FileMessage } from './publish-feed';
import { publishLoosePapers, publishPlanFile, type FlightPapers } from './publish-flight';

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
  sources: Source[],
  options: PublishOptions,
): Promise<PublishOutcome> {
  const { crew, complete, now, onProgress } = options;
  const outcome = emptyOutcome();
  const messages: FileMessage[] = [];
  const loosePapers: FlightPapers[] = [];

  for (const [index, source] of sources.entries()) {
    onProgress?.('Reading files', index, sources.length);
    const file = source.name;
    const content = await contentOf(source, now);
    for (const problem of content.problems) outcome.failures.push(`${file}: ${problem}`);
    for (const reason of content.skipped) outcome.skipped.push(`${file}: ${reason}`);
    for (const message of messagesIn(content)) messages.push({ file, message });

    const { plan } = content;
    if (plan) {
      const firs = [...content.firs, ...options.firs];
      await attempt(outcome, file, () =>
        publishPlanFile(ops, { ...content, file, plan, crew, firs }, outcome),
      );
    } else {
      loosePapers.push({ ...content, file });
    }
  }

  const hasNoPlan = loosePapers.length === sources.length;
  if (hasNoPlan && crew.length + options.firs.length > 0) {
    outcome.warnings.push('--crew and --fir did nothing, since no plan was read.');
  }

  // After the plans, since a flight's other documents may come before its plan in a folder.
  for (const papers of loosePapers) {
    await attempt(outcome, papers.file, () => publishLoosePapers(ops, papers, outcome));
  }
  await attempt(outcome, 'Not all messages were sent', () => publishFeed(ops, messages, outcome, onProgress));
  if (complete) await attempt(outcome, '--complete', () => markComplete(ops, complete, messages, outcome));
  return outcome;
}
