import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { FindingRow, type ListedFinding } from '@/briefing/finding-row';
import { Card } from '@/components/card';
import { useListPadding } from '@/components/scroll-body';

type FindingListProps = { findings: ListedFinding[]; whenEmpty: ReactElement };

export function FindingList({ findings, whenEmpty }: FindingListProps): ReactNode {
  return (
    <FlashList
      data={findings}
      keyExtractor={({ key }) => key}
      contentContainerStyle={useListPadding()}
      // A new worst item must push the others down, not arrive unseen above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item }) => (
        <Card className="mb-2 px-4 py-0.5">
          <FindingRow finding={item} />
        </Card>
      )}
    />
  );
}
