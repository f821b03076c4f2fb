import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useChangesSinceSignOff } from '@/briefing/changes/use-changes';
import { ErrorBoundary } from '@/components/error-boundary';
import { Pill } from '@/components/pill';
import type { FlightStatus } from '@/store/flight-status';
import { OpenFlightContext, useFlightById, useNewPlanNotice } from '@/store/hooks/use-open-flight';

function ChangedDataMark(): ReactNode {
  return useChangesSinceSignOff()?.hasChanged && <Mark label="Data changed since sign-off" />;
}

function SignedFlightMark({ flightId }: { flightId: string }): ReactNode {
  const openFlight = useFlightById(flightId);
  if (!openFlight) return null;
  return (
    <ErrorBoundary frame={() => <Mark label="Not checked for changes" />}>
      <OpenFlightContext value={openFlight}>
        <ChangedDataMark />
      </OpenFlightContext>
    </ErrorBoundary>
  );
}

// It takes a line of its own, in a row that wraps too.
function Mark({ label }: { label: string }): ReactNode {
  return (
    <View className="w-full">
      <Pill tone="caution" icon="alert-triangle" label={label} />
    </View>
  );
}

// Marks a flight that the pilot should open again. Only a signed flight has its briefing read for it.
export function NewsMark({ status }: { status: FlightStatus }): ReactNode {
  const { flight, state, isReadOnly } = status;
  const { isNew } = useNewPlanNotice(status);
  if (isReadOnly || flight.isCancelled) return null;
  if (isNew) return <Mark label="New flight plan" />;
  return (state === 'signedOff' || state === 'inProgress') && <SignedFlightMark flightId={flight.id} />;
}
