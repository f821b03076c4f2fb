import type { ReactNode } from 'react';

import { useAttention } from '@/briefing/attention/use-attention';
import { FindingList } from '@/briefing/finding-list';
import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { PageHead } from '@/briefing/page-head';
import { useShownReview } from '@/briefing/use-review';
import { PageFrame } from '@/components/page-frame';
import { BlankState } from '@/components/states';
import { formatCount } from '@/core/aviation/figures';
import { NOTHING_FLAGGED } from '@/core/review/needs-attention';

export function AttentionPage(): ReactNode {
  const items = useAttention(useShownReview());

  return (
    <PageFrame isBare title="Needs attention" subtitle={`${formatCount(items.length, 'item')}, worst first`}>
      <PageHead>
        <WhatIfBar />
      </PageHead>
      <FindingList
        findings={items}
        whenEmpty={<BlankState icon="eye" tone="quiet" title={NOTHING_FLAGGED} />}
      />
    </PageFrame>
  );
}
