import type { ReactNode } from 'react';

import { countChanges } from '@/briefing/changes/changes-page';
import { useChangesFromLastUpdate } from '@/briefing/changes/use-changes';
import { usePageOpener } from '@/briefing/use-page-opener';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';

// The header's banner goes once it is seen, so this keeps the list within reach.
export function ChangesLink(): ReactNode {
  const changes = useChangesFromLastUpdate();
  const { openPage } = usePageOpener();
  if (!changes?.items.length) return null;

  return (
    <RowsCard>
      <ListRow
        icon="repeat"
        title="What changed"
        detail={countChanges(changes)}
        onPress={() => openPage('changes')}
      />
    </RowsCard>
  );
}
