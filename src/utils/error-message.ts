import { createContext, use } from 'react';

const WRITTEN_FOR_PEOPLE = ['Refusal', 'CallFailure'];

// How the shared components, which know no services, reach the app's log
export const ErrorLogContext = createContext<(event: string, error: unknown) => void>(console.error);

// Any other error is a bug of ours, and the pilot gets plain words.
export function messageOf(error: unknown): string {
  if (error instanceof Error && WRITTEN_FOR_PEOPLE.includes(error.name)) return error.message;
  return 'That did not work. Try again, or share the app log from Settings.';
}

// Gives a function that logs an error's cause, and words it for the pilot.
export function useErrorMessage(): (error: unknown) => string {
  const logError = use(ErrorLogContext);
  return (error) => {
    logError('An action failed', error);
    return messageOf(error);
  };
}
