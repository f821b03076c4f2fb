import type { ReactNode } from 'react';

import { useAttention } from '@/briefing/attention/use-attention';
import { useChangesSinceSignOff } from '@/briefing/changes/use-changes';
import { useReview } from '@/briefing/use-review';
import { PdfPage } from '@/pdf/pdf-page';

export default function PdfRoute(): ReactNode {
  const review = useReview();
  const attention = useAttention(review);
  const changes = useChangesSinceSignOff();
  return (
    <PdfPage review={review} attention={attention} hasChangedSinceSignOff={changes?.hasChanged ?? false} />
  );
}
