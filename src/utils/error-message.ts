const WRITTEN_FOR_PEOPLE = ['Refusal', 'CallFailure'];

// Any other error is a fault of ours: it goes to the log, and the pilot gets plain words.
export function messageOf(error: unknown): string {
  if (error instanceof Error && WRITTEN_FOR_PEOPLE.includes(error.name)) return error.message;
  console.error(error);
  return 'That did not work. Try again.';
}
