import { Refusal } from '@/aviation/refusal';

const INVALID_PLAN = 'Invalid flight plan file';

// Every refusal of a plan has the same first line, and its cause on the second.
export function refusingAsInvalidPlan<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal) || error.message.startsWith(INVALID_PLAN)) throw error;
    throw new Refusal(`${INVALID_PLAN}\n${error.message}`);
  }
}
