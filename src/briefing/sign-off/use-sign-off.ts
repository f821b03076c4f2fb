import type { EntryOf } from '@/core/records/entries/entry-schema';
import { signOffBy } from '@/core/records/flight/sign-off';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { usePilot } from '@/store/hooks/use-pilot';

// Null until this pilot has signed the plan that they are flying.
export function useOwnSignOff(): EntryOf<'signOff'> | null {
  const { entries, revisionId } = useOpenFlight();
  return signOffBy(entries, usePilot().id, revisionId);
}
