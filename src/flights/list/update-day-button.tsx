import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { useToasts } from '@/components/toasts';
import { formatCount } from '@/core/aviation/figures';
import { describeUpdateProblem } from '@/flights/wording';
import type { FlightStatus } from '@/store/flight-status';
import { useSync } from '@/sync/use-sync';

export function UpdateDayButton({ flights }: { flights: FlightStatus[] }): ReactNode {
  const { showToast } = useToasts();
  const { updateData } = useSync();
  const [progress, setProgress] = useState<string | null>(null);

  // One at a time, so on a slow link the first departure is complete first.
  async function updateAll(): Promise<void> {
    const problems: string[] = [];
    for (const [index, { flight, header }] of flights.entries()) {
      setProgress(`Updating ${header.flightNumber}, ${index + 1} of ${flights.length}`);
      const problem = describeUpdateProblem(await updateData(flight.id));
      if (problem) problems.push(`${header.flightNumber}: ${problem}`);
    }
    setProgress(null);
    if (problems.length === 0) showToast(`${formatCount(flights.length, 'flight')} updated`);
    else
      showToast(
        [`${formatCount(problems.length, 'flight')} not up to date`, ...problems].join('\n'),
        'caution',
      );
  }

  return (
    <Button
      isCompact
      variant="soft"
      icon="download-cloud"
      label={progress ?? `Update the day’s ${formatCount(flights.length, 'flight')}`}
      isBusy={progress !== null}
      onPress={updateAll}
    />
  );
}
