import { useCurrentLoad } from '@/briefing/recalculate/use-current-load';
import { needsAttention } from '@/core/review/needs-attention';
import type { AttentionItem, Review } from '@/core/review/review-types';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// Worst first
export function useAttention(review: Review): AttentionItem[] {
  const { parts } = useBriefingStatus(useOpenFlight().flight.id);
  const { warnings, cautions } = useCurrentLoad();
  const now = useNow();
  return needsAttention({ review, parts, exceededLimits: warnings, loadCautions: cautions, now });
}
