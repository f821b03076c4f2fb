import type { PlanReceipt } from '@/core/api/ops-answers';
import { Refusal } from '@/core/aviation/refusal';

type Tally = { published: number; unchanged: number; withdrawn: number };

export type PublishOutcome = {
  plans: (PlanReceipt & { file: string })[];
  // By kind: METAR, NOTAM, Chart and so on
  tallies: Record<string, Tally>;
  // "NOTAM for EGPH, LPFR"
  completed: string[];
  // The new messages that could give a flight a warning
  warningIds: string[];
  warnings: string[];
  skipped: string[];
  failures: string[];
};

export function emptyOutcome(): PublishOutcome {
  return { plans: [], tallies: {}, completed: [], warningIds: [], warnings: [], skipped: [], failures: [] };
}

export function tally(outcome: PublishOutcome, kind: string, column: keyof Tally, count: number = 1): void {
  outcome.tallies[kind] ??= { published: 0, unchanged: 0, withdrawn: 0 };
  outcome.tallies[kind][column] += count;
}

// A refusal is noted against its subject, and the rest of the work goes on.
export async function noteFailure(
  outcome: { failures: string[] },
  subject: string,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    outcome.failures.push(`${subject}: ${error.message}`);
  }
}
