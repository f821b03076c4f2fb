import { createStore } from 'zustand';

// The address of a file that another app has opened in Chocks. It waits here, through a sign-in if need be, for the
// flight list. It is kept out of the route, where any link could name a file.
export const waitingFile = createStore<string | null>(() => null);

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^(file|content):/.test(path)) return path;
  waitingFile.setState(path, true);
  return initial ? '/' : null;
}
