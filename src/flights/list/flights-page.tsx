import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { BlankState, LoadingState } from '@/components/states';
import { TabFrame } from '@/components/tab-frame';
import { useToasts } from '@/components/toasts';
import { usePlanImport } from '@/flights/import/use-plan-import';
import type { Filter } from '@/flights/list/roster';
import { RosterList } from '@/flights/list/roster-list';
import { useActivity, useFlightStatuses } from '@/store/hooks/use-flight-list';
import { useSync } from '@/sync/use-sync';

export function FlightsPage(): ReactNode {
  const { showToast } = useToasts();
  const statuses = useFlightStatuses(useIsFocused());
  const { isRefreshing } = useActivity();
  const { refreshFlights } = useSync();
  const [filter, setFilter] = useState<Filter>('all');
  const [importedId, setImportedId] = useState<string | null>(null);
  const { importButton, importQuestion } = usePlanImport((flightId) => {
    setFilter('all');
    setImportedId(flightId);
  });
  const isBlank = statuses.length === 0 && !isRefreshing;

  async function refresh(): Promise<void> {
    const failure = await refreshFlights();
    if (failure) showToast(`List not refreshed\n${failure}`, 'caution');
  }

  return (
    <TabFrame
      title="Flights"
      actions={
        <>
          {!isBlank && <Button isCompact variant="soft" {...importButton} />}
          <IconButton icon="rotate-cw" label="Refresh flights" isDisabled={isRefreshing} onPress={refresh} />
        </>
      }
    >
      <RosterList
        statuses={statuses}
        filter={filter}
        revealedId={importedId}
        onFilter={setFilter}
        onRefresh={refresh}
        withNoFlights={
          isBlank ? (
            <BlankState
              icon="navigation"
              title="No flights. Import a plan or refresh."
              action={importButton}
            />
          ) : (
            <LoadingState label="Getting your flights" />
          )
        }
      />
      {importQuestion}
    </TabFrame>
  );
}
