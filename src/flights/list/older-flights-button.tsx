import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { useToasts } from '@/components/toasts';
import { usePilotStores } from '@/store/hooks/contexts';
import { useIsOnline } from '@/store/hooks/use-app';
import { useSync } from '@/sync/use-sync';

export function OlderFlightsButton(): ReactNode {
  const { fetchOlderFlights } = useSync();
  const { showToast } = useToasts();
  const mayHaveMore = useStore(usePilotStores().cursors.flights.state, (listed) => Boolean(listed?.older));
  const isOnline = useIsOnline();
  const [isFetching, setIsFetching] = useState(false);

  async function fetchMore(): Promise<void> {
    setIsFetching(true);
    const failure = await fetchOlderFlights();
    setIsFetching(false);
    if (failure) showToast(`Older flights not fetched\n${failure}`, 'caution');
  }

  if (!mayHaveMore || !isOnline) return null;
  return (
    <Button isCompact variant="text" label="Get older flights" isBusy={isFetching} onPress={fetchMore} />
  );
}
