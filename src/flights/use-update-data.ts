import { useToasts } from '@/components/toasts';
import { describeUpdateProblem } from '@/flights/wording';
import { useActivity } from '@/store/hooks/use-flight-list';
import type { UpdateProgress } from '@/store/pilot-stores';
import { useSync } from '@/sync/use-sync';
import { haptic } from '@/utils/haptics';

// `progress` is null unless an update is under way.
export function useUpdateData(flightId: string): {
  progress: UpdateProgress | null;
  update: () => Promise<void>;
} {
  const { showToast } = useToasts();
  const { updateData } = useSync();
  const progress = useActivity().updates[flightId] ?? null;

  async function update(): Promise<void> {
    const outcome = await updateData(flightId);
    const problem = describeUpdateProblem(outcome);
    haptic(problem ? 'danger' : 'done');
    if (problem)
      showToast(`${outcome.failure ? 'Data not updated' : 'Some data not updated'}\n${problem}`, 'caution');
  }

  return { progress, update };
}
