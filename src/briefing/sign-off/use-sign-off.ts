import type { EntryOf } from '@/core/records/entries/entry-schema';
import { roleOn } from '@/core/records/flight/crew';
import { signOffBy } from '@/core/records/flight/sign-off';
import { usePreferences } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { usePilot } from '@/store/hooks/use-pilot';

// Null until this pilot has signed the plan that they are flying.
export function useOwnSignOff(): EntryOf<'signOff'> | null {
  const { entries, revisionId } = useOpenFlight();
  return signOffBy(entries, usePilot().id, revisionId);
}

// The pilot's role on this flight, or else the one that they last signed in, unless another pilot has that here.
export function useOwnRole(): { role: string | null; remember: (role: string) => void } {
  const { flight, entries } = useOpenFlight();
  const { id } = usePilot();
  const [{ lastRoles }, changePreferences] = usePreferences();
  const lastRole = lastRoles[id] ?? null;
  const isTaken = flight.crewIds.some((otherId) => roleOn(flight, entries, otherId) === lastRole);
  return {
    role: roleOn(flight, entries, id) ?? (isTaken ? null : lastRole),
    remember: (role) => changePreferences({ lastRoles: { ...lastRoles, [id]: role } }),
  };
}
