import type { ComponentProps, ReactNode } from 'react';

import { usePartAges } from '@/briefing/parts/use-part-ages';
import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/list-row';
import type { PartName } from '@/core/aviation/briefing/parts';

type PartRowProps = ComponentProps<typeof ListRow> & { names: PartName[] };

// A checklist row for published data, marked when that data is stale, old or missing.
export function PartRow({ names, detail, detailTone, children, ...row }: PartRowProps): ReactNode {
  const { marks, isNoneReceived } = usePartAges(names);
  if (isNoneReceived) return <ListRow {...row} iconTone="quiet" detail="Not received" />;

  return (
    <ListRow {...row} detail={detail} detailTone={detailTone}>
      {children}
      {marks.map((mark) => (
        <AppText key={mark} variant="small" tone="caution">
          {mark}
        </AppText>
      ))}
    </ListRow>
  );
}
